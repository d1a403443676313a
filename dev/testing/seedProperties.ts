import fc from 'fast-check';

// Runs before each file: no property goes unseeded, and none gets the last file's settings.
fc.configureGlobal({ seed: 1 });

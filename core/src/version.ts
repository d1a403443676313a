import project from '../../package.json' with { type: 'json' };

/** Of this release: the server's, the app's and the portal's alike. */
export const VERSION: string = project.version;

/** Carries `VERSION` on every call, so that the server can refuse an app that is too old. */
export const VERSION_HEADER = 'glassine-version';

/** Raise it only when earlier apps would lose data or mislead, since it stops them all at once. */
export const OLDEST_APP_VERSION = '2.0.0';

/** Addresses that the service worker answers. They lie inside its scope, and never reach a server. */
export const STREAM_PREFIX = '/s/stream/';

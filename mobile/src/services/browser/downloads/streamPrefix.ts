/** Addresses under this are answered by the service worker, and never reach the server. */
export const STREAM_PREFIX = '/stream/';

import type { Bytes } from '../../bytes';

/**
 * The service worker asks every page about an address, each on a port of its own. It holds no key
 * and no state, so a browser may stop it at any time between requests.
 */
export interface StreamQuestion {
  streamPath: string;
  range: string | null;
}

/** A page's first answer. Null from a page that does not know the address. */
export type StreamHead = { status: number; headers: Record<string, string> } | null;

export type StreamRequest = 'more' | 'cancel';

export type StreamPiece = Bytes | 'end' | 'failed';

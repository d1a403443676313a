import { textToBytes, type Bytes } from '../bytes';

/** A format or a derivation. Each has a version of its own, and a bare name means version 1. */
export type Purpose = string | { name: string; version: number };

/** Names what some bytes are for and where they belong, so they are useless anywhere else. */
export function label(purpose: Purpose, ...place: (string | number)[]): Bytes {
  const { name, version } = typeof purpose === 'string' ? { name: purpose, version: 1 } : purpose;
  return textToBytes(JSON.stringify(['glassine', version, name, ...place]));
}

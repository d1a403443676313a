import { textToBytes, type Bytes } from '../bytes';

export const FORMAT_VERSION = 1;

/** Names what some bytes are for and where they belong, so they are useless anywhere else. */
export function label(purpose: string, ...place: (string | number)[]): Bytes {
  return textToBytes(JSON.stringify(['glassine', FORMAT_VERSION, purpose, ...place]));
}

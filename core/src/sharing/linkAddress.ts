import { base58 } from '@scure/base';
import type { Bytes } from '../bytes';
import { decodeLinkSecret, encodeLinkSecret } from '../crypto/linkKeys';

export interface LinkAddress {
  linkId: string;
  secret: Bytes;
  /** On a file request's link: the hash of its public key. */
  keyHash?: Bytes;
  /** The `#` arrived as `%23`, so the server has seen the secret. */
  exposed?: boolean;
}

// Base 58 has no zero, so a zero divides the fragment and it is still letters and digits.
const DIVIDER = '0';
const BASE58 = '[1-9A-HJ-NP-Za-km-z]+';
const ADDRESS = new RegExp(
  `/s/([0-9a-f-]{36})/?(?:\\?[^#]*)?(#|%23)(${BASE58})(?:${DIVIDER}(${BASE58}))?`,
);

export function formatLinkAddress(
  baseUrl: string,
  { linkId, secret, keyHash }: LinkAddress,
): string {
  const ending = keyHash?.length ? DIVIDER + base58.encode(keyHash) : '';
  return `${baseUrl}/s/${linkId}#${encodeLinkSecret(secret)}${ending}`;
}

/** Null when the link is not whole. Tracking parameters and trailing punctuation are ignored. */
export function parseLinkAddress(url: string): LinkAddress | null {
  const [, linkId, mark, secretText = '', hashText] = ADDRESS.exec(url.slice(0, 2048)) ?? [];
  const secret = decodeLinkSecret(secretText);
  if (!linkId || !secret) return null;
  const keyHash = hashText ? (base58.decode(hashText) as Bytes) : undefined;
  return { linkId, secret, keyHash, exposed: mark !== '#' };
}

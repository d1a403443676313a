import { base58, hex } from '@scure/base';
import type { Bytes } from '../bytes';
import { deriveKey } from './derive';

export const LINK_SECRET_BYTES = 20;

/** Letters and digits only, which messengers keep whole. */
export const encodeLinkSecret = (secret: Bytes): string => base58.encode(secret);

/** Null when the text is not a whole secret, as when a link was cut short. */
export function decodeLinkSecret(text: string): Bytes | null {
  try {
    const secret = base58.decode(text) as Bytes;
    return secret.length === LINK_SECRET_BYTES ? secret : null;
  } catch {
    return null;
  }
}

export interface LinkKeys {
  /** Shown to the server, which keeps its hash. It says nothing about the link key. */
  accessToken: string;
  linkKey: Bytes;
}

export function deriveLinkKeys(linkId: string, secret: Bytes): LinkKeys {
  return {
    accessToken: hex.encode(deriveKey(secret, 'link access token', linkId)),
    linkKey: deriveKey(secret, 'link key', linkId),
  };
}

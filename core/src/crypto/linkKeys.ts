import { base58, hex } from '@scure/base';
import type { Bytes } from '../bytes';
import { deriveKey } from './derive';
import { label } from './labels';
import { KEY_BYTES } from './primitives';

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

const ACCESS_TOKEN = 'link access token';
const LINK_KEY = 'link key';

export function deriveLinkKeys(linkId: string, secret: Bytes): LinkKeys {
  return {
    accessToken: hex.encode(deriveKey(secret, ACCESS_TOKEN, linkId)),
    linkKey: deriveKey(secret, LINK_KEY, linkId),
  };
}

/** The same by the browser's own HKDF, so that a client's page can ask before it has loaded a hash. */
export async function deriveLinkKeysWith(
  { subtle }: Crypto,
  linkId: string,
  secret: Bytes,
): Promise<LinkKeys> {
  const key = await subtle.importKey('raw', secret, 'HKDF', false, ['deriveBits']);
  async function derive(purpose: string): Promise<Bytes> {
    const hkdf = {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: new Uint8Array(),
      info: label(purpose, linkId),
    };
    return new Uint8Array(await subtle.deriveBits(hkdf, key, 8 * KEY_BYTES));
  }
  const [token, linkKey] = await Promise.all([derive(ACCESS_TOKEN), derive(LINK_KEY)]);
  return { accessToken: hex.encode(token), linkKey };
}

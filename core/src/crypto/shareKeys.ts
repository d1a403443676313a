import { base58, hex } from '@scure/base';
import * as z from 'zod';
import type { Bytes } from '../bytes';
import { deriveKey } from './labels';
import type { Cipher } from './primitives';
import { wrappedKey, wrappedKeyWith } from './sealed';

export const LINK_SECRET_BYTES = 20;

export const TARGET_TYPES = ['file', 'folder', 'list', 'gallery', 'request', 'signature'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** Under the workspace key, bound to the share's id. Only a `list` has several target ids. */
export const shareKey = wrappedKeyWith(
  'share key',
  z.object({ targetType: z.enum(TARGET_TYPES), targetIds: z.array(z.string()) }),
);

/** An item's key under a share key, bound to the item's id. */
export const grant = wrappedKey('grant');

/** The share key under a link key, bound to the link's id. */
export const linkedShareKey = wrappedKey('linked share key');

/** Under the workspace key, bound to the link's id, so that editors can copy a link again. */
export const storedLinkSecret = wrappedKey('link secret');

export const newLinkSecret = (cipher: Cipher): Bytes => cipher.randomBytes(LINK_SECRET_BYTES);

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

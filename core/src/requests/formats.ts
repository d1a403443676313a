import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { decrypting } from '../crypto/DecryptionError';
import { labelledHash } from '../crypto/derive';
import { label } from '../crypto/labels';
import { KEY_BYTES, type Boxes, type KeyPair } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';

const KEY_HASH_BYTES = 16;

/** Under the workspace key, bound to the request's id. */
export const requestTitle = sealedJson('request title', z.string());

/** `clientTitleEnc`: under the share key, bound to the request's id. Version 1 was the title alone. */
export const requestPage = sealedJson(
  'request title',
  z.object({ title: z.string(), instructions: z.string().optional() }),
  [(title: string) => ({ title })],
);

/**
 * Under the workspace key, bound to the request's id. Each link that the request has had adds a
 * seed, newest first. This folder is the one that devices trust.
 */
export const requestSecrets = sealedJson(
  'request secrets',
  z.object({
    seeds: z.array(z.string()),
    folderId: z.string().nullable(),
    instructions: z.string().optional(),
  }),
);

/** Rides in the link's fragment, so that a server cannot give a client a key of its own. */
export const hashPublicKey = (publicKey: Bytes): Bytes =>
  labelledHash('request public key', publicKey).slice(0, KEY_HASH_BYTES);

interface DropAddress {
  requestId: string;
  fileId: string;
}

// A sealed box has no associated data, so the address travels inside it.
const addressLabel = ({ requestId, fileId }: DropAddress): Bytes =>
  label('dropped key', requestId, fileId);

export async function sealDroppedKey(
  boxes: Pick<Boxes, 'boxAnonymously'>,
  publicKey: Bytes,
  address: DropAddress,
  key: Bytes,
): Promise<Base64> {
  return toBase64(await boxes.boxAnonymously(concatBytes(key, addressLabel(address)), publicKey));
}

export function openDroppedKey(
  boxes: Boxes,
  pair: KeyPair,
  address: DropAddress,
  sealed: Base64,
): Promise<Bytes> {
  return decrypting('dropped key', async () => {
    const message = await boxes.openAnonymousBox(fromBase64(sealed), pair);
    if (toBase64(message.subarray(KEY_BYTES)) !== toBase64(addressLabel(address))) {
      throw new Error('The key is for another request or file');
    }
    return message.slice(0, KEY_BYTES);
  });
}

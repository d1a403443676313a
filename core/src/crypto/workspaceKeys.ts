import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { bytesToText, fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { DecryptionError, decrypting } from './DecryptionError';
import { label } from './labels';
import { KEY_BYTES, type Boxes, type Cipher, type KeyPair } from './primitives';
import { newKey } from './random';
import { sealedJson, wrappedKey } from './sealed';

/** Every version of one workspace's key. New things are wrapped under `keyVersion`. */
export interface Keyring {
  workspaceId: string;
  keyVersion: number;
  keys: ReadonlyMap<number, Bytes>;
}

export function workspaceKey(keyring: Keyring, version: number = keyring.keyVersion): Bytes {
  const key = keyring.keys.get(version);
  if (!key) throw new DecryptionError(`workspace key ${version}`);
  return key;
}

export const workspaceName = sealedJson('workspace name', z.string());

/** Under the key that replaced it, so a member needs one box however often the key has rotated. */
const previousKey = wrappedKey('previous workspace key');

/** The keyring with one more version, and what the server keeps so that members reach the older ones. */
export async function rotateKeyring(
  cipher: Cipher,
  old: Keyring,
): Promise<{ keyring: Keyring; previousKeyWrapped: Base64 }> {
  const { workspaceId } = old;
  const keyVersion = old.keyVersion + 1;
  const key = newKey(cipher);
  const place = `${workspaceId}/${old.keyVersion}`;
  return {
    keyring: { workspaceId, keyVersion, keys: new Map([...old.keys, [keyVersion, key]]) },
    previousKeyWrapped: await previousKey.seal(cipher, key, place, workspaceKey(old)),
  };
}

/** Walks back from the current key through `earlierKeys`, which are listed oldest first. */
export async function openKeyring(
  cipher: Cipher,
  { workspaceId, keyVersion }: Omit<Keyring, 'keys'>,
  current: Bytes,
  earlierKeys: readonly Base64[],
): Promise<Keyring> {
  const keys = new Map([[keyVersion, current]]);
  for (let version = keyVersion - 1, key = current; version >= 1; version--) {
    const wrapped = earlierKeys[version - 1] ?? '';
    key = await previousKey.open(cipher, key, `${workspaceId}/${version}`, wrapped);
    keys.set(version, key);
  }
  return { workspaceId, keyVersion, keys };
}

export interface KeyAddress {
  workspaceId: string;
  keyVersion: number;
  memberId: string;
}

// crypto_box has no associated data, so the address travels inside the box.
const addressLabel = ({ workspaceId, keyVersion, memberId }: KeyAddress): Bytes =>
  label('workspace key', workspaceId, keyVersion, memberId);

export async function boxWorkspaceKey(
  boxes: Boxes,
  parties: { owner: KeyPair; memberPublicKey: Bytes },
  address: KeyAddress,
  key: Bytes,
): Promise<Base64> {
  const message = concatBytes(key, addressLabel(address));
  return toBase64(await boxes.box(message, parties.memberPublicKey, parties.owner));
}

/** `ownerPublicKey` is one's own or a pinned one, never what the server says it is. */
export function openWorkspaceKey(
  boxes: Boxes,
  parties: { member: KeyPair; ownerPublicKey: Bytes },
  address: KeyAddress,
  boxed: Base64,
): Promise<Bytes> {
  return decrypting('workspace key', async () => {
    const message = await boxes.openBox(fromBase64(boxed), parties.ownerPublicKey, parties.member);
    if (bytesToText(message.subarray(KEY_BYTES)) !== bytesToText(addressLabel(address))) {
      throw new Error('The key is for another workspace, version or member');
    }
    return message.slice(0, KEY_BYTES);
  });
}

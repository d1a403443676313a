import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from '../bytes';
import type { Boxes, KeyPair } from './primitives';

const BOX_NONCE_BYTES = 24;

type Raw = Uint8Array;

/** The calls that libsodium-wrappers and react-native-libsodium have in common. */
export interface Sodium {
  randombytes_buf(length: number): Raw;
  crypto_box_seed_keypair(seed: Raw): { publicKey: Raw; privateKey: Raw };
  crypto_box_easy(message: Raw, nonce: Raw, publicKey: Raw, privateKey: Raw): Raw;
  crypto_box_open_easy(box: Raw, nonce: Raw, publicKey: Raw, privateKey: Raw): Raw;
  crypto_box_seal(message: Raw, publicKey: Raw): Raw;
  crypto_box_seal_open(box: Raw, publicKey: Raw, privateKey: Raw): Raw;
}

/** `load` resolves once libsodium is ready. It is first called when a box is needed. */
export function createSodiumBoxes(load: () => Promise<Sodium>): Boxes {
  return {
    async keyPairFromSeed(seed) {
      const { publicKey, privateKey } = (await load()).crypto_box_seed_keypair(seed);
      return { publicKey, privateKey } as KeyPair;
    },
    async box(message, recipientPublicKey, sender) {
      const sodium = await load();
      const nonce = sodium.randombytes_buf(BOX_NONCE_BYTES);
      const box = sodium.crypto_box_easy(message, nonce, recipientPublicKey, sender.privateKey);
      return concatBytes(nonce, box);
    },
    async openBox(box, senderPublicKey, { privateKey }) {
      const nonce = box.subarray(0, BOX_NONCE_BYTES);
      const body = box.subarray(BOX_NONCE_BYTES);
      return (await load()).crypto_box_open_easy(body, nonce, senderPublicKey, privateKey) as Bytes;
    },
    async boxAnonymously(message, recipientPublicKey) {
      return (await load()).crypto_box_seal(message, recipientPublicKey) as Bytes;
    },
    async openAnonymousBox(box, { publicKey, privateKey }) {
      return (await load()).crypto_box_seal_open(box, publicKey, privateKey) as Bytes;
    },
  };
}

import type { Bytes } from '../bytes';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM and SHA-256, both native. A ciphertext is a random nonce, the encrypted bytes and the tag. */
export interface Cipher {
  randomBytes(length: number): Bytes;
  /** Gives the ciphertext in pieces, since joining them would copy every byte of an upload. */
  encrypt(key: Bytes, plaintext: Bytes, associatedData: Bytes): Promise<Bytes[]>;
  decrypt(key: Bytes, ciphertext: Bytes, associatedData: Bytes): Promise<Bytes>;
  sha256(bytes: Bytes): Promise<Bytes>;
}

export interface KeyPair {
  publicKey: Bytes;
  privateKey: Bytes;
}

/** libsodium's `crypto_box`, with its nonce in front, and `crypto_box_seal`. */
export interface Boxes {
  keyPairFromSeed(seed: Bytes): Promise<KeyPair>;
  box(message: Bytes, recipientPublicKey: Bytes, sender: KeyPair): Promise<Bytes>;
  openBox(box: Bytes, senderPublicKey: Bytes, recipient: KeyPair): Promise<Bytes>;
  boxAnonymously(message: Bytes, recipientPublicKey: Bytes): Promise<Bytes>;
  openAnonymousBox(box: Bytes, recipient: KeyPair): Promise<Bytes>;
}

/** Ask for a `Cipher` where that is enough: most portal pages never load libsodium. */
export type Primitives = Cipher & Boxes;

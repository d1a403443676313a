import { concatBytes } from '@noble/hashes/utils.js';
import { bytesToText, fromBase64, textToBytes, toBase64, type Base64, type Bytes } from '../bytes';
import { decrypting } from './DecryptionError';
import { FORMAT_VERSION, label } from './labels';
import { KEY_BYTES, type Cipher } from './primitives';

/** One kind of encrypted value. It opens only with the key and the row id that sealed it. */
export interface SealedFormat<Value, Stored = Base64> {
  seal(cipher: Cipher, key: Bytes, rowId: string, value: Value): Promise<Stored>;
  open(cipher: Cipher, key: Bytes, rowId: string, sealed: Stored): Promise<Value>;
}

interface Schema<Value> {
  parse(value: unknown): Value;
}

/** Bytes in, bytes out: a version byte, then the cipher's output. */
export function sealedBytes(purpose: string): SealedFormat<Bytes, Bytes> {
  return {
    async seal(cipher, key, rowId, value) {
      const ciphertext = await cipher.encrypt(key, value, label(purpose, rowId));
      return concatBytes(Uint8Array.of(FORMAT_VERSION), ...ciphertext);
    },
    open: (cipher, key, rowId, sealed) =>
      decrypting(purpose, () => {
        if (sealed[0] !== FORMAT_VERSION) throw new Error(`Unknown format version ${sealed[0]}`);
        return cipher.decrypt(key, sealed.subarray(1), label(purpose, rowId));
      }),
  };
}

function sealedColumn<Value>(
  purpose: string,
  encode: (value: Value) => Bytes,
  decode: (bytes: Bytes) => Value,
): SealedFormat<Value> {
  const format = sealedBytes(purpose);
  return {
    seal: async (cipher, key, rowId, value) =>
      toBase64(await format.seal(cipher, key, rowId, encode(value))),
    open: (cipher, key, rowId, sealed) =>
      decrypting(purpose, async () =>
        decode(await format.open(cipher, key, rowId, fromBase64(sealed))),
      ),
  };
}

// Checked on the way in too: a value that its schema refuses could never be opened again.
const encodeJson = <Value>(schema: Schema<Value>, value: unknown): Bytes =>
  textToBytes(JSON.stringify(schema.parse(value)));

const decodeJson = <Value>(schema: Schema<Value>, bytes: Bytes): Value =>
  schema.parse(JSON.parse(bytesToText(bytes)));

export function sealedJson<Value>(purpose: string, schema: Schema<Value>): SealedFormat<Value> {
  return sealedColumn(
    purpose,
    (value) => encodeJson(schema, value),
    (bytes) => decodeJson(schema, bytes),
  );
}

export function wrappedKey(purpose: string): SealedFormat<Bytes> {
  const same = (key: Bytes): Bytes => key;
  return sealedColumn(purpose, same, same);
}

/** A key with the facts that say where it may be used, so a server cannot alter them. */
export function wrappedKeyWith<Facts extends object>(
  purpose: string,
  schema: Schema<Facts>,
): SealedFormat<Facts & { key: Bytes }> {
  return sealedColumn(
    purpose,
    ({ key, ...facts }) => concatBytes(key, encodeJson(schema, facts)),
    (bytes) => ({
      ...decodeJson(schema, bytes.subarray(KEY_BYTES)),
      key: bytes.slice(0, KEY_BYTES),
    }),
  );
}

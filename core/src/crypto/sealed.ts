import { concatBytes } from '@noble/hashes/utils.js';
import { bytesToText, fromBase64, textToBytes, toBase64, type Base64, type Bytes } from '../bytes';
import { decrypting, NewerFormatError } from './DecryptionError';
import { label } from './labels';
import { KEY_BYTES, type Cipher } from './primitives';
import { fromStored, toStored, type Schema } from './unknownFields';

/**
 * One kind of encrypted value. It opens only with the key and the row id that sealed it. `open`
 * throws a `NewerFormatError` for a later release's value, and otherwise a `DecryptionError`.
 */
export interface SealedFormat<Value, Stored = Base64> {
  seal(cipher: Cipher, key: Bytes, rowId: string, value: Value): Promise<Stored>;
  open(cipher: Cipher, key: Bytes, rowId: string, sealed: Stored): Promise<Value>;
}

interface Encoding<Value> {
  /** The version that is written. Every earlier one still opens. */
  version: number;
  encode(value: Value): Bytes;
  decode(bytes: Bytes, version: number): Value;
}

/** Turns the JSON of one version into that of the next. */
type Upgrade = (earlier: never) => unknown;

/** A version byte, then the cipher's output. The label binds the version too. */
function sealedFormat<Value>(name: string, encoding: Encoding<Value>): SealedFormat<Value, Bytes> {
  return {
    async seal(cipher, key, rowId, value) {
      const { version, encode } = encoding;
      const ciphertext = await cipher.encrypt(key, encode(value), label({ name, version }, rowId));
      return concatBytes(Uint8Array.of(version), ...ciphertext);
    },
    open: (cipher, key, rowId, sealed) =>
      decrypting(name, async () => {
        const version = sealed[0] ?? 0;
        // Not even tried, since a later version may use another cipher, key or label.
        if (version > encoding.version) throw new NewerFormatError(name);
        const place = label({ name, version }, rowId);
        return encoding.decode(await cipher.decrypt(key, sealed.subarray(1), place), version);
      }),
  };
}

function sealedColumn<Value>(name: string, encoding: Encoding<Value>): SealedFormat<Value> {
  const format = sealedFormat(name, encoding);
  return {
    seal: async (cipher, key, rowId, value) =>
      toBase64(await format.seal(cipher, key, rowId, value)),
    open: (cipher, key, rowId, sealed) =>
      decrypting(name, () => format.open(cipher, key, rowId, fromBase64(sealed))),
  };
}

const asBytes: Encoding<Bytes> = { version: 1, encode: (bytes) => bytes, decode: (bytes) => bytes };

function asJson<Value>(name: string, schema: Schema<Value>, upgrades: Upgrade[]): Encoding<Value> {
  return {
    version: 1 + upgrades.length,
    // Checked on the way in too: a value that its schema refuses could never be opened again.
    encode: (value) => textToBytes(JSON.stringify(toStored(name, schema, value))),
    decode(bytes, version) {
      let stored: unknown = JSON.parse(bytesToText(bytes));
      for (const upgrade of upgrades.slice(version - 1)) stored = upgrade(stored as never);
      try {
        return fromStored(name, schema, stored);
      } catch (cause) {
        // It is whole and its writer held the key, so that writer's schema allows more than ours.
        throw new NewerFormatError(name, cause);
      }
    },
  };
}

export const sealedBytes = (name: string): SealedFormat<Bytes, Bytes> =>
  sealedFormat(name, asBytes);

export const wrappedKey = (name: string): SealedFormat<Bytes> => sealedColumn(name, asBytes);

/**
 * A new optional field needs no new version: earlier apps keep it, as long as each rewrite spreads
 * the objects that it opened. Each of the `upgrades` raises the version, which they cannot open.
 */
export function sealedJson<Value>(
  name: string,
  schema: Schema<Value>,
  upgrades: Upgrade[] = [],
): SealedFormat<Value> {
  return sealedColumn(name, asJson(name, schema, upgrades));
}

/** A key with the facts that say where it may be used, so a server cannot alter them. */
export function wrappedKeyWith<Facts extends object>(
  name: string,
  schema: Schema<Facts>,
  upgrades: Upgrade[] = [],
): SealedFormat<Facts & { key: Bytes }> {
  const facts = asJson(name, schema, upgrades);
  return sealedColumn(name, {
    version: facts.version,
    encode: (value) => concatBytes(value.key, facts.encode(value)),
    decode: (bytes, version) => ({
      ...facts.decode(bytes.subarray(KEY_BYTES), version),
      key: bytes.slice(0, KEY_BYTES),
    }),
  });
}

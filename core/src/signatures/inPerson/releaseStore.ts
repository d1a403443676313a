// Releases wait outside the vault, which a sign-out wipes. Each is sealed to the account's public
// key, so a signed-out device holds only ciphertext, and the next sign-in finds it again.
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import type { Account } from '../../accounts/account';
import type { ByteStore } from '../../accounts/vault';
import { fromBase64, toBase64, type Bytes } from '../../bytes';
import { decrypting } from '../../crypto/DecryptionError';
import { newKey } from '../../crypto/random';
import { sealedBytes, sealedJson } from '../../crypto/sealed';
import { createListeners } from '../../listeners';
import { releaseSchema, type Release } from './release';

const sealedRelease = sealedJson('waiting release', releaseSchema);
const sealedPdf = sealedBytes('waiting release pdf');

/** A nonce, a tag and the key. */
const BOX_BYTES = 72;
const LENGTH_BYTES = 4;

/** One entry, so that it is written whole or not at all: the boxed key, a length, the release, the PDF. */
async function seal(
  { primitives, keys: { pair } }: Account,
  id: string,
  release: Release,
): Promise<Bytes> {
  const key = newKey(primitives);
  const facts = fromBase64(await sealedRelease.seal(primitives, key, id, release));
  const length = new Uint8Array(LENGTH_BYTES);
  new DataView(length.buffer).setUint32(0, facts.length);
  return concatBytes(
    // From the account as well as to it, so that nobody else can plant a release on the device.
    await primitives.box(key, pair.publicKey, pair),
    length,
    facts,
    await sealedPdf.seal(primitives, key, id, release.pdf),
  );
}

const open = (
  { primitives, keys: { pair } }: Account,
  id: string,
  entry: Bytes,
): Promise<Release> =>
  decrypting('waiting release', async () => {
    const key = await primitives.openBox(entry.slice(0, BOX_BYTES), pair.publicKey, pair);
    const start = BOX_BYTES + LENGTH_BYTES;
    const end = start + new DataView(entry.slice(BOX_BYTES, start).buffer).getUint32(0);
    return {
      ...(await sealedRelease.open(primitives, key, id, toBase64(entry.subarray(start, end)))),
      pdf: await sealedPdf.open(primitives, key, id, entry.subarray(end)),
    };
  });

/** One account's releases that the server does not have yet. */
export interface ReleaseStore {
  ids(): Promise<string[]>;
  read(id: string): Promise<Release | null>;
  /** It is on disk once this resolves. */
  save(id: string, release: Release): Promise<void>;
  discard(id: string): Promise<void>;
  /** Removes it once `send` has worked. */
  upload(id: string, send: (release: Release) => Promise<void>): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function openReleaseStore(account: Account, store: ByteStore): ReleaseStore {
  const prefix = `${hex.encode(account.keys.pair.publicKey)}/`;
  const changes = createListeners();

  async function discard(id: string): Promise<void> {
    await store.delete(prefix + id);
    changes.tell();
  }

  return {
    discard,
    subscribe: changes.add,
    ids: async () => (await store.keys(prefix)).map((key) => key.slice(prefix.length)),
    async read(id) {
      const entry = await store.get(prefix + id);
      return entry ? open(account, id, entry) : null;
    },
    async save(id, release) {
      await store.set(prefix + id, await seal(account, id, release));
      changes.tell();
    },
    async upload(id, send) {
      const entry = await store.get(prefix + id);
      if (!entry) return;
      await send(await open(account, id, entry));
      // Another tab may have added a signer meanwhile, and that copy has yet to go up.
      const now = await store.get(prefix + id);
      if (!now || equalBytes(now.subarray(0, BOX_BYTES), entry.subarray(0, BOX_BYTES)))
        await discard(id);
    },
  };
}

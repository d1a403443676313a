import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { primitives } from '../../../dev/testing/primitives';
import { expectedFromVectors, openVectors } from '../../../dev/testing/vectors';
import { bytesToText, fromBase64, toBase64 } from '../bytes';
import { DecryptionError, NewerFormatError } from './DecryptionError';
import { newKey } from './random';
import { sealedBytes, sealedJson, wrappedKeyWith } from './sealed';
import { decodeLinkSecret, encodeLinkSecret } from './linkKeys';
import { boxWorkspaceKey, openWorkspaceKey } from './workspaceKeys';

const key = newKey(primitives);
const note = sealedBytes('note');

test('the committed vectors open, from the phrase down to a file', async () => {
  expect(await openVectors(primitives)).toEqual(expectedFromVectors);
});

test('a sealed value opens only unaltered, with its own key, purpose and row', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.nat(), fc.nat(7), async (value, at, bit) => {
      const sealed = await note.seal(primitives, key, 'row', value);
      expect(await note.open(primitives, key, 'row', sealed)).toEqual(value);

      const flipped = sealed.slice();
      flipped[1 + (at % (sealed.length - 1))] ^= 1 << bit;
      for (const open of [
        () => note.open(primitives, key, 'row', flipped),
        () => note.open(primitives, key, 'row', sealed.slice(0, at % sealed.length)),
        () => note.open(primitives, key, 'another row', sealed),
        () => note.open(primitives, newKey(primitives), 'row', sealed),
        () => sealedBytes('title').open(primitives, key, 'row', sealed),
      ]) {
        await expect(open()).rejects.toThrow(DecryptionError);
      }
    }),
  ));

const seal = (format, value) => format.seal(primitives, key, 'row', value);
const open = (format, sealed) => format.open(primitives, key, 'row', sealed);
const anyJson = sealedJson('album', z.unknown());

const first = sealedJson('album', z.object({ title: z.string() }));
const second = sealedJson('album', z.object({ titles: z.array(z.string()) }), [
  ({ title, ...rest }) => ({ ...rest, titles: [title] }),
]);

test('a format opens its earlier versions, and calls a later one newer rather than damaged', async () => {
  expect(await open(second, await seal(first, { title: 'A' }))).toEqual({ titles: ['A'] });
  const later = await seal(second, { titles: ['A', 'B'] });
  expect(await open(second, later)).toEqual({ titles: ['A', 'B'] });

  const error = await open(first, later).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(NewerFormatError);
  expect(error).not.toBeInstanceOf(DecryptionError);
  await expect(open(first, await seal(anyJson, { title: 7 }))).rejects.toThrow(NewerFormatError);
});

test('a value opens under no version byte but its own', async () => {
  const sealed = fromBase64(await seal(second, { titles: [] }));
  for (let version = 0; version < 256; version++) {
    if (version === sealed[0]) continue;
    const relabelled = toBase64(Uint8Array.of(version, ...sealed.subarray(1)));
    await expect(open(second, relabelled)).rejects.toThrow(
      version > 2 ? NewerFormatError : DecryptionError,
    );
  }
});

const albumSchema = z.object({
  title: z.string(),
  cover: z.object({ x: z.number() }).nullable(),
  pages: z.array(z.object({ name: z.string() })),
  notes: z.record(z.string(), z.object({ text: z.string() })),
});
const album = sealedJson('album', albumSchema);
const laterFields = fc
  .dictionary(fc.stringMatching(/^later[a-z]{0,4}$/), fc.jsonValue({ maxDepth: 2 }))
  .map((fields) => JSON.parse(JSON.stringify(fields)));

test('a rewrite keeps unknown fields at every depth, even by way of the device’s cache', () =>
  fc.assert(
    fc.asyncProperty(fc.array(laterFields, { minLength: 5, maxLength: 5 }), async (later) => {
      const stored = {
        ...later[0],
        title: 'Old',
        cover: { ...later[1], x: 0 },
        pages: [
          { ...later[2], name: 'a' },
          { ...later[3], name: 'b' },
        ],
        notes: { n: { ...later[4], text: 't' } },
      };
      const edit = (old) => ({
        ...old,
        title: 'New',
        cover: { ...old.cover, x: 1 },
        pages: [old.pages[1], { name: 'c' }, old.pages[0]],
      });
      const cached = JSON.parse(JSON.stringify(await open(album, await seal(anyJson, stored))));
      expect(await open(anyJson, await seal(album, edit(cached)))).toEqual(edit(stored));
    }),
    { numRuns: 40 },
  ));

test('nothing else that an object holds is sealed, not even another format’s unknown fields', async () => {
  const notes = (schema) => sealedJson('studio notes', schema);
  const secret = await open(notes(z.object({})), await seal(notes(z.unknown()), { price: 900 }));
  const sealed = await seal(first, { ...secret, title: 'A', key });
  expect(await open(anyJson, sealed)).toEqual({ title: 'A' });
});

test('a wrapped key keeps its unknown facts', async () => {
  const placed = (shape) => wrappedKeyWith('note', z.object({ parent: z.string(), ...shape }));
  const later = await seal(placed({ pinned: z.boolean() }), { key, parent: 'a', pinned: true });
  const moved = await seal(placed({}), { ...(await open(placed({}), later)), parent: 'b' });
  const facts = (await open(note, fromBase64(moved))).subarray(key.length);
  expect(JSON.parse(bytesToText(facts))).toEqual({ parent: 'b', pinned: true });
});

test('sealing one value twice gives two ciphertexts', async () => {
  const seal = () => note.seal(primitives, key, 'row', new Uint8Array(8));
  expect(await seal()).not.toEqual(await seal());
});

test('a workspace key opens only at its address, and only from the owner', async () => {
  const [owner, member, server] = await Promise.all(
    [1, 2, 3].map(() => primitives.keyPairFromSeed(newKey(primitives))),
  );
  const address = { workspaceId: 'a', keyVersion: 2, memberId: 'm' };
  const boxFrom = (sender) =>
    boxWorkspaceKey(primitives, { owner: sender, memberPublicKey: member.publicKey }, address, key);
  const open = (at, box) =>
    openWorkspaceKey(primitives, { member, ownerPublicKey: owner.publicKey }, at, box);

  const box = await boxFrom(owner);
  expect(await open(address, box)).toEqual(key);
  await expect(open(address, await boxFrom(server))).rejects.toThrow(DecryptionError);
  for (const change of [{ workspaceId: 'b' }, { keyVersion: 1 }, { memberId: 'n' }]) {
    await expect(open({ ...address, ...change }, box)).rejects.toThrow(DecryptionError);
  }
});

test('a link secret is letters and digits, and one cut short is noticed', () =>
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 20, maxLength: 20 }), (secret) => {
      const text = encodeLinkSecret(secret);
      expect(text).toMatch(/^[A-Za-z0-9]+$/);
      expect(decodeLinkSecret(text)).toEqual(secret);
      expect(decodeLinkSecret(text.slice(0, -2))).toBeNull();
    }),
  ));

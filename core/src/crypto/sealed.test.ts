import fc from 'fast-check';
import { expect, test } from 'vitest';
import { primitives } from '../../../dev/testing/primitives';
import { expectedFromVectors, openVectors } from '../../../dev/testing/vectors';
import { DecryptionError } from './DecryptionError';
import { newKey } from './random';
import { sealedBytes } from './sealed';
import { decodeLinkSecret, encodeLinkSecret } from './linkKeys';
import { boxWorkspaceKey, openWorkspaceKey } from './workspaceKeys';

fc.configureGlobal({ seed: 1 });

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
      flipped[at % sealed.length] ^= 1 << bit;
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

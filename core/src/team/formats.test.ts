import { expect, test } from 'vitest';
import { primitives } from '../../../dev/testing/primitives';
import { apiFor } from '../../../dev/testing/service';
import { withSecret } from '../accounts/keys';
import { fromBase64 } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import { asPinned } from './pins';
import { openRoster } from './roster';
import { safetyWords } from './safetyWords';
import { sealedOffer } from './team';

const vector = {
  publicKey: 'AAUTeWSv09/mIkJKh+T3alun5AP/IPw4leDZHvndWCM=',
  pin: 'Ad0VRkk4seie9SCpKH98LMcf/8daYcO38auSvHysK357i685dkSdsCFKTpjyq007GbON7QjFUF4t4K0+G4pGhjVDiADy0JXp6vPOaJIdwWVE5rFIePYpHIEigw98xGaQcX/QUZBLfI+Va0ZX4tV7J1zZUKf3lQ==',
  roster:
    'Affufz6s+1cR5ZeDRq+IstjjI0Adn6nMzmhkiThOlCCF/NEI8dkRj0NvOE5ooTn6uDqbT3JX+jPeWfs1hfg/jIgEIWF1wadIzKDzxIZcgV5m+Ilp4CTcUFREUWaVr8pFGPxuITEnpFPfQtdr0if/6YNPbh7SfRvphaT761TOHqzmt+LDHeB1t9tlgG3V/ZxtjA/Vsc9YbHw=',
  offer: 'AV34lIbm4HVD8Lw81mk3j3X35h8bNiw72KvApJ5Qgk4z32Gr0dF/eVOYCg==',
  words: 'round copper soul sea rack vast object build scene spice situate snack',
};

const owner = await withSecret(
  { userId: 'owner', email: 'owner@example.com', api: apiFor({ url: '' }), primitives },
  new Uint8Array(32).fill(1),
);
const keyring = { workspaceId: 'w', keyVersion: 1, keys: new Map() };
const rosterRow = { workspaceId: 'w', version: 1, sealedRoster: vector.roster };
const claimed = {
  userId: 'member',
  email: 'other@example.com',
  displayName: '',
  publicKey: 'AAAA',
};
const openOffer = (email: string) =>
  sealedOffer.open(primitives, owner.keys.personalKey, email, vector.offer);

test('two keys always give the same safety words', () => {
  expect(safetyWords(owner.keys.pair.publicKey, fromBase64(vector.publicKey)).join(' ')).toBe(
    vector.words,
  );
});

test('a pin overrules what the server says of a person, and fits nobody else', async () => {
  expect(await asPinned(owner, claimed, vector.pin)).toMatchObject({
    email: 'member@example.com',
    publicKey: vector.publicKey,
  });
  await expect(asPinned(owner, { ...claimed, userId: 'other' }, vector.pin)).rejects.toThrow(
    DecryptionError,
  );
});

test('an offer opens only for the address that it was made to', async () => {
  expect(await openOffer('member@example.com')).toEqual({ w: 'viewer' });
  await expect(openOffer('other@example.com')).rejects.toThrow(DecryptionError);
});

test('a roster opens only for its workspace and version', async () => {
  const { members } = await openRoster(owner, keyring, rosterRow);
  expect(members).toEqual([{ userId: 'member', publicKey: vector.publicKey, role: 'editor' }]);
  await expect(openRoster(owner, { ...keyring, workspaceId: 'x' }, rosterRow)).rejects.toThrow(
    DecryptionError,
  );
  await expect(openRoster(owner, keyring, { ...rosterRow, version: 2 })).rejects.toThrow(
    DecryptionError,
  );
});

test('a roster from before a removal is refused', async () => {
  await expect(openRoster(owner, { ...keyring, keyVersion: 2 }, rosterRow)).rejects.toMatchObject({
    code: 'stale_team',
  });
});

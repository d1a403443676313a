import { expect, it } from 'vitest';
import { memoryStore } from '../../../../dev/standIns/memoryDevice';
import { primitives } from '../../../../dev/testing/primitives';
import { fromBase64 } from '../../bytes';
import { deriveAccountKeys } from '../../crypto/accountKeys';
import { openReleaseStore } from './releaseStore';
import { entry, key } from './releaseStore.vectors.json';

it('opens a release that 2.0 left waiting on a device', async () => {
  const keys = await deriveAccountKeys(primitives, new Uint8Array(32));
  const store = openReleaseStore(
    { primitives, keys },
    memoryStore(new Map([[key, fromBase64(entry)]])),
  );
  expect(await store.ids()).toEqual(['copy']);
  expect(await store.read('copy')).toMatchObject({
    signed: [{ answers: { name: { text: 'Noor Haddad' } } }],
    pdf: Uint8Array.of(37),
  });
});

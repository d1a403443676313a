import { expect, test } from 'vitest';
import { createManualClock } from '../../../dev/testing/uploadsClock';
import { ApiError } from '../api/errors';
import { DecryptionError } from '../crypto/DecryptionError';
import { writeDiagnostics } from './diagnostics';
import { Scheduler } from './scheduler';

const PLANTED = [
  'Okonkwo',
  'maya@example.com',
  'IMG_0412.CR3',
  '203.0.113.9',
  'https://glassine.test/s/Zt0ken#k3yInFragment',
  'q83vEjRWeJq83vEjRWeJq83vEjRWeJq83vEjRWeJq80',
  'c0a8f3a2-7d1e-4b58-9a3c-2f6e1d4b7a90',
];

test.each(PLANTED)('the diagnostics say what failed, and never %s', async (secret) => {
  const errors = [
    new TypeError(secret, { cause: new RangeError(secret) }),
    new ApiError(409, 'stale_key', secret),
    new ApiError(400, secret, secret),
    new DecryptionError(secret, secret),
    Object.assign(new Error(), { name: secret, stack: secret, code: secret }),
    secret,
    { secret, toString: () => secret },
  ];
  const scheduler = new Scheduler(createManualClock(), { online: true, wifi: true });
  scheduler.add({ name: 'adoptDrops', run: (key) => Promise.reject(errors[parseInt(key)]) });
  errors.forEach((_, index) => scheduler.ask('adoptDrops', `${index} ${secret}`));
  await expect.poll(() => scheduler.log).toHaveLength(errors.length);
  const named = { id: secret, name: secret, ownerId: secret, ownerName: secret };
  const keyring = { workspaceId: secret, keyVersion: 2, keys: new Map([[2, secret]]) };
  const upload = { ...named, source: named, key: secret, status: 'stalled', cause: 'server' };

  const text = writeDiagnostics({
    version: '2.0.0',
    platform: 'ios 18.2',
    now: 0,
    network: { online: true, wifi: false },
    scheduler,
    hub: { workspaces: [{ ...named, role: 'editor', keyring } as any], error: errors[0] },
    library: { isComplete: true, unreadable: 3, error: errors[1] },
    queue: { batches: [{ ...named, uploads: [upload] } as any], hold: null, bytesPerSecond: null },
  });

  expect(text.toLowerCase()).not.toContain(secret.toLowerCase());
  expect(text.split(/\n */)).toEqual(
    expect.arrayContaining([
      'Glassine 2.0.0',
      'network: mobile data',
      'editor, key version 2',
      'error: TypeError from RangeError',
      'stalled (server): 1',
      'adoptDrops: 7 runs, 0 waiting, 7 failing, succeeded never',
      '1970-01-01T00:00:00.000Z adoptDrops #1: 409 stale_key',
      '1970-01-01T00:00:00.000Z adoptDrops #1: DecryptionError',
    ]),
  );
});

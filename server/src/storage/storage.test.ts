import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { checkReadiness } from '@glassine/core/api/contracts/operations';
import { DAY, HOUR, MINUTE } from '@glassine/core/clock';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createMemoryObjects } from '../../../dev/standIns/memoryObjects';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { readBack, uploadFiles } from '../../../dev/testing/uploads';
import { createDiskObjects } from '../adapters/objects/diskObjects';
import { checkStorage } from '../uploads/checkStorage';
import { deleteHiddenObjects } from './hiddenObjects';
import { tieStore, whileMounted } from './ownStore';
import { scrubObjects } from './scrub';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
  server.ctx.settings.scrubEveryDays = 30;
});
afterEach(() => server.close());

async function storeFiles(count: number, bytes = 100) {
  const open = await newStudio(server);
  const files = await uploadFiles(
    open,
    Array.from({ length: count }, (_, index) => ({
      name: `${index}.raw`,
      bytes: Buffer.alloc(bytes),
    })),
  );
  const keys = files.map(({ id }) =>
    [...server.objects.held.keys()].find((key) => key.startsWith(id)),
  );
  return { open, files, keys };
}

const flipBit = (key) => (server.objects.held.get(key)[40] ^= 1);
const cutShort = (key) =>
  server.objects.held.set(key, server.objects.held.get(key).subarray(0, 50));
const faults = async (options?) =>
  (await checkStorage(server.ctx.db, server.objects, options)).differences;
const logged = () =>
  Object.fromEntries(
    server.logLines
      .map((line) => JSON.parse(line))
      .flatMap(({ key, damage }) => (damage ? [[key, damage]] : [])),
  );

function scrubAfter(ms: number) {
  server.clock.advance(ms);
  return scrubObjects.run(server.ctx);
}

describe('damage', () => {
  test('is logged by a download, and listed by check-storage', async () => {
    const { open, files, keys } = await storeFiles(3);
    server.expectErrors('damaged object', 'LostObjectError');
    flipBit(keys[0]);
    cutShort(keys[1]);
    expect(new Set(await faults())).toEqual(
      new Set([
        `Object ${keys[0]} does not match its checksum.`,
        expect.stringContaining(`${keys[1]} has 50 bytes`),
      ]),
    );
    expect(await faults({ isQuick: true })).toHaveLength(1);
    await Promise.allSettled(files.map((file) => readBack(open, file)));
    await expect.poll(logged).toEqual({ [keys[0]]: 'altered', [keys[1]]: 'lost' });
    expect(await faults({ isQuick: true })).toHaveLength(2);
  });

  test('is found by the scrub when an object is due, and forgotten once it is mended', async () => {
    const { keys } = await storeFiles(3);
    server.expectErrors('damaged object');
    flipBit(keys[0]);
    server.objects.held.delete(keys[1]);
    await scrubAfter(29 * DAY);
    expect(logged()).toEqual({});
    await scrubAfter(2 * DAY);
    expect(logged()).toEqual({ [keys[0]]: 'altered', [keys[1]]: 'lost' });
    flipBit(keys[0]);
    await scrubAfter(2 * HOUR);
    const damaged = await server.pool.query(
      'select key from file_objects where damage is not null',
    );
    expect(damaged.rows).toEqual([{ key: keys[1] }]);
  });

  test('is not what the scrub makes of a store that is down', async () => {
    await storeFiles(1);
    for (const call of ['get', 'put'])
      vi.spyOn(server.objects, call).mockRejectedValue(new Error('down'));
    await expect(scrubAfter(31 * DAY)).rejects.toThrow('down');
    expect(logged()).toEqual({});
  });
});

test('the scrub gives release 1.0’s objects their checksums, resting after each 50 MB', async () => {
  await storeFiles(4, 15e6);
  const checksums = async () =>
    (
      await server.pool.query(
        'select checksum from file_objects where checksum is not null order by key',
      )
    ).rows;
  const written = await checksums();
  await server.pool.query('update file_objects set checksum = null, checked_at = default');
  await scrubAfter(0);
  expect(await checksums()).toHaveLength(3);
  const resting = `select from graphile_worker.jobs where task_identifier = 'scrubObjects' and run_at > created_at + '4 s'`;
  expect((await server.pool.query(resting)).rowCount).toBe(1);
  await scrubAfter(0);
  expect(await checksums()).toEqual(written);
});

test('a server is not ready while its store refuses writes, and tries one only now and then', async () => {
  const ask = () => apiFor(server).call(checkReadiness);
  server.expectErrors('EROFS', 'can’t be written to');
  const put = vi.spyOn(server.objects, 'put').mockRejectedValueOnce(new Error('EROFS'));
  for (let times = 0; times < 2; times++)
    await expect(ask()).rejects.toMatchObject({ status: 503, code: 'not_ready' });
  server.clock.advance(MINUTE);
  expect(await Promise.all([ask(), ask()])).toEqual([{}, {}]);
  expect([put.mock.calls.length, server.objects.held.size]).toEqual([2, 0]);
});

test('hidden objects are deleted for good, unless they have a row or are not ours', async () => {
  const { keys } = await storeFiles(1);
  const gone = `${crypto.randomUUID()}.${crypto.randomUUID()}`;
  const objects = {
    listHidden: () => Readable.from([[], [...keys, gone, 'notes.txt']]),
    delete: vi.fn(),
  };
  await deleteHiddenObjects.run({ ...server.ctx, objects });
  expect(objects.delete.mock.calls.flat(2)).toEqual([gone]);
});

describe('a store', () => {
  const tie = (store = createMemoryObjects()) => tieStore(server.ctx.db, store);
  const becomeAnotherDatabase = () =>
    server.pool.query('update installation set store_id = default, has_store = false');

  test('is tied to a new database, and each then refuses a stranger', async () => {
    const [id, again] = await Promise.all([tie(server.objects), tie(server.objects)]);
    expect(again).toBe(id);
    await expect(tie()).rejects.toThrow('Is its disk mounted?');
    await becomeAnotherDatabase();
    await expect(tie(server.objects)).rejects.toThrow('belongs to another database');
  });

  test('is tied to a database from release 1.0 only if it holds its objects', async () => {
    const { keys } = await storeFiles(3);
    const wrongDisk = createMemoryObjects();
    wrongDisk.held.set(keys[0], server.objects.held.get(keys[0]));
    server.objects.held.delete(keys[0]);
    await expect(tie(wrongDisk)).rejects.toThrow('Is its disk mounted?');
    const id = await tie(server.objects);
    // As when a backup from before the upgrade is restored.
    await becomeAnotherDatabase();
    expect(await tie(server.objects)).not.toBe(id);
  });
});

test('a write is refused while the store’s disk is gone, or another is in its place', async () => {
  const scratch = await mkdtemp(path.join(tmpdir(), 'glassine-'));
  onTestFinished(() => rm(scratch, { recursive: true }));
  const [folder, away] = ['objects', 'away'].map((name) => path.join(scratch, name));
  const disk = createDiskObjects(folder);
  const store = whileMounted(folder, await tieStore(server.ctx.db, disk));
  const write = () => store.put('ab', Readable.from(Buffer.from('x')), 1);
  await write();

  await rename(folder, away);
  await expect(write()).rejects.toMatchObject({ code: 'store_missing' });
  await server.pool.query('update installation set store_id = gen_random_uuid()');
  await tieStore(server.ctx.db, disk, { adoptsStranger: true });
  await expect(write()).rejects.toMatchObject({ code: 'store_missing' });

  await rm(folder, { recursive: true });
  await rename(away, folder);
  await write();
});

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { MINUTE, SECOND, systemClock, type Clock } from '@glassine/core/clock';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import { bufferTransfer, type Transfer } from '@glassine/core/uploads/sending/transfer';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { workspaceTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { repoPath } from '../../../dev/run/environment';
import { freePort, untilServing } from '../../../dev/run/ports';
import { createDeployment, type Deployment } from '../../../dev/testing/deployment';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { readBack } from '../../../dev/testing/uploads';
import { createManualClock } from '../../../dev/testing/uploadsClock';
import { startFaultyProxy, type Fault } from '../../../dev/testing/uploadsProxy';
import { addBatch, queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';
import { createDiskObjects } from '../adapters/objects/diskObjects';
import { StoreFullError } from '../adapters/objects/objectStore';
import { checkStorage } from './checkStorage';

const FIRST_PART = 'PUT /files/:id/parts/1';
const filmBytes = randomBytes(PART_PLAIN_BYTES + 1000);
const film = sourceFromBytes('film.mov', '', filmBytes);
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 120_000, interval: 20 });

let deployment: Deployment;
let server: TestServer;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await startTestServer({
    adapters: { objects: createDiskObjects(deployment.variables.OBJECTS_DIR!) },
  });
});
afterAll(async () => {
  await server.close();
  await deployment.close();
});

async function setUp(transfer: Transfer = bufferTransfer) {
  const open = await newStudio(server);
  const proxy = await startFaultyProxy(server.url);
  const api = open.account.api.with({ baseUrl: proxy.url });
  const place = { account: { ...open.account, api }, workspace: open.workspace };

  // Back-offs pass quickly by themselves, and anything longer only when the test says so.
  const time = createManualClock();
  const clock: Clock = {
    now: time.now,
    after: (ms, action) =>
      ms <= 2 * SECOND ? systemClock.after(ms / 10, action) : time.after(ms, action),
  };
  const queue = queueFor(workspaceTarget(place, transfer, 'library'), { clock });
  onTestFinished(() => {
    queue.close();
    proxy.close();
  });

  const timesSent = (line: string) => proxy.requests.filter((one) => one === line).length;
  const storageUsed = async () =>
    (await open.account.api.call(getAllowance, { params: { id: open.workspace.id } })).storageUsed;
  return {
    ...{ open, proxy, time, queue, timesSent, storageUsed },
    spoil(line: string, fault: Fault, times = 1) {
      proxy.faultFor = (request) => request === line && timesSent(line) <= times && fault;
    },
    reaches: (state: object) => eventually(() => expect(uploadsIn(queue)).toMatchObject([state])),
    async expectFilmIntact() {
      await eventually(() => expect(uploadsIn(queue)).toMatchObject([{ status: 'done' }]));
      const [file] = (await open.sync()).children(null);
      expect((await readBack(open, file!)).equals(filmBytes)).toBe(true);
      expect(await storageUsed()).toBe(film.size);
      await server.jobsDone();
      expect((await checkStorage(server.ctx.db, server.ctx.objects)).differences).toEqual([]);
    },
  };
}

test('a frozen connection is given up after 30 seconds, and the part is sent again', async () => {
  const rig = await setUp();
  rig.spoil(FIRST_PART, 'freeze');
  await addBatch(rig.queue, [film]);
  await eventually(() => expect(rig.timesSent(FIRST_PART)).toBe(1));
  rig.time.advance(30 * SECOND);
  await rig.expectFilmIntact();
  expect(rig.timesSent(FIRST_PART)).toBe(2);
});

test('on a slow link a part outlasts the timeout and still finishes', async () => {
  const rig = await setUp((request) =>
    bufferTransfer({
      ...request,
      onProgress(sentBytes) {
        request.onProgress(sentBytes);
        if (sentBytes !== heard) rig.time.advance(20 * SECOND);
        heard = sentBytes;
      },
    }),
  );
  let heard = 0;
  rig.spoil('PUT /files/:id', 'slow');
  await addBatch(rig.queue, [sourceFromBytes('a.tif', '', filmBytes.subarray(1000))]);
  await rig.reaches({ status: 'done' });
  expect(rig.time.now()).toBeGreaterThan(30 * SECOND);
  expect(rig.proxy.requests).toEqual(['PUT /files/:id']);
});

test('a reset mid-part costs that part alone', async () => {
  const rig = await setUp();
  rig.spoil(FIRST_PART, 'reset', 2);
  await addBatch(rig.queue, [film]);
  await rig.expectFilmIntact();
  expect([rig.timesSent(FIRST_PART), rig.timesSent('PUT /files/:id/parts/2')]).toEqual([3, 1]);
});

test.each([FIRST_PART, 'POST /files/:id/complete'])(
  'a lost receipt for %s repeats nothing',
  async (line) => {
    const rig = await setUp();
    rig.spoil(line, 'lose reply');
    await addBatch(rig.queue, [film]);
    await rig.expectFilmIntact();
    expect(rig.timesSent(line)).toBe(1);
  },
);

const WHOLE_FILE = 'PUT /files/:id';
const note = sourceFromBytes('note.txt', '', filmBytes.subarray(0, 100));

test.each([
  [502, 'stalled', 'unavailable'],
  [503, 'stalled', 'unavailable'],
  [200, 'stalled', 'bad_reply'],
  [403, 'stalled', 'blocked'],
  [413, 'blocked', 'proxy_limit'],
])('a proxy’s own %i leaves a file %s, as %s', async (answer, status, cause) => {
  const rig = await setUp();
  rig.proxy.faultFor = () => ({ status: answer, body: 'Not ours' });
  await addBatch(rig.queue, [note]);
  await rig.reaches({ status, cause });
  rig.proxy.faultFor = () => false;
  if (status === 'stalled') {
    rig.time.advance(10 * MINUTE);
  } else {
    expect(rig.timesSent(WHOLE_FILE)).toBe(1);
    rig.queue.retryAll();
  }
  await rig.reaches({ status: 'done' });
});

test('an app that is too old holds its queue, and fails none of it', async () => {
  const rig = await setUp();
  const { settings } = server.ctx;
  const { oldestAppVersion } = settings;
  onTestFinished(() => void Object.assign(settings, { oldestAppVersion }));
  settings.oldestAppVersion = '999.0.0';
  await addBatch(rig.queue, [note]);
  await eventually(() => expect(rig.queue.snapshot().hold).toBe('appTooOld'));
  await addBatch(rig.queue, [film]);
  rig.time.advance(10 * MINUTE);
  expect(uploadsIn(rig.queue)).toMatchObject(Array(2).fill({ status: 'waiting', cause: null }));
  expect(rig.proxy.requests).toEqual([WHOLE_FILE]);
});

test('a login page’s 200 is no receipt', async () => {
  const rig = await setUp();
  rig.spoil(FIRST_PART, 'login page', 3);
  await addBatch(rig.queue, [film]);
  await rig.reaches({ status: 'stalled', cause: 'intercepted' });
  const { fileId } = uploadsIn(rig.queue)[0]!;
  await eventually(async () => {
    const { rows } = await server.pool.query(
      'select status, uploaded_parts from files where id = $1',
      [fileId],
    );
    expect(rows).toEqual([{ status: 'stalled', uploaded_parts: 0 }]);
  });
  rig.queue.retryAll();
  await rig.expectFilmIntact();
});

test('a server killed mid-part loses nothing that it acknowledged', async () => {
  const rig = await setUp();
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const doomed = spawn(
    process.execPath,
    ['--import', import.meta.resolve('tsx'), repoPath('server/src/main.ts')],
    {
      cwd: deployment.folder,
      env: {
        ...deployment.variables,
        DATABASE_URL: server.databaseUrl,
        PORT: `${port}`,
        PUBLIC_URL: url,
      },
      stdio: 'ignore',
    },
  );
  onTestFinished(() => void doomed.kill('SIGKILL'));
  await untilServing(doomed, `${url}/ready`);

  rig.proxy.upstream = url;
  rig.spoil(FIRST_PART, async () => {
    await eventually(() => expect(rig.timesSent('PUT /files/:id/parts/2')).toBe(1));
    const query = 'select committed from file_objects where file_id = $1 order by part';
    await eventually(async () => {
      const { rows } = await server.pool.query(query, [uploadsIn(rig.queue)[0]!.fileId]);
      expect(rows).toEqual([{ committed: false }, { committed: true }]);
    });
    rig.proxy.upstream = server.url;
    doomed.kill('SIGKILL');
    await once(doomed, 'exit');
    // A job that it had taken would stay locked for hours.
    await server.pool.query(`select graphile_worker.force_unlock_workers(
      array(select locked_by from graphile_worker.jobs))`);
  });
  await addBatch(rig.queue, [film]);
  await rig.expectFilmIntact();
  expect([rig.timesSent(FIRST_PART), rig.timesSent('PUT /files/:id/parts/2')]).toEqual([2, 1]);
});

test('a full disk stalls the file, which resumes by itself once there is space', async () => {
  const rig = await setUp();
  server.expectErrors('out of space');
  vi.spyOn(server.ctx.objects, 'put').mockImplementation(async (_key, body) => {
    await body.take(3).toArray();
    throw new StoreFullError();
  });
  await addBatch(rig.queue, [film]);
  await rig.reaches({ status: 'stalled', cause: 'server_full' });
  vi.restoreAllMocks();
  rig.time.advance(60 * SECOND);
  await rig.expectFilmIntact();
});

test('Stop that arrives before complete removes the file, and the late complete does nothing', async () => {
  const rig = await setUp();
  let isLetThrough = false;
  rig.spoil('POST /files/:id/complete', async () => {
    await rig.queue.stop(batchId);
    await rig.reaches({ status: 'cancelled', abandoned: false });
    isLetThrough = true;
  });
  const batchId = await addBatch(rig.queue, [film]);
  await eventually(() => expect(isLetThrough).toBe(true));
  expect([(await rig.open.sync()).children(null), await rig.storageUsed()]).toEqual([[], 0]);
});

test('Stop that arrives after complete keeps the file, and counts it as uploaded', async () => {
  const rig = await setUp();
  rig.proxy.faultFor = (request) => {
    if (request === 'POST /files' && rig.timesSent(request) === 2) void rig.queue.stop(batchId);
    return request.endsWith('/complete') && 'lose reply';
  };
  const batchId = await addBatch(rig.queue, [film]);
  await rig.expectFilmIntact();
  expect(rig.queue.snapshot().batches).toMatchObject([
    { stopped: true, tally: { done: 1, cancelled: 0 } },
  ]);
});

test('Stop on 1,500 queued files sends no further create or part', async () => {
  const transfer = vi.fn(bufferTransfer);
  const rig = await setUp(transfer);
  const photos = Array.from({ length: 1500 }, (_, n) =>
    sourceFromBytes(`${n}.jpg`, '', randomBytes(1000)),
  );
  const batchId = await addBatch(rig.queue, photos);
  await eventually(() => expect(rig.proxy.requests.length).toBeGreaterThan(20));
  void rig.queue.stop(batchId);
  const begun = transfer.mock.calls.length;

  await eventually(() =>
    expect(uploadsIn(rig.queue).filter(({ abandoned }) => abandoned)).toEqual([]),
  );
  rig.time.advance(3600 * SECOND);
  const { done, cancelled } = rig.queue.snapshot().batches[0]!.tally;
  expect([(await rig.open.sync()).children(null).length, await rig.storageUsed()]).toEqual([
    done,
    done * 1000,
  ]);
  expect([done + cancelled, transfer.mock.calls.length, rig.timesSent('POST /files')]).toEqual([
    1500,
    begun,
    0,
  ]);
  expect(rig.timesSent('DELETE /files/:id')).toBeLessThanOrEqual(6);
});

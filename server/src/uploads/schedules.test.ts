import { randomBytes } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { fromBase64, type Bytes } from '@glassine/core/bytes';
import { SECOND } from '@glassine/core/clock';
import { decryptWhole } from '@glassine/core/crypto/content';
import { SEGMENT_PLAIN_BYTES as PART } from '@glassine/core/crypto/contentSizes';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import {
  awaitsPlacing,
  hasWorkLeft,
  isUnfinished,
  type Upload,
} from '@glassine/core/uploads/queue/upload';
import { workspaceTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { primitives } from '../../../dev/testing/primitives';
import { sameThreadCipher } from '../../../dev/testing/sameThreadCipher';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { createManualClock } from '../../../dev/testing/uploadsClock';
import { memoryQueueStore, queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';
import { checkStorage } from './checkStorage';

// One segment to a part in place of sixteen, on both sides, or this would move 30 GB.
vi.mock('@glassine/core/crypto/contentSizes', async (original) => {
  const real = await original<typeof import('@glassine/core/crypto/contentSizes')>();
  const segmentsOfPart = (_size: number, part: number) => ({ start: part - 1, end: part });
  function encryptedPartSize(size: number, part: number) {
    const { start, end } = real.encryptedSpan(size, segmentsOfPart(size, part));
    return end - start;
  }
  return {
    ...real,
    PART_BYTES: real.SEGMENT_BYTES,
    partCount: real.segmentCount,
    segmentsOfPart,
    encryptedPartSize,
  };
});

/** A schedule must replay exactly. */
const cipher = { ...primitives, ...sameThreadCipher };

const NOISE = randomBytes(3 * PART);
const FATES = ['arrive', 'lose reply', 'drop', 'arrive late', 'login page', 'busy'] as const;
const EVENTS = ['wait', 'restart', 'retry', 'stop', 'cancel', 'edit', 'network', 'pause'] as const;
type Fate = (typeof FATES)[number];

const size = fc.oneof(
  { weight: 4, arbitrary: fc.nat(2000) },
  { weight: 1, arbitrary: fc.constantFrom(PART, PART + 1, PART + 500, 2 * PART + 1) },
);
const step = fc.tuple(
  fc.constantFrom(...FATES, ...FATES, ...EVENTS, ...Array<Fate>(4).fill('arrive')),
  fc.nat(11),
);
const batch = fc.record({
  sizes: fc.array(size, { minLength: 1, maxLength: 2 }),
  picturesFirst: fc.boolean(),
});
const schedule = fc.record({
  batches: fc.array(batch, { minLength: 1, maxLength: 2 }),
  steps: fc.array(step, { minLength: 4, maxLength: 24, size: 'max' }),
});
type Schedule = typeof schedule extends fc.Arbitrary<infer Value> ? Value : never;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Holds each request until the schedule decides what becomes of it. */
function createNetwork() {
  type Reply = { status: number; body: string };
  const waiting: {
    request: InjectOptions;
    signal?: AbortSignal;
    answer(reply: Reply | null): void;
  }[] = [];
  const acknowledged = new Set<string>();
  const sentAgain: string[] = [];

  function send(request: InjectOptions & { url: string }, signal?: AbortSignal) {
    if (acknowledged.has(`${request.method} ${request.url}`)) sentAgain.push(request.url);
    return new Promise<Reply>((resolve, reject) => {
      waiting.push({
        request,
        signal,
        answer: (reply) => (reply ? resolve(reply) : reject(new Error('cut'))),
      });
    });
  }

  async function decide(fate: Fate, which: number) {
    const [next] = waiting.splice(which % waiting.length, 1);
    if (!next) return;
    const { request, signal, answer } = next;
    if (fate === 'login page') return answer({ status: 200, body: '<html>' });
    if (fate === 'busy') return answer({ status: 503, body: '{"code":"busy","message":""}' });
    if (fate === 'arrive late') waiting.push({ request, signal: AbortSignal.abort(), answer });
    if (fate === 'arrive late' || fate === 'drop') return answer(null);
    const { statusCode: status, body } = await server.app.inject(request);
    expect(status).toBeLessThan(500);
    const isReceipt = fate === 'arrive' && request.method === 'PUT' && status === 200;
    if (isReceipt && !signal?.aborted) acknowledged.add(`PUT ${request.url}`);
    answer(fate === 'arrive' ? { status, body } : null);
  }

  return { waiting, sentAgain, send, decide };
}

function createDevice({ account, workspace }: OpenWorkspace) {
  const network = createNetwork();
  const clock = createManualClock();
  const store = memoryQueueStore();
  const disk = new Map<string, { size: number; version: number }>();

  const api = account.api.with({
    baseUrl: '',
    transport: { text: ({ signal, ...request }) => network.send(request, signal), bytes: vi.fn() },
  });
  const target = workspaceTarget(
    { account: { ...account, api, primitives: cipher }, workspace },
    ({ url, headers, pieces, signal }) =>
      network.send({ method: 'PUT', url, headers, body: Buffer.concat(pieces) }, signal),
    'library',
  );
  const open = (name: string) => {
    const { size, version } = disk.get(name)!;
    return {
      ...sourceFromBytes(name, '', NOISE.subarray(version, version + size)),
      // Every other edit keeps the file's date, so that only its bytes tell.
      modifiedAt: Math.floor(version / 2),
      uri: String(version),
    };
  };
  const sources = { reopen: async ({ name }: { name: string }) => open(name), release: () => {} };
  const pictures = { thumbnail: NOISE.subarray(0, 50), preview: NOISE.subarray(0, 200) };
  const previews = {
    make: async ({ name }: { name: string }) => ({
      facts: {},
      pictures: name.endsWith('.jpg') ? pictures : null,
    }),
  };
  return {
    network,
    clock,
    disk,
    open,
    launch: () => queueFor(target, { cipher, clock, store, sources, previews }),
  };
}

async function play(studio: OpenWorkspace, { batches, steps }: Schedule) {
  const { network, clock, disk, open, launch } = createDevice(studio);
  const conditions = { online: true, paused: false };
  const spared = new Set<string>();
  const superseded = new Map<string, Upload>();
  let queue: UploadQueue = launch();

  for (const { sizes, picturesFirst } of batches) {
    const names = sizes.map((size) => {
      const name = `${disk.size}.${picturesFirst ? 'jpg' : 'bin'}`;
      disk.set(name, { size, version: 100 * disk.size });
      return name;
    });
    const gallery = picturesFirst ? { id: 'gallery', sections: [] } : undefined;
    await queue.add(
      { targetId: 'studio', label: 'Studio', gallery },
      names.map((name) => ({
        name,
        source: open(name),
        folderId: null,
        galleryPlace: gallery && {},
      })),
    );
  }
  for (const { id } of uploadsIn(queue)) spared.add(id);

  const restart = () => {
    queue.close();
    queue = launch();
    queue.setConditions(conditions);
    return queue.restore();
  };
  const uploadAt = (which: number) => uploadsIn(queue)[which % disk.size]!;
  function acceptChanged() {
    const changed = uploadsIn(queue).filter(({ cause }) => cause === 'changed');
    for (const { id, name } of changed) queue.replaceSource(id, open(name));
    for (const upload of changed)
      if (upload.stage === 'original') superseded.set(upload.fileId, upload);
    return changed.length > 0;
  }
  function place() {
    const due = uploadsIn(queue).filter(awaitsPlacing);
    queue.markPlaced(due);
    return due.length > 0;
  }
  const events: Record<(typeof EVENTS)[number], (which: number) => unknown> = {
    wait: (which) => (place(), clock.advance(which * 7 * SECOND)),
    restart,
    retry: () => (acceptChanged(), queue.retryAll()),
    stop(which) {
      const { batchId } = uploadAt(which);
      for (const upload of uploadsIn(queue))
        if (upload.batchId === batchId) spared.delete(upload.id);
      return queue.stop(batchId);
    },
    cancel: (which) => spared.delete(uploadAt(which).id) && queue.cancel(uploadAt(which).id),
    edit: (which) => (disk.get(uploadAt(which).name)!.version++, restart()),
    network: () => queue.setConditions({ online: (conditions.online = !conditions.online) }),
    pause: () => queue.setConditions({ paused: (conditions.paused = !conditions.paused) }),
  };

  for (const [what, which] of steps) {
    await settle();
    if (network.waiting.length === 0) await settle(clock.advance(2 * SECOND));
    await (what in events ? events[what as 'wait'](which) : network.decide(what as Fate, which));
  }

  // From here the network is sound, and the person only agrees to send the files that have changed.
  queue.setConditions({ online: true, paused: false });
  const hasMore = () =>
    network.waiting.length > 0 || acceptChanged() || place() || clock.skipAhead();
  for (await settle(); hasMore(); await settle()) {
    await network.decide('arrive', network.waiting.length - 1);
  }
  queue.close();

  const uploads = uploadsIn(queue);
  expect(network.sentAgain).toEqual([]);
  expect(uploads.filter(isUnfinished)).toEqual([]);
  expect(uploads.filter(({ id, status }) => spared.has(id) && status !== 'done')).toEqual([]);
  expect(uploads.filter(hasWorkLeft)).toEqual([]);

  // A late request may have finished a photo whose source was replaced, and then both are kept.
  for (const { fileId } of uploads) superseded.delete(fileId);
  const { rows } = await server.pool.query('select id from files where id = any($1)', [
    [...superseded.keys()],
  ]);
  return [
    ...uploads.filter(({ status }) => status === 'done'),
    ...rows.map(({ id }) => superseded.get(id)!),
  ];
}

async function expectToAddUp(studio: OpenWorkspace, schedule: Schedule) {
  const { account, workspace } = studio;
  const holdings = async () => {
    const { rows } = await server.pool.query(
      `select storage_used::float as bytes, (select count(*)::int from files where workspace_id = $2) as files
       from users where id = $1`,
      [account.userId, workspace.id],
    );
    return rows[0];
  };
  const expected = await holdings();
  for (const { fileId, key, source } of await play(studio, schedule)) {
    const url = `/files/${fileId}/renditions/original`;
    const sealed = (await server.app.inject({ url, headers: account.api.headers() }))
      .rawPayload as Bytes;
    const plain = await decryptWhole(
      primitives,
      { fileId, rendition: 'original', key: fromBase64(key) },
      sealed,
    );
    const version = Number(source.uri);
    expect(NOISE.subarray(version, version + source.size).equals(plain)).toBe(true);
    expected.bytes += Math.max(source.size, 1000);
    expected.files += 1;
  }
  expect(await holdings()).toEqual(expected);
}

test('in 1,000 schedules of faults, restarts, retries and stops, with pictures first or not, each file ends whole or wholly gone', async () => {
  const seeds = [1, 2, 3, 4];
  await Promise.all(
    seeds.map(async (seed) => {
      const studio = await newStudio(server);
      const property = fc.asyncProperty(schedule, (one) => expectToAddUp(studio, one));
      await fc.assert(property, { seed, numRuns: 1000 / seeds.length });
    }),
  );
  await server.jobsDone();
  expect((await checkStorage(server.ctx.db, server.objects)).differences).toEqual([]);
  expect((await server.pool.query('select from file_objects where not committed')).rowCount).toBe(
    0,
  );
}, 900_000);

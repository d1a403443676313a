import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addBatch,
  blankSource,
  instantCipher,
  memoryQueueStore,
  queueFor,
  scriptedTarget,
  uploadsIn,
} from '../../../../dev/testing/uploadsQueue';
import { ApiError } from '../../api/errors';
import { HOUR, MINUTE, SECOND } from '../../clock';
import type { QueueOptions } from './queue';
import { filesOf, resumeInterrupted, sortDropped } from '../picking/pickedAgain';
import { batchesByInterest } from './snapshot';
import type { SourceFile } from '../picking/source';
import { UploadError } from '../failures';

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const photos = (count: number) => Array.from({ length: count }, (_, n) => blankSource(`${n}.jpg`));
const film = blankSource('film', 4);
/** Another card's film, with the same name, size and date, which differs from its second part on. */
const lookalike: SourceFile = {
  ...film,
  read: async (span) =>
    span.start > 0 ? new Uint8Array(span.end - span.start).fill(7, 0, 1) : film.read(span),
};
const finding = (reopen: () => Promise<SourceFile>) => ({ sources: { reopen, release: vi.fn() } });

function setUp() {
  const server = scriptedTarget();
  const saved = new Map<string, string>();
  const launch = (options: Partial<QueueOptions> = {}) => {
    server.calls = [];
    const queue = queueFor(server, {
      cipher: instantCipher,
      store: memoryQueueStore(saved),
      ...options,
    });
    void queue.restore();
    return queue;
  };
  return { server, saved, launch };
}

/** The app was closed with two of the film's four parts acknowledged. */
async function closedMidway() {
  const device = setUp();
  const queue = device.launch();
  await addBatch(queue, [film]);
  await pass(1500);
  queue.close();
  return { ...device, before: uploadsIn(queue)[0]! };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('after a restart', () => {
  test.each([
    ['a_later_code', 'done'],
    ['storage_full', 'blocked'],
  ])('a file that was refused with %s ends %s', async (code, status) => {
    const { server, launch } = setUp();
    const before = launch();
    server.before = () => Promise.reject(new ApiError(400, code, ''));
    await addBatch(before, [film]);
    await pass(MINUTE);
    expect(uploadsIn(before)).toMatchObject([{ status: 'blocked' }]);
    before.close();

    server.before = () => undefined;
    const queue = launch(finding(async () => film));
    await pass(MINUTE);
    expect(uploadsIn(queue)).toMatchObject([{ status }]);
  });

  test('a phone finds its file again and sends the rest', async () => {
    const { server, launch } = await closedMidway();
    const phone = finding(async () => film);
    launch(phone);
    await pass(MINUTE);
    expect(server.calls).toEqual(['start film', 'part 3 film', 'part 4 film', 'complete film']);
    expect(phone.sources.release).toHaveBeenCalledWith(expect.objectContaining({ name: 'film' }));
  });

  test('a browser asks for the same file again, and takes no other', async () => {
    const { server, launch } = await closedMidway();
    const queue = launch();
    await pass(HOUR);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'blocked', cause: 'lost' }]);
    const other = blankSource('other', 4);
    expect(filesOf(resumeInterrupted(queue, [other, film]).resumed)).toEqual([film]);
    await pass(MINUTE);
    expect(server.calls.slice(2)).toEqual(['part 3 film', 'part 4 film', 'complete film']);
  });

  test('Choose again and the drop page leave another card’s namesake for a person to decide', async () => {
    const { server, launch } = await closedMidway();
    const queue = launch();
    await pass(SECOND);
    const [namesake, shorter] = [{ ...film, modifiedAt: 2 }, blankSource('FILM', 3)];
    expect(filesOf(resumeInterrupted(queue, [shorter]).namesakes)).toEqual([shorter]);
    expect(await sortDropped(queue, [namesake])).toMatchObject({
      fresh: [],
      namesakes: [{ file: namesake }],
    });
    expect(await sortDropped(queue, [shorter])).toMatchObject({ fresh: [shorter], namesakes: [] });
    await pass(HOUR);
    expect([uploadsIn(queue)[0]!.cause, server.calls]).toEqual(['lost', ['start film']]);
  });

  test('a lookalike that is chosen again adds no part, and is then asked about', async () => {
    const { server, launch } = await closedMidway();
    const queue = launch();
    await pass(SECOND);
    resumeInterrupted(queue, [lookalike]);
    await pass(HOUR);
    expect(server.calls).toEqual(['start film', 'start film']);
    expect(resumeInterrupted(queue, [lookalike]).namesakes).toHaveLength(1);
  });

  test('a file chosen again while offline is not asked for a second time', async () => {
    const { launch } = await closedMidway();
    const queue = launch();
    queue.setConditions({ online: false });
    await pass(MINUTE);
    expect(resumeInterrupted(queue, [film]).resumed).toHaveLength(1);
    queue.setConditions({ online: true });
    await pass(MINUTE);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'done' }]);
  });

  test.each([
    ['another date', { ...film, modifiedAt: 2 }],
    ['other bytes alone', lookalike],
  ])('a file with %s at the same address is not taken unasked', async (_, other) => {
    const { server, launch } = await closedMidway();
    const queue = launch(finding(async () => other));
    await pass(HOUR);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'blocked', cause: 'changed' }]);
    expect(server.calls).toEqual(['start film']);
  });

  test('a replacement starts again under a new id and key, and the old parts are removed', async () => {
    const { server, launch, before } = await closedMidway();
    const queue = launch();
    await pass(SECOND);
    queue.replaceSource(before.id, lookalike);
    await pass(MINUTE);
    const [after] = uploadsIn(queue);
    expect(after).toMatchObject({ status: 'done', startedAgain: true, abandoned: false });
    expect(after!.key).not.toBe(before.key);
    expect([...server.files.keys()]).toEqual([after!.fileId]);
    expect(server.calls).toContain('part 1 film');
    expect(server.files.get(after!.fileId)?.contentHash).toBe(await queue.contentHashOf(lookalike));
  });

  test('a replacement that is only a copy keeps what was sent, and the whole file’s hash', async () => {
    const { server, launch, before } = await closedMidway();
    const queue = launch();
    await pass(SECOND);
    queue.replaceSource(before.id, { ...film, modifiedAt: 2 });
    await pass(MINUTE);
    expect(server.calls.slice(2)).toEqual(['part 3 film', 'part 4 film', 'complete film']);
    expect(server.files.get(before.fileId)?.contentHash).toBe(await queue.contentHashOf(film));
    expect(await queue.contentHashOf(film)).not.toBe(await queue.contentHashOf(lookalike));
  });

  test('an upload saved without hashes, as 1.0 did, resumes and gets the whole file’s', async () => {
    const { server, saved, launch, before } = await closedMidway();
    for (const [key, json] of saved) saved.set(key, json.replace(/,"hashed":{.*?}/, ''));
    const queue = launch(finding(async () => film));
    await pass(MINUTE);
    expect(server.calls).toEqual(['start film', 'part 3 film', 'part 4 film', 'complete film']);
    expect(server.files.get(before.fileId)?.contentHash).toBe(await queue.contentHashOf(film));
  });

  test('a replaced file whose old version a late request finishes is not stored twice', async () => {
    const { server, launch, before } = await closedMidway();
    server.before = (call) =>
      call === 'abort film' && (server.files.get(before.fileId)!.status = 'ready');
    const queue = launch();
    await pass(SECOND);
    queue.replaceSource(before.id, lookalike);
    await pass(MINUTE);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'done', fileId: before.fileId }]);
    expect(server.calls.slice(1)).toEqual(['start film', 'abort film']);
  });

  test('a missing file says so, on the server too', async () => {
    const { server, launch, before } = await closedMidway();
    const queue = launch(finding(() => Promise.reject(new UploadError('missing'))));
    await pass(MINUTE);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'blocked', cause: 'missing' }]);
    expect(server.files.get(before.fileId)?.status).toBe('failed');
  });

  test('a file that finished while the app was closed needs no source', async () => {
    const { server, launch, before } = await closedMidway();
    server.files.get(before.fileId)!.status = 'ready';
    const queue = launch();
    await pass(SECOND);
    expect(uploadsIn(queue)).toMatchObject([{ status: 'done' }]);
  });

  test('a batch that another tab holds is left alone until that tab lets go', async () => {
    const { server, launch } = await closedMidway();
    let letGo = () => {};
    const queue = launch({ claim: () => new Promise((resolve) => (letGo = resolve)) });
    await pass(HOUR);
    expect([uploadsIn(queue), server.calls]).toEqual([[], []]);
    letGo();
    await pass(SECOND);
    expect(uploadsIn(queue)).toHaveLength(1);
  });
});

describe('Stop batch', () => {
  test('keeps what has finished, removes the rest, and leaves other batches running', async () => {
    const { server, launch } = setUp();
    const queue = launch();
    const stopping = await addBatch(queue, [
      blankSource('kept.jpg'),
      blankSource('film', 50),
      ...photos(98),
    ]);
    await pass(1500);
    await addBatch(queue, [blankSource('other', 3)]);
    await queue.stop(stopping);
    await pass(HOUR);
    expect(queue.snapshot().batches.map(({ tally }) => [tally.done, tally.cancelled])).toEqual([
      [2, 98],
      [1, 0],
    ]);
    expect([...server.files.values()].map(({ name }) => name)).toEqual([
      'kept.jpg',
      '0.jpg',
      'other',
    ]);
  });

  test('a stopped batch does not come before an older one that is running', async () => {
    const queue = setUp().launch();
    const running = await addBatch(queue, [blankSource('film', 50)]);
    await pass(SECOND);
    const stopped = await addBatch(queue, photos(3));
    await queue.stop(stopped);
    expect(batchesByInterest(queue.snapshot().batches).map(({ id }) => id)).toEqual([
      running,
      stopped,
    ]);
  });

  test('made offline, outlives a relaunch, tidies up once online and leaves nothing saved', async () => {
    const { server, saved, launch } = setUp();
    const queue = launch();
    const batchId = await addBatch(queue, [blankSource('film', 50)]);
    await pass(1500);
    queue.setConditions({ online: false });
    await queue.stop(batchId);
    queue.dismiss(batchId);
    await pass(MINUTE);
    queue.close();
    expect(server.files.size).toBe(1);

    const next = launch(finding(async () => film));
    await pass(HOUR);
    expect([server.calls, server.files.size, uploadsIn(next), saved.size]).toEqual([
      ['abort film'],
      0,
      [],
      0,
    ]);
  });

  test('holds even if only the stop itself was saved', async () => {
    const { server, saved, launch } = setUp();
    const store = memoryQueueStore(saved);
    const queue = launch({ store });
    const batchId = await addBatch(queue, photos(100));
    await pass(2500);
    const { setJson } = store;
    store.setJson = vi
      .fn()
      .mockImplementationOnce(setJson)
      .mockReturnValue(new Promise(() => {}));
    void queue.stop(batchId);
    await pass(0);
    queue.close();

    const next = launch(finding(async () => blankSource('any.jpg')));
    await pass(HOUR);
    expect(next.snapshot().batches).toMatchObject([
      { stopped: true, tally: { unfinished: 0, done: server.files.size } },
    ]);
    expect(server.calls.filter((call) => !call.startsWith('abort'))).toEqual([]);
  });
});

test('a device that cannot save its queue still uploads', async () => {
  const { launch } = setUp();
  const queue = launch({
    store: { ...memoryQueueStore(), setJson: () => Promise.reject(new Error('full')) },
  });
  await addBatch(queue, [film]);
  await pass(MINUTE);
  expect(uploadsIn(queue)).toMatchObject([{ status: 'done' }]);
});

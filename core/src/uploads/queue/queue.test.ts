import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addBatch,
  blankSource,
  instantCipher,
  queueFor,
  scriptedTarget,
  uploadsIn,
} from '../../../../dev/testing/uploadsQueue';
import { ApiError } from '../../api/errors';
import { pause } from '../../cancelling';
import { HOUR, MINUTE, SECOND, systemClock } from '../../clock';
import { PART_BYTES, PART_PLAIN_BYTES } from '../../crypto/contentSizes';
import { NO_PREVIEWS } from '../../previews/previews';
import { waitForRoom } from '../../requests/waitForRoom';
import { sortDropped } from '../picking/pickedAgain';
import { watchOutcomes } from './snapshot';
import type { QueueOptions } from './queue';
import { UploadError } from '../failures';

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const never = () => new Promise<never>(() => undefined);
const photos = (count: number) => Array.from({ length: count }, (_, n) => blankSource(`${n}.jpg`));

function setUp(options: Partial<QueueOptions> = {}) {
  const server = scriptedTarget();
  const queue = queueFor(server, {
    cipher: instantCipher,
    ...options,
  });
  const statuses = () => uploadsIn(queue).map(({ status }) => status);
  const calls = (start: string) => server.calls.filter((call) => call.startsWith(start));
  const failing = (start: string, error: Error) => {
    server.before = (call) => (call.startsWith(start) ? Promise.reject(error) : undefined);
  };
  return { server, queue, statuses, calls, failing, first: () => uploadsIn(queue)[0]! };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('concurrency', () => {
  function watchPartsInFlight(server: ReturnType<typeof scriptedTarget>, stepMs: number) {
    const widths: number[] = [];
    let inFlight = 0;
    server.before = async (_call, payload) => {
      if (!payload) return;
      widths.push(++inFlight);
      for (let step = 1; step <= 10; step++) {
        await pause(systemClock, stepMs);
        payload.onProgress((step * PART_BYTES) / 10);
      }
      setTimeout(() => inFlight--, 999);
    };
    return widths;
  }

  test('a quick link carries four parts at once, and memory holds six whatever the batch', async () => {
    const { server, queue, statuses } = setUp();
    const widths = watchPartsInFlight(server, 100);
    const acknowledged = () =>
      [...server.files.values()].reduce((sum, { parts }) => sum + parts.size, 0);
    const inMemory: number[] = [];
    const films = ['a', 'b', 'c'].map((name) => blankSource(name, 60));
    const watched = films.map((film) => ({
      ...film,
      read: (span: any) => (inMemory.push(inMemory.length + 1 - acknowledged()), film.read(span)),
    }));
    await addBatch(queue, watched);
    await pass(10 * MINUTE);
    expect(statuses()).toEqual(['done', 'done', 'done']);
    expect([Math.max(...widths), Math.max(...inMemory)]).toEqual([4, 6]);
  });

  test('a slow link narrows to one part, and a part may outlast the timeout', async () => {
    const { server, queue, statuses, calls } = setUp();
    const widths = watchPartsInFlight(server, 25 * SECOND);
    await addBatch(queue, [blankSource('film', 6)]);
    await pass(HOUR);
    expect(statuses()).toEqual(['done']);
    expect(widths).toEqual([1, 2, 1, 1, 1, 1]);
    expect(calls('part')).toHaveLength(6);
  });

  test('listeners hear four times a second at most, with the speed', async () => {
    const { server, queue } = setUp();
    watchPartsInFlight(server, 10);
    const listener = vi.fn();
    queue.subscribe(listener);
    await addBatch(queue, [blankSource('film', 200)]);
    await pass(20 * SECOND - 1);
    expect(listener).toHaveBeenCalledTimes(80);
    expect(queue.snapshot().bytesPerSecond! / ((4 * PART_BYTES) / 1.1)).toBeCloseTo(1, 0.7);
  });

  test('a small batch does not wait behind a large one', async () => {
    const { queue } = setUp();
    await addBatch(queue, photos(300));
    await addBatch(queue, [blankSource('retouched.jpg')]);
    await pass(6 * SECOND);
    expect(uploadsIn(queue).at(-1)).toMatchObject({ name: 'retouched.jpg', status: 'done' });
  });

  test('reads that hang stall their own files and hold up no others', async () => {
    const { queue, statuses, first } = setUp();
    await addBatch(queue, [...photos(7).map((photo) => ({ ...photo, read: never })), ...photos(3)]);
    await pass(15 * SECOND);
    expect(statuses().slice(7)).toEqual(['done', 'done', 'done']);
    await pass(16 * SECOND);
    expect(first()).toMatchObject({ status: 'stalled', cause: 'unreadable' });
  });

  test('decodes that hang hold up no others, and their own bytes go ahead', async () => {
    const make = async ({ name }: { name: string }) =>
      name.endsWith('.jpg') ? never() : NO_PREVIEWS;
    const { queue, statuses, calls } = setUp({ previews: { make } });
    await addBatch(queue, [...photos(10), blankSource('contract.pdf')]);
    await pass(20 * SECOND);
    expect(statuses().at(-1)).toBe('done');
    expect(calls('part 1')).toHaveLength(10);
  });
});

describe('stalls', () => {
  test('three failures stall a file, on the server too, and Retry sends only the rest', async () => {
    const { server, queue, first, calls, failing, statuses } = setUp();
    failing('part 3', new UploadError('connection'));
    await addBatch(queue, [blankSource('film', 4), ...photos(2)]);
    await pass(15 * SECOND);
    expect(statuses()).toEqual(['stalled', 'done', 'done']);
    expect(first()).toMatchObject({ cause: 'connection', sentBytes: 3 * PART_PLAIN_BYTES });
    expect(calls('part 3')).toHaveLength(3);
    expect(server.files.get(first().fileId)?.status).toBe('stalled');

    Object.assign(server, { calls: [], before: () => undefined });
    queue.retry(first().id);
    await pass(2 * SECOND);
    expect(server.calls).toEqual(['start film', 'part 3 film', 'complete film']);
  });

  test('what an outage stalled goes on as soon as another file arrives', async () => {
    const { queue, failing, statuses } = setUp();
    failing('', new UploadError('connection'));
    await addBatch(queue, photos(30));
    await pass(7 * SECOND);
    expect(statuses()).toContain('stalled');
    failing('nothing', new Error());
    await pass(30 * SECOND);
    expect(new Set(statuses())).toEqual(new Set(['done']));
  });

  test('a file that alone keeps failing is not tried again after every other', async () => {
    const { queue, failing, calls } = setUp();
    failing('whole 0.jpg', new UploadError('connection'));
    await addBatch(queue, photos(300));
    await pass(30 * SECOND);
    expect(calls('whole 0.jpg')).toHaveLength(6);
  });

  test('30 seconds of silence is a failure', async () => {
    const { server, queue, first } = setUp();
    server.before = (call) => call.startsWith('whole') && never();
    await addBatch(queue, photos(1));
    await pass(5 * SECOND);
    expect(queue.snapshot().bytesPerSecond).toBeNull();
    await pass(87 * SECOND);
    expect(queue.snapshot().bytesPerSecond).toBe(0);
    expect(first().status).toBe('sending');
    await pass(2 * SECOND);
    expect(first()).toMatchObject({ status: 'stalled', cause: 'no_answer' });
  });

  test('time that the device spent asleep is not silence', async () => {
    const { server, queue, first, calls } = setUp();
    server.before = () => pause(systemClock, 40 * SECOND);
    await addBatch(queue, photos(1));
    await pass(SECOND);
    vi.setSystemTime(Date.now() + HOUR);
    await pass(45 * SECOND);
    expect([first().status, calls('')]).toEqual(['done', ['whole 0.jpg']]);
  });

  test('left alone, a stalled file resumes after a minute and then two, and is reported once', async () => {
    const { queue, calls, failing } = setUp();
    const tell = vi.fn();
    queue.subscribe(watchOutcomes(tell));
    failing('whole', new UploadError('server'));
    await addBatch(queue, photos(1));
    const triesAfter = async (ms: number) => (await pass(ms), calls('whole').length);
    expect(await triesAfter(62 * SECOND)).toBe(3);
    expect(await triesAfter(5 * SECOND)).toBe(6);
    expect(await triesAfter(118 * SECOND)).toBe(6);
    expect(await triesAfter(5 * SECOND)).toBe(9);
    failing('nothing', new Error());
    await pass(5 * MINUTE);
    expect(tell.mock.calls.map(([outcome]) => outcome)).toEqual(['failed', 'done']);
  });

  test('a file that a drop cut off waits only 15 seconds, with no other to lead the way', async () => {
    const { queue, first, failing } = setUp();
    failing('whole', new UploadError('connection'));
    await addBatch(queue, photos(1));
    await pass(5 * SECOND);
    expect(first().status).toBe('stalled');
    failing('nothing', new Error());
    await pass(16 * SECOND);
    expect(first().status).toBe('done');
  });

  test.each([429, 503])('%i is waited out, however long it lasts', async (status) => {
    const { queue, first, failing, calls } = setUp();
    failing('whole', new ApiError(status, 'busy', 'Busy', 3600));
    await addBatch(queue, photos(1));
    await pass(10 * MINUTE - SECOND);
    expect([first().status, calls('whole').length]).toEqual(['sending', 10]);
    failing('nothing', new Error());
    await pass(MINUTE);
    expect(first()).toMatchObject({ status: 'done', stalls: 0 });
  });

  test('a refusal blocks the file at once, and nothing resumes it by itself', async () => {
    const { queue, first, failing, calls } = setUp();
    failing('whole', new ApiError(413, 'storage_full', 'Full'));
    await addBatch(queue, photos(1));
    await pass(HOUR);
    expect(first()).toMatchObject({ status: 'blocked', cause: 'storage_full' });
    expect(calls('')).toHaveLength(1);
  });

  test.each([
    ['request_closed', 'blocked'],
    ['storage_full', 'done'],
  ])('after %s the rest are not sent in vain, and a smaller file ends %s', async (code, status) => {
    const { server, queue, statuses, calls } = setUp();
    server.before = (call) => call.endsWith('.jpg') && Promise.reject(new ApiError(413, code, ''));
    await addBatch(queue, [...photos(500), { ...blankSource('note.txt'), size: 10 }]);
    await pass(HOUR);
    expect(statuses()).toEqual([...Array(500).fill('blocked'), status]);
    expect(calls('whole').length).toBeLessThan(8);
  });
});

describe('on the drop page', () => {
  test('picking a stalled file again retries it', async () => {
    const { queue, statuses, failing } = setUp();
    failing('whole 1.jpg', new UploadError('server'));
    await addBatch(queue, photos(2));
    await pass(10 * SECOND);
    failing('nothing', new Error());
    expect(await sortDropped(queue, photos(2))).toEqual({ fresh: [], namesakes: [], retried: 1 });
    await pass(2 * SECOND);
    expect(statuses()).toEqual(['done', 'done']);
  });

  test('files go on once the studio has room, and none is sent in vain meanwhile', async () => {
    const { server, queue, statuses, failing, calls } = setUp();
    waitForRoom(queue, systemClock);
    failing('', new ApiError(413, 'storage_full', 'Full'));
    await addBatch(queue, photos(20));
    await pass(10 * SECOND);
    server.calls = [];
    await pass(HOUR);
    expect([calls('whole'), calls('start').length]).toEqual([[], 13]);
    failing('nothing', new Error());
    await pass(6 * MINUTE);
    expect(new Set(statuses())).toEqual(new Set(['done']));
  });
});

describe('holds', () => {
  test('offline, a file cut off midway shows Retry, and goes on once another gets through', async () => {
    const { server, queue, statuses, first } = setUp();
    await addBatch(queue, [blankSource('film', 20)]);
    await pass(2500);
    queue.setConditions({ online: false });
    await addBatch(queue, photos(2));
    server.calls = [];
    await pass(HOUR);
    expect([statuses(), first().cause, server.calls]).toEqual([
      ['stalled', 'waiting', 'waiting'],
      'offline',
      [],
    ]);

    queue.setConditions({ online: true });
    await pass(SECOND / 2);
    expect(statuses()).toEqual(['stalled', 'sending', 'sending']);
    await pass(SECOND);
    expect(statuses()).toEqual(['sending', 'done', 'done']);
    await pass(10 * SECOND);
    expect(first().status).toBe('done');
    expect(server.calls).not.toContain('part 1 film');
  });

  test.each([
    ['paused', { paused: true }, { paused: false }],
    ['wifi', { networkAllowed: false }, { networkAllowed: true }],
  ])('held for %s, nothing is sent and nothing is lost', async (hold, on, off) => {
    const { server, queue, first } = setUp();
    await addBatch(queue, [blankSource('film', 4)]);
    await pass(1500);
    queue.setConditions(on);
    server.calls = [];
    await pass(HOUR);
    expect([queue.snapshot().hold, first().status, server.calls]).toEqual([hold, 'waiting', []]);
    queue.setConditions(off);
    await pass(2 * SECOND);
    expect(server.calls).toEqual(['start film', 'part 3 film', 'part 4 film', 'complete film']);
  });

  test('an expired session pauses the queue until sign-in', async () => {
    const { queue, statuses, failing } = setUp();
    failing('', new ApiError(401, 'signed_out', 'Sign in'));
    await addBatch(queue, photos(3));
    await pass(HOUR);
    expect([queue.snapshot().hold, ...statuses()]).toEqual([
      'signedOut',
      'waiting',
      'waiting',
      'waiting',
    ]);
    failing('nothing', new Error());
    queue.setConditions({ signedIn: true });
    await pass(3 * SECOND);
    expect(statuses()).toEqual(['done', 'done', 'done']);
  });
});

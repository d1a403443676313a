import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addBatch,
  blankSource,
  instantCipher,
  queueFor,
  scriptedTarget,
  uploadsIn,
} from '../../../../dev/testing/uploadsQueue';
import { unlessCancelled } from '../../cancelling';
import { HOUR, MINUTE, SECOND, systemClock } from '../../clock';
import { PART_PLAIN_BYTES } from '../../crypto/contentSizes';
import type { Payload } from '../sending/transfer';
import { ForegroundRun } from './foregroundRun';
import type { QueueOptions } from './queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const photos = (count: number, parts?: number) =>
  Array.from({ length: count }, (_, n) => blankSource(`${n}.nef`, parts));

/** Holds each body until the test lets it arrive. */
function phoneWith(options: Partial<QueueOptions> = {}) {
  const target = scriptedTarget();
  const held = new Map<Payload, () => void>();
  const onDisk = new Map<unknown, number>();
  target.before = (_call, payload) => {
    if (!payload) return;
    const { handOver, pieces, signal } = payload;
    if (handOver && !onDisk.has(handOver)) {
      onDisk.set(
        handOver,
        pieces.reduce((sum, { length }) => sum + length, 0),
      );
      handOver.ended.addEventListener('abort', () => onDisk.delete(handOver));
      handOver.onStored();
    }
    const turn = new Promise<void>((arrive) => held.set(payload, arrive));
    return unlessCancelled(turn, signal).finally(() => held.delete(payload));
  };
  const queue = queueFor(target, { cipher: instantCipher, ...options });
  let sent = 0;
  return {
    ...{ queue, target, held, onDisk },
    statuses: () => [...new Set(uploadsIn(queue).map(({ status }) => status))],
    async arrive(count = Infinity) {
      for (const arrive of [...held.values()].slice(0, count)) arrive();
      await pass(2 * SECOND);
    },
    /** Only the first body moves. */
    async trickle(ms: number) {
      for (let left = ms; left > 0; left -= 20 * SECOND) {
        [...held.keys()][0]?.onProgress(++sent);
        await pass(20 * SECOND);
      }
    },
  };
}

describe('iOS', () => {
  async function iphone(files: ReturnType<typeof photos>, options?: Partial<QueueOptions>) {
    const used = () => [...phone.onDisk.values()].reduce((sum, bytes) => sum + bytes, 0);
    const freeBytes = (): number => 41 * PART_PLAIN_BYTES - used();
    const phone = phoneWith({ backgroundSession: { freeBytes, clearLeftovers() {} }, ...options });
    const batchId = await addBatch(phone.queue, files);
    await pass(SECOND);
    return { ...phone, batchId, ahead: () => phone.queue.snapshot().batches[0]!.aheadBytes };
  }

  test('is handed a quarter of the free space, and more as parts arrive, until Stop', async () => {
    const phone = await iphone([blankSource('film.mov', 3), ...photos(20, 1)]);
    expect([phone.held.size, phone.ahead()]).toEqual([10, 10 * PART_PLAIN_BYTES]);
    await phone.arrive();
    expect(phone.queue.snapshot().batches[0]!.tally.done).toBe(8);
    expect(phone.held.size).toBe(10);

    await phone.queue.stop(phone.batchId);
    await pass(SECOND);
    expect([phone.held.size, phone.onDisk.size, phone.ahead()]).toEqual([0, 0, 0]);
  });

  test('parts that wait their turn do not time out, but all stall when nothing moves', async () => {
    const phone = await iphone(photos(8, 1));
    await phone.trickle(10 * MINUTE);
    expect(phone.target.calls).toHaveLength(8);
    await pass(80 * SECOND);
    expect([phone.statuses(), phone.onDisk.size]).toEqual([['stalled'], 0]);
    phone.queue.retryAll();
    await pass(SECOND);
    await phone.arrive();
    expect(phone.statuses()).toEqual(['done']);
  });

  test('Wi-Fi only takes back all but four parts, and going offline stalls only what had left', async () => {
    const phone = await iphone(photos(12, 1));
    phone.queue.setConditions({ wifiOnly: true });
    await pass(SECOND);
    expect(phone.held.size).toBe(4);
    phone.queue.setConditions({ wifiOnly: false });
    await phone.trickle(SECOND);
    expect(phone.held.size).toBe(10);
    phone.queue.setConditions({ online: false });
    expect(phone.queue.snapshot().batches[0]!.tally.failed).toBe(1);
  });

  test('is handed 500 bodies at most, and none of them stays in memory', async () => {
    const made: WeakRef<object>[] = [];
    const tracked = (bytes = new Uint8Array(100)) => (made.push(new WeakRef(bytes)), bytes);
    const pictures = () => ({ thumbnail: tracked(), preview: tracked() });
    const phone = await iphone([blankSource('film.mov', 2), ...photos(496)], {
      sealPart: async () => ({ pieces: [tracked()], hash: new Uint8Array(32) }),
      previews: { make: async () => ({ facts: {}, pictures: pictures() }) },
    });
    setFlagsFromString('--expose-gc');
    runInNewContext('gc')();
    expect([made.length, made.filter((bytes) => bytes.deref()).length]).toEqual([497 * 3 + 1, 0]);
    await addBatch(phone.queue, photos(5));
    await pass(SECOND);
    expect(phone.held.size).toBe(500);
  });
});

describe('Android', () => {
  async function android({ refuses = false } = {}) {
    const phone = phoneWith();
    const system = { refuses, isRunning: false, shown: -1, saysPausedAt: Infinity };
    const service = {
      async start() {
        if (system.refuses) throw new Error('ForegroundServiceStartNotAllowedException');
        system.isRunning = true;
      },
      show: async ({ tally }: any) => void (system.shown = tally.done),
      stop: async () => void (system.isRunning = false),
      sayPausedIn: async (ms: number | null) =>
        void (system.saysPausedAt = Date.now() + (ms ?? Infinity)),
    };
    const run = new ForegroundRun(phone.queue, service, systemClock, true);
    await addBatch(phone.queue, photos(2, 1));
    await pass(SECOND);
    return {
      ...{ ...phone, system, run },
      async setInSight(isInSight: boolean) {
        run.setInSight(isInSight);
        await pass(SECOND);
      },
      state: () => [
        system.isRunning,
        phone.queue.snapshot().hold,
        system.saysPausedAt <= Date.now(),
      ],
    };
  }
  const GOING = [true, null, false];
  const PAUSED = [false, 'system', true];

  test('the service shows the progress, and ends with the batch', async () => {
    const phone = await android();
    await phone.setInSight(false);
    await phone.arrive(1);
    await phone.trickle(10 * MINUTE);
    expect([phone.state(), phone.system.shown]).toEqual([GOING, 1]);
    await phone.arrive();
    await pass(HOUR);
    expect(phone.state()).toEqual([false, null, false]);
  });

  test('refused, the batch runs only in sight, and says so', async () => {
    const phone = await android({ refuses: true });
    expect([phone.queue.snapshot().mustStayOpen, phone.held.size]).toEqual([true, 2]);
    await phone.setInSight(false);
    expect([phone.state(), phone.held.size]).toEqual([PAUSED, 0]);
    phone.system.refuses = false;
    await phone.setInSight(true);
    expect([phone.state(), phone.queue.snapshot().mustStayOpen]).toEqual([GOING, false]);
  });

  test('it pauses before Android’s six hours are up, and after half an hour without a network', async () => {
    const phone = await android();
    await phone.setInSight(false);
    for (let minutes = 0; minutes < 358; minutes++) {
      if (minutes === 350) expect(phone.state()).toEqual(GOING);
      vi.setSystemTime(Date.now() + MINUTE - SECOND / 4);
      for (const { onProgress } of phone.held.keys()) onProgress(minutes + 1);
      await pass(SECOND / 4);
    }
    expect(phone.state()).toEqual(PAUSED);

    await phone.setInSight(true);
    await phone.setInSight(false);
    phone.queue.setConditions({ online: false });
    await pass(29 * MINUTE);
    expect(phone.state()).toEqual([true, 'offline', false]);
    await pass(2 * MINUTE);
    expect(phone.state()).toEqual(PAUSED);
  });

  test('an app that is frozen, killed or swiped away has still said so', async () => {
    const phone = await android();
    await phone.setInSight(false);
    vi.setSystemTime(Date.now() + 2 * MINUTE);
    expect(phone.state()[2]).toBe(true);
    await pass(3 * SECOND);
    expect(phone.state()).toEqual(PAUSED);

    await phone.setInSight(true);
    expect(phone.state()).toEqual(GOING);
    await phone.setInSight(false);
    phone.run.close();
    await pass(SECOND);
    expect(phone.state()).toEqual([false, null, true]);
  });
});

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createManualClock } from '../../../dev/testing/uploadsClock';
import { ApiError, offline, transportFailure } from '../api/errors';
import { HOUR, MINUTE, SECOND } from '../clock';
import { Scheduler, tryEach, type Task } from './scheduler';

const WIFI = { online: true, wifi: true };
const MOBILE = { online: true, wifi: false };
const OFFLINE = { online: false, wifi: false };

async function flush() {
  for (let turn = 0; turn < 40; turn++) await undefined;
}

function start(task: Partial<Task> = {}, network = WIFI) {
  const clock = createManualClock();
  const scheduler = new Scheduler(clock, network);
  const startedAt: number[] = [];
  const work = vi.fn<Task['run']>(async () => undefined);
  const remove = scheduler.add({
    name: 'task',
    run(key, signal) {
      startedAt.push(clock.now() / SECOND);
      return work(key, signal);
    },
    ...task,
  });
  async function pass(ms: number) {
    await flush();
    for (let passed = 0; passed < ms; passed += SECOND) {
      clock.advance(SECOND);
      await flush();
    }
  }
  return { clock, scheduler, work, startedAt, pass, remove };
}

test('a failure backs off, shows once it has lasted, and goes with the first success', async () => {
  const { scheduler, work, startedAt, pass } = start();
  const changed = vi.fn();
  scheduler.subscribe(changed);
  work.mockRejectedValue(new Error('no'));

  scheduler.ask('task', 'a');
  await pass(29 * SECOND);
  expect(scheduler.failing).toEqual([]);
  await pass(SECOND);
  expect(startedAt).toEqual([0, 2, 6, 14, 30]);
  expect(scheduler.failing).toMatchObject([{ task: 'task', key: 'a', count: 5 }]);

  work.mockResolvedValue(undefined);
  expect(await scheduler.retry('task')).toBe(true);
  expect(scheduler.failing).toEqual([]);
  expect(changed).toHaveBeenCalledTimes(2);
  expect(scheduler.log).toHaveLength(5);
});

test('a hold stops a costly task and no other, and what it stopped runs again afterwards', async () => {
  const { scheduler, work } = start({ isCostly: true });
  const cheap = vi.fn(async () => undefined);
  scheduler.add({ name: 'cheap', run: cheap });
  work.mockImplementationOnce(
    (_key, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  scheduler.ask('task', 'a');

  const release = scheduler.holdCostly();
  scheduler.ask('task', 'b');
  scheduler.ask('cheap');
  await flush();
  expect([work.mock.calls.length, cheap.mock.calls.length]).toEqual([1, 1]);

  release();
  await flush();
  expect(work.mock.calls.map(([key]) => key)).toEqual(['a', 'b', 'a']);
  expect(scheduler.log).toEqual([]);
});

test('being offline is no failure, whether or not the device knows that it is', async () => {
  const { scheduler, work, pass } = start({}, OFFLINE);
  scheduler.ask('task');
  await pass(MINUTE);
  expect(work).not.toHaveBeenCalled();

  work.mockRejectedValue(transportFailure('unreachable'));
  scheduler.setNetwork(MOBILE);
  await pass(5 * MINUTE);
  expect([scheduler.failing, scheduler.log]).toEqual([[], []]);

  work.mockReset();
  scheduler.setNetwork(OFFLINE);
  scheduler.setNetwork(MOBILE);
  expect(work).toHaveBeenCalledOnce();
});

test('news waits for a rest, and for as long as a busy server asked', async () => {
  const { scheduler, work, startedAt, pass } = start({ restMs: 5 * SECOND });
  work.mockResolvedValueOnce(undefined);
  work.mockRejectedValueOnce(new ApiError(429, 'too_many', 'Slow down', 20));
  for (let second = 0; second < 26; second++) {
    scheduler.ask('task');
    await pass(SECOND);
  }
  expect(startedAt).toEqual([0, 5, 25]);
});

test('an ask that is taken back before its turn never runs', async () => {
  const { scheduler, work, pass } = start({ needs: 'wifi' }, MOBILE);
  const tile = new AbortController();
  scheduler.ask('task', 'scrolled past', tile.signal);
  scheduler.ask('task', 'shown twice', tile.signal);
  scheduler.ask('task', 'shown twice', new AbortController().signal);
  tile.abort();
  scheduler.setNetwork(WIFI);
  await pass(MINUTE);
  expect(work.mock.calls.map(([key]) => key)).toEqual(['shown twice']);
});

test('costly work that keeps failing waits for a person', async () => {
  const { scheduler, work, pass } = start({ isCostly: true });
  work.mockRejectedValue(new Error('no'));
  scheduler.ask('task');
  await pass(10 * MINUTE);
  scheduler.ask('task');
  expect(work).toHaveBeenCalledTimes(5);

  expect(await scheduler.retry('task')).toBe(false);
  await pass(10 * MINUTE);
  expect(work).toHaveBeenCalledTimes(6);
  expect(scheduler.failing).toHaveLength(1);
});

test('a removed task is aborted, and leaves no timer or failure behind', async () => {
  const stopWatching = vi.fn();
  const { clock, scheduler, work, pass, remove } = start({ watch: () => stopWatching });
  work.mockRejectedValue(new Error('no'));
  scheduler.ask('task', 'a');
  await pass(MINUTE);
  scheduler.ask('task', 'b');

  remove();
  await flush();

  expect(work.mock.lastCall![1].aborted).toBe(true);
  expect(stopWatching).toHaveBeenCalledOnce();
  expect(scheduler.failing).toEqual([]);
  expect(clock.skipAhead()).toBe(false);
});

test('one piece that fails holds up no other', async () => {
  const work = vi.fn(async (piece: number) => piece === 1 && Promise.reject(new Error('first')));
  await expect(tryEach([1, 2, 3], work)).rejects.toThrow('first');
  expect(work).toHaveBeenCalledTimes(3);
});

const TASKS = [
  { name: 'local', needs: 'nothing', restMs: 0 },
  { name: 'online', needs: 'online', restMs: 5 * SECOND },
  { name: 'wifi', needs: 'wifi', restMs: 0 },
] as const;
const anyTask = fc.constantFrom(...TASKS.map(({ name }) => name));
const anyStep = fc.oneof(
  fc.record({ ask: anyTask, key: fc.constantFrom('a', 'b', 'c') }),
  {
    weight: 4,
    arbitrary: fc.record({
      end: anyTask,
      as: fc.constantFrom('done', 'offline', 'no', 'no', 'no'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ waitMs: fc.constantFrom(1, SECOND, MINUTE, HOUR) }) },
  fc.record({ network: fc.constantFrom(WIFI, WIFI, MOBILE, OFFLINE) }),
);

test('whatever happens, no ask is lost, no rule is broken, and the work comes to an end', async () => {
  let failuresShown = 0;
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 80 }), async (steps) => {
    const clock = createManualClock();
    let network = WIFI;
    const scheduler = new Scheduler(clock, network);
    const running = new Map<string, (as: string) => void>();
    const owed = new Set<string>();
    const endedAt = new Map<string, number>();
    const failedAt = new Map<string, number[]>();
    const broken: string[] = [];

    for (const { name, needs, restMs } of TASKS) {
      const run = (key: string, signal: AbortSignal) =>
        new Promise<void>((resolve, reject) => {
          const job = `${name} ${key}`;
          if (running.has(name)) broken.push(`${job} ran beside another key`);
          if (needs !== 'nothing' && !network[needs]) broken.push(`${job} ran without ${needs}`);
          if (clock.now() < (endedAt.get(job) ?? -HOUR) + restMs) broken.push(`${job} had no rest`);
          if (!owed.delete(job)) broken.push(`${job} ran for no reason`);
          running.set(name, (as) => {
            running.delete(name);
            if (as !== 'done' || signal.aborted) owed.add(job);
            if (!signal.aborted) {
              endedAt.set(job, clock.now());
              if (as === 'done') failedAt.delete(job);
              if (as === 'no') failedAt.set(job, [...(failedAt.get(job) ?? []), clock.now()]);
            }
            if (as === 'done') resolve();
            else reject(as === 'offline' ? offline() : new Error(as));
          });
        });
      scheduler.add({ name, needs, restMs, run });
    }

    for (const step of steps) {
      if ('ask' in step) {
        owed.add(`${step.ask} ${step.key}`);
        scheduler.ask(step.ask, step.key);
      } else if ('end' in step) running.get(step.end)?.(step.as);
      else if ('waitMs' in step) clock.advance(step.waitMs);
      else scheduler.setNetwork((network = step.network));
      await flush();

      const lasting = [...failedAt].filter(
        ([, times]) => times.length >= 3 && times.at(-1)! - times[0]! >= 30 * SECOND,
      );
      failuresShown += lasting.length;
      expect(scheduler.failing.map(({ task, key }) => `${task} ${key}`).sort()).toEqual(
        lasting.map(([job]) => job).sort(),
      );
    }

    scheduler.setNetwork((network = WIFI));
    for (let rounds = 0; running.size > 0 || clock.skipAhead(); rounds++) {
      expect(rounds).toBeLessThan(100);
      for (const end of [...running.values()]) end('done');
      await flush();
    }
    expect([broken, [...owed], scheduler.failing]).toEqual([[], [], []]);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
  expect(failuresShown).toBeGreaterThan(100);
});

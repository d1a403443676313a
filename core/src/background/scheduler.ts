import { isApiError } from '../api/errors';
import { MINUTE, SECOND, type Clock } from '../clock';
import { createListeners } from '../listeners';
import { remembered } from '../lists';
import { backOffMs, type BackOff } from '../pacing';

const BACK_OFF: BackOff = { firstMs: 2 * SECOND, longestMs: 10 * MINUTE };
/** A server that restarts is back before this, so nobody need hear of it. */
const LASTING = { failures: 3, forMs: 30 * SECOND };
const LOGGED_FAILURES = 50;

/** Says that there may be work. Aborting `signal` takes that back, unless the work has begun. */
export type Ask = (key?: string, signal?: AbortSignal) => void;

/**
 * Work that nobody is waiting for. A key, such as a workspace's id, names one piece of it. A task
 * runs one key at a time, and each key fails and backs off by itself. The scheduler stores nothing,
 * so `watch` must ask for whatever an earlier launch left undone.
 */
export interface Task<Name extends string = string> {
  name: Name;
  /** Safe to repeat, and quick when there is nothing to do. It throws to be tried again. */
  run(key: string, signal: AbortSignal): Promise<unknown>;
  /** Asks whenever there may be work, until the function that it returns is called. */
  watch?(ask: Ask): () => void;
  /** `online` unless stated. A run that loses what it needs is aborted, and repeated later. */
  needs?: 'nothing' | 'online' | 'wifi';
  /** The least time between two runs of a key, however often it is asked for. */
  restMs?: number;
  /** A try is too dear to go on making: once it keeps failing, only a person starts it again. */
  isCostly?: boolean;
}

export interface NetworkState {
  online: boolean;
  /** False on mobile data. A browser that cannot tell reports true. */
  wifi: boolean;
}

/** One key's failures since it last succeeded. */
export interface Failure<Name extends string = string> {
  task: Name;
  key: string;
  /** The latest. */
  error: unknown;
  count: number;
  firstAt: number;
  lastAt: number;
}

export interface TaskReport {
  name: string;
  runs: number;
  waiting: number;
  failing: number;
  succeededAt: number | null;
}

interface Job<Name extends string> {
  key: string;
  /** An ask that cannot be taken back is `undefined`. */
  asks: Set<AbortSignal | undefined>;
  waits: number;
  failure?: Failure<Name>;
  /** Set for as long as it rests. */
  stopRest?: () => void;
  stopBackOff?: () => void;
  afterNextRun: ((hasSucceeded: boolean) => void)[];
}

interface Added<Name extends string> {
  task: Task<Name>;
  /** In the order of their turns. */
  jobs: Map<string, Job<Name>>;
  running?: AbortController;
  runs: number;
  succeededAt: number | null;
}

type Outcome = { error: unknown } | 'done';

const isLasting = (failure: Failure | undefined): boolean =>
  failure !== undefined &&
  failure.count >= LASTING.failures &&
  failure.lastAt - failure.firstAt >= LASTING.forMs;

/** A weak signal and a hotel's Wi-Fi count too, though the device believes that it is online. */
export const isCutOff = (error: unknown): boolean =>
  ['offline', 'unreachable', 'intercepted'].some((code) => isApiError(error, code));

const isWanted = ({ asks }: Job<string>): boolean => [...asks].some((signal) => !signal?.aborted);

/** Runs a device's background work, and is the one place where its failures go. */
export class Scheduler<Name extends string = string> {
  /** What keeps failing. The same array until that changes. */
  failing: readonly Failure<Name>[] = [];
  /** The latest failures, passing ones included, oldest first. */
  log: readonly Failure<Name>[] = [];

  readonly #clock: Clock;
  readonly #added = new Map<Name, Added<Name>>();
  readonly #changes = createListeners();
  #network: NetworkState;
  #costlyHolds = 0;

  constructor(clock: Clock, network: NetworkState) {
    this.#clock = clock;
    this.#network = network;
  }

  subscribe = this.#changes.add;

  /** Returns the function that removes the task, aborts its run and forgets its failures. */
  add(task: Task<Name>): () => void {
    if (this.#added.has(task.name)) throw new Error(`Two tasks are called ${task.name}.`);
    const added: Added<Name> = { task, jobs: new Map(), runs: 0, succeededAt: null };
    this.#added.set(task.name, added);
    const stopWatching = task.watch?.((key, signal) => this.ask(task.name, key, signal));
    return () => {
      stopWatching?.();
      this.#added.delete(task.name);
      added.running?.abort();
      for (const job of added.jobs.values()) stopTimers(job);
      this.#announce();
    };
  }

  /** News cuts a back-off short, so that one bad piece of work does not delay the next good one. */
  ask(name: Name, key = '', signal?: AbortSignal): void {
    const added = this.#added.get(name);
    if (!added) return;
    jobOf(added, key).asks.add(signal);
    this.#startNext(added);
  }

  /** A person's "Try again", for one key or all that have failed. Says whether they now succeed. */
  async retry(name: Name, key?: string): Promise<boolean> {
    const added = this.#added.get(name);
    if (!added) return false;
    const jobs =
      key === undefined
        ? [...added.jobs.values()].filter(({ failure }) => failure)
        : [jobOf(added, key)];
    const runs = jobs.map((job) => {
      stopTimers(job);
      job.waits = 0;
      job.asks.add(undefined);
      return new Promise<boolean>((resolve) => job.afterNextRun.push(resolve));
    });
    this.#startNext(added);
    return (await Promise.all(runs)).every(Boolean);
  }

  setNetwork(network: NetworkState): void {
    const before = this.#network;
    this.#network = network;
    for (const added of this.#added.values()) {
      if (!canRun(added.task, network)) added.running?.abort();
      else if (!canRun(added.task, before)) {
        for (const job of added.jobs.values()) if (job.waits > 0) job.asks.add(undefined);
        this.#startNext(added);
      }
    }
  }

  /** Stops the costly tasks, for work that somebody is waiting for, until the returned function is called. */
  holdCostly(): () => void {
    this.#costlyHolds++;
    for (const { task, running } of this.#added.values()) if (task.isCostly) running?.abort();
    return () => {
      this.#costlyHolds--;
      for (const added of this.#added.values()) this.#startNext(added);
    };
  }

  report(): TaskReport[] {
    return [...this.#added.values()].map(({ task, jobs, runs, succeededAt }) => ({
      name: task.name,
      runs,
      waiting: [...jobs.values()].filter(isWanted).length,
      failing: [...jobs.values()].filter(({ failure }) => failure).length,
      succeededAt,
    }));
  }

  #startNext(added: Added<Name>): void {
    if (added.running || !canRun(added.task, this.#network)) return;
    if (added.task.isCostly && this.#costlyHolds > 0) return;
    for (const job of added.jobs.values()) {
      const waitsForPerson =
        added.task.isCostly && isLasting(job.failure) && job.afterNextRun.length === 0;
      if (job.stopRest || waitsForPerson) continue;
      if (isWanted(job)) return void this.#run(added, job);
      if (job.waits === 0) added.jobs.delete(job.key);
    }
  }

  async #run(added: Added<Name>, job: Job<Name>): Promise<void> {
    const { signal } = (added.running = new AbortController());
    const waiting = job.afterNextRun.slice();
    stopTimers(job);
    job.asks.clear();
    added.runs++;
    const outcome = await attempt(added.task, job.key, signal);
    added.running = undefined;
    if (this.#added.get(added.task.name) !== added) return;

    // To the back of the line, so that a busy key cannot keep the others waiting.
    added.jobs.delete(job.key);
    added.jobs.set(job.key, job);
    if (signal.aborted) job.asks.add(undefined);
    else {
      job.afterNextRun.splice(0, waiting.length);
      this.#record(added, job, outcome);
      for (const resolve of waiting) resolve(outcome === 'done');
    }
    this.#startNext(added);
  }

  #record(added: Added<Name>, job: Job<Name>, outcome: Outcome): void {
    const { name, restMs = 0 } = added.task;
    const now = this.#clock.now();
    const before = job.failure;
    let askedMs = 0;
    if (outcome === 'done') {
      added.succeededAt = now;
      job.failure = undefined;
      job.waits = 0;
    } else {
      const { error } = outcome;
      if (isApiError(error)) askedMs = (error.retryAfterSeconds ?? 0) * SECOND;
      const waitMs = backOffMs(BACK_OFF, job.waits++, askedMs);
      job.stopBackOff = this.#clock.after(waitMs, () => this.ask(name, job.key));
      // Home says by itself that a workspace is paused.
      if (!isCutOff(error) && !isApiError(error, 'access_paused')) {
        const { count = 0, firstAt = now } = before ?? {};
        job.failure = { task: name, key: job.key, error, count: count + 1, firstAt, lastAt: now };
        this.log = [...this.log, job.failure].slice(-LOGGED_FAILURES);
      }
    }
    this.#rest(added, job, Math.max(restMs, askedMs));
    if (isLasting(before) || isLasting(job.failure)) this.#announce();
  }

  #rest(added: Added<Name>, job: Job<Name>, restMs: number): void {
    if (restMs === 0) return;
    job.stopRest = this.#clock.after(restMs, () => {
      job.stopRest = undefined;
      this.#startNext(added);
    });
  }

  #announce(): void {
    this.failing = [...this.#added.values()]
      .flatMap(({ jobs }) => [...jobs.values()].flatMap(({ failure }) => failure ?? []))
      .filter(isLasting);
    this.#changes.tell();
  }
}

function jobOf<Name extends string>({ jobs }: Added<Name>, key: string): Job<Name> {
  return remembered(jobs, key, () => ({
    key,
    asks: new Set<undefined>(),
    waits: 0,
    afterNextRun: [],
  }));
}

function stopTimers(job: Job<string>): void {
  job.stopRest?.();
  job.stopBackOff?.();
  job.stopRest = job.stopBackOff = undefined;
}

function canRun({ needs = 'online' }: Task, { online, wifi }: NetworkState): boolean {
  return needs === 'nothing' || (online && (needs === 'online' || wifi));
}

async function attempt(task: Task, key: string, signal: AbortSignal): Promise<Outcome> {
  try {
    await task.run(key, signal);
    return 'done';
  } catch (error) {
    return { error };
  }
}

/** Gives every piece its turn, so that one that fails holds up no other, and then throws if any did. */
export async function tryEach<Piece>(
  pieces: Iterable<Piece>,
  work: (piece: Piece) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const piece of pieces) await work(piece).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

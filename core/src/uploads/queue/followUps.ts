import pLimit from 'p-limit';
import type { AbortOutcome } from '../../api/contracts/uploadsFields';
import { isTemporary } from '../../api/errors';
import { pause, throwIfCancelled } from '../../cancelling';
import { MINUTE, SECOND, type Clock } from '../../clock';
import { backOffMs, type BackOff } from '../../pacing';
import type { Batches } from './batches';
import type { Target } from '../sending/target';
import { isOutage, isSignedOut } from '../failures';
import type { Upload } from './upload';

const CALLS_AT_ONCE = 4;
const RESUME_BACK_OFF: BackOff = { firstMs: MINUTE, longestMs: 10 * MINUTE };
/** Most outages are brief. This still leaves the time to read why a file stalled, and to press Retry. */
const OUTAGE_BACK_OFF: BackOff = { firstMs: 15 * SECOND, longestMs: 10 * MINUTE };
const CALL_BACK_OFF: BackOff = { firstMs: 2 * SECOND, longestMs: 10 * MINUTE };

function waitBeforeResuming({ cause, stalls }: Upload): number {
  const backOff = cause && isOutage(cause) ? OUTAGE_BACK_OFF : RESUME_BACK_OFF;
  return backOffMs(backOff, cause === 'offline' ? 0 : stalls - 1);
}

/**
 * What is done after an upload stops sending: its parts are removed, its stall is reported, and it
 * is retried later. All of it follows from the upload's state, so it is taken up again after a
 * restart. One instance lasts until the device goes offline or is signed out.
 */
export class FollowUps {
  readonly #clock: Clock;
  readonly #batches: Batches;
  readonly #targetOf: (upload: Upload) => Target;
  readonly #limit = pLimit(CALLS_AT_ONCE);
  readonly #running = new Map<string, AbortController>();

  constructor(clock: Clock, batches: Batches, targetOf: (upload: Upload) => Target) {
    this.#clock = clock;
    this.#batches = batches;
    this.#targetOf = targetOf;
  }

  follow(upload: Upload): void {
    if (upload.status === 'cancelled' && upload.abandoned) {
      this.#begin(`remove ${upload.id}`, (signal) => this.#remove(upload, signal));
    }
    const { supersededId, status, isPlaced } = upload;
    if (supersededId && (status === 'cancelled' || (status === 'done' && isPlaced))) {
      this.#begin(`supersede ${upload.id}`, async (signal) => {
        await this.#abort(
          upload,
          supersededId,
          signal,
          status === 'done' ? 'dropSuperseded' : 'abort',
        );
        this.#batches.apply(upload.id, { type: 'removeSuperseded' });
      });
    }
    const name = `watch ${upload.id}`;
    if (upload.status === 'stalled' || upload.cause === 'missing') {
      this.#begin(name, (signal) => this.#watch(upload, signal));
    } else {
      this.#running.get(name)?.abort();
      this.#running.delete(name);
    }
  }

  end(): void {
    for (const controller of this.#running.values()) controller.abort();
  }

  #begin(name: string, task: (signal: AbortSignal) => Promise<unknown>): void {
    if (this.#running.has(name)) return;
    const controller = new AbortController();
    this.#running.set(name, controller);
    // A task rejects only when it is aborted.
    void Promise.allSettled([task(controller.signal)]);
  }

  async #abort(
    upload: Upload,
    fileId: string,
    signal: AbortSignal,
    how: 'abort' | 'dropSuperseded' = 'abort',
  ): Promise<AbortOutcome | null | undefined> {
    await this.#batches.saved();
    const reply = await this.#callUntilAnswered(signal, async () =>
      this.#targetOf(upload)[how]?.(fileId),
    );
    throwIfCancelled(signal);
    return reply;
  }

  async #remove(upload: Upload, signal: AbortSignal): Promise<void> {
    const reply = await this.#abort(upload, upload.fileId, signal);
    this.#batches.apply(upload.id, { type: 'settle', kept: reply?.outcome === 'kept' });
  }

  #watch(upload: Upload, signal: AbortSignal): Promise<unknown> {
    const status = upload.status === 'stalled' ? 'stalled' : 'failed';
    const report = (): Promise<unknown> => this.#targetOf(upload).stall(upload.fileId, status);
    const resume = async (): Promise<void> => {
      await pause(this.#clock, waitBeforeResuming(upload), signal);
      this.#batches.apply(upload.id, { type: 'retry' });
    };
    return Promise.all([
      upload.announced && this.#callUntilAnswered(signal, report),
      status === 'stalled' && resume(),
    ]);
  }

  /** Repeats a call until it is answered. A refusal is an answer: the server's sweep does the rest. */
  async #callUntilAnswered<T>(signal: AbortSignal, call: () => Promise<T>): Promise<T | null> {
    for (let tries = 0; ; tries++) {
      try {
        return await this.#limit(() => (signal.aborted ? null : call()));
      } catch (error) {
        if (!isTemporary(error) && !isSignedOut(error)) return null;
        await pause(this.#clock, backOffMs(CALL_BACK_OFF, tries), signal);
      }
    }
  }
}

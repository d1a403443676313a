import pLimit from 'p-limit';
import { isTemporary } from '../../api/errors';
import { pause, throwIfCancelled } from '../../cancelling';
import { MINUTE, SECOND, type Clock } from '../../clock';
import { backOffMs, type BackOff } from '../../pacing';
import type { Ledger } from './batches';
import type { Target } from '../sending/target';
import { isSignedOut } from '../failures';
import type { Upload } from './upload';

const ERRANDS_AT_ONCE = 4;
const RESUME_BACK_OFF: BackOff = { firstMs: MINUTE, longestMs: 10 * MINUTE };
const CALL_BACK_OFF: BackOff = { firstMs: 2 * SECOND, longestMs: 10 * MINUTE };

/**
 * What an upload is owed once it stops sending: its leftovers removed, its stall reported, and a
 * resume in time. All of it follows from the upload's state, so it is taken up again after a
 * restart. One `Errands` lasts for one spell online.
 */
export class Errands {
  readonly #clock: Clock;
  readonly #ledger: Ledger;
  readonly #targetOf: (upload: Upload) => Target;
  readonly #limit = pLimit(ERRANDS_AT_ONCE);
  readonly #running = new Map<string, AbortController>();

  constructor(clock: Clock, ledger: Ledger, targetOf: (upload: Upload) => Target) {
    this.#clock = clock;
    this.#ledger = ledger;
    this.#targetOf = targetOf;
  }

  follow(upload: Upload): void {
    if (upload.status === 'cancelled' && upload.abandoned) {
      this.#begin(`remove ${upload.id}`, (signal) => this.#remove(upload, signal));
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

  #begin(name: string, errand: (signal: AbortSignal) => Promise<unknown>): void {
    if (this.#running.has(name)) return;
    const controller = new AbortController();
    this.#running.set(name, controller);
    // An errand rejects only when it is called off.
    void Promise.allSettled([errand(controller.signal)]);
  }

  async #remove(upload: Upload, signal: AbortSignal): Promise<void> {
    await this.#ledger.saved();
    const reply = await this.#tell(signal, () => this.#targetOf(upload).abort(upload.fileId));
    throwIfCancelled(signal);
    this.#ledger.apply(upload.id, { type: 'settle', kept: reply?.outcome === 'kept' });
  }

  #watch(upload: Upload, signal: AbortSignal): Promise<unknown> {
    const status = upload.status === 'stalled' ? 'stalled' : 'failed';
    const report = (): Promise<unknown> => this.#targetOf(upload).stall(upload.fileId, status);
    const waitMs = backOffMs(RESUME_BACK_OFF, upload.cause === 'offline' ? 0 : upload.stalls - 1);
    const resume = async (): Promise<void> => {
      await pause(this.#clock, waitMs, signal);
      this.#ledger.apply(upload.id, { type: 'retry' });
    };
    return Promise.all([
      upload.announced && this.#tell(signal, report),
      status === 'stalled' && resume(),
    ]);
  }

  /** Repeats a call until it is answered. A refusal is an answer: the server's sweep does the rest. */
  async #tell<T>(signal: AbortSignal, call: () => Promise<T>): Promise<T | null> {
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

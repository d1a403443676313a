// On iOS, parts are encrypted far ahead onto the disk, and the system sends them while the app sleeps.
import { within } from '../../cancelling';
import { SECOND, type Clock } from '../../clock';
import { PART_PLAIN_BYTES } from '../../crypto/contentSizes';
import { createListeners } from '../../listeners';
import { Slots } from '../queue/concurrency';
import type { HandOver } from './transfer';

const SHARE_OF_FREE_SPACE = 1 / 4;
/** Any one request fits in this, so a full phone can still upload. */
const LEAST_BYTES = 4 * PART_PLAIN_BYTES;
/** The system keeps a record of each, and slows down when it is given thousands. */
const MOST_REQUESTS = 500;

/** A system that sends files for an app that it has suspended. */
export interface BackgroundSession {
  freeBytes(): number;
  /** Deletes what an earlier launch handed over, which this one can neither follow nor cancel. */
  clearLeftovers(): void;
}

/** Limits how much the system holds. */
export class SendAhead {
  readonly #clock: Clock;
  readonly #requests = new Slots(() => MOST_REQUESTS);
  readonly #bytes: Slots;
  readonly #progress = createListeners();
  #toldAt = -Infinity;
  #wifiOnly = false;

  constructor(session: BackgroundSession, clock: Clock) {
    this.#clock = clock;
    this.#bytes = new Slots((taken) =>
      Math.max(
        LEAST_BYTES,
        this.#wifiOnly ? 0 : SHARE_OF_FREE_SPACE * (session.freeBytes() + taken),
      ),
    );
  }

  /**
   * The session cannot be kept off mobile data, so with Wi-Fi only it is given very little. Says
   * whether it holds more than that already.
   */
  setWifiOnly(wifiOnly: boolean): boolean {
    this.#wifiOnly = wifiOnly;
    this.#bytes.refill();
    return wifiOnly && this.#bytes.taken > LEAST_BYTES;
  }

  /** Waits for room on the disk, which the body then has through all of its attempts. */
  use(
    signal: AbortSignal,
    { bytes, onStored }: { bytes: number; onStored(): void },
    attempts: (handOver: HandOver) => Promise<void>,
  ): Promise<void> {
    return this.#requests.use(signal, async () => {
      const release = await this.#bytes.take(signal, bytes);
      const kept = within(signal);
      return attempts({ onStored, ended: kept.signal }).finally(() => {
        kept.abort();
        release();
      });
    });
  }

  /** A request that waits its turn is not silent while another moves. Gives its own `heard`. */
  shareProgress(signal: AbortSignal, heard: () => void): () => void {
    signal.addEventListener('abort', this.#progress.add(heard));
    return () => {
      if (Math.abs(this.#clock.now() - this.#toldAt) < SECOND) return;
      this.#toldAt = this.#clock.now();
      this.#progress.tell();
    };
  }
}

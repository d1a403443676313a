import type { Clock } from '../../clock';
import { createListeners } from '../../listeners';
import type { QueueSnapshot } from './snapshot';

const REPORT_EVERY_MS = 250;

type Listener = (snapshot: QueueSnapshot) => void;

const isMoving = ({ batches }: QueueSnapshot): boolean =>
  batches.some(({ uploads }) => uploads.some(({ status }) => status === 'sending'));

/** Tells listeners of a change at once, and then four times a second at most. */
export class ThrottledListeners {
  readonly #clock: Clock;
  readonly #snapshot: () => QueueSnapshot;
  readonly #listeners = createListeners<QueueSnapshot>();
  #stopTimer: (() => void) | null = null;
  #hasChanged = false;

  constructor(clock: Clock, snapshot: () => QueueSnapshot) {
    this.#clock = clock;
    this.#snapshot = snapshot;
  }

  subscribe(listener: Listener): () => void {
    return this.#listeners.add(listener);
  }

  changed(): void {
    this.#hasChanged = true;
    this.#stopTimer ??= this.#clock.after(0, () => this.#report());
  }

  /** Android stops timers while the app is out of sight, which is when a notification is due. */
  reportNow(): void {
    this.#stopTimer?.();
    this.#report();
  }

  close(): void {
    this.#stopTimer?.();
  }

  #report(): void {
    this.#stopTimer = null;
    if (!this.#hasChanged) return;
    const snapshot = this.#snapshot();
    this.#hasChanged = isMoving(snapshot);
    this.#stopTimer = this.#clock.after(REPORT_EVERY_MS, () => this.#report());
    this.#listeners.tell(snapshot);
  }
}

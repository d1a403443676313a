import { clamp } from '../../clamp';
import { SECOND, type Clock } from '../../clock';
import { cancellation } from '../../cancelling';

const MOST_PARTS_IN_FLIGHT = 4;
const FIRST_PARTS_IN_FLIGHT = 2;

/** Parts kept encrypted and ready, so that sending never waits for one. */
const PARTS_AHEAD = 2;

/** Each keeps its buffer while another file takes its place, so there is a most. */
const MOST_SLOW_READS = 8;

const QUICK_SEND_MS = 8 * SECOND;
const SLOW_SEND_MS = 20 * SECOND;
const STANDSTILL_MS = 10 * SECOND;
const SPEED_WINDOW_SECONDS = 8;

/** How much is sent at once. On a slow network fewer parts go together, so a cut wastes less. */
export class Concurrency {
  readonly #onRoom: () => void;
  #width = FIRST_PARTS_IN_FLIGHT;
  #slowReads = 0;

  /** One for each part in flight. */
  readonly partsInFlight = new Slots(() => this.#width);
  /** One for each part in memory, which is what keeps memory flat. */
  readonly partsInMemory = new Slots(() => this.filesAtOnce);

  constructor(onRoom: () => void) {
    this.#onRoom = onRoom;
  }

  get filesAtOnce(): number {
    return this.#width + PARTS_AHEAD + Math.min(this.#slowReads, MOST_SLOW_READS);
  }

  /** Makes room for one more file until the returned function is called. */
  allowExtraFile(): () => void {
    this.#slowReads++;
    this.#resize(this.#width);
    return () => this.#slowReads--;
  }

  sendTook(elapsedMs: number): void {
    if (elapsedMs < QUICK_SEND_MS) this.#resize(this.#width + 1);
    if (elapsedMs > SLOW_SEND_MS) this.#resize(this.#width - 1);
  }

  #resize(width: number): void {
    this.#width = clamp(width, 1, MOST_PARTS_IN_FLIGHT);
    this.partsInFlight.refill();
    this.partsInMemory.refill();
    this.#onRoom();
  }
}

/** How fast bytes have left over the last few seconds. */
export class SpeedMeter {
  readonly #clock: Clock;
  #movedAt = 0;
  #since: number | null = null;
  readonly #bytesBySecond = new Map<number, number>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** Time spent with nothing to send is no standstill. */
  restart(): void {
    this.#movedAt = this.#clock.now();
  }

  countSent(bytes: number): void {
    const now = this.#clock.now();
    if (bytes > 0) this.#movedAt = now;
    if (this.#recentBytes() === 0) this.#since = now;
    const second = Math.floor(now / SECOND);
    this.#bytesBySecond.set(second, (this.#bytesBySecond.get(second) ?? 0) + bytes);
  }

  /** Null until there is a second's worth to judge by, and 0 once nothing has moved for a while. */
  bytesPerSecond(): number | null {
    if (this.#clock.now() - this.#movedAt > STANDSTILL_MS) return 0;
    const bytes = this.#recentBytes();
    const seconds = (this.#clock.now() - (this.#since ?? Infinity)) / SECOND;
    if (bytes === 0 || seconds < 1) return null;
    // Two figures, since more would only flicker.
    return Number((bytes / Math.min(seconds, SPEED_WINDOW_SECONDS)).toPrecision(2));
  }

  #recentBytes(): number {
    const oldest = this.#clock.now() / SECOND - SPEED_WINDOW_SECONDS - 0.5;
    let sum = 0;
    for (const [second, bytes] of this.#bytesBySecond) {
      if (second < oldest) this.#bytesBySecond.delete(second);
      else sum += bytes;
    }
    return sum;
  }
}

/** A fair semaphore whose size may change, and whose waiters may give up. */
export class Slots {
  readonly #size: (taken: number) => number;
  readonly #waiting = new Map<() => void, number>();
  #taken = 0;

  constructor(size: (taken: number) => number) {
    this.#size = size;
  }

  get taken(): number {
    return this.#taken;
  }

  /** Resolves with the function that gives the slots back, which may be called twice. */
  take(signal: AbortSignal, count = 1): Promise<() => void> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        this.#waiting.delete(admit);
        reject(cancellation());
      };
      const admit = (): void => {
        signal.removeEventListener('abort', giveUp);
        let held = count;
        resolve(() => {
          this.#taken -= held;
          held = 0;
          this.refill();
        });
      };
      if (signal.aborted) return giveUp();
      signal.addEventListener('abort', giveUp);
      this.#waiting.set(admit, count);
      this.refill();
    });
  }

  async use<T>(signal: AbortSignal, work: () => Promise<T>): Promise<T> {
    const release = await this.take(signal);
    return work().finally(release);
  }

  refill(): void {
    for (const [admit, count] of this.#waiting) {
      if (this.#taken + count > this.#size(this.#taken)) return;
      this.#waiting.delete(admit);
      this.#taken += count;
      admit();
    }
  }
}

import { clamp } from '../../clamp';
import { SECOND, type Clock } from '../../clock';
import { Slots } from './slots';

const MOST_LANES = 4;
const FIRST_LANES = 2;

/** Parts kept encrypted and ready, so that a lane never waits for one. */
const PARTS_AHEAD = 2;

/** Each keeps its buffer while another file takes its place, so there is a most. */
const MOST_SLOW_READS = 8;

const QUICK_SEND_MS = 8 * SECOND;
const SLOW_SEND_MS = 20 * SECOND;
const STANDSTILL_MS = 10 * SECOND;
const SPEED_WINDOW_SECONDS = 8;

/** How much is attempted at once. On a slow link fewer parts go together, so a cut wastes less. */
export class Pace {
  readonly #clock: Clock;
  readonly #onRoom: () => void;
  #width = FIRST_LANES;
  #slowReads = 0;
  #movedAt = 0;
  #since: number | null = null;
  readonly #bytesBySecond = new Map<number, number>();

  /** One for each part in flight. */
  readonly lanes = new Slots(() => this.#width);
  /** One for each part in memory, which is what keeps memory flat. */
  readonly buffers = new Slots(() => this.filesAtOnce);

  constructor(clock: Clock, onRoom: () => void) {
    this.#onRoom = onRoom;
    this.#clock = clock;
  }

  get filesAtOnce(): number {
    return this.#width + PARTS_AHEAD + Math.min(this.#slowReads, MOST_SLOW_READS);
  }

  /** Makes room for one more file until the returned function is called. */
  excuseSlowRead(): () => void {
    this.#slowReads++;
    this.#resize(this.#width);
    return () => this.#slowReads--;
  }

  sendTook(elapsedMs: number): void {
    if (elapsedMs < QUICK_SEND_MS) this.#resize(this.#width + 1);
    if (elapsedMs > SLOW_SEND_MS) this.#resize(this.#width - 1);
  }

  widenFully(): void {
    this.#resize(MOST_LANES);
  }

  /** Time spent with nothing to send is no standstill. */
  wake(): void {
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

  #resize(width: number): void {
    this.#width = clamp(width, 1, MOST_LANES);
    this.lanes.refill();
    this.buffers.refill();
    this.#onRoom();
  }
}

import { clamp } from '../../clamp';
import { SECOND, type Clock } from '../../clock';
import { Slots } from './concurrency';

/** Made pictures wait in memory, about 0.5 MB a photo, so that decoding need not wait for the link. */
export const PHOTOS_AT_ONCE = 24;

/** More than the decoders take at once, so that the next photo is always at hand. */
const PREPARED_AT_ONCE = 6;
const PICTURES_IN_FLIGHT = 3;

export const MOST_SPARE_PARTS = 3;

/** A part cannot be called back, so this is about the longest that originals may hold pictures up. */
const QUICK_PART_MS = 3 * SECOND;

/** Gives the link to a gallery's pictures, and to its originals only what those leave over. */
export class PicturePriority {
  readonly #clock: Clock;
  #hasPictures = false;
  #unsent = 0;
  #keepsUp = false;
  #spareWidth = 1;

  /** One for each photo that is being read, hashed and decoded. */
  readonly preparing = new Slots(() => PREPARED_AT_ONCE);
  readonly #inFlight = new Slots(() => PICTURES_IN_FLIGHT);
  readonly #spare = new Slots(() => {
    if (!this.#hasPictures) return Infinity;
    return this.#keepsUp ? this.#spareWidth : 0;
  });

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  setHasPictures(hasPictures: boolean): void {
    this.#hasPictures = hasPictures;
    if (!hasPictures) this.#keepsUp = false;
    this.#spare.refill();
  }

  /** The link keeps up for as long as pictures leave as fast as the device makes them. */
  sendPictures(signal: AbortSignal, send: () => Promise<void>): Promise<void> {
    this.#unsent++;
    return this.#inFlight.use(signal, send).finally(() => {
      this.#keepsUp = this.#unsent < PICTURES_IN_FLIGHT;
      this.#unsent--;
      this.#spare.refill();
    });
  }

  /** Waits until the link has room for a part of an original. Resolves as `Slots.take` does. */
  async takeSpare(signal: AbortSignal): Promise<() => void> {
    const release = await this.#spare.take(signal);
    const startedAt = this.#clock.now();
    return () => {
      const step = this.#clock.now() - startedAt < QUICK_PART_MS ? 1 : -1;
      this.#spareWidth = clamp(this.#spareWidth + step, 1, MOST_SPARE_PARTS);
      release();
    };
  }
}

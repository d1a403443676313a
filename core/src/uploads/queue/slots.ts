import { cancellation } from '../../cancelling';

/** A fair semaphore whose size may change, and whose waiters may give up. */
export class Slots {
  readonly #size: () => number;
  readonly #waiting = new Set<() => void>();
  #taken = 0;

  constructor(size: () => number) {
    this.#size = size;
  }

  /** Resolves with the function that gives the slot back. */
  take(signal: AbortSignal): Promise<() => void> {
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        this.#waiting.delete(admit);
        reject(cancellation());
      };
      const admit = (): void => {
        signal.removeEventListener('abort', giveUp);
        resolve(() => {
          this.#taken--;
          this.refill();
        });
      };
      if (signal.aborted) return giveUp();
      signal.addEventListener('abort', giveUp);
      this.#waiting.add(admit);
      this.refill();
    });
  }

  async use<T>(signal: AbortSignal, work: () => Promise<T>): Promise<T> {
    const release = await this.take(signal);
    return work().finally(release);
  }

  refill(): void {
    for (const admit of this.#waiting) {
      if (this.#taken >= this.#size()) return;
      this.#waiting.delete(admit);
      this.#taken++;
      admit();
    }
  }
}

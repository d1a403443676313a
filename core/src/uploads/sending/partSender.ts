import type { AbortOutcome, Picture, UploadState } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import type { Clock } from '../../clock';
import type { Pace } from '../queue/concurrency';
import { persist, whileHeard } from './attempts';
import { plainPartSize, type SealedPictures } from './sealing';
import type { OutgoingFile, Target } from './target';
import type { Payload } from './transfer';

export interface Line {
  clock: Clock;
  pace: Pace;
  target: Target;
  signal: AbortSignal;
  /** The bytes of each part that are on their way but not yet acknowledged. */
  inFlight: Map<number, number>;
  onAcknowledged(sentBytes: number): void;
}

/** Carries one file's pieces to the server, and keeps count of what the server holds. */
export class Courier {
  readonly #line: Line;
  readonly #file: OutgoingFile;
  readonly #held = new Set<number | Picture | 'ready'>();
  #started = false;

  constructor(line: Line, file: OutgoingFile) {
    this.#line = line;
    this.#file = file;
  }

  holds(piece: number | Picture | 'ready'): boolean {
    return this.#held.has(piece);
  }

  async start(): Promise<void> {
    if (!this.#started) await persist(this.#line.clock, this.#line.signal, () => this.#ask());
  }

  /** Removes the file, unless a request that was still on its way has finished it. */
  withdraw(): Promise<AbortOutcome> {
    const { clock, signal, target } = this.#line;
    return persist(clock, signal, () => this.#call(() => target.abort(this.#file.id)));
  }

  sendPart(part: number, pieces: Bytes[]): Promise<void> {
    const { target } = this.#line;
    return this.#deliver(part, () =>
      this.#transmit(part, pieces, (payload) => target.sendPart(this.#file.id, part, payload)),
    );
  }

  sendPicture(picture: Picture, sealed: Bytes): Promise<void> {
    const { target } = this.#line;
    return this.#deliver(picture, () =>
      this.#transmit(null, [sealed], (payload) =>
        target.sendPicture(this.#file.id, picture, payload),
      ),
    );
  }

  complete(file: OutgoingFile): Promise<void> {
    return this.#deliver('ready', () => this.#complete(file));
  }

  sendWhole(file: OutgoingFile, part: Bytes[], pictures: SealedPictures): Promise<void> {
    const sizeOf = (picture: Picture): number => pictures.get(picture)?.length ?? 0;
    const sizes = { thumbnail: sizeOf('thumbnail'), preview: sizeOf('preview') };
    const send = (payload: Payload): Promise<unknown> =>
      this.#line.target.sendWhole(file, sizes, payload);
    return this.#deliver('ready', () =>
      this.holds(1)
        ? this.#complete(file)
        : this.#transmit(1, [...part, ...pictures.values()], send),
    );
  }

  /** After a failure it first asks what arrived: a lost receipt is no reason to send 16 MB again. */
  async #deliver(piece: number | Picture | 'ready', send: () => Promise<unknown>): Promise<void> {
    await persist(this.#line.clock, this.#line.signal, async (failedBefore) => {
      if (failedBefore) await this.#ask();
      if (!this.holds(piece)) await send();
    });
    this.#held.add(piece);
    if (typeof piece === 'number') this.#report();
  }

  #complete(file: OutgoingFile): Promise<unknown> {
    return this.#call((signal) => this.#line.target.complete(file, signal));
  }

  #call<T>(call: (signal: AbortSignal, heard: () => void) => Promise<T>): Promise<T> {
    return whileHeard(this.#line.clock, this.#line.signal, 'no_answer', call);
  }

  async #ask(): Promise<void> {
    this.#learn(await this.#call((signal) => this.#line.target.start(this.#file, signal)));
  }

  #learn({ status, uploadedParts, laterParts, pictures }: UploadState): void {
    this.#started = true;
    for (let part = 1; part <= uploadedParts; part++) this.#held.add(part);
    for (const piece of [...laterParts, ...pictures]) this.#held.add(piece);
    if (status === 'ready') this.#held.add('ready');
    this.#report();
  }

  #report(): void {
    let sentBytes = 0;
    for (const piece of this.#held) {
      if (typeof piece === 'number') sentBytes += plainPartSize(this.#file.sizeBytes, piece);
    }
    this.#line.onAcknowledged(sentBytes);
  }

  #transmit(
    part: number | null,
    pieces: Bytes[],
    send: (payload: Payload) => Promise<unknown>,
  ): Promise<void> {
    const { clock, pace, inFlight } = this.#line;
    let counted = 0;

    // Only the original's bytes count, as they do in what is left, or the time left would run short.
    const count = (sentBytes: number): void => {
      counted = sentBytes;
      if (part === null) return;
      const ofPart = Math.min(sentBytes, plainPartSize(this.#file.sizeBytes, part));
      pace.countSent(Math.max(0, ofPart - (inFlight.get(part) ?? 0)));
      inFlight.set(part, ofPart);
    };

    return pace.lanes.use(this.#line.signal, async () => {
      const startedAt = clock.now();
      count(0);
      try {
        await this.#call((signal, heard) => {
          const onProgress = (sentBytes: number): void => {
            // Throttled progress events can trail the end of the transfer.
            if (signal.aborted || sentBytes === counted) return;
            heard();
            count(sentBytes);
          };
          return send({ pieces, signal, onProgress });
        });
        if (part !== null) pace.sendTook(clock.now() - startedAt);
      } finally {
        if (part !== null) inFlight.delete(part);
      }
    });
  }
}

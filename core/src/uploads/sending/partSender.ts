import type { AbortOutcome, PictureSizes, UploadState } from '../../api/contracts/uploadsFields';
import type { Bytes } from '../../bytes';
import type { Clock } from '../../clock';
import type { Rendition } from '../../crypto/content';
import type { Concurrency, SpeedMeter } from '../queue/concurrency';
import type { PicturePriority } from '../queue/picturePriority';
import { UploadError } from '../failures';
import { withRetries, whileHeard } from './attempts';
import { plainPartSize, type SealedPictures } from './sealing';
import type { SendAhead } from './sendAhead';
import type { OutgoingFile, Target } from './target';
import type { HandOver, Payload } from './transfer';

export interface SendContext {
  clock: Clock;
  concurrency: Concurrency;
  priority: PicturePriority;
  speed: SpeedMeter;
  ahead?: SendAhead;
  target: Target;
  signal: AbortSignal;
  /** The bytes of each part that are on their way but not yet acknowledged. */
  inFlight: Map<number, number>;
  onAcknowledged(sentBytes: number): void;
}

type Piece = number | `picture ${Rendition}` | 'showing' | 'ready';

type Send = (payload: Payload) => Promise<unknown>;

interface Body {
  /** Null for a picture. */
  part: number | null;
  pieces: Bytes[];
  send: Send;
  /** Called if the device has put the body on its disk, by when `pieces` is empty. */
  onStored?(): void;
}

const sizesOf = (pictures: SealedPictures): PictureSizes =>
  Object.fromEntries([...pictures].map(([name, { length }]) => [name, length]));

/** Sends one file's parts and pictures, and keeps count of which the server has. */
export class PartSender {
  readonly #context: SendContext;
  readonly #file: OutgoingFile;
  readonly #held = new Set<Piece>();
  #started = false;

  constructor(context: SendContext, file: OutgoingFile) {
    this.#context = context;
    this.#file = file;
  }

  holds(piece: Piece): boolean {
    return this.#held.has(piece);
  }

  async start(): Promise<void> {
    if (!this.#started)
      await withRetries(this.#context.clock, this.#context.signal, () => this.#fetchState());
  }

  /** Removes the file, unless a request that was still on its way has finished it. */
  withdraw(): Promise<AbortOutcome> {
    const { clock, signal, target } = this.#context;
    return withRetries(clock, signal, () => this.#call(() => target.abort(this.#file.id)));
  }

  sendPart(part: number, pieces: Bytes[], onStored: () => void): Promise<void> {
    const send: Send = (payload) => this.#context.target.sendPart(this.#file.id, part, payload);
    return this.#sendBody(part, { part, pieces, send, onStored });
  }

  sendPicture(picture: Rendition, sealed: Bytes): Promise<void> {
    const send: Send = (payload) =>
      this.#context.target.sendPicture(this.#file.id, picture, payload);
    return this.#sendBody(`picture ${picture}`, { part: null, pieces: [sealed], send });
  }

  complete(file: OutgoingFile): Promise<void> {
    return this.#sendUnlessHeld('ready', () => this.#complete(file));
  }

  /** Takes the bytes out of `part` and `pictures`, so that nothing else keeps them in memory. */
  sendWhole(
    file: OutgoingFile,
    part: Bytes[],
    pictures: SealedPictures,
    onStored: () => void,
  ): Promise<void> {
    const sizes = sizesOf(pictures);
    const pieces = [...part.splice(0), ...pictures.values()];
    pictures.clear();
    const send: Send = (payload) => this.#context.target.sendWhole(file, sizes, payload);
    return this.#sendBody('ready', { part: 1, pieces, send, onStored }, () =>
      this.holds(1) ? this.#complete(file) : undefined,
    );
  }

  sendPicturesFirst(file: OutgoingFile, pictures: SealedPictures): Promise<void> {
    const { target, priority, speed, signal } = this.#context;
    const { sendPicturesFirst } = target;
    if (!sendPicturesFirst) throw new UploadError('refused');
    const send: Send = (payload) => sendPicturesFirst(file, sizesOf(pictures), payload);
    // These count towards the speed, since for a while they may be all that is sent.
    const transfer = (): Promise<void> =>
      this.#transfer([...pictures.values()], send, (_sentBytes, more) => speed.countSent(more));
    return this.#sendUnlessHeld('showing', () => priority.sendPictures(signal, transfer));
  }

  #sendBody(piece: Piece, body: Body, instead?: () => Promise<unknown> | undefined): Promise<void> {
    const { ahead, concurrency, signal } = this.#context;
    const attempts = (transmit: () => Promise<void>): Promise<void> =>
      this.#sendUnlessHeld(piece, () => instead?.() ?? transmit());
    if (!ahead)
      return attempts(() => concurrency.partsInFlight.use(signal, () => this.#transmit(body)));

    const bytes = body.pieces.reduce((sum, { length }) => sum + length, 0);
    const onStored = (): void => {
      body.pieces.length = 0;
      body.onStored?.();
    };
    return ahead.use(signal, { bytes, onStored }, (handOver) =>
      attempts(() => this.#transmit(body, handOver)),
    );
  }

  /** After a failure it first asks what arrived: a lost receipt is no reason to send 16 MB again. */
  async #sendUnlessHeld(piece: Piece, send: () => Promise<unknown>): Promise<void> {
    await withRetries(this.#context.clock, this.#context.signal, async (failedBefore) => {
      if (failedBefore) await this.#fetchState();
      if (!this.holds(piece)) await send();
    });
    this.#held.add(piece);
    if (typeof piece === 'number') this.#report();
  }

  #complete(file: OutgoingFile): Promise<unknown> {
    return this.#call((signal) => this.#context.target.complete(file, signal));
  }

  #call<T>(call: (signal: AbortSignal, heard: () => void) => Promise<T>): Promise<T> {
    return whileHeard(this.#context.clock, this.#context.signal, 'no_answer', call);
  }

  async #fetchState(): Promise<void> {
    this.#noteState(await this.#call((signal) => this.#context.target.start(this.#file, signal)));
  }

  #noteState({ status, uploadedParts, laterParts, pictures, isShowing }: UploadState): void {
    this.#started = true;
    for (let part = 1; part <= uploadedParts; part++) this.#held.add(part);
    for (const part of laterParts) this.#held.add(part);
    for (const picture of pictures) this.#held.add(`picture ${picture}`);
    if (isShowing) this.#held.add('showing');
    if (status === 'ready') this.#held.add('ready');
    this.#report();
  }

  #report(): void {
    let sentBytes = 0;
    for (const piece of this.#held) {
      if (typeof piece === 'number') sentBytes += plainPartSize(this.#file.sizeBytes, piece);
    }
    this.#context.onAcknowledged(sentBytes);
  }

  async #transfer(
    pieces: Bytes[],
    send: Send,
    count: (sentBytes: number, more: number) => void,
    handOver?: HandOver,
  ): Promise<void> {
    let counted = 0;
    await this.#call((signal, heard) => {
      const tellOthers = handOver && this.#context.ahead?.shareProgress(signal, heard);
      const onProgress = (sentBytes: number): void => {
        // Throttled progress events can trail the end of the transfer.
        if (signal.aborted || sentBytes === counted) return;
        heard();
        tellOthers?.();
        count(sentBytes, Math.max(0, sentBytes - counted));
        counted = sentBytes;
      };
      return send({ pieces, signal, onProgress, handOver });
    });
  }

  async #transmit({ part, pieces, send }: Body, handOver?: HandOver): Promise<void> {
    const { clock, concurrency, speed, inFlight } = this.#context;

    // Only the original's bytes count, as they do in what is left, or the time left would run short.
    const count = (sentBytes: number): void => {
      if (part === null) return;
      const ofPart = Math.min(sentBytes, plainPartSize(this.#file.sizeBytes, part));
      speed.countSent(Math.max(0, ofPart - (inFlight.get(part) ?? 0)));
      inFlight.set(part, ofPart);
    };

    const startedAt = clock.now();
    count(0);
    try {
      await this.#transfer(pieces, send, count, handOver);
      // The time that the system took includes its wait for a turn.
      if (part !== null && !handOver) concurrency.sendTook(clock.now() - startedAt);
    } finally {
      if (part !== null) inFlight.delete(part);
    }
  }
}

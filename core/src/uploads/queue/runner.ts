import { isApiError } from '../../api/errors';
import { FolderMaker } from './folderMaker';
import type { Ledger } from './batches';
import { sendFile, type Job } from '../sending/sendFile';
import type { Sources } from '../picking/heldSources';
import type { Target } from '../sending/target';
import { causeOf, isOfLink, isSignedOut, type Cause } from '../failures';
import { sharesRefusal, type Upload, type UploadEvent } from './upload';

interface RunnerOptions extends Pick<Job, 'cipher' | 'sealPart' | 'clock' | 'pace' | 'previews'> {
  ledger: Ledger;
  sources: Sources;
  targetOf(upload: Upload): Target;
  /** There may be room to start another file. */
  onRoom(): void;
  onSignedOut(): void;
}

interface Run {
  upload: Upload;
  controller: AbortController;
  inFlight: Map<number, number>;
  stoodAside: boolean;
}

/** Starts waiting files as room allows, and turns how each run ends into an event. */
export class Runner {
  readonly #options: RunnerOptions;
  readonly #runs = new Map<string, Run>();
  readonly #folders: FolderMaker;
  /** Files that the link stalled. They go on as soon as another gets through. */
  readonly #cutOff = new Set<string>();
  #finished = 0;

  constructor(options: RunnerOptions) {
    this.#options = options;
    this.#folders = new FolderMaker(options.ledger);
  }

  get isBusy(): boolean {
    return this.#runs.size > 0;
  }

  bytesInFlight(uploadId: string): number {
    const parts = this.#runs.get(uploadId)?.inFlight.values() ?? [];
    return [...parts].reduce((sum, bytes) => sum + bytes, 0);
  }

  fill(): void {
    for (let next = this.#next(); next; next = this.#next()) void this.#run(next);
  }

  abort(uploadId: string): void {
    this.#runs.get(uploadId)?.controller.abort();
    this.#runs.delete(uploadId);
  }

  abortAll(): void {
    for (const id of this.#runs.keys()) this.abort(id);
  }

  /** Puts every running file back to wait. One that the network cut off midway shows Retry instead. */
  holdAll(cutOff: boolean): void {
    const { ledger } = this.#options;
    for (const [id, { inFlight }] of this.#runs) {
      const midway = inFlight.size > 0 || Boolean(ledger.get(id)?.sentBytes);
      ledger.apply(id, cutOff && midway ? { type: 'fail', cause: 'offline' } : { type: 'hold' });
    }
  }

  /** From the batch with the fewest files under way, so a small batch is not stuck behind a large one. */
  #next(): Upload | undefined {
    const { ledger, pace } = this.#options;
    const active = [...this.#runs.values()].filter(({ stoodAside }) => !stoodAside);
    if (active.length >= pace.filesAtOnce) return undefined;
    const load = ({ batchId }: Upload): number =>
      active.filter(({ upload }) => upload.batchId === batchId).length;
    return [...ledger.batches.values()]
      .flatMap(({ uploads }) => uploads.find(({ status }) => status === 'waiting') ?? [])
      .sort((one, other) => load(one) - load(other))[0];
  }

  async #run(upload: Upload): Promise<void> {
    const run = {
      upload,
      controller: new AbortController(),
      inFlight: new Map(),
      stoodAside: false,
    };
    const finishedBefore = this.#finished;
    this.#runs.set(upload.id, run);
    this.#apply(run, { type: 'start' });
    try {
      await sendFile(this.#jobFor(run));
      this.#finish(run);
    } catch (error) {
      if (run.controller.signal.aborted) return;
      // One that keeps failing while others arrive has a trouble of its own, and waits its turn.
      const isLinkToBlame = upload.stalls === 0 || this.#finished === finishedBefore;
      if (isLinkToBlame && isOfLink(causeOf(error))) this.#cutOff.add(upload.id);
      if (isSignedOut(error)) this.#options.onSignedOut();
      else if (isApiError(error, 'upload_stopped')) this.#apply(run, { type: 'cancel' });
      else this.#fail(this.#options.ledger.get(upload.id) ?? upload, causeOf(error));
    }
  }

  #finish(run: Run): void {
    const { ledger } = this.#options;
    this.#apply(run, { type: 'finish' });
    this.#finished++;
    for (const id of this.#cutOff) {
      if (ledger.get(id)?.status === 'stalled') ledger.apply(id, { type: 'retry' });
    }
    this.#cutOff.clear();
  }

  /** A refusal is heard only after the bytes have gone, so files that would meet it are not sent. */
  #fail(upload: Upload, cause: Cause): void {
    const { ledger } = this.#options;
    const batch = ledger.batches.get(upload.batchId)?.uploads ?? [];
    const alike = batch.filter((other) => sharesRefusal(other, upload, cause));
    for (const { id } of [upload, ...alike]) ledger.apply(id, { type: 'fail', cause });
  }

  /** A run that was aborted has no say: its file may be running again already. */
  #apply({ upload, controller }: Run, event: UploadEvent): void {
    if (!controller.signal.aborted) this.#options.ledger.apply(upload.id, event);
  }

  #jobFor(run: Run): Job {
    const { cipher, sealPart, clock, pace, previews, sources, targetOf, onRoom } = this.#options;
    const { upload, inFlight } = run;
    const target = targetOf(upload);
    return {
      cipher,
      sealPart,
      clock,
      pace,
      previews,
      upload,
      inFlight,
      target,
      signal: run.controller.signal,
      onAcknowledged: (sentBytes) => this.#apply(run, { type: 'acknowledge', sentBytes }),
      openSource: () => sources.open(upload),
      makeFolder: () => this.#folders.makeFor(upload.id, target),
      record: (event) => this.#record(run, event),
      stepAside() {
        run.stoodAside = true;
        onRoom();
      },
    };
  }

  async #record(run: Run, event: UploadEvent): Promise<Upload> {
    const { ledger } = this.#options;
    this.#apply(run, event);
    await ledger.saved();
    return ledger.get(run.upload.id) ?? run.upload;
  }
}

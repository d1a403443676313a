import { isApiError, isAppTooOld, isTemporary } from '../../api/errors';
import { remembered } from '../../lists';
import type { Batches } from './batches';
import { MOST_SPARE_PARTS, PHOTOS_AT_ONCE, PicturePriority } from './picturePriority';
import type { Batch } from './savedBatches';
import type { Job } from '../sending/job';
import { sendFile } from '../sending/sendFile';
import type { HeldSources } from '../picking/heldSources';
import type { Target } from '../sending/target';
import { causeOf, isOutage, isSignedOut, type Cause } from '../failures';
import { awaitsFolder, sharesRefusal, type Upload, type UploadEvent } from './upload';

type SharedByJobs = Pick<
  Job,
  'cipher' | 'sealPart' | 'clock' | 'concurrency' | 'speed' | 'previews' | 'ahead'
>;

interface RunnerOptions extends SharedByJobs {
  batches: Batches;
  sources: HeldSources;
  targetOf(upload: Upload): Target;
  /** There may be room to start another file. */
  onRoom(): void;
  onSignedOut(): void;
  onAppTooOld(): void;
}

interface Run {
  upload: Upload;
  controller: AbortController;
  inFlight: Map<number, number>;
  hasFreedSlot: boolean;
}

const sendsPictures = ({ stage }: Upload): boolean => stage === 'pictures';

/** Starts waiting files as room allows, and turns how each run ends into an event. */
export class Runner {
  readonly #options: RunnerOptions;
  readonly #runs = new Map<string, Run>();
  readonly #folders: FolderMaker;
  readonly #priority: PicturePriority;
  /** Files that an outage stalled. They go on as soon as any part of another gets through. */
  readonly #cutOff = new Set<string>();
  #receipts = 0;

  constructor(options: RunnerOptions) {
    this.#options = options;
    this.#folders = new FolderMaker(options.batches);
    this.#priority = new PicturePriority(options.clock);
  }

  get isBusy(): boolean {
    return this.#runs.size > 0;
  }

  /** How much has left of each part that is on its way. */
  partsInFlight(uploadId: string): [part: number, sentBytes: number][] {
    return [...(this.#runs.get(uploadId)?.inFlight ?? [])];
  }

  fill(): void {
    this.#start(sendsPictures, PHOTOS_AT_ONCE);
    const hasPictures = [...this.#runs.values()].some(({ upload }) => sendsPictures(upload));
    this.#priority.setHasPictures(hasPictures);
    // Originals that wait for the pictures must leave places for the files of other batches.
    this.#start(
      (upload) => !sendsPictures(upload),
      this.#options.concurrency.filesAtOnce,
      ({ gallery }) => (gallery && hasPictures ? MOST_SPARE_PARTS : Infinity),
    );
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
    const { batches, ahead } = this.#options;
    for (const [id, { inFlight }] of this.#runs) {
      const hasLeft = [...inFlight.values()].some((bytes) => bytes > 0 || !ahead);
      const midway = hasLeft || Boolean(batches.get(id)?.sentBytes);
      if (cutOff && midway) this.#cutOff.add(id);
      batches.apply(id, cutOff && midway ? { type: 'fail', cause: 'offline' } : { type: 'hold' });
    }
  }

  /** From the batch with the fewest files under way, so a small batch is not stuck behind a large one. */
  #start(
    which: (upload: Upload) => boolean,
    most: number,
    mostFrom: (batch: Batch) => number = () => Infinity,
  ): void {
    const active = [...this.#runs.values()]
      .filter(({ upload, hasFreedSlot }) => !hasFreedSlot && which(upload))
      .map(({ upload }) => upload);
    const load = (id: string): number => active.filter(({ batchId }) => batchId === id).length;
    while (active.length < most) {
      const [next] = [...this.#options.batches.byId.values()]
        .filter((batch) => load(batch.id) < mostFrom(batch))
        .flatMap(
          ({ uploads }) => uploads.find((one) => one.status === 'waiting' && which(one)) ?? [],
        )
        .sort((one, other) => load(one.batchId) - load(other.batchId));
      if (!next) return;
      active.push(next);
      void this.#run(next);
    }
  }

  async #run(upload: Upload): Promise<void> {
    const run = {
      upload,
      controller: new AbortController(),
      inFlight: new Map(),
      hasFreedSlot: false,
    };
    const receiptsBefore = this.#receipts;
    this.#runs.set(upload.id, run);
    this.#apply(run, { type: 'start' });
    try {
      this.#apply(run, { type: await sendFile(this.#jobFor(run)) });
      this.#resumeCutOff();
    } catch (error) {
      if (run.controller.signal.aborted) return;
      // One that keeps failing while others arrive has a fault of its own, and waits for its timer.
      const isOutageToBlame = upload.stalls === 0 || this.#receipts === receiptsBefore;
      if (isOutageToBlame && isOutage(causeOf(error))) this.#cutOff.add(upload.id);
      if (isSignedOut(error)) this.#options.onSignedOut();
      else if (isAppTooOld(error)) this.#options.onAppTooOld();
      else if (isApiError(error, 'upload_stopped')) this.#apply(run, { type: 'cancel' });
      else this.#fail(this.#options.batches.get(upload.id) ?? upload, causeOf(error));
    }
  }

  #acknowledge(run: Run, sentBytes: number): void {
    const before = this.#options.batches.get(run.upload.id)?.sentBytes ?? 0;
    this.#apply(run, { type: 'acknowledge', sentBytes });
    if (sentBytes > before && !run.controller.signal.aborted) this.#resumeCutOff();
  }

  #resumeCutOff(): void {
    const { batches } = this.#options;
    this.#receipts++;
    for (const id of this.#cutOff) {
      if (batches.get(id)?.status === 'stalled') batches.apply(id, { type: 'retry' });
    }
    this.#cutOff.clear();
  }

  /** A refusal is heard only after the bytes have gone, so files that would meet it are not sent. */
  #fail(upload: Upload, cause: Cause): void {
    const { batches } = this.#options;
    const batch = batches.byId.get(upload.batchId)?.uploads ?? [];
    const alike = batch.filter((other) => sharesRefusal(other, upload, cause));
    for (const { id } of [upload, ...alike]) batches.apply(id, { type: 'fail', cause });
  }

  /** A run that was aborted has no say: its file may be running again already. */
  #apply({ upload, controller }: Run, event: UploadEvent): void {
    if (!controller.signal.aborted) this.#options.batches.apply(upload.id, event);
  }

  #jobFor(run: Run): Job {
    const { batches, sources, targetOf, onRoom } = this.#options;
    const { upload, inFlight } = run;
    const target = targetOf(upload);
    return {
      ...this.#options,
      upload,
      inFlight,
      target,
      priority: this.#priority,
      yieldsToPictures: batches.byId.get(upload.batchId)?.gallery !== undefined,
      signal: run.controller.signal,
      onAcknowledged: (sentBytes) => this.#acknowledge(run, sentBytes),
      openSource: () => sources.open(upload),
      makeFolder: () => this.#folders.makeFor(upload.id, target),
      record: (event) => this.#record(run, event),
      freeSlot() {
        run.hasFreedSlot = true;
        onRoom();
      },
    };
  }

  async #record(run: Run, event: UploadEvent): Promise<Upload> {
    const { batches } = this.#options;
    this.#apply(run, event);
    await batches.saved();
    return batches.get(run.upload.id) ?? run.upload;
  }
}

/**
 * Makes a batch's folders when the first file that needs one has its turn, so that a tree can be
 * queued offline. They are made together: one that is renamed or moved later still gets its files.
 */
class FolderMaker {
  readonly #batches: Batches;
  readonly #underWay = new Map<string, Promise<void>>();

  constructor(batches: Batches) {
    this.#batches = batches;
  }

  async makeFor(uploadId: string, { makeFolders }: Target): Promise<void> {
    const upload = this.#batches.get(uploadId);
    const batch = upload && this.#batches.byId.get(upload.batchId);
    if (!makeFolders || !batch) return;
    const { folderId: topId } = upload;
    const { emptyFolders } = batch;

    if (awaitsFolder(upload)) {
      await this.#once(`${batch.id}/${topId}`, async () => {
        const alike = batch.uploads.filter((one) => one.folderId === topId && awaitsFolder(one));
        const paths = alike.map(({ newFolders = [] }) => newFolders);
        const held = alike.map(({ source, newFolders = [] }) =>
          source.heldFolders?.slice(-newFolders.length),
        );
        const folderIds = await makeFolders(topId, paths, held);
        alike.forEach(({ id }, index) =>
          this.#batches.apply(id, { type: 'place', folderId: folderIds[index] ?? topId }),
        );
      });
    }
    if (emptyFolders) {
      await this.#once(batch.id, async () => {
        await makeFolders(emptyFolders.folderId, emptyFolders.paths);
        this.#batches.change(batch, { emptyFolders: undefined });
      }).catch((error: unknown) => {
        // A refusal of these is no reason to hold back a file whose own folder is there.
        if (isTemporary(error) || isSignedOut(error)) throw error;
      });
    }
  }

  #once(key: string, make: () => Promise<void>): Promise<void> {
    return remembered(this.#underWay, key, () => make().finally(() => this.#underWay.delete(key)));
  }
}

import { throwIfCancelled } from '../../cancelling';
import type { Clock } from '../../clock';
import { contentHashOf } from '../../crypto/contentHash';
import { partCount } from '../../crypto/contentSizes';
import type { Cipher } from '../../crypto/primitives';
import { newId } from '../../crypto/random';
import { FollowUps } from './followUps';
import { SavedBatches, type Batch, type QueueStore } from './savedBatches';
import { Batches } from './batches';
import { Concurrency, SpeedMeter } from './concurrency';
import { USUAL_CONDITIONS, holdOf, type Conditions } from './conditions';
import { ThrottledListeners } from './throttledListeners';
import { Runner } from './runner';
import { hashFirstParts, sealPart, type SealPart } from '../sending/sealing';
import { SendAhead, type BackgroundSession } from '../sending/sendAhead';
import type { Job } from '../sending/job';
import { viewOf, type BatchView, type QueueSnapshot } from './snapshot';
import { isSameVersion, type SourceFile } from '../picking/source';
import { HeldSources, type SourceAccess } from '../picking/heldSources';
import type { Target } from '../sending/target';
import { isUnfinished, newUpload, type Entry, type Placement, type Upload } from './upload';

/** Resolves when this queue is the only one running the batch, which it stays until `signal`. */
export type Claim = (batchId: string, signal: AbortSignal) => Promise<void>;

export interface QueueOptions {
  cipher: Cipher;
  /** Without it, parts are read and encrypted from the queue's own thread. */
  sealPart?: SealPart;
  clock: Clock;
  previews: Job['previews'];
  sources: SourceAccess;
  targetFor(targetId: string): Target;
  /** Without it, the queue lasts as long as its page. */
  store?: QueueStore;
  claim?: Claim;
  backgroundSession?: BackgroundSession;
}

export class UploadQueue {
  readonly #options: QueueOptions;
  readonly #saved: SavedBatches | null;
  readonly #batches: Batches;
  readonly #sources: HeldSources;
  readonly #concurrency: Concurrency;
  readonly #speed: SpeedMeter;
  readonly #ahead?: SendAhead;
  readonly #runner: Runner;
  readonly #life = new AbortController();
  readonly #listeners: ThrottledListeners;
  #conditions = USUAL_CONDITIONS;
  #followUps: FollowUps | null = null;
  #fillIsDue = false;
  #wasBusy = false;

  constructor(options: QueueOptions) {
    const onRoom = (): void => this.#fillSoon();
    this.#options = options;
    this.#saved = options.store ? new SavedBatches(options.store) : null;
    this.#batches = new Batches(this.#saved, (upload) => this.#follow(upload));
    this.#sources = new HeldSources(options.sources);
    this.#concurrency = new Concurrency(onRoom);
    this.#speed = new SpeedMeter(options.clock);
    const session = options.backgroundSession;
    this.#ahead = session && new SendAhead(session, options.clock);
    this.#listeners = new ThrottledListeners(options.clock, () => this.snapshot());
    this.#runner = new Runner({
      ...options,
      sealPart: options.sealPart ?? sealPart,
      batches: this.#batches,
      sources: this.#sources,
      concurrency: this.#concurrency,
      speed: this.#speed,
      ahead: this.#ahead,
      targetOf: this.#targetOf,
      onRoom,
      onSignedOut: () => this.setConditions({ signedIn: false }),
      onAppTooOld: () => this.setConditions({ appTooOld: true }),
    });
    this.setConditions({});
  }

  get conditions(): Conditions {
    return this.#conditions;
  }

  /** Takes up the saved batches. One that another tab is running is taken up when that tab closes. */
  async restore(): Promise<void> {
    const { signal } = this.#life;
    this.#options.backgroundSession?.clearLeftovers();
    const takeUp = async (batchId: string): Promise<void> => {
      await this.#options.claim?.(batchId, signal);
      const batch = await this.#saved?.load(batchId);
      if (batch && !signal.aborted && !this.#batches.byId.has(batchId))
        this.#batches.restore(batch);
    };
    await Promise.allSettled(((await this.#saved?.batchIds()) ?? []).map(takeUp));
  }

  /** Resolves with the batch's id once it is saved. That is `joins`, if that batch is still going. */
  async add(
    where: Pick<Batch, 'targetId' | 'label' | 'emptyFolders' | 'folderPickedInto' | 'gallery'>,
    entries: readonly Entry[],
    joins = '',
  ): Promise<string> {
    const { cipher, clock, claim } = this.#options;
    const earlier = this.#batches.byId.get(joins);
    const going = earlier?.uploads.some(isUnfinished) ? earlier : undefined;
    const id = going?.id ?? newId(cipher);
    if (!going) await claim?.(id, this.#life.signal);
    const uploads = entries.map((entry) => {
      const upload = newUpload(cipher, id, entry);
      this.#sources.hold(upload, { source: entry.source });
      return upload;
    });
    const state = { createdAt: clock.now(), stopped: false, dismissed: false };
    if (going) this.#batches.extend(going, uploads, where.gallery);
    else this.#batches.add({ id, ...where, ...state, uploads });
    await this.#batches.saved();
    return id;
  }

  /** Makes the empty folders that a batch's picker did not tell of. */
  async completeFolder(view: BatchView, paths: string[][]): Promise<void> {
    const { makeFolders } = this.#options.targetFor(view.targetId);
    if (paths.length > 0) await makeFolders?.(view.folderPickedInto ?? null, paths);
    const batch = this.#batches.byId.get(view.id);
    if (batch) this.#batches.change(batch, { folderPickedInto: undefined });
  }

  retry(uploadId: string): void {
    this.#batches.apply(uploadId, { type: 'retry' });
  }

  /** Takes an upload's own file, picked again. A copy of it is no better than the source in hand. */
  holdSource(uploadId: string, source: SourceFile): void {
    const upload = this.#batches.get(uploadId);
    if (!upload || !isUnfinished(upload)) return;
    const isSame = isSameVersion(source, upload.source);
    const isCopy = !isSame || (upload.source.uri ?? source.uri) !== source.uri;
    if (isCopy && !this.lacksSource(upload)) return;
    this.#sources.hold(upload, { source });
    if (isSame && source.uri) this.#batches.apply(uploadId, { type: 'locate', uri: source.uri });
  }

  retryWith(uploadId: string, source: SourceFile): void {
    this.holdSource(uploadId, source);
    this.retry(uploadId);
  }

  /** Only on a person's word. What was sent is kept if it is this file's, and removed if not. */
  replaceSource(uploadId: string, source: SourceFile): void {
    const upload = this.#batches.get(uploadId);
    if (upload) this.#sources.hold(upload, { source, isReplacement: true });
    this.retry(uploadId);
  }

  releaseUnheld(picked: readonly SourceFile[]): void {
    this.#sources.releaseUnheld(picked);
  }

  /** Reads a whole file, as an upload would, for the hash that the upload would store. */
  async contentHashOf(source: SourceFile, signal?: AbortSignal): Promise<string> {
    const { cipher, sealPart: read = sealPart } = this.#options;
    const hashed = await hashFirstParts(partCount(source.size), (part) => {
      throwIfCancelled(signal);
      return read(cipher, null, source, part, { signal });
    });
    return contentHashOf(hashed);
  }

  async sourceOf(upload: Upload): Promise<SourceFile> {
    return (await this.#sources.open(upload)).source;
  }

  retryAll(which: (upload: Upload) => boolean = () => true): void {
    for (const { id } of this.#batches.all().filter(which)) this.retry(id);
  }

  /** Whether the file has to be chosen again. */
  readonly lacksSource = (upload: Upload): boolean => this.#sources.lacks(upload);

  /** Gives blocked files new places below one folder. The bytes that they have sent are kept. */
  redirect(
    moves: ReadonlyMap<string, Placement>,
    top: { folderId: string | null; label: string },
  ): void {
    for (const batch of this.#batches.byId.values()) {
      if (!batch.uploads.some(({ id }) => moves.has(id))) continue;
      const emptyFolders = batch.emptyFolders && { ...batch.emptyFolders, folderId: top.folderId };
      this.#batches.change(batch, { label: top.label, emptyFolders });
    }
    for (const [uploadId, to] of moves) this.#batches.apply(uploadId, { type: 'redirect', to });
  }

  /** Oldest first, and those that have been dismissed too. */
  galleryBatches(): Batch[] {
    return this.#oldestFirst().filter(({ gallery }) => gallery);
  }

  markPlaced(uploads: readonly Upload[]): void {
    for (const { id, fileId } of uploads) {
      // One that has started again meanwhile is another file, which is still to be placed.
      if (this.#batches.get(id)?.fileId === fileId)
        this.#batches.apply(id, { type: 'placeInGallery' });
    }
  }

  markExpected(batch: Batch, isExpected: boolean): Promise<void> {
    if (batch.isExpected !== isExpected) this.#batches.change(batch, { isExpected });
    return this.#batches.saved();
  }

  cancel(uploadId: string): void {
    this.#batches.apply(uploadId, { type: 'cancel' });
  }

  /** Nothing more is sent from the moment of the call. It resolves once the stop is saved. */
  async stop(batchId: string): Promise<void> {
    const batch = this.#batches.byId.get(batchId);
    if (!batch?.uploads.some(isUnfinished)) return;
    this.#batches.change(batch, { stopped: true });
    for (const { id } of batch.uploads) this.cancel(id);
    await this.#batches.saved();
  }

  /** Takes a batch that has ended off the screen. */
  dismiss(batchId: string): void {
    const batch = this.#batches.byId.get(batchId);
    if (batch && !batch.uploads.some(isUnfinished))
      this.#batches.change(batch, { dismissed: true });
  }

  dismissEnded(): void {
    for (const batchId of this.#batches.byId.keys()) this.dismiss(batchId);
  }

  /** Resolves when the batch has nothing left to do, with the ids of the files that arrived. */
  ended(batchId: string): Promise<string[]> {
    const uploads = this.#batches.byId.get(batchId)?.uploads ?? [];
    return new Promise((resolve) => {
      const check = (): void => {
        if (uploads.some(isUnfinished)) return;
        unsubscribe();
        resolve(uploads.flatMap(({ status, fileId }) => (status === 'done' ? fileId : [])));
      };
      const unsubscribe = this.subscribe(check);
      check();
    });
  }

  setConditions(changes: Partial<Conditions>): void {
    if (this.#life.signal.aborted) return;
    this.#conditions = { ...this.#conditions, ...changes };
    const { online, signedIn, appTooOld, wifiOnly } = this.#conditions;
    if (!online || !signedIn || appTooOld) {
      this.#followUps?.end();
      this.#followUps = null;
    } else if (!this.#followUps) {
      this.#followUps = new FollowUps(this.#options.clock, this.#batches, this.#targetOf);
      for (const upload of this.#batches.all()) this.#followUps.follow(upload);
    }
    const isTooFarAhead = this.#ahead?.setWifiOnly(wifiOnly);
    if (holdOf(this.#conditions) || isTooFarAhead) this.#runner.holdAll(!online);
    this.#follow();
  }

  snapshot(): QueueSnapshot {
    const batches = this.#oldestFirst()
      .filter(({ dismissed }) => !dismissed)
      .map((batch) => viewOf(batch, (id) => this.#runner.partsInFlight(id)));
    const bytesPerSecond = this.#runner.isBusy ? this.#speed.bytesPerSecond() : null;
    const { mustStayOpen } = this.#conditions;
    return { batches, hold: holdOf(this.#conditions), bytesPerSecond, mustStayOpen };
  }

  subscribe(listener: (snapshot: QueueSnapshot) => void): () => void {
    return this.#listeners.subscribe(listener);
  }

  get closing(): AbortSignal {
    return this.#life.signal;
  }

  /** Stops working and leaves what is saved as it is, for the next queue to take up. */
  close(): void {
    this.#life.abort();
    this.#runner.abortAll();
    this.#followUps?.end();
    this.#listeners.close();
  }

  readonly #targetOf = ({ batchId }: Upload): Target =>
    this.#options.targetFor(this.#batches.byId.get(batchId)?.targetId ?? '');

  #oldestFirst(): Batch[] {
    return [...this.#batches.byId.values()].sort((one, other) => one.createdAt - other.createdAt);
  }

  #follow(upload?: Upload): void {
    if (this.#life.signal.aborted) return;
    if (upload) {
      if (upload.status !== 'sending') this.#runner.abort(upload.id);
      this.#sources.follow(upload);
      this.#followUps?.follow(upload);
    }
    this.#fillSoon();
    this.#listeners.changed();
  }

  /** After the current step, so that stopping a batch does not start its own next file. */
  #fillSoon(): void {
    if (this.#fillIsDue) return;
    this.#fillIsDue = true;
    void Promise.resolve().then(() => {
      this.#fillIsDue = false;
      if (this.#life.signal.aborted) return;
      if (!this.#wasBusy) this.#speed.restart();
      if (!holdOf(this.#conditions)) this.#runner.fill();
      const cameToRest = this.#wasBusy && !this.#runner.isBusy;
      this.#wasBusy = this.#runner.isBusy;
      if (cameToRest) this.#listeners.reportNow();
    });
  }
}

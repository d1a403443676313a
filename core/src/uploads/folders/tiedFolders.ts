// Keeps galleries in step with folders on this computer. It only ever reads them, and only ever adds.
import type { Vault } from '../../accounts/vault';
import type { Ask, Task } from '../../background/scheduler';
import { within } from '../../cancelling';
import { MINUTE, SECOND, type Clock } from '../../clock';
import { createListeners } from '../../listeners';
import { remembered } from '../../lists';
import { isAtLeast } from '../../rules/roles';
import { causeOf } from '../failures';
import { isForPage, type GalleryPicking } from '../galleries/queueForGallery';
import { wantedInOrder } from '../picking/queuePicked';
import type { SourceFile } from '../picking/source';
import type { Claim } from '../queue/queue';
import { needsPerson, sendArrivals, sortArrivals, unattended, type Arrival } from './arrivals';
import { FinishedFiles, keyOf, notAmong, placeOf, stampOf } from './finishedFiles';

const TIES = 'folders/1/tie/';
const LOOKS = 'folders/1/looks/';

const LOOK_EVERY_MS = 4 * SECOND;
/** A huge folder, or one on a slow drive, is looked at less often. */
const REST_PER_LISTING = 10;

export interface FolderTie {
  /** Names the folder's handle. */
  id: string;
  workspaceId: string;
  galleryId: string;
  name: string;
  /** Matters once the gallery is published. Otherwise arrivals then wait for a look. */
  showsAtOnce: boolean;
}

export interface TiedFolder extends FolderTie {
  lookedAt?: number;
  fault?: 'notAllowed' | 'missing';
  files: number;
  /** How many files have yet to stay unchanged for long enough. */
  unfinished: number;
  waiting: Arrival[];
  /** Whether `addUnlisted` has made up for the time before this watch began. */
  isChecked?: boolean;
}

export interface FolderAccess {
  /** Throws an `UploadError` if the folder cannot be read. */
  list(id: string): Promise<SourceFile[]>;
  forget(id: string): Promise<void>;
}

interface Looks {
  at?: number;
  /** The size and date at which each file was last dealt with, by its path. */
  stamps: Record<string, string>;
}

interface Watch {
  finished: FinishedFiles;
  substituted: Set<string>;
  /** Files that `access` cannot list, as a person last picked them. */
  unlisted: SourceFile[];
  /** An export trickles in for minutes, and is still one batch. */
  batchId?: string;
}

interface Options {
  clock: Clock;
  store: Pick<Vault, 'getJson' | 'setJson' | 'keys' | 'deleteAll'>;
  access: FolderAccess;
  claim?: Claim;
  /** Undefined while the workspace is not open. */
  pickingFor(tie: FolderTie): GalleryPicking | undefined;
}

export class TiedFolders {
  /** The same array until something changes. */
  all: readonly TiedFolder[] = [];

  readonly #options: Options;
  readonly #changes = createListeners();
  readonly #watches = new Map<string, Watch>();
  readonly #timers = new Map<string, () => void>();
  #ask?: Ask;

  constructor(options: Options) {
    this.#options = options;
  }

  subscribe = this.#changes.add;

  readonly task: Task<'keepInStep'> = {
    name: 'keepInStep',
    watch: (ask) => {
      this.#ask = ask;
      ask();
      return () => {
        this.#ask = undefined;
        this.#timers.forEach((stop) => stop());
      };
    },
    run: async (galleryId, signal) => {
      if (galleryId) return this.#alone(galleryId, (...state) => this.#look(...state), signal);
      for (const key of await this.#options.store.keys(TIES)) this.#ask?.(key.slice(TIES.length));
    },
  };

  /** Ties a gallery to a folder, in place of any other, or changes how it is tied. */
  async save({ id, workspaceId, galleryId, name, showsAtOnce }: FolderTie): Promise<void> {
    const tie = { id, workspaceId, galleryId, name, showsAtOnce };
    const earlier = await this.#load(galleryId);
    await this.#options.store.setJson(TIES + galleryId, tie);
    if (earlier && earlier.id !== id) await this.#forget(earlier);
    this.#list(galleryId, tie);
    this.lookNow(galleryId);
  }

  async untie(galleryId: string): Promise<void> {
    const tie = await this.#load(galleryId);
    await this.#options.store.deleteAll(TIES + galleryId);
    this.#list(galleryId, undefined);
    if (tie) await this.#forget(tie);
  }

  lookNow(galleryId: string): void {
    this.#ask?.(galleryId);
  }

  /** Sends arrivals that a person has looked at. Says whether they saw it through. */
  async accept(galleryId: string, arrivals: readonly Arrival[]): Promise<boolean> {
    const keys = new Set(arrivals.map(({ file }) => keyOf(file)));
    const sending = await this.#alone(galleryId, async (tie, looks) => {
      const picking = this.#options.pickingFor(tie);
      if (!picking) return false;
      // The folder, the gallery and the queue may all have changed while these waited.
      const files = await this.#filesIn(tie);
      const still = this.#changed(tie, looks, files).filter((file) => keys.has(keyOf(file)));
      const finished = still.map((file) => ({ file, isCutShort: false }));
      const sorted = await sortArrivals(picking, galleryId, files, finished);
      await this.#settle(tie, looks, sorted.settled);
      return this.#send(picking, tie, looks, sorted.arrivals);
    });
    return sending === true;
  }

  /**
   * A browser hides some names from a folder's listing, and tells of them only while it watches.
   * This takes the same folder from a picker that gives them all, and says how many were missed.
   */
  async addUnlisted(galleryId: string, picked: readonly SourceFile[]): Promise<number> {
    const missed = await this.#alone(galleryId, async (tie, looks) => {
      const unlisted = notAmong(await this.#options.access.list(tie.id), picked).filter(isForPage);
      this.#watchOf(tie).unlisted = unlisted;
      this.#show(tie, () => ({ isChecked: true }));
      return this.#changed(tie, looks, wantedInOrder(unlisted)).length;
    });
    this.lookNow(galleryId);
    return missed ?? 0;
  }

  /** They are offered again only if they change again. */
  async leaveOut(galleryId: string, arrivals: readonly Arrival[]): Promise<void> {
    const files = arrivals.map(({ file }) => file);
    await this.#alone(galleryId, (tie, looks) => this.#settle(tie, looks, files));
  }

  /** Every tab looks, so each takes its turn and starts from what the last one saved. */
  async #alone<Result>(
    galleryId: string,
    work: (tie: FolderTie, looks: Looks) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result | undefined> {
    const { claim, store } = this.#options;
    const turn = within(signal);
    try {
      await claim?.(`folder of ${galleryId}`, turn.signal);
      const tie = await this.#load(galleryId);
      this.#list(galleryId, tie);
      return tie && (await work(tie, (await store.getJson(LOOKS + tie.id)) ?? { stamps: {} }));
    } finally {
      turn.abort();
    }
  }

  async #look(tie: FolderTie, looks: Looks): Promise<void> {
    const { clock, pickingFor } = this.#options;
    const { galleryId } = tie;
    const picking = pickingFor(tie);
    const startedAt = clock.now();
    let restMs = LOOK_EVERY_MS;
    if (picking && isAtLeast(picking.open.workspace.role, 'editor')) {
      const { rows } = picking.open;
      if (!rows.has(galleryId)) await rows.sync();
      if (!rows.has(galleryId)) return this.untie(galleryId);

      const files = await this.#filesIn(tie).catch((error: unknown) => {
        const fault = causeOf(error) === 'not_allowed' ? 'notAllowed' : 'missing';
        this.#show(tie, () => ({ fault, lookedAt: looks.at, waiting: [], isChecked: false }));
      });
      restMs = Math.max(restMs, REST_PER_LISTING * (clock.now() - startedAt));
      if (files) await this.#takeIn(unattended(picking), tie, looks, files);
    }
    this.#timers.get(galleryId)?.();
    const timer = clock.after(Math.min(restMs, MINUTE), () => this.lookNow(galleryId));
    this.#timers.set(galleryId, timer);
  }

  async #takeIn(
    picking: GalleryPicking,
    tie: FolderTie,
    looks: Looks,
    files: SourceFile[],
  ): Promise<void> {
    const lookedAt = this.#options.clock.now();
    const changed = this.#changed(tie, looks, files);
    const finished = await this.#watchOf(tie).finished.among(changed);
    const unfinished = changed.length - finished.length;
    this.#show(tie, () => ({ fault: undefined, lookedAt, files: files.length, unfinished }));

    const before = this.all.find(({ id }) => id === tie.id)?.waiting ?? [];
    const known = new Map(before.map((arrival) => [keyOf(arrival.file), arrival]));
    const fresh = finished.filter(({ file }) => !known.has(keyOf(file)));
    const { arrivals = [], settled = [] } =
      fresh.length > 0 ? await sortArrivals(picking, tie.galleryId, files, fresh) : {};
    if (settled.length > 0 || lookedAt - (looks.at ?? -Infinity) >= MINUTE)
      await this.#settle(tie, Object.assign(looks, { at: lookedAt }), settled);
    const all = [...finished.flatMap(({ file }) => known.get(keyOf(file)) ?? []), ...arrivals];

    // Comparing a shoot takes long enough for it to be published or untied meanwhile.
    const { rows } = picking.open;
    if (arrivals.length > 0) await rows.sync();
    const now = await this.#load(tie.galleryId);
    if (now?.id !== tie.id) return;
    const mayShow = now.showsAtOnce || rows.get('galleries', tie.galleryId)?.publishedAt === null;
    const waits = (arrival: Arrival): boolean => !mayShow || needsPerson(arrival);
    this.#show(tie, () => ({ waiting: all.filter(waits) }));
    const going = all.filter((arrival) => !waits(arrival));
    if (going.length > 0) await this.#send(picking, tie, looks, going);
  }

  async #send(
    picking: GalleryPicking,
    tie: FolderTie,
    looks: Looks,
    arrivals: Arrival[],
  ): Promise<boolean> {
    const watch = this.#watchOf(tie);
    const title = picking.open.rows.get('galleries', tie.galleryId)?.title ?? tie.name;
    const to = { id: tie.galleryId, title, joins: watch.batchId };
    const sent = await sendArrivals(picking, to, arrivals);
    if (!sent) return false;
    watch.batchId = sent.batchId ?? watch.batchId;
    for (const file of sent.substituted) watch.substituted.add(keyOf(file));
    await this.#settle(tie, looks, sent.queued);
    return true;
  }

  async #settle(tie: FolderTie, looks: Looks, files: readonly SourceFile[]): Promise<void> {
    for (const file of files) looks.stamps[placeOf(file)] = stampOf(file);
    const isLeft = ({ file }: Arrival): boolean => this.#changed(tie, looks, [file]).length > 0;
    this.#show(tie, ({ waiting }) => ({ waiting: waiting.filter(isLeft) }));
    if (this.all.some(({ id }) => id === tie.id))
      await this.#options.store.setJson(LOOKS + tie.id, looks);
  }

  #changed(tie: FolderTie, { stamps }: Looks, files: readonly SourceFile[]): SourceFile[] {
    const { substituted } = this.#watchOf(tie);
    return files.filter(
      (file) => stamps[placeOf(file)] !== stampOf(file) && !substituted.has(keyOf(file)),
    );
  }

  async #filesIn(tie: FolderTie): Promise<SourceFile[]> {
    const listed = (await this.#options.access.list(tie.id)).filter(isForPage);
    const watch = this.#watchOf(tie);
    watch.unlisted = notAmong(listed, watch.unlisted);
    return wantedInOrder([...listed, ...watch.unlisted]);
  }

  #watchOf({ id }: FolderTie): Watch {
    return remembered(this.#watches, id, () => ({
      finished: new FinishedFiles(this.#options.clock),
      substituted: new Set<string>(),
      unlisted: [],
    }));
  }

  #load(galleryId: string): Promise<FolderTie | undefined> {
    return this.#options.store.getJson<FolderTie>(TIES + galleryId);
  }

  async #forget({ id }: FolderTie): Promise<void> {
    this.#watches.delete(id);
    await Promise.all([this.#options.store.deleteAll(LOOKS + id), this.#options.access.forget(id)]);
  }

  #list(galleryId: string, tie: FolderTie | undefined): void {
    const shown = this.all.find(({ id }) => id === tie?.id);
    const others = this.all.filter((one) => one.galleryId !== galleryId);
    const listed = tie ? [{ files: 0, unfinished: 0, waiting: [], ...shown, ...tie }] : [];
    this.all = [...others, ...listed].sort((one, other) => one.id.localeCompare(other.id));
    this.#changes.tell();
  }

  #show({ id }: FolderTie, change: (shown: TiedFolder) => Partial<TiedFolder>): void {
    this.all = this.all.map((one) => (one.id === id ? { ...one, ...change(one) } : one));
    this.#changes.tell();
  }
}

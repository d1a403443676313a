import pLimit from 'p-limit';
import type { Account } from '../accounts/account';
import type { ByteStore, Vault } from '../accounts/vault';
import type { Bytes } from '../bytes';
import type { Clock } from '../clock';
import type { Span } from '../crypto/contentSizes';
import { contentOf } from '../crypto/renditions';
import { openLibraryFile } from '../downloads/libraryFiles';
import type { RemoteFile } from '../downloads/remoteFile';
import type { FileItem } from '../library/item';
import { createListeners } from '../listeners';
import { compareNames } from '../library/sortItems';
import { ignoreFailure, paced } from '../pacing';
import { piecesHolding, readKept, type Piece } from './pieces';
import { contentsToKeep, type KeptRecord, type Quality, type Shoot } from './shoot';

const PREFIX = 'kept-1/';
const PROGRESS_EVERY_MS = 250;

export interface KeptShoot extends Shoot {
  quality: Quality;
  files: number;
  totalBytes: number;
  doneBytes: number;
  isWhole: boolean;
  /** Why the last try to fetch the rest failed. */
  error?: unknown;
}

interface Known {
  record: KeptRecord;
  files: number;
  pieces: Piece[];
}

interface Parts {
  account: Account;
  vault: Vault;
  /** Apart from the caches, so that nothing here ever makes room for them. */
  store: ByteStore;
  clock: Clock;
}

const bytesIn = (pieces: Piece[]): number => pieces.reduce((sum, one) => sum + one.plainBytes, 0);

/** The folders and galleries that are kept on this device, and their files. */
export class KeptShoots {
  /** By name. The same array until it changes, and undefined until the device has been read. */
  list: readonly KeptShoot[] | undefined;
  /** A photo that is in a kept folder and a kept gallery counts once. */
  heldBytes = 0;

  readonly #parts: Parts;
  readonly #changes = createListeners();
  readonly #needs = createListeners();
  readonly #inTurn = pLimit(1);
  readonly #errors = new Map<string, unknown>();
  readonly #announceSoon: () => void;
  #known: Known[] = [];
  #held = new Set<string>();
  #wanted = new Map<string, Piece>();

  constructor(parts: Parts) {
    this.#parts = parts;
    this.#announceSoon = paced(parts.clock, PROGRESS_EVERY_MS, async () => this.#announce());
  }

  subscribe = this.#changes.add;

  /** Tells when there may be something new to fetch. */
  onNeed = this.#needs.add;

  get records(): KeptRecord[] {
    return this.#known.map(({ record }) => record);
  }

  /** Reads the device again, as another tab may have changed it. */
  load = (): Promise<void> => this.#inTurn(() => this.#load());

  keep(shoot: Shoot, quality: Quality, files: readonly FileItem[]): Promise<void> {
    const { kind, id, workspaceId, name } = shoot;
    const contents = contentsToKeep(files, quality);
    this.#errors.delete(id);
    return this.#write(id, () => ({ kind, id, workspaceId, name, quality, contents }));
  }

  remove = (id: string): Promise<void> => this.#write(id, () => undefined);

  /** Brings a shoot up to date, unless it has been removed meanwhile. */
  follow(id: string, now: { name: string; files: FileItem[]; isDeleted?: boolean }): Promise<void> {
    const { name, files, isDeleted } = now;
    return this.#write(
      id,
      (old) => old && { ...old, name, isDeleted, contents: contentsToKeep(files, old.quality) },
    );
  }

  lacks = ({ name }: Piece): boolean => this.#wanted.has(name) && !this.#held.has(name);

  async put(piece: Piece, sealed: Bytes): Promise<void> {
    // In turn, so that a piece which arrives during a removal is not left behind.
    await this.#inTurn(async () => {
      if (!this.lacks(piece)) return;
      await this.#parts.store.set(piece.name, sealed);
      this.#held.add(piece.name);
    });
    this.#announceSoon();
  }

  report(id: string, error: unknown): void {
    if (this.#errors.get(id) === error) return;
    this.#errors.set(id, error);
    this.#announce();
  }

  hasOriginal = (file: FileItem): boolean =>
    this.#held.size > 0 &&
    piecesHolding(contentOf(file, 'original')).every(({ name }) => this.#held.has(name));

  /** Plain bytes from the device, by default all of them. Undefined if they are not there. */
  read = async (file: FileItem, variant: string, range?: Span): Promise<Bytes | undefined> => {
    if (this.list?.length === 0) return undefined;
    const { account, store } = this.#parts;
    const content = contentOf(file, variant);
    const span = range ?? { start: 0, end: content.plainSize };
    const bytes = await readKept(account.primitives, store, content, span).catch(() => undefined);
    const wasLost =
      !bytes && piecesHolding(content, span).every(({ name }) => this.#held.has(name));
    if (wasLost) this.load().catch(ignoreFailure);
    return bytes;
  };

  /** An original that is read from the device where it can be, and otherwise from the server. */
  open = (file: FileItem): RemoteFile => {
    const remote = openLibraryFile(this.#parts.account, file);
    return {
      size: remote.size,
      read: async (range, ...watching) =>
        (await this.read(file, 'original', range)) ?? remote.read(range, ...watching),
    };
  };

  #write(id: string, change: (old?: KeptRecord) => KeptRecord | undefined): Promise<void> {
    const { vault } = this.#parts;
    return this.#inTurn(async () => {
      const old = await vault.getJson<KeptRecord>(PREFIX + id);
      const record = change(old);
      const isKnown = this.#known.some((known) => known.record.id === id);
      if (isKnown === Boolean(record) && JSON.stringify(record) === JSON.stringify(old)) return;
      await (record ? vault.setJson(PREFIX + id, record) : vault.delete(PREFIX + id));
      await this.#load();
    });
  }

  async #load(): Promise<void> {
    const { vault, store } = this.#parts;
    // The pieces first: each was written after its record, so none of another tab's looks unwanted.
    const names = await store.keys('');
    const keys = await vault.keys(PREFIX);
    const records = await Promise.all(keys.map((key) => vault.getJson<KeptRecord>(key)));
    this.#known = records
      .flatMap((record) => record ?? [])
      .sort((a, b) => compareNames(a.name, b.name))
      .map((record) => ({
        record,
        files: new Set(record.contents.map(({ fileId }) => fileId)).size,
        pieces: record.contents.flatMap((content) => piecesHolding(content)),
      }));
    this.#wanted = new Map(
      this.#known.flatMap(({ pieces }) => pieces.map((piece) => [piece.name, piece] as const)),
    );
    this.#held = new Set(names.filter((name) => this.#wanted.has(name)));
    this.#announce();
    for (const name of names) if (!this.#wanted.has(name)) await store.delete(name);
    if (this.#held.size < this.#wanted.size) this.#needs.tell();
  }

  #announce(): void {
    this.list = this.#known
      .filter(({ record }) => !record.isDeleted)
      .map(({ record: { kind, id, workspaceId, name, quality }, files, pieces }) => {
        const done = pieces.filter((piece) => this.#held.has(piece.name));
        const isWhole = done.length === pieces.length;
        return {
          ...{ kind, id, workspaceId, name, quality, files, isWhole },
          totalBytes: bytesIn(pieces),
          doneBytes: bytesIn(done),
          error: isWhole ? undefined : this.#errors.get(id),
        };
      });
    this.heldBytes = bytesIn([...this.#wanted.values()].filter((piece) => !this.lacks(piece)));
    this.#changes.tell();
  }
}

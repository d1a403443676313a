import type { Vault } from '../../accounts/vault';
import type { Upload } from './upload';

const HEADS = 'uploads/1/batch/';
const PAGES = 'uploads/1/page/';

/** A change rewrites one page, so saving costs the same in a batch of any size. */
const UPLOADS_PER_PAGE = 32;

export type QueueStore = Pick<Vault, 'getJson' | 'setJson' | 'keys' | 'deleteAll'>;

export interface GalleryBinding {
  id: string;
  /** Those that its files are bound for, in order. One that the gallery lacks is made from this. */
  sections: { id: string; name: string }[];
}

export interface Batch {
  id: string;
  /** A workspace, or a file request. */
  targetId: string;
  /** What people call the destination. */
  label: string;
  /** Picked folders that no file would make, until they have been made. */
  emptyFolders?: { folderId: string | null; paths: string[][] };
  /** The destination of a folder whose picker gave neither its handle nor its empty folders. */
  folderPickedInto?: string | null;
  gallery?: GalleryBinding;
  /** The server may be telling the gallery's clients that some of its files are still to come. */
  isExpected?: boolean;
  createdAt: number;
  stopped: boolean;
  /** Off the screen, and kept only until its leftovers are removed and its files are placed. */
  dismissed: boolean;
  uploads: Upload[];
}

type Head = Omit<Batch, 'uploads'> & { pages: number };

const pageCount = ({ uploads }: Batch): number => Math.ceil(uploads.length / UPLOADS_PER_PAGE);
const pageKey = (batchId: string, page: number | ''): string => `${PAGES}${batchId}/${page}`;

/** Saves batches in the background: in order, one write at a time, merging repeats. */
export class SavedBatches {
  readonly #store: QueueStore;
  readonly #due = new Set<string>();
  #last = Promise.resolve();

  constructor(store: QueueStore) {
    this.#store = store;
  }

  async batchIds(): Promise<string[]> {
    return (await this.#store.keys(HEADS)).map((key) => key.slice(HEADS.length));
  }

  async load(batchId: string): Promise<Batch | null> {
    const head = await this.#store.getJson<Head>(HEADS + batchId);
    if (!head) return null;
    const { pages, ...batch } = head;
    const loading = Array.from({ length: pages }, (_, page) =>
      this.#store.getJson<Upload[]>(pageKey(batchId, page)),
    );
    return { ...batch, uploads: (await Promise.all(loading)).flatMap((page) => page ?? []) };
  }

  saveAll(batch: Batch, fromIndex = 0): void {
    const first = Math.floor(fromIndex / UPLOADS_PER_PAGE);
    for (let page = first; page < pageCount(batch); page++)
      this.saveAt(batch, page * UPLOADS_PER_PAGE);
    this.saveHead(batch);
  }

  saveHead(batch: Batch): void {
    const key = HEADS + batch.id;
    this.#write(key, () => {
      const { uploads, ...head } = batch;
      return this.#store.setJson(key, { ...head, pages: pageCount(batch) });
    });
  }

  saveAt(batch: Batch, index: number): void {
    const page = Math.floor(index / UPLOADS_PER_PAGE);
    const start = page * UPLOADS_PER_PAGE;
    const key = pageKey(batch.id, page);
    this.#write(key, () =>
      this.#store.setJson(key, batch.uploads.slice(start, start + UPLOADS_PER_PAGE)),
    );
  }

  remove(batchId: string): void {
    this.#write(batchId, async () => {
      await this.#store.deleteAll(HEADS + batchId);
      await this.#store.deleteAll(pageKey(batchId, ''));
    });
  }

  /** Resolves once every change made so far has been written. */
  saved(): Promise<void> {
    return this.#last;
  }

  #write(key: string, write: () => Promise<void>): void {
    if (this.#due.has(key)) return;
    this.#last = this.#last.then(async () => {
      this.#due.delete(key);
      // A device with no room to save its queue can still upload, which is how it makes room.
      await Promise.allSettled([write()]);
    });
    this.#due.add(key);
  }
}

import { FIRST_PAGE_SIZE } from '@glassine/core/api/contracts/visitors';
import type {
  Listing,
  SharedFile,
  SharedFolder,
  SharedItem,
} from '@glassine/core/visitors/sharedItems';
import { computed, signal, type ReadonlySignal } from '@preact/signals';

export type ReadPage = (page: { offset: number; limit?: number }) => Promise<Listing>;

/** A gallery's or a folder's items, which arrive page by page. */
export interface Collection {
  listing: ReadonlySignal<Listing>;
  files: ReadonlySignal<SharedFile[]>;
  folders: ReadonlySignal<SharedFolder[]>;
  byPhotoId: ReadonlySignal<Map<string, SharedFile>>;
  isComplete: ReadonlySignal<boolean>;
  loadAll(): Promise<void>;
  /** Asks for the first few items, and reads everything again only if something has changed. */
  refresh(): Promise<void>;
}

const indexById = (items: SharedItem[]): Map<string, SharedItem> =>
  new Map(items.map((item) => [item.id, item]));

/** The sender may be changing the list meanwhile, so pages can overlap or come up short. */
export async function readToEnd(
  readPage: ReadPage,
  start: Listing,
  onGrowth?: (listing: Listing) => void,
): Promise<Listing> {
  let listing = start;
  for (let offset = start.items.length; offset < listing.total;) {
    const page = await readPage({ offset });
    if (page.items.length === 0) break;
    offset += page.items.length;
    listing = {
      ...page,
      edition: start.edition,
      items: [...indexById([...listing.items, ...page.items]).values()],
    };
    onGrowth?.(listing);
  }
  return { ...listing, total: listing.items.length };
}

/** The first page is enough to tell whether a listing has changed. */
export function fingerprint({ edition, path, items }: Listing): string {
  const counts = items
    .slice(0, FIRST_PAGE_SIZE)
    .map((item) => item.kind === 'folder' && item.itemCount);
  return [edition, ...path.map(({ id, name }) => id + name), ...counts].join('/');
}

export function createCollection(
  readPage: ReadPage,
  firstPage: Listing,
  present = (items: SharedItem[]): SharedItem[] => items,
): Collection {
  const listing = signal(firstPage);
  const items = computed(() => present(listing.value.items));
  const files = computed(() => items.value.filter((item) => item.kind === 'file'));
  const isComplete = computed(() => items.value.length >= listing.value.total);
  const show = (next: Listing): void => void (listing.value = next);
  let lastTask = Promise.resolve();

  const inTurn = (task: () => Promise<void>) => () => (lastTask = lastTask.then(task, task));

  return {
    listing,
    isComplete,
    files,
    folders: computed(() => items.value.filter((item) => item.kind === 'folder')),
    byPhotoId: computed(() => new Map(files.value.map((file) => [file.photoId, file]))),
    loadAll: inTurn(async () => {
      if (!isComplete.value) show(await readToEnd(readPage, listing.value, show));
    }),
    refresh: inTurn(async () => {
      const head = await readPage({ offset: 0, limit: FIRST_PAGE_SIZE });
      if (fingerprint(head) !== fingerprint(listing.value)) show(await readToEnd(readPage, head));
    }),
  };
}

import type { Page } from '../sync/pagedCache';
import { FOLDERS, filesIn, type IndexCache, type Position } from './indexCache';
import type { Replica } from './replica';

interface Reader {
  cache: IndexCache;
  replica: Replica;
  /** The folders on screen. It may grow while the pages are read. */
  wanted: Set<string | null>;
  onLoaded(folderIds: (string | null)[]): Promise<void>;
}

/** Reads the folders, then the files of those on screen, then the rest from newest to oldest. */
export async function readCachedIndex(reader: Reader): Promise<Position | undefined> {
  const { cache, replica, wanted } = reader;
  const manifest = await cache.readManifest();
  if (!manifest) return undefined;

  const unread = new Set(manifest.pages.sort((a, b) => b.newestAt - a.newestAt));
  let isWhole = true;

  async function read(page: Page): Promise<void> {
    unread.delete(page);
    const items = await cache.readPage(page);
    if (items) replica.apply({ items });
    else isWhole = false;
  }

  for (const page of unread) {
    const folderIds = [...wanted];
    const isFirst = unread.size === manifest.pages.length;
    const groups = [FOLDERS, ...folderIds.map(filesIn)];
    const urgent = [...unread].filter((one) => one.groups.some((name) => groups.includes(name)));
    await Promise.all([...new Set([page, ...urgent])].map(read));
    if (isFirst || folderIds.length > 0) await reader.onLoaded(folderIds);
  }
  return isWhole ? manifest.position : undefined;
}

import type { Vault } from '../accounts/vault';
import { chunks, groupBy } from '../lists';
import { decodePage, encodePage } from './indexPages';
import type { Item } from './item';

const ITEMS_PER_PAGE = 500;
const MANIFEST = 'manifest-1';

/** All folders form one group, and the files of each folder another. */
export const FOLDERS = 'folders';
export const filesIn = (folderId: string | null): string => folderId ?? 'root';
const groupOf = (item: Item): string => (item.kind === 'folder' ? FOLDERS : filesIn(item.parentId));

export interface Page {
  id: string;
  count: number;
  groups: string[];
  newestAt: number;
}

/** How far the saved items had followed the change feed. */
export interface Position {
  cursor: string | undefined;
  changeNumber: number;
  unreadableIds: string[];
}

export interface Manifest {
  position: Position;
  pages: Page[];
}

export interface IndexCache {
  readManifest(): Promise<Manifest | undefined>;
  /** Undefined when the page has been lost. */
  readPage(page: Page): Promise<Item[] | undefined>;
  save(items: ReadonlyMap<string, Item>, position: Position): Promise<void>;
}

const prefixOf = (workspaceId: string): string => `library/${workspaceId}/`;

export const wipeIndex = (vault: Vault, workspaceId: string): Promise<void> =>
  vault.deleteAll(prefixOf(workspaceId));

/**
 * A page never changes. Saving writes new ones for what changed and then the manifest that names
 * them, so a crash in between leaves the earlier index whole.
 */
export function createIndexCache(
  vault: Vault,
  workspaceId: string,
  newPageId: () => string,
): IndexCache {
  const prefix = prefixOf(workspaceId);
  let held = new Map<Page, Item[]>();

  async function writePage(items: Item[]): Promise<Page> {
    const page = {
      id: newPageId(),
      count: items.length,
      groups: [...new Set(items.map(groupOf))],
      newestAt: Math.max(...items.map((item) => item.createdAt)),
    };
    await vault.set(prefix + page.id, encodePage(items));
    return page;
  }

  return {
    readManifest: () => vault.getJson<Manifest>(prefix + MANIFEST),

    async readPage(page) {
      const bytes = await vault.get(prefix + page.id);
      const items = bytes && decodePage(bytes, page.count);
      if (items) held.set(page, items);
      return items;
    },

    async save(items, position) {
      const loose = new Set(items.values());
      // Another tab saves here too, and may have removed pages that this one wrote.
      const stored = new Set(await vault.keys(prefix));
      const next = new Map<Page, Item[]>();
      for (const [page, contents] of held) {
        const isIntact = stored.has(prefix + page.id) && contents.every((item) => loose.has(item));
        if (!isIntact || page.count < ITEMS_PER_PAGE / 2) continue;
        next.set(page, contents);
        for (const item of contents) loose.delete(item);
      }
      const grouped = [...groupBy(loose, groupOf).values()].flat();
      // Folders get pages of their own, since all of them are read before anything shows.
      for (const ofKind of groupBy(grouped, (item) => item.kind).values()) {
        for (const some of chunks(ofKind, ITEMS_PER_PAGE)) next.set(await writePage(some), some);
      }

      const manifest: Manifest = { position, pages: [...next.keys()] };
      await vault.setJson(prefix + MANIFEST, manifest);
      held = next;
      for (const name of [MANIFEST, ...manifest.pages.map(({ id }) => id)]) {
        stored.delete(prefix + name);
      }
      await Promise.all([...stored].map((key) => vault.delete(key)));
    },
  };
}

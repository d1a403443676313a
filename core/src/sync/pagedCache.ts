import type { Vault } from '../accounts/vault';
import type { Bytes } from '../bytes';
import { chunks, groupBy } from '../lists';

const MANIFEST = 'manifest-1';

export interface Page {
  id: string;
  count: number;
  groups: string[];
  newestAt: number;
}

export interface Manifest<Position> {
  /** How far the saved entries had followed the change feed. */
  position: Position;
  pages: Page[];
}

export interface PageFormat<Entry> {
  entriesPerPage: number;
  /** A page holds one kind only. */
  kindOf(entry: Entry): string;
  /** Entries of one group are kept together, and the manifest says which pages hold it. */
  groupOf(entry: Entry): string;
  timeOf(entry: Entry): number;
  encode(entries: readonly Entry[]): Bytes;
  decode(bytes: Bytes, count: number): Entry[];
}

export interface PagedCache<Entry, Position> {
  readManifest(): Promise<Manifest<Position> | undefined>;
  /** Undefined when the page has been lost or damaged. */
  readPage(page: Page): Promise<Entry[] | undefined>;
  save(entries: { values(): Iterable<Entry> }, position: Position): Promise<void>;
}

/**
 * Keeps an index under `prefix`, which holds nothing else. A page never changes. Saving writes new
 * ones for what changed and then the manifest that names them, so a crash in between leaves the
 * earlier index whole.
 */
export function createPagedCache<Entry, Position>(
  vault: Vault,
  prefix: string,
  format: PageFormat<Entry>,
  newPageId: () => string,
): PagedCache<Entry, Position> {
  const { entriesPerPage } = format;
  let held = new Map<Page, Entry[]>();

  async function writePage(entries: Entry[]): Promise<Page> {
    const page = {
      id: newPageId(),
      count: entries.length,
      groups: [...new Set(entries.map(format.groupOf))],
      newestAt: Math.max(...entries.map(format.timeOf)),
    };
    await vault.set(prefix + page.id, format.encode(entries));
    return page;
  }

  return {
    readManifest: () => vault.getJson<Manifest<Position>>(prefix + MANIFEST),

    async readPage(page) {
      const bytes = await vault.get(prefix + page.id).catch(() => undefined);
      const entries = bytes && format.decode(bytes, page.count);
      if (entries) held.set(page, entries);
      return entries;
    },

    async save(entries, position) {
      const loose = new Set(entries.values());
      // Another tab saves here too, and may have removed pages that this one wrote.
      const stored = new Set(await vault.keys(prefix));
      const next = new Map<Page, Entry[]>();
      for (const [page, contents] of held) {
        const isIntact = stored.has(prefix + page.id) && contents.every((one) => loose.has(one));
        if (!isIntact || page.count < entriesPerPage / 2) continue;
        next.set(page, contents);
        for (const entry of contents) loose.delete(entry);
      }
      const grouped = [...groupBy(loose, format.groupOf).values()].flat();
      for (const ofKind of groupBy(grouped, format.kindOf).values()) {
        for (const some of chunks(ofKind, entriesPerPage)) next.set(await writePage(some), some);
      }

      const manifest: Manifest<Position> = { position, pages: [...next.keys()] };
      await vault.setJson(prefix + MANIFEST, manifest);
      held = next;
      for (const name of [MANIFEST, ...manifest.pages.map(({ id }) => id)]) {
        stored.delete(prefix + name);
      }
      await Promise.all([...stored].map((key) => vault.delete(key)));
    },
  };
}

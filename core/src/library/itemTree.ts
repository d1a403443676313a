import { ascending, firstInOrder, groupBy, remembered } from '../lists';
import { comparableName } from '../rules/names';
import { hasPicture, isFile, isFolder, type FileItem, type FolderItem, type Item } from './item';
import type { DeletedItem, FolderSummary, Tree } from './library';
import { numberCollisions } from './numberCollisions';

const COVERS = 3;
const RECENT_PHOTOS = 24;

type FolderId = string | null;

interface Listing {
  items: readonly Item[];
  renumbered: ReadonlyMap<string, Item>;
}

const EMPTY: Listing = { items: [], renumbered: new Map() };

const oldestFirst = (a: Item, b: Item): number =>
  a.createdAt - b.createdAt || ascending(a.id, b.id);
const totalSize = (files: FileItem[]): number => files.reduce((sum, f) => sum + f.sizeBytes, 0);

function list(siblings: Item[], differentNames: number | undefined): Listing {
  if (differentNames === siblings.length) return { ...EMPTY, items: siblings };
  const names = numberCollisions(siblings);
  const renumbered = new Map<string, Item>();
  const items = siblings.map((item) => {
    const name = names.get(item.id);
    return name === undefined ? item : remembered(renumbered, item.id, () => ({ ...item, name }));
  });
  return { items, renumbered };
}

/** The index behind a `Library`. A change costs only the folders above it their remembered answers. */
export class ItemTree implements Tree {
  readonly #live = new Map<string, Item>();
  readonly #byParent = new Map<FolderId, Set<Item>>();
  readonly #nameCounts = new Map<FolderId, Map<string, number>>();
  readonly #trash = new Map<string, Item>();
  readonly #awaiting = new Map<string, FileItem>();
  readonly #listings = new Map<FolderId, Listing>();
  readonly #summaries = new Map<FolderId, FolderSummary>();
  #recent: readonly FileItem[] | undefined;
  #deleted: readonly DeletedItem[] | undefined;

  /** Adds or replaces an item, or with `undefined` removes it. */
  set(id: string, item: Item | undefined): void {
    const old = this.#live.get(id);
    if (old && old === item) return;
    if (old) {
      this.#live.delete(id);
      this.#awaiting.delete(id);
      this.#byParent.get(old.parentId)?.delete(old);
      this.#countName(old, -1);
      this.#forgetAbove(old);
    }
    if (this.#trash.delete(id)) this.#deleted = undefined;

    if (item?.deletedAt === null) {
      this.#live.set(id, item);
      if (isFile(item) && item.originalOn) this.#awaiting.set(id, item);
      remembered(this.#byParent, item.parentId, () => new Set()).add(item);
      this.#countName(item, 1);
      this.#forgetAbove(item);
    } else if (item) {
      this.#trash.set(id, item);
      this.#deleted = undefined;
    }
  }

  #countName(item: Item, change: number): void {
    const counts = remembered(this.#nameCounts, item.parentId, () => new Map());
    const name = comparableName(item.name);
    const count = (counts.get(name) ?? 0) + change;
    if (count > 0) counts.set(name, count);
    else counts.delete(name);
  }

  #forgetAbove(item: Item): void {
    if (hasPicture(item)) this.#recent = undefined;
    this.#listings.delete(item.parentId);
    // A summary is only ever remembered along with all those below it, so the first gap ends this.
    let folderId = item.parentId;
    while (this.#summaries.delete(folderId) && folderId !== null) {
      folderId = this.#live.get(folderId)?.parentId ?? null;
    }
  }

  #listing(folderId: FolderId): Listing {
    const siblings = this.#byParent.get(folderId);
    if (!siblings) return EMPTY;
    const differentNames = this.#nameCounts.get(folderId)?.size;
    return remembered(this.#listings, folderId, () => list([...siblings], differentNames));
  }

  get = (id: string): Item | undefined => {
    const item = this.#live.get(id);
    return item && (this.#listing(item.parentId).renumbered.get(id) ?? item);
  };

  children = (folderId: FolderId): readonly Item[] => this.#listing(folderId).items;

  // Halfway through a sync, old and new parents can form a loop. The walks below all survive one.
  descendants = (folderId: FolderId): Item[] => {
    const found = new Set(this.children(folderId));
    for (const item of found) {
      if (isFolder(item)) for (const child of this.children(item.id)) found.add(child);
    }
    return [...found];
  };

  path = (folderId: FolderId): FolderItem[] => {
    const path: FolderItem[] = [];
    for (let id = folderId; id !== null;) {
      const folder = this.get(id);
      if (!isFolder(folder) || path.includes(folder)) break;
      path.unshift(folder);
      id = folder.parentId;
    }
    return path;
  };

  summary = (folderId: FolderId): FolderSummary => {
    const known = this.#summaries.get(folderId);
    if (known) return known;

    const children = [...(this.#byParent.get(folderId) ?? [])];
    const files = children.filter(isFile);
    const covers = firstInOrder(files.filter(hasPicture), COVERS, oldestFirst);
    const summary = { files: files.length, folders: 0, sizeBytes: totalSize(files), covers };
    this.#summaries.set(folderId, summary);
    for (const folder of children.filter(isFolder).sort(oldestFirst)) {
      const below = this.summary(folder.id);
      summary.files += below.files;
      summary.folders += below.folders + 1;
      summary.sizeBytes += below.sizeBytes;
      covers.push(...below.covers.slice(0, COVERS - covers.length));
    }
    return summary;
  };

  recentPhotos = (): readonly FileItem[] => {
    this.#recent ??= firstInOrder(
      [...this.#live.values()].filter(hasPicture),
      RECENT_PHOTOS,
      (a, b) => oldestFirst(b, a),
    );
    return this.#recent;
  };

  awaitingOriginals = (): FileItem[] => [...this.#awaiting.values()];

  deleted = (): readonly DeletedItem[] => {
    this.#deleted ??= [...groupBy(this.#trash.values(), (item) => item.deletedWithId)]
      .flatMap(([id, together]) => {
        const item = together.find((one) => one.id === id);
        if (!item) return [];
        const files = together.filter(isFile);
        const contents = together.filter((one) => one !== item);
        const deletedAt = item.deletedAt ?? 0;
        return { item, contents, deletedAt, files: files.length, sizeBytes: totalSize(files) };
      })
      .sort((a, b) => b.deletedAt - a.deletedAt || oldestFirst(a.item, b.item));
    return this.#deleted;
  };
}

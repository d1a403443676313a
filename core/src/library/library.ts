import type { FileItem, FolderItem, Item } from './item';

/** What a folder holds, subfolders included. */
export interface FolderSummary {
  files: number;
  folders: number;
  sizeBytes: number;
  /** Up to three of its files that have a picture. */
  covers: readonly FileItem[];
}

/** A null folder is the root. Only `deleted` has deleted items. */
export interface Tree {
  get(id: string): Item | undefined;
  /** In no particular order. */
  children(folderId: string | null): readonly Item[];
  /** Everything below a folder, each folder before its contents. */
  descendants(folderId: string | null): Item[];
  /** The folders from the root down to this one, itself included. Its length is the depth. */
  path(folderId: string | null): FolderItem[];
  summary(folderId: string | null): FolderSummary;
  /** The photos and videos added last, newest first, up to 24. */
  recentPhotos(): readonly FileItem[];
  /** The photos that show by their pictures alone, in no particular order. */
  awaitingOriginals(): FileItem[];
  /** What people deleted, newest first, each with what went along with it. */
  deleted(): readonly DeletedItem[];
}

export interface DeletedItem {
  item: Item;
  contents: readonly Item[];
  deletedAt: number;
  files: number;
  sizeBytes: number;
}

/**
 * One workspace's decrypted tree. Each change makes a new `Library`, while the items and lists that
 * it did not touch keep their identity.
 */
export interface Library extends Tree {
  /** False while part of the tree is still on its way, from the cache or the server. */
  readonly isComplete: boolean;
  /** True once all of a folder's own items are here, which for the open one is well before the rest. */
  hasLoaded(folderId: string | null): boolean;
  /** How many rows failed to decrypt and are left out. */
  readonly unreadable: number;
  /** The ids of a folder's items that need a newer app, and so are not among its children. */
  newerIn(folderId: string | null): string[];
  /** Why the last sync failed, or null. */
  readonly error: unknown;
}

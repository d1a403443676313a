import type { Vault } from '../accounts/vault';
import { createPagedCache, type PagedCache, type PageFormat } from '../sync/pagedCache';
import { decodePage, encodePage } from './indexPages';
import type { Item } from './item';
import type { NewerItem } from './itemRows';

/** All folders form one group, and the files of each folder another. */
export const FOLDERS = 'folders';
export const filesIn = (folderId: string | null): string => folderId ?? 'root';

export interface Position {
  cursor: string | undefined;
  changeNumber: number;
  unreadableIds: string[];
  /** Rows that a later release wrote. Release 1.0 saved neither this nor the next. */
  newer?: NewerItem[];
  /** The release that read the feed. */
  readBy?: string;
}

export type IndexCache = PagedCache<Item, Position>;

const ITEM_PAGES: PageFormat<Item> = {
  entriesPerPage: 500,
  // Folders get pages of their own, since all of them are read before anything shows.
  kindOf: ({ kind }) => kind,
  groupOf: (item) => (item.kind === 'folder' ? FOLDERS : filesIn(item.parentId)),
  timeOf: ({ createdAt }) => createdAt,
  encode: encodePage,
  decode: decodePage,
};

const prefixOf = (workspaceId: string): string => `library/${workspaceId}/`;

export const wipeIndex = (vault: Vault, workspaceId: string): Promise<void> =>
  vault.deleteAll(prefixOf(workspaceId));

export const createIndexCache = (
  vault: Vault,
  workspaceId: string,
  newPageId: () => string,
): IndexCache => createPagedCache(vault, prefixOf(workspaceId), ITEM_PAGES, newPageId);

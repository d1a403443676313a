import type { Account } from '../accounts/account';
import type { EndpointOutput } from '../api/contracts/endpoint';
import { isApiError } from '../api/errors';
import { getChanges, listFolder, type ItemRows } from '../api/contracts/library';
import type { Keyring } from '../crypto/workspaceKeys';
import { VERSION } from '../version';
import type { Position } from './indexCache';
import { openRows } from './itemRows';
import type { Replica } from './replica';

export interface Follower {
  account: Account;
  workspaceId: string;
  replica: Replica;
  /** A keyring that holds this version, fetched anew if the key has rotated. */
  keyringWith(keyVersion: number): Promise<Keyring>;
  /** The folders on screen that have not been loaded yet. */
  wanted: Set<string | null>;
  onLoaded(folderIds: (string | null)[]): Promise<void>;
  /** Given what a sync from the start did not meet, before it leaves the replica. */
  onUnmet(ids: string[]): Promise<void>;
}

type FeedPage = EndpointOutput<typeof getChanges>;

async function pageThrough(follower: Follower, from: Position): Promise<Position> {
  const { account, replica, wanted } = follower;
  const params = { id: follower.workspaceId };
  const unreadable = new Set(from.unreadableIds);
  const newer = new Map(from.newer?.map((item) => [item.id, item]));
  // A sync from the start meets no old tombstones: whatever it does not meet at all is gone.
  const unmet = new Set(from.cursor ? [] : replica.confirmed.keys());

  async function apply(rows: ItemRows, purgedIds: string[] = []): Promise<void> {
    const versions = [...rows.folders, ...rows.files].map((row) => row.keyVersion);
    const studioVersions = rows.files.map((row) => row.studioKeyVersion ?? 0);
    const keyring = await follower.keyringWith(Math.max(1, ...versions, ...studioVersions));
    const { items, setAside, ...opened } = await openRows(account.primitives, keyring, rows);
    const goneIds = [...purgedIds, ...setAside.map(({ id }) => id)];
    for (const id of [...items.map((item) => item.id), ...goneIds]) {
      // After a restore from backup, the row to believe is older than the one held.
      if (unmet.delete(id)) replica.confirmed.delete(id);
      unreadable.delete(id);
      newer.delete(id);
    }
    for (const row of setAside) if (row.unreadable === 'damaged') unreadable.add(row.id);
    for (const item of opened.newer) newer.set(item.id, item);
    replica.apply({ items, purgedIds: goneIds });
  }

  async function loadAhead(folderId: string | null, afterId?: string): Promise<void> {
    const query = { folderId: folderId ?? undefined, afterId };
    const listing = await account.api.call(listFolder, { params, query });
    await apply(listing);
    if (listing.nextAfterId) await loadAhead(folderId, listing.nextAfterId);
    else await follower.onLoaded([folderId]);
  }

  const fetchPage = (cursor: string | undefined): Promise<FeedPage> =>
    account.api.call(getChanges, { params, query: { cursor } });

  let page = await fetchPage(from.cursor);
  while (page.hasMore) {
    for (const folderId of [...wanted]) await loadAhead(folderId);
    [page] = await Promise.all([fetchPage(page.cursor), apply(page, page.purgedIds)]);
  }
  await apply(page, page.purgedIds);
  if (unmet.size > 0) await follower.onUnmet([...unmet]);
  replica.apply({ items: [], purgedIds: [...unmet] });
  return {
    cursor: page.cursor,
    changeNumber: page.changeNumber,
    unreadableIds: [...unreadable],
    newer: [...newer.values()],
    readBy: VERSION,
  };
}

export const FEED_START: Position = { cursor: undefined, changeNumber: -1, unreadableIds: [] };

/** Brings a replica level with the server, from the start if its cursor has grown too old. */
export async function followFeed(follower: Follower, from: Position): Promise<Position> {
  try {
    // Another release may have set aside rows or fields that this one can read.
    return await pageThrough(follower, from.readBy === VERSION ? from : FEED_START);
  } catch (error) {
    if (!isApiError(error, 'cursor_expired')) throw error;
    return pageThrough(follower, FEED_START);
  }
}

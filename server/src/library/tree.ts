import { ApiError } from '@glassine/core/api/errors';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { isLibraryFile } from './itemRows';

type ItemTable = typeof folders | typeof files;

export const folderGone = (): ApiError =>
  new ApiError(404, 'folder_gone', 'This folder is no longer available.');

export const isLive = (table: ItemTable, workspaceId: string): SQL | undefined =>
  and(
    eq(table.workspaceId, workspaceId),
    isNull(table.deletedAt),
    table === files ? isLibraryFile : undefined,
  );

export const wasDeletedWith = (
  table: ItemTable,
  workspaceId: string,
  ids: string[],
): SQL | undefined => and(eq(table.workspaceId, workspaceId), isAnyOf(table.deletedWithId, ids));

/** Leaves out the folders that are deleted, gone or in another workspace. */
export async function liveDepths(
  tx: Database,
  workspaceId: string,
  folderIds: string[],
): Promise<Map<string, number>> {
  const rows = await tx
    .select({ id: folders.id, depth: folders.depth })
    .from(folders)
    .where(and(isAnyOf(folders.id, folderIds), isLive(folders, workspaceId)));
  return new Map(rows.map(({ id, depth }) => [id, depth]));
}

/** The depth of a folder that can take new items: 0 for the root. Hold the workspace's lock. */
export async function requireLiveFolder(
  tx: Database,
  workspaceId: string,
  folderId: string | null,
): Promise<number> {
  if (folderId === null) return 0;
  const depth = (await liveDepths(tx, workspaceId, [folderId])).get(folderId);
  if (depth === undefined) throw folderGone();
  return depth;
}

/** Devices work depths out themselves, so this is no change for the feed. */
export async function setDepths(tx: Database, depths: Map<string, number>): Promise<void> {
  if (depths.size === 0) return;
  const given = sql`unnest(
    ${sql.param([...depths.keys()])}::uuid[], ${sql.param([...depths.values()])}::int[]
  ) as given (id, depth)`;
  await tx
    .update(folders)
    .set({ depth: sql`given.depth` })
    .from(given)
    .where(eq(folders.id, sql`given.id`));
}

/** The folders from the root down to this one, itself included. */
export async function pathTo(tx: Database, folderId: string | null): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    with recursive above as (
      select id, parent_id, depth from ${folders} where id = ${folderId}
      union
      select parent.id, parent.parent_id, parent.depth
      from ${folders} parent join above on parent.id = above.parent_id
    )
    select id from above order by depth`);
  return rows.map(({ id }) => id);
}

type SubtreeFolder = {
  id: string;
  rootId: string;
  /** 1 for the subtree's own top folder. */
  level: number;
};

/** Those of the ids that are folders, and all below them. Deleted folders are left out. */
export async function subtreesOf(
  tx: Database,
  workspaceId: string,
  rootIds: string[],
): Promise<SubtreeFolder[]> {
  const { rows } = await tx.execute<SubtreeFolder>(sql`
    with recursive subtree as (
      select id, id as "rootId", 1 as level from ${folders}
      where ${isAnyOf(folders.id, rootIds)} and ${isLive(folders, workspaceId)}
      union all
      select child.id, subtree."rootId", subtree.level + 1
      from ${folders} child join subtree on child.parent_id = subtree.id
      where child.deleted_at is null
    )
    select * from subtree`);
  return rows;
}

import { ApiError } from '@glassine/core/api/errors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { folders } from '../db/schema/library';

/** The depth of a folder that can take new items: 0 for the root. Hold the workspace's lock. */
export async function requireLiveFolder(
  tx: Database,
  workspaceId: string,
  folderId: string | null,
): Promise<number> {
  if (folderId === null) return 0;
  const [folder] = await tx
    .select({ depth: folders.depth })
    .from(folders)
    .where(
      and(
        eq(folders.id, folderId),
        eq(folders.workspaceId, workspaceId),
        isNull(folders.deletedAt),
      ),
    );
  if (!folder) throw new ApiError(404, 'folder_gone', 'This folder is no longer available.');
  return folder.depth;
}

export interface SubtreeFolder {
  id: string;
  rootId: string;
  /** 1 for the subtree's own top folder. */
  level: number;
}

/** These folders and every folder below them, deleted ones included. */
export async function subtreesOf(tx: Database, rootIds: string[]): Promise<SubtreeFolder[]> {
  const { rows } = await tx.execute<Pick<SubtreeFolder, keyof SubtreeFolder>>(sql`
    with recursive subtree as (
      select id, id as "rootId", 1 as level from ${folders} where ${isAnyOf(folders.id, rootIds)}
      union all
      select child.id, subtree."rootId", subtree.level + 1
      from ${folders} child join subtree on child.parent_id = subtree.id
    )
    select * from subtree`);
  return rows;
}

import type { EndpointInput, EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { listFolder } from '@glassine/core/api/contracts/library';
import type { FolderRow } from '@glassine/core/api/contracts/libraryRows';
import { ascending } from '@glassine/core/lists';
import { and, eq, gt, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { requireRole } from '../workspaces/access';
import { ROWS_TO_ASK, cutPage, fileColumns, folderColumns, isLibraryFile } from './itemRows';

function pathTo(db: Database, workspaceId: string, folderId: string): Promise<FolderRow[]> {
  const pathIds = sql`
    with recursive path as (
      select id, parent_id from ${folders} where id = ${folderId} and workspace_id = ${workspaceId}
      union all
      select above.id, above.parent_id from ${folders} above join path on above.id = path.parent_id
    )
    select id from path`;
  return db
    .select(folderColumns)
    .from(folders)
    .where(sql`${folders.id} = any(array(${pathIds}))`);
}

export async function folderListing(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  { folderId, afterId }: EndpointInput<typeof listFolder>['query'],
): Promise<EndpointOutput<typeof listFolder>> {
  await requireRole(db, caller, workspaceId, 'viewer');

  const isListed = (table: typeof folders | typeof files, parent: Column): SQL | undefined =>
    and(
      eq(table.workspaceId, workspaceId),
      folderId ? eq(parent, folderId) : isNull(parent),
      isNull(table.deletedAt),
      afterId ? gt(table.id, afterId) : undefined,
    );
  const [path, folderRows, fileRows] = await Promise.all([
    folderId && !afterId ? pathTo(db, workspaceId, folderId) : [],
    db
      .select(folderColumns)
      .from(folders)
      .where(isListed(folders, folders.parentId))
      .orderBy(folders.id)
      .limit(ROWS_TO_ASK),
    db
      .select(fileColumns)
      .from(files)
      .where(and(isListed(files, files.folderId), isLibraryFile))
      .orderBy(files.id)
      .limit(ROWS_TO_ASK),
  ]);

  const { last, isOnPage } = cutPage([...folderRows, ...fileRows], (a, b) => ascending(a.id, b.id));
  return {
    folders: [...path, ...folderRows.filter(isOnPage)],
    files: fileRows.filter(isOnPage),
    nextAfterId: last?.id ?? null,
  };
}

import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { MAX_ITEMS_PER_CALL } from '@glassine/core/api/contracts/library';
import type { postPurge } from '@glassine/core/api/contracts/trash';
import { DAY } from '@glassine/core/clock';
import { RETENTION_DAYS } from '@glassine/core/trash/retention';
import { and, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { isAnyOf } from '../db/database';
import { folders, tombstones } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { NIGHTLY, defineJob } from '../jobs/job';
import type { TreeChange } from '../library/changeTree';
import { wasDeletedWith } from '../library/tree';
import { dropFiles } from '../uploads/dropFiles';
import { beginChange } from '../workspaces/beginChange';

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function purge({ ctx, tx, workspace }: TreeChange, ids: string[]): Promise<void> {
  const goingFrom = (table: typeof folders | typeof files): Promise<string[]> =>
    tx
      .select({ id: table.id })
      .from(table)
      .where(wasDeletedWith(table, workspace.id, ids))
      .then(idsOf);
  const folderIds = await goingFrom(folders);
  const fileIds = await goingFrom(files);

  // What was deleted from these folders earlier has its own 30 days, and would return to the root.
  await tx
    .update(files)
    .set({ folderId: null })
    .where(and(isAnyOf(files.folderId, folderIds), not(isAnyOf(files.deletedWithId, ids))));
  await tx
    .update(folders)
    .set({ parentId: null })
    .where(and(isAnyOf(folders.parentId, folderIds), not(isAnyOf(folders.deletedWithId, ids))));

  await dropFiles(tx, fileIds);
  await tx.delete(folders).where(isAnyOf(folders.id, folderIds));
  const createdAt = sql.param(ctx.clock.now(), tombstones.createdAt);
  await tx.execute(sql`
    insert into ${tombstones} (workspace_id, change_number, id, created_at)
    select ${workspace.id}, ${workspace.changeNumber}, id, ${createdAt}
    from unnest(${sql.param([...new Set([...folderIds, ...fileIds])])}::uuid[]) as id`);
}

export const purgeItems = (
  change: TreeChange,
  { body }: EndpointInput<typeof postPurge>,
): Promise<void> => purge(change, body.ids);

const isExpired = (table: typeof folders | typeof files, now: number): SQL | undefined =>
  and(lt(table.deletedAt, now - RETENTION_DAYS * DAY), eq(table.deletedWithId, table.id));

/** Looks again under the lock, since an item may have been restored and deleted anew. */
function purgeSomeExpired(ctx: Context, workspaceId: string, now: number): Promise<number> {
  return ctx.db.transaction(async (tx) => {
    const workspace = await beginChange(tx, workspaceId);
    const ids: string[] = [];
    for (const table of [folders, files]) {
      const expired = await tx
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.workspaceId, workspaceId), isExpired(table, now)))
        .limit(MAX_ITEMS_PER_CALL);
      ids.push(...idsOf(expired));
    }
    await purge({ ctx, tx, workspace }, ids);
    return ids.length;
  });
}

export const purgeExpired = defineJob({
  name: 'purgeExpired',
  schedule: NIGHTLY,
  async run(ctx) {
    const { db } = ctx;
    const now = ctx.clock.now();
    const due = await db
      .select({ id: folders.workspaceId })
      .from(folders)
      .where(isExpired(folders, now))
      .union(db.select({ id: files.workspaceId }).from(files).where(isExpired(files, now)));

    let items = 0;
    for (const { id } of due) {
      // In several transactions, so that people are not kept waiting for the workspace's lock.
      for (let purged = MAX_ITEMS_PER_CALL; purged >= MAX_ITEMS_PER_CALL; items += purged) {
        purged = await purgeSomeExpired(ctx, id, now);
      }
    }
    ctx.log.info({ items }, 'purged Recently Deleted');
  },
});

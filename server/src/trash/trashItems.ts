import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { postTrash } from '@glassine/core/api/contracts/trash';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/database';
import { folders } from '../db/schema/library';
import { files } from '../db/schema/uploads';
import { announceChangedFiles } from '../galleries/announce';
import type { TreeChange } from '../library/changeTree';
import { isLive, subtreesOf } from '../library/tree';
import { closeRequestsInto } from '../requests/closeRequests';
import { journalPlacings } from '../restoring/placings';
import { followInLinks } from './followInLinks';

/** Ids that are deleted already are passed over, so two people may delete the same thing. */
export async function trashItems(
  { ctx, tx, workspace }: TreeChange,
  { body: { ids } }: EndpointInput<typeof postTrash>,
): Promise<void> {
  const subtrees = await subtreesOf(tx, workspace.id, ids);
  // A folder chosen along with one above it goes with that one.
  subtrees.sort((a, b) => a.level - b.level);
  const goesWith = new Map(subtrees.map(({ id, rootId }) => [id, rootId]));
  const folderIds = [...goesWith.keys()];

  const going = sql`unnest(
    ${sql.param(folderIds)}::uuid[], ${sql.param([...goesWith.values()])}::uuid[]
  ) as going (id, with_id)`;
  const deleted = { deletedAt: ctx.clock.now(), changeNumber: workspace.changeNumber };
  const withFolder = { ...deleted, deletedWithId: sql`going.with_id` };
  await tx
    .update(folders)
    .set(withFolder)
    .from(going)
    .where(eq(folders.id, sql`going.id`));
  await tx
    .update(files)
    .set(withFolder)
    .from(going)
    .where(and(eq(files.folderId, sql`going.id`), isLive(files, workspace.id)));
  const loose = await tx
    .update(files)
    .set({ ...deleted, deletedWithId: files.id })
    .where(and(isAnyOf(files.id, ids), isLive(files, workspace.id)))
    .returning({ id: files.id });
  const topIds = [...new Set(goesWith.values()), ...loose.map(({ id }) => id)];
  await journalPlacings(tx, workspace.id, { to: 'trash', ids: topIds, isUndone: false });
  await closeRequestsInto(ctx, tx, folderIds);
  await announceChangedFiles(tx, workspace);
  await followInLinks(tx, workspace);
}

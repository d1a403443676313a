import type { ClientAction } from '@glassine/core/api/contracts/clientActions';
import type { Replacement } from '@glassine/core/api/contracts/galleries';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { galleryItems as items, replacedFiles as replaced } from '../db/schema/galleries';

export async function rememberReplacements(
  tx: Database,
  galleryId: string,
  pairs: Replacement[],
): Promise<void> {
  const given = sql`unnest(
    ${sql.param(pairs.map((pair) => pair.oldFileId))}::uuid[],
    ${sql.param(pairs.map((pair) => pair.newFileId))}::uuid[]
  ) as given (old_id, new_id)`;
  await tx
    .update(replaced)
    .set({ newFileId: sql`new_id` })
    .from(given)
    .where(and(eq(replaced.galleryId, galleryId), eq(replaced.newFileId, sql`old_id`)));
  await tx.execute(sql`
    insert into ${replaced} (gallery_id, old_file_id, new_file_id)
    select distinct on (old_id) ${galleryId}::uuid, old_id, new_id from ${given}
    on conflict (gallery_id, old_file_id) do update set new_file_id = excluded.new_file_id`);
}

const fileIdsOf = (action: ClientAction): string[] =>
  'fileId' in action ? [action.fileId] : action.type === 'selection' ? action.fileIds : [];

/** Points actions on photos that have since been replaced at those now in their places. */
export async function followReplacements(
  tx: Database,
  galleryId: string,
  actions: ClientAction[],
): Promise<ClientAction[]> {
  const rows = await tx
    .select({ from: replaced.oldFileId, to: replaced.newFileId })
    .from(replaced)
    .leftJoin(items, and(eq(items.galleryId, galleryId), eq(items.fileId, replaced.oldFileId)))
    .where(
      and(
        eq(replaced.galleryId, galleryId),
        isAnyOf(replaced.oldFileId, actions.flatMap(fileIdsOf)),
        isNull(items.fileId),
      ),
    );
  const successors = new Map(rows.map(({ from, to }) => [from, to]));
  const now = (id: string): string => successors.get(id) ?? id;
  return actions.map((action) => {
    if ('fileId' in action) return { ...action, fileId: now(action.fileId) };
    return action.type === 'selection' ? { ...action, fileIds: action.fileIds.map(now) } : action;
  });
}

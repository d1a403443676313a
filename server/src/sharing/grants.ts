import type { NewGrant } from '@glassine/core/api/contracts/sharing';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { folders } from '../db/schema/library';
import { grants, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { publish } from '../events/publish';
import { requireRoomForRecords } from '../limits/recordRoom';
import type { LockedWorkspace } from '../workspaces/beginChange';

async function tellOpenPages(tx: Database, granted: readonly { shareId: string }[]): Promise<void> {
  for (const id of new Set(granted.map(({ shareId }) => shareId))) {
    await publish(tx, `share:${id}`, { kind: 'items' });
  }
}

/** Tells the open pages of every link that has a key to something which this change altered. */
export async function announceToLinks(tx: Database, workspace: LockedWorkspace): Promise<void> {
  for (const table of [files, folders]) {
    const changed = tx
      .select({ id: table.id })
      .from(table)
      .where(
        and(eq(table.workspaceId, workspace.id), eq(table.changeNumber, workspace.changeNumber)),
      );
    const granted = await tx
      .selectDistinct({ shareId: grants.shareId })
      .from(grants)
      .innerJoin(shares, and(eq(shares.id, grants.shareId), eq(shares.workspaceId, workspace.id)))
      .where(inArray(grants.itemId, changed));
    await tellOpenPages(tx, granted);
  }
}

/**
 * Drops the grants for a share that has gone or is another workspace's, and those for a held item
 * that the share does not itself name.
 */
export async function saveGrants(
  tx: Database,
  workspaceId: string,
  list: readonly (NewGrant & { position?: number })[],
): Promise<void> {
  if (list.length === 0) return;
  await requireRoomForRecords(tx, workspaceId, list);
  const { rows } = await tx.execute<{ shareId: string }>(sql`
    insert into ${grants} (share_id, item_id, wrapped_key, position)
    select distinct on (share_id, item_id) share_id, item_id, decode(key, 'base64'), place
    from unnest(
      ${sql.param(list.map((grant) => grant.shareId))}::uuid[],
      ${sql.param(list.map((grant) => grant.itemId))}::uuid[],
      ${sql.param(list.map((grant) => grant.wrappedKey))}::text[],
      ${sql.param(list.map((grant) => grant.position ?? null))}::integer[]
    ) as given (share_id, item_id, key, place)
    join ${shares} on ${shares.id} = share_id and ${shares.workspaceId} = ${workspaceId}
    where item_id = any(${shares.targetIds}) or not coalesce(
      (select is_held from ${files} where ${files.id} = item_id),
      (select is_held from ${folders} where ${folders.id} = item_id),
      false
    )
    on conflict (share_id, item_id)
    do update set wrapped_key = excluded.wrapped_key, position = excluded.position
    returning share_id as "shareId"`);
  await tellOpenPages(tx, rows);
}

export async function placeGrants(
  tx: Database,
  shareId: string,
  places: readonly { itemId: string; position: number }[],
): Promise<void> {
  await tx.execute(sql`
    update ${grants} set position = place
    from unnest(
      ${sql.param(places.map((item) => item.itemId))}::uuid[],
      ${sql.param(places.map((item) => item.position))}::integer[]
    ) as given (id, place)
    where share_id = ${shareId} and item_id = given.id and position is distinct from place`);
}

import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import type { listOwedGrants } from '@glassine/core/api/contracts/sharing';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { workspaceBrandKeys } from '../db/schema/brand';
import { galleryItems } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { grants, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLive } from '../library/tree';
import { requireRole } from '../workspaces/access';
import { wrappedShareColumns } from './access';
import { hasWorkingLink, isDelivery } from './conditions';

/** By share: the items inside its target that have no key, or in a folder, no place yet. */
async function owedItems(
  db: Database,
  workspaceId: string,
  isOpen: SQL | undefined,
): Promise<Map<string, string[]>> {
  const liveFile = isLive(files, workspaceId);
  const liveFolder = isLive(folders, workspaceId);
  // The planner overrates a recursive query, and without the arrays it would scan every file.
  const { rows } = await db.execute<{ shareId: string; itemIds: string[] }>(sql`
    with recursive named as (
      select id as share_id, unnest(target_ids) as id from ${shares} where ${isOpen}
    ), tree as (
      select share_id, named.id, false as held from named join ${folders} on ${folders.id} = named.id and ${liveFolder}
      union
      select share_id, ${folders.id}, ${folders.isHeld} from tree join ${folders} on ${folders.parentId} = tree.id and ${liveFolder}
    ), inside as (
      select share_id, id, true as ordered from tree where not held
      union all
      select share_id, ${files.id}, true from tree join ${files} on ${files.folderId} = tree.id and ${liveFile}
        and ${files.folderId} = any(array(select id from tree)) and not ${files.isHeld}
      union all
      select share_id, named.id, true from named join ${files} on ${files.id} = named.id and ${liveFile}
        and ${files.id} = any(array(select id from named))
      union all
      select share_id, ${files.id}, false from named
      join ${galleryItems} on ${galleryItems.galleryId} = named.id
      join ${files} on ${files.id} = ${galleryItems.fileId} and ${liveFile} and not ${files.isHeld}
    )
    select inside.share_id as "shareId", array_agg(inside.id) as "itemIds"
    from inside left join ${grants} on ${grants.shareId} = inside.share_id and item_id = inside.id
    where item_id is null or (ordered and position is null)
    group by inside.share_id`);
  return new Map(rows.map(({ shareId, itemIds }) => [shareId, itemIds]));
}

export async function owedGrants(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
): Promise<EndpointOutput<typeof listOwedGrants>> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const isOpen = and(
    eq(shares.workspaceId, workspaceId),
    isDelivery,
    hasWorkingLink(ctx.clock.now()),
  );
  const owed = await owedItems(ctx.db, workspaceId, isOpen);
  const lacksBrand = isNull(shares.brandKeyWrapped).mapWith(Boolean);
  const rows = await ctx.db
    .select({ ...wrappedShareColumns, lacksBrand })
    .from(shares)
    .where(and(isOpen, or(lacksBrand, isAnyOf(shares.id, [...owed.keys()]))));
  const brandKeys = await ctx.db.$count(
    workspaceBrandKeys,
    eq(workspaceBrandKeys.workspaceId, workspaceId),
  );
  return {
    shares: rows.map((share) => ({ ...share, itemIds: owed.get(share.id) ?? [] })),
    lacksBrandKey: brandKeys === 0,
  };
}

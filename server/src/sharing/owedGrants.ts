import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { MOST_OWED_IDS, type listOwedGrants } from '@glassine/core/api/contracts/sharing';
import { notFound } from '@glassine/core/api/errors';
import type { RowKind } from '@glassine/core/sync/rowKinds';
import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { SHORT_PAGE, readPage } from '../db/paging';
import { workspaceBrandKeys } from '../db/schema/brand';
import { galleryItems, gallerySections } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { grants, shareLinks, shares } from '../db/schema/sharing';
import { rowChanges, settledGrants } from '../db/schema/sync';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { isLive } from '../library/tree';
import { catchUpLog } from '../sync/changeLog';
import { requireRole } from '../workspaces/access';
import { wrappedShareColumns } from './access';
import { hasAllSections, hasWorkingLink, isDelivery, sharesNaming } from './conditions';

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
        and ${galleryItems.galleryId} = any(array(select id from named))
      join ${files} on ${files.id} = ${galleryItems.fileId} and ${liveFile} and not ${files.isHeld}
      union all
      select named.share_id, section.id, false from named
      join ${gallerySections} section on section.gallery_id = named.id and section.name_enc is not null
        and section.gallery_id = any(array(select id from named))
      join ${shareLinks} on ${shareLinks.shareId} = named.share_id
        and ${shareLinks.shareId} = any(array(select share_id from named))
        and (${hasAllSections} or ${shareLinks.rights} -> 'sectionIds' ? section.id::text)
    )
    select inside.share_id as "shareId", (array_agg(inside.id))[1:${MOST_OWED_IDS}] as "itemIds"
    from inside left join ${grants} on ${grants.shareId} = inside.share_id and item_id = inside.id
      and ${grants.shareId} = any(array(select share_id from named))
    where item_id is null or (ordered and position is null)
    group by inside.share_id`);
  return new Map(rows.map(({ shareId, itemIds }) => [shareId, itemIds]));
}

type Settled = typeof settledGrants.$inferSelect;

/** The shares that were owed keys then, or whose link, gallery or contents have changed since. */
async function sharesToCheck(
  db: Database,
  { workspaceId, changeNumber, rowNumber, owedShareIds }: Settled,
): Promise<string[]> {
  const changedRows = (kind: RowKind): SQL => sql`select row_id from ${rowChanges}
    where workspace_id = ${workspaceId} and number > ${rowNumber} and kind = ${kind}`;
  const isChanged = sql`workspace_id = ${workspaceId} and change_number > ${changeNumber}`;
  const targets = sql`
    with recursive changed as (
      select id, folder_id as parent_id from ${files} where ${isChanged}
      union
      select id, parent_id from ${folders} where ${isChanged}
      union
      select parent_id, (select above.parent_id from ${folders} above where above.id = changed.parent_id)
      from changed where parent_id is not null
    )
    select id from changed
    union select gallery_id from ${galleryItems} where file_id = any(array(select id from changed))
    union ${changedRows('galleries')}`;
  const { rows } = await db.execute<{ id: string }>(sql`
    ${sharesNaming(workspaceId, targets)}
    union select share_id from ${shareLinks} where id = any(array(${changedRows('links')}))`);
  return [...owedShareIds, ...rows.map(({ id }) => id)];
}

/** Devices ask after every change, so only what changed since the last check is looked at. */
async function newlyOwedItems(
  ctx: Context,
  workspaceId: string,
  isOpen: SQL | undefined,
): Promise<Map<string, string[]>> {
  const { db } = ctx;
  const { latest: rowNumber, forgottenUpTo } = await catchUpLog(ctx, workspaceId);
  const [known] = await db
    .select({ changeNumber: workspaces.changeNumber, settled: settledGrants })
    .from(workspaces)
    .leftJoin(settledGrants, eq(settledGrants.workspaceId, workspaces.id))
    .where(eq(workspaces.id, workspaceId));
  if (!known) throw notFound('workspace');
  const { changeNumber, settled } = known;
  const isInLog = settled && settled.rowNumber >= forgottenUpTo;
  const mayBeOwed = isInLog ? isAnyOf(shares.id, await sharesToCheck(db, settled)) : undefined;

  const owed = await owedItems(db, workspaceId, and(isOpen, mayBeOwed));
  const reached = { changeNumber, rowNumber, owedShareIds: [...owed.keys()] };
  await db
    .insert(settledGrants)
    .values({ workspaceId, ...reached })
    .onConflictDoUpdate({ target: settledGrants.workspaceId, set: reached });
  return owed;
}

export async function owedGrants(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<EndpointOutput<typeof listOwedGrants>> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const isOpen = and(
    eq(shares.workspaceId, workspaceId),
    isDelivery,
    hasWorkingLink(ctx.clock.now()),
  );
  const owed = await newlyOwedItems(ctx, workspaceId, isOpen);
  const lacksBrand = isNull(shares.brandKeyWrapped).mapWith(Boolean);
  const { rows, next } = await readPage({ id: shares.id }, { after, size: SHORT_PAGE }, (slice) =>
    ctx.db
      .select({ ...wrappedShareColumns, lacksBrand })
      .from(shares)
      .where(and(isOpen, or(lacksBrand, isAnyOf(shares.id, [...owed.keys()])), slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit)
      .then((found) => found.map((share) => ({ ...share, itemIds: owed.get(share.id) ?? [] }))),
  );
  const brandKeys = await ctx.db.$count(
    workspaceBrandKeys,
    and(
      eq(workspaceBrandKeys.workspaceId, workspaceId),
      isNotNull(workspaceBrandKeys.wrappedStudioKey),
    ),
  );
  return { shares: rows, lacksBrandKey: brandKeys === 0, next };
}

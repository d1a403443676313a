// What clients would lose by a change to the Library, so that a device can ask first.
import {
  MOST_NAMED_LOSSES,
  type Loss,
  type Losses,
  type Removal,
} from '@glassine/core/api/contracts/trash';
import { ascending, groupBy, remembered } from '@glassine/core/lists';
import { intoItself } from '@glassine/core/rules/depth';
import { and, count, eq, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { galleries, galleryItems } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isLive, subtreesOf, wasDeletedWith } from '../library/tree';
import {
  hasWorkingLink,
  isDelivery,
  liveFilesOf,
  liveTargets,
  sharesNaming,
} from '../sharing/conditions';
import { requireRole } from '../workspaces/access';

interface Going {
  folderIds: string[];
  files: { id: string; folderId: string | null; isHeld: boolean }[];
}

type Parents = ReadonlyMap<string, string | null>;

async function findGoing(
  db: Database,
  workspaceId: string,
  { action, ids }: Removal,
): Promise<Going> {
  const isPurge = action === 'purge';
  const inFolders = isPurge
    ? await db
        .select({ id: folders.id })
        .from(folders)
        .where(wasDeletedWith(folders, workspaceId, ids))
    : await subtreesOf(db, workspaceId, ids);
  const folderIds = inFolders.map(({ id }) => id);
  const isGoing = isPurge
    ? wasDeletedWith(files, workspaceId, ids)
    : and(
        isLive(files, workspaceId),
        or(isAnyOf(files.id, ids), isAnyOf(files.folderId, folderIds)),
      );
  const { id, folderId, isHeld } = files;
  return { folderIds, files: await db.select({ id, folderId, isHeld }).from(files).where(isGoing) };
}

async function galleryLosses(db: Database, going: Going): Promise<Loss[]> {
  const isGoing = isAnyOf(
    galleryItems.fileId,
    going.files.map(({ id }) => id),
  );
  const affected = await db
    .select({
      targetId: galleries.id,
      files: count(),
      ends: sql<boolean>`not exists (${liveFilesOf(galleries.id)} and not ${isGoing})`,
    })
    .from(galleryItems)
    .innerJoin(galleries, eq(galleries.id, galleryItems.galleryId))
    .where(and(isGoing, isNotNull(galleries.publishedAt)))
    .groupBy(galleries.id);
  return affected.map((loss) => ({ ...loss, kind: 'gallery', targetCount: 1, links: 0 }));
}

/** These folders and all above them. */
async function parentsOf(db: Database, workspaceId: string, folderIds: string[]): Promise<Parents> {
  const { rows } = await db.execute<{ id: string; parentId: string | null }>(sql`
    with recursive above as (
      select id, parent_id from ${folders}
      where ${isAnyOf(folders.id, folderIds)} and workspace_id = ${workspaceId}
      union
      select parent.id, parent.parent_id from ${folders} parent join above on parent.id = above.parent_id
    )
    select id, parent_id as "parentId" from above`);
  return new Map(rows.map(({ id, parentId }) => [id, parentId]));
}

interface SharedTarget {
  targetIds: string[];
  links: number;
  /** Nothing of it is left once these items are deleted. */
  isUsedUp: boolean;
}

function findTargets(
  ctx: Context,
  workspaceId: string,
  ids: string[],
  goingIds: string[],
): Promise<SharedTarget[]> {
  const named = sharesNaming(workspaceId, sql`select unnest(${sql.param(ids)}::uuid[])`);
  const stays: SQL = not(isAnyOf(sql`live.id`, goingIds));
  return ctx.db
    .select({
      targetIds: shares.targetIds,
      links: count(),
      isUsedUp: sql<boolean>`not exists (select from (${liveTargets}) live where ${stays})`,
    })
    .from(shares)
    .where(
      and(
        sql`${shares.id} in ${named}`,
        isDelivery,
        ne(shares.targetType, 'gallery'),
        hasWorkingLink(ctx.clock.now()),
      ),
    )
    .groupBy(shares.targetIds);
}

/** Gives the function that finds the targets which an item is, or is inside. */
function targetFinder(
  targets: SharedTarget[],
  parents: Parents,
): (id: string) => ReadonlySet<SharedTarget> {
  const naming = new Map<string, SharedTarget[]>();
  for (const target of targets) {
    for (const id of target.targetIds) remembered(naming, id, () => []).push(target);
  }
  const found = new Map<string, ReadonlySet<SharedTarget>>();
  const find = (id: string): ReadonlySet<SharedTarget> =>
    remembered(found, id, () => {
      const parentId = parents.get(id);
      return new Set([...(naming.get(id) ?? []), ...(parentId ? find(parentId) : [])]);
    });
  return find;
}

async function linkLosses(
  ctx: Context,
  workspaceId: string,
  removal: Removal,
  going: Going,
): Promise<Loss[]> {
  const destination = removal.parentId ?? null;
  const inside = [...going.folderIds, ...going.files.map(({ folderId }) => folderId), destination];
  const parents: Parents = new Map([
    ...(await parentsOf(
      ctx.db,
      workspaceId,
      [...new Set(inside)].flatMap((id) => id ?? []),
    )),
    ...going.files.map(({ id, folderId }) => [id, folderId] as const),
  ]);
  const goingIds = [...going.folderIds, ...going.files.map(({ id }) => id)];
  const targets = await findTargets(ctx, workspaceId, [...parents.keys()], goingIds);

  const isMove = removal.action === 'move';
  const before = targetFinder(targets, parents);
  const moved = removal.ids.map((id) => [id, destination] as const);
  const after = targetFinder(isMove ? targets : [], new Map([...parents, ...moved]));
  const lostBy = going.files.flatMap(({ id, isHeld }) =>
    isHeld ? [] : [...before(id)].filter((target) => !after(id).has(target)),
  );
  const lost = groupBy(lostBy, (target) => target);
  return targets
    .map((target): Loss => ({
      kind: 'link',
      targetId: target.targetIds[0] ?? '',
      targetCount: target.targetIds.length,
      links: target.links,
      files: lost.get(target)?.length ?? 0,
      ends: !isMove && target.isUsedUp,
    }))
    .filter(({ files: lostFiles, ends }) => ends || lostFiles > 0);
}

const gravestFirst = (a: Loss, b: Loss): number =>
  Number(b.ends) - Number(a.ends) ||
  b.files - a.files ||
  ascending(a.kind, b.kind) ||
  ascending(a.targetId, b.targetId);

export async function findLosses(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  removal: Removal,
): Promise<Losses> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const going = await findGoing(ctx.db, workspaceId, removal);
  if ([...removal.ids, ...going.folderIds].includes(removal.parentId ?? '')) throw intoItself();
  const all = [
    ...(removal.action === 'move' ? [] : await galleryLosses(ctx.db, going)),
    ...(await linkLosses(ctx, workspaceId, removal, going)),
  ].sort(gravestFirst);
  return { losses: all.slice(0, MOST_NAMED_LOSSES), total: all.length };
}

import {
  MOST_HIDDEN,
  type HiddenForClient,
  type HiddenItem,
  type Hiding,
} from '@glassine/core/api/contracts/audiences';
import { ApiError } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { may } from '@glassine/core/rules/linkRights';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { GalleryPlace } from '../activity/clients';
import { announceChange } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { hiddenItems as hidden } from '../db/schema/audiences';
import { galleryItems, gallerySections } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { visitors } from '../db/schema/visitors';
import { publish } from '../events/publish';
import { announceToGuests } from '../galleries/announce';
import { spend } from '../limits/rateLimit';
import type { Visit } from '../visitors/requireVisitor';
import { isInView } from '../visitors/scope';

const PER_CLIENT = { name: 'hiding', most: 1000, perMs: 10 * MINUTE };

interface Hider {
  id: string;
  isStudio: boolean;
  /** A query for the ids of the photos and sections that they can see. */
  visible: SQL;
}

const idsInView = (visit: Visit): SQL => sql`
  select unnest(array[${galleryItems.id}, ${galleryItems.sectionId}])
  from ${galleryItems} join ${files} on ${files.id} = ${galleryItems.fileId}
  where ${isInView(visit)}`;

async function hide(
  { clock }: Context,
  tx: Database,
  galleryId: string,
  hider: Hider,
  ids: string[],
): Promise<void> {
  await tx.execute(sql`
    insert into ${hidden} (gallery_id, item_id, hider_id, is_studio, hidden_at)
    select ${galleryId}, given, ${hider.id}, ${hider.isStudio}, ${sql.param(clock.now(), hidden.hiddenAt)}
    from unnest(${sql.param(ids)}::uuid[]) as given where given in (${hider.visible})
    on conflict do nothing`);
  if ((await tx.$count(hidden, eq(hidden.galleryId, galleryId))) > MOST_HIDDEN) {
    throw new ApiError(422, 'too_many_hidden', 'No more can be hidden in this gallery.');
  }
}

/**
 * A backup may lack a hidden section, or have its photos elsewhere, so the journal names them. They
 * are split by the first digit of their ids, which keeps the largest section's entries small.
 */
export async function journalHiddenSections(
  tx: Database,
  { id, workspaceId }: GalleryPlace,
): Promise<void> {
  await tx.execute(sql`
    with section as (
      select item_id as id from ${hidden} where gallery_id = ${id}
        and item_id in (select id from ${gallerySections} where gallery_id = ${id})
      union select subject_id from journal where workspace_id = ${workspaceId}
        and kind = 'hiddenSection' and value ->> 'gallery_id' = ${id}
    )
    select write_journal(${workspaceId}, 'hiddenSection', section.id, jsonb_build_object(
      'gallery_id', ${id}::text, 'hiders', hiders, 'photo_ids', array(
        select item.id from ${galleryItems} item
        where cardinality(hiders) > 0 and gallery_id = ${id} and section_id = section.id
          and item.id between rpad(digit, 32, '0')::uuid and rpad(digit, 32, 'f')::uuid
        order by item.id)
    ), ${id} || digit)
    from section, regexp_split_to_table('0123456789abcdef', '') digit, lateral (
      select array(
        select jsonb_build_object('hider_id', hider_id, 'is_studio', is_studio) from ${hidden}
        where gallery_id = ${id} and item_id = section.id
        order by is_studio desc, hidden_at, hider_id limit 10) as hiders
    ) hiding
    order by section.id, digit`);
}

function setHidden(
  ctx: Context,
  gallery: GalleryPlace,
  hider: Hider,
  { ids, hidden: isHiding }: Hiding,
): Promise<void> {
  const mayBeUndone = and(
    eq(hidden.galleryId, gallery.id),
    isAnyOf(hidden.itemId, ids),
    hider.isStudio ? undefined : eq(hidden.hiderId, hider.id),
  );
  return ctx.db.transaction(async (tx) => {
    if (isHiding) await hide(ctx, tx, gallery.id, hider, ids);
    else await tx.delete(hidden).where(mayBeUndone);
    await journalHiddenSections(tx, gallery);
    await publish(tx, `workspace:${gallery.workspaceId}`, { kind: 'journal' });
    await announceToGuests(tx, gallery.id);
    await announceChange(tx, gallery.workspaceId, gallery.id);
  });
}

export function setHiddenAsStudio(
  ctx: Context,
  gallery: GalleryPlace,
  userId: string,
  hiding: Hiding,
): Promise<void> {
  const visible = sql`
    select id from ${galleryItems} where gallery_id = ${gallery.id}
    union all select id from ${gallerySections} where gallery_id = ${gallery.id}`;
  return setHidden(ctx, gallery, { id: userId, isStudio: true, visible }, hiding);
}

export const hiddenForStudio = (db: Database, galleryId: string): Promise<HiddenItem[]> =>
  db
    .select({
      id: hidden.itemId,
      hiddenBy: sql<string>`coalesce(${users.displayName}, ${visitors.label}, ${visitors.email}, '')`,
      isStudio: hidden.isStudio,
      hiddenAt: hidden.hiddenAt,
    })
    .from(hidden)
    .leftJoin(users, and(hidden.isStudio, eq(users.id, hidden.hiderId)))
    .leftJoin(visitors, eq(visitors.id, hidden.hiderId))
    .where(eq(hidden.galleryId, galleryId))
    .orderBy(hidden.hiddenAt)
    .limit(MOST_HIDDEN);

function requireHiding({ rights }: Visit): void {
  if (!may(rights, 'hiding')) {
    throw new ApiError(403, 'hiding_off', 'This link can’t hide photos from guests.');
  }
}

export async function hiddenForClient(db: Database, visit: Visit): Promise<HiddenForClient> {
  requireHiding(visit);
  const mayUnhide = sql<boolean>`every(${eq(hidden.hiderId, visit.visitor.id)})`;
  const items = await db
    .select({ id: hidden.itemId, mayUnhide })
    .from(hidden)
    .where(
      and(eq(hidden.galleryId, visit.targetId), sql`${hidden.itemId} in (${idsInView(visit)})`),
    )
    .groupBy(hidden.itemId);
  return { items };
}

/** A client's link may be forwarded, so they can take back only what they hid themselves. */
export async function setHiddenAsClient(
  ctx: Context,
  visit: Visit,
  hiding: Hiding,
): Promise<HiddenForClient> {
  const { targetId: id, workspaceId, visitor } = visit;
  requireHiding(visit);
  await spend(ctx, PER_CLIENT, visitor.id);
  const hider = { id: visitor.id, isStudio: false, visible: idsInView(visit) };
  await setHidden(ctx, { id, workspaceId }, hider, hiding);
  return hiddenForClient(ctx.db, visit);
}

/** For two visitors who proved the same address. */
export async function mergeHiders(tx: Database, fromId: string, intoId: string): Promise<void> {
  await tx.execute(sql`
    with moved as (delete from ${hidden} where hider_id = ${fromId} returning *)
    insert into ${hidden} (gallery_id, item_id, hider_id, is_studio, hidden_at)
    select gallery_id, item_id, ${intoId}, is_studio, hidden_at from moved
    on conflict do nothing`);
}

/**
 * A photo that leaves a hidden section stays hidden, or tidying a gallery would show it to guests.
 * Call it before a save. `given` is a table of the `id` and `section_id` of each photo afterwards.
 */
export async function keepHidden(tx: Database, galleryId: string, given: SQL): Promise<void> {
  await tx.execute(sql`
    insert into ${hidden} (gallery_id, item_id, hider_id, is_studio, hidden_at)
    select item.gallery_id, item.id, hider_id, is_studio, hidden_at
    from ${galleryItems} item
    join ${hidden} section on section.gallery_id = item.gallery_id and item_id = item.section_id
    where item.gallery_id = ${galleryId} and not exists (
      select from ${given} where given.id = item.id and given.section_id = item.section_id)
    on conflict do nothing`);
}

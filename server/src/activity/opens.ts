import type { ActivityKind } from '@glassine/core/rules/activityKinds';
import type { LinkOpen } from '@glassine/core/api/contracts/activity';
import { notFound } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { isForGuests } from '@glassine/core/rules/linkRights';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { SHORT_PAGE, readPage } from '../db/paging';
import { activityEntries } from '../db/schema/activity';
import { linkOpens, visitors } from '../db/schema/visitors';
import { takeRoomForTraces } from '../limits/recordRoom';
import { announceLink } from '../sharing/announce';
import type { Visit } from '../visitors/requireVisitor';
import { isOwnVisit } from './ownerMarker';
import { announceEntries, recordActivity } from './recordActivity';
import { nameOf } from './saveAction';

/** Reloading within this time is the same open. */
const SAME_OPEN_MS = 30 * MINUTE;

// File and signature requests report what matters about them in their own words.
const FEED_KIND: Partial<Record<Visit['targetType'], ActivityKind>> = {
  gallery: 'galleryOpened',
  file: 'linkOpened',
  folder: 'linkOpened',
  list: 'linkOpened',
};

export async function saveOpen(
  ctx: Context,
  visit: Visit,
  marker: string | null,
  ip: string,
): Promise<void> {
  const { linkId, workspaceId, visitor } = visit;
  const openedAt = ctx.clock.now();
  const isOwnerOpen = await isOwnVisit(ctx, visit, marker);
  const isRepeat = and(
    eq(linkOpens.linkId, linkId),
    eq(linkOpens.visitorId, visitor.id),
    gt(linkOpens.openedAt, openedAt - SAME_OPEN_MS),
  );
  if (visit.isPreview || (await ctx.db.$count(linkOpens, isRepeat)) > 0) return;
  if (!(await takeRoomForTraces(ctx, { ...visit, visitorId: visitor.id, ip }))) return;

  await ctx.db.transaction(async (tx) => {
    const open = { linkId, visitorId: visitor.id, openedAt, isOwnerOpen };
    const { id } = onlyRow(await tx.insert(linkOpens).values(open).returning());
    await announceLink(tx, linkId);
    const kind = FEED_KIND[visit.targetType];
    // A crowd's opens would bury the feed. The link's own screen lists them.
    if (isOwnerOpen || !kind || isForGuests(visit.rights)) return;
    const subjectId = kind === 'galleryOpened' ? visit.targetId : linkId;
    await recordActivity(ctx, tx, {
      id,
      kind,
      workspaceId,
      subjectId,
      visitorId: visitor.id,
      linkId,
      actor: nameOf(visitor),
    });
  });
}

export async function findOpens(
  db: Database,
  linkId: string,
  after: string | undefined,
): Promise<{ opens: LinkOpen[]; next: string | null }> {
  const { id, openedAt, isOwnerOpen } = linkOpens;
  const visitor = sql<string>`coalesce(${visitors.label}, ${visitors.email}, '')`;
  const { rows, next } = await readPage<LinkOpen>(
    { by: { column: openedAt, of: (open) => open.openedAt }, id },
    { after, size: SHORT_PAGE },
    ({ where, orderBy, limit }) =>
      db
        .select({ id, openedAt, isOwnerOpen, visitor })
        .from(linkOpens)
        .innerJoin(visitors, eq(visitors.id, linkOpens.visitorId))
        .where(and(eq(linkOpens.linkId, linkId), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { opens: rows, next };
}

export async function claimOpen(db: Database, link: { id: string }, openId: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(linkOpens)
      .set({ isOwnerOpen: true })
      .where(and(eq(linkOpens.id, openId), eq(linkOpens.linkId, link.id)));
    if (!rowCount) throw notFound('open');
    await announceEntries(tx, eq(activityEntries.id, openId));
    await tx.delete(activityEntries).where(eq(activityEntries.id, openId));
    await announceLink(tx, link.id);
  });
}

import type { Link, LinkVisitor } from '@glassine/core/api/contracts/sharing';
import { and, desc, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { SHORT_PAGE, readPage, type Slice } from '../db/paging';
import { guestLinks } from '../db/schema/audiences';
import { shareLinks, shares } from '../db/schema/sharing';
import { linkDownloads, linkOpens, visitors } from '../db/schema/visitors';
import type { Reader, RowSource } from '../sync/rowSource';
import { requireLink } from './access';
import { hasEnded, isAttachedTo, isDelivery } from './conditions';
import { countDownloads } from './downloadCounts';

const isClientOpen = not(linkOpens.isOwnerOpen);

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function findLinks(ctx: Context, { workspaceId }: Reader, slice: Slice): Promise<Link[]> {
  const lastOpen = ctx.db
    .select({ openedAt: linkOpens.openedAt, visitorId: linkOpens.visitorId })
    .from(linkOpens)
    .where(and(eq(linkOpens.linkId, shareLinks.id), isClientOpen))
    .orderBy(desc(linkOpens.openedAt))
    .limit(1)
    .as('last_open');
  const links = await ctx.db
    .select({
      ...getTableColumns(shareLinks),
      targetType: sql<Link['targetType']>`${shares.targetType}`,
      firstTargetId: sql<string>`${shares.targetIds}[1]`,
      targetCount: sql<number>`cardinality(${shares.targetIds})`,
      hasPasscode: sql<boolean>`${shareLinks.passcodeHash} is not null`,
      guestLinkId: sql<string | null>`(
        select ${guestLinks.guestLinkId} from ${guestLinks} where ${isAttachedTo(shareLinks.id)})`,
      isEnded: hasEnded,
      keptName: shares.keptName,
      lastOpenedAt: lastOpen.openedAt,
      lastOpenedBy: sql<string | null>`coalesce(${visitors.label}, ${visitors.email})`,
    })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .leftJoinLateral(lastOpen, sql`true`)
    .leftJoin(visitors, eq(visitors.id, lastOpen.visitorId))
    .where(
      and(
        eq(shareLinks.workspaceId, workspaceId),
        isDelivery,
        not(shareLinks.isPreview),
        slice.where,
      ),
    )
    .orderBy(...slice.orderBy)
    .limit(slice.limit);
  const counts = await countDownloads(
    ctx.db,
    'linkId',
    isAnyOf(linkDownloads.linkId, idsOf(links)),
  );
  return links.map((link) => ({ ...link, downloadCount: counts.get(link.id) ?? 0 }));
}

export const linkRows: RowSource<'links'> = {
  kind: 'links',
  order: { by: { column: shareLinks.createdAt, of: (row) => row.createdAt }, id: shareLinks.id },
  find: findLinks,
};

/** Each visitor is found by their latest open, so that a page costs the same however many came. */
async function findVisitors(db: Database, linkId: string, slice: Slice): Promise<LinkVisitor[]> {
  const theirOpens = sql`from ${linkOpens} other
    where other.visitor_id = ${linkOpens.visitorId} and other.link_id = ${linkId} and not other.is_owner_open`;
  const isLatest = sql`not exists (
    select ${theirOpens} and (other.opened_at, other.id) > (${linkOpens.openedAt}, ${linkOpens.id}))`;
  const found = await db
    .select({
      id: visitors.id,
      label: visitors.label,
      email: visitors.email,
      openCount: sql`(select count(*) ${theirOpens})`.mapWith(Number),
      lastOpenedAt: linkOpens.openedAt,
    })
    .from(linkOpens)
    .innerJoin(visitors, eq(visitors.id, linkOpens.visitorId))
    .where(and(eq(linkOpens.linkId, linkId), isClientOpen, isLatest, slice.where))
    .orderBy(...slice.orderBy)
    .limit(slice.limit);
  const isTheirs = and(
    eq(linkDownloads.linkId, linkId),
    isAnyOf(linkDownloads.visitorId, idsOf(found)),
  );
  const counts = await countDownloads(db, 'visitorId', isTheirs);
  return found.map((visitor) => ({ ...visitor, downloadCount: counts.get(visitor.id) ?? 0 }));
}

export async function linkVisitors(
  { db }: Context,
  caller: Caller,
  linkId: string,
  after: string | undefined,
): Promise<{ visitors: LinkVisitor[]; next: string | null }> {
  await requireLink(db, caller, linkId, 'viewer');
  const { rows, next } = await readPage<LinkVisitor>(
    { by: { column: linkOpens.openedAt, of: (row) => row.lastOpenedAt }, id: linkOpens.visitorId },
    { after, size: SHORT_PAGE },
    (slice) => findVisitors(db, linkId, slice),
  );
  return { visitors: rows, next };
}

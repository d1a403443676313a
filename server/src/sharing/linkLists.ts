import type { Link, LinkVisitor } from '@glassine/core/api/contracts/sharing';
import { and, count, desc, eq, getTableColumns, max, not, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Slice } from '../db/paging';
import { shareLinks, shares } from '../db/schema/sharing';
import { linkDownloads, linkOpens, visitors } from '../db/schema/visitors';
import type { Reader, RowSource } from '../sync/rowSource';
import { requireLink } from './access';
import { isDelivery } from './conditions';

const MOST_VISITORS = 500;

const isClientOpen = not(linkOpens.isOwnerOpen);

/** Files downloaded, leaving out anyone whose only opens were the owner's. */
function downloadCount(only: SQL | undefined): SQL<number> {
  const theirOpens = and(
    eq(linkOpens.linkId, linkDownloads.linkId),
    eq(linkOpens.visitorId, linkDownloads.visitorId),
  );
  return sql`(
    select coalesce(sum(${linkDownloads.fileCount}), 0) from ${linkDownloads}
    where ${only}
      and (select bool_or(${isClientOpen}) from ${linkOpens} where ${theirOpens}) is not false
  )`.mapWith(Number);
}

function findLinks(ctx: Context, { workspaceId }: Reader, slice: Slice): Promise<Link[]> {
  const lastOpen = ctx.db
    .select({ openedAt: linkOpens.openedAt, visitorId: linkOpens.visitorId })
    .from(linkOpens)
    .where(and(eq(linkOpens.linkId, shareLinks.id), isClientOpen))
    .orderBy(desc(linkOpens.openedAt))
    .limit(1)
    .as('last_open');
  return ctx.db
    .select({
      ...getTableColumns(shareLinks),
      targetType: sql<Link['targetType']>`${shares.targetType}`,
      firstTargetId: sql<string>`${shares.targetIds}[1]`,
      targetCount: sql<number>`cardinality(${shares.targetIds})`,
      hasPasscode: sql<boolean>`${shareLinks.passcodeHash} is not null`,
      lastOpenedAt: lastOpen.openedAt,
      lastOpenedBy: sql<string | null>`coalesce(${visitors.label}, ${visitors.email})`,
      downloadCount: downloadCount(eq(linkDownloads.linkId, shareLinks.id)),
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
}

export const linkRows: RowSource<'links'> = {
  kind: 'links',
  order: { by: { column: shareLinks.createdAt, of: (row) => row.createdAt }, id: shareLinks.id },
  find: findLinks,
};

export async function linkVisitors(
  ctx: Context,
  caller: Caller,
  linkId: string,
): Promise<LinkVisitor[]> {
  await requireLink(ctx.db, caller, linkId, 'viewer');
  const lastOpenedAt = sql`${max(linkOpens.openedAt)}`.mapWith(linkOpens.openedAt);
  return ctx.db
    .select({
      id: visitors.id,
      label: visitors.label,
      email: visitors.email,
      openCount: count(),
      lastOpenedAt,
      downloadCount: downloadCount(
        and(eq(linkDownloads.linkId, linkId), eq(linkDownloads.visitorId, visitors.id)),
      ),
    })
    .from(linkOpens)
    .innerJoin(visitors, eq(visitors.id, linkOpens.visitorId))
    .where(and(eq(linkOpens.linkId, linkId), isClientOpen))
    .groupBy(visitors.id)
    .orderBy(desc(lastOpenedAt))
    .limit(MOST_VISITORS);
}

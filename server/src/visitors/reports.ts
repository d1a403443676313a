import { HOUR } from '@glassine/core/clock';
import { downloadsOff, mayDownload } from '@glassine/core/rules/linkRights';
import { eq, inArray } from 'drizzle-orm';
import { announceEntries } from '../activity/recordActivity';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityEntries } from '../db/schema/activity';
import { shareLinks } from '../db/schema/sharing';
import { linkDownloads, linkOpens, visitorSessions, visitors } from '../db/schema/visitors';
import { spend } from '../limits/rateLimit';
import { announceLink, announceLinks } from '../sharing/announce';
import type { Visitor } from './linkHolder';
import type { Visit } from './requireVisitor';

const REPORTS = { name: 'visitorReports', most: 2000, perMs: HOUR };

/** Announces the rows that give this visitor's name or address. */
export async function announceVisitor(tx: Database, visitorId: string): Promise<void> {
  const used = tx
    .select({ id: visitorSessions.linkId })
    .from(visitorSessions)
    .where(eq(visitorSessions.visitorId, visitorId))
    .union(
      tx.select({ id: linkOpens.linkId }).from(linkOpens).where(eq(linkOpens.visitorId, visitorId)),
    );
  await announceLinks(tx, inArray(shareLinks.id, used));
  await announceEntries(tx, eq(activityEntries.visitorId, visitorId));
}

export async function saveLabel(ctx: Context, { visitor }: Visit, label: string): Promise<Visitor> {
  await spend(ctx, REPORTS, visitor.id);
  await ctx.db.transaction(async (tx) => {
    await tx.update(visitors).set({ label }).where(eq(visitors.id, visitor.id));
    await announceVisitor(tx, visitor.id);
  });
  return { ...visitor, label };
}

/** The page reports a download, since only it knows that one finished and was no mere viewing. */
export async function saveDownload(ctx: Context, visit: Visit, fileCount: number): Promise<void> {
  if (!mayDownload(visit.rights, 'web')) throw downloadsOff();
  const { linkId, visitor } = visit;
  await spend(ctx, REPORTS, visitor.id);
  await ctx.db.transaction(async (tx) => {
    await tx
      .insert(linkDownloads)
      .values({ linkId, visitorId: visitor.id, fileCount, downloadedAt: ctx.clock.now() });
    await announceLink(tx, linkId);
  });
}

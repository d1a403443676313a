import { HOUR } from '@glassine/core/clock';
import { downloadsOff, mayDownload } from '@glassine/core/rules/linkRights';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { announceChange, announceEntries } from '../activity/recordActivity';
import { announceToPages } from '../choosing/scope';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { activityEntries, clientActions as actions } from '../db/schema/activity';
import { shareLinks } from '../db/schema/sharing';
import { linkDownloads, linkOpens, visitorSessions, visitors } from '../db/schema/visitors';
import { publish } from '../events/publish';
import { spend } from '../limits/rateLimit';
import { takeRoomForTraces } from '../limits/recordRoom';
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

/** Also tells the open screens, the studio's and other clients', that show it beside what they did. */
export async function announceName(
  tx: Database,
  { workspaceId, targetId }: Pick<Visit, 'workspaceId' | 'targetId'>,
  visitorId: string,
): Promise<void> {
  await announceVisitor(tx, visitorId);
  const deeds = await tx
    .selectDistinct({ isShared: sql<boolean>`${actions.sharedOn} is not null` })
    .from(actions)
    .where(and(eq(actions.visitorId, visitorId), not(actions.isGuest)));
  if (deeds.length > 0) await announceChange(tx, workspaceId, targetId);
  if (deeds.some(({ isShared }) => isShared)) await announceToPages(tx, targetId);
}

export async function saveLabel(ctx: Context, visit: Visit, label: string): Promise<Visitor> {
  const { visitor } = visit;
  await spend(ctx, REPORTS, visitor.id);
  await ctx.db.transaction(async (tx) => {
    await tx.update(visitors).set({ label }).where(eq(visitors.id, visitor.id));
    await announceName(tx, visit, visitor.id);
    if (visitor.label) await publish(tx, `visitor:${visitor.id}`, { kind: 'renamed' });
  });
  return { ...visitor, label };
}

/** The page reports a download, since only it knows that one finished and was no mere viewing. */
export async function saveDownload(
  ctx: Context,
  visit: Visit,
  fileCount: number,
  ip: string,
): Promise<void> {
  if (!mayDownload(visit.rights, 'web')) throw downloadsOff();
  const { linkId, visitor } = visit;
  await spend(ctx, REPORTS, visitor.id);
  if (!(await takeRoomForTraces(ctx, { ...visit, visitorId: visitor.id, ip }))) return;
  await ctx.db.transaction(async (tx) => {
    await tx
      .insert(linkDownloads)
      .values({ linkId, visitorId: visitor.id, fileCount, downloadedAt: ctx.clock.now() });
    await announceLink(tx, linkId);
  });
}

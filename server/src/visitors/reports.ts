import { HOUR } from '@glassine/core/clock';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { linkDownloads, visitors } from '../db/schema/visitors';
import { spend } from '../limits/rateLimit';
import { announceLinks } from '../sharing/announce';
import type { Visitor } from './arrival';
import { refusal } from './refusals';
import type { Visit } from './requireVisitor';

const REPORTS = { name: 'visitorReports', most: 2000, perMs: HOUR };

export async function saveLabel(
  ctx: Context,
  { visitor, workspaceId }: Visit,
  label: string,
): Promise<Visitor> {
  await spend(ctx, REPORTS, visitor.id);
  await ctx.db.update(visitors).set({ label }).where(eq(visitors.id, visitor.id));
  await announceLinks(ctx.db, workspaceId);
  return { ...visitor, label };
}

/** The page reports a download, since only it knows that one finished and was no mere viewing. */
export async function saveDownload(ctx: Context, visit: Visit, fileCount: number): Promise<void> {
  if (visit.rights.downloads === 'none') throw refusal('downloads_off');
  const { linkId, visitor, workspaceId } = visit;
  await spend(ctx, REPORTS, visitor.id);
  await ctx.db
    .insert(linkDownloads)
    .values({ linkId, visitorId: visitor.id, fileCount, downloadedAt: ctx.clock.now() });
  await announceLinks(ctx.db, workspaceId);
}

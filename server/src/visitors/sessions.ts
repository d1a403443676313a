import { SECOND } from '@glassine/core/clock';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { visitorSessions, visitors } from '../db/schema/visitors';
import { takeTurn } from '../db/takeTurn';
import { networkOf } from '../limits/network';
import { spend } from '../limits/rateLimit';
import { requireRoomForVisitor } from '../limits/recordRoom';
import { visitorColumns, type LinkHolder, type Visitor } from './linkHolder';

/** A venue's Wi-Fi is one network. */
const NEW_SESSIONS = { name: 'newBrowsers', most: 5000, oneMoreEveryMs: 2 * SECOND };

export const isSessionOf = ({ sessionHash, link }: LinkHolder): SQL | undefined =>
  and(eq(visitorSessions.tokenHash, sessionHash), eq(visitorSessions.linkId, link.id));

/** Who this browser is on this link, or failing that on another link to the same target. */
export async function knownVisitor(
  db: Database,
  { sessionHash, link }: LinkHolder,
): Promise<Visitor | undefined> {
  const [visitor] = await db
    .select(visitorColumns)
    .from(visitorSessions)
    .innerJoin(visitors, eq(visitors.id, visitorSessions.visitorId))
    .where(eq(visitorSessions.tokenHash, sessionHash))
    .orderBy(desc(eq(visitorSessions.linkId, link.id)), desc(visitorSessions.createdAt))
    .limit(1);
  return visitor;
}

/** Gives a browser its session on a link. A session alone passes no gate. */
export async function ensureSession(ctx: Context, holder: LinkHolder): Promise<Visitor> {
  if (holder.visitor) return holder.visitor;
  const { link, sessionHash, ip } = holder;
  const { workspaceId, targetId } = link;
  const createdAt = ctx.clock.now();
  await spend(ctx, NEW_SESSIONS, `${link.id}:${networkOf(ip)}`);
  await requireRoomForVisitor(ctx, holder);

  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, sessionHash);
    const visitor =
      (await knownVisitor(tx, holder)) ??
      onlyRow(
        await tx
          .insert(visitors)
          .values({ workspaceId, targetId, createdAt })
          .returning(visitorColumns),
      );
    await tx
      .insert(visitorSessions)
      .values({ tokenHash: sessionHash, linkId: link.id, visitorId: visitor.id, createdAt })
      .onConflictDoNothing();
    return visitor;
  });
}

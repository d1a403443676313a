import type { Dismissal } from '@glassine/core/api/contracts/clients';
import { DAY } from '@glassine/core/clock';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { dismissals } from '../db/schema/clients';
import { takeTurn } from '../db/takeTurn';
import { spend } from '../limits/rateLimit';
import { announce } from '../sync/changeLog';
import type { RowSource } from '../sync/rowSource';
import { requireRole } from '../workspaces/access';

/** Ten for each gallery that a workspace can have. Past it, the oldest are forgotten. */
const MOST_DISMISSALS = 20_000;
/** One that is forgotten still leaves a row in the feed. */
const DISMISSING = { name: 'dismissals', most: 2 * MOST_DISMISSALS, perMs: DAY };

export const dismissalRows: RowSource<'dismissals'> = {
  kind: 'dismissals',
  order: { id: dismissals.id },
  find: ({ db }, { workspaceId }, { where, orderBy, limit }) =>
    db
      .select()
      .from(dismissals)
      .where(and(eq(dismissals.workspaceId, workspaceId), where))
      .orderBy(...orderBy)
      .limit(limit),
};

export async function saveDismissals(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  given: Dismissal[],
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const rows = [...new Map(given.map((one) => [one.id, { ...one, workspaceId }])).values()];
  const isHere = eq(dismissals.workspaceId, workspaceId);
  await spend(ctx, DISMISSING, caller.userId, rows.length);
  await ctx.db.transaction(async (tx) => {
    await takeTurn(tx, `dismissals in ${workspaceId}`);
    await tx
      .insert(dismissals)
      .values(rows)
      .onConflictDoUpdate({
        target: [dismissals.workspaceId, dismissals.id],
        set: { upTo: sql`excluded.up_to` },
      });
    const oldest = tx
      .select({ id: dismissals.id })
      .from(dismissals)
      .where(isHere)
      .orderBy(desc(dismissals.upTo))
      .offset(MOST_DISMISSALS);
    const forgotten = await tx
      .delete(dismissals)
      .where(and(isHere, inArray(dismissals.id, oldest)))
      .returning();
    await announce(tx, 'dismissals', [...rows, ...forgotten]);
  });
}

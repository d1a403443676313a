// A number drawn by a writer can commit after a higher one, which a device would then never see.
// So writers leave unnumbered changes, and readers number those that have committed.
import { DAY } from '@glassine/core/clock';
import type { RowKind } from '@glassine/core/sync/rowKinds';
import { and, eq, lt, lte, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { pendingChanges, rowChanges } from '../db/schema/sync';
import { workspaces } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { publish } from '../events/publish';
import { NIGHTLY, defineJob } from '../jobs/job';
import { TOMBSTONE_DAYS } from '../trash/forgetTombstones';

export interface ChangedRow {
  workspaceId: string;
  id: string;
  privateTo?: string | null;
}

type RowOfKind = ChangedRow & { kind: RowKind };

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** For a row that only the owner and the member who made it see. That member's account may be gone. */
export const forItsMaker = (row: ChangedRow & { createdBy: string | null }): ChangedRow => ({
  ...row,
  privateTo: row.createdBy ?? NOBODY,
});

/**
 * Tells devices that rows were made, changed or deleted. Call it in the transaction of any write
 * that alters what a row's list gives. It takes no lock, so guests' writes may call it too.
 */
export function announce(
  tx: Database,
  kind: RowKind,
  changed: ChangedRow | readonly ChangedRow[],
): Promise<void> {
  const rows = [changed].flat().map((row) => ({ ...row, kind }));
  return announceRows(tx, rows);
}

/** Like `announce`, for rows of several kinds at once. */
export async function announceRows(tx: Database, rows: readonly RowOfKind[]): Promise<void> {
  if (rows.length === 0) return;
  const each = (name: keyof RowOfKind): unknown => sql.param(rows.map((row) => row[name] ?? null));
  await tx.execute(sql`
    insert into ${pendingChanges} (kind, workspace_id, row_id, private_to)
    select distinct * from unnest(${each('kind')}::text[], ${each('workspaceId')}::uuid[],
      ${each('id')}::uuid[], ${each('privateTo')}::uuid[])`);
  for (const workspaceId of new Set(rows.map((row) => row.workspaceId))) {
    await publish(tx, `workspace:${workspaceId}`, { kind: 'rows', workspaceId });
  }
}

async function numberPending({ db, clock }: Context, workspaceId: string): Promise<void> {
  const isOurs = eq(pendingChanges.workspaceId, workspaceId);
  if ((await db.select().from(pendingChanges).where(isOurs).limit(1)).length === 0) return;
  await db.transaction(async (tx) => {
    await takeTurn(tx, `changes in ${workspaceId}`);
    await tx.execute(sql`
      with taken as (delete from ${pendingChanges} where ${isOurs} returning *)
      insert into ${rowChanges} (workspace_id, kind, row_id, private_to, numbered_at)
      select distinct on (kind, row_id) workspace_id, kind, row_id, private_to,
        ${sql.param(clock.now(), rowChanges.numberedAt)}::timestamptz
      from taken
      on conflict (workspace_id, kind, row_id) do update
      set (number, private_to, numbered_at) = (excluded.number, excluded.private_to, excluded.numbered_at)`);
  });
}

export interface LogBounds {
  /** Changes up to this number are no longer in the log. */
  forgottenUpTo: number;
  /** Whatever committed before the call has this number or a lower one, and nothing later will. */
  latest: number;
}

export async function catchUpLog(ctx: Context, workspaceId: string): Promise<LogBounds> {
  await numberPending(ctx, workspaceId);
  const highest = ctx.db
    .select({ number: max(rowChanges.number) })
    .from(rowChanges)
    .where(eq(rowChanges.workspaceId, workspaceId));
  const forgottenUpTo = workspaces.rowsForgottenUpTo;
  const [bounds] = await ctx.db
    .select({ forgottenUpTo, latest: sql`greatest(${forgottenUpTo}, ${highest})`.mapWith(Number) })
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId));
  return bounds ?? { forgottenUpTo: 0, latest: 0 };
}

/** Also numbers what no device has asked for, which folds a row's many changes into one. */
export const forgetRowChanges = defineJob({
  name: 'forgetRowChanges',
  schedule: NIGHTLY,
  async run(ctx) {
    const { db, clock } = ctx;
    const behind = await db.selectDistinct({ id: pendingChanges.workspaceId }).from(pendingChanges);
    for (const { id } of behind) await numberPending(ctx, id);

    const due = await db
      .select({ id: rowChanges.workspaceId, upTo: sql`max(${rowChanges.number})`.mapWith(Number) })
      .from(rowChanges)
      .where(lt(rowChanges.numberedAt, clock.now() - TOMBSTONE_DAYS * DAY))
      .groupBy(rowChanges.workspaceId);
    for (const { id, upTo } of due) {
      await db
        .update(workspaces)
        .set({ rowsForgottenUpTo: sql`greatest(${workspaces.rowsForgottenUpTo}, ${upTo})` })
        .where(eq(workspaces.id, id));
      await db
        .delete(rowChanges)
        .where(and(eq(rowChanges.workspaceId, id), lte(rowChanges.number, upTo)));
    }
  },
});

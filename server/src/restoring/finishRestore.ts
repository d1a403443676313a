import { and, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { installation } from '../db/schema/operations';
import { shareLinks } from '../db/schema/sharing';
import { memberships, workspaces } from '../db/schema/workspaces';
import { defineJob, enqueue } from '../jobs/job';
import { takeTurn } from '../db/takeTurn';
import { sendLetter } from '../mail/sendLetter';
import { ownersToTell } from './pause';

/**
 * Devices have seen changes that the backup lacks, so each must load everything afresh. The numbers
 * jump by the time, which keeps them rising when one backup is restored twice.
 */
async function outdateDevices(tx: Database, now: number): Promise<void> {
  await tx.execute(
    sql`select setval('row_changes_number_seq', nextval('row_changes_number_seq') + ${now})`,
  );
  const ahead = sql`${workspaces.changeNumber} + ${now}`;
  await tx.update(workspaces).set({
    changeNumber: ahead,
    forgottenUpTo: ahead,
    rowsForgottenUpTo: sql`currval('row_changes_number_seq')`,
    restoredKeyVersion: sql`greatest(${workspaces.restoredKeyVersion}, ${workspaces.keyVersion})`,
  });
}

async function tellOwners(ctx: Context, tx: Database): Promise<void> {
  for (const { email } of await ownersToTell(tx, ctx.clock.now())) {
    await enqueue(tx, sendLetter, {
      to: email,
      subject: 'Your Glassine links are paused',
      heading: 'Resume your links and team',
      paragraphs: [
        'Glassine has been restored from a backup, so your latest work may be missing. Your links and your team are paused until you have looked them over.',
        'Use the device that you last worked on. It remembers what you had revoked, removed or hidden, and puts that right first.',
      ],
      button: { label: 'Review and resume', url: `${ctx.settings.publicUrl}/settings/resume` },
    });
  }
}

/** Does nothing unless `afterRestore.sql` has left its mark. A server runs it before it listens. */
export const finishRestore = defineJob({
  name: 'finishRestore',
  run: (ctx) =>
    ctx.db.transaction(async (tx) => {
      await takeTurn(tx, 'restore');
      const isMark = sql`schemaname = current_schema() and tablename = 'restore_unfinished'`;
      if (!(await tx.$count(sql`pg_tables`, isMark))) return;
      const now = ctx.clock.now();
      await outdateDevices(tx, now);
      await tx.update(shareLinks).set({ isPaused: true }).where(isNull(shareLinks.revokedAt));
      await tx
        .update(memberships)
        .set({ isPaused: true })
        .where(and(ne(memberships.role, 'owner'), isNull(memberships.removedAt)));
      await tx.update(installation).set({ restoredAt: now });
      await tellOwners(ctx, tx);
      await tx.execute(sql`drop table restore_unfinished`);
      ctx.log.warn('restored from a backup: links and members wait for their owners');
    }),
});

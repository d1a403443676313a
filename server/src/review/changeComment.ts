import { DAY } from '@glassine/core/clock';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { actionsBy } from '../activity/picks';
import { announceEntries, tellMembers, withdraw } from '../activity/recordActivity';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import {
  activityEntries as entries,
  clientActions as actions,
  unreadActivity,
} from '../db/schema/activity';
import { pushes } from '../db/schema/notifications';
import { deletedComments } from '../db/schema/review';
import { defineJob, NIGHTLY } from '../jobs/job';
import type { Visit } from '../visitors/requireVisitor';
import { linkCarrying } from './threads';

/** An undo can wait this long in a browser that has lost its signal. */
const KEPT_MS = 7 * DAY;

const ownComment = ({ visitor }: Visit, id: string): SQL | undefined =>
  and(actionsBy(visitor.id, 'comment'), eq(actions.id, id), isNull(actions.repliedBy));

const unreadMarks = (tx: Database, id: string): Promise<(typeof unreadActivity.$inferSelect)[]> =>
  tx.select().from(unreadActivity).where(eq(unreadActivity.entryId, id));

/** Members who had read it are told afresh. The others have it waiting already. */
export async function editComment(
  ctx: Context,
  tx: Database,
  visit: Visit,
  { commentId: id, bodyEnc }: { commentId: string; bodyEnc: string },
): Promise<void> {
  const now = ctx.clock.now();
  const [edited] = await tx
    .update(actions)
    .set({ bodyEnc, editedAt: now, resolvedAt: null })
    .where(ownComment(visit, id))
    .returning({ seenAt: actions.seenAt });
  if (!edited) return;
  if (edited.seenAt === null) return announceEntries(tx, eq(entries.id, id));

  const entry = await tx
    .update(entries)
    .set({ kind: 'commentEdited', updatedAt: now })
    .where(eq(entries.id, id))
    .returning()
    .then(onlyRow);
  // With the first push forgotten, this one sounds.
  await tx.delete(pushes).where(and(eq(pushes.entryId, id), isNull(pushes.dueAt)));
  const yetToRead = (await unreadMarks(tx, id)).map(({ userId }) => userId);
  await tellMembers(ctx, tx, entry, [id], yetToRead);
}

export async function deleteComment(
  ctx: Context,
  tx: Database,
  visit: Visit,
  { commentId: id, pin }: { commentId: string; pin?: number },
): Promise<void> {
  const [comment] = await tx.select().from(actions).where(ownComment(visit, id));
  if (!comment) return;
  const unread = await unreadMarks(tx, id);
  await withdraw(tx, eq(actions.id, id));
  await tx.insert(deletedComments).values({ id, comment, unread, deletedAt: ctx.clock.now() });
  if (!pin) return;
  await tx
    .insert(actions)
    .values({ ...comment, type: 'deletedPin', pin, bodyEnc: null, entryId: null });
}

const deletedBy = (tx: Database, { visitor }: Visit, id: string): SQL =>
  inArray(
    deletedComments.id,
    tx
      .select({ id: entries.id })
      .from(entries)
      .where(and(eq(entries.id, id), eq(entries.visitorId, visitor.id))),
  );

export const canRestoreComment = async (tx: Database, visit: Visit, id: string): Promise<boolean> =>
  (await tx.$count(deletedComments, deletedBy(tx, visit, id))) > 0;

/** It returns as it was, in its place, read or unread, and nobody is notified. */
export async function restoreComment(tx: Database, visit: Visit, id: string): Promise<void> {
  const { comment, unread } = onlyRow(
    await tx
      .delete(deletedComments)
      .where(deletedBy(tx, visit, id))
      .returning(),
  );
  // The entry has followed any merge of clients or deletion of links since.
  const { visitorId, linkId } = onlyRow(
    await tx.update(entries).set({ count: 1 }).where(eq(entries.id, id)).returning(),
  );
  const sharedOn = comment.sharedOn && (await linkCarrying(tx, comment.sharedOn));
  await tx.delete(actions).where(and(eq(actions.id, id), eq(actions.type, 'deletedPin')));
  await tx.insert(actions).values({ ...comment, visitorId, linkId, sharedOn });
  for (const { userId, mailed } of unread) {
    await tx.execute(sql`
      insert into ${unreadActivity} (user_id, item_id, entry_id, mailed)
      select id, ${id}, ${id}, ${mailed} from ${users} where id = ${userId}`);
  }
  await announceEntries(tx, eq(entries.id, id));
}

export const forgetDeletedComments = defineJob({
  name: 'forgetDeletedComments',
  schedule: NIGHTLY,
  run: ({ db, clock }) =>
    db.delete(deletedComments).where(lt(deletedComments.deletedAt, clock.now() - KEPT_MS)),
});

import { DAY } from '@glassine/core/clock';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { shareLinks } from '../db/schema/sharing';
import { enqueue } from '../jobs/job';
import { sendLetter } from '../mail/sendLetter';
import { pushNotice } from '../notifications/pushNotice';
import type { LinkRow } from '../sharing/access';
import { announceLink } from '../sharing/announce';
import { ownerOf } from '../workspaces/owner';

const TITLE = 'Someone may be guessing a passcode';
const BODY =
  'One of your links has had many wrong passcodes. Those already in carry on, and new visitors may have to wait. A new passcode ends the wait.';

/** Marks the link and tells the workspace's owner, at most once a day. */
export async function tellOwnerOfGuessing(ctx: Context, link: LinkRow): Promise<void> {
  const now = ctx.clock.now();
  if (link.guessedAt !== null && link.guessedAt > now - DAY) return;
  const isUnchanged = and(
    eq(shareLinks.id, link.id),
    sql`${shareLinks.passcodeHash} = ${link.passcodeHash}`,
    sql`${shareLinks.guessedAt} is not distinct from ${sql.param(link.guessedAt, shareLinks.guessedAt)}`,
  );

  await ctx.db.transaction(async (tx) => {
    const { rowCount } = await tx.update(shareLinks).set({ guessedAt: now }).where(isUnchanged);
    if (!rowCount) return;
    const owner = await ownerOf(tx, link.workspaceId);
    await announceLink(tx, link.id);
    await pushNotice(ctx, tx, owner.id, { title: TITLE, body: BODY });
    await enqueue(tx, sendLetter, {
      to: owner.email,
      subject: TITLE,
      heading: TITLE,
      paragraphs: [BODY],
      button: { label: 'See which link', url: ctx.settings.publicUrl },
    });
  });
}

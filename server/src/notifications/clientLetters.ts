// The server knows no key, title, file name, list name or comment, so a letter only counts.
import { stopClientMails } from '@glassine/core/api/contracts/clientMails';
import { notFound } from '@glassine/core/api/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { clientMailboxes as mailboxes } from '../db/schema/notifications';
import { workspaces } from '../db/schema/workspaces';
import { enqueue } from '../jobs/job';
import { isFitForMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { several } from './wording';

export interface Addressee {
  email: string;
  workspaceId: string;
  /** When the link that they hold was made. */
  linkMadeAt: number;
}

/** Given the studio's name. */
export type Wording = (studio: string) => { subject: string; heading: string; news: string };

const DAY_AND_MONTH = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export const newsWording =
  (replies: number, versions: number): Wording =>
  (studio) => {
    const deeds = [
      replies > 0 && `left you ${replies === 1 ? 'a reply' : `${replies} replies`}`,
      versions > 0 && `updated ${several(versions, 'photo')}`,
    ];
    const subject = `${studio} ${deeds.filter(Boolean).join(' and ')}`;
    return { subject, heading: 'There’s something new in your gallery', news: `${subject}.` };
  };

export const dueWording =
  (lists: number, dueOn: string): Wording =>
  (studio) => {
    const day = DAY_AND_MONTH.format(new Date(dueOn));
    return {
      subject: `Reminder: your choice of photos is due on ${day}`,
      heading: 'Your choice of photos is due soon',
      news: `${studio} is waiting for ${several(lists, 'list')} of photos from you, due on ${day}.`,
    };
  };

/** Writes unless this address has stopped the studio's mails. */
export async function mailClient(
  ctx: Context,
  tx: Database,
  { email, workspaceId, linkMadeAt }: Addressee,
  wording: Wording,
): Promise<void> {
  const { ownerId, name, causedBy } = await tx
    .select({ ownerId: users.id, name: users.displayName, causedBy: users.email })
    .from(workspaces)
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(eq(workspaces.id, workspaceId))
    .then(onlyRow);
  const mailbox = await tx
    .insert(mailboxes)
    .values({ ownerId, email })
    .onConflictDoUpdate({ target: [mailboxes.ownerId, mailboxes.email], set: { email } })
    .returning()
    .then(onlyRow);
  if (mailbox.isStopped) return;

  const { publicUrl } = ctx.settings;
  const { news, ...titles } = wording(isFitForMail(name) ? name : 'Your photographer');
  await enqueue(tx, sendLetter, {
    ...titles,
    to: email,
    causedBy,
    paragraphs: [
      news,
      `Open the link in their message, sent on or after ${DAY_AND_MONTH.format(linkMadeAt)}. If you can’t find it, ask them to send it again.`,
    ],
    footnote:
      'The link holds the key to your photos. We never see it, so we can’t put it in this email.',
    stop: {
      pageUrl: `${publicUrl}/s/stop#${mailbox.id}`,
      postUrl: publicUrl + stopClientMails.path.replace(':id', mailbox.id),
    },
  });
}

export async function setMailsStopped(db: Database, id: string, isStopped: boolean): Promise<void> {
  const { rowCount } = await db.update(mailboxes).set({ isStopped }).where(eq(mailboxes.id, id));
  if (!rowCount) throw notFound('link');
}

// The server knows no key, title, file name, list name or comment, so a letter only counts.
import { stopClientMails } from '@glassine/core/api/contracts/clientMails';
import { notFound } from '@glassine/core/api/errors';
import type { Language } from '@glassine/core/rules/languages';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { clientMailboxes as mailboxes } from '../db/schema/notifications';
import { enqueue } from '../jobs/job';
import { CLIENT_WORDS, type ClientWords } from '../mail/clientWords';
import { isFitForMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { ownerOf } from '../workspaces/owner';

export interface Addressee {
  email: string;
  workspaceId: string;
  /** When the link that they hold was made. */
  linkMadeAt: number;
  language: Language;
}

/** Given the studio's name. */
export type Wording = (
  words: ClientWords,
  studio: string,
) => { subject: string; heading: string; news: string };

const dayAndMonth = ({ locale }: ClientWords, time: number | string): string =>
  new Date(time).toLocaleDateString(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });

export const newsWording =
  (replies: number, versions: number): Wording =>
  ({ gallery: { replied, updated, did, news } }, studio) => {
    const deeds = [replies > 0 ? replied(replies) : '', versions > 0 ? updated(versions) : ''];
    const subject = did(studio, deeds.filter(Boolean));
    return { subject, heading: news, news: `${subject}.` };
  };

export const dueWording =
  (lists: number, dueOn: string): Wording =>
  (words, studio) => {
    const day = dayAndMonth(words, dueOn);
    return {
      subject: words.gallery.dueOn(day),
      heading: words.gallery.due,
      news: words.gallery.waiting(studio, lists, day),
    };
  };

/** Writes unless this address has stopped the studio's mails. */
export async function mailClient(
  ctx: Context,
  tx: Database,
  { email, workspaceId, linkMadeAt, language }: Addressee,
  wording: Wording,
): Promise<void> {
  const { id: ownerId, displayName: name, email: causedBy } = await ownerOf(tx, workspaceId);
  const mailbox = await tx
    .insert(mailboxes)
    .values({ ownerId, email })
    .onConflictDoUpdate({ target: [mailboxes.ownerId, mailboxes.email], set: { email } })
    .returning()
    .then(onlyRow);
  if (mailbox.isStopped) return;

  const { publicUrl } = ctx.settings;
  const words = CLIENT_WORDS[language];
  const { news, ...titles } = wording(
    words,
    isFitForMail(name) ? name : words.gallery.unnamedStudio,
  );
  await enqueue(tx, sendLetter, {
    ...titles,
    to: email,
    causedBy,
    language,
    paragraphs: [news, words.gallery.findLink(dayAndMonth(words, linkMadeAt))],
    footnote: words.gallery.noLink,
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

import type { Language } from '@glassine/core/rules/languages';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { and, eq } from 'drizzle-orm';
import { loadUser } from '../accounts/profile';
import type { Database } from '../db/database';
import { shareLinks } from '../db/schema/sharing';
import { visitors } from '../db/schema/visitors';
import { enqueue } from '../jobs/job';
import { CLIENT_WORDS } from '../mail/clientWords';
import { nameInMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import type { SignerLetters } from '../mail/words/en';
import { hadLinkAt, type RequestRow, type Signer } from './access';

/** These send the signer back to their link, and say why it is not in the letter. */
const NEED_THE_LINK: (keyof SignerLetters)[] = ['reminder', 'completed', 'yourTurn'];

/** "8 January at 23:40 UTC". The server does not know where a signer is, so it names its zone. */
const ZONED_TIME: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'long',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
  timeZoneName: 'short',
};

async function languageOf(tx: Database, { requestId, linkId, email }: Signer): Promise<Language> {
  if (!linkId) return 'en';
  const [found] = await tx
    .select({ named: shareLinks.language, browsed: visitors.language })
    .from(shareLinks)
    .leftJoin(
      visitors,
      and(
        eq(visitors.workspaceId, shareLinks.workspaceId),
        eq(visitors.targetId, requestId),
        eq(visitors.email, email),
      ),
    )
    .where(eq(shareLinks.id, linkId));
  return found?.named ?? found?.browsed ?? 'en';
}

/** Writes only to those who have had their link, since each letter points them back to it. */
export async function mailSigners(
  tx: Database,
  kind: keyof SignerLetters,
  { createdBy, senderEmail, expiresAt }: RequestRow,
  signers: Signer[],
): Promise<void> {
  const sender = createdBy ? await loadUser(tx, createdBy) : undefined;
  for (const signer of signers) {
    const sentAt = hadLinkAt(signer);
    if (signer.seat === SENDER_SEAT || sentAt === null) continue;
    const language = await languageOf(tx, signer);
    const words = CLIENT_WORDS[language];
    const { format } = new Intl.DateTimeFormat(words.locale, ZONED_TIME);
    const { [kind]: letter } = words.signer({
      name: sender ? nameInMail(sender) : senderEmail,
      address: senderEmail,
      sentOn: format(sentAt),
      lastDay: format(expiresAt),
    });
    await enqueue(tx, sendLetter, {
      to: signer.email,
      causedBy: senderEmail,
      ...letter,
      language,
      footnote: NEED_THE_LINK.includes(kind) ? words.noDocumentLink : undefined,
    });
  }
}

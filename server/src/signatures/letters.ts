import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { loadUser } from '../accounts/profile';
import type { Database } from '../db/database';
import { enqueue } from '../jobs/job';
import type { Letter } from '../mail/letter';
import { nameInMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { hadLinkAt, type RequestRow, type Signer } from './access';

interface Facts {
  name: string;
  address: string;
  sentOn: string;
  lastDay: string;
}

const NO_LINK =
  'The link holds the key to the document. We never see it, so we can’t put it in this email.';

const LETTERS = {
  reminder: ({ name, address, sentOn, lastDay }) => ({
    subject: 'Reminder: a document is waiting for your signature',
    heading: 'A document is waiting for your signature',
    paragraphs: [
      `${name} asked you to sign a document. Open the link in their message of ${sentOn} to read it. The request expires on ${lastDay}.`,
      `Can’t find the message? Ask ${address} to send it again.`,
    ],
    footnote: NO_LINK,
  }),
  completed: ({ name, sentOn }) => ({
    subject: 'Your signed copy is ready',
    heading: 'Everyone has signed',
    paragraphs: [`Open the link that ${name} sent you on ${sentOn} to download your signed copy.`],
    footnote: NO_LINK,
  }),
  yourTurn: ({ name, sentOn, lastDay }) => ({
    subject: 'It’s your turn to sign',
    heading: 'It’s your turn to sign',
    paragraphs: [
      `Everyone before you has signed. Open the link that ${name} sent you on ${sentOn} to read their answers and sign. The request expires on ${lastDay}.`,
    ],
    footnote: NO_LINK,
  }),
  declined: ({ name, address, sentOn }) => ({
    subject: 'A document that you signed was declined',
    heading: 'Another signer declined',
    paragraphs: [
      `The document that ${name} sent you on ${sentOn} can’t be completed, so there will be no signed copy. Ask ${address} what happens next.`,
    ],
  }),
  cancelled: ({ name, sentOn }) => ({
    subject: 'The sender cancelled a signature request',
    heading: 'There’s nothing to sign',
    paragraphs: [`${name} has cancelled the request that they sent you on ${sentOn}.`],
  }),
} satisfies Record<string, (facts: Facts) => Omit<Letter, 'to'>>;

/** "8 January at 23:40 UTC". The server does not know where a signer is, so it names its zone. */
const ZONED_TIME = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
  timeZoneName: 'short',
});

/** Writes only to those who have had their link, since each letter points them back to it. */
export async function mailSigners(
  tx: Database,
  kind: keyof typeof LETTERS,
  { createdBy, senderEmail, expiresAt }: RequestRow,
  signers: Signer[],
): Promise<void> {
  const sender = createdBy ? await loadUser(tx, createdBy) : undefined;
  for (const signer of signers) {
    const sentAt = hadLinkAt(signer);
    if (signer.seat === SENDER_SEAT || sentAt === null) continue;
    const letter = LETTERS[kind]({
      name: sender ? nameInMail(sender) : senderEmail,
      address: senderEmail,
      sentOn: ZONED_TIME.format(sentAt),
      lastDay: ZONED_TIME.format(expiresAt),
    });
    await enqueue(tx, sendLetter, { to: signer.email, causedBy: senderEmail, ...letter });
  }
}

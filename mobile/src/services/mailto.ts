import type { MailDraft } from '@glassine/core/messages/drafts';

/** Windows drops or cuts a longer one without a word, and with it the key at the end of a link. */
const MAX_MAILTO_LENGTH = 2000;
const BRIEF_SUBJECT_LENGTH = 60;

/** The draft has more addresses than a `mailto:` can carry. */
export class MailTooLongError extends Error {
  override name = 'MailTooLongError';
}

const listOf = (addresses: string[]): string =>
  addresses.map((address) => encodeURIComponent(address).replace('%40', '@')).join(',');

/** For a phone, which takes any length. */
export function wholeMailtoUrl({ to, bcc = [], subject, body }: MailDraft): string {
  const hidden = bcc.length > 0 ? `bcc=${listOf(bcc)}&` : '';
  const lines = body.replace(/\r?\n/g, '\r\n');
  return `mailto:${listOf(to)}?${hidden}subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
}

const fits = (draft: MailDraft): boolean => wholeMailtoUrl(draft).length <= MAX_MAILTO_LENGTH;

/** A title in Chinese or Greek grows up to ninefold, and then only its start and the link are kept. */
const briefly = (draft: MailDraft): MailDraft => ({
  ...draft,
  subject: [...draft.subject].slice(0, BRIEF_SUBJECT_LENGTH).join(''),
  body: /^https?:\S+$/m.exec(draft.body)?.[0] ?? draft.body,
});

export function mailtoUrl(draft: MailDraft): string {
  const fitted = fits({ ...draft, bcc: [] }) ? draft : briefly(draft);
  if (!fits(fitted)) throw new MailTooLongError();
  return wholeMailtoUrl(fitted);
}

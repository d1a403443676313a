import type { MailDraft } from './types/general';

export function mailtoUrl({ to, subject, body }: MailDraft): string {
  const recipients = to.map((address) => encodeURIComponent(address).replace('%40', '@'));
  const lines = body.replace(/\r?\n/g, '\r\n');
  return `mailto:${recipients.join(',')}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
}

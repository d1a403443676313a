import type { MailAbilities, MailDraft } from '@glassine/core/messages/drafts';

export interface MessagesServices {
  /** What `composeMail` can carry on this device. */
  composerAbilities(): Promise<MailAbilities>;
  /** False when the platform says that the person cancelled. It may throw `MailTooLongError`. */
  composeMail(draft: MailDraft): Promise<boolean>;
  /** Null on a phone, which has a composer to fill in. */
  copyRichText: ((html: string, text: string) => Promise<void>) | null;
}

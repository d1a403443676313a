import { TEXT_ONLY, type MailAbilities, type MailDraft } from '@glassine/core/messages/drafts';
import * as MailComposer from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';
import { wholeMailtoUrl } from '../../mailto';
import type { MessagesServices } from '../../types/messages';
import { createTemporaryFile } from '../downloads/temporaryFiles';

/**
 * iOS offers its composer only to people who use Apple's Mail, and it cannot name a picture inside
 * the HTML: one that is embedded is dropped by Gmail. Android flattens HTML, and many of its mail
 * apps then lose the button's address.
 */
async function composerAbilities(): Promise<MailAbilities> {
  if (!(await MailComposer.isAvailableAsync())) return TEXT_ONLY;
  return { html: Platform.OS === 'ios', pictures: 'attached' };
}

async function openComposer({
  to,
  bcc,
  subject,
  body,
  html,
  attachment,
}: MailDraft): Promise<boolean> {
  const isIos = Platform.OS === 'ios';
  const picture = attachment && createTemporaryFile('cover.jpg');
  try {
    if (attachment) picture?.file.write(attachment);
    const { status } = await MailComposer.composeAsync({
      recipients: to,
      bccRecipients: bcc,
      subject,
      ...(html && isIos ? { body: html, isHtml: true } : { body }),
      attachments: picture && [picture.file.uri],
    });
    return status !== MailComposer.MailComposerStatus.CANCELLED;
  } finally {
    // Android can answer before the mail app has read the file, which then waits for the next wipe.
    if (isIos) picture?.release();
  }
}

async function composeMail(draft: MailDraft): Promise<boolean> {
  // With nothing attached, Android's intent has no address, and some mail apps open empty.
  const needsComposer = Platform.OS === 'ios' || draft.attachment !== undefined;
  if (needsComposer && (await MailComposer.isAvailableAsync())) return openComposer(draft);
  await Linking.openURL(wholeMailtoUrl(draft));
  return true;
}

export const messagesServices: MessagesServices = {
  composerAbilities,
  composeMail,
  copyRichText: null,
};

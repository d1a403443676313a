import type { Addressees, MailContents } from '@glassine/core/messages/drafts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { MailTooLongError } from '../../services/mailto';
import { useServices } from '../../services/useServices';

interface Composer {
  compose(contents: MailContents | Promise<MailContents>): void;
  /** What to do when there are too many addresses to fill in. */
  notice: ReactNode;
}

/** Opens the device's own email to these people. */
export function useComposer(addressees: Addressees, onSent?: () => void): Composer {
  const { t } = useTranslation('sharing', { keyPrefix: 'handOver' });
  const { composeMail, copyText } = useServices();
  const [unaddressed, setUnaddressed] = useState<MailContents>();
  const recipients = addressees.bcc ?? addressees.to;

  async function open(contents: MailContents, envelope = addressees): Promise<void> {
    try {
      if (await composeMail({ ...envelope, ...contents })) onSent?.();
    } catch (error) {
      if (error instanceof MailTooLongError) setUnaddressed(contents);
      else toast.error(error);
    }
  }

  const copyAddresses = (): unknown =>
    copyText(recipients.join(', ')).then(() => toast.success(t('addressesCopied')), toast.error);

  return {
    compose: (contents) => void Promise.resolve(contents).then(open, toast.error),
    notice: unaddressed && (
      <Banner
        icon="mail-outline"
        title={t('tooManyTitle', { count: recipients.length })}
        message={t('tooMany')}
        action={{ label: t('copyAddresses'), onPress: copyAddresses }}
        otherAction={{ label: t('openMail'), onPress: () => open(unaddressed, { to: [] }) }}
      />
    ),
  };
}

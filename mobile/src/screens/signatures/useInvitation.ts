import { recordHandOver } from '@glassine/core/api/contracts/signatures';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../state/accounts/useAccount';
import { useRefreshRows } from '../../state/workspaces/useRows';

interface Invitation {
  subject(title: string): string;
  message(title: string, url: string): string;
  /** For someone who has signed. */
  copySubject(title: string): string;
  copyMessage(title: string, url: string): string;
  /** Tells the server that this signer has their link, which starts their reminders. */
  handedOver(id: string, seat: number): Promise<void>;
}

export function useInvitation(): Invitation {
  const { t } = useTranslation('signatures');
  const { api } = useAccount();
  const refresh = useRefreshRows();
  return {
    subject: (title) => t('mail.subject', { title }),
    message: (title, url) => t('mail.body', { title, url }),
    copySubject: (title) => t('mail.copySubject', { title }),
    copyMessage: (title, url) => t('mail.copyBody', { title, url }),
    handedOver: (id, seat) => api.call(recordHandOver, { params: { id, seat } }).then(refresh),
  };
}

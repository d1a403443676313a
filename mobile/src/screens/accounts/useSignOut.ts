import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/sheet/ask';
import { useSession, useSessionState } from '../../state/accounts/useSession';

/** Asks first, unless this device holds nothing that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('accounts');
  const session = useSession();
  const { guard } = useSessionState();
  const question = {
    title: t('signOut.title'),
    message: t('signOut.message'),
    confirmLabel: t('signOut.action'),
    destructive: true,
  };
  return async () => {
    if (guard === null || (await confirm(question))) await session.signOut();
  };
}

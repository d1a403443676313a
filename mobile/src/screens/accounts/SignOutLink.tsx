import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/controls/TextButton';
import { useSessionState } from '../../state/accounts/useSession';
import { useIsHandedOver } from '../../state/signatures/inPerson';
import { useSignOut } from './useSignOut';

export function SignOutLink(): ReactNode {
  const { t } = useTranslation('accounts');
  const { running } = useSessionState();
  const signOut = useSignOut();
  if (useIsHandedOver()) return null;
  // Its question, like any other, would wait until a running app is unlocked.
  return running ? null : <TextButton label={t('signOut.action')} onPress={signOut} />;
}

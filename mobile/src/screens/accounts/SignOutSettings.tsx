import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSignOut } from './useSignOut';

export function SignOutSettings(): ReactNode {
  const { t } = useTranslation('accounts');
  const { navigate } = useAppNavigation();
  const signOut = useSignOut();
  return (
    <>
      <SettingRow
        icon="log-out-outline"
        label={t('signOut.action')}
        trailing={null}
        onPress={signOut}
      />
      <SettingRow
        destructive
        icon="trash-outline"
        label={t('deletion.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSessionState } from '../../state/accounts/useSession';

export function SecuritySettings(): ReactNode {
  const { t } = useTranslation('accounts');
  const { navigate } = useAppNavigation();
  const { guard } = useSessionState();
  return (
    <>
      <SettingRow
        icon="lock-closed-outline"
        label={t('lock.title')}
        value={t(`guards.${guard ?? 'phrase'}`)}
        onPress={() => navigate('Lock')}
      />
      <SettingRow
        icon="medkit-outline"
        label={t('kit.name')}
        onPress={() => navigate('EmergencyKit')}
      />
      <SettingRow
        icon="phone-portrait-outline"
        label={t('devices.title')}
        onPress={() => navigate('Devices')}
      />
    </>
  );
}

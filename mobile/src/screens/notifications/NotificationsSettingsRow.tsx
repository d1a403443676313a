import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePushPermission } from '../../state/notifications/pushPermission';

export function NotificationsSettingsRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const { data: permission } = usePushPermission();
  return (
    <SettingRow
      icon="notifications-outline"
      label={t('title')}
      value={permission && t(permission === 'granted' ? 'on' : 'off')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

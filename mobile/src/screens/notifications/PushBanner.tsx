import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useServices } from '../../services/useServices';
import { usePushPermission } from '../../state/notifications/pushPermission';
import { useAskForPush } from '../../state/notifications/useAskForPush';

/** Shown while this device is not taking notifications. */
export function PushBanner({ onlyIfDenied = false }: { onlyIfDenied?: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const { device, openSettings } = useServices();
  const { data: permission } = usePushPermission();
  const ask = useAskForPush();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t('denied.title')}
        message={t(`denied.${device}`)}
        action={
          openSettings
            ? { label: t('denied.action'), onPress: () => void openSettings() }
            : undefined
        }
      />
    );
  }
  if (onlyIfDenied || !permission || permission === 'granted') return null;
  if (permission === 'unavailable') return <Banner tone="muted" message={t('unavailable')} />;
  return (
    <Banner
      icon="notifications-outline"
      title={t('undetermined.title')}
      message={t('undetermined.message')}
      action={{ label: t('undetermined.action'), onPress: ask }}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { withUnread } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUnreadTotal } from '../../state/activity/useUnreadTotal';

export function ActivityBell(): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useAppNavigation();
  const unread = useUnreadTotal();
  return (
    <IconButton
      variant="glass"
      icon="notifications-outline"
      label={withUnread(t('title'), unread)}
      badge={unread}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}

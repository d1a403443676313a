import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTeammates } from '../../state/team/useTeam';

export function TeamSettingsRow(): ReactNode {
  const { t } = useTranslation('team');
  const { navigate } = useAppNavigation();
  const count = useTeammates().data?.filter(({ status }) => status === 'member').length;
  return (
    <SettingRow
      icon="people-outline"
      label={t('title')}
      value={count ? t('count', { count }) : undefined}
      onPress={() => navigate('Team')}
    />
  );
}

import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useKeptBytes } from '../../state/kept/useKept';

export function KeptSettingsRow(): ReactNode {
  const { t } = useTranslation('kept');
  const navigation = useAppNavigation();
  const bytes = useKeptBytes();
  return (
    <SettingRow
      icon="arrow-down-circle-outline"
      label={t('title')}
      value={bytes > 0 ? formatBytes(bytes) : undefined}
      onPress={() => navigation.navigate('Kept')}
    />
  );
}

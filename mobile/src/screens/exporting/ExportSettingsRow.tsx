import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useExportState } from '../../state/exporting/useExporter';

export function ExportSettingsRow(): ReactNode {
  const { t } = useTranslation('exporting');
  const navigation = useAppNavigation();
  const { job, isRunning } = useExportState();
  const atRest = job?.summary ? 'finished' : 'paused';
  return (
    <SettingRow
      icon="download-outline"
      label={t('title')}
      value={job ? t(isRunning ? 'running' : atRest) : undefined}
      onPress={() => navigation.navigate('Export')}
    />
  );
}

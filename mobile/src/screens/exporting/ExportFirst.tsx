import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useExportState } from '../../state/exporting/useExporter';

/** For someone who is about to delete their account. */
export function ExportFirst(): ReactNode {
  const { t } = useTranslation('exporting');
  const navigation = useAppNavigation();
  const { job } = useExportState();
  const isUnfinished = job && !job.summary;
  return (
    <Banner
      icon="download-outline"
      tone={isUnfinished ? 'warning' : 'accent'}
      title={t('first.title')}
      message={t(isUnfinished ? 'first.unfinished' : 'first.message')}
      action={{ label: t('title'), onPress: () => navigation.navigate('Export') }}
    />
  );
}

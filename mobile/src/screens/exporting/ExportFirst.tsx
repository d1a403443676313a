import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useExportState } from '../../state/exporting/useExporter';
import { UnsentNotice } from './LeftOutNotices';

/** For someone who is about to delete their account. */
export function ExportFirst(): ReactNode {
  const { t } = useTranslation('exporting');
  const navigation = useAppNavigation();
  const { job } = useExportState();
  const count = job?.summary?.problemCount ?? 0;
  const warning =
    job && (job.summary ? count > 0 && t('first.partly', { count }) : t('first.unfinished'));
  return (
    <>
      <Banner
        icon="download-outline"
        tone={warning ? 'warning' : 'accent'}
        title={t('first.title')}
        message={warning || t('first.message')}
        action={{ label: t('title'), onPress: () => navigation.navigate('Export') }}
      />
      <UnsentNotice before="deletion" />
    </>
  );
}

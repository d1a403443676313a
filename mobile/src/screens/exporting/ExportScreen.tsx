import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/screen/Page';
import type { ScreenProps } from '../../navigation/types';
import { useExportState } from '../../state/exporting/useExporter';
import { ExportChoices } from './ExportChoices';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import type { ExportingParams } from './routes';

export function ExportScreen({ route }: ScreenProps<ExportingParams['Export']>): ReactNode {
  const { t } = useTranslation('exporting');
  const { job, ...state } = useExportState();
  const askedId = route.params?.clientId;
  if (job === undefined) return <Page title={t('title')} />;
  // An export that has finished does not stand in the way of a client's.
  if (!job || (job.summary && askedId && askedId !== job.client?.id))
    return <ExportChoices askedId={askedId} />;
  if (job.summary) return <ExportResult job={job} summary={job.summary} />;
  return <ExportProgress job={job} {...state} />;
}

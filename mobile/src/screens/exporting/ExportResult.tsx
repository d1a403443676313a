import type { ExportJob, Summary } from '@glassine/core/exporting/job';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { Field } from '../../components/form/Field';
import { PagedGroup } from '../../components/rows/PagedGroup';
import { Row } from '../../components/rows/Row';
import { Page } from '../../components/screen/Page';
import { joinFacts } from '../../locales/format';
import { useExporter } from '../../state/exporting/useExporter';
import { useAttempt } from '../../state/useAttempt';
import { OthersWorkspacesNotice } from './LeftOutNotices';
import { StatusCard } from './StatusCard';

function Problems({ problemCount, problems }: Summary): ReactNode {
  const { t } = useTranslation('exporting');
  const exporter = useExporter();
  const attempt = useAttempt();
  return (
    <>
      <Field label={t('problems', { count: problemCount })} hint={t('problemsHint')}>
        <PagedGroup
          list={{ rows: [...problems.entries()], loadMore: undefined }}
          renderRow={([index, { name, where, reason }]) => (
            <Row
              key={index}
              icon="alert-circle-outline"
              tone="warning"
              title={name}
              subtitle={joinFacts(where, reason)}
            />
          )}
        />
      </Field>
      <Button variant="secondary" label={t('retry')} onPress={() => attempt(exporter.resume)} />
    </>
  );
}

export function ExportResult({ job, summary }: { job: ExportJob; summary: Summary }): ReactNode {
  const { t } = useTranslation(['exporting', 'common']);
  const exporter = useExporter();
  const { files, sizeBytes, galleries, signedPdfs, problemCount } = summary;
  const isWhole = problemCount === 0;
  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('common:done')}
          onPress={() => void exporter.dismiss().catch(toast.error)}
        />
      }
    >
      <StatusCard
        icon={isWhole ? 'checkmark-circle-outline' : 'alert-circle-outline'}
        tone={isWhole ? 'success' : 'warning'}
        title={t(isWhole ? 'saved' : 'partlySaved')}
        facts={joinFacts(
          t('files', { count: files }),
          formatBytes(sizeBytes),
          galleries > 0 && t('galleries', { count: galleries }),
          signedPdfs > 0 && t('signedPdfs', { count: signedPdfs }),
        )}
        advice={t(`browse.${job.way}`, { name: job.name, count: job.savedZips })}
      />
      {!job.client && <OthersWorkspacesNotice />}
      {!isWhole && <Problems {...summary} />}
    </Page>
  );
}

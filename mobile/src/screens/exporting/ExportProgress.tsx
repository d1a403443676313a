import { isApiError } from '@glassine/core/api/errors';
import type { ExportState } from '@glassine/core/exporting/exporter';
import type { ExportJob } from '@glassine/core/exporting/job';
import { formatShare } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { errorMessage } from '../../components/feedback/errorMessage';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { toast } from '../../components/feedback/toast';
import { Page } from '../../components/screen/Page';
import { confirm } from '../../components/sheet/ask';
import { Stack } from '../../components/Stack';
import { joinFacts } from '../../locales/format';
import { useServices } from '../../services/useServices';
import { useExporter } from '../../state/exporting/useExporter';
import { useAttempt } from '../../state/useAttempt';
import { StatusCard } from './StatusCard';

function WhenStopped(): ReactNode {
  const { t } = useTranslation('exporting');
  const exporter = useExporter();
  const attempt = useAttempt();

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('cancel'),
      cancelLabel: t('keepExport'),
      destructive: true,
    });
    if (isSure) await exporter.dismiss();
  }

  return (
    <Stack gap="xs">
      <Button label={t('resume')} onPress={() => attempt(exporter.resume)} />
      <Button
        variant="dangerPlain"
        label={t('cancel')}
        onPress={() => void cancel().catch(toast.error)}
      />
    </Stack>
  );
}

export function ExportProgress({
  job,
  isRunning,
  error,
}: ExportState & { job: ExportJob }): ReactNode {
  const { t } = useTranslation('exporting');
  const { device } = useServices();
  const exporter = useExporter();
  const { step, doneBytes, totalBytes, doneRecords, totalRecords, savedZips } = job;
  const [share, counts] =
    step === 'records'
      ? [doneRecords / (totalRecords || 1), { part: doneRecords, whole: totalRecords }]
      : [doneBytes / (totalBytes || 1), formatShare(doneBytes, totalBytes)];
  const tone = isRunning ? 'accent' : 'muted';
  const standing = isRunning ? t(`step.${step}`) : t(error ? 'stopped' : 'paused');

  return (
    <Page
      title={t('title')}
      footer={
        isRunning ? (
          <Button variant="secondary" label={t('pause')} onPress={exporter.pause} />
        ) : (
          <WhenStopped />
        )
      }
    >
      <StatusCard
        icon={isRunning ? 'download-outline' : 'pause-outline'}
        tone={tone}
        title={job.client ? job.title : t('studio')}
        facts={joinFacts(
          standing,
          step !== 'preparing' && t('share', counts),
          savedZips > 0 && t('zips', { count: savedZips }),
        )}
        advice={t(isRunning ? `stayOpen.${device}` : `resumeHint.${job.way}`)}
      >
        <ProgressBar
          label={standing}
          tone={tone}
          stepped={step !== 'preparing'}
          value={isRunning && step === 'preparing' ? undefined : share}
        />
      </StatusCard>
      {Boolean(error) && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={
            isApiError(error) || step === 'preparing' ? errorMessage(error) : t('cannotWrite')
          }
        />
      )}
    </Page>
  );
}

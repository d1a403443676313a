import { formatShare } from '@glassine/core/rules/sizes';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../components/feedback/errorMessage';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DownloadJobsContext } from '../../state/downloads/jobs';
import { FloatingBar } from '../player/FloatingBar';

export function DownloadTray(): ReactNode {
  const { t } = useTranslation('downloads');
  return use(DownloadJobsContext).map(({ id, title, doneBytes, totalBytes, fault, cancel }) => (
    <FloatingBar
      key={id}
      label={t('label')}
      icon="download-outline"
      title={title}
      close={{ label: t('cancel'), onPress: cancel }}
    >
      <Stack row gap="sm">
        <Stack grow>
          <ProgressBar stepped label={title} value={doneBytes / Math.max(1, totalBytes)} />
        </Stack>
        <Text variant="detail" color="muted">
          {t('share', formatShare(doneBytes, totalBytes))}
        </Text>
      </Stack>
      {Boolean(fault) && (
        <Text role="status" variant="detail" color="warning">
          {errorMessage(fault)}
        </Text>
      )}
    </FloatingBar>
  ));
}

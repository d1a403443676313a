import { isApiError } from '@glassine/core/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { errorMessage } from '../../components/feedback/errorMessage';
import { toast } from '../../components/feedback/toast';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { Stack } from '../../components/Stack';
import { useNetwork } from '../../services/useNetwork';
import { useLibrary } from '../../state/library/useLibrary';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';
import { space } from '../../theme';

/** Says when what is shown may not be all that there is. */
export function LibraryNotices(): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { side } = useScreenLayout();
  const { error, unreadable } = useLibrary();
  const refresh = useRefreshLibrary();
  const isOffline = !useNetwork().online || isApiError(error, 'offline');
  if (!isOffline && !error && unreadable === 0) return null;

  const retry = { label: t('common:tryAgain'), onPress: () => refresh().catch(toast.error) };
  return (
    <Stack gap="sm" style={{ paddingHorizontal: side, paddingBottom: space.md }}>
      {isOffline && (
        <Banner
          tone="muted"
          icon="cloud-offline-outline"
          title={t('common:offline')}
          message={t('offline')}
        />
      )}
      {!isOffline && Boolean(error) && (
        <Banner tone="warning" message={`${t('stale')} ${errorMessage(error)}`} action={retry} />
      )}
      {unreadable > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('unreadable', { count: unreadable })}
        />
      )}
    </Stack>
  );
}

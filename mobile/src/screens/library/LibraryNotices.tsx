import { isApiError } from '@glassine/core/api/errors';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { errorMessage } from '../../components/feedback/errorMessage';
import { toast } from '../../components/feedback/toast';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { Stack } from '../../components/Stack';
import { useNetwork } from '../../services/useNetwork';
import { useLibrary } from '../../state/library/useLibrary';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';
import { space } from '../../theme';
import { KeptNotice } from '../kept/KeptRow';
import { FolderHeldNotice } from '../requests/HeldNotice';
import { FolderAwaitedNotice } from '../uploads/AwaitedNotice';
import { AttachedReleases } from '../signatures/attached/AttachedReleases';
import type { FolderParams } from './routes';

/** Says when what is shown may not be all that there is. */
function SyncNotices({ style }: { style: ViewStyle }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { error, unreadable } = useLibrary();
  const refresh = useRefreshLibrary();
  const isOffline = !useNetwork().online || isApiError(error, 'offline');
  if (!isOffline && !error && unreadable === 0) return null;

  const retry = { label: t('common:tryAgain'), onPress: () => refresh().catch(toast.error) };
  return (
    <Stack gap="sm" style={style}>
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

export function LibraryNotices(): ReactNode {
  const folderId = (useRoute().params as FolderParams)?.folderId ?? null;
  const open = useOpenWorkspace();
  const path = useLibrary().path(folderId);
  const style = { paddingHorizontal: useScreenLayout().side, paddingBottom: space.md };
  return (
    <>
      <SyncNotices style={style} />
      <KeptNotice ids={path.map(({ id }) => id).reverse()} style={style} />
      <FolderAwaitedNotice open={open} folderId={folderId} style={style} />
      <FolderHeldNotice open={open} folderId={folderId} style={style} />
      <AttachedReleases id={folderId} style={style} />
    </>
  );
}

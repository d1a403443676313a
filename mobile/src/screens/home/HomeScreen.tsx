import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { IconButton } from '../../components/controls/IconButton';
import { NoConnectionBanner } from '../../components/feedback/Banner';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useHasUnknownKinds } from '../../state/workspaces/useRows';
import { useWorkspaceHub, useWorkspaces } from '../../state/workspaces/useWorkspace';
import { useIsWide } from '../../theme';
import { KeyRiskBanner } from '../accounts/KeyRiskBanner';
import { StartOverAlert } from '../accounts/StartOverAlert';
import { ActivityBell } from '../activity/ActivityBell';
import { HomeGalleries } from '../galleries/HomeGalleries';
import { useOpenRequestRows } from '../requests/useOpenRequestRows';
import { MissingWorkBanner } from '../restoring/MissingWorkBanner';
import { PausedAccessBanners } from '../restoring/PauseNotices';
import { usePendingSignatureRows } from '../signatures/usePendingSignatureRows';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';
import { Beginnings } from './Beginnings';
import { FailingWork } from './FailingWork';
import { NeedsYou } from './needs/NeedsYou';
import { RecentPhotos } from './RecentPhotos';
import { Waiting } from './Waiting';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'inPerson']);
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const hub = useWorkspaceHub();
  const hasUnknownKinds = useHasUnknownKinds();
  const isWide = useIsWide();
  const hasOtherWorkspaces = useWorkspaces().length > 1;
  const signatures = usePendingSignatureRows();
  const requests = useOpenRequestRows();
  const isWaiting = signatures.length + requests.length > 0;
  return (
    <Page
      large
      fullWidth
      title={t('title')}
      eyebrow={hasOtherWorkspaces && !isWide && <WorkspaceSwitcher />}
      actions={
        <Stack row gap="sm">
          <IconButton
            variant="glass"
            icon="create-outline"
            label={t('inPerson:title')}
            onPress={() => navigation.navigate('InPerson')}
          />
          <ActivityBell />
        </Stack>
      }
      onRefresh={() => Promise.all([hub.syncRows(), queryClient.invalidateQueries()])}
    >
      <StartOverAlert />
      <NoConnectionBanner message={t('offline')} />
      <FailingWork />
      <PausedAccessBanners />
      <MissingWorkBanner />
      <NeedsYou />
      {hasUnknownKinds && (
        <Group>
          <UnreadableRow reason="newer" />
        </Group>
      )}
      <KeyRiskBanner onHome />
      <Beginnings isWaitingOnClients={isWaiting} />
      <HomeGalleries />
      {isWaiting && <Waiting signatures={signatures} requests={requests} />}
      <RecentPhotos />
    </Page>
  );
}

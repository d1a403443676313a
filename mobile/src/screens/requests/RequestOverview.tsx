import type { ReceivedFile } from '@glassine/core/api/contracts/requests';
import { renewRequestLink, type FileRequest } from '@glassine/core/requests/fileRequest';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { SettingRow } from '../../components/rows/SettingRow';
import { Stack } from '../../components/Stack';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useOpenAsOwner } from '../../state/activity/useOpenAsOwner';
import { useLibrary } from '../../state/library/useLibrary';
import { useRequestChange } from '../../state/requests/queries';
import { useSwitchWorkspace, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { HandOver } from '../sharing/HandOver';
import { FolderHeldNotice } from './HeldNotice';
import { RequestRow } from './RequestRow';
import { UnreadableNotice } from './UnreadableNotice';

const urlOf = (
  { account, workspace }: OpenWorkspace,
  { id, linkId }: FileRequest,
): Promise<string> => fetchLinkUrl(account, workspace, linkId, id);

/** A request's status, its link and its destination. The children are more rows. */
export function RequestOverview({
  request,
  files,
  children,
}: {
  request: FileRequest;
  files: ReceivedFile[];
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const { workspaceId, status, isLinkRevoked } = request;
  const open = useWorkspaceHub().open(workspaceId);
  const folder = useLibrary(workspaceId).path(request.folderId).at(-1);
  const switchWorkspace = useSwitchWorkspace();
  const openTab = useOpenTab();
  const openAsOwner = useOpenAsOwner();
  const renewing = useRequestChange((from: OpenWorkspace, seed) =>
    renewRequestLink(from, request, seed),
  );
  const trouble = isLinkRevoked ? 'revoked' : request.exposedAt !== null && 'exposed';
  const live = status === 'expired' ? undefined : open;

  function showDestination(): void {
    switchWorkspace(workspaceId);
    openTab('Library', { screen: 'Folder', params: { folderId: folder?.id } });
  }

  return (
    <Stack gap="lg">
      <Group>
        <RequestRow request={request} />
      </Group>
      <UnreadableNotice request={request} files={files} />
      {open && <FolderHeldNotice open={open} folderId={request.folderId} among={files} />}
      {live && trouble && (
        <Banner
          tone="warning"
          title={t(`detail.${trouble}Title`)}
          message={t(`detail.${trouble}Message`)}
          action={{ label: t('detail.renew'), onPress: () => renewing.submit(live) }}
        />
      )}
      {live && !isLinkRevoked && (
        <HandOver
          key={request.linkId}
          getUrl={() => urlOf(live, request)}
          onOpen={openAsOwner}
          open={live}
          sending={{ ...request, kind: 'request', recipients: [] }}
        />
      )}
      <Group>
        <SettingRow
          icon="folder-outline"
          label={t('form.destination')}
          value={folder?.name ?? t('common:places.library')}
          onPress={showDestination}
        />
        {children}
      </Group>
    </Stack>
  );
}

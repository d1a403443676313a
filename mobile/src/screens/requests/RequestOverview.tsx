import { patchRequest, type ReceivedFile } from '@glassine/core/api/contracts/requests';
import {
  renewRequestLink,
  setInstructions,
  type FileRequest,
} from '@glassine/core/requests/fileRequest';
import { requestDraft, timeWantedSince } from '@glassine/core/requests/rules';
import type { Language } from '@glassine/core/rules/languages';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { SettingRow } from '../../components/rows/SettingRow';
import { prompt } from '../../components/sheet/ask';
import { Stack } from '../../components/Stack';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useOpenAsOwner } from '../../state/activity/useOpenAsOwner';
import { useLibrary } from '../../state/library/useLibrary';
import { useRequestChange } from '../../state/requests/queries';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { useSwitchWorkspace, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { ExpiredBanner } from '../sharing/ExpiredBanner';
import { HandOver } from '../sharing/HandOver';
import { LanguageRow } from '../sharing/LanguageRow';
import { useExtendRequest } from '../sharing/useExtend';
import { FolderHeldNotice } from './HeldNotice';
import { RequestRow } from './RequestRow';
import { UnreadableNotice } from './UnreadableNotice';

const urlOf = (
  { account, workspace }: OpenWorkspace,
  { id, linkId }: FileRequest,
): Promise<string> => fetchLinkUrl(account, workspace, linkId, id);

function ExpiredNotice({ request }: { request: FileRequest }): ReactNode {
  const extend = useExtendRequest(request);
  const { status, expiresAt, isClosedForGood = true } = request;
  if (status !== 'expired' || expiresAt === null || isClosedForGood) return null;
  const isWanted = timeWantedSince(request) !== null;
  return <ExpiredBanner expiresAt={expiresAt} isWanted={isWanted} onExtend={extend} />;
}

/** What the client's page says, and in which language. */
function PageRows({ open, request }: { open: OpenWorkspace; request: FileRequest }): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const { id, instructions, language } = request;
  const refresh = useRefreshRows();
  const change = useRequestChange((chosen: Language | null) =>
    open.account.api.call(patchRequest, { params: { id }, body: { language: chosen } }),
  );
  const edit = (): void =>
    void prompt({
      title: t('detail.instructionsTitle'),
      label: t('form.instructions'),
      initialValue: instructions,
      schema: requestDraft.shape.instructions.unwrap(),
      input: { multiline: true, placeholder: t('form.instructionsPlaceholder') },
      confirmLabel: t('common:save'),
      onSubmit: (typed) => setInstructions(open, id, typed).finally(refresh),
    });
  return (
    <>
      <SettingRow
        icon="document-text-outline"
        label={t('form.instructions')}
        value={t(instructions ? 'detail.editInstructions' : 'detail.addInstructions')}
        onPress={edit}
      />
      <LanguageRow value={language} onChange={(chosen) => void change.submit(chosen)} />
    </>
  );
}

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
      <ExpiredNotice request={request} />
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
        {live && <PageRows open={live} request={request} />}
        {children}
      </Group>
    </Stack>
  );
}

import { deleteWorkspace } from '@glassine/core/api/contracts/workspaces';
import { ignoreFailure } from '@glassine/core/pacing';
import { uploadsTo } from '@glassine/core/uploads/queue/snapshot';
import { isUnfinished } from '@glassine/core/uploads/queue/upload';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import type { MenuItem } from '../../services/types/views';
import { useAccount } from '../../state/accounts/useAccount';
import { useWaitingReleaseIds } from '../../state/signatures/inPerson';
import { useAppSelector } from '../../state/store';
import { useOwnWorkspaces } from '../../state/team/useTeam';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspace, useWorkspaceHub } from '../../state/workspaces/useWorkspace';

/** The menu entry for deleting the current workspace, if it is one of several that are one's own. */
export function useDeleteWorkspace(): MenuItem[] {
  const { t } = useTranslation('workspaces', { keyPrefix: 'remove' });
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const attempt = useAttempt();
  const { id, name, role } = useWorkspace();
  const hasOthers = useOwnWorkspaces().length > 1;
  // The server knows nothing of these, and they would have nowhere to go.
  const hasUploads = useAppSelector((state) => uploadsTo(state.uploadQueue, id).some(isUnfinished));
  const hasReleases = useWaitingReleaseIds().length > 0;

  async function remove(): Promise<void> {
    if (hasUploads || hasReleases) return toast.error(t('unsent'));
    const question = { title: t('title', { name }), message: t('message') };
    if (!(await confirm({ ...question, confirmLabel: t('action'), destructive: true }))) return;
    await api.call(deleteWorkspace, { params: { id } });
    await hub.refresh().catch(ignoreFailure);
    toast.success(t('done'));
  }

  if (role !== 'owner' || !hasOthers) return [];
  const onSelect = (): void => attempt(remove);
  return [{ label: t('action'), icon: 'trash-outline', destructive: true, onSelect }];
}

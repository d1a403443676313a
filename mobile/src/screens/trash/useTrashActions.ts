import type { DeletedItem } from '@glassine/core/library/library';
import { isAtLeast } from '@glassine/core/rules/roles';
import { formatBytes } from '@glassine/core/rules/sizes';
import { lossesFrom } from '@glassine/core/trash/losses';
import { purgeItems, restoreItems } from '@glassine/core/trash/trashItems';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { useRefreshProfile } from '../../state/accounts/useProfile';
import { useAttempt } from '../../state/useAttempt';
import { useOpenWorkspace, useWorkspace } from '../../state/workspaces/useWorkspace';
import { folderName } from '../library/actions/organise';
import { shortened } from '../library/shortened';
import { useShowInLibrary } from '../library/useShowInLibrary';
import { describeLosses } from '../sharing/describeLosses';

type Action = (deleted: readonly DeletedItem[]) => void;

/** An action is undefined for a member whose role does not allow it. */
export interface TrashActions {
  restore: Action | undefined;
  purge: Action | undefined;
}

const idsOf = (deleted: readonly DeletedItem[]): string[] => deleted.map(({ item }) => item.id);

export const sizeOf = (deleted: readonly DeletedItem[]): string =>
  formatBytes(deleted.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));

export function useTrashActions(): TrashActions {
  const { t } = useTranslation('trash');
  const open = useOpenWorkspace();
  const { role } = useWorkspace();
  const attempt = useAttempt();
  const show = useShowInLibrary();
  const refreshProfile = useRefreshProfile();

  async function restore(deleted: readonly DeletedItem[]): Promise<void> {
    const restored = await restoreItems(open, idsOf(deleted));
    const item = restored[0]?.item;
    if (!item) return;
    const displaced = restored.filter((one) => one.displaced).length;
    const folder = folderName(open.library, item.parentId);
    toast.success(t('restored', { count: restored.length, name: shortened(item.name), folder }), {
      description: displaced > 0 ? t('displaced', { count: displaced }) : undefined,
      action: restored.length === 1 ? { label: t('show'), onPress: () => show(item) } : undefined,
    });
  }

  async function purge(deleted: readonly DeletedItem[]): Promise<void> {
    const name = shortened(deleted[0]?.item.name ?? '');
    const losses = await lossesFrom(open, { action: 'purge', ids: idsOf(deleted) });
    const sentences = [
      t('confirm.message', { size: sizeOf(deleted) }),
      ...describeLosses(open, losses, 'lostForGood'),
    ];
    const isSure = await confirm({
      title: t('confirm.title', { count: deleted.length, name }),
      message: sentences.join('\n\n'),
      confirmLabel: t('deleteNow'),
      destructive: true,
    });
    if (!isSure) return;
    await purgeItems(open, idsOf(deleted));
    await refreshProfile();
  }

  return {
    restore: isAtLeast(role, 'editor') ? (deleted) => attempt(() => restore(deleted)) : undefined,
    purge: role === 'owner' ? (deleted) => attempt(() => purge(deleted)) : undefined,
  };
}

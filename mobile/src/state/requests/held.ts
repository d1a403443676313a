import { isFile, type Item } from '@glassine/core/library/item';
import { releaseItems, sharedFoldersAbove } from '@glassine/core/requests/held';
import { loadGranter } from '@glassine/core/sharing/granter';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQuery } from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { i18n } from '../../locales/i18n';
import { useLibrary } from '../library/useLibrary';
import { useLiveEvent } from '../workspaces/useLiveEvent';

export function useIsFolderShared(open: OpenWorkspace, folderId: string | null): boolean {
  const path = useLibrary(open.workspace.id).path(folderId);
  const { data: granter, refetch } = useQuery({
    queryKey: ['folderShares', open.workspace.id],
    queryFn: () => loadGranter(open.account, open.workspace),
    enabled: folderId !== null,
  });
  useLiveEvent('links', () => folderId !== null && refetch({ cancelRefetch: false }));
  return granter?.isShared(path.map(({ id }) => id)) ?? false;
}

/** People count files, and folders only when there is nothing else. */
export function countHeld(held: readonly Item[]): string {
  const files = held.filter(isFile).length;
  return i18n.t(`requests:held.${files > 0 ? 'files' : 'folders'}`, {
    count: files || held.length,
  });
}

/** It asks first, since a key that a link has been given cannot be taken back. */
export async function askToRelease(open: OpenWorkspace, held: readonly Item[]): Promise<void> {
  const t = i18n.getFixedT(null, 'requests', 'held');
  const folders = (await sharedFoldersAbove(open, held)).map(({ name }) => `“${name}”`);
  const isAgreed = await confirm({
    title: t('askTitle', { what: countHeld(held) }),
    message:
      folders.length > 0 ? t('askShared', { folders: folders.join(t('or')) }) : t('askMessage'),
    confirmLabel: t('release'),
  });
  if (!isAgreed) return;
  await releaseItems(open, held);
  toast.success(t('released', { what: countHeld(held) }));
}

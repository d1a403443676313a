import { createFolder } from '@glassine/core/library/createFolder';
import type { FolderItem, Item } from '@glassine/core/library/item';
import type { Tree } from '@glassine/core/library/library';
import { moveItems, undoMove } from '@glassine/core/library/moveItems';
import { renameItem, withExtension } from '@glassine/core/library/renameItem';
import { fitsUnder, tooDeep } from '@glassine/core/rules/depth';
import { itemName } from '@glassine/core/rules/names';
import { lossesFrom } from '@glassine/core/trash/losses';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { toast } from '../../../components/feedback/toast';
import { confirm, prompt } from '../../../components/sheet/ask';
import { i18n } from '../../../locales/i18n';
import { describeLosses } from '../../sharing/describeLosses';
import { countAndName, shortened } from '../shortened';

const t = i18n.getFixedT(null, 'library');

export const folderName = (library: Tree, folderId: string | null): string =>
  shortened((folderId && library.get(folderId)?.name) || t('title'));

function noteNumbering(wanted: string, name: string): void {
  if (name !== wanted) toast.info(t('nameTaken', { name }));
}

function offerUndo(message: string, undo: () => Promise<unknown>): void {
  const onPress = (): void => void undo().catch(toast.error);
  toast.success(message, { action: { label: i18n.t('undo'), onPress } });
}

/** Undefined when the person cancels. */
export async function askForNewFolder(
  open: OpenWorkspace,
  parentId: string | null,
): Promise<FolderItem | undefined> {
  if (!fitsUnder(open.library.path(parentId).length)) throw tooDeep();
  let folder: FolderItem | undefined;
  await prompt({
    title: t('newFolder.title'),
    label: t('name'),
    confirmLabel: t('newFolder.confirm'),
    schema: itemName,
    async onSubmit(name, seed) {
      folder = await createFolder(open, parentId, name, seed);
      noteNumbering(name, folder.name);
    },
  });
  return folder;
}

export async function askToRename(open: OpenWorkspace, item: Item): Promise<void> {
  await prompt({
    title: t(`rename.${item.kind}`),
    label: t('name'),
    confirmLabel: t('actions.rename'),
    initialValue: item.name,
    schema: itemName,
    input: { autoCorrect: false },
    async onSubmit(typed) {
      const wanted = item.kind === 'file' ? withExtension(typed, item.name) : typed;
      noteNumbering(wanted, await renameItem(open, item.id, wanted));
    },
  });
}

/** Asks only when clients would lose something. They see it go at once, which Undo cannot take back. */
async function mayTakeFromClients(
  open: OpenWorkspace,
  items: readonly Item[],
  action: 'delete' | 'move',
  parentId?: string | null,
): Promise<boolean> {
  const losses = await lossesFrom(open, { action, parentId, ids: items.map(({ id }) => id) });
  const sentences = describeLosses(open, losses);
  if (sentences.length === 0) return true;
  return confirm({
    title: t(`askFirst.${action}`, countAndName(items)),
    message: sentences.join('\n\n'),
    confirmLabel: t(losses.closing.length > 0 ? 'askFirst.deleteAndClose' : `actions.${action}`),
    destructive: action === 'delete',
  });
}

export async function moveWithUndo(
  open: OpenWorkspace,
  items: readonly Item[],
  folderId: string | null,
): Promise<void> {
  const ids = items.map(({ id }) => id);
  if (!(await mayTakeFromClients(open, items, 'move', folderId))) return;
  const moved = await moveItems(open, ids, folderId);
  const message = t('move.done', {
    ...countAndName(items),
    folder: folderName(open.library, folderId),
  });
  offerUndo(message, () => undoMove(open, moved));
}

export async function deleteWithUndo(open: OpenWorkspace, items: readonly Item[]): Promise<void> {
  const ids = items.map(({ id }) => id);
  if (!(await mayTakeFromClients(open, items, 'delete'))) return;
  await trashItems(open, ids);
  offerUndo(t('deleted', countAndName(items)), () => restoreItems(open, ids));
}

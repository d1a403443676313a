import type { Item } from '@glassine/core/library/item';
import { moveRefusal } from '@glassine/core/library/moveItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosing } from '../../../components/sheet/useClosing';
import { useAttempt } from '../../../state/useAttempt';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { FolderPickerSheet } from '../FolderPickerSheet';
import { selectionOf } from '../selection';
import { shortened } from '../shortened';
import { moveWithUndo } from './organise';

interface Props {
  /** From one folder. */
  items: readonly Item[];
  onClosed(): void;
}

export function MoveSheet({ items, onClosed }: Props): ReactNode {
  const { t } = useTranslation('library');
  const open = useOpenWorkspace();
  const attempt = useAttempt();
  const closing = useClosing(onClosed);
  const { name = '', parentId = null } = items[0] ?? {};
  return (
    <FolderPickerSheet
      {...closing}
      title={t('move.title', { count: items.length, name: shortened(name) })}
      actionLabel={(folder) => t('move.confirm', { folder })}
      initialFolderId={parentId}
      hiddenIds={selectionOf(items).ids}
      refusalFor={(id) =>
        id === parentId ? t('move.alreadyHere') : moveRefusal(open.library, items, id)?.message
      }
      onPick={(id) => attempt(() => moveWithUndo(open, items, id))}
    />
  );
}

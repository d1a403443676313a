import { isFolder, type Item } from '@glassine/core/library/item';
import { heldBelow, onlyHeld } from '@glassine/core/requests/held';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import type { MenuItem } from '../../../services/types/views';
import { useSave } from '../../../state/downloads/useSave';
import { useNewGallery } from '../../../state/galleries/useNewGallery';
import { useKeepMenuItem } from '../../../state/kept/useKept';
import { askToRelease } from '../../../state/requests/held';
import { useShare } from '../../../state/sharing/useShare';
import { useCopyToWorkspace } from '../../../state/team/useCopyToWorkspace';
import { useAttempt } from '../../../state/useAttempt';
import { useOpenWorkspace, useWorkspace } from '../../../state/workspaces/useWorkspace';
import { askToRename, deleteWithUndo } from './organise';

const ICONS = {
  share: 'share-outline',
  newGallery: 'images-outline',
  release: 'eye-outline',
  rename: 'pencil-outline',
  move: 'folder-outline',
  copyToWorkspace: 'copy-outline',
  delete: 'trash-outline',
} satisfies Record<string, IconName>;

type ActionName = keyof typeof ICONS;
type Entry = MenuItem & { icon: IconName };

export interface ItemActions {
  canEdit: boolean;
  /** Those of the named actions that this member may take on these items. */
  offered(names: ActionName[], items: readonly Item[]): Entry[];
  menuFor(items: readonly Item[], organising?: ActionName[]): MenuItem[];
}

interface Result {
  actions: ItemActions;
  /** The items that a destination is being chosen for. */
  moving: readonly Item[] | undefined;
  stopMoving(): void;
}

const soleFolderName = ([first, second]: Item[]): string | undefined =>
  first?.kind === 'folder' && !second ? first.name : undefined;

export function useItemActions(): Result {
  const { t } = useTranslation(['library', 'requests']);
  const open = useOpenWorkspace();
  const canEdit = isAtLeast(useWorkspace().role, 'editor');
  const attempt = useAttempt();
  const share = useShare();
  const newGallery = useNewGallery();
  const copyToWorkspace = useCopyToWorkspace();
  const save = useSave();
  const keep = useKeepMenuItem();
  const [moving, move] = useState<readonly Item[]>();

  const actions = useMemo((): ItemActions => {
    const labels = {
      ...t('actions', { returnObjects: true }),
      release: t('requests:held.release'),
    };
    const tasks: Record<ActionName, (items: Item[]) => unknown> = {
      share,
      newGallery: (items) => newGallery(items, soleFolderName(items)),
      release: (items) =>
        askToRelease(open, [...onlyHeld(items), ...heldBelow(open.library, onlyHeld(items))]),
      rename: ([item]) => item && askToRename(open, item),
      move,
      copyToWorkspace,
      delete: (items) => deleteWithUndo(open, items),
    };

    function offered(names: ActionName[], items: readonly Item[]): Entry[] {
      if (!canEdit || items.length === 0) return [];
      return names
        .filter((name) => name !== 'rename' || items.length === 1)
        .filter((name) => name !== 'release' || items.some(({ isHeld }) => isHeld))
        .map((name) => ({
          label: labels[name],
          icon: ICONS[name],
          destructive: name === 'delete',
          onSelect: () => attempt(() => tasks[name]([...items])),
        }));
    }

    return {
      canEdit,
      offered,
      menuFor: (items, organising = ['rename', 'move', 'copyToWorkspace', 'delete']) => [
        ...offered(['share', 'newGallery', 'release'], items),
        ...(items.length > 0 ? save(items) : []),
        ...(items.length === 1 ? items.filter(isFolder).map(keep) : []),
        ...offered(organising, items),
      ],
    };
  }, [t, open, canEdit, attempt, share, newGallery, copyToWorkspace, save, keep]);

  return { actions, moving, stopMoving: () => move(undefined) };
}

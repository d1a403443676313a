import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { MenuItem } from '../../../services/types/views';
import { useAttempt } from '../../../state/useAttempt';
import { useOpenWorkspace } from '../../../state/workspaces/useWorkspace';
import { useUploadMenu } from '../../uploads/useUploadMenu';
import { askForNewFolder } from '../actions/organise';
import { selectionOf } from '../selection';
import type { ShownFolder } from '../shownFolder';

interface FolderMenus {
  uploads: MenuItem[];
  newFolder: MenuItem;
  select: MenuItem;
  /** For the folder as a whole. */
  more: MenuItem[];
}

export function useFolderMenus({ id, path, items, selection, actions }: ShownFolder): FolderMenus {
  const { t } = useTranslation(['library', 'trash']);
  const navigation = useAppNavigation();
  const open = useOpenWorkspace();
  const attempt = useAttempt();
  return {
    uploads: useUploadMenu({ workspaceId: open.workspace.id, folderId: id }),
    newFolder: {
      label: t('newFolder.title'),
      icon: 'add',
      onSelect: () => attempt(() => askForNewFolder(open, id)),
    },
    select: {
      label: t('selection.start'),
      icon: 'checkmark-circle-outline',
      disabled: !items?.length,
      onSelect: () => selection.set(selectionOf([])),
    },
    more: [
      ...actions.menuFor(path.slice(-1), ['rename', 'copyToWorkspace']),
      {
        label: t('trash:title'),
        icon: 'trash-outline',
        onSelect: () => navigation.navigate('Trash'),
      },
    ],
  };
}

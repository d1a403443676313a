import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../components/screen/Screen';
import { useAskWhileShown } from '../../state/background/useScheduler';
import { useFolderItems } from '../../state/library/useFolderItems';
import { useMarkFilter } from '../../state/library/useMarkFilter';
import { useAppSelector } from '../../state/store';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { useIsWide } from '../../theme';
import { FolderDropZone } from '../uploads/DropZone';
import { WorkspaceSwitcher } from '../workspaces/WorkspaceSwitcher';
import { MoveSheet } from './actions/MoveSheet';
import { useItemActions } from './actions/useItemActions';
import { Breadcrumbs } from './Breadcrumbs';
import { DragBadge } from './desktop/DragBadge';
import { useDragToMove } from './desktop/useDragToMove';
import { FolderContents } from './FolderContents';
import { AddButton, FolderButtons, FolderTrail } from './header/FolderControls';
import { LibraryTotals } from './header/LibraryTotals';
import { SelectionButtons } from './header/SelectionButtons';
import { SelectionBar } from './SelectionBar';
import type { ShownFolder } from './shownFolder';
import { TableHeadings } from './table/TableHeadings';
import { useFolderNavigation } from './useFolderNavigation';
import { useSelection } from './useSelection';

interface Props {
  folderId: string | null;
  revealId: string | undefined;
}

export function FolderView({ folderId, revealId }: Props): ReactNode {
  const { t } = useTranslation('library');
  const isWide = useIsWide();
  const workspace = useWorkspace();
  const isList = useAppSelector((state) => state.libraryView.layout === 'list');
  const { library, items: all } = useFolderItems(folderId);
  useAskWhileShown('fillThumbnails', `${workspace.id}/${folderId ?? ''}`, all?.length);
  const marks = useMarkFilter(library, folderId);
  const items = marks.found ?? all;
  // What Search leads to must not be hidden.
  const { setFilter } = marks;
  useEffect(() => (revealId ? setFilter({}) : undefined), [revealId, setFilter]);
  const selection = useSelection(items);
  const { actions, moving, stopMoving } = useItemActions();
  const goTo = useFolderNavigation(folderId);

  const path = library.path(folderId);
  const exists = folderId === null || path.length > 0;
  const canAdd = exists && actions.canEdit;
  const folder: ShownFolder = {
    id: folderId,
    path,
    exists,
    canAdd,
    items,
    marks,
    selection,
    actions,
    goTo,
  };
  const drag = useDragToMove(folder);
  const name = path.at(-1)?.name ?? t('title');
  const crumbs = { litId: drag?.targetId, onOpen: goTo };
  const above = <Breadcrumbs path={path.slice(0, -1)} endsHere={false} most={3} {...crumbs} />;

  const byWidth: Partial<ScreenProps> = isWide
    ? {
        eyebrow: folderId === null ? <LibraryTotals /> : above,
        toolbar: isList && Boolean(items?.length) && <TableHeadings />,
      }
    : {
        eyebrow: <WorkspaceSwitcher />,
        toolbar: <FolderTrail folder={folder} litId={drag?.targetId} />,
        floating: canAdd && <AddButton folder={folder} />,
      };
  const whileSelecting: Partial<ScreenProps> | false = selection.isActive && {
    actions: <SelectionButtons folder={folder} />,
    floating: <SelectionBar items={selection.items} actions={actions} />,
  };

  return (
    <Screen
      large
      fullWidth
      title={name}
      actions={<FolderButtons folder={folder} />}
      {...byWidth}
      {...whileSelecting}
    >
      <FolderContents folder={folder} revealId={revealId} drag={drag} />
      {canAdd && (
        <FolderDropZone destination={{ workspaceId: workspace.id, folderId }} name={name} />
      )}
      {drag && <DragBadge drag={drag} />}
      {moving && <MoveSheet items={moving} onClosed={stopMoving} />}
    </Screen>
  );
}

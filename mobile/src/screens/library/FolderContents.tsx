import type { Item } from '@glassine/core/library/item';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { useLibrary } from '../../state/library/useLibrary';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';
import { useAppSelector } from '../../state/store';
import { useIsWide } from '../../theme';
import { useFolderKeys } from './desktop/useFolderKeys';
import { useScrollWhileDragging, type Drag } from './desktop/useItemDrag';
import { FolderPlaceholder } from './FolderPlaceholder';
import type { CellState } from './grid/cellControls';
import { gridRows, measureGrid, needRoomyCards, newerRows, type GridRow } from './grid/gridRows';
import { GridRowView, rowKey, rowShape } from './grid/GridRowView';
import { useBringIntoView } from './grid/useBringIntoView';
import { FolderFilters } from './header/FolderFilters';
import { LibraryNotices } from './LibraryNotices';
import type { ShownFolder } from './shownFolder';
import { useCellControls } from './useCellControls';
import { useReveal } from './useReveal';

interface Props {
  folder: ShownFolder;
  revealId: string | undefined;
  drag: Drag | undefined;
}

export function FolderContents({ folder, revealId, drag }: Props): ReactNode {
  const { items, selection, actions } = folder;
  const { width, side } = useScreenLayout();
  const isWide = useIsWide();
  const layout = useAppSelector((state) => state.libraryView.layout);
  const isRoomy = useMemo(() => needRoomyCards(items ?? []), [items]);
  const grid = useMemo(
    () => measureGrid(width, side, isWide, isRoomy),
    [width, side, isWide, isRoomy],
  );
  const rows = useMemo(() => gridRows(items ?? [], layout, grid), [items, layout, grid]);
  const library = useLibrary();
  const shown = useMemo(() => {
    const newerIds = folder.marks.found ? [] : library.newerIn(folder.id);
    return newerIds.length > 0 ? [...rows, ...newerRows(newerIds)] : rows;
  }, [rows, library, folder.id, folder.marks.found]);
  const selectionMenu = useMemo(() => actions.menuFor(selection.items), [actions, selection.items]);

  const list = useRef<FlashListRef<GridRow>>(null);
  const bringIntoView = useBringIntoView(list, rows);
  const controls = useCellControls(folder, bringIntoView);
  useFolderKeys(folder, rows, bringIntoView);
  useScrollWhileDragging(list, drag);

  const stateOf = ({ id }: Item): CellState => ({
    selected: selection.isActive ? selection.has(id) : undefined,
    menu: selection.has(id) ? selectionMenu : undefined,
    lit: id === revealId || id === drag?.targetId,
  });

  return (
    <ScreenList
      ref={list}
      bleed
      data={shown}
      keyExtractor={rowKey}
      getItemType={rowShape}
      renderItem={({ item: row }) => (
        <GridRowView row={row} grid={grid} controls={controls} stateOf={stateOf} />
      )}
      onLoad={useReveal(list, rows, revealId)}
      onRefresh={useRefreshLibrary()}
      ListHeaderComponent={
        items && (
          <>
            <LibraryNotices />
            <FolderFilters folder={folder} />
          </>
        )
      }
      ListEmptyComponent={<FolderPlaceholder folder={folder} grid={grid} layout={layout} />}
    />
  );
}

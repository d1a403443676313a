import { asPartOfFolder, type MarkFilter } from '@glassine/core/catalogue/markFilter';
import { isFile, isFolder, type FileItem, type Item } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chips } from '../../components/controls/Chips';
import { TextButton } from '../../components/controls/TextButton';
import { List } from '../../components/List';
import { Sheet } from '../../components/sheet/Sheet';
import { useFolderItems } from '../../state/library/useFolderItems';
import { useMarkFilter } from '../../state/library/useMarkFilter';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';
import { size, space, useIsWide } from '../../theme';
import { MarkFilters } from '../catalogue/MarkFilters';
import type { CellControls, CellState, HeldKeys } from './grid/cellControls';
import { gridRows, measureGrid } from './grid/gridRows';
import { GridRowView, rowKey, rowShape } from './grid/GridRowView';
import { PickerBody } from './PickerBody';
import { extendedTo, selectionOf, toggled } from './selection';

interface Props {
  visible: boolean;
  onClose(): void;
  onClosed?(): void;
  workspaceId?: string;
  /** Offers the other workspaces too. All that is picked comes from one of them. */
  anyWorkspace?: boolean;
  title: string;
  multiple?: boolean;
  /** With `multiple`, whole folders can be ticked too. */
  allowFolders?: boolean;
  accept?(file: FileItem): boolean;
  /** Offers stars, labels and keywords. All that they find comes as its folder, less `skippedIds`. */
  filtersByMarks?: boolean;
  onPick(items: Item[], skippedIds?: string[]): void;
  /** Shown above the Library. */
  children?: ReactNode;
}

/** Picks from the Library. What is ticked stays ticked from one folder to the next. */
export function ItemPickerSheet(props: Props): ReactNode {
  const { visible, onClose, title, multiple, allowFolders, accept } = props;
  const { t } = useTranslation(['library', 'catalogue']);
  const workspaces = useWorkspaces();
  const [chosenId, setChosenId] = useState<string>();
  const workspaceId = chosenId ?? props.workspaceId;
  const [folderId, enter] = useState<string | null>(null);
  const [selection, select] = useState(selectionOf([]));
  const { library, items = [] } = useFolderItems(folderId, workspaceId);
  const marks = useMarkFilter(library, folderId, visible && Boolean(props.filtersByMarks));
  const width = Math.min(useWindowDimensions().width, size.column);
  const grid = measureGrid(width, space.lg, useIsWide());

  const shown = marks.found ?? items.filter((item) => isFolder(item) || (accept?.(item) ?? true));
  const tickable = allowFolders ? shown : shown.filter(isFile);
  const hasAll = tickable.every(({ id }) => selection.ids.has(id));
  const picked = [...selection.ids].flatMap((id) => library.get(id) ?? []);

  function finish(chosen: Item[], skippedIds?: string[]): void {
    props.onPick(chosen, skippedIds);
    onClose();
  }

  function finishWithFound(): void {
    const part = asPartOfFolder(library, folderId, shown);
    finish(part.items, part.skippedIds);
  }

  /** A ticked folder would bring all its photos, so the filter looks inside it instead. */
  function setFilter(filter: MarkFilter): void {
    const [folder, another] = picked.filter(isFolder);
    if (folder && !another) enter(folder.id);
    select(selectionOf(picked.filter(isFile)));
    marks.setFilter(filter);
  }

  function startIn(id: string | undefined): void {
    setChosenId(id);
    enter(null);
    marks.setFilter({});
    select(selectionOf([]));
  }

  function reset(): void {
    startIn(undefined);
    props.onClosed?.();
  }

  function tick({ id }: Item, { shift }: HeldKeys): void {
    select(shift ? extendedTo(selection, id, tickable) : toggled(selection, id));
  }

  function tickAll(): void {
    const here = selectionOf(tickable).ids;
    const elsewhere = picked.filter(({ id }) => !here.has(id));
    select(selectionOf(hasAll ? elsewhere : [...elsewhere, ...tickable]));
  }

  const controls: CellControls = {
    onCheck: multiple && allowFolders ? tick : undefined,
    onPress(item, held) {
      if (isFolder(item)) enter(item.id);
      else if (multiple) tick(item, held);
      else finish([item]);
    },
  };
  const stateOf = (item: Item): CellState =>
    multiple && (allowFolders || isFile(item))
      ? { isNamed: true, selected: selection.ids.has(item.id), checksApart: isFolder(item) }
      : { isNamed: true };

  const offersFound = picked.length === 0 && Boolean(marks.found?.length);
  const footer = offersFound ? (
    <Button
      label={t('catalogue:marks.choose', { count: shown.length })}
      onPress={finishWithFound}
    />
  ) : (
    multiple && (
      <Button
        label={t('picker.confirm', { count: picked.length })}
        disabled={picked.length === 0}
        onPress={() => finish(picked)}
      />
    )
  );
  const action = multiple && tickable.length > 0 && (
    <TextButton label={t(hasAll ? 'selection.none' : 'selection.all')} onPress={tickAll} />
  );

  return (
    <Sheet fill visible={visible} title={title} footer={footer} onClose={onClose} onClosed={reset}>
      {props.children}
      {props.anyWorkspace && workspaces.length > 1 && (
        <View style={styles.workspaces}>
          <Chips
            label={t('picker.workspace')}
            options={workspaces.map(({ id, name }) => ({ value: id, label: name }))}
            value={workspaceId}
            onChange={startIn}
          />
        </View>
      )}
      <PickerBody
        workspaceId={workspaceId}
        folderId={folderId}
        onOpen={enter}
        action={action}
        filters={<MarkFilters marks={{ ...marks, setFilter }} style={styles.filters} />}
        emptyTitle={
          shown.length === 0 && t(marks.found ? 'catalogue:marks.none' : 'picker.nothing')
        }
      >
        <List
          key={folderId}
          data={gridRows(shown, 'grid', grid)}
          keyExtractor={rowKey}
          getItemType={rowShape}
          renderItem={({ item: row }) => (
            <GridRowView row={row} grid={grid} controls={controls} stateOf={stateOf} />
          )}
        />
      </PickerBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingBottom: space.md },
  workspaces: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});

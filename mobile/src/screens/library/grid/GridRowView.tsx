import type { Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupCell } from '../../../components/content/Card';
import { UnreadableRow } from '../../../components/rows/UnreadableRow';
import { space } from '../../../theme';
import type { CellControls, CellState } from './cellControls';
import type { Grid, GridRow } from './gridRows';
import { ItemCell, shareOfRow } from './ItemCell';

interface Props {
  row: GridRow;
  grid: Grid;
  controls: CellControls;
  stateOf(item: Item): CellState;
}

export const rowKey = (row: GridRow): string => row.key;
export const rowShape = (row: GridRow): string => row.shape;

export function GridRowView({ row, grid, controls, stateOf }: Props): ReactNode {
  const { shape, items, index, count, aspects, spare = 0 } = row;
  const { columns, gap, side } = grid[shape];
  const cells = (
    <View style={[styles.cells, { gap }]}>
      {Array.from({ length: aspects?.length ?? columns }, (_, column) => {
        const item = items[column];
        // Keyed by column, so that a recycled row keeps its cells.
        return item ? (
          <ItemCell
            key={column}
            item={item}
            shape={shape}
            aspect={aspects?.[column]}
            controls={controls}
            {...stateOf(item)}
          />
        ) : (
          <View key={column} style={styles.gap} />
        );
      })}
      {spare > 0 && <View style={shareOfRow(spare)} />}
    </View>
  );
  const endsFolders = shape === 'card' && index === count - 1;
  const paddingTop = row.needsNewerApp && index === 0 ? space.lg : 0;
  return (
    <View
      style={{ paddingHorizontal: side, paddingTop, paddingBottom: endsFolders ? space.lg : gap }}
    >
      {shape === 'line' ? (
        <GroupCell index={index} count={count}>
          {row.needsNewerApp ? <UnreadableRow reason="newer" /> : cells}
        </GroupCell>
      ) : (
        cells
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cells: { flexDirection: 'row' }, gap: { flex: 1 } });

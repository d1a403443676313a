import { hasPicture, isFile, isFolder, type Item } from '@glassine/core/library/item';
import { chunks } from '@glassine/core/lists';
import { sum } from '@glassine/core/sum';
import type { LibraryLayout } from '../../../state/library/viewSlice';
import { space } from '../../../theme';

export type CellShape = 'card' | 'cover' | 'tile' | 'line';

/** A line of the list. Whole lines are virtualised, since folders and files differ in columns. */
export interface GridRow {
  key: string;
  shape: CellShape;
  items: readonly Item[];
  /** Among the rows of its shape. */
  index: number;
  count: number;
  /** For whole frames in place of squares: each tile's width, and the width left over, in heights. */
  aspects?: number[];
  spare?: number;
  /** It has no items, and holds the place of one that a later release wrote. */
  needsNewerApp?: boolean;
}

export function aspectOf(item: Item): number {
  const { width, height } = item.record;
  return hasPicture(item) && width && height ? width / height : 1;
}

export interface Track {
  columns: number;
  gap: number;
  side: number;
}

export type Grid = Record<CellShape, Track>;

const NARROW = { card: 160, tile: 130 };
const WIDE = { card: 220, tile: 164 };
const ROOMY_CARD = 300;
const LETTERS_ON_A_CARD = 11;

export const needRoomyCards = (items: readonly Item[]): boolean =>
  items.some((item) => isFolder(item) && item.name.length > LETTERS_ON_A_CARD);

/** On a phone the photos run from edge to edge, and in a wide window they keep its gutter. */
export function measureGrid(
  width: number,
  side: number,
  isWide: boolean,
  roomyCards = false,
): Grid {
  const aim = isWide ? WIDE : NARROW;
  const tileSide = isWide ? side : 0;
  const cards = Math.floor((width - 2 * side) / aim.card);
  return {
    card: {
      columns: Math.max(1, roomyCards ? Math.floor((width - 2 * side) / ROOMY_CARD) : cards),
      gap: space.md,
      side,
    },
    cover: { columns: Math.max(2, cards), gap: isWide ? space.lg : space.md, side },
    tile: {
      columns: Math.max(3, Math.round((width - 2 * tileSide) / aim.tile)),
      gap: isWide ? space.xs : space.xxs,
      side: tileSide,
    },
    line: { columns: 1, gap: 0, side },
  };
}

export function gridRows(items: readonly Item[], layout: LibraryLayout, grid: Grid): GridRow[] {
  const rowsOf = (shape: CellShape, some: readonly Item[]): GridRow[] =>
    chunks(some, grid[shape].columns).map((items, index, { length: count }) => ({
      key: `${shape}-${index}`,
      shape,
      items,
      index,
      count,
    }));
  if (layout === 'list') return rowsOf('line', items);
  if (items.every(isFolder)) return rowsOf('cover', items);
  return [...rowsOf('card', items.filter(isFolder)), ...rowsOf('tile', items.filter(isFile))];
}

export const newerRows = (ids: readonly string[]): GridRow[] =>
  ids.map((key, index) => ({
    key,
    shape: 'line',
    items: [],
    index,
    count: ids.length,
    needsNewerApp: true,
  }));

export const rowHolding = (rows: readonly GridRow[], itemId: string | undefined): number =>
  rows.findIndex(({ items }) => items.some(({ id }) => id === itemId));

/** How far across its row a tile's middle is, from 0 to 1. */
const middleOf = ({ aspects = [], spare = 0 }: GridRow, column: number): number =>
  (sum(aspects.slice(0, column)) + (aspects[column] ?? 0) / 2) / (sum(aspects) + spare);

function nearestIn(
  row: GridRow | undefined,
  from: GridRow | undefined,
  column: number,
): Item | undefined {
  if (!row?.aspects || !from) return row?.items[column] ?? row?.items.at(-1);
  const distances = row.items.map((_, at) => Math.abs(middleOf(row, at) - middleOf(from, column)));
  return row.items[distances.indexOf(Math.min(...distances))];
}

/** The item that an arrow key, Home or End leads to. From nowhere, the arrows lead to the first. */
export function neighbour(
  rows: readonly GridRow[],
  itemId: string | undefined,
  key: string,
): Item | undefined {
  const row = rowHolding(rows, itemId);
  const here = rows[row]?.items;
  if (key === 'End') return rows.at(-1)?.items.at(-1);
  if (key === 'Home' || (!here && key.startsWith('Arrow'))) return rows[0]?.items[0];

  const column = here?.findIndex(({ id }) => id === itemId) ?? 0;
  const above = rows[row - 1]?.items;
  const below = rows[row + 1]?.items;
  const targets: Record<string, Item | undefined> = {
    ArrowLeft: here?.[column - 1] ?? above?.at(-1),
    ArrowRight: here?.[column + 1] ?? below?.[0],
    ArrowUp: nearestIn(rows[row - 1], rows[row], column),
    ArrowDown: nearestIn(rows[row + 1], rows[row], column),
  };
  return targets[key];
}

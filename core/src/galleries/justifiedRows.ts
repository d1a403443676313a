// Rows that each fill the width, so that no photograph is cropped. An aspect is a width over a height.
import { clamp } from '../clamp';
import { sum } from '../sum';

const LEAST_TILE_WIDTH = 44;

type Row = number[];

export interface RowRules {
  width: number;
  gap: number;
  /** The height that rows stay near. */
  aim: number;
  /** A row that would have to grow by more than this to fill the width is left short. */
  mostStretch: number;
}

/** Each row takes photographs for as long as that lowers its cost. */
function breakIntoRows(aspects: number[], cost: (row: Row) => number): Row[] {
  const rows: Row[] = [];
  for (const aspect of aspects) {
    const row = rows.at(-1);
    if (row && cost([...row, aspect]) < cost(row)) row.push(aspect);
    else rows.push([aspect]);
  }

  // The last two rows share out what is left, so that the grid ends flush.
  const rest = rows.splice(-2).flat();
  const worst = (ending: Row[]): number => Math.max(...ending.map(cost));
  const endings = rest.map((_, cut) => (cut ? [rest.slice(0, cut), rest.slice(cut)] : [rest]));
  return rows.concat(endings.sort((a, b) => worst(a) - worst(b))[0] ?? []);
}

export function justifyRows(
  aspects: number[],
  { width, gap, aim, mostStretch }: RowRules,
): { aspects: Row; height: number }[] {
  const fullHeight = (row: Row): number => (width - gap * (row.length - 1)) / sum(row);
  const rows = breakIntoRows(
    aspects.map((aspect) => clamp(aspect, 1 / 3, 8)),
    (row) => {
      const height = fullHeight(row);
      const canBeTapped = Math.min(...row) * height >= LEAST_TILE_WIDTH;
      return canBeTapped ? Math.max(height / aim, aim / height) : Number.MAX_VALUE;
    },
  );
  return rows.map((row) => ({
    aspects: row,
    height: fullHeight(row) > aim * mostStretch ? aim : fullHeight(row),
  }));
}

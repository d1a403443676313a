import Papa from 'papaparse';

// Papa's own pattern stops at the first line break, and comments have several lines.
const LOOKS_LIKE_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// Without the byte order mark, Excel reads accents wrongly.
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number | boolean | null | undefined;

/** Each column's heading, and what a row has under it. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

const inWords = (cell: Cell): Cell => (typeof cell === 'boolean' ? (cell ? 'Yes' : 'No') : cell);

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
export function toCsv<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const cells = Object.values(columns);
  const lines = rows.map((row) => cells.map((cellOf) => inWords(cellOf(row))));
  const table = [Object.keys(columns), ...lines];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: LOOKS_LIKE_A_FORMULA });
}

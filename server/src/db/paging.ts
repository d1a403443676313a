import { PAGE_BYTES, PAGE_ROWS } from '@glassine/core/api/contracts/paging';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';
import { isAnyOf } from './database';

/** A list that a person scrolls through. */
export const SHORT_PAGE = 50;
/** A list that a device needs the whole of. */
export const LONG_PAGE = PAGE_ROWS;

/** A list's order: by a time or a counter if it has one, then by id. */
export interface Order<Row> {
  by?: { column: Column; of(row: Row): number };
  id: Column;
  oldestFirst?: boolean;
}

/** What a list's query adds to its own conditions. */
export interface Slice {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

function sliceOf<Row>(order: Order<Row>, where: SQL | undefined, limit: number): Slice {
  const columns = order.by ? [order.by.column, order.id] : [order.id];
  return { where, orderBy: columns.map(order.oldestFirst ? asc : desc), limit };
}

export const sliceOfIds = <Row>(order: Order<Row>, ids: readonly string[]): Slice =>
  sliceOf(order, isAnyOf(order.id, ids), ids.length);

function isPast<Row>({ by, id, oldestFirst }: Order<Row>, place: string): SQL {
  const [value, lastId] = place.split('.');
  const beyond = sql.raw(oldestFirst ? '>' : '<');
  if (!by) return sql`${id} ${beyond} ${lastId}`;
  return sql`(${by.column}, ${id}) ${beyond} (${sql.param(Number(value), by.column)}, ${lastId})`;
}

interface ByteLimit<Row> {
  mostBytes?: number;
  /** For rows that grow after they are read. */
  bytesOf?(row: Row): number;
}

const jsonBytes = (row: unknown): number => Buffer.byteLength(JSON.stringify(row)) + 1;

/** Always at least one, so that a list moves on. */
export function firstThatFit<Row>(
  rows: Row[],
  { mostBytes = PAGE_BYTES, bytesOf = jsonBytes }: ByteLimit<Row> = {},
): Row[] {
  let total = 0;
  const over = rows.findIndex((row) => (total += bytesOf(row)) > mostBytes);
  return over < 0 ? rows : rows.slice(0, Math.max(over, 1));
}

/** A place names no row, so a list goes on past one that has been deleted meanwhile. */
export async function readPage<Row extends { id: string }>(
  order: Order<NoInfer<Row>>,
  { after, size, ...byteLimit }: { after?: string; size: number } & ByteLimit<NoInfer<Row>>,
  find: (slice: Slice) => Promise<Row[]>,
): Promise<{ rows: Row[]; next: string | null }> {
  const found = await find(sliceOf(order, after ? isPast(order, after) : undefined, size + 1));
  const rows = firstThatFit(found.slice(0, size), byteLimit);
  const last = found.length > rows.length ? rows.at(-1) : undefined;
  return { rows, next: last ? `${order.by?.of(last) ?? 0}.${last.id}` : null };
}

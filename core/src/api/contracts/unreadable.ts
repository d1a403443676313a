// One row that this release cannot read must not hide the rest of its list.
import * as z from 'zod/mini';
import { DecryptionError, NewerFormatError, nullIfNewer } from '../../crypto/DecryptionError';

/** `newer` needs a newer app. `damaged` failed to decrypt. */
export type UnreadableReason = 'newer' | 'damaged';

/** Stands in a list for a row that cannot be read, with the fields that identify and order it. */
export type Unreadable<Kept = { id: string }> = Kept & { unreadable: UnreadableReason };

export type Readable<Row> = Exclude<Row, Unreadable<unknown>>;

export const isReadable = <Row extends object>(row: Row): row is Readable<Row> =>
  !('unreadable' in row);

export const isUnreadable = <Row extends object>(
  row: Row,
): row is Extract<Row, Unreadable<unknown>> => 'unreadable' in row;

/** Null for a failure that says nothing about the stored value, such as a lost connection. */
export function unreadableReason(error: unknown): UnreadableReason | null {
  if (error instanceof NewerFormatError) return 'newer';
  return error instanceof DecryptionError ? 'damaged' : null;
}

function standIn<Row, Key extends keyof Row>(
  row: Row,
  kept: readonly Key[],
  unreadable: UnreadableReason,
): Unreadable<Pick<Row, Key>> {
  const fields = Object.fromEntries(kept.map((name) => [name, row[name]])) as Pick<Row, Key>;
  return { ...fields, unreadable };
}

type OrUnreadable<Row, Key extends keyof Row> = Row | Unreadable<Pick<Row, Key>>;

/**
 * For a row in a reply. One that the schema refuses, as for an unknown theme, kind or status,
 * reaches the caller as an `Unreadable` with only its `kept` fields, which no release may change.
 * The server still checks what it sends against the whole schema.
 */
/* @__NO_SIDE_EFFECTS__ */
export function orUnreadable<Row extends object, Key extends keyof Row>(
  row: z.core.$ZodType<Row>,
  kept: readonly Key[],
): z.ZodMiniType<OrUnreadable<Row, Key>> {
  return z.catch<z.core.$ZodType<OrUnreadable<Row, Key>>>(
    row,
    // Zod also calls this with nothing, to find a default for the API's JSON Schema.
    (refused) => refused && standIn(Object(refused.value) as Row, kept, 'newer'),
  );
}

/** Decrypts each row, in order. One that is newer or damaged becomes an `Unreadable`. */
export function openEach<Row extends object, Key extends keyof Row, Opened>(
  rows: readonly Row[],
  kept: readonly Key[],
  open: (row: Readable<Row>) => Promise<Opened>,
): Promise<(Opened | Unreadable<Pick<Row, Key>>)[]> {
  return Promise.all(
    rows.map(async (row) => {
      if (!isReadable(row)) return row as Unreadable<Row>;
      try {
        return await open(row);
      } catch (error) {
        const reason = unreadableReason(error);
        if (!reason) throw error;
        return standIn<Row, Key>(row, kept, reason);
      }
    }),
  );
}

/** For rows that hold keys, where tampering must stop everything. Only newer ones are set aside. */
export async function openUnlessNewer<Row extends object, Opened>(
  rows: readonly Row[],
  open: (row: Readable<Row>) => Promise<Opened>,
): Promise<{ opened: Opened[]; newer: Row[] }> {
  const results = await Promise.all(
    rows.map(async (row) => (isReadable(row) ? nullIfNewer(open(row)) : null)),
  );
  return {
    opened: results.filter((opened) => opened !== null),
    newer: rows.filter((_, at) => results[at] === null),
  };
}

/**
 * For a list in a reply that is only searched for known values. An unknown one stays in it as it
 * came, so that it is still there when the list is sent back.
 */
/* @__NO_SIDE_EFFECTS__ */
export function orUnknown<Value>(known: z.core.$ZodType<Value>): z.ZodMiniType<Value> {
  return z.catch(known, (refused) => refused?.value as Value);
}

import type { FeedRow, RowAddress } from '../api/contracts/sync';
import { isReadable, isUnreadable, openEach, type Unreadable } from '../api/contracts/unreadable';
import { NewerFormatError } from '../crypto/DecryptionError';
import type { Cipher } from '../crypto/primitives';
import type { Keyring } from '../crypto/workspaceKeys';
import { ascending, remembered } from '../lists';
import { declarationOf, isRowKind, type OpenedRow, type RowKind } from './rowKinds';

/** Trimming waits for this much excess, so that where the older rows begin seldom moves. */
const TRIM_AT = 1.25;

export interface Timed<Value> {
  at: number;
  value: Value;
}

/** Holds the place of a row that is damaged, or that a later release wrote. */
export type UnreadableFeedRow = Unreadable<{
  id: string;
  workspaceId: string;
  at: number;
  sent: unknown;
}>;

/** What the server sent is kept whole, so that a later release can read what this one cannot. */
export interface HeldRow extends Timed<{ id: string } | UnreadableFeedRow> {
  sent: FeedRow;
}

/** The rows of one kind, newest first. */
export interface RowList<Row> {
  rows: readonly Row[];
  /** The same, with those that cannot be read in their places. */
  all: readonly (Row | UnreadableFeedRow)[];
  /** Rows from this time back are only on the server. Null when the device has them all. */
  leftOutUpTo: number | null;
}

export async function openRows(
  cipher: Cipher,
  keyring: Keyring,
  rows: readonly FeedRow[],
): Promise<HeldRow[]> {
  const { workspaceId } = keyring;
  const values = await openEach(rows, ['id'], async ({ kind, row }) => {
    const declared = isRowKind(kind) ? declarationOf(kind) : undefined;
    const understood = declared?.row.safeParse(row).data;
    if (!declared || !understood) throw new NewerFormatError(kind);
    return declared.open(cipher, keyring, understood);
  });
  return values.map((value, index) => {
    const sent = rows[index] as FeedRow;
    const place = isUnreadable(value) && { at: sent.at, sent: sent.row };
    return { sent, at: sent.at, value: { ...value, ...place, workspaceId } };
  });
}

const newestFirst = (a: Timed<{ id: string }>, b: Timed<{ id: string }>): number =>
  b.at - a.at || ascending(b.value.id, a.value.id);

/** One kind in one workspace, as it stood at one moment. */
export interface KindSnapshot {
  timed: readonly Timed<HeldRow['value']>[];
  leftOutUpTo: number | null;
}

/** One list from those of several workspaces. It ends where the first of them is cut off. */
export function toList<Kind extends RowKind>(
  snapshots: readonly KindSnapshot[],
): RowList<OpenedRow<Kind>> {
  const cutOff = Math.max(-1, ...snapshots.map(({ leftOutUpTo }) => leftOutUpTo ?? -1));
  const all = snapshots
    .flatMap(({ timed }) => timed)
    .filter(({ at }) => at > cutOff)
    .sort(newestFirst)
    .map(({ value }) => value) as (OpenedRow<Kind> | UnreadableFeedRow)[];
  const rows = all.filter(isReadable) as OpenedRow<Kind>[];
  return { rows, all, leftOutUpTo: cutOff < 0 ? null : cutOff };
}

interface Overlay extends RowAddress {
  fields: object;
}

/** One workspace's rows as the server has confirmed them, with this device's latest edits laid over. */
export class RowIndex {
  leftOutUpTo: Readonly<Record<string, number>> = {};

  readonly #held = new Map<string, Map<string, HeldRow>>();
  readonly #snapshots = new Map<string, KindSnapshot>();
  readonly #changed = new Set<string>();
  readonly #overlays = new Set<Overlay>();

  get<Kind extends RowKind>(kind: Kind, id: string): OpenedRow<Kind> | undefined {
    const value = this.#held.get(kind)?.get(id)?.value;
    return value && isReadable(value) ? (value as OpenedRow<Kind>) : undefined;
  }

  has(id: string): boolean {
    return [...this.#held.values()].some((rows) => rows.has(id));
  }

  /** The same object until a row of this kind changes. */
  snapshot(kind: string): KindSnapshot {
    return remembered(this.#snapshots, kind, () => ({
      timed: [...this.#ofKind(kind).values()].map((row) => this.#withOverlays(row)),
      leftOutUpTo: this.leftOutUpTo[kind] ?? null,
    }));
  }

  everyRow(): HeldRow[] {
    return [...this.#held.values()].flatMap((rows) => [...rows.values()]);
  }

  get hasUnknownKinds(): boolean {
    return [...this.#held].some(([kind, rows]) => rows.size > 0 && !isRowKind(kind));
  }

  apply(rows: readonly HeldRow[], removed: readonly RowAddress[] = []): void {
    for (const row of rows) {
      this.#ofKind(row.sent.kind).set(row.sent.id, row);
      this.#touch(row.sent.kind);
    }
    for (const { kind, id } of removed) if (this.#ofKind(kind).delete(id)) this.#touch(kind);
  }

  leaveOut(leftOutUpTo: Readonly<Record<string, number>>): void {
    for (const kind of Object.keys({ ...this.leftOutUpTo, ...leftOutUpTo })) this.#touch(kind);
    this.leftOutUpTo = leftOutUpTo;
  }

  /** Drops the oldest rows of the kinds that have a limit. */
  trim(): void {
    for (const [kind, held] of this.#held) {
      const keep = isRowKind(kind) ? declarationOf(kind).keep : undefined;
      if (!keep || held.size <= keep * TRIM_AT) continue;
      const rows = [...held.values()].sort(newestFirst);
      const upTo = Math.max(rows[keep]?.at ?? 0, this.leftOutUpTo[kind] ?? 0);
      for (const { at, sent } of rows) if (at <= upTo) held.delete(sent.id);
      this.leaveOut({ ...this.leftOutUpTo, [kind]: upTo });
    }
  }

  /** Shows these fields on a row until the returned function is called. */
  foresee(overlay: Overlay): () => void {
    this.#overlays.add(overlay);
    this.#touch(overlay.kind);
    return () => {
      this.#overlays.delete(overlay);
      this.#touch(overlay.kind);
    };
  }

  /** The kinds that have changed since this was last called. */
  takeChangedKinds(): string[] {
    const kinds = [...this.#changed];
    this.#changed.clear();
    return kinds;
  }

  #ofKind(kind: string): Map<string, HeldRow> {
    return remembered(this.#held, kind, () => new Map());
  }

  #touch(kind: string): void {
    this.#snapshots.delete(kind);
    this.#changed.add(kind);
  }

  #withOverlays(row: HeldRow): HeldRow {
    let { value } = row;
    if (isUnreadable(value)) return row;
    for (const { kind, id, fields } of this.#overlays) {
      if (kind === row.sent.kind && id === row.sent.id) value = { ...value, ...fields };
    }
    return value === row.value ? row : { ...row, value };
  }
}

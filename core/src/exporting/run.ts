// What the parts of one run of an export share.
import type { Account } from '../accounts/account';
import { unreadableReason, type UnreadableReason } from '../api/contracts/unreadable';
import { isApiError, isTemporary } from '../api/errors';
import { textToBytes, type Bytes } from '../bytes';
import { pause, throwIfCancelled } from '../cancelling';
import { SECOND, type Clock } from '../clock';
import { toCsv, type Columns } from '../csv';
import { backOffMs } from '../pacing';
import type { Ledger, Place } from './saving/ledger';

const BACK_OFF = { firstMs: SECOND / 2, longestMs: 30 * SECOND };
const MAX_RETRIES = 6;

export interface FileContent {
  size: number;
  modifiedAt?: number;
  bytes: AsyncIterable<Bytes> | Bytes[];
  onUnreadable?(reason: string): void;
}

/** A file, or without content a folder. Each comes after the folder that it is in. */
export interface Entry extends Place {
  content?: FileContent;
}

/** Each entry is saved, or found unreadable, before the next is asked for. */
export type Entries<Result = void> = AsyncGenerator<Entry, Result>;

export interface Saving {
  ledger: Ledger;
  clock: Clock;
  signal: AbortSignal;
  /** Makes what has been saved so far outlast the app. */
  commit(): Promise<void>;
}

export interface Target {
  /** Whether an earlier run saved this. */
  has(id: string): Promise<boolean>;
  save(entries: Entries): Promise<void>;
}

export interface Subject {
  name: string;
  /** Such as "Weddings › Library › Day 1". */
  where: string;
}

export interface Problem extends Subject {
  reason: string;
}

export interface Run extends Pick<Target, 'has'> {
  account: Account;
  clock: Clock;
  signal: AbortSignal;
  ledger: Ledger;
  problems: Problem[];
  onFault(error: unknown): void;
}

export const UNREADABLE: Record<UnreadableReason, string> = {
  damaged: 'The stored copy is damaged.',
  newer: 'It needs a newer version of Glassine.',
};

export const trail = (...names: string[]): string => names.join(' › ');

/** Null for a failure that is not about one item, such as a lost connection, which stops the run. */
export function whyUnreadable(error: unknown): string | null {
  const reason = unreadableReason(error);
  if (reason) return UNREADABLE[reason];
  if (!isApiError(error) || isTemporary(error)) return null;
  return error.status === 401 || error.code === 'device_full' ? null : error.message;
}

/** Waits out a brief outage. What cannot be read at all is listed, and gives undefined. */
export async function readOrList<Value>(
  run: Run,
  subject: Subject,
  read: () => Promise<Value>,
): Promise<Value | undefined> {
  for (let retries = 0; ; retries++) {
    throwIfCancelled(run.signal);
    try {
      return await read();
    } catch (error) {
      const reason = whyUnreadable(error);
      if (reason) return void run.problems.push({ ...subject, reason });
      if (retries === MAX_RETRIES || !isApiError(error) || !isTemporary(error)) throw error;
      run.onFault(error);
      const askedMs = (error.retryAfterSeconds ?? 0) * SECOND;
      await pause(run.clock, backOffMs(BACK_OFF, retries, askedMs), run.signal);
    }
  }
}

/** For what the export itself names, so that its name is as good as an id. */
export const named = (parent: Pick<Place, 'id'> | null, name: string): Place => ({
  id: `${parent?.id ?? ''}/${name}`,
  parentId: parent?.id ?? null,
  name,
});

export function fileEntry(place: Place, data: Bytes | string): Entry {
  const bytes = typeof data === 'string' ? textToBytes(data) : data;
  return { ...place, content: { size: bytes.length, bytes: [bytes] } };
}

export const jsonEntry = (parent: Place, stem: string, value: unknown): Entry =>
  fileEntry(named(parent, `${stem}.json`), `${JSON.stringify(value, null, 2)}\n`);

export const csvEntry = <Row>(
  parent: Place | null,
  stem: string,
  rows: readonly Row[],
  columns: Columns<Row>,
): Entry => fileEntry(named(parent, `${stem}.csv`), toCsv(rows, columns));

export const isoTime = (time: number | null): string | null =>
  time === null ? null : new Date(time).toISOString();

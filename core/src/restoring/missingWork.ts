// Only a device knows what a backup lacks, and only until it has loaded everything afresh.
import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import { getPause, JOURNAL_KEPT_MS } from '../api/contracts/restoring';
import type { Clock } from '../clock';
import { createListeners, type Listeners } from '../listeners';
import { groupBy, remembered } from '../lists';
import { ignoreFailure } from '../pacing';

const PREFIX = 'missing-1/';
const MOST_NAMES = 5;

export const MISSING_KINDS = [
  'files',
  'galleries',
  'links',
  'requests',
  'signatures',
  'templates',
  'clients',
] as const;

export interface MissingWork {
  kind: (typeof MISSING_KINDS)[number];
  count: number;
  /** The first few, or for files those of their folders. */
  names: string[];
}

/** Something that a sync from the start did not meet again. */
export interface Unmet {
  name: string;
  createdAt: number;
}

interface Device {
  account: Account;
  clock: Clock;
  vault?: Vault;
}

const listeners = new WeakMap<Vault, Listeners>();
const changesIn = (vault: Vault): Listeners => remembered(listeners, vault, createListeners<void>);

export const watchMissingWork = (vault: Vault, listener: () => void): (() => void) =>
  changesIn(vault).add(listener);

const firstFew = (names: string[]): string[] =>
  [...new Set(names)].filter(Boolean).slice(0, MOST_NAMES);

/** The rest were deleted while this device was away: the backup had them, or they are newer than the restore. */
function lostAmong(unmet: Unmet[], metTimes: number[], restoredAt: number): Unmet[] {
  const newestInBackup = metTimes.reduce(
    (newest, time) => (time < restoredAt ? Math.max(newest, time) : newest),
    0,
  );
  return unmet.filter(({ createdAt }) => createdAt >= newestInBackup && createdAt <= restoredAt);
}

/** `metTimes` say when the things that the sync did meet were made. It never fails the sync. */
export async function noteMissingWork(
  { account, clock, vault }: Device,
  workspaceId: string,
  kind: MissingWork['kind'],
  unmet: Unmet[],
  metTimes: number[] = [],
): Promise<void> {
  if (!vault || unmet.length === 0) return;
  const restoredAt = (await account.api.call(getPause).catch(ignoreFailure))?.restoredAt;
  // Without a recent restore, they were deleted while this device was away.
  if (!restoredAt || restoredAt < clock.now() - JOURNAL_KEPT_MS) return;
  const names = lostAmong(unmet, metTimes, restoredAt).map(({ name }) => name);
  if (names.length === 0) return;
  const work: MissingWork = { kind, count: names.length, names: firstFew(names) };
  await vault.setJson(`${PREFIX}${workspaceId}/${restoredAt}/${kind}`, work).catch(ignoreFailure);
  changesIn(vault).tell();
}

export async function readMissingWork(vault: Vault): Promise<MissingWork[]> {
  const keys = await vault.keys(PREFIX);
  const notes = await Promise.all(keys.map((key) => vault.getJson<MissingWork>(key)));
  const byKind = groupBy(
    notes.flatMap((note) => note ?? []),
    ({ kind }) => kind,
  );
  return MISSING_KINDS.filter((kind) => byKind.has(kind)).map((kind) => {
    const some = byKind.get(kind) ?? [];
    const count = some.reduce((sum, note) => sum + note.count, 0);
    return { kind, count, names: firstFew(some.flatMap(({ names }) => names)) };
  });
}

/** That of one workspace, or of all. */
export async function forgetMissingWork(vault: Vault, workspaceId = ''): Promise<void> {
  await vault.deleteAll(PREFIX + workspaceId);
  changesIn(vault).tell();
}

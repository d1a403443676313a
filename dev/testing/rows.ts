import type { Account } from '@glassine/core/accounts/account';
import { systemClock } from '@glassine/core/clock';
import type { OpenedRow, RowKind } from '@glassine/core/sync/rowKinds';
import { SyncedRows } from '@glassine/core/sync/syncedRows';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import type { Member } from '@glassine/core/workspaces/openWorkspace';

/** A workspace's rows of one kind as a fresh device finds them, newest first. */
export const rowsOf = <Kind extends RowKind>(
  { account, workspace }: Member,
  kind: Kind,
): Promise<readonly OpenedRow<Kind>[]> =>
  new SyncedRows({ account, clock: systemClock }, workspace).fetch(kind);

/** From every workspace. `mark` names the newest unread item. */
export async function newsOf(
  account: Account,
): Promise<{ subjects: OpenedRow<'news'>[]; mark: number }> {
  const workspaces = await loadWorkspaces(account);
  const lists = await Promise.all(
    workspaces.map((workspace) => rowsOf({ account, workspace }, 'news')),
  );
  const subjects = lists.flat();
  return { subjects, mark: Math.max(0, ...subjects.map(({ mark }) => mark)) };
}

import { readFileSync } from 'node:fs';
import type { Account } from '@glassine/core/accounts/account';
import { getPause } from '@glassine/core/api/contracts/restoring';
import type { TaskDevice } from '@glassine/core/background/tasks';
import { systemClock } from '@glassine/core/clock';
import { syncJournal } from '@glassine/core/restoring/journal';
import { resume, reviewPause, type PauseReview } from '@glassine/core/restoring/pause';
import type { Member } from '@glassine/core/workspaces/openWorkspace';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { repoPath } from '../run/environment';
import { takeSnapshot } from './access/snapshot';
import { memoryVault, signUp } from './accounts';
import type { TestServer } from './server';
import { addMember } from './team';

/** The operator's step that follows `pg_restore`. */
export async function afterRestore({ pool, jobsDone }: TestServer): Promise<void> {
  await pool.query(readFileSync(repoPath('server/afterRestore.sql'), 'utf8'));
  await jobsDone();
}

/** Gives the function that restores the backup, in place and as often as it is called. */
export async function backUp(server: TestServer): Promise<() => Promise<void>> {
  await server.pool.query('drop schema if exists saved cascade');
  const snapshot = await takeSnapshot(server);
  return () => snapshot.restore().then(() => afterRestore(server));
}

interface Device extends TaskDevice {
  sync(): Promise<void>;
  review(): Promise<PauseReview>;
  resume(...exceptIds: string[]): Promise<void>;
}

/** A device that hears of a change only when it is told to sync its journal. */
export function deviceOf(account: Account): Device {
  const vault = memoryVault(account);
  const hub = new WorkspaceHub({ account, clock: systemClock, vault }, 'Own');
  const device = { account, vault, hub };
  return {
    ...device,
    sync: () => syncJournal(account, vault),
    review: () => reviewPause(device),
    async resume(...exceptIds) {
      const { restoredAt } = await account.api.call(getPause);
      await resume(device, { restoredAt: restoredAt ?? 0, exceptIds });
    },
  };
}

export const outcome = (attempt: Promise<unknown>): Promise<string> =>
  attempt.then(
    () => 'works',
    ({ code }: { code: string }) => code,
  );

export async function newMember(
  server: TestServer,
  { account, workspace }: Member,
  role: 'editor' | 'viewer' = 'editor',
): Promise<Account> {
  const member = await signUp(server);
  await addMember(account, member, { [workspace.id]: role });
  return member;
}

import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import {
  getPause,
  listPausedLinks,
  postResumption,
  type Pause,
  type PausedLink,
  type Resumption,
} from '../api/contracts/restoring';
import { isTemporary } from '../api/errors';
import type { TaskDevice } from '../background/tasks';
import { syncJournal } from './journal';
import { redoPlacings } from './redoPlacings';

export interface PauseReview extends Pause {
  links: PausedLink[];
}

export async function readPause({ api }: Account): Promise<PauseReview> {
  const pause = await api.call(getPause);
  const links = await allPages('links', (query) => api.call(listPausedLinks, { query }));
  return { ...pause, links };
}

async function hasResumed(
  account: Account,
  { restoredAt, exceptIds }: Resumption,
): Promise<boolean> {
  const now = await readPause(account);
  const left = new Set(exceptIds);
  return (
    now.restoredAt === restoredAt && [...now.members, ...now.links].every(({ id }) => left.has(id))
  );
}

/** The journal goes first, so that nothing which it would stop works even for a moment. */
export async function resume(device: TaskDevice, body: Resumption): Promise<void> {
  const { account, vault } = device;
  await syncJournal(account, vault);
  await redoPlacings(device);
  await account.api.call(postResumption, { body }).catch(async (error: unknown) => {
    // Only the reply may have been lost.
    if (!isTemporary(error) || !(await hasResumed(account, body))) throw error;
  });
}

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
import { groupBy } from '../lists';
import { syncJournal } from './journal';
import { redoPlacings } from './redoPlacings';
import { findRevertedGalleries, type RevertedGallery } from './revertedPhotos';

interface Paused extends Pause {
  links: PausedLink[];
}

export interface PauseReview extends Paused {
  reverted: RevertedGallery[];
  /** The links to those galleries, which stay paused unless their owner says otherwise. */
  heldIds: string[];
}

async function readPause({ api }: Account): Promise<Paused> {
  const pause = await api.call(getPause);
  const links = await allPages('links', (query) => api.call(listPausedLinks, { query }));
  return { ...pause, links };
}

/** It waits for the journal, so that the owner is never offered what they had already ended. */
export async function reviewPause(device: TaskDevice): Promise<PauseReview> {
  await syncJournal(device.account, device.vault);
  const paused = await readPause(device.account);
  const linksTo = groupBy(paused.links, ({ firstTargetId }) => firstTargetId);
  const everyReverted = linksTo.size > 0 ? await findRevertedGalleries(device) : [];
  const reverted = everyReverted.filter(({ id }) => linksTo.has(id));
  const held = reverted.flatMap(({ id }) => linksTo.get(id) ?? []);
  return { ...paused, reverted, heldIds: held.map(({ id }) => id) };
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

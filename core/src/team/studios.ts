import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import {
  acceptInvitation,
  findInvitation,
  listStudios,
  type Person,
  type StudioRow,
} from '../api/contracts/team';
import { openEach, type Unreadable } from '../api/contracts/unreadable';
import { fromBase64 } from '../bytes';
import { asPinned, pinPerson } from './pins';
import { safetyWords } from './safetyWords';
import type { Teammate } from './team';

/** Another owner's team, as someone in it or invited to it sees it. */
export interface Studio {
  id: string;
  owner: Person;
  status: Teammate['status'];
  safetyWords: string[];
  lastStepAt: StudioRow['lastStepAt'];
  /** Set when it was reached by its email's link. */
  mailed?: { token: string; sentTo: string };
}

function statusOf({ ownerKeyPin, confirmed }: StudioRow): Studio['status'] {
  if (ownerKeyPin === null) return 'invited';
  return confirmed ? 'member' : 'accepted';
}

async function openStudio(account: Account, row: StudioRow): Promise<Studio> {
  const owner = await asPinned(account, row.owner, row.ownerKeyPin);
  const words = safetyWords(fromBase64(owner.publicKey), account.keys.pair.publicKey);
  const { id, lastStepAt } = row;
  return { id, owner, lastStepAt, status: statusOf(row), safetyWords: words };
}

export async function loadStudios(account: Account): Promise<(Studio | Unreadable)[]> {
  const studios = await allPages('studios', (query) => account.api.call(listStudios, { query }));
  return openEach(studios, ['id'], (row) => openStudio(account, row));
}

/** Takes nothing: the invitation stays open to others until `joinStudio`. */
export async function loadInvitation(account: Account, token: string): Promise<Studio> {
  const row = await account.api.call(findInvitation, { body: { token } });
  return { ...(await openStudio(account, row)), mailed: { token, sentTo: row.sentTo } };
}

export async function joinStudio(account: Account, { id, owner, mailed }: Studio): Promise<void> {
  const body = { ownerKeyPin: await pinPerson(account, owner), token: mailed?.token };
  await account.api.call(acceptInvitation, { params: { id }, body });
}

import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import { acceptInvitation, listStudios, type Person, type StudioRow } from '../api/contracts/team';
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
}

function statusOf({ ownerKeyPin, confirmed }: StudioRow): Studio['status'] {
  if (ownerKeyPin === null) return 'invited';
  return confirmed ? 'member' : 'accepted';
}

export async function loadStudios(account: Account): Promise<(Studio | Unreadable)[]> {
  const studios = await allPages('studios', (query) => account.api.call(listStudios, { query }));
  return openEach(studios, ['id'], async (row) => {
    const owner = await asPinned(account, row.owner, row.ownerKeyPin);
    const words = safetyWords(fromBase64(owner.publicKey), account.keys.pair.publicKey);
    return { id: row.id, owner, status: statusOf(row), safetyWords: words };
  });
}

export async function joinStudio(account: Account, { id, owner }: Studio): Promise<void> {
  const ownerKeyPin = await pinPerson(account, owner);
  await account.api.call(acceptInvitation, { params: { id }, body: { ownerKeyPin } });
}

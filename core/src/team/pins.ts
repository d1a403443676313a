import * as z from 'zod';
import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import { listStudios, type Person } from '../api/contracts/team';
import { openUnlessNewer } from '../api/contracts/unreadable';
import { fromBase64, type Base64, type Bytes } from '../bytes';
import { sealedJson } from '../crypto/sealed';

/** Under the personal key, bound to the other person's id. */
const pinnedKey = sealedJson('pinned key', z.object({ publicKey: z.string(), email: z.string() }));

export const pinPerson = ({ primitives, keys }: Account, person: Person): Promise<Base64> =>
  pinnedKey.seal(primitives, keys.personalKey, person.userId, person);

/** The person with the key and address that were pinned, whatever the server says of them now. */
export async function asPinned(
  account: Account,
  person: Person,
  pin: Base64 | null,
): Promise<Person> {
  if (pin === null) return person;
  const { primitives, keys } = account;
  return { ...person, ...(await pinnedKey.open(primitives, keys.personalKey, person.userId, pin)) };
}

type PinnedKey = Bytes | 'newer';

/** The public keys of the owners whose teams this account has joined, by user id. */
export async function loadPinnedKeys(account: Account): Promise<ReadonlyMap<string, PinnedKey>> {
  const studios = await allPages('studios', (query) => account.api.call(listStudios, { query }));
  const { opened, newer } = await openUnlessNewer(
    studios.filter(({ ownerKeyPin }) => ownerKeyPin !== null),
    ({ owner, ownerKeyPin }) => asPinned(account, owner, ownerKeyPin),
  );
  return new Map<string, PinnedKey>([
    ...opened.map(({ userId, publicKey }) => [userId, fromBase64(publicKey)] as const),
    ...newer.map(({ owner }) => [owner.userId, 'newer'] as const),
  ]);
}

import { ApiError } from '../api/errors';
import { dayInFull } from '../days';
import { fold } from '../library/nameKeys';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import {
  MAX_NOTES_LENGTH,
  MOST_FILED,
  MOST_PEOPLE,
  dialled,
  type ClientRecord,
  type Person,
} from './client';
import { changeClients, requireClient } from './editClients';

const factsOf = ({ name, email, phone }: Person): string[] => [fold(name), email, dialled(phone)];

/** They agree on something and differ on nothing, so that joining them loses no detail. */
function isSamePerson(one: Person, other: Person): boolean {
  const others = factsOf(other);
  const agreements = factsOf(one).flatMap((fact, at) =>
    fact && others[at] ? fact === others[at] : [],
  );
  return agreements.length > 0 && agreements.every(Boolean);
}

function joinPeople(some: readonly Person[], others: readonly Person[]): Person[] {
  const people = some.map((person) => ({ ...person }));
  for (const other of others) {
    const known = people.find((one) => isSamePerson(one, other));
    if (!known) people.push({ ...other });
    else for (const fact of ['name', 'email', 'phone'] as const) known[fact] ||= other[fact];
  }
  return people;
}

const union = (...lists: string[][]): string[] => [...new Set(lists.flat())];

/** It has the first one's name. A second shoot date goes into the notes. */
export function mergedRecord<Kept extends ClientRecord>(kept: Kept, other: ClientRecord): Kept {
  const shootDate = kept.shootDate ?? other.shootDate;
  const otherShoot =
    other.shootDate && other.shootDate !== shootDate
      ? `${other.name}: ${dayInFull(other.shootDate)}`
      : '';
  const filedIds = union(kept.filedIds, other.filedIds);
  return {
    ...other,
    ...kept,
    shootDate,
    people: joinPeople(kept.people, other.people),
    notes: union([kept.notes, otherShoot, other.notes]).filter(Boolean).join('\n\n'),
    filedIds,
    declinedIds: union(kept.declinedIds, other.declinedIds)
      .filter((id) => !filedIds.includes(id))
      .slice(-MOST_FILED),
    archivedAt: other.archivedAt === null ? null : kept.archivedAt,
    archivedWithIds: union(kept.archivedWithIds, other.archivedWithIds),
  };
}

export const mergeClients = (open: OpenWorkspace, keptId: string, otherId: string): Promise<void> =>
  changeClients(open, (clients) => {
    const kept = requireClient(clients, keptId);
    const other = clients.find(({ id }) => id === otherId && id !== keptId);
    if (!other) return {};
    const merged = mergedRecord(kept, other);
    if (merged.people.length > MOST_PEOPLE || merged.notes.length > MAX_NOTES_LENGTH) {
      const message = 'Together they have more people or notes than a client can. Trim one first.';
      throw new ApiError(422, 'client_full', message);
    }
    return { saved: [merged], deleted: [other] };
  });

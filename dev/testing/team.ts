import type { Account } from '@glassine/core/accounts/account';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { confirmTeammate, inviteTeammate, removeTeammate } from '@glassine/core/team/manageTeam';
import { joinStudio, loadStudios, type Studio } from '@glassine/core/team/studios';
import { loadTeam, type Joined, type TeamAccess } from '@glassine/core/team/team';

export async function studioOf(member: Account, owner: Account): Promise<Studio> {
  const studio = (await loadStudios(member))
    .filter(isReadable)
    .find((one) => one.owner.userId === owner.userId);
  if (!studio) throw new Error(`${member.email} has no invitation from ${owner.email}`);
  return studio;
}

export async function teammateOf(owner: Account, member: Account): Promise<Joined> {
  const { teammates } = await loadTeam(owner);
  const joined = teammates.filter((one) => one.status !== 'invited');
  const teammate = joined.find(({ person }) => person.userId === member.userId);
  if (!teammate) throw new Error(`${member.email} has not joined ${owner.email}`);
  return teammate;
}

/** Invited and accepted, and waiting for the owner to confirm the safety words. */
export async function addCandidate(
  owner: Account,
  member: Account,
  access: TeamAccess,
): Promise<Joined> {
  await inviteTeammate(owner, member.email, access);
  await joinStudio(member, await studioOf(member, owner));
  return teammateOf(owner, member);
}

export async function addMember(
  owner: Account,
  member: Account,
  access: TeamAccess,
): Promise<void> {
  await confirmTeammate(owner, await addCandidate(owner, member, access));
}

/** Rotates the key of each workspace that they were in. */
export async function removeMember(owner: Account, member: Account): Promise<void> {
  await removeTeammate(owner, await teammateOf(owner, member));
}

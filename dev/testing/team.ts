import type { Account } from '@glassine/core/accounts/account';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import {
  finishRemovals,
  linksToResend,
  type LinkToResend,
} from '@glassine/core/team/finishRemovals';
import { confirmTeammate, inviteTeammate, removeTeammate } from '@glassine/core/team/manageTeam';
import { decisionOn, linksHeldBy } from '@glassine/core/team/memberLinks';
import { joinStudio, loadStudios, type Studio } from '@glassine/core/team/studios';
import { loadTeam, type Joined, type TeamAccess } from '@glassine/core/team/team';
import { memoryVault } from './accounts';
import { openWorkspace } from './library';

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

/** Rotates the key of each workspace that they were in, and keeps none of their links. */
export async function removeMember(owner: Account, member: Account): Promise<void> {
  const teammate = await teammateOf(owner, member);
  const decisions = (await linksHeldBy(owner, teammate)).map((link) => decisionOn(link));
  await removeTeammate(owner, teammate, decisions);
}

/** What a fresh device of the owner's does after someone has gone, and the links that it makes. */
export async function replaceLinks(owner: Account): Promise<LinkToResend[]> {
  const vault = memoryVault(owner);
  await finishRemovals(owner, vault, (id) => openWorkspace(owner, id));
  return linksToResend(vault);
}

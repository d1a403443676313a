import type { Account } from '../accounts/account';
import { email as emailRule } from '../api/fields';
import * as api from '../api/team';
import type { Person, RosterChange } from '../api/team';
import { pinPerson } from './pins';
import { nextRoster, type Roster, type RosterEntry } from './roster';
import {
  loadTeam,
  retryIfStale,
  sealedOffer,
  type Joined,
  type Team,
  type TeamAccess,
  type Teammate,
} from './team';

interface Edit {
  person: Person;
  access: TeamAccess;
}

const isInTeam = ({ teammates }: Team, { userId }: RosterEntry): boolean =>
  teammates.some((one) => one.status === 'member' && one.person.userId === userId);

/** True when someone has left, and a key that they hold is still the current one. */
export const owesRotation = (team: Team): boolean =>
  team.rosters.some(({ members }) => members.some((entry) => !isInTeam(team, entry)));

function membersAfter(team: Team, { keyring, members }: Roster, edit?: Edit): RosterEntry[] {
  const others = members.filter(
    (entry) => isInTeam(team, entry) && entry.userId !== edit?.person.userId,
  );
  const role = edit?.access[keyring.workspaceId];
  if (!edit || !role) return others;
  return [...others, { userId: edit.person.userId, publicKey: edit.person.publicKey, role }];
}

/** The rosters that an edit changes. Whoever has left the team is dropped along the way. */
function planRosters(account: Account, team: Team, edit?: Edit): Promise<RosterChange[]> {
  return Promise.all(
    team.rosters.flatMap((roster) => {
      const members = membersAfter(team, roster, edit);
      const roleAfter = (entry: RosterEntry): string | undefined =>
        members.find(({ userId }) => userId === entry.userId)?.role;
      const rotate = roster.members.some((entry) => !isInTeam(team, entry) || !roleAfter(entry));
      const isSame =
        members.length === roster.members.length &&
        roster.members.every((entry) => roleAfter(entry) === entry.role);
      return isSame && !rotate ? [] : nextRoster(account, roster, { members, rotate });
    }),
  );
}

/** Resolves with the ids of the workspaces whose key was rotated. */
function rewrite(
  account: Account,
  edit: Edit | undefined,
  send: (rosters: RosterChange[]) => Promise<unknown>,
): Promise<string[]> {
  return retryIfStale(async () => {
    const rosters = await planRosters(account, await loadTeam(account), edit);
    await send(rosters);
    return rosters.filter(({ rotation }) => rotation).map(({ workspaceId }) => workspaceId);
  });
}

export async function inviteTeammate(
  account: Account,
  address: string,
  access: TeamAccess,
): Promise<void> {
  const email = emailRule.parse(address);
  const offer = await sealedOffer.seal(account.primitives, account.keys.personalKey, email, access);
  await account.api.call(api.postInvitation, { body: { email, sealedOffer: offer } });
}

/** Pins the key whose words the owner has just compared, and grants what was offered. */
export async function confirmTeammate(account: Account, teammate: Joined): Promise<void> {
  const params = { id: teammate.id };
  const memberKeyPin = await pinPerson(account, teammate.person);
  await rewrite(account, teammate, (rosters) =>
    account.api.call(api.confirmTeammate, { params, body: { memberKeyPin, rosters } }),
  );
}

/** With no edit, this rotates the keys of the workspaces that someone has left. */
export function changeAccess(account: Account, edit?: Edit): Promise<string[]> {
  return rewrite(account, edit, (rosters) =>
    account.api.call(api.putRosters, { body: { rosters } }),
  );
}

export function removeTeammate(account: Account, teammate: Teammate): Promise<string[]> {
  const params = { id: teammate.id };
  const edit = teammate.status === 'invited' ? undefined : { person: teammate.person, access: {} };
  return rewrite(account, edit, (rosters) =>
    account.api.call(api.removeTeammate, { params, body: { rosters } }),
  );
}

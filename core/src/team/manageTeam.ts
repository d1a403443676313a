import type { Account } from '../accounts/account';
import { email as emailRule } from '../api/contracts/fields';
import * as api from '../api/contracts/team';
import type { LinkDecision, MemberRole, Person, RosterChange } from '../api/contracts/team';
import { idFrom, newSeed } from '../crypto/formSeed';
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
  person?: Person;
  roleIn?(workspaceId: string, current?: MemberRole): MemberRole | null | undefined;
  /** For a removal, since the server could hold back a roster that lists the person. */
  rotatesAll?: boolean;
}

const isInTeam = ({ teammates, needNewerApp }: Team, { userId }: RosterEntry): boolean =>
  teammates.some((one) => one.status === 'member' && one.person.userId === userId) ||
  needNewerApp.some((row) => row.memberKeyPin !== null && row.member?.userId === userId);

/** True when someone has left, and a key that they hold is still the current one. */
export const owesRotation = (team: Team): boolean =>
  team.rosters.some(
    ({ members, isNarrowed }) => isNarrowed || members.some((entry) => !isInTeam(team, entry)),
  );

function membersAfter(team: Team, { keyring, members }: Roster, edit?: Edit): RosterEntry[] {
  const others = members.filter(
    (entry) => isInTeam(team, entry) && entry.userId !== edit?.person?.userId,
  );
  const current = members.find(({ userId }) => userId === edit?.person?.userId);
  const role = edit?.roleIn?.(keyring.workspaceId, current?.role);
  if (!edit?.person || !role) return others;
  return [
    ...others,
    { ...current, userId: edit.person.userId, publicKey: edit.person.publicKey, role },
  ];
}

/** The rosters that an edit changes. Whoever has left the team is dropped along the way. */
function planRosters(account: Account, team: Team, edit?: Edit): Promise<RosterChange[]> {
  return Promise.all(
    team.rosters.flatMap((roster) => {
      const members = membersAfter(team, roster, edit);
      const roleAfter = (entry: RosterEntry): string | undefined =>
        members.find(({ userId }) => userId === entry.userId)?.role;
      const rotate =
        edit?.rotatesAll ||
        roster.isNarrowed ||
        roster.members.some((entry) => !isInTeam(team, entry) || !roleAfter(entry));
      const isSame =
        members.length === roster.members.length &&
        roster.members.every((entry) => roleAfter(entry) === entry.role);
      return isSame && !rotate ? [] : nextRoster(account, roster, { members, rotate });
    }),
  );
}

async function rewrite(
  account: Account,
  edit: Edit | undefined,
  send: (rosters: RosterChange[]) => Promise<unknown>,
): Promise<void> {
  await retryIfStale(async () => {
    const team = await loadTeam(account, { needsRosters: edit?.rotatesAll });
    return send(await planRosters(account, team, edit));
  });
}

function putRosters(account: Account, edit?: Edit, decisions?: LinkDecision[]): Promise<void> {
  return rewrite(account, edit, (rosters) =>
    account.api.call(api.putRosters, { body: { rosters, decisions } }),
  );
}

export async function inviteTeammate(
  account: Account,
  address: string,
  access: TeamAccess,
  seed = newSeed(account.primitives),
): Promise<void> {
  const email = emailRule.parse(address);
  const offer = await sealedOffer.seal(account.primitives, account.keys.personalKey, email, access);
  await account.api.call(api.postInvitation, {
    body: { email, sealedOffer: offer, formId: idFrom(seed, 'form') },
  });
}

/** Pins the key whose words the owner has just compared, and grants what was offered. */
export async function confirmTeammate(account: Account, teammate: Joined): Promise<void> {
  const params = { id: teammate.id };
  const memberKeyPin = await pinPerson(account, teammate.person);
  await rewrite(
    account,
    { person: teammate.person, roleIn: (id) => teammate.access[id] },
    (rosters) => account.api.call(api.confirmTeammate, { params, body: { memberKeyPin, rosters } }),
  );
}

/**
 * A null role takes them out of the workspace, and rotates its key. If they can no longer edit,
 * their links stop, and those that `decisions` leaves out wait for the owner's review.
 */
export function changeRole(
  account: Account,
  person: Person,
  workspaceId: string,
  role: MemberRole | null,
  decisions?: LinkDecision[],
): Promise<void> {
  const roleIn: Edit['roleIn'] = (id, current) => (id === workspaceId ? role : current);
  return putRosters(account, { person, roleIn }, decisions);
}

export const rotateAfterLeavers = (account: Account): Promise<void> => putRosters(account);

export const rotateEveryKey = (account: Account): Promise<void> =>
  putRosters(account, { rotatesAll: true });

export function removeTeammate(
  account: Account,
  teammate: Teammate,
  decisions?: LinkDecision[],
): Promise<void> {
  const params = { id: teammate.id };
  const edit =
    teammate.status === 'invited'
      ? undefined
      : { person: teammate.person, roleIn: () => null, rotatesAll: true };
  return rewrite(account, edit, (rosters) =>
    account.api.call(api.removeTeammate, { params, body: { rosters, decisions } }),
  );
}

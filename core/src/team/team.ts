import * as z from 'zod';
import type { Account } from '../accounts/account';
import { isApiError } from '../api/errors';
import {
  getTeam,
  memberRole,
  type MemberRole,
  type Person,
  type TeammateRow,
} from '../api/contracts/team';
import { openUnlessNewer } from '../api/contracts/unreadable';
import { fromBase64 } from '../bytes';
import { NewerFormatError } from '../crypto/DecryptionError';
import { sealedJson } from '../crypto/sealed';
import { loadOwnWorkspaces } from '../workspaces/loadWorkspaces';
import { asPinned } from './pins';
import { narrowRoster, openRoster, type Roster } from './roster';
import { safetyWords } from './safetyWords';

const STALE_RETRIES = 3;

/** A role in each workspace that someone can see, by workspace id. */
export const teamAccess = z.record(z.string(), memberRole);
export type TeamAccess = z.infer<typeof teamAccess>;

/** Under the owner's personal key, bound to the invited address. */
export const sealedOffer = sealedJson('team offer', teamAccess);

interface Listed {
  id: string;
  email: string;
  /** What is on offer, until they are a member. */
  access: TeamAccess;
}

export type Invited = Listed & { status: 'invited'; expiresAt: number; expired: boolean };
export type Joined = Listed & {
  status: 'accepted' | 'member';
  person: Person;
  safetyWords: string[];
  acceptedAt: number;
};
export type Teammate = Invited | Joined;

export interface Team {
  teammates: Teammate[];
  /** Those with a role or a format of a later release. Other changes leave them as they are. */
  needNewerApp: TeammateRow[];
  rosters: Roster[];
}

export const personName = ({ displayName, email }: Person): string => displayName || email;

export const teammateName = (teammate: Teammate): string =>
  teammate.status === 'invited' ? teammate.email : personName(teammate.person);

/** A null role is no access. */
export function withRole(
  access: TeamAccess,
  workspaceId: string,
  role: MemberRole | null,
): TeamAccess {
  const { [workspaceId]: _earlier, ...others } = access;
  return role ? { ...others, [workspaceId]: role } : others;
}

/** Another of the owner's devices, or someone leaving, may change the team in the middle. */
export async function retryIfStale<T>(
  attempt: () => Promise<T>,
  retries = STALE_RETRIES,
): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    if (retries === 0 || !isApiError(error, 'stale_team')) throw error;
    return retryIfStale(attempt, retries - 1);
  }
}

function accessOf(rosters: Roster[], userId: string): TeamAccess {
  const access = Object.fromEntries(
    rosters.flatMap(({ keyring, members }) =>
      members.filter((one) => one.userId === userId).map(({ role }) => [keyring.workspaceId, role]),
    ),
  );
  if (!teamAccess.safeParse(access).success) throw new NewerFormatError('role');
  return access;
}

async function openTeammate(
  account: Account,
  rosters: Roster[],
  row: TeammateRow,
): Promise<Teammate> {
  const { id, email, expiresAt, expired, member, memberKeyPin } = row;
  const { primitives, keys } = account;
  const offer = await sealedOffer.open(primitives, keys.personalKey, email, row.sealedOffer);
  if (!member) return { id, email, access: offer, status: 'invited', expiresAt, expired };
  const person = await asPinned(account, member, memberKeyPin);
  const joined = {
    id,
    email,
    person,
    acceptedAt: row.lastStepAt,
    safetyWords: safetyWords(keys.pair.publicKey, fromBase64(person.publicKey)),
  };
  return memberKeyPin === null
    ? { ...joined, status: 'accepted', access: offer }
    : { ...joined, status: 'member', access: accessOf(rosters, person.userId) };
}

/** The account's own team, decrypted. Someone who has always worked alone gets rosters only by asking. */
export function loadTeam(account: Account, { needsRosters = false } = {}): Promise<Team> {
  return retryIfStale(async () => {
    const rows = await account.api.call(getTeam);
    const worksAlone = rows.teammates.length === 0 && rows.rosters.length === 0;
    const workspaces = worksAlone && !needsRosters ? [] : await loadOwnWorkspaces(account);
    const rosters = await Promise.all(
      workspaces.map(async ({ id, keyring }) => {
        const row = rows.rosters.find(({ workspaceId }) => workspaceId === id);
        const roster = await openRoster(account, keyring, row);
        return row ? narrowRoster(roster, row) : roster;
      }),
    );
    const { opened: teammates, newer: needNewerApp } = await openUnlessNewer(
      rows.teammates,
      (row) => openTeammate(account, rosters, row),
    );
    return { teammates, needNewerApp, rosters };
  });
}

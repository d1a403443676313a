import * as z from 'zod';
import type { Account } from '../accounts/account';
import { ApiError } from '../api/errors';
import {
  memberRole,
  type Admitted,
  type RosterChange,
  type RosterRow,
} from '../api/contracts/team';
import { orUnknown } from '../api/contracts/unreadable';
import { fromBase64, type Base64, type Bytes } from '../bytes';
import { sealedJson } from '../crypto/sealed';
import {
  boxWorkspaceKey,
  rotateKeyring,
  workspaceKey,
  type Keyring,
} from '../crypto/workspaceKeys';

// Someone with a later release's role keeps it, and their keys, when the others change.
const entry = z.object({ userId: z.string(), publicKey: z.string(), role: orUnknown(memberRole) });
export type RosterEntry = z.infer<typeof entry>;

/** Under the owner's personal key. */
const sealedRoster = sealedJson(
  'roster',
  z.object({ keyVersion: z.int(), members: z.array(entry) }),
);

const placeOf = (workspaceId: string, version: number): string => `${workspaceId}/${version}`;

/** Who is in a workspace besides its owner. Keys are boxed from this, never from the server's list. */
export interface Roster {
  keyring: Keyring;
  version: number;
  members: RosterEntry[];
  /** The sealed one gives more than this, so it has to be written again with a new key. */
  isNarrowed?: boolean;
}

export const staleTeam = (): ApiError =>
  new ApiError(409, 'stale_team', 'Your team has just changed. Try again.');

export async function openRoster(
  account: Account,
  keyring: Keyring,
  row?: RosterRow,
): Promise<Roster> {
  // Every rotation writes a roster, so only a first key can be without one.
  if (!row && keyring.keyVersion > 1) throw staleTeam();
  if (!row) return { keyring, version: 0, members: [] };
  const { primitives, keys } = account;
  const place = placeOf(keyring.workspaceId, row.version);
  const { keyVersion, ...opened } = await sealedRoster.open(
    primitives,
    keys.personalKey,
    place,
    row.sealedRoster,
  );
  // Every removal rotates, so a roster from before one cannot be passed off as current.
  if (keyVersion !== keyring.keyVersion) throw staleTeam();
  return { ...opened, keyring, version: row.version };
}

/** After a restore, the server ends or lowers memberships from a journal, and the roster follows. */
export function narrowRoster(roster: Roster, { memberIds, viewerIds }: Admitted): Roster {
  const members = roster.members
    .filter(({ userId }) => memberIds.includes(userId))
    .map((one): RosterEntry =>
      one.role === 'editor' && viewerIds.includes(one.userId) ? { ...one, role: 'viewer' } : one,
    );
  const isSame = roster.members.every((one) => members.includes(one));
  return isSame ? roster : { ...roster, members, isNarrowed: true };
}

export async function nextRoster(
  account: Account,
  old: Roster,
  next: { members: RosterEntry[]; rotate: boolean },
): Promise<RosterChange> {
  const { primitives, keys, userId: ownerId } = account;
  const rotated = next.rotate ? await rotateKeyring(primitives, old.keyring) : undefined;
  const keyring = rotated?.keyring ?? old.keyring;
  const { workspaceId, keyVersion } = keyring;
  const version = old.version + 1;

  const boxFor = (memberId: string, memberPublicKey: Bytes): Promise<Base64> =>
    boxWorkspaceKey(
      primitives,
      { owner: keys.pair, memberPublicKey },
      { workspaceId, keyVersion, memberId },
      workspaceKey(keyring),
    );

  return {
    workspaceId,
    version,
    keyVersion,
    sealedRoster: await sealedRoster.seal(
      primitives,
      keys.personalKey,
      placeOf(workspaceId, version),
      { ...old, keyVersion, members: next.members },
    ),
    rotation: rotated && {
      previousKeyWrapped: rotated.previousKeyWrapped,
      wrappedForOwner: await boxFor(ownerId, keys.pair.publicKey),
    },
    members: await Promise.all(
      next.members.map(async ({ userId, role, publicKey }) => ({
        userId,
        role,
        wrappedWorkspaceKey: await boxFor(userId, fromBase64(publicKey)),
      })),
    ),
  };
}

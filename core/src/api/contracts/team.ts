import * as z from 'zod';
import { TARGET_TYPES } from '../../crypto/shareKeys';
import { publicKeyBytes } from './accounts';
import { endpoint } from './endpoint';
import {
  byId,
  bytes,
  count,
  done,
  email,
  formId,
  id,
  shortText,
  time,
  wrappedKeyBytes,
} from './fields';
import { next, pageOf, pageQuery } from './paging';
import { MAX_RECIPIENTS } from './sharing';
import { keyVersion } from './workspaces';

export const MAX_TEAMMATES = 50;
const MAX_WORKSPACES = 100;
const MAX_DECISIONS = 10_000;
const ROSTERS_BODY_BYTES = 4 * 1024 * 1024;

export const MEMBER_ROLES = ['editor', 'viewer'] as const;
export const memberRole = z.enum(MEMBER_ROLES);
export type MemberRole = z.infer<typeof memberRole>;

const sealedList = bytes(16 * 1024);
const pin = bytes(2048);
const token = z.string().max(128);

/** When the invitation was accepted, or until then, when it was sent. */
const lastStepAt = time;

const person = z.object({
  userId: id,
  email: shortText,
  displayName: shortText,
  publicKey: publicKeyBytes,
});
export type Person = z.infer<typeof person>;

const teammateRow = z.object({
  id,
  /** Where the invitation went. The account that takes it may have another address. */
  email: shortText,
  sealedOffer: sealedList,
  /** Set once they have accepted. */
  member: person.nullable(),
  /** Set once the owner has confirmed the safety words. */
  memberKeyPin: pin.nullable(),
  expiresAt: time,
  expired: z.boolean(),
  lastStepAt,
});
export type TeammateRow = z.infer<typeof teammateRow>;

const rosterRow = z.object({
  workspaceId: id,
  version: z.int32().min(1),
  sealedRoster: sealedList,
});
export type RosterRow = z.infer<typeof rosterRow>;

const people = z.array(id).max(MAX_TEAMMATES);

/** Whom the server admits to a workspace. It may narrow the roster, and never adds to it. */
const admitted = z.object({ memberIds: people, viewerIds: people });
export type Admitted = z.infer<typeof admitted>;

/** A workspace's next roster, with the key boxed for everyone on it. */
const rosterChange = rosterRow.extend({
  keyVersion,
  /** Present when `keyVersion` is a new one. */
  rotation: z
    .object({ previousKeyWrapped: wrappedKeyBytes, wrappedForOwner: wrappedKeyBytes })
    .optional(),
  members: z
    .array(z.object({ userId: id, role: memberRole, wrappedWorkspaceKey: wrappedKeyBytes }))
    .max(MAX_TEAMMATES),
});
export type RosterChange = z.infer<typeof rosterChange>;

const withRosters = z.object({ rosters: z.array(rosterChange).max(MAX_WORKSPACES) });

/** A link that a member made, changed or copied, or that has an address which they added. */
const memberLink = z.object({
  id,
  workspaceId: id,
  targetType: z.enum(TARGET_TYPES),
  firstTargetId: id,
  targetCount: count,
  recipients: z.array(shortText).max(MAX_RECIPIENTS),
  addedByThem: z.array(shortText).max(MAX_RECIPIENTS),
  isMadeByThem: z.boolean(),
  /** The owner has seen it, and one of their devices has yet to replace it. */
  isReplacementApproved: z.boolean(),
  createdAt: time,
  /** When their going stopped it. */
  withdrawnAt: time.nullable(),
});
export type MemberLink = z.infer<typeof memberLink>;

const linkDecision = z.object({
  id,
  keep: z.boolean(),
  /** The recipients that the owner saw. If anyone else can open the link, it stays undecided. */
  shown: z.array(email).max(MAX_RECIPIENTS),
  /** Those of them who come off it. */
  dropped: z.array(email).max(MAX_RECIPIENTS),
});
export type LinkDecision = z.infer<typeof linkDecision>;

const decisions = z.array(linkDecision).max(MAX_DECISIONS);
const teamChange = withRosters.extend({ decisions: decisions.optional() });
export type TeamChange = z.infer<typeof teamChange>;

const studioRow = z.object({
  id,
  owner: person,
  /** Set once the caller has accepted. */
  ownerKeyPin: pin.nullable(),
  confirmed: z.boolean(),
  lastStepAt,
});
export type StudioRow = z.infer<typeof studioRow>;

export const getTeam = endpoint({
  summary: 'List the caller’s teammates, invitations and rosters',
  method: 'GET',
  path: '/team',
  access: 'unlocked',
  response: z.object({
    teammates: z.array(teammateRow).max(MAX_TEAMMATES),
    rosters: z.array(rosterRow.extend(admitted.shape)).max(MAX_WORKSPACES),
  }),
});

export const postInvitation = endpoint({
  summary: 'Invite an address, or send its invitation again',
  method: 'POST',
  path: '/team/invitations',
  access: 'unlocked',
  body: z.object({ email, sealedOffer: sealedList, formId }),
  response: done,
});

export const confirmTeammate = endpoint({
  summary: 'Pin a teammate’s key and give them their first workspaces',
  method: 'POST',
  path: '/team/members/:id/confirmation',
  access: 'unlocked',
  params: byId,
  body: withRosters.extend({ memberKeyPin: pin }),
  maxBodyBytes: ROSTERS_BODY_BYTES,
  response: done,
});

export const removeTeammate = endpoint({
  summary: 'Remove a teammate and rotate their workspaces’ keys, or withdraw an invitation',
  method: 'POST',
  path: '/team/members/:id/removal',
  access: 'unlocked',
  params: byId,
  body: teamChange,
  maxBodyBytes: ROSTERS_BODY_BYTES,
  response: done,
});

export const putRosters = endpoint({
  summary: 'Change who is in some workspaces, and in which role',
  method: 'PUT',
  path: '/team/rosters',
  access: 'unlocked',
  body: teamChange,
  maxBodyBytes: ROSTERS_BODY_BYTES,
  response: done,
});

export const listMemberLinks = endpoint({
  summary: 'List a member’s working links or, with no member, those that a departure has stopped',
  method: 'GET',
  path: '/team/links',
  access: 'unlocked',
  query: z.object({ ...pageQuery.shape, memberId: id.optional() }),
  response: z.object({ links: pageOf(memberLink), next }),
});

export const decideLinks = endpoint({
  summary: 'Keep stopped links, or approve their replacement',
  method: 'POST',
  path: '/team/links/decisions',
  access: 'unlocked',
  body: z.object({ decisions }),
  maxBodyBytes: ROSTERS_BODY_BYTES,
  response: done,
});

export const listStudios = endpoint({
  summary: 'List the teams that the caller is in or is invited to',
  method: 'GET',
  path: '/studios',
  access: 'unlocked',
  query: pageQuery,
  response: z.object({ studios: pageOf(studioRow), next }),
});

export const findInvitation = endpoint({
  summary: 'Read an invitation by its token, whichever address it went to, and leave it open',
  method: 'POST',
  path: '/studios/claims',
  access: 'unlocked',
  body: z.object({ token }),
  response: studioRow.extend({ sentTo: shortText }),
});

export const acceptInvitation = endpoint({
  summary:
    'Accept an invitation, with its token if it went to another address, and pin its owner’s key',
  method: 'POST',
  path: '/studios/:id/acceptance',
  access: 'unlocked',
  params: byId,
  body: z.object({ ownerKeyPin: pin, token: token.optional() }),
  response: done,
});

export const leaveStudio = endpoint({
  summary: 'Leave a team, or decline its invitation',
  method: 'DELETE',
  path: '/studios/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});

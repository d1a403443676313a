// A replay only ever takes access away, so a device that holds back some entries gains nothing by it.
import { narrowedRights } from '@glassine/core/restoring/narrowedRights';
import type { LinkRights } from '@glassine/core/rules/linkRights';
import type { Role } from '@glassine/core/rules/roles';
import { PENDING_STATUSES } from '@glassine/core/rules/signatureStatus';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { announceChange } from '../activity/recordActivity';
import { revokeSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { sessions } from '../db/schema/accounts';
import { guestLinks, hiddenItems } from '../db/schema/audiences';
import { galleries, galleryItems } from '../db/schema/galleries';
import { fileRequests } from '../db/schema/requests';
import type { journal } from '../db/schema/restoring';
import { shareLinks } from '../db/schema/sharing';
import { signatureRequests } from '../db/schema/signatures';
import { rosters, teammates } from '../db/schema/team';
import { memberships, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { announceToGuests } from '../galleries/announce';
import { closeRequests } from '../requests/closeRequests';
import { announceLink, recheckVisitors } from '../sharing/announce';
import { isAttachedTo } from '../sharing/conditions';
import { recheckTarget, revokeLinks } from '../sharing/endShares';
import { withdrawMemberLinks } from '../sharing/withdrawMemberLinks';
import { announceSignatures } from '../signatures/change';
import { announce } from '../sync/changeLog';
import { endMembership } from '../team/endMembership';
import { depart } from '../team/leave';
import { announceTeam, lockTeam } from '../team/teamLock';
import { isUnendedFor } from '../workspaces/access';
import { beginChange } from '../workspaces/beginChange';

export type Entry = typeof journal.$inferSelect;

/** A value has the columns that its trigger names, as JSON. */
type Redo<Value = unknown> = (
  ctx: Context,
  tx: Database,
  entry: { subjectId: string; keeperId: string; changedAt: number; value: Value },
) => Promise<unknown>;

type Link = typeof shareLinks.$inferSelect;

const onLink =
  <Value>(narrow: (link: Link, value: Value) => Partial<Link>): Redo<Value> =>
  async (_ctx, tx, { subjectId, value }) => {
    const isIt = eq(shareLinks.id, subjectId);
    const [link] = await tx.select().from(shareLinks).where(isIt).for('no key update');
    if (!link) return;
    await tx.update(shareLinks).set(narrow(link, value)).where(isIt);
    await recheckVisitors(tx, [subjectId]);
    await announceLink(tx, subjectId);
  };

/** An empty list would mean anyone, so one that has been replaced outright is taken as it is. */
function narrowedRecipients(current: string[], later: string[]): string[] {
  const inBoth = later.filter((address) => current.includes(address));
  return [inBoth, later].find(({ length }) => length > 0) ?? current;
}

const revoke: Redo = (ctx, tx, { subjectId }) => revokeLinks(ctx, tx, [subjectId]);

interface Hiding {
  gallery_id: string;
  hiders: { hider_id: string; is_studio: boolean }[];
}

const hide =
  <Value extends Hiding>(itemIds: (subjectId: string, value: Value) => SQL): Redo<Value> =>
  async (_ctx, tx, { subjectId, keeperId, changedAt, value }) => {
    const galleryId = value.gallery_id;
    const { rowCount } = await tx.execute(sql`
      insert into ${hiddenItems} (gallery_id, item_id, hider_id, is_studio, hidden_at)
      select ${galleries.id}, item.id, hider_id, is_studio, ${sql.param(changedAt, hiddenItems.hiddenAt)}
      from ${galleries}, (${itemIds(subjectId, value)}) item (id),
        jsonb_to_recordset(${JSON.stringify(value.hiders)}) hider (hider_id uuid, is_studio boolean)
      where ${galleries.id} = ${galleryId}
      on conflict do nothing`);
    if (!rowCount) return;
    await announceToGuests(tx, galleryId);
    await announceChange(tx, keeperId, galleryId);
  };

/** The photos of a hidden section that the backup has in another. */
const strayPhotos = (sectionId: string, value: Hiding & { photo_ids: string[] }): SQL => sql`
  select id from ${galleryItems} where gallery_id = ${value.gallery_id}
    and ${isAnyOf(galleryItems.id, value.photo_ids)} and section_id <> ${sectionId}`;

const detachGuestLink: Redo<{ guest_link_id: string | null }> = async (_ctx, tx, entry) => {
  const { subjectId, value } = entry;
  const isAnother = sql`${guestLinks.guestLinkId} is distinct from ${value.guest_link_id}`;
  await tx
    .update(guestLinks)
    .set({ secretEnc: null })
    .where(and(isAttachedTo(subjectId), isAnother));
  await recheckVisitors(tx, [subjectId]);
  await announceLink(tx, subjectId);
};

const unpublish: Redo = async (_ctx, tx, { subjectId: id, keeperId: workspaceId }) => {
  await tx.update(galleries).set({ publishedAt: null, isPaused: true }).where(eq(galleries.id, id));
  await recheckTarget(tx, workspaceId, id);
  await announce(tx, 'galleries', { workspaceId, id });
};

/** Its signers were told the first time. */
const cancel: Redo = async (_ctx, tx, { subjectId, changedAt }) => {
  const isIt = eq(signatureRequests.id, subjectId);
  await tx
    .update(signatureRequests)
    .set({ status: 'cancelled', cancelledAt: changedAt })
    .where(and(isIt, inArray(signatureRequests.status, PENDING_STATUSES)));
  await announceSignatures(tx, isIt);
};

/** The owner's device then brings the sealed roster into line, with a new key. */
const lowerMember: Redo<{ role: Role; removed_at: string | null }> = async (ctx, tx, entry) => {
  const { subjectId: memberId, keeperId: workspaceId, value } = entry;
  const isLowered = and(
    eq(memberships.workspaceId, workspaceId),
    isUnendedFor(memberId),
    value.removed_at ? ne(memberships.role, 'owner') : eq(memberships.role, 'editor'),
  );
  const [found] = await tx
    .select({ ownerId: workspaces.ownerId })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(isLowered);
  if (!found || (!value.removed_at && value.role !== 'viewer')) return;
  await lockTeam(tx, found.ownerId);
  await beginChange(tx, workspaceId);
  if (value.removed_at) await endMembership(ctx, tx, workspaceId, memberId);
  else {
    await tx.update(memberships).set({ role: 'viewer' }).where(isLowered);
    await withdrawMemberLinks(ctx, tx, workspaceId, memberId);
    await publish(tx, `user:${memberId}`, ACCESS_CHANGED);
  }
  await tx.update(rosters).set({ rotationOwed: true }).where(eq(rosters.workspaceId, workspaceId));
  await announceTeam(tx, { ...found, memberId });
};

const removeTeammate: Redo = async (ctx, tx, { subjectId, keeperId: ownerId }) => {
  await lockTeam(tx, ownerId);
  const [teammate] = await tx.select().from(teammates).where(eq(teammates.id, subjectId));
  if (teammate) await depart(ctx, tx, teammate, teammate.memberId ?? ownerId);
};

/** The key itself is lost. Its version is passed over, since devices that hold it would mistake another for it. */
const outdateKey: Redo<{ version: number }> = async (_ctx, tx, { subjectId, value }) => {
  const [found] = await tx
    .update(workspaces)
    .set({ restoredKeyVersion: sql`greatest(${workspaces.restoredKeyVersion}, ${value.version})` })
    .where(eq(workspaces.id, subjectId))
    .returning({ ownerId: workspaces.ownerId });
  if (found) await announceTeam(tx, { ...found, memberId: null });
};

const when =
  <Value>(applies: (value: Value) => boolean, then: Redo): Redo<Value> =>
  async (ctx, tx, entry) =>
    applies(entry.value) && then(ctx, tx, entry);

const REDO: Record<string, Redo<never>> = {
  revocation: when<{ revoked_at: string | null }>((link) => link.revoked_at !== null, revoke),
  linkDeletion: revoke,
  rights: onLink<{ rights: LinkRights }>((link, { rights }) => ({
    rights: narrowedRights(link.rights, rights),
  })),
  recipients: onLink<{ recipients: string[] }>((link, { recipients }) => ({
    recipients: narrowedRecipients(link.recipients, recipients),
  })),
  expiry: onLink<{ expires_at: string | null }>(({ expiresAt }, { expires_at }) => ({
    expiresAt: expires_at ? Math.min(Date.parse(expires_at), expiresAt ?? Infinity) : expiresAt,
  })),
  passcode: onLink<{ passcode_hash: string | null }>((link, { passcode_hash }) => ({
    passcodeHash: passcode_hash ?? link.passcodeHash,
  })),
  guestLink: detachGuestLink,
  hiding: hide((id) => sql`select ${id}::uuid`),
  hiddenSection: hide(strayPhotos),
  publishing: when<{ published_at: string | null }>((gallery) => !gallery.published_at, unpublish),
  closing: (ctx, tx, { subjectId }) => closeRequests(ctx, tx, eq(fileRequests.id, subjectId)),
  cancellation: cancel,
  membership: lowerMember,
  removal: removeTeammate,
  rotation: outdateKey,
  signOut: (ctx, tx, { subjectId, keeperId }) =>
    revokeSessions(ctx, tx, keeperId, eq(sessions.id, subjectId)),
};

/** Makes a change again, as far as it takes access away, on the very row that it was made to. */
export async function redo(ctx: Context, tx: Database, entry: Entry): Promise<void> {
  const keeperId = String(entry.workspaceId ?? entry.userId);
  await REDO[entry.kind]?.(ctx, tx, { ...entry, keeperId, value: entry.value as never });
}

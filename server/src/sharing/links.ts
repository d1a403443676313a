import { ApiError, notFound } from '@glassine/core/api/errors';
import {
  PREVIEW_LINK_MS,
  type LinkChange,
  type NewLink,
  type NewLinkKeys,
  type WrappedShare,
} from '@glassine/core/api/contracts/sharing';
import { givenRights, mayLackSections, RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { moveLists } from '../choosing/changeLists';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { guestLinks } from '../db/schema/audiences';
import { linkHolders, shareLinks, shares } from '../db/schema/sharing';
import { requireSealedNames } from '../galleries/items';
import { spend } from '../limits/rateLimit';
import { requireRoomForRecords } from '../limits/recordRoom';
import { moveThread } from '../review/threads';
import { holdCurrentKey } from '../workspaces/workspaceLock';
import {
  requireDeliveryLink,
  requireLink,
  requireShare,
  wrappedShareColumns,
  type LinkRow,
} from './access';
import { announceLink, recheckVisitors } from './announce';
import { isAttachedTo } from './conditions';
import { revokeLinks } from './endShares';
import { insertLink, lockAsEditor, storeLink } from './insertLink';
import { NEW_LINKS } from './limits';
import { hashPasscode } from './passcodes';

function requireFuture(ctx: Context, expiresAt: number | null | undefined): void {
  if (typeof expiresAt === 'number' && expiresAt <= ctx.clock.now()) {
    throw new ApiError(422, 'expiry_passed', 'Pick a date that hasn’t passed.');
  }
}

export async function addLink(ctx: Context, caller: Caller, link: NewLink): Promise<void> {
  const { targetId } = await requireShare(ctx.db, caller, link.shareId);
  if (mayLackSections(link.rights)) await requireSealedNames(ctx.db, targetId);
  requireFuture(ctx, link.expiresAt);
  await spend(ctx, NEW_LINKS, caller.userId);
  await ctx.db.transaction((tx) => insertLink(ctx, tx, caller, link));
}

export async function addPreviewLink(
  ctx: Context,
  caller: Caller,
  keys: NewLinkKeys & { previewedId?: string },
): Promise<void> {
  const { targetType, targetId, workspaceId } = await requireShare(ctx.db, caller, keys.shareId);
  if (targetType !== 'gallery') throw notFound('gallery');
  const model = keys.previewedId
    ? await requireDeliveryLink(ctx.db, caller, keys.previewedId)
    : null;
  if (model && (model.targetId !== targetId || model.workspaceId !== workspaceId))
    throw notFound('link');
  await spend(ctx, NEW_LINKS, caller.userId);
  const expiresAt = ctx.clock.now() + PREVIEW_LINK_MS;
  const gates = {
    recipients: [],
    rights: model?.rights ?? RIGHTS_OF.client,
    expiresAt,
    language: model?.language,
    isPreview: true,
  };
  await ctx.db.transaction((tx) => storeLink(ctx, tx, caller, { ...keys, ...gates }));
}

/** Records that the caller has had a hand in the link, and reads it again under the lock. */
export async function holdLink(
  ctx: Context,
  tx: Database,
  caller: Caller,
  link: LinkRow,
): Promise<LinkRow> {
  await lockAsEditor(tx, caller, link.workspaceId);
  const current = await requireLink(tx, caller, link.id, 'editor');
  await tx
    .insert(linkHolders)
    .values({ linkId: link.id, userId: caller.userId, takenAt: ctx.clock.now() })
    .onConflictDoNothing();
  return current;
}

export async function handOutSecret(
  ctx: Context,
  caller: Caller,
  linkId: string,
): Promise<LinkRow> {
  const link = await requireLink(ctx.db, caller, linkId, 'editor');
  return ctx.db.transaction((tx) => holdLink(ctx, tx, caller, link));
}

export async function shareOfLink(
  ctx: Context,
  caller: Caller,
  linkId: string,
): Promise<WrappedShare & Pick<LinkRow, 'linkedShareKey' | 'rights'>> {
  const { shareId, linkedShareKey, rights } = await requireDeliveryLink(ctx.db, caller, linkId);
  const rows = await ctx.db.select(wrappedShareColumns).from(shares).where(eq(shares.id, shareId));
  return { ...onlyRow(rows), linkedShareKey, rights };
}

export async function updateLink(
  ctx: Context,
  caller: Caller,
  linkId: string,
  { passcode, recipients, expiresAt, sealedName, language, ...given }: LinkChange,
): Promise<void> {
  const link = await requireDeliveryLink(ctx.db, caller, linkId);
  if (mayLackSections(given.rights)) await requireSealedNames(ctx.db, link.targetId);
  requireFuture(ctx, expiresAt);
  const changes = {
    sealedName,
    language,
    recipients,
    expiresAt,
    // Merged by the database, so that two people's changes to different rights both stand.
    rights: sql`${shareLinks.rights} || ${JSON.stringify(givenRights(given))}::jsonb`,
    passcodeHash: passcode && (await hashPasscode(passcode)),
    guessedAt: passcode === undefined ? undefined : null,
  };
  await ctx.db.transaction(async (tx) => {
    const before = await holdLink(ctx, tx, caller, link);
    if (sealedName) await holdCurrentKey(tx, link.workspaceId, sealedName.keyVersion);
    const adderOf = (address: string): string | undefined =>
      before.recipients.includes(address) ? before.recipientsAddedBy[address] : caller.userId;
    const recipientsAddedBy =
      recipients && Object.fromEntries(recipients.map((address) => [address, adderOf(address)]));
    if (recipients?.some((address) => !before.recipients.includes(address)))
      await requireRoomForRecords(tx, link.workspaceId, { recipients, recipientsAddedBy });
    await tx
      .update(shareLinks)
      .set({ ...changes, recipientsAddedBy })
      .where(eq(shareLinks.id, linkId));
    await recheckVisitors(tx, [linkId]);
    await announceLink(tx, linkId);
  });
}

/** Whoever had a link has its guests' link too. To spare that one, detach it first. */
async function withGuestLink(tx: Database, { id, revokedAt }: LinkRow): Promise<string[]> {
  // After a member's removal the owner decides on each of the two by itself.
  if (revokedAt !== null) return [id];
  const attached = await tx.select().from(guestLinks).where(isAttachedTo(id));
  return [id, ...attached.map(({ guestLinkId }) => guestLinkId)];
}

export async function endLink(ctx: Context, caller: Caller, linkId: string): Promise<void> {
  const link = await requireDeliveryLink(ctx.db, caller, linkId);
  await ctx.db.transaction(async (tx) => {
    await tx.update(shareLinks).set({ withdrawnAt: null }).where(eq(shareLinks.id, linkId));
    await revokeLinks(ctx, tx, await withGuestLink(tx, link));
  });
}

/** A link is replaced once, however many devices try. */
export async function swapLink(
  ctx: Context,
  caller: Caller,
  linkId: string,
  keys: NewLinkKeys,
): Promise<void> {
  const { workspaceId } = await requireDeliveryLink(ctx.db, caller, linkId);
  const share = await requireShare(ctx.db, caller, keys.shareId);
  if (share.workspaceId !== workspaceId) throw notFound('share');
  await spend(ctx, NEW_LINKS, caller.userId);

  await ctx.db.transaction(async (tx) => {
    await lockAsEditor(tx, caller, workspaceId);
    const old = await requireDeliveryLink(tx, caller, linkId);
    if (old.withdrawnAt !== null && !old.isReplacementApproved && old.replacedById === null) {
      throw new ApiError(409, 'needs_review', 'The owner has to review this link first, in Team.');
    }
    if (old.revokedAt !== null && old.withdrawnAt === null && old.replacedById === null) {
      // It may have lost its last recipient, and its replacement would then be open to anyone.
      throw notFound('link');
    }
    const { recipients, recipientsAddedBy, expiresAt, rights, passcodeHash } = old;
    await storeLink(ctx, tx, caller, {
      ...keys,
      recipients,
      recipientsAddedBy,
      expiresAt,
      rights,
      passcodeHash,
      language: old.language,
    });
    const { rowCount } = await tx
      .update(shareLinks)
      .set({ replacedById: keys.id })
      .where(and(eq(shareLinks.id, linkId), isNull(shareLinks.replacedById)));
    if (!rowCount)
      throw new ApiError(409, 'already_replaced', 'This link has already been replaced.');
    await moveThread(tx, linkId, keys.id);
    await moveLists(tx, old, keys.id);
    await revokeLinks(ctx, tx, await withGuestLink(tx, old));
  });
}

import type { LinkDecision, MemberLink } from '@glassine/core/api/contracts/team';
import { and, eq, gt, inArray, isNotNull, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { loadUser } from '../accounts/profile';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { fileRequests } from '../db/schema/requests';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests } from '../db/schema/signatures';
import { memberships, workspaces } from '../db/schema/workspaces';
import { enqueue } from '../jobs/job';
import { nameInMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { linkColumns, type LinkRow } from '../sharing/access';
import { announceLinks } from '../sharing/announce';
import { awaitsSigning, hasEnded, hasNotExpired } from '../sharing/conditions';
import { isHeldBy } from '../sharing/withdrawMemberLinks';
import { requireRole } from '../workspaces/access';
import { lockWorkspace } from '../workspaces/workspaceLock';
import { announceTeam, lockTeam } from './teamLock';

const isWithdrawn = isNotNull(shareLinks.withdrawnAt);
const isUndecided = and(isWithdrawn, not(shareLinks.isReplacementApproved));
const ofItsShare = eq(shares.id, shareLinks.shareId);

/** The link works, or would if it had not been stopped. */
function leadsSomewhere(now: number): SQL | undefined {
  const takesFiles = and(
    eq(fileRequests.id, shares.targetId),
    eq(fileRequests.linkId, shareLinks.id),
    ne(fileRequests.status, 'expired'),
    or(isNull(fileRequests.expiresAt), gt(fileRequests.expiresAt, now)),
  );
  // A signer whose link was stopped still needs one for their copy, if the others have finished.
  const owesCopy = and(
    isWithdrawn,
    eq(signatureRequests.id, shares.targetId),
    eq(signatureRequests.status, 'signed'),
  );
  const hasTarget = sql`case ${shares.targetType}
    when 'request' then exists (select from ${fileRequests} where ${takesFiles})
    when 'signature' then ${awaitsSigning(now)} or exists (select from ${signatureRequests} where ${owesCopy})
    else not (${hasEnded}) end`;
  const { isPreview, replacedById } = shareLinks;
  return and(not(isPreview), isNull(replacedById), hasNotExpired(now), hasTarget);
}

const isInStudioOf = (db: Database, ownerId: string): SQL =>
  inArray(
    shareLinks.workspaceId,
    db.select({ id: workspaces.id }).from(workspaces).where(eq(workspaces.ownerId, ownerId)),
  );

type Listed = LinkRow & Pick<MemberLink, 'firstTargetId' | 'targetCount'> & { editorIds: string[] };

const mayEdit = and(
  eq(memberships.workspaceId, shares.workspaceId),
  isNull(memberships.removedAt),
  ne(memberships.role, 'viewer'),
);

const listedColumns = {
  ...linkColumns,
  firstTargetId: sql<string>`${shares.targetIds}[1]`,
  targetCount: sql<number>`cardinality(${shares.targetIds})`,
  editorIds: sql<string[]>`array(select user_id::text from ${memberships} where ${mayEdit})`,
};

function toMemberLink(link: Listed, memberId: string | undefined): MemberLink {
  // Once they have gone, perhaps with their account, they are whoever cannot edit there now.
  const isThem = (userId: string | null | undefined): boolean =>
    memberId ? userId === memberId : userId !== undefined && !link.editorIds.includes(userId ?? '');
  return {
    ...link,
    isMadeByThem: isThem(link.createdBy),
    addedByThem: link.recipients.filter((address) => isThem(link.recipientsAddedBy[address])),
  };
}

export async function memberLinks(
  { db, clock }: Context,
  { userId }: Caller,
  { memberId, after }: { memberId?: string; after?: string },
): Promise<{ links: MemberLink[]; next: string | null }> {
  const which = memberId ? and(isNull(shareLinks.revokedAt), isHeldBy(memberId)) : isWithdrawn;
  const { rows, next } = await readPage<Listed>(
    { by: { column: shareLinks.createdAt, of: (link) => link.createdAt }, id: shareLinks.id },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      db
        .select(listedColumns)
        .from(shareLinks)
        .innerJoin(shares, ofItsShare)
        .where(and(isInStudioOf(db, userId), which, leadsSomewhere(clock.now()), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { links: rows.map((link) => toMemberLink(link, memberId)), next };
}

function undecidedLinks({ clock }: Context, tx: Database, which: SQL): Promise<Listed[]> {
  return tx
    .select(listedColumns)
    .from(shareLinks)
    .innerJoin(shares, ofItsShare)
    .where(and(which, isUndecided, leadsSomewhere(clock.now())));
}

/** False if the link lets in anyone whom the owner was not shown. */
const wasShown = ({ recipients }: LinkRow, { shown }: LinkDecision): boolean =>
  recipients.length === 0
    ? shown.length === 0
    : recipients.every((address) => shown.includes(address));

function outcomeOf(link: Listed, { keep, dropped }: LinkDecision): Partial<LinkRow> {
  const recipients = link.recipients.filter((address) => !dropped.includes(address));
  // One with nobody left stays stopped, or it would admit anyone.
  const hasNobody = link.recipients.length > 0 && recipients.length === 0;
  if (hasNobody) return { withdrawnAt: null };
  if (keep) return { recipients, revokedAt: null, withdrawnAt: null };
  // The owner has vouched for the addresses that stay, so the replacement is not the member's.
  const recipientsAddedBy = Object.fromEntries(
    Object.entries(link.recipientsAddedBy).filter(([, userId = '']) =>
      link.editorIds.includes(userId),
    ),
  );
  return { recipients, recipientsAddedBy, isReplacementApproved: true };
}

/** In a removal's own transaction, a link that is kept never stops. The caller holds the team's lock. */
export async function applyDecisions(
  ctx: Context,
  tx: Database,
  caller: Caller,
  decisions: LinkDecision[],
): Promise<void> {
  if (decisions.length === 0) return;
  const byId = new Map(decisions.map((decision) => [decision.id, decision]));
  const isNamed = isAnyOf(shareLinks.id, [...byId.keys()]);
  const { workspaceId } = shareLinks;
  for (const { id } of await tx
    .selectDistinct({ id: workspaceId })
    .from(shareLinks)
    .where(isNamed)
    .orderBy(workspaceId)) {
    await requireRole(tx, caller, id, 'owner');
    await lockWorkspace(tx, id);
  }
  for (const link of await undecidedLinks(ctx, tx, isNamed)) {
    const decision = byId.get(link.id);
    if (!decision || !wasShown(link, decision)) continue;
    await tx.update(shareLinks).set(outcomeOf(link, decision)).where(eq(shareLinks.id, link.id));
  }
  await announceLinks(tx, isNamed);
}

export function decide(ctx: Context, caller: Caller, decisions: LinkDecision[]): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockTeam(tx, caller.userId);
    await applyDecisions(ctx, tx, caller, decisions);
    await announceTeam(tx, { ownerId: caller.userId, memberId: null });
  });
}

/** Clients are shut out until the owner decides, so the owner is told even if the app is closed. */
export async function askForReview(
  ctx: Context,
  tx: Database,
  ownerId: string,
  leaverId: string,
): Promise<void> {
  if ((await undecidedLinks(ctx, tx, isInStudioOf(tx, ownerId))).length === 0) return;
  const leaver = await loadUser(tx, leaverId);
  await enqueue(tx, sendLetter, {
    to: (await loadUser(tx, ownerId)).email,
    subject: `${nameInMail(leaver)} has left your team`,
    heading: 'Review their links',
    paragraphs: [
      `${leaver.email} made, changed or copied some of your links. Those to files, galleries and file requests have stopped working until you replace or keep them.`,
    ],
    button: { label: 'Open Team', url: `${ctx.settings.publicUrl}/settings/team` },
  });
}

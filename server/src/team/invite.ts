import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { ApiError } from '@glassine/core/api/errors';
import { MAX_TEAMMATES, type postInvitation } from '@glassine/core/api/contracts/team';
import { DAY } from '@glassine/core/clock';
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { loadUser, type User } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { teammates } from '../db/schema/team';
import { hashToken, newToken } from '../http/tokens';
import { enqueue } from '../jobs/job';
import { spendOn } from '../limits/rateLimit';
import type { Letter } from '../mail/letter';
import { mailboxOf } from '../mail/mailbox';
import { isFitForMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { announceTeam, lockTeam, type Teammate } from './teamLock';

const VALID_MS = 14 * DAY;

/** When it was accepted, or until then, when it was last sent. */
export const lastStepAt = ({ acceptedAt, expiresAt }: Teammate): number =>
  acceptedAt ?? expiresAt - VALID_MS;

const PER_OWNER = {
  name: 'invitations',
  most: 100,
  perMs: DAY,
  message: 'You’ve sent a lot of invitations today. Try again tomorrow.',
};
const PER_MAILBOX = {
  name: 'invitationsToOne',
  most: 5,
  perMs: DAY,
  message: 'That address has had several invitations today. Try again tomorrow.',
};

export const alreadyInTeam = (): ApiError =>
  new ApiError(409, 'already_in_team', 'That account is already in this team.');

function invitation(ctx: Context, owner: User, to: string, token: string): Letter {
  const sender = isFitForMail(owner.displayName)
    ? `${owner.displayName} (${owner.email})`
    : owner.email;
  return {
    to,
    causedBy: owner.email,
    subject: 'A studio invited you to its team on Glassine',
    heading: 'You’re invited to a team',
    paragraphs: [
      `${sender} would like you to work with them on Glassine, where photographers keep and deliver their work, encrypted.`,
      'Sign in or make a free account, accept, then compare your safety words with theirs.',
    ],
    button: { label: 'See the invitation', url: `${ctx.settings.publicUrl}/join?token=${token}` },
    footnote: 'The invitation lasts 14 days. If you don’t know the sender, ignore it.',
  };
}

async function requireRoomFor(
  tx: Database,
  ownerId: string,
  email: string,
  memberId?: string,
): Promise<void> {
  const others = await tx
    .select({ memberId: teammates.memberId })
    .from(teammates)
    .where(and(eq(teammates.ownerId, ownerId), ne(teammates.email, email)));
  if (others.some((other) => other.memberId === memberId)) throw alreadyInTeam();
  if (others.length >= MAX_TEAMMATES) {
    throw new ApiError(422, 'team_full', `A team can have at most ${MAX_TEAMMATES} people.`);
  }
}

type Invitation = EndpointInput<typeof postInvitation>['body'];

const sentBy = (ownerId: string, formId: string): SQL | undefined =>
  and(eq(teammates.ownerId, ownerId), eq(teammates.formId, formId));

/** True if this form has invited this address already. What is on offer may have been edited since. */
async function amendRepeat(
  db: Database,
  ownerId: string,
  { email, sealedOffer, formId }: Invitation,
): Promise<boolean> {
  if (!formId) return false;
  const { rowCount } = await db
    .update(teammates)
    .set({ sealedOffer })
    .where(and(sentBy(ownerId, formId), eq(teammates.email, email)));
  if (rowCount) await announceTeam(db, { ownerId, memberId: null });
  return Boolean(rowCount);
}

/** This form first invited an address that has since been corrected. */
async function withdrawMistyped(tx: Database, ownerId: string, formId: string): Promise<void> {
  const [gone] = await tx
    .delete(teammates)
    .where(and(sentBy(ownerId, formId), isNull(teammates.memberKeyPin)))
    .returning();
  if (!gone) return;
  const [invitee] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, gone.email));
  await announceTeam(tx, { ownerId, memberId: gone.memberId ?? invitee?.id ?? null });
}

async function storeAndMail(ctx: Context, owner: User, invited: Invitation): Promise<void> {
  const { email, sealedOffer, formId = null } = invited;
  const ownerId = owner.id;
  const now = ctx.clock.now();
  const token = newToken();
  const offer = {
    sealedOffer,
    formId,
    tokenHash: hashToken(token),
    memberId: null,
    expiresAt: now + VALID_MS,
  };

  await ctx.db.transaction(async (tx) => {
    await lockTeam(tx, ownerId);
    if (await amendRepeat(tx, ownerId, invited)) return;
    if (formId) await withdrawMistyped(tx, ownerId, formId);
    const [invitee] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    await requireRoomFor(tx, ownerId, email, invitee?.id);
    const { rowCount } = await tx
      .insert(teammates)
      .values({ ownerId, email, createdAt: now, ...offer })
      .onConflictDoUpdate({
        target: [teammates.ownerId, teammates.email],
        set: offer,
        setWhere: isNull(teammates.ownerKeyPin),
      });
    if (!rowCount) throw alreadyInTeam();
    await enqueue(tx, sendLetter, invitation(ctx, owner, email, token));
    await announceTeam(tx, { ownerId, memberId: invitee?.id ?? null });
  });
}

/** The answer is the same whether or not the address has an account. */
export async function invite(ctx: Context, { userId }: Caller, invited: Invitation): Promise<void> {
  const { email } = invited;
  const owner = await loadUser(ctx.db, userId);
  if (email === owner.email) throw new ApiError(422, 'own_address', 'That’s your own address.');
  // Asked before as well as under the lock, so that a repeat uses none of the allowances.
  if (await amendRepeat(ctx.db, userId, invited)) return;
  await spendOn(
    ctx,
    [
      [PER_OWNER, mailboxOf(owner.email)],
      [PER_MAILBOX, `${mailboxOf(owner.email)}:${mailboxOf(email)}`],
    ],
    () => storeAndMail(ctx, owner, invited),
  );
}

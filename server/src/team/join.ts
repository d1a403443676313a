import { notFound } from '@glassine/core/api/errors';
import type { StudioRow } from '@glassine/core/api/contracts/team';
import { and, eq, getTableColumns, gt, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import { loadUser, type User } from '../accounts/profile';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { users } from '../db/schema/accounts';
import { teammates } from '../db/schema/team';
import { hashToken } from '../http/tokens';
import { enqueue } from '../jobs/job';
import { sendLetter } from '../mail/sendLetter';
import { alreadyInTeam } from './invite';
import { toPerson } from './listTeam';
import { announceTeam, lockTeam, type Teammate } from './teamLock';

/** The teams that this account is in, and the live invitations to it. */
export const concerns = (ctx: Context, user: User): SQL | undefined =>
  and(
    or(
      eq(teammates.memberId, user.id),
      and(isNull(teammates.memberId), eq(teammates.email, user.email)),
    ),
    or(isNotNull(teammates.ownerKeyPin), gt(teammates.expiresAt, ctx.clock.now())),
  );

/** Reads the row twice, since only the row says whose team to lock. */
export async function lockInvitation(tx: Database, which: SQL | undefined): Promise<Teammate> {
  const [seen] = await tx.select().from(teammates).where(which);
  if (seen) await lockTeam(tx, seen.ownerId);
  const [teammate] = seen ? await tx.select().from(teammates).where(which) : [];
  if (!teammate) throw notFound('invitation');
  return teammate;
}

export async function studiosOf(
  ctx: Context,
  caller: Caller,
  after: string | undefined,
): Promise<{ studios: StudioRow[]; next: string | null }> {
  const isTheirs = concerns(ctx, await loadUser(ctx.db, caller.userId));
  const { rows, next } = await readPage<Teammate & { owner: User }>(
    { by: { column: teammates.createdAt, of: (row) => row.createdAt }, id: teammates.id },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      ctx.db
        .select({ ...getTableColumns(teammates), owner: users })
        .from(teammates)
        .innerJoin(users, eq(users.id, teammates.ownerId))
        .where(and(isTheirs, where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  const studios = rows.map(({ id, ownerKeyPin, memberKeyPin, owner }) => ({
    id,
    owner: toPerson(owner),
    ownerKeyPin,
    confirmed: memberKeyPin !== null,
  }));
  return { studios, next };
}

async function take(
  tx: Database,
  { id, ownerId }: Teammate,
  memberId: string,
  ownerKeyPin?: string,
): Promise<void> {
  const twice = and(
    eq(teammates.memberId, memberId),
    eq(teammates.ownerId, ownerId),
    ne(teammates.id, id),
  );
  if (ownerId === memberId || (await tx.$count(teammates, twice))) throw alreadyInTeam();
  await tx.update(teammates).set({ memberId, ownerKeyPin }).where(eq(teammates.id, id));
  await announceTeam(tx, { ownerId, memberId });
}

/** For someone whose account has another address, as with Apple's hidden ones. */
export function claim(ctx: Context, { userId }: Caller, token: string): Promise<{ id: string }> {
  return ctx.db.transaction(async (tx) => {
    const teammate = await lockInvitation(
      tx,
      and(
        eq(teammates.tokenHash, hashToken(token)),
        gt(teammates.expiresAt, ctx.clock.now()),
        or(isNull(teammates.memberId), eq(teammates.memberId, userId)),
      ),
    );
    await take(tx, teammate, userId);
    return { id: teammate.id };
  });
}

export function accept(
  ctx: Context,
  caller: Caller,
  id: string,
  ownerKeyPin: string,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const member = await loadUser(tx, caller.userId);
    const teammate = await lockInvitation(tx, and(eq(teammates.id, id), concerns(ctx, member)));
    if (teammate.ownerKeyPin !== null) return;
    await take(tx, teammate, member.id, ownerKeyPin);
    await enqueue(tx, sendLetter, {
      to: (await loadUser(tx, teammate.ownerId)).email,
      subject: `${member.displayName || member.email} accepted your invitation`,
      heading: 'One more step',
      paragraphs: [
        `${member.email} is ready to join your team. Compare your safety words with theirs, then confirm to let them in.`,
      ],
      button: { label: 'Open Team', url: `${ctx.settings.publicUrl}/settings/team` },
    });
  });
}

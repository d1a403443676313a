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
import { nameInMail } from '../mail/names';
import { sendLetter } from '../mail/sendLetter';
import { alreadyInTeam, lastStepAt } from './invite';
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

const toStudio = (teammate: Teammate & { owner: User }): StudioRow => ({
  id: teammate.id,
  owner: toPerson(teammate.owner),
  ownerKeyPin: teammate.ownerKeyPin,
  confirmed: teammate.memberKeyPin !== null,
  lastStepAt: lastStepAt(teammate),
});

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
  return { studios: rows.map(toStudio), next };
}

async function requireNotInTeam(
  db: Database,
  { id, ownerId }: Teammate,
  memberId: string,
): Promise<void> {
  const twice = and(
    eq(teammates.memberId, memberId),
    eq(teammates.ownerId, ownerId),
    ne(teammates.id, id),
  );
  if (ownerId === memberId || (await db.$count(teammates, twice))) throw alreadyInTeam();
}

/** The mailed token stands in for the invited address, which Apple may have hidden. */
const isOpenedBy = (ctx: Context, token: string, userId: string): SQL | undefined =>
  and(
    eq(teammates.tokenHash, hashToken(token)),
    or(
      and(isNull(teammates.memberId), gt(teammates.expiresAt, ctx.clock.now())),
      eq(teammates.memberId, userId),
    ),
  );

export async function invitationOf(
  ctx: Context,
  { userId }: Caller,
  token: string,
): Promise<StudioRow & { sentTo: string }> {
  const [teammate] = await ctx.db
    .select()
    .from(teammates)
    .where(isOpenedBy(ctx, token, userId));
  if (!teammate) throw notFound('invitation');
  await requireNotInTeam(ctx.db, teammate, userId);
  const owner = await loadUser(ctx.db, teammate.ownerId);
  return { ...toStudio({ ...teammate, owner }), sentTo: teammate.email };
}

export function accept(
  ctx: Context,
  caller: Caller,
  id: string,
  { ownerKeyPin, token }: { ownerKeyPin: string; token?: string },
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const member = await loadUser(tx, caller.userId);
    const isTheirs = token ? isOpenedBy(ctx, token, member.id) : concerns(ctx, member);
    const teammate = await lockInvitation(tx, and(eq(teammates.id, id), isTheirs));
    if (teammate.ownerKeyPin !== null) return;
    await requireNotInTeam(tx, teammate, member.id);
    await tx
      .update(teammates)
      .set({ memberId: member.id, ownerKeyPin, acceptedAt: ctx.clock.now() })
      .where(eq(teammates.id, id));
    await announceTeam(tx, { ownerId: teammate.ownerId, memberId: member.id });
    await enqueue(tx, sendLetter, {
      to: (await loadUser(tx, teammate.ownerId)).email,
      subject: `${nameInMail(member)} accepted your invitation`,
      heading: 'One more step',
      paragraphs: [
        `${member.email} is ready to join your team. Compare your safety words with theirs, then confirm to let them in.`,
      ],
      button: { label: 'Open Team', url: `${ctx.settings.publicUrl}/settings/team` },
    });
  });
}

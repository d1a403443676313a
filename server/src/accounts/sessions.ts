import { signOutProof } from '@glassine/core/accounts/signOuts';
import {
  thisDeviceThenLatest,
  type Device,
  type DeviceLabel,
  type SignedIn,
} from '@glassine/core/api/contracts/accounts';
import { notFound } from '@glassine/core/api/errors';
import { DAY } from '@glassine/core/clock';
import { and, desc, eq, gt, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { revokedSessions, sessions } from '../db/schema/accounts';
import { files } from '../db/schema/uploads';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { hashToken, newToken } from '../http/tokens';
import { defineJob, NIGHTLY } from '../jobs/job';
import { dropUnfinished } from '../uploads/dropFiles';
import { SESSION_IDLE_MS, type Caller } from './authenticate';
import { toProfile, type User } from './profile';

const MOST_SESSIONS = 100;
const REVOCATION_KEPT_MS = 730 * DAY;

/** Locked sessions give way first, so that a mailbox alone cannot sign the real devices out. */
async function makeRoom(db: Database, userId: string): Promise<void> {
  const surplus = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(isNull(sessions.unlockedAt), desc(sessions.expiresAt))
    .offset(MOST_SESSIONS - 1);
  await db.delete(sessions).where(inArray(sessions.id, surplus));
}

export async function startSession(
  ctx: Context,
  user: User,
  device: DeviceLabel | undefined,
  id?: string,
): Promise<SignedIn> {
  const now = ctx.clock.now();
  const token = newToken();
  await makeRoom(ctx.db, user.id);
  await ctx.db.insert(sessions).values({
    id,
    userId: user.id,
    tokenHash: hashToken(token),
    signOutHash: hashToken(signOutProof(token)),
    deviceName: device?.name,
    deviceKind: device?.kind,
    createdAt: now,
    expiresAt: now + SESSION_IDLE_MS,
  });
  return { token, profile: toProfile(user) };
}

/** For a session whose token never reached its device. False if it has been unlocked or ended. */
export async function dropUnusedSession(db: Database, id: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.id, id), isNull(sessions.unlockedAt)));
  return Boolean(rowCount);
}

/** Ends the sessions and their event streams, and returns how many there were. */
export async function revokeSessions(
  ctx: Context,
  tx: Database,
  userId: string,
  only?: SQL,
): Promise<number> {
  const ended = await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), only))
    .returning();
  for (const { id, tokenHash } of ended) {
    await tx.insert(revokedSessions).values({ tokenHash, revokedAt: ctx.clock.now() });
    await publish(tx, `session:${id}`, ACCESS_CHANGED);
  }
  return ended.length;
}

/** False if it had ended already. */
function signOut(ctx: Context, userId: string, sessionId: string): Promise<boolean> {
  return ctx.db.transaction(async (tx) => {
    const ended = await revokeSessions(ctx, tx, userId, eq(sessions.id, sessionId));
    // The device's queue is wiped, so nothing else could free their storage.
    if (ended > 0) await dropUnfinished(tx, eq(files.sessionId, sessionId));
    return ended > 0;
  });
}

export async function endSession(ctx: Context, caller: Caller, sessionId: string): Promise<void> {
  if (!(await signOut(ctx, caller.userId, sessionId))) throw notFound('device');
  await publish(ctx.db, `user:${caller.userId}`, { kind: 'journal' });
}

export async function endSessionByProof(ctx: Context, proof: string): Promise<void> {
  const [session] = await ctx.db
    .select()
    .from(sessions)
    .where(eq(sessions.signOutHash, hashToken(proof)));
  if (session) await signOut(ctx, session.userId, session.id);
}

export async function devicesOf(
  ctx: Context,
  caller: Caller,
  after: string | undefined,
): Promise<{ devices: Device[]; next: string | null }> {
  const isSignedIn = and(
    eq(sessions.userId, caller.userId),
    gt(sessions.expiresAt, ctx.clock.now()),
  );
  const { rows, next } = await readPage({ id: sessions.id }, { after, size: LONG_PAGE }, (slice) =>
    ctx.db
      .select()
      .from(sessions)
      .where(and(isSignedIn, slice.where))
      .orderBy(...slice.orderBy)
      .limit(slice.limit),
  );
  const devices = rows.map((row) => ({
    id: row.id,
    name: row.deviceName,
    kind: row.deviceKind,
    createdAt: row.createdAt,
    lastSeenAt: row.expiresAt - SESSION_IDLE_MS,
    current: row.id === caller.sessionId,
  }));
  return { devices: devices.sort(thisDeviceThenLatest), next };
}

export const forgetOldSessions = defineJob({
  name: 'forgetOldSessions',
  schedule: NIGHTLY,
  async run({ db, clock }) {
    await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
    await db
      .delete(revokedSessions)
      .where(lt(revokedSessions.revokedAt, clock.now() - REVOCATION_KEPT_MS));
  },
});

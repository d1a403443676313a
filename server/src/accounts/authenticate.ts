import { signOutProof } from '@glassine/core/accounts/signOuts';
import { ApiError, appTooOld } from '@glassine/core/api/errors';
import { DAY, MINUTE } from '@glassine/core/clock';
import { VERSION_HEADER } from '@glassine/core/version';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { preparedQuery } from '../db/prepared';
import { revokedSessions, sessions } from '../db/schema/accounts';
import { bearerToken, hashToken } from '../http/tokens';

/** A session lapses after this long unused. */
export const SESSION_IDLE_MS = 90 * DAY;
const RENEW_EVERY_MS = 5 * MINUTE;

export interface Caller {
  userId: string;
  sessionId: string;
}

export const signedOut = (code: 'signed_out' | 'revoked' = 'signed_out'): ApiError =>
  new ApiError(401, code, 'Sign in again to carry on.');

/**
 * Our apps name their device at sign-in, and other programs don't. An app that gives no version
 * could erase fields that it doesn't know, so all that it may do is sign in and out.
 */
const isAppWithoutVersion = (
  { deviceKind, deviceName }: typeof sessions.$inferSelect,
  { headers }: FastifyRequest,
): boolean => (deviceKind === 'phone' || deviceName !== '') && !headers[VERSION_HEADER];

const sessionOf = preparedQuery((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  needed: 'session' | 'unlocked',
): Promise<Caller> {
  const now = ctx.clock.now();
  const token = bearerToken(request);
  const tokenHash = hashToken(token);
  const [session] = await sessionOf(ctx.db, { tokenHash });
  if (!session || session.expiresAt <= now) {
    const revoked = await ctx.db.$count(revokedSessions, eq(revokedSessions.tokenHash, tokenHash));
    throw signedOut(revoked ? 'revoked' : 'signed_out');
  }
  if (needed === 'unlocked' && isAppWithoutVersion(session, request)) throw appTooOld();
  if (needed === 'unlocked' && session.unlockedAt === null) {
    throw new ApiError(403, 'locked', 'Unlock Glassine to carry on.');
  }
  const expiresAt = now + SESSION_IDLE_MS;
  if (expiresAt - session.expiresAt > RENEW_EVERY_MS || session.signOutHash === null) {
    const signOutHash = hashToken(signOutProof(token));
    await ctx.db
      .update(sessions)
      .set({ expiresAt, signOutHash })
      .where(eq(sessions.id, session.id));
  }
  return { userId: session.userId, sessionId: session.id };
}

import { signOutProof } from '@glassine/core/accounts/signOuts';
import { ApiError, appTooOld } from '@glassine/core/api/errors';
import { KEY_PROOF_HEADER } from '@glassine/core/api/transport/client';
import { DAY, MINUTE } from '@glassine/core/clock';
import { VERSION_HEADER } from '@glassine/core/version';
import { and, eq, isNull, sql } from 'drizzle-orm';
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

type Session = typeof sessions.$inferSelect;

/**
 * Our apps name their device at sign-in, and other programs don't. An app that gives no version
 * could erase fields that it doesn't know, so all that it may do is sign in and out.
 */
const isAppWithoutVersion = (
  { deviceKind, deviceName }: Session,
  { headers }: FastifyRequest,
): boolean => (deviceKind === 'phone' || deviceName !== '') && !headers[VERSION_HEADER];

export function keyProofHashOf({ headers }: FastifyRequest): string | null {
  const proof = headers[KEY_PROOF_HEADER];
  return proof ? hashToken(String(proof)) : null;
}

/** A browser stores its token in the clear, so the token alone must not pass its lock. */
async function requireUnlocked(
  { db }: Context,
  { id, unlockedAt, keyProofHash: expected }: Session,
  request: FastifyRequest,
): Promise<void> {
  const keyProofHash = keyProofHashOf(request);
  if (unlockedAt === null || (expected !== null && keyProofHash !== expected)) {
    throw new ApiError(403, 'locked', 'Unlock Glassine to carry on.');
  }
  if (keyProofHash === expected) return;
  // Release 1.0 unlocked it, and took no proof.
  await db
    .update(sessions)
    .set({ keyProofHash })
    .where(and(eq(sessions.id, id), isNull(sessions.keyProofHash)));
}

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
  if (needed === 'unlocked') await requireUnlocked(ctx, session, request);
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

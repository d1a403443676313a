import { ApiError } from '@glassine/core/api/errors';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { bearerToken, hashToken } from '../http/tokens';

export interface Caller {
  userId: string;
  sessionId: string;
}

export async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  needed: 'session' | 'unlocked',
): Promise<Caller> {
  const tokenHash = hashToken(bearerToken(request));
  const [session] = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, ctx.clock.now())));
  if (!session) throw new ApiError(401, 'signed_out', 'Sign in again to carry on.');
  if (needed === 'unlocked' && session.unlockedAt === null) {
    throw new ApiError(403, 'locked', 'Unlock Glassine to carry on.');
  }
  return { userId: session.userId, sessionId: session.id };
}

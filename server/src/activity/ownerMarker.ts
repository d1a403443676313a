import { id } from '@glassine/core/api/contracts/fields';
import { and, eq } from 'drizzle-orm';
import { isSameSecret, keyedHash } from '../accounts/keyedHash';
import type { Context } from '../context';
import { memberships } from '../db/schema/workspaces';
import type { Visit } from '../visitors/requireVisitor';
import { isMembershipOf } from '../workspaces/access';

/** Says whose browser this is, and grants nothing. */
export function markerFor(ctx: Context, userId: string): string {
  const proof = keyedHash(ctx, 'owner marker', userId).subarray(0, 16);
  return `${userId}.${Buffer.from(proof).toString('hex')}`;
}

/** A photographer who is sent another studio's link is a client there. */
export async function isOwnVisit(
  ctx: Context,
  visit: Visit,
  marker: string | null,
): Promise<boolean> {
  const userId = id.safeParse(marker?.split('.')[0]).data;
  if (!marker || !userId || !isSameSecret(marker, markerFor(ctx, userId))) return false;
  const isMember = and(eq(memberships.workspaceId, visit.workspaceId), isMembershipOf(userId));
  return (await ctx.db.$count(memberships, isMember)) > 0;
}

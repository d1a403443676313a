import type { Context } from '../context';
import { networkOf } from './network';
import { spend, spendAll, type RateLimit } from './rateLimit';

const TIMES_FOR_A_NETWORK = 2;
const TIMES_FOR_A_LINK = 10;
/** Past this part of their own limit, a visitor is counted among the link's heavy users. */
const LIGHT_USE = 1 / 50;

export interface Spender {
  linkId: string;
  visitorId: string;
  ip: string;
}

/**
 * A limit for each visitor. Anyone with a link can become a new visitor at will, so their network
 * and the link have limits too. Heavy users share theirs with each other, and with nobody else.
 * Gives whether this visitor is one of them.
 */
export async function spendThroughLink(
  ctx: Context,
  limit: RateLimit,
  { linkId, visitorId, ip }: Spender,
  cost = 1,
): Promise<boolean> {
  if (cost === 0) return false;
  const used = await spend(ctx, limit, visitorId, cost);
  const isHeavyUser = used > limit.most * LIGHT_USE;
  const group = `${linkId}:${isHeavyUser ? 'heavy' : 'light'}`;
  await spendAll(ctx, [
    [{ ...limit, most: limit.most * TIMES_FOR_A_NETWORK }, `${group}:${networkOf(ip)}`, cost],
    [{ ...limit, most: limit.most * TIMES_FOR_A_LINK }, group, cost],
  ]);
  return isHeavyUser;
}

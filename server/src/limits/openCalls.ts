// Limits on what unfinished calls may hold. They guard this process's memory, so it counts alone.
import { ApiError } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { MB } from '@glassine/core/rules/sizes';
import type { FastifyReply } from 'fastify';
import { hashToken } from '../http/tokens';
import { networkOf } from './network';

/** One device, or one browser on one link. */
export const STREAMS_PER_TOKEN = 16;
/** A venue's Wi-Fi is one address. Below the next, so that one address cannot take a whole link. */
export const STREAMS_PER_LINK_AND_ADDRESS = 4000;
const STREAMS_PER_LINK = 6000;

/** Twice the largest body that any route takes. */
export const BODY_BYTES_AT_ONCE = 24 * MB;
/** Hearts, comments and passcodes are smaller, so nobody else's large calls can crowd them out. */
const UNCOUNTED_BODY_BYTES = 32 * 1024;
/** Our apps give up on a call in half of this. */
const BODY_DEADLINE_MS = MINUTE;

export const tooMuchAtOnce = (): ApiError =>
  new ApiError(429, 'rate_limited', 'Too much is under way at once. Try again in a moment.', 5);

type Share = [who: string, most: number];

const held = new Map<string, number>();

function add(shares: Share[], amount: number): void {
  for (const [who] of shares) {
    const total = (held.get(who) ?? 0) + amount;
    if (total > 0) held.set(who, total);
    else held.delete(who);
  }
}

/** Gives the function that lets go. */
function hold(shares: Share[], amount: number): () => void {
  if (shares.some(([who, most]) => (held.get(who) ?? 0) + amount > most)) {
    throw tooMuchAtOnce();
  }
  add(shares, amount);
  return () => add(shares, -amount);
}

export function whenClosed(reply: FastifyReply, act: () => void): void {
  if (reply.raw.destroyed) act();
  else reply.raw.once('close', act);
}

/** A visitor's token is their link's id, its access token and their browser's own, joined by dots. */
export function holdStream(token: string, ip: string): () => void {
  const [linkId, accessToken] = token.split('.');
  const ofLink: Share[] = [
    [`streams:${linkId}:${networkOf(ip)}`, STREAMS_PER_LINK_AND_ADDRESS],
    [`streams:${linkId}`, STREAMS_PER_LINK],
  ];
  return hold(
    [[`streams:${hashToken(token)}`, STREAMS_PER_TOKEN], ...(accessToken ? ofLink : [])],
    1,
  );
}

/** Call it before the body is read. Raw bytes are streamed rather than held, and are left alone. */
export function holdBody(reply: FastifyReply, who: string): void {
  const { headers, raw, routeOptions } = reply.request;
  const { bodyLimit } = routeOptions;
  const declared = headers['transfer-encoding']
    ? bodyLimit
    : Number(headers['content-length'] ?? 0);
  if (declared === 0 || headers['content-type']?.startsWith('application/octet-stream')) return;

  if (declared > UNCOUNTED_BODY_BYTES) {
    whenClosed(reply, hold([[`bodies:${who}`, BODY_BYTES_AT_ONCE]], Math.min(declared, bodyLimit)));
  }
  const deadline = setTimeout(() => raw.complete || raw.destroy(), BODY_DEADLINE_MS).unref();
  whenClosed(reply, () => clearTimeout(deadline));
}

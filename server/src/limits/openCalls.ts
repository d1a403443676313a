// Limits on what unfinished calls may hold. Each process counts alone, since it alone holds them.
import { ApiError } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import { GB, MB } from '@glassine/core/rules/sizes';
import type { FastifyReply } from 'fastify';
import { hashToken } from '../http/tokens';
import { networkOf } from './network';

/** One device, or one browser on one link. */
export const STREAMS_PER_TOKEN = 16;
/** A venue's Wi-Fi is one address. Below the next, so that one address cannot take a whole link. */
export const STREAMS_PER_LINK_AND_ADDRESS = 4000;
const STREAMS_PER_LINK = 6000;

/** Each is below the next, so that a link's other guests carry on. */
export const CALLS_PER_BROWSER = 500;
const CALLS_PER_LINK_AND_ADDRESS = 4000;
const CALLS_PER_LINK = 5000;

/** Twice the largest body that a link takes. */
export const BODY_BYTES_PER_VISITOR = 6 * MB;
/** Twice the largest body that any route takes. */
export const BODY_BYTES_AT_ONCE = 24 * MB;
/** So that one network cannot take all of a link's. */
const BODY_BYTES_FROM_ANYWHERE = 2 * BODY_BYTES_AT_ONCE;
/** Hearts, comments and passcodes are smaller, so nobody else's large calls can crowd them out. */
const UNCOUNTED_BODY_BYTES = 32 * 1024;
/** Our apps give up on a call in half of this. */
const BODY_DEADLINE_MS = MINUTE;

/** A part is in the store from its first byte, and is charged or refused only at its last. */
const ARRIVING_PER_UPLOADER = GB;
const ARRIVING_PER_LINK = 4 * GB;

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

/**
 * Counts a link's call until its work is done or its reply begins to stream. Hanging up ends
 * neither, since its queries wait all the same.
 */
export async function holdCall<T>(
  reply: FastifyReply,
  { tokenHash, browserHash }: Record<'tokenHash' | 'browserHash', string>,
  work: () => Promise<T>,
): Promise<T> {
  const shares: Share[] = [
    [`calls:${tokenHash}:${browserHash}`, CALLS_PER_BROWSER],
    [`calls:${tokenHash}:${networkOf(reply.request.ip)}`, CALLS_PER_LINK_AND_ADDRESS],
    [`calls:${tokenHash}`, CALLS_PER_LINK],
  ];
  hold(shares, 1);
  const releaseOnce = (): void => add(shares.splice(0), -1);
  reply.raw.once('pipe', releaseOnce);
  try {
    return await work();
  } finally {
    releaseOnce();
  }
}

/** Call it before the body is read. Raw bytes are streamed rather than held, and are left alone. */
export function holdBody(reply: FastifyReply, who: string, visitor?: string): void {
  const { headers, raw, routeOptions } = reply.request;
  const { bodyLimit } = routeOptions;
  const declared = headers['transfer-encoding']
    ? bodyLimit
    : Number(headers['content-length'] ?? 0);
  if (declared === 0 || headers['content-type']?.startsWith('application/octet-stream')) return;

  if (declared > UNCOUNTED_BODY_BYTES) {
    const shares: Share[] = [
      [`bodies:${who}:${networkOf(reply.request.ip)}`, BODY_BYTES_AT_ONCE],
      [`bodies:${who}`, BODY_BYTES_FROM_ANYWHERE],
    ];
    if (visitor) shares.push([`bodies:${who}:visitor:${visitor}`, BODY_BYTES_PER_VISITOR]);
    whenClosed(reply, hold(shares, Math.min(declared, bodyLimit)));
  }
  const deadline = setTimeout(() => raw.complete || raw.destroy(), BODY_DEADLINE_MS).unref();
  whenClosed(reply, () => clearTimeout(deadline));
}

export interface Arrival {
  /** Throws past the limit. */
  count(bytes: number): void;
  release(): void;
}

/** Counts what has come, and not what was announced, so that a silent call holds nothing. */
export function holdArrival({ id, linkId }: { id: string; linkId?: string }): Arrival {
  const shares: Share[] = [[`arriving:${id}`, ARRIVING_PER_UPLOADER]];
  if (linkId) shares.push([`arriving:${linkId}`, ARRIVING_PER_LINK]);
  let total = 0;
  return {
    count(bytes) {
      hold(shares, bytes);
      total += bytes;
    },
    release: () => add(shares, -total),
  };
}

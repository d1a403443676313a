import type { ApiError } from '@glassine/core/api/errors';
import { requestClosed } from '@glassine/core/requests/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import type { FastifyRequest } from 'fastify';
import QuickLRU from 'quick-lru';
import type { Context } from '../context';
import { asked, askTogether, eachAsked, type Answer } from '../db/askTogether';
import type { Database } from '../db/database';
import { preparedQuery, type Preparable } from '../db/prepared';
import { galleries } from '../db/schema/galleries';
import { deletedLinks, shareLinks, shares } from '../db/schema/sharing';
import { visitorSessions, visitors } from '../db/schema/visitors';
import { bearerToken, hashToken } from '../http/tokens';
import { linkColumns, type LinkRow } from '../sharing/access';
import { refusal } from './refusals';

export type Visitor = Pick<
  typeof visitors.$inferSelect,
  'id' | 'label' | 'email' | 'emailVerifiedAt'
>;

/** Someone who holds a working link, and may not have passed its gates yet. */
export interface LinkHolder<Link = LinkRow> {
  link: Link;
  /** Differs by target, so that stored sessions do not tie one browser's visits together. */
  sessionHash: string;
  givenPasscodeHash: string | null;
  visitor: Visitor | null;
  ip: string;
}

export const visitorColumns = {
  id: visitors.id,
  label: visitors.label,
  email: visitors.email,
  emailVerifiedAt: visitors.emailVerifiedAt,
};

const BEARER = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.([\da-f]{64})\.([\da-f]{64})$/;

export type LinkTokens = Record<'linkId' | 'tokenHash' | 'browserHash', string>;

export function linkTokens(request: FastifyRequest): LinkTokens {
  const [, linkId, accessToken, browserToken] = BEARER.exec(bearerToken(request)) ?? [];
  if (!linkId || !accessToken || !browserToken) throw refusal('link_unknown');
  return { linkId, tokenHash: hashToken(accessToken), browserHash: hashToken(browserToken) };
}

async function whyMissing({ db }: Context, tokenHash: string): Promise<ApiError> {
  const [deleted] = await db
    .select()
    .from(deletedLinks)
    .where(eq(deletedLinks.tokenHash, tokenHash));
  if (!deleted) return refusal('link_unknown');
  return deleted.targetType === 'request' ? requestClosed() : refusal('link_empty');
}

/** Someone who holds a link's secret, whether or not the link still works. */
export type SecretHolder<Link = LinkRow> = Omit<LinkHolder<Link>, 'ip'> & {
  publishedAt: number | null;
};

/** Reading a link's other columns, which are most of them, would slow every thumbnail. */
const GATE_COLUMNS = [
  'id',
  'shareId',
  'workspaceId',
  'targetType',
  'targetId',
  'rights',
  'recipients',
  'passcodeHash',
  'revokedAt',
  'expiresAt',
  'isPreview',
  'isPaused',
] as const;

export type Gates = Pick<LinkRow, (typeof GATE_COLUMNS)[number]>;

/** Asked about browsers, by their hashes. */
function holderQuery<Link>(
  db: Database,
  link: SelectedFieldsFlat,
): Preparable<(SecretHolder<Link> & Answer)[]> {
  const salted = sql`concat(${shares.workspaceId}, ${shares.targetId}, ${asked})`;
  const sessionHash = sql<string>`encode(sha256(${salted}::bytea), 'hex')`;
  const session = db
    .select({ passcodeHash: visitorSessions.passcodeHash, visitor: visitorColumns })
    .from(visitorSessions)
    .innerJoin(visitors, eq(visitors.id, visitorSessions.visitorId))
    .where(
      and(eq(visitorSessions.tokenHash, sessionHash), eq(visitorSessions.linkId, shareLinks.id)),
    )
    .limit(1)
    .as('session');
  return db
    .select({
      asked,
      link,
      sessionHash,
      givenPasscodeHash: session.passcodeHash,
      visitor: session.visitor,
      publishedAt: galleries.publishedAt,
    })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .leftJoin(galleries, eq(galleries.id, shares.targetId))
    .crossJoin(eachAsked)
    .leftJoinLateral(session, sql`true`)
    .where(
      and(
        eq(shareLinks.id, sql.placeholder('linkId')),
        eq(shareLinks.tokenHash, sql.placeholder('tokenHash')),
      ),
    ) as Preparable<(SecretHolder<Link> & Answer)[]>;
}

type HolderQuery<Link> = (
  db: Database,
  values: Omit<LinkTokens, 'browserHash'> & { keys: string[] },
) => Promise<(SecretHolder<Link> & Answer)[]>;

const withWholeLink = preparedQuery((db) => holderQuery<LinkRow>(db, linkColumns));

const withGatesOnly = preparedQuery((db) => {
  const columns = Object.fromEntries(GATE_COLUMNS.map((name) => [name, linkColumns[name]]));
  return holderQuery<Gates>(db, columns);
});

const realSecrets = new QuickLRU<string, true>({ maxSize: 10_000 });

/** Whether this process has lately found a link by this secret. It says nothing of access. */
export const isRealSecret = (tokenHash: string): boolean => realSecrets.has(tokenHash);

async function findHolder<Link>(
  ctx: Context,
  request: FastifyRequest,
  columns: 'all' | 'gates',
  query: HolderQuery<Link>,
): Promise<SecretHolder<Link>> {
  const { linkId, tokenHash, browserHash } = linkTokens(request);
  const found = await askTogether(
    ctx.db,
    `${columns} ${linkId} ${tokenHash}`,
    browserHash,
    (keys) => query(ctx.db, { linkId, tokenHash, keys }),
  );
  if (!found) throw await whyMissing(ctx, tokenHash);
  realSecrets.set(tokenHash, true);
  return found;
}

function requireWorking<Link extends Gates>(
  ctx: Context,
  request: FastifyRequest,
  { publishedAt, ...holder }: SecretHolder<Link>,
): LinkHolder<Link> {
  const { revokedAt, expiresAt, targetType, isPreview, isPaused } = holder.link;
  if (revokedAt !== null) throw refusal('link_revoked');
  if (expiresAt !== null && expiresAt <= ctx.clock.now()) throw refusal('link_expired');
  if (targetType === 'gallery' && publishedAt === null && !isPreview)
    throw refusal('link_unpublished');
  if (isPaused) throw refusal('link_paused');
  return { ...holder, ip: request.ip };
}

export const requireSecretHolder = (ctx: Context, request: FastifyRequest): Promise<SecretHolder> =>
  findHolder(ctx, request, 'all', withWholeLink);

export const requireLinkHolder = async (
  ctx: Context,
  request: FastifyRequest,
): Promise<LinkHolder> => requireWorking(ctx, request, await requireSecretHolder(ctx, request));

export const requireHolderAtGates = async (
  ctx: Context,
  request: FastifyRequest,
): Promise<LinkHolder<Gates>> =>
  requireWorking(ctx, request, await findHolder(ctx, request, 'gates', withGatesOnly));

export function requirePasscode({ link, givenPasscodeHash }: LinkHolder<Gates>): void {
  if (link.passcodeHash !== null && link.passcodeHash !== givenPasscodeHash) {
    throw refusal('passcode_needed');
  }
}

export const admits = ({ recipients }: Gates, email: string | null | undefined): boolean =>
  recipients.length === 0 || recipients.some((recipient) => recipient === email);

import type { LinkSender } from '@glassine/core/api/contracts/linkSender';
import { DAY, HOUR, SECOND } from '@glassine/core/clock';
import { PENDING_STATUSES } from '@glassine/core/rules/signatureStatus';
import { EXPIRY_WARNING_MS } from '@glassine/core/sharing/expiry';
import { and, eq, gt, inArray, isNull, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import { recordActivity, type Happening } from '../activity/recordActivity';
import type { Context } from '../context';
import { isAnyOf } from '../db/database';
import { galleries } from '../db/schema/galleries';
import { fileRequests } from '../db/schema/requests';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests } from '../db/schema/signatures';
import { linkDownloads } from '../db/schema/visitors';
import { workspaces } from '../db/schema/workspaces';
import { defineJob } from '../jobs/job';
import type { SecretHolder } from '../visitors/linkHolder';
import { refusal } from '../visitors/refusals';
import { announceLink } from './announce';
import { hasEnded, isDelivery } from './conditions';
import { countDownloads } from './downloadCounts';

/** Links end at their sender's midnight, so this brings the notification to the morning. */
const UNTIL_MORNING_MS = 9 * HOUR;

const { id, expiresAt, expiryWarnedAt, moreTimeAskedAt } = shareLinks;

const mayBeExtended = and(
  isDelivery,
  not(shareLinks.isPreview),
  isNull(shareLinks.revokedAt),
  sql`not (${hasEnded})`,
);

/** The date that a client may ask to have moved. A request's is its own, since its link has none. */
const movableEnd = sql`case ${shares.targetType}
  when 'request' then (select ${fileRequests.expiresAt} from ${fileRequests}
    where ${and(eq(fileRequests.id, shares.targetId), ne(fileRequests.status, 'expired'))})
  when 'signature' then (select ${signatureRequests.expiresAt} from ${signatureRequests}
    where ${and(
      eq(signatureRequests.id, shares.targetId),
      inArray(signatureRequests.status, [...PENDING_STATUSES, 'expired']),
      isNull(signatureRequests.invalidAt),
    )})
  else case when ${mayBeExtended} then ${expiresAt} end end`;

export const moreTimeOf = (now: number): SQL<LinkSender['moreTime']> => sql`
  case when ${isNull(shareLinks.revokedAt)} and ${movableEnd} <= ${sql.param(now, expiresAt)}
    then case when ${moreTimeAskedAt} >= ${movableEnd} then 'asked' else 'offered' end end`;

type News = Pick<Happening, 'kind'> & Partial<Happening>;

/** Stamps the link and tells its maker and the owner, unless another call has just done so. */
function tellOnce(
  ctx: Context,
  isDue: SQL | undefined,
  stamp: 'expiryWarnedAt' | 'moreTimeAskedAt',
  news: News,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [link] = await tx
      .update(shareLinks)
      .set({ [stamp]: ctx.clock.now() })
      .from(shares)
      .innerJoin(workspaces, eq(workspaces.id, shares.workspaceId))
      .where(and(eq(shares.id, shareLinks.shareId), isDue))
      .returning({
        linkId: id,
        workspaceId: shareLinks.workspaceId,
        privateTo: sql<string>`coalesce(${shareLinks.createdBy}, ${workspaces.ownerId})`,
      });
    if (!link) return;
    await announceLink(tx, link.linkId);
    await recordActivity(ctx, tx, { ...link, subjectId: link.linkId, actor: '', ...news });
  });
}

function askingBy({ link: { targetType, targetId: subjectId }, visitor }: SecretHolder): News {
  if (targetType === 'signature')
    return { kind: 'timeToSignAsked', subjectId, actor: visitor?.email ?? '' };
  const visitorId = visitor?.id;
  if (targetType === 'request') return { kind: 'timeToSendAsked', subjectId, visitorId };
  return { kind: 'moreTimeAsked', visitorId };
}

/** Does nothing for a link that has been extended meanwhile, which the page then opens. */
export async function askSenderForTime(ctx: Context, holder: SecretHolder): Promise<void> {
  const { link } = holder;
  if (link.revokedAt !== null) throw refusal('link_revoked');
  const isDue = and(eq(id, link.id), eq(moreTimeOf(ctx.clock.now()), 'offered'));
  await tellOnce(ctx, isDue, 'moreTimeAskedAt', askingBy(holder));
}

const needsWarning = (now: number): SQL | undefined =>
  and(
    gt(expiresAt, now),
    lte(expiresAt, now + EXPIRY_WARNING_MS - UNTIL_MORNING_MS),
    // Whoever has only just chosen a near date needs no reminder of it.
    lte(shareLinks.createdAt, now - DAY),
    sql`(${expiryWarnedAt} >= ${expiresAt} - make_interval(secs => ${EXPIRY_WARNING_MS / SECOND})) is not true`,
    mayBeExtended,
    sql`not exists (select from ${galleries} where ${and(eq(galleries.id, shares.targetId), isNull(galleries.publishedAt))})`,
  );

export const warnOfExpiry = defineJob({
  name: 'warnOfExpiry',
  schedule: '10 * * * *',
  async run(ctx) {
    const isDue = needsWarning(ctx.clock.now());
    const links = await ctx.db
      .select({ id })
      .from(shareLinks)
      .innerJoin(shares, eq(shares.id, shareLinks.shareId))
      .where(isDue);
    const linkIds = links.map((link) => link.id);
    const used = await countDownloads(ctx.db, 'linkId', isAnyOf(linkDownloads.linkId, linkIds));
    for (const link of links.filter((one) => !used.get(one.id)))
      await tellOnce(ctx, and(eq(id, link.id), isDue), 'expiryWarnedAt', { kind: 'linkEnding' });
  },
});

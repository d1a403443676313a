import type { LinkSender } from '@glassine/core/api/contracts/linkSender';
import type { Opening } from '@glassine/core/api/contracts/visitors';
import { notFound } from '@glassine/core/api/errors';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { brands } from '../db/schema/brand';
import { deletedLinks, shareLinks, shares } from '../db/schema/sharing';
import { workspaces } from '../db/schema/workspaces';
import { moreTimeOf } from '../sharing/expiry';
import type { LinkTokens } from '../visitors/linkHolder';
import { refusal } from '../visitors/refusals';
import type { Visit } from '../visitors/requireVisitor';
import { showsBrand } from './conditions';

const senderColumns = {
  senderName: users.displayName,
  brand: { ownerId: brands.userId, nameEnc: brands.nameEnc, logoFileId: brands.logoFileId },
};

const isBrandOnPro = and(eq(brands.userId, users.id), eq(users.plan, 'pro'));

/** The brand is withheld unless the workspace's owner is on Pro and the gallery, if any, shows it. */
export async function senderOf(
  db: Database,
  visit: Visit,
): Promise<Pick<Opening, 'senderName' | 'brand'>> {
  const { senderName, wrappedKey, brand } = await db
    .select({ ...senderColumns, wrappedKey: shares.brandKeyWrapped })
    .from(shares)
    .innerJoin(workspaces, eq(workspaces.id, shares.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .leftJoin(brands, and(isBrandOnPro, showsBrand))
    .where(eq(shares.id, visit.shareId))
    .then(onlyRow);
  return { senderName, brand: brand && wrappedKey ? { ...brand, wrappedKey } : null };
}

interface SentLink {
  ownerId: string | null;
  linkedBrandKey: string | null;
  showsBrand: boolean;
  moreTime: LinkSender['moreTime'];
}

/** The link that a secret belongs to, whatever has become of it. */
async function findSentLink(
  { db, clock }: Context,
  { linkId, tokenHash }: LinkTokens,
): Promise<SentLink> {
  const [link] = await db
    .select({
      ownerId: workspaces.ownerId,
      linkedBrandKey: shareLinks.linkedBrandKey,
      showsBrand,
      // Whether a contract went unsigned is for its signer alone to know.
      moreTime: sql<SentLink['moreTime']>`
        case when ${shares.targetType} <> 'signature' then ${moreTimeOf(clock.now())} end`,
    })
    .from(shareLinks)
    .innerJoin(shares, eq(shares.id, shareLinks.shareId))
    .innerJoin(workspaces, eq(workspaces.id, shares.workspaceId))
    .where(and(eq(shareLinks.id, linkId), eq(shareLinks.tokenHash, tokenHash)));
  if (link) return link;

  const { ownerId, linkedBrandKey } = deletedLinks;
  const [deleted] = await db
    .select({ ownerId, linkedBrandKey, showsBrand: isNotNull(linkedBrandKey).mapWith(Boolean) })
    .from(deletedLinks)
    .where(eq(deletedLinks.tokenHash, tokenHash));
  if (!deleted) throw refusal('link_unknown');
  return { ...deleted, moreTime: null };
}

export async function senderOfSecret(ctx: Context, tokens: LinkTokens): Promise<LinkSender> {
  const { ownerId, linkedBrandKey: wrappedKey, ...link } = await findSentLink(ctx, tokens);
  const [owner] = await ctx.db
    .select(senderColumns)
    .from(users)
    .leftJoin(brands, isBrandOnPro)
    .where(sql`${users.id} = ${ownerId}`);
  return {
    senderName: owner?.senderName ?? '',
    brand: owner?.brand && link.showsBrand && wrappedKey ? { ...owner.brand, wrappedKey } : null,
    moreTime: link.moreTime,
  };
}

export async function sharedLogo(ctx: Context, tokens: LinkTokens): Promise<Buffer> {
  const link = await findSentLink(ctx, tokens);
  const [brand] = await ctx.db
    .select({ logoEnc: brands.logoEnc })
    .from(users)
    .innerJoin(brands, isBrandOnPro)
    .where(sql`${users.id} = ${link.ownerId}`);
  if (!link.showsBrand || !brand?.logoEnc) throw notFound('logo');
  return Buffer.from(brand.logoEnc, 'base64');
}

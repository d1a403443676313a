import { DELIVERY_TYPES } from '@glassine/core/api/contracts/sharing';
import type { TargetType } from '@glassine/core/crypto/shareKeys';
import { PENDING_STATUSES } from '@glassine/core/rules/signatureStatus';
import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { guestLinks } from '../db/schema/audiences';
import { galleryItems } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { shareLinks, shares } from '../db/schema/sharing';
import { signatureRequests } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';

type Condition = SQL | undefined;

export const DELIVERIES: readonly TargetType[] = DELIVERY_TYPES;

export const isDelivery = inArray(shares.targetType, DELIVERIES);

export const ofTarget = (workspaceId: string, targetId: string): Condition =>
  and(eq(shares.workspaceId, workspaceId), eq(shares.targetId, targetId));

export const hasNotExpired = (now: number): Condition =>
  or(isNull(shareLinks.expiresAt), gt(shareLinks.expiresAt, now));

export const hasAllSections = sql<boolean>`${shareLinks.rights} ->> 'sectionIds' is null`;

export const isWorking = (now: number): Condition =>
  and(isNull(shareLinks.revokedAt), hasNotExpired(now));

export const isAttachedTo = (linkId: string | Column): Condition =>
  and(eq(guestLinks.linkId, linkId), isNotNull(guestLinks.secretEnc));

/** Only such a share is given new keys. If an expired link is extended, they become owed. */
export const hasWorkingLink = (now: number): SQL =>
  sql`exists (select from ${shareLinks} where ${and(eq(shareLinks.shareId, shares.id), isWorking(now))})`;

/** A query for the ids of the shares that have one of these as a target. `ids` is a query too. */
export const sharesNaming = (workspaceId: string, ids: SQL): SQL => sql`(
  with named as (${ids})
  select id from ${shares} where workspace_id = ${workspaceId} and target_id = any(array(table named))
  union
  select id from ${shares}, unnest(target_ids) as listed
  where workspace_id = ${workspaceId} and target_type = 'list' and listed in (table named))`;

/** A query for the ids of those of a share's files and folders that are not deleted. */
export const liveTargets = sql`
  select id from ${files} where id = any(${shares}.target_ids) and deleted_at is null
  union all
  select id from ${folders} where id = any(${shares}.target_ids) and deleted_at is null`;

/** A query for a gallery's files that are not deleted. More conditions can follow it. */
export const liveFilesOf = (galleryId: Column): SQL => sql`
  select from ${galleryItems} join ${files} on ${files.id} = ${galleryItems.fileId}
  where ${galleryItems.galleryId} = ${galleryId} and ${files.deletedAt} is null`;

/** The offset keeps the planner from reading every gallery's files at once, for a page of links. */
export const hasEnded = sql<boolean>`case when ${shares.targetType} = 'gallery'
  then ${shares.hasLostItems} and not exists (${liveFilesOf(shares.targetId)} offset 0)
  else not exists (${liveTargets}) end`;

/** The share is that of a signature request which can still be signed. */
export function awaitsSigning(now: number): SQL {
  const { id, status, invalidAt, expiresAt } = signatureRequests;
  const isOpen = and(
    eq(id, shares.targetId),
    inArray(status, PENDING_STATUSES),
    isNull(invalidAt),
    gt(expiresAt, now),
  );
  return sql`exists (select from ${signatureRequests} where ${isOpen})`;
}

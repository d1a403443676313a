// Who reads a comment or a verdict. That is settled when it is written, in its `sharedOn`.
import { may } from '@glassine/core/rules/linkRights';
import { and, eq, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { shareLinks } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { visitors } from '../db/schema/visitors';
import { publish } from '../events/publish';
import type { Visit } from '../visitors/requireVisitor';
import { isInView } from '../visitors/scope';

/** The visit's link, or the one that it is a preview of. */
export const linkOf = ({ linkId }: Visit): SQL =>
  sql`(select coalesce(own.previewed_id, own.id) from ${shareLinks} own where own.id = ${linkId})`;

export const isPhotoInView = (visit: Visit, photoId: Column): SQL => sql`exists (
  select from ${galleryItems} join ${files} on ${eq(files.id, galleryItems.fileId)}
  where ${and(eq(galleryItems.id, photoId), isInView(visit))})`;

/** A visitor's private comments follow them to any link. A shared one shows only on its own. */
export function isReadThrough(visit: Visit): SQL | undefined {
  const isOwn = eq(actions.visitorId, visit.visitor.id);
  const isOnLink = eq(actions.sharedOn, linkOf(visit));
  return and(
    or(
      and(isOwn, isNull(actions.sharedOn)),
      and(isOnLink, may(visit.rights, 'sharedComments') ? undefined : isOwn),
    ),
    isPhotoInView(visit, actions.photoId),
  );
}

/** Another client's name of today. Their address is the studio's to know, so it never stands in. */
export const authorFor = (readerId: string): SQL<string | null> => sql`(
  select coalesce(author.label, '') from ${visitors} author
  where ${and(eq(sql`author.id`, actions.visitorId), isNull(actions.repliedBy))}
    and author.id <> ${readerId})`;

/** Tells a link's open pages that what they share has changed. */
export async function announceToThread(tx: Database, linkId: string | SQL): Promise<void> {
  const links = await tx
    .select({ shareId: shareLinks.shareId })
    .from(shareLinks)
    .where(eq(shareLinks.id, linkId));
  for (const { shareId } of links) await publish(tx, `share:${shareId}`, { kind: 'thread' });
}

/** The link that has a thread today, after any number of replacements. */
export async function linkCarrying(tx: Database, linkId: string): Promise<string | null> {
  const [link] = await tx
    .select({ replacedById: shareLinks.replacedById })
    .from(shareLinks)
    .where(eq(shareLinks.id, linkId));
  if (!link) return null;
  return link.replacedById ? linkCarrying(tx, link.replacedById) : linkId;
}

/** A link's replacement carries its conversation on. */
export async function moveThread(tx: Database, fromId: string, toId: string): Promise<void> {
  await tx.update(actions).set({ sharedOn: toId }).where(eq(actions.sharedOn, fromId));
}

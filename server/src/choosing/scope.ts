// Which lists a link fills, and whose picks and sendings make up each.
import type { SelectionRow } from '@glassine/core/api/contracts/clientActions';
import { may } from '@glassine/core/rules/linkRights';
import { and, desc, eq, getTableColumns, isNull, not, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleryLists as lists } from '../db/schema/choosing';
import { takeTurn } from '../db/takeTurn';
import { publish } from '../events/publish';
import { linkOf } from '../review/threads';
import type { Visit } from '../visitors/requireVisitor';

/** A list, as it is reached through one link. */
export type LinkedList = typeof lists.$inferSelect & { linkId: string };

export type Sending = typeof actions.$inferSelect & SelectionRow;

export const isListOf = (galleryId: string): SQL | undefined =>
  and(eq(lists.galleryId, galleryId), isNull(lists.removedAt));

export const hasLists = async (db: Database, galleryId: string): Promise<boolean> =>
  (await db.$count(lists, isListOf(galleryId))) > 0;

/** Several people change one list, so they take turns. Take it straight after `nextRevision`. */
export const lockLists = (tx: Database, galleryId: string): Promise<void> =>
  takeTurn(tx, `lists of ${galleryId}`);

/** Has every open page of the gallery read its lists and threads again. */
export const announceToPages = (tx: Database, galleryId: string): Promise<void> =>
  publish(tx, `gallery:${galleryId}`, { kind: 'thread' });

/** A preview that stands in for no link shows every list. */
export async function listsThrough(db: Database, visit: Visit, id?: string): Promise<LinkedList[]> {
  if (!may(visit.rights, 'selections')) return [];
  const all = await db
    .select({ ...getTableColumns(lists), linkId: sql<string>`${linkOf(visit)}` })
    .from(lists)
    .where(and(isListOf(visit.targetId), id ? eq(lists.id, id) : undefined))
    .orderBy(lists.position);
  return all.filter(
    ({ linkIds, linkId }) =>
      !linkIds || linkIds.includes(linkId) || (visit.isPreview && linkId === visit.linkId),
  );
}

/** The links whose holders choose together with this one's. */
export const linksSharing = ({ linkIds, linkId }: LinkedList): string[] =>
  linkIds?.includes(linkId) ? linkIds : [linkId];

/**
 * The picks and sendings of a list, or of the unnamed one, as this visitor has it. Who shares one
 * is settled when it is made, so changing a list never shows anyone what was picked in private.
 */
export const isOnList = (list: LinkedList | undefined, visitorId: string): SQL | undefined =>
  and(
    list ? eq(actions.listId, list.id) : isNull(actions.listId),
    list?.isTogether
      ? isAnyOf(actions.sharedOn, linksSharing(list))
      : and(eq(actions.visitorId, visitorId), isNull(actions.sharedOn)),
  );

export const isPickOn = (list: LinkedList, visitorId: string): SQL | undefined =>
  and(eq(actions.type, 'pick'), isOnList(list, visitorId));

/** Of those that match, a locked one, or else the newest. */
export async function findSending(
  db: Database,
  matching: SQL | undefined,
): Promise<Sending | undefined> {
  const [row] = await db
    .select()
    .from(actions)
    .where(and(eq(actions.type, 'selection'), matching))
    .orderBy(desc(isNull(actions.reopenedAt)), desc(actions.sequence))
    .limit(1);
  return row && { ...row, photoIds: row.photoIds ?? [] };
}

export const standingSending = (
  db: Database,
  list: LinkedList | undefined,
  visitorId: string,
): Promise<Sending | undefined> =>
  findSending(db, and(isOnList(list, visitorId), not(actions.isSuperseded)));

export async function withPrevious(db: Database, sending: Sending | undefined): Promise<Sending[]> {
  if (!sending) return [];
  const previous =
    sending.previousId && (await findSending(db, eq(actions.id, sending.previousId)));
  return previous ? [sending, previous] : [sending];
}

import { TOPIC_OF, type ActivityKind } from '@glassine/core/rules/activityKinds';
import { MINUTE } from '@glassine/core/clock';
import { and, desc, eq, gt, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { preparedForRow, preparedQuery } from '../db/prepared';
import {
  activityEntries as entries,
  clientActions as actions,
  unreadActivity,
} from '../db/schema/activity';
import { memberships } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { publish } from '../events/publish';
import { notifyMembers } from '../notifications/notifyMembers';
import { announceRows } from '../sync/changeLog';
import { maySeeEntry } from './audience';

/** One person's run of these is one entry and one notification, until they pause this long. */
const RUN_KINDS: ActivityKind[] = ['heart', 'pick', 'approval', 'filesReceived', 'dropRefused'];
const RUN_GAP_MS = 30 * MINUTE;

export type Entry = typeof entries.$inferSelect;

export interface Happening {
  workspaceId: string;
  kind: ActivityKind;
  subjectId: string;
  actor: string;
  count?: number;
  visitorId?: string | null;
  linkId?: string;
  listId?: string | null;
  privateTo?: string | null;
  /** It joins no run that had paused by this time. */
  runsFrom?: number;
  /** The action or open behind it. It counts as unread by itself, and names a new entry. */
  id?: string;
}

type Run = Pick<Happening, 'kind' | 'subjectId' | 'visitorId' | 'linkId' | 'listId'> &
  Record<'count' | 'since' | 'now', number>;

const addToRun = preparedForRow(
  (tx, { kind, subjectId, visitorId, linkId, listId, count, since, now }: Run) => {
    const run = tx
      .select({ id: entries.id })
      .from(entries)
      .where(
        and(
          visitorId ? eq(entries.visitorId, visitorId) : isNull(entries.visitorId),
          eq(entries.subjectId, subjectId),
          linkId ? eq(entries.linkId, linkId) : undefined,
          listId ? eq(entries.listId, listId) : undefined,
          eq(entries.kind, kind),
          gt(entries.updatedAt, sql.param(since, entries.updatedAt)),
        ),
      )
      .orderBy(desc(entries.updatedAt))
      .limit(1);
    return tx
      .update(entries)
      .set({ count: sql`${entries.count} + ${count}`, updatedAt: now })
      .where(inArray(entries.id, run))
      .returning();
  },
);

async function extendRun(
  tx: Database,
  happening: Happening,
  now: number,
): Promise<Entry | undefined> {
  const { subjectId, visitorId, count = 1, runsFrom = 0 } = happening;
  // Files finish side by side, and each would otherwise start a run of its own.
  await takeTurn(tx, subjectId + visitorId);
  const since = Math.max(now - RUN_GAP_MS, runsFrom);
  const [entry] = await addToRun(tx, { ...happening, count, since, now });
  return entry;
}

async function saveEntry(tx: Database, happening: Happening, now: number): Promise<Entry> {
  const run = RUN_KINDS.includes(happening.kind) ? await extendRun(tx, happening, now) : undefined;
  const fresh = { ...happening, count: happening.count ?? 1, updatedAt: now };
  return run ?? onlyRow(await tx.insert(entries).values(fresh).returning());
}

type EntryAddress = Pick<Entry, 'id' | 'workspaceId' | 'subjectId' | 'privateTo'>;

const announceWithNews = (tx: Database, changed: EntryAddress[]): Promise<void> =>
  announceRows(
    tx,
    changed.flatMap((entry) => [
      { ...entry, kind: 'entries' },
      { ...entry, kind: 'news', id: entry.subjectId },
    ]),
  );

/** Announces entries, and their subjects' news. For entries that are being deleted, call it first. */
export async function announceEntries(tx: Database, which: SQL | undefined): Promise<void> {
  const { id, workspaceId, subjectId, privateTo } = entries;
  await announceWithNews(
    tx,
    await tx.select({ id, workspaceId, subjectId, privateTo }).from(entries).where(which),
  );
}

const membersWhoSee = preparedQuery((tx) =>
  tx
    .select({ userId: memberships.userId })
    .from(entries)
    .innerJoin(memberships, maySeeEntry)
    .where(eq(entries.id, sql.placeholder('entryId')))
    .orderBy(memberships.userId),
);

/** Marks an entry's new items unread for each member who may see it, and notifies them. */
export async function tellMembers(
  ctx: Context,
  tx: Database,
  entry: Entry,
  itemIds: string[],
  exceptUserIds: string[] = [],
): Promise<void> {
  const { id: entryId, kind: entryKind, workspaceId, subjectId } = entry;
  const members = await membersWhoSee(tx, { entryId });
  const userIds = members.map(({ userId }) => userId).filter((id) => !exceptUserIds.includes(id));

  if (TOPIC_OF[entryKind] && userIds.length > 0) {
    await tx.execute(sql`
      insert into ${unreadActivity} (user_id, item_id, entry_id)
      select user_id, item_id, ${entryId}
      from unnest(${sql.param(userIds)}::uuid[]) user_id, unnest(${sql.param(itemIds)}::uuid[]) item_id
      on conflict do nothing`);
    await notifyMembers(ctx, tx, entry, { userIds, itemIds });
  }
  await announceWithNews(tx, [entry]);
  for (const userId of userIds) {
    await publish(tx, `user:${userId}`, {
      kind: 'activity',
      entryId,
      entryKind,
      workspaceId,
      subjectId,
    });
  }
}

/** Writes the feed, the unread marks and the notifications in the caller's transaction. */
export async function recordActivity(
  ctx: Context,
  tx: Database,
  happening: Happening,
): Promise<Entry> {
  const entry = await saveEntry(tx, happening, ctx.clock.now());
  await tellMembers(ctx, tx, entry, [happening.id ?? entry.id]);
  return entry;
}

/** Deletes hearts, comments or verdicts, with their share of the feed and of the unread counts. */
export async function withdraw(tx: Database, which: SQL | undefined): Promise<void> {
  for (const { id, entryId, isGuest } of await tx.delete(actions).where(which).returning()) {
    if (!entryId) continue;
    await tx
      .delete(unreadActivity)
      .where(and(eq(unreadActivity.entryId, entryId), eq(unreadActivity.itemId, id)));
    if (isGuest) continue;
    // An empty entry stays, hidden, so that hearting again does not sound again.
    await tx
      .update(entries)
      .set({ count: sql`${entries.count} - 1` })
      .where(eq(entries.id, entryId));
    await announceEntries(tx, eq(entries.id, entryId));
  }
}

/** Tells members that a subject's picks or threads were changed, which devices fetch on demand. */
export function announceChange(
  tx: Database,
  workspaceId: string,
  subjectId: string,
): Promise<void> {
  return publish(tx, `workspace:${workspaceId}`, { kind: 'activity', workspaceId, subjectId });
}

/** For a gallery or request that is being deleted. */
export async function forgetActivity(
  tx: Database,
  workspaceId: string,
  subjectId: string,
): Promise<void> {
  const ofSubject = and(eq(entries.workspaceId, workspaceId), eq(entries.subjectId, subjectId));
  await announceEntries(tx, ofSubject);
  await tx.delete(entries).where(ofSubject);
}

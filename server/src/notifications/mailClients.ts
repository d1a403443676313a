import { isLocked } from '@glassine/core/activity/selectionRules';
import { DAY, MINUTE } from '@glassine/core/clock';
import { groupBy } from '@glassine/core/lists';
import type { Language } from '@glassine/core/rules/languages';
import { may } from '@glassine/core/rules/linkRights';
import { and, between, desc, eq, isNotNull, isNull, not, sql } from 'drizzle-orm';
import { listsThrough, standingSending } from '../choosing/scope';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { clientActions as actions } from '../db/schema/activity';
import { galleryLists } from '../db/schema/choosing';
import { galleries } from '../db/schema/galleries';
import { mailedItems } from '../db/schema/notifications';
import { shareLinks, shares } from '../db/schema/sharing';
import { visitorSessions, visitors } from '../db/schema/visitors';
import { takeTurn } from '../db/takeTurn';
import { defineJob, enqueue } from '../jobs/job';
import { isUnreadBy, unseenSwaps } from '../review/seen';
import { isReadThrough } from '../review/threads';
import { linkColumns } from '../sharing/access';
import { hasEnded, isWorking } from '../sharing/conditions';
import { admits, visitorColumns } from '../visitors/linkHolder';
import type { Visit } from '../visitors/requireVisitor';
import { dueWording, mailClient, newsWording, type Addressee } from './clientLetters';

/** A run of replies or versions is over once the studio has paused this long. */
const PAUSE_MS = 15 * MINUTE;
const DAYS_OF_NOTICE = 3;

type Client = Visit & Addressee;

/** Something to tell a client of, and the link through which they can see it. */
interface Item {
  key: string;
  through: Client;
}

/** For each client who proved an address, the links that they have opened and still can. */
async function findClients(
  { db, clock }: Context,
  galleryId: string,
): Promise<Map<string, Client[]>> {
  const rows = await db
    .selectDistinctOn([visitors.id, shareLinks.createdAt, shareLinks.id], {
      link: linkColumns,
      visitor: visitorColumns,
      language: sql<Language>`coalesce(${shareLinks.language}, ${visitors.language}, 'en')`,
    })
    .from(galleries)
    .innerJoin(
      shares,
      and(eq(shares.targetId, galleries.id), eq(shares.workspaceId, galleries.workspaceId)),
    )
    .innerJoin(shareLinks, eq(shareLinks.shareId, shares.id))
    .innerJoin(visitorSessions, eq(visitorSessions.linkId, shareLinks.id))
    .innerJoin(visitors, eq(visitors.id, visitorSessions.visitorId))
    .where(
      and(
        eq(galleries.id, galleryId),
        isNotNull(galleries.publishedAt),
        isNotNull(visitors.email),
        isWorking(clock.now()),
        not(shareLinks.isPreview),
        sql`not (${hasEnded})`,
        sql`(${shareLinks.passcodeHash} is null or ${shareLinks.passcodeHash} = ${visitorSessions.passcodeHash})`,
      ),
    )
    .orderBy(visitors.id, desc(shareLinks.createdAt), shareLinks.id);
  const clients = rows.flatMap(({ link, visitor, language }) =>
    visitor.email && admits(link, visitor.email)
      ? {
          ...link,
          linkId: link.id,
          linkMadeAt: link.createdAt,
          visitor,
          email: visitor.email,
          language,
        }
      : [],
  );
  return groupBy(clients, ({ visitor }) => visitor.id);
}

interface Unmailed<Found> {
  fresh: Found[];
  /** When they were last sent a mail, of whose items they have since looked at none. */
  unfollowedAt: number;
}

/** Gives `write` what each client has not been mailed about, and notes those that it answers with. */
async function mailEachClient<Found extends Item>(
  ctx: Context,
  galleryId: string,
  find: (client: Client) => Promise<Found[]>,
  write: (tx: Database, unmailed: Unmailed<Found>) => Promise<Found[]>,
): Promise<void> {
  for (const [visitorId, links] of await findClients(ctx, galleryId)) {
    const found = new Map(
      (await Promise.all(links.map(find))).flat().map((item) => [item.key, item]),
    );
    if (found.size === 0) continue;
    await ctx.db.transaction(async (tx) => {
      await takeTurn(tx, `mail to ${visitorId}`);
      const mailed = await tx
        .select()
        .from(mailedItems)
        .where(eq(mailedItems.visitorId, visitorId));
      let unfollowedAt = 0;
      for (const [mailedAt, items] of groupBy(mailed, (item) => item.mailedAt)) {
        if (items.every(({ key }) => found.has(key)))
          unfollowedAt = Math.max(unfollowedAt, mailedAt);
      }
      for (const { key } of mailed) found.delete(key);
      const keys = (await write(tx, { fresh: [...found.values()], unfollowedAt })).map(
        ({ key }) => key,
      );
      await tx.execute(sql`
        insert into ${mailedItems} (visitor_id, key, mailed_at)
        select ${visitorId}, unnest(${sql.param(keys)}::text[]), ${sql.param(ctx.clock.now(), mailedItems.mailedAt)}`);
    });
  }
}

async function findUnread(db: Database, through: Client): Promise<(Item & { isReply: boolean })[]> {
  const isReply = and(
    isNotNull(actions.repliedBy),
    isReadThrough(through),
    isUnreadBy(through.visitor.id),
  );
  const replies = may(through.rights, 'comments')
    ? await db.select({ id: actions.id }).from(actions).where(isReply)
    : [];
  return [
    ...replies.map(({ id }) => ({ key: id, through, isReply: true })),
    ...(await unseenSwaps(db, through)).map(({ id }) => ({ key: id, through, isReply: false })),
  ];
}

export const mailClientNews = defineJob<{ galleryId: string }>({
  name: 'mailClientNews',
  run: (ctx, { galleryId }) =>
    mailEachClient(
      ctx,
      galleryId,
      (client) => findUnread(ctx.db, client),
      async (tx, { fresh, unfollowedAt }) => {
        // One who has yet to follow today's mail will find the rest when they do.
        if (!fresh[0] || unfollowedAt > ctx.clock.now() - DAY) return [];
        const replies = fresh.filter(({ isReply }) => isReply).length;
        await mailClient(ctx, tx, fresh[0].through, newsWording(replies, fresh.length - replies));
        return fresh;
      },
    ),
});

/** For each reply and each new version. */
export const scheduleClientNews = (tx: Database, galleryId: string): Promise<void> =>
  enqueue(
    tx,
    mailClientNews,
    { galleryId },
    { key: galleryId, delayMs: PAUSE_MS, postpones: true },
  );

async function findDue(
  db: Database,
  through: Client,
  dueIds: string[],
): Promise<(Item & { dueOn: string })[]> {
  const due = [];
  for (const list of await listsThrough(db, through)) {
    const { id, dueOn } = list;
    if (
      dueOn &&
      dueIds.includes(id) &&
      !isLocked(await standingSending(db, list, through.visitor.id))
    )
      due.push({ key: `${id} ${dueOn}`, through, dueOn });
  }
  return due;
}

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 10);

export const remindOfLists = defineJob({
  name: 'remindOfLists',
  schedule: '0 9 * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    const isDueSoon = between(galleryLists.dueOn, dayOf(now), dayOf(now + DAYS_OF_NOTICE * DAY));
    const lists = await ctx.db
      .select()
      .from(galleryLists)
      .where(and(isDueSoon, isNull(galleryLists.removedAt)));
    for (const [galleryId, due] of groupBy(lists, (list) => list.galleryId)) {
      const dueIds = due.map(({ id }) => id);
      await mailEachClient(
        ctx,
        galleryId,
        (client) => findDue(ctx.db, client, dueIds),
        async (tx, { fresh }) => {
          for (const [dueOn, [first, ...others]] of groupBy(fresh, (item) => item.dueOn)) {
            if (first)
              await mailClient(ctx, tx, first.through, dueWording(others.length + 1, dueOn));
          }
          return fresh;
        },
      );
    }
  },
});

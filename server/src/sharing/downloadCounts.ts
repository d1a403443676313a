import { and, eq, not, sql, sum, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { linkDownloads, linkOpens } from '../db/schema/visitors';

/**
 * Files downloaded, for each link or visitor, leaving out anyone whose only opens were the owner's.
 * One query for them all: as a subquery, one busy link makes PostgreSQL scan the table for each row.
 */
export async function countDownloads(
  db: Database,
  by: 'linkId' | 'visitorId',
  which: SQL | undefined,
): Promise<Map<string, number>> {
  const { linkId, visitorId, fileCount } = linkDownloads;
  const people = db
    .select({ linkId, visitorId, files: sum(fileCount).as('files') })
    .from(linkDownloads)
    .where(which)
    .groupBy(linkId, visitorId)
    .as('people');
  const theirOpens = and(
    eq(linkOpens.linkId, people.linkId),
    eq(linkOpens.visitorId, people.visitorId),
  );
  const isClient = sql`(select bool_or(${not(linkOpens.isOwnerOpen)}) from ${linkOpens} where ${theirOpens})`;
  const rows = await db
    .select({ id: people[by], files: sum(people.files).mapWith(Number) })
    .from(people)
    .where(sql`${isClient} is not false`)
    .groupBy(people[by]);
  return new Map(rows.map(({ id, files }) => [id, files]));
}

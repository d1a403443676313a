// The journal's account of where files and photos went. Their places are sealed, so unlike its other
// entries these are not replayed here: the owner's device reads them back before it resumes.
import { MAX_ITEMS_PER_CALL } from '@glassine/core/api/contracts/library';
import { MOST_VERSIONS_PER_PLACING, type Placing } from '@glassine/core/api/contracts/restoring';
import { MINUTE } from '@glassine/core/clock';
import { chunks } from '@glassine/core/lists';
import { MB } from '@glassine/core/rules/sizes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { journal } from '../db/schema/restoring';
import { publish } from '../events/publish';
import { defineJob, enqueue } from '../jobs/job';
import { requireRole } from '../workspaces/access';

/** About 200,000 files. No entry replaces another, so a workspace's oldest have to make room. */
const MOST_BYTES = 8 * MB;
const ROW_BYTES = 400;

const isPlacingIn = (workspaceId: string): SQL | undefined =>
  and(eq(journal.workspaceId, workspaceId), eq(journal.kind, 'placing'));

/** It reads all of a workspace's placings, so it runs apart from the moves that add them. */
export const trimPlacings = defineJob<{ workspaceId: string }>({
  name: 'trimPlacings',
  run: ({ db }, { workspaceId }) =>
    db.execute(sql`
      delete from ${journal} where id = any(array(
        select id from (
          select id, sum(pg_column_size(value) + ${ROW_BYTES}) over (order by changed_at desc) as bytes
          from ${journal} where ${isPlacingIn(workspaceId)}
        ) kept where bytes > ${MOST_BYTES}))`),
});

const inEntries = (placing: Placing): Placing[] =>
  placing.to === 'version'
    ? chunks(placing.photos, MOST_VERSIONS_PER_PLACING).map((photos) => ({ ...placing, photos }))
    : chunks(placing.ids, MAX_ITEMS_PER_CALL).map((ids) => ({ ...placing, ids }));

/** One entry for many files, since every editor's device keeps a copy. */
export async function journalPlacings(
  tx: Database,
  workspaceId: string,
  ...placings: Placing[]
): Promise<void> {
  const entries = placings.flatMap(inEntries);
  if (entries.length === 0) return;
  await tx.execute(sql`
    select write_journal(${workspaceId}, 'placing',
      coalesce((entry ->> 'galleryId')::uuid, ${workspaceId}), entry, gen_random_uuid()::text)
    from jsonb_array_elements(${JSON.stringify(entries)}) entry`);
  await enqueue(tx, trimPlacings, { workspaceId }, { key: workspaceId, delayMs: MINUTE });
  await publish(tx, `workspace:${workspaceId}`, { kind: 'journal' });
}

/** The gallery's photos whose place the journal tells. */
export async function journalledPhotos(
  tx: Database,
  workspaceId: string,
  galleryId: string,
): Promise<Set<string>> {
  const rows = await tx
    .selectDistinct({ id: sql<string>`jsonb_array_elements_text(${journal.value} -> 'ids')` })
    .from(journal)
    .where(and(isPlacingIn(workspaceId), eq(journal.subjectId, galleryId)));
  return new Set(rows.map(({ id }) => id));
}

export async function placingsIn(
  { db }: Context,
  caller: Caller,
  workspaceId: string,
  after: string | undefined,
): Promise<{ placings: Placing[]; next: string | null }> {
  await requireRole(db, caller, workspaceId, 'owner');
  const { rows, next } = await readPage<typeof journal.$inferSelect>(
    {
      by: { column: journal.changedAt, of: (row) => row.changedAt },
      id: journal.id,
      oldestFirst: true,
    },
    { after, size: LONG_PAGE },
    ({ where, orderBy, limit }) =>
      db
        .select()
        .from(journal)
        .where(and(isPlacingIn(workspaceId), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  return { placings: rows.map(({ value }) => value as Placing), next };
}

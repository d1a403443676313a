// Entries leave sealed, so whoever hands one back can only be repeating what really happened. That lets
// any editor's device carry a client's hide or a colleague's revocation, even while it is paused.
import type { EndpointInput, EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import {
  JOURNAL_KEPT_MS,
  MOST_ROTATIONS_AT_ONCE,
  type readJournal,
} from '@glassine/core/api/contracts/restoring';
import { SECOND } from '@glassine/core/clock';
import { fulfilled } from '@glassine/core/fulfilled';
import { and, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Caller } from '../accounts/authenticate';
import { keyedHash } from '../accounts/keyedHash';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { installation } from '../db/schema/operations';
import { journal } from '../db/schema/restoring';
import { memberships, workspaces } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { defineJob, NIGHTLY } from '../jobs/job';
import { isMembershipOf } from '../workspaces/access';
import { redo, type Entry } from './redo';

type Reading = EndpointOutput<typeof readJournal>;

/** A change is stamped before it commits, so a reading is whole only up to the oldest open write. */
const oldestOpenWrite = sql`(
  select least(now(), min(xact_start)) from pg_stat_activity
  where datname = current_database() and backend_xid is not null)`.mapWith(journal.changedAt);

/** The sealed form is base 64 of the entry, with a header. */
const sealedBytes = (entry: Entry): number => 2 * JSON.stringify(entry).length + 200;

function standingOf(db: Database, userId: string): Promise<Omit<Reading, 'entries' | 'next'>> {
  const owed = sql`(select max(restored_key_version - key_version + 1) from ${workspaces} where owner_id = ${userId})`;
  return db
    .select({
      readUpTo: oldestOpenWrite,
      restoredAt: installation.restoredAt,
      rotationsOwed: sql<number>`least(greatest(${owed}, 0), ${MOST_ROTATIONS_AT_ONCE})`,
    })
    .from(installation)
    .then(onlyRow);
}

export async function journalOf(
  ctx: Context,
  { userId }: Caller,
  { since, after }: EndpointInput<typeof readJournal>['query'],
): Promise<Reading> {
  const { db } = ctx;
  const standing = await standingOf(db, userId);
  const edited = db
    .select({ id: memberships.workspaceId })
    .from(memberships)
    .where(and(isMembershipOf(userId), ne(memberships.role, 'viewer')));
  const isTheirs = or(
    eq(journal.userId, userId),
    sql`${journal.workspaceId} = any(array(${edited}))`,
  );
  const { rows, next } = await readPage<Entry>(
    {
      by: { column: journal.changedAt, of: (row) => row.changedAt },
      id: journal.id,
      oldestFirst: true,
    },
    { after, size: LONG_PAGE, bytesOf: sealedBytes },
    ({ where, orderBy, limit }) =>
      db
        .select()
        .from(journal)
        .where(and(isTheirs, gt(journal.changedAt, since - SECOND), where))
        .orderBy(...orderBy)
        .limit(limit),
  );
  const key = keyedHash(ctx, 'journal', userId);
  const entries = rows.map(async (entry) => ({
    ...entry,
    sealed: await new EncryptJWT({ entry })
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(key),
  }));
  return { ...standing, entries: await Promise.all(entries), next };
}

/** Those whose subject has had no such change since, in the backup or after the restore. */
async function lostAmong(db: Database, entries: Entry[]): Promise<Entry[]> {
  const ids = entries.map(({ id }) => id);
  const { id, changedAt } = journal;
  const rows = await db.select({ id, changedAt }).from(journal).where(isAnyOf(id, ids));
  const known = new Map(rows.map((row) => [row.id, row.changedAt]));
  return entries.filter((entry) => entry.changedAt > (known.get(entry.id) ?? 0));
}

function replayOnce(ctx: Context, entry: Entry): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { workspaceId } = entry;
    await takeTurn(tx, `journal:${entry.id}`);
    if ((await lostAmong(tx, [entry])).length === 0) return;
    if (workspaceId && !(await tx.$count(workspaces, eq(workspaces.id, workspaceId)))) return;
    // Stamped with today's time, what follows would outrank the entries that are still to come.
    await tx.execute(sql`set local glassine.replaying = 'on'`);
    await redo(ctx, tx, entry);
    await tx.insert(journal).values(entry).onConflictDoUpdate({ target: journal.id, set: entry });
  });
}

export async function replay(ctx: Context, { userId }: Caller, sealed: string[]): Promise<void> {
  const key = keyedHash(ctx, 'journal', userId);
  const opened = await fulfilled(sealed.map((one) => jwtDecrypt<{ entry: Entry }>(one, key)));
  if (opened.length < sealed.length) {
    ctx.log.warn('a device’s journal could not be read. Has SERVER_SECRET changed?');
  }
  const entries = opened
    .map(({ payload }) => payload.entry)
    .filter(({ changedAt }) => changedAt > ctx.clock.now() - JOURNAL_KEPT_MS);
  for (const entry of await lostAmong(ctx.db, entries)) await replayOnce(ctx, entry);
}

export const forgetJournal = defineJob({
  name: 'forgetJournal',
  schedule: NIGHTLY,
  run: ({ db, clock }) =>
    db.delete(journal).where(lt(journal.changedAt, clock.now() - JOURNAL_KEPT_MS)),
});

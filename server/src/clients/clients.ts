import type { ClientChanges } from '@glassine/core/api/contracts/clients';
import { ApiError } from '@glassine/core/api/errors';
import { DAY } from '@glassine/core/clock';
import { MB } from '@glassine/core/rules/sizes';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, onlyRow, type Database } from '../db/database';
import { clients } from '../db/schema/clients';
import { spend } from '../limits/rateLimit';
import { requireRoomForRecords } from '../limits/recordRoom';
import { announce } from '../sync/changeLog';
import type { RowSource } from '../sync/rowSource';
import { requireRole } from '../workspaces/access';
import { holdCurrentKey } from '../workspaces/workspaceLock';

const MOST_CLIENTS = 5000;
/** Every device holds them all. A usual one is under 1 kB. */
const MOST_BYTES = 25 * MB;
/** Each leaves a row in the feed, even when it deletes. */
const CHANGES = { name: 'clientChanges', most: 10 * MOST_CLIENTS, perMs: DAY };

export const clientRows: RowSource<'clients'> = {
  kind: 'clients',
  order: { by: { column: clients.createdAt, of: (row) => row.createdAt }, id: clients.id },
  find: ({ db }, { workspaceId }, { where, orderBy, limit }) =>
    db
      .select()
      .from(clients)
      .where(and(eq(clients.workspaceId, workspaceId), where))
      .orderBy(...orderBy)
      .limit(limit),
};

const changedElsewhere = (): ApiError =>
  new ApiError(409, 'client_changed', 'Someone else is editing this client. Try again.');

async function requireRoom(tx: Database, workspaceId: string): Promise<void> {
  const bytes = sql`coalesce(sum(octet_length(${clients.recordEnc})), 0)`.mapWith(Number);
  const stored = onlyRow(
    await tx
      .select({ count: count(), bytes })
      .from(clients)
      .where(eq(clients.workspaceId, workspaceId)),
  );
  if (stored.count > MOST_CLIENTS || stored.bytes > MOST_BYTES) {
    const message = 'A workspace can have at most 5,000 clients, with 25 MB of details in all.';
    throw new ApiError(422, 'too_many_clients', message);
  }
}

export async function saveClients(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { keyVersion, saved, deleted }: ClientChanges,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  const now = ctx.clock.now();
  const named = [...saved, ...deleted];
  const isHere = eq(clients.workspaceId, workspaceId);
  const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

  await spend(ctx, CHANGES, caller.userId, named.length);
  await ctx.db.transaction(async (tx) => {
    await holdCurrentKey(tx, workspaceId, keyVersion);
    const stored = await tx
      .select({ id: clients.id, version: clients.version })
      .from(clients)
      .where(and(isHere, isAnyOf(clients.id, idsOf(named))));
    const versions = new Map(stored.map(({ id, version }) => [id, version]));
    if (named.some(({ id, version }) => version !== (versions.get(id) ?? 0)))
      throw changedElsewhere();

    await tx.delete(clients).where(and(isHere, isAnyOf(clients.id, idsOf(deleted))));
    if (saved.length > 0) await requireRoomForRecords(tx, workspaceId, saved);
    for (const { id, version, recordEnc } of saved) {
      const set = { keyVersion, recordEnc, version: version + 1, updatedAt: now };
      const { rowCount } = await tx
        .insert(clients)
        .values({ ...set, id, workspaceId, createdAt: now })
        .onConflictDoUpdate({ target: clients.id, set, setWhere: isHere });
      if (!rowCount) throw changedElsewhere();
    }
    if (saved.length > 0) await requireRoom(tx, workspaceId);
    await announce(
      tx,
      'clients',
      named.map(({ id }) => ({ workspaceId, id })),
    );
  });
}

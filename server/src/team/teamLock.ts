import { notFound } from '@glassine/core/api/errors';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { teammates } from '../db/schema/team';
import { takeTurn } from '../db/takeTurn';
import { publish } from '../events/publish';

export type Teammate = typeof teammates.$inferSelect;

/** Changes to one owner's team take turns. Take this before any workspace's lock. */
export async function lockTeam(tx: Database, ownerId: string): Promise<void> {
  await takeTurn(tx, `team:${ownerId}`);
}

export async function requireTeammate(
  tx: Database,
  ownerId: string,
  id: string,
): Promise<Teammate> {
  await lockTeam(tx, ownerId);
  const [teammate] = await tx
    .select()
    .from(teammates)
    .where(and(eq(teammates.id, id), eq(teammates.ownerId, ownerId)));
  if (!teammate) throw notFound('teammate');
  return teammate;
}

/** Has both sides fetch the team again. */
export async function announceTeam(
  tx: Database,
  { ownerId, memberId }: Pick<Teammate, 'ownerId' | 'memberId'>,
): Promise<void> {
  await publish(tx, `user:${ownerId}`, { kind: 'team' });
  if (memberId) await publish(tx, `user:${memberId}`, { kind: 'team' });
}

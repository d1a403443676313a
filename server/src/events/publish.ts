import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

export const CHANNEL = 'glassine_events';

export type Topic =
  `${'workspace' | 'user' | 'session' | 'visitor' | 'gallery' | 'share'}:${string}`;

/** Reaches every server process when the transaction commits, and not at all if it rolls back. */
export async function publish(tx: Database, topic: Topic, event: LiveEvent): Promise<void> {
  await tx.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topic, event })})`);
}

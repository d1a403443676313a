import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

export const CHANNEL = 'glassine_events';

export type Topic =
  `${'workspace' | 'user' | 'session' | 'visitor' | 'gallery' | 'share'}:${string}`;

const gathered = new WeakMap<Database, string[]>();

async function notify(tx: Database, payloads: string[]): Promise<void> {
  await tx.execute(
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}

/** Reaches every server process when the transaction commits, and not at all if it rolls back. */
export async function publish(tx: Database, topic: Topic, event: LiveEvent): Promise<void> {
  const payload = JSON.stringify({ topic, event });
  const waiting = gathered.get(tx);
  if (waiting) waiting.push(payload);
  else await notify(tx, [payload]);
}

/** A transaction whose events go in one statement at its end, for those that a crowd makes. */
export function transactAndPublish<T>(
  db: Database,
  work: (tx: Database) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const payloads: string[] = [];
    gathered.set(tx, payloads);
    const result = await work(tx);
    await notify(tx, payloads);
    return result;
  });
}

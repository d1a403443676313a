import { setTimeout as sleep } from 'node:timers/promises';
import { remembered } from '@glassine/core/lists';
import { sql } from 'drizzle-orm';
import type { Database } from './database';

const MOST_AT_ONCE = 50;
/** One person's queries go at once. A crowd's wait a moment, so that they are few and full. */
const PACE = { burst: 100, oneMoreEveryMs: 5 };

/**
 * One row for each key, as text. The inner select hides their number from the planner, which would
 * otherwise plan afresh each time. Join it laterally, with a limit, so that each key uses an index.
 */
export const eachAsked = sql`unnest((select ${sql.placeholder('keys')}::text[])) asked`;
export const asked = sql<string>`asked`;

export interface Answer {
  asked: string;
}

interface Batch {
  keys: Set<string>;
  hasGone: boolean;
  rows: Promise<Answer[]>;
}

interface Asker {
  latest: Map<string, Batch>;
  /** When its whole burst will be back. */
  restedAt: number;
}

const askers = new WeakMap<Database, Asker>();

async function keepPace(asker: Asker): Promise<void> {
  const now = performance.now();
  asker.restedAt = Math.max(asker.restedAt, now) + PACE.oneMoreEveryMs;
  const earlyMs = asker.restedAt - now - PACE.burst * PACE.oneMoreEveryMs;
  if (earlyMs > 0) await sleep(earlyMs);
}

/**
 * Calls that ask one question about different keys share a query. It always begins after the last
 * of them was made, so no answer is older than its call. `question` must differ wherever `query` does.
 */
export async function askTogether<Row extends Answer>(
  db: Database,
  question: string,
  key: string,
  query: (keys: string[]) => Promise<Row[]>,
): Promise<Row | undefined> {
  const asker = remembered(askers, db, (): Asker => ({ latest: new Map(), restedAt: 0 }));
  const { latest } = asker;

  function batchAfter(earlier?: Batch): Batch {
    const batch: Batch = { keys: new Set(), hasGone: false, rows: send() };
    async function send(): Promise<Row[]> {
      await earlier?.rows.catch(() => undefined);
      await keepPace(asker);
      batch.hasGone = true;
      try {
        return await query([...batch.keys]);
      } finally {
        if (latest.get(question) === batch) latest.delete(question);
      }
    }
    latest.set(question, batch);
    return batch;
  }

  const last = latest.get(question);
  const batch = last && !last.hasGone && last.keys.size < MOST_AT_ONCE ? last : batchAfter(last);
  batch.keys.add(key);
  return (await batch.rows).find((row) => row.asked === key) as Row | undefined;
}

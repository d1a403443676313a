import type { TestServer } from '../server';

export interface Snapshot {
  /** The tables whose rows differ from the snapshot's. Counting an attempt is no change. */
  changedTables(amongRowsNaming?: string[]): Promise<string[]>;
  restore(): Promise<void>;
}

/** Keeps a copy of every row and object, so that each call can start from the same studio. */
export async function takeSnapshot({ pool, objects, jobsDone }: TestServer): Promise<Snapshot> {
  await jobsDone();
  const held = [...objects.held];
  const { rows } = await pool.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`,
  );
  const tables = rows.map(({ name }) => name);
  const copies = tables.map((name) => `create table saved.${name} as table ${name}`);
  await pool.query(['create schema saved', ...copies].join(';'));

  // Foreign keys are checked when a statement ends, so within one the order does not matter.
  const together = (change: (name: string) => string): string =>
    `with ${tables.map((name, index) => `step${index} as (${change(name)})`).join()} select`;
  const emptying = together((name) => `delete from ${name}`);
  const filling = together((name) => `insert into ${name} table saved.${name}`);
  const contents = (name: string): string =>
    `array(select t::text from ${name} t where t::text ~ $1 order by 1)`;
  const comparing = tables
    .filter((name) => name !== 'rate_counters')
    .map(
      (name) => `select '${name}' as name where ${contents(name)} <> ${contents(`saved.${name}`)}`,
    )
    .join(' union all ');

  return {
    changedTables: async (ids = []) =>
      (await pool.query<{ name: string }>(comparing, [ids.join('|')])).rows.map(({ name }) => name),
    async restore() {
      await jobsDone();
      await pool.query(`${emptying}; ${filling}`);
      for (const [key, bytes] of held) objects.held.set(key, bytes);
    },
  };
}

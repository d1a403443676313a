import type { TestServer } from '../server';

export interface Snapshot {
  /** The tables whose rows differ from the snapshot's. Counting an attempt is no change. */
  changedTables(amongRowsNaming?: string[]): Promise<string[]>;
  restore(): Promise<void>;
}

/** A job that is put off by a second would change rows in the middle of a later comparison. */
async function emptyJobQueue({ pool, jobsDone }: TestServer): Promise<void> {
  await jobsDone();
  await pool.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  await jobsDone();
}

/** Keeps a copy of every row and object, so that each call can start from the same studio. */
export async function takeSnapshot(server: TestServer): Promise<Snapshot> {
  const { pool, objects } = server;
  await emptyJobQueue(server);
  const held = [...objects.held];
  const { rows } = await pool.query<{ name: string; columns: string }>(
    `select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  const writable = new Map(rows.map(({ name, columns }) => [name, columns]));
  const tables = [...writable.keys()];
  const copies = tables.map((name) => `create table saved.${name} as table ${name}`);
  await pool.query(['create schema saved', ...copies].join(';'));

  // Foreign keys are checked when a statement ends, so within one the order does not matter.
  const together = (change: (name: string) => string): string =>
    `with ${tables.map((name, index) => `step${index} as (${change(name)})`).join()} select`;
  const emptying = together((name) => `delete from ${name}`);
  const filling = together(
    (name) =>
      `insert into ${name} (${writable.get(name)}) select ${writable.get(name)} from saved.${name}`,
  );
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
      await emptyJobQueue(server);
      await pool.query(`${emptying}; ${filling}`);
      for (const [key, bytes] of held) objects.held.set(key, bytes);
    },
  };
}

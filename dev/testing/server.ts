import { setTimeout as sleep } from 'node:timers/promises';
import { OLDEST_APP_VERSION } from '@glassine/core/version';
import { buildServer, type Server } from '@glassine/server/buildServer';
import type { Adapters, Settings } from '@glassine/server/context';
import { openPool } from '@glassine/server/db/database';
import { migrateDatabase } from '@glassine/server/db/migrate';
import { serveLegalPages } from '@glassine/server/site/legal/serveLegalPages';
import { servePages, type BuiltPages } from '@glassine/server/site/servePages';
import type pg from 'pg';
import { createThrowawayDatabase, query } from '../run/databases';
import { createMailbox } from '../standIns/memoryMail';
import { createMemoryObjects, type MemoryObjects } from '../standIns/memoryObjects';
import { createMemoryPush, type MemoryPush } from '../standIns/memoryPush';
import { devOperator } from '../standIns/operator';
import { devReceipts } from '../standIns/receipts';
import { createMovableClock, type MovableClock } from '../standIns/movableClock';
import { createSandboxStores } from '../standIns/sandboxStores';
import { createServerLog, type ServerLog } from './serverLog';
import type { Service } from './service';

export interface TestServer extends Service, Server, Pick<ServerLog, 'logLines' | 'expectErrors'> {
  pool: pg.Pool;
  objects: MemoryObjects;
  push: MemoryPush;
  clock: MovableClock;
  /** Waits until every job that is due has run. */
  jobsDone(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  adapters?: Partial<Adapters>;
  pages?: BuiltPages;
  /** SQL that fills the database before it is migrated. */
  dump?: string;
  /** What its clock reads at the start. By default, the real time. */
  startsAt?: number;
}

async function jobsDone(pool: pg.Pool): Promise<void> {
  const due = `select from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
  while ((await pool.query(due)).rowCount) await sleep(20);
}

/** The real routes on a loopback port and a throwaway database, with all else in memory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const template = options.dump ? undefined : process.env.MIGRATED_DATABASE;
  const database = await createThrowawayDatabase(template);
  if (options.dump) await query(database.url, options.dump);
  const pool = openPool(database.url, 10);
  await migrateDatabase(pool);

  const { log, logLines, expectErrors, requireExpectedErrors } = createServerLog();
  const clock = createMovableClock();
  if (options.startsAt) clock.advance(options.startsAt - clock.now());
  const standIns = {
    objects: createMemoryObjects(),
    mail: createMailbox(),
    push: createMemoryPush(),
    receipts: devReceipts,
    identity: {},
    stores: createSandboxStores(clock),
    clock,
    timeOfDatabase: async () => new Date(clock.now()),
  };
  const settings: Settings = {
    publicUrl: '',
    secret: 'a secret that only tests use',
    trustedProxies: 0,
    oldestAppVersion: OLDEST_APP_VERSION,
  };
  const adapters = { database: pool, ...standIns, ...options.adapters };
  // A sweep or a reminder at five past the hour would act on a moved clock. Tests run those themselves.
  const server = await buildServer(adapters, settings, log, []);
  if (options.pages) serveLegalPages(server.app, devOperator);
  if (options.pages) await servePages(server, options.pages);

  // Passkeys need a host name.
  const address = await server.app.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl = address.replace('127.0.0.1', 'localhost');

  return {
    ...server,
    ...standIns,
    url: settings.publicUrl,
    databaseUrl: database.url,
    pool,
    logLines,
    expectErrors,
    jobsDone: () => jobsDone(pool),
    async close() {
      // Devices reconnect at once, and one that slips in would hold the server open.
      const cutting = setInterval(() => server.app.server.closeAllConnections(), 20);
      await server.app.close().finally(() => clearInterval(cutting));
      await pool.end();
      await database.drop();
      requireExpectedErrors();
    },
  };
}

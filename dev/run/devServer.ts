import { systemClock } from '@glassine/core/clock';
import { OLDEST_APP_VERSION } from '@glassine/core/version';
import { createSmtpMailer } from '@glassine/server/adapters/mail/smtpMailer';
import { createDiskObjects } from '@glassine/server/adapters/objects/diskObjects';
import { buildServer } from '@glassine/server/buildServer';
import type { Adapters } from '@glassine/server/context';
import { openPool } from '@glassine/server/db/database';
import { migrateDatabase } from '@glassine/server/db/migrate';
import { createLogger } from '@glassine/server/http/logging';
import { timeOfDatabase } from '@glassine/server/jobs/clockCheck';
import { serveLegalPages } from '@glassine/server/site/legal/serveLegalPages';
import { servePortal } from '@glassine/server/site/servePages';
import type { FastifyInstance } from 'fastify';
import { startLoopbackIdentity } from '../standIns/loopbackIdentity';
import { createMemoryPush } from '../standIns/memoryPush';
import { devOperator } from '../standIns/operator';
import { devReceipts } from '../standIns/receipts';
import { createSandboxStores } from '../standIns/sandboxStores';
import type { Service } from '../testing/service';
import { databaseName } from './databases';
import { databaseUrl, repoPath } from './environment';
import { serveMailPage } from './mailPage';
import { startMailSink } from './mailSink';

export interface DevServer extends Service {
  app: FastifyInstance;
}

/** The real server, with stand-ins for what a developer's machine cannot reach. */
export async function buildDevServer(
  url: string,
  print: (text: string) => void,
): Promise<DevServer> {
  const sink = await startMailSink(({ to, subject, text }) =>
    print(`\nMail to ${to}: ${subject}\n${text}`),
  );
  const adapters: Adapters = {
    database: openPool(databaseUrl),
    objects: createDiskObjects(repoPath(`.data/${databaseName(databaseUrl)}`)),
    mail: createSmtpMailer(sink.smtpUrl, 'Glassine <hello@glassine.test>'),
    push: createMemoryPush(({ title, body }) => print(`\nPush: ${title}. ${body}`)),
    receipts: devReceipts,
    identity: (await startLoopbackIdentity()).identity,
    stores: createSandboxStores(systemClock),
    clock: systemClock,
    timeOfDatabase,
  };
  await migrateDatabase(adapters.database);

  const settings = {
    publicUrl: url,
    secret: 'a secret that only developers use',
    trustedProxies: 0,
    oldestAppVersion: OLDEST_APP_VERSION,
  };
  const server = await buildServer(adapters, settings, createLogger('warn'));
  const { app } = server;
  serveMailPage(app, sink.mailbox);
  serveLegalPages(app, devOperator);
  await servePortal(server, repoPath('portal/dist'));
  return { app, url, databaseUrl, mail: sink.mailbox };
}

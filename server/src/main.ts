import { SECOND, systemClock } from '@glassine/core/clock';
import closeWithGrace from 'close-with-grace';
import { identityFromEnvironment } from './adapters/identity/environment';
import { createSmtpMailer } from './adapters/mail/smtpMailer';
import { openObjects, STORE_SETTINGS } from './adapters/objects/environment';
import { tryWriting } from './adapters/objects/objectStore';
import { openPushSenders } from './adapters/push/environment';
import { createReceiptSigner } from './adapters/signatures/receiptSigner';
import { openStores } from './adapters/stores/environment';
import { buildServer } from './buildServer';
import { blame, loadConfig, settingsFrom } from './config';
import type { Adapters } from './context';
import { createDatabase, openPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { limitHeapGrowth } from './heapGrowth';
import { createLogger } from './http/logging';
import { timeOfDatabase } from './jobs/clockCheck';
import { Metrics } from './operations/metrics';
import { requireProxies } from './operations/proxies';
import { BUILT_PAGES } from './paths';
import { finishRestore } from './restoring/finishRestore';
import { serveAppLinks } from './site/appLinks';
import { operatorFrom } from './site/legal/operator';
import { serveLegalPages } from './site/legal/serveLegalPages';
import { servePages } from './site/servePages';
import { tieStore, whileMounted } from './storage/ownStore';

limitHeapGrowth();

const config = loadConfig();
const settings = settingsFrom(config);
const log = createLogger(config.LOG_LEVEL);

const database = openPool(config.DATABASE_URL);
await migrateDatabase(database).catch(blame('DATABASE_URL'));
const store = await openObjects(config);
const storeId = await tieStore(createDatabase(database), store).catch(blame(STORE_SETTINGS));
await tryWriting(store).catch(blame(STORE_SETTINGS));

const adapters: Adapters = {
  database,
  objects: config.S3_ENDPOINT ? store : whileMounted(config.OBJECTS_DIR, storeId),
  mail: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  push: openPushSenders(config, settings),
  receipts: createReceiptSigner(config),
  identity: identityFromEnvironment(config),
  stores: openStores(config),
  clock: systemClock,
  timeOfDatabase,
};

const metrics = config.METRICS_PORT ? new Metrics(config.METRICS_HOST, config.METRICS_PORT) : null;
const server = await buildServer(metrics?.timed(adapters) ?? adapters, settings, log);
const { app, ctx } = server;
await finishRestore.run(ctx);
requireProxies(app, settings.trustedProxies);
await metrics?.serve(server, database).catch(blame('METRICS_HOST and METRICS_PORT'));
serveAppLinks(app, config);
serveLegalPages(app, operatorFrom(config));
await servePages(server, BUILT_PAGES);
await app.listen({ host: config.HOST, port: config.PORT });

closeWithGrace({ delay: 25 * SECOND }, async ({ err }) => {
  if (err) log.error({ err }, 'stopping after a fault');
  // A proxy keeps a connection open after its last reply, which would hold the server open too.
  setInterval(() => app.server.closeIdleConnections(), SECOND / 10);
  await app.close();
  await database.end();
});

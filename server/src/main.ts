import { SECOND, systemClock } from '@glassine/core/clock';
import closeWithGrace from 'close-with-grace';
import { identityFromEnvironment } from './adapters/identity/environment';
import { createSmtpMailer } from './adapters/mail/smtpMailer';
import { openObjects } from './adapters/objects/environment';
import { tryWriting } from './adapters/objects/objectStore';
import { openPushSenders } from './adapters/push/environment';
import { createReceiptSigner } from './adapters/signatures/receiptSigner';
import { openStores } from './adapters/stores/environment';
import { buildServer } from './buildServer';
import { blame, loadConfig, settingsFrom } from './config';
import type { Adapters } from './context';
import { openPool } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './http/logging';
import { BUILT_PAGES } from './paths';
import { serveAppLinks } from './site/appLinks';
import { operatorFrom } from './site/legal/operator';
import { serveLegalPages } from './site/legal/serveLegalPages';
import { servePages } from './site/servePages';

const config = loadConfig();
const settings = settingsFrom(config);
const log = createLogger(config.LOG_LEVEL);

const adapters: Adapters = {
  database: openPool(config.DATABASE_URL),
  objects: await openObjects(config),
  mail: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  push: openPushSenders(config, settings),
  receipts: createReceiptSigner(config),
  identity: identityFromEnvironment(config),
  stores: openStores(config),
  clock: systemClock,
};
await migrateDatabase(adapters.database).catch(blame('DATABASE_URL'));
await tryWriting(adapters.objects).catch(blame('OBJECTS_DIR or the S3_ settings'));

const { app, ctx } = await buildServer(adapters, settings, log);
serveAppLinks(app, config);
serveLegalPages(app, operatorFrom(config));
await servePages({ app, ctx }, BUILT_PAGES);
await app.listen({ host: config.HOST, port: config.PORT });

closeWithGrace({ delay: 25 * SECOND }, async ({ err }) => {
  if (err) log.error({ err }, 'stopping after a fault');
  await app.close();
  await adapters.database.end();
});

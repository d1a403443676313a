import { randomUUID } from 'node:crypto';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { notFound } from '@glassine/core/api/errors';
import { MINUTE } from '@glassine/core/clock';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Runner } from 'graphile-worker';
import { jobs, routes } from './areas';
import type { Adapters, Context, Settings } from './context';
import { createDatabase } from './db/database';
import { openEventHub } from './events/eventHub';
import { replyWithError } from './http/errorReply';
import { logRequests } from './http/logging';
import { describeApi } from './http/openApi';
import { addSecurityHeaders } from './http/securityHeaders';
import { startWorker } from './jobs/worker';
import { sharePool } from './limits/poolShares';

const MAX_JSON_BYTES = 256 * 1024;
/** Replies are mostly ciphertext in base 64, which more effort and memory shrink by under 1%. */
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 },
};

export interface Server {
  app: FastifyInstance;
  ctx: Context;
  worker: Runner;
}

async function createApp(settings: Settings, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    // Measures silence, so it ends frozen uploads and spares slow ones.
    connectionTimeout: 2 * MINUTE,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('page')));
  // Left unread, so that routes can stream it to the object store.
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));
  logRequests(app);
  addSecurityHeaders(app);
  // Routes ask for it. Requests are never inflated, since a small one could unpack to any size.
  await app.register(compress, { global: false, encodings: ['br', 'gzip'], brotliOptions: BROTLI });
  await describeApi(app);
  return app;
}

/**
 * The API and its job worker, on a migrated database. The caller adds the pages and listens.
 * Only the `scheduled` jobs are started by the time of day.
 */
export async function buildServer(
  { database, ...adapters }: Adapters,
  settings: Settings,
  log: FastifyBaseLogger,
  scheduled = jobs,
): Promise<Server> {
  const events = await openEventHub(database, log);
  const db = createDatabase(database);
  const ctx: Context = { ...adapters, db, dbFor: sharePool(database), events, settings, log };
  const app = await createApp(settings, log);
  for (const route of routes) route.register(app, ctx);

  const worker = await startWorker(ctx, database, jobs, scheduled);
  // Open event streams would hold the server open, so they end first.
  app.addHook('preClose', () => events.close());
  app.addHook('onClose', () => worker.stop());
  return { app, ctx, worker };
}

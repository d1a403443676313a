import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { destination, pino, type DestinationStream } from 'pino';

function describeError(error: unknown): object {
  // Drizzle's message lists the query's parameters.
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), query: error.query };
  if (error instanceof Error)
    return { type: error.name, message: error.message, stack: error.stack };
  return { message: String(error) };
}

/** In a crowd, a write for each line costs as much as building the reply. Exiting flushes it too. */
const standardOutput = (): DestinationStream =>
  destination({ sync: false, minLength: 8192, periodicFlush: 100 });

export function createLogger(level: string, output = standardOutput()): FastifyBaseLogger {
  return pino({ level, serializers: { err: describeError } }, output);
}

/** Logs the route's pattern, never the address: a mangled link has its secret in the path. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('x-request-id', request.id);
  });
  app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  });
}

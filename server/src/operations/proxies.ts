import { checkHealth, checkReadiness } from '@glassine/core/api/contracts/operations';
import { ApiError } from '@glassine/core/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** A monitor asks these of the server itself. */
const CHECKS: (string | undefined)[] = [checkHealth.path, checkReadiness.path];

const PROXY_HEADERS = ['x-forwarded-for', 'x-forwarded-proto', 'x-real-ip', 'forwarded'];

function mismatchIn({ headers }: FastifyRequest, trustedProxies: number): string | null {
  if (trustedProxies === 0) {
    return PROXY_HEADERS.some((name) => name in headers) ? 'came through a proxy' : null;
  }
  const named = String(headers['x-forwarded-for'] ?? '').match(/[^\s,]+/g)?.length ?? 0;
  return named < trustedProxies ? `has ${named} in X-Forwarded-For` : null;
}

/**
 * Refuses a request that did not come the way that the settings say. Its address would be a proxy's,
 * which puts everyone under one rate limit and signs the wrong address into their certificates.
 */
export function requireProxies(app: FastifyInstance, trustedProxies: number): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const mismatch = mismatchIn(request, trustedProxies);
    if (!mismatch || CHECKS.includes(request.routeOptions.url)) return done();
    const cause = `TRUSTED_PROXIES is ${trustedProxies}, but this request ${mismatch}`;
    done(new ApiError(503, 'wrong_proxies', `This server isn’t set up right: ${cause}.`));
  });
}

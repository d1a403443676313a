import type {
  Endpoint,
  EndpointInput,
  EndpointOutput,
} from '@glassine/core/api/contracts/endpoint';
import { appTooOld } from '@glassine/core/api/errors';
import { VERSION_HEADER } from '@glassine/core/version';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { holdBody } from '../limits/openCalls';
import { requireLinkHolder, requireSecretHolder } from '../visitors/linkHolder';
import { passGates } from '../visitors/requireVisitor';

type Call<E extends Endpoint> = EndpointInput<E> & {
  caller: E['access'] extends 'session' | 'unlocked' ? Caller : undefined;
  /** A raw body is read from `request.raw`, and the handler bounds its length. */
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handler<E extends Endpoint> = (ctx: Context, call: Call<E>) => Promise<EndpointOutput<E>>;

export interface Route {
  endpoint: Endpoint;
  register(app: FastifyInstance, ctx: Context): void;
}

function schemaOf({ summary, access, params, query, body, response }: Endpoint): object {
  return {
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}

const versionOrder = new Intl.Collator('en', { numeric: true });

/** A call with no version passes, since only its session can tell an app from another program. */
function refuseOldApp({ settings }: Context, { headers }: FastifyRequest): void {
  const version = headers[VERSION_HEADER];
  if (version && versionOrder.compare(String(version), settings.oldestAppVersion) < 0) {
    throw appTooOld();
  }
}

/**
 * Gives the link's id. A large body must also have passed the link's gates. The handler checks
 * again for itself, since the link may be revoked while the body arrives.
 */
async function admitLinkBody(
  ctx: Context,
  request: FastifyRequest,
  endpoint: Endpoint,
): Promise<string> {
  if (endpoint.needsOnlySecret) return (await requireSecretHolder(ctx, request)).link.id;
  const holder = await requireLinkHolder(ctx, request);
  if (endpoint.maxBodyBytes) passGates(holder);
  return holder.link.id;
}

/** Joins a contract to its handler. Fields that the contract does not name are left out of a reply. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  const { access } = endpoint;
  const callers = new WeakMap<FastifyRequest, Caller>();
  return {
    endpoint,
    register: (app, ctx) =>
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        schema: schemaOf(endpoint),
        bodyLimit: endpoint.maxBodyBytes,
        // Before the body is read, so that a stranger is refused cheaply.
        async onRequest(request, reply) {
          void reply.header('cache-control', 'no-store');
          refuseOldApp(ctx, request);
          if (access === 'session' || access === 'unlocked') {
            callers.set(request, await authenticate(ctx, request, access));
          }
          if (endpoint.method === 'GET') return;
          const linkId =
            access === 'link' ? await admitLinkBody(ctx, request, endpoint) : undefined;
          holdBody(reply, linkId ?? callers.get(request)?.userId ?? request.ip);
        },
        handler(request, reply) {
          const { params, query, body } = request;
          const call = { params, query, body, caller: callers.get(request), request, reply };
          return handle(ctx, call as unknown as Call<E>);
        },
      }),
  };
}

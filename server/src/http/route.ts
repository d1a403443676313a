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
import { networkOf } from '../limits/network';
import { holdBody } from '../limits/openCalls';
import {
  isRealSecret,
  linkTokens,
  requireHolderAtGates,
  requireSecretHolder,
} from '../visitors/linkHolder';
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
  const holder = await requireHolderAtGates(ctx, request);
  if (endpoint.maxBodyBytes) passGates(holder);
  return holder.link.id;
}

interface Admission {
  ctx: Context;
  caller?: Caller;
}

/**
 * A link goes by its secret, so that nobody who only knows its id can use up its share. A secret
 * that may be made up goes by its network, or a stranger could have any number of shares.
 */
function shareholderOf(request: FastifyRequest, { access }: Endpoint): string {
  const tokenHash = access === 'link' && linkTokens(request).tokenHash;
  return tokenHash && isRealSecret(tokenHash) ? tokenHash : networkOf(request.ip);
}

/** Runs before the body is read, so that a stranger is refused cheaply. */
async function admit(whole: Context, endpoint: Endpoint, reply: FastifyReply): Promise<Admission> {
  const { request } = reply;
  const { access } = endpoint;
  refuseOldApp(whole, request);
  const isForAccounts = access === 'session' || access === 'unlocked';
  const withShare = (who: string): Context => ({ ...whole, db: whole.dbFor(who) });
  const anonymous = withShare(shareholderOf(request, endpoint));
  const caller = isForAccounts ? await authenticate(anonymous, request, access) : undefined;
  const ctx = caller ? withShare(caller.userId) : anonymous;
  if (endpoint.method !== 'GET') {
    const linkId = access === 'link' ? await admitLinkBody(ctx, request, endpoint) : undefined;
    holdBody(reply, linkId ?? caller?.userId ?? networkOf(request.ip));
  }
  return { ctx, caller };
}

/** Joins a contract to its handler. Fields that the contract does not name are left out of a reply. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  const admissions = new WeakMap<FastifyRequest, Admission>();
  return {
    endpoint,
    register: (app, whole) =>
      app.route({
        method: endpoint.method,
        url: endpoint.path,
        schema: schemaOf(endpoint),
        bodyLimit: endpoint.maxBodyBytes,
        // Only JSON: ciphertext doesn't shrink, and events must not wait in a buffer.
        compress: endpoint.response ? {} : false,
        async onRequest(request, reply) {
          void reply.header('cache-control', 'no-store');
          admissions.set(request, await admit(whole, endpoint, reply));
        },
        handler(request, reply) {
          const { params, query, body } = request;
          const { ctx, caller } = admissions.get(request) as Admission;
          return handle(ctx, { params, query, body, caller, request, reply } as unknown as Call<E>);
        },
      }),
  };
}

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
import { holdBody, holdCall } from '../limits/openCalls';
import {
  isRealSecret,
  linkTokens,
  requireHolderAtGates,
  requireSecretHolder,
  type LinkTokens,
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
 * A large body must also have passed the link's gates. The handler checks again for itself, since
 * the link may be revoked while the body arrives.
 */
async function admitLinkBody(ctx: Context, reply: FastifyReply, endpoint: Endpoint): Promise<void> {
  const { request } = reply;
  const atGates = endpoint.needsOnlySecret ? null : await requireHolderAtGates(ctx, request);
  if (atGates && endpoint.maxBodyBytes) passGates(atGates);
  const { link, visitor } = atGates ?? (await requireSecretHolder(ctx, request));
  // A browser's token can be made up, so a network's unknown ones count as one visitor.
  holdBody(reply, link.id, visitor?.id ?? networkOf(request.ip));
}

interface Admission {
  ctx: Context;
  caller?: Caller;
  tokens?: LinkTokens;
}

/**
 * A link goes by its secret, so that nobody who only knows its id can use up its share. A secret
 * that may be made up goes by its network, or a stranger could have any number of shares.
 */
const shareholderOf = ({ ip }: FastifyRequest, tokens?: LinkTokens): string =>
  tokens && isRealSecret(tokens.tokenHash) ? tokens.tokenHash : networkOf(ip);

/** Runs before the body is read, so that a stranger is refused cheaply. */
async function admit(whole: Context, endpoint: Endpoint, reply: FastifyReply): Promise<Admission> {
  const { request } = reply;
  const { access } = endpoint;
  refuseOldApp(whole, request);
  const isForAccounts = access === 'session' || access === 'unlocked';
  const withShare = (who: string): Context => ({ ...whole, db: whole.dbFor(who) });
  const tokens = access === 'link' ? linkTokens(request) : undefined;
  const anonymous = withShare(shareholderOf(request, tokens));
  const caller = isForAccounts ? await authenticate(anonymous, request, access) : undefined;
  const ctx = caller ? withShare(caller.userId) : anonymous;
  if (endpoint.method !== 'GET') {
    if (tokens) await holdCall(reply, tokens, () => admitLinkBody(ctx, reply, endpoint));
    else holdBody(reply, caller?.userId ?? networkOf(request.ip));
  }
  return { ctx, caller, tokens };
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
          const { ctx, caller, tokens } = admissions.get(request) as Admission;
          const call = { params, query, body, caller, request, reply } as unknown as Call<E>;
          return tokens ? holdCall(reply, tokens, () => handle(ctx, call)) : handle(ctx, call);
        },
      }),
  };
}

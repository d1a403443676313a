import type * as z from 'zod';
import type { ZodMiniType } from 'zod/mini';

type Schema = z.ZodType | ZodMiniType;

/**
 * Who may call: anyone; any signed-in session; a session that has proved it holds the account key;
 * or the holder of a link, whom the route itself checks against that link's gates.
 */
export type Access = 'public' | 'session' | 'unlocked' | 'link';

/** One route's contract, shared by the server, the clients and the API reference. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  /** A link's route that needs only its secret: it answers before the gates and after the end. */
  needsOnlySecret?: true;
  params?: Schema;
  query?: Schema;
  /** Left out when there is no body, or it is raw bytes. */
  body?: Schema;
  /** Raises the 256 kB limit on a JSON body. */
  maxBodyBytes?: number;
  /** Left out when the answer is raw bytes or an event stream. */
  response?: Schema;
}

type Section = 'params' | 'query' | 'body';

/** What a client passes, and what the route's handler receives. */
export type EndpointInput<E extends Endpoint> = {
  [S in keyof E & Section]: z.output<E[S]>;
};

export type EndpointOutput<E extends Endpoint> = E['response'] extends Schema
  ? z.output<E['response']>
  : unknown;

/* @__NO_SIDE_EFFECTS__ */
export function endpoint<const E extends Endpoint>(contract: E): E {
  return contract;
}

import { bytesToText, type Bytes } from '../../bytes';
import { SECOND } from '../../clock';
import type { Span } from '../../crypto/contentSizes';
import { NewerFormatError } from '../../crypto/DecryptionError';
import { parseJson } from '../../json';
import { VERSION, VERSION_HEADER } from '../../version';
import type { Endpoint, EndpointInput, EndpointOutput } from '../contracts/endpoint';
import {
  ApiError,
  errorBody,
  isApiError,
  transportFailure,
  type TransportFailure,
} from '../errors';
import { done } from '../contracts/miniFields';

/** A JSON call may take this long in all. A transfer of bytes may be silent for this long. */
export const TIMEOUT_MS = 30 * SECOND;

/** Once a session has sent this, its token reaches no workspace without it. */
export const KEY_PROOF_HEADER = 'glassine-key-proof';

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** Resolves with any status, and rejects only when no whole answer came. */
export interface Transport {
  text(request: HttpRequest): Promise<{ status: number; body: string }>;
  bytes(request: HttpRequest): Promise<{ status: number; body: Bytes }>;
  /** Whether the device has a network. Without this, a call that gets no answer is `offline`. */
  isOnline?(): boolean;
}

interface CallOptions {
  signal?: AbortSignal;
  /**
   * A create whose id is taken has arrived before, and counts as done. This then runs, to bring
   * what the earlier call made up to date with what the form holds now.
   */
  ifTaken?(): unknown;
}

type Input<E extends Endpoint> = EndpointInput<E> & CallOptions;
type Arguments<E extends Endpoint> = object extends Input<E> ? [Input<E>?] : [Input<E>];

export interface Api {
  readonly baseUrl: string;
  call<E extends Endpoint>(endpoint: E, ...input: Arguments<E>): Promise<EndpointOutput<E>>;
  download<E extends Endpoint>(endpoint: E, input: Input<E> & { range?: Span }): Promise<Bytes>;
  /** With `headers`, for transfers and event streams that the platform sends itself. */
  url<E extends Endpoint>(endpoint: E, input: Omit<EndpointInput<E>, 'body'>): string;
  headers(): Record<string, string>;
  /** The error for such a transfer that got no answer. */
  noAnswer(): ApiError;
  /** Another client, which differs only in these. */
  with(changes: Partial<ApiOptions>): Api;
}

export interface ApiOptions {
  baseUrl: string;
  transport: Transport;
  /** The bearer token of the session or the visitor. */
  token?: () => string | null | undefined;
  keyProof?: string;
  onRefusal?: (error: ApiError) => void;
}

interface AnyInput extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  range?: Span;
}

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const isWebPage = (text: string): boolean =>
  /^\s*<(!doctype|\?xml|html|head|meta|script|body|title|h1>|!-- )/i.test(text);

/** What an answer that is not ours says about whoever sent it: a proxy, a firewall or a hotel. */
function failureOf(status: number): TransportFailure {
  if (status < 400 || status === 511) return 'intercepted';
  if (status >= 500 || status === 404 || status === 408) return 'unavailable';
  if (status === 413) return 'proxy_limit';
  return status === 429 ? 'busy' : 'blocked';
}

function refusalFrom(status: number, text: string): ApiError {
  const { data } = errorBody.safeParse(parseJson(text));
  if (!data) return transportFailure(failureOf(status));
  return new ApiError(status, data.code, data.message, data.retryAfterSeconds);
}

/** Each of these is how Zod reports a well-formed value that is outside the set that we know. */
const UNKNOWN_VALUE_ISSUES = ['invalid_value', 'too_big'];

/** Checks a reply against its contract, and throws the `ApiError` that it amounts to otherwise. */
export function readReply<E extends Endpoint>(
  endpoint: E,
  reply: { status: number; body: string },
): EndpointOutput<E> {
  if (reply.status >= 300) throw refusalFrom(reply.status, reply.body);
  const parsed = endpoint.response?.safeParse(parseJson(reply.body));
  if (parsed?.success) return parsed.data as EndpointOutput<E>;
  if (parsed?.error.issues.every(({ code }) => UNKNOWN_VALUE_ISSUES.includes(code))) {
    throw new NewerFormatError('reply', parsed.error);
  }
  throw transportFailure(isWebPage(reply.body) ? 'intercepted' : 'bad_reply');
}

function readBytes({ status, body }: { status: number; body: Bytes }): Bytes {
  if (status >= 300) throw refusalFrom(status, bytesToText(body));
  // A random nonce could spell a tag, but ciphertext is never printable throughout.
  const start = String.fromCharCode(...body.subarray(0, 40));
  if (isWebPage(start) && /^[\s -~]+$/.test(start)) throw transportFailure('intercepted');
  return body;
}

export function createApi(options: ApiOptions): Api {
  const { baseUrl, transport, token, keyProof, onRefusal } = options;

  function headers(): Record<string, string> {
    const bearer = token?.();
    return {
      [VERSION_HEADER]: VERSION,
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(keyProof && { [KEY_PROOF_HEADER]: keyProof }),
    };
  }

  function toRequest(endpoint: Endpoint, input: AnyInput): HttpRequest {
    const { body, range, signal } = input;
    const url = baseUrl + pathOf(endpoint, input);
    const request: HttpRequest = { method: endpoint.method, url, headers: headers(), signal };
    if (range) request.headers.range = `bytes=${range.start}-${range.end - 1}`;
    if (body !== undefined) {
      request.headers['content-type'] = 'application/json';
      request.body = JSON.stringify(body);
    }
    return request;
  }

  const noAnswer = (): ApiError =>
    transportFailure(transport.isOnline?.() ? 'unreachable' : 'offline');

  async function send<Reply, Value>(
    request: HttpRequest,
    exchange: (request: HttpRequest) => Promise<Reply>,
    read: (reply: Reply) => Value,
  ): Promise<Value> {
    try {
      const reply = await exchange(request).catch((cause: unknown) => {
        if (request.signal?.aborted || cause instanceof ApiError) throw cause;
        // Only its words, since the transport's own error holds the request's token.
        throw Object.assign(noAnswer(), { cause: String(cause) });
      });
      return read(reply);
    } catch (error) {
      if (error instanceof ApiError && !request.signal?.aborted) onRefusal?.(error);
      throw error;
    }
  }

  async function call<E extends Endpoint>(
    endpoint: E,
    input: AnyInput,
  ): Promise<EndpointOutput<E>> {
    try {
      return await send(toRequest(endpoint, input), transport.text, (reply) =>
        readReply(endpoint, reply),
      );
    } catch (error) {
      if (!isApiError(error, 'id_taken') || endpoint.response !== done) throw error;
      await input.ifTaken?.();
      return {} as EndpointOutput<E>;
    }
  }

  return {
    baseUrl,
    headers,
    noAnswer,
    with: (changes) => createApi({ ...options, ...changes }),
    url: (endpoint, input) => baseUrl + pathOf(endpoint, input as AnyInput),
    call: (endpoint, ...[input]) => call(endpoint, (input ?? {}) as AnyInput),
    download: (endpoint, input) =>
      send(toRequest(endpoint, input as AnyInput), transport.bytes, readBytes),
  };
}

import { bytesToText, type Bytes } from '../../bytes';
import { SECOND } from '../../clock';
import type { Span } from '../../crypto/contentSizes';
import { parseJson } from '../../json';
import type { Endpoint, EndpointInput, EndpointOutput } from '../contracts/endpoint';
import { ApiError, errorBody, offline } from '../errors';
import { done } from '../contracts/miniFields';

/** A JSON call may take this long in all. A transfer of bytes may be silent for this long. */
export const TIMEOUT_MS = 30 * SECOND;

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
}

type Input<E extends Endpoint> = EndpointInput<E> & { signal?: AbortSignal };
type Arguments<E extends Endpoint> = object extends Input<E> ? [Input<E>?] : [Input<E>];

export interface Api {
  readonly baseUrl: string;
  call<E extends Endpoint>(endpoint: E, ...input: Arguments<E>): Promise<EndpointOutput<E>>;
  download<E extends Endpoint>(endpoint: E, input: Input<E> & { range?: Span }): Promise<Bytes>;
  /** With `headers`, for transfers and event streams that the platform sends itself. */
  url<E extends Endpoint>(endpoint: E, input: Omit<EndpointInput<E>, 'body'>): string;
  headers(): Record<string, string>;
}

export interface ApiOptions {
  baseUrl: string;
  transport: Transport;
  /** The bearer token of the session or the visitor. */
  token?: () => string | null | undefined;
  onRefusal?: (error: ApiError) => void;
}

interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  signal?: AbortSignal;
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

/** An answer that is not ours, such as a hotel's login page, means that we were not reached. */
export function refusalFrom(status: number, text: string): ApiError {
  const { data } = errorBody.safeParse(parseJson(text));
  return data ? new ApiError(status, data.code, data.message, data.retryAfterSeconds) : offline();
}

/** Checks a reply against its contract, and throws the `ApiError` that it amounts to otherwise. */
export function readReply<E extends Endpoint>(
  endpoint: E,
  reply: { status: number; body: string },
): EndpointOutput<E> {
  if (reply.status >= 300) {
    const refusal = refusalFrom(reply.status, reply.body);
    // A fresh id is taken only if a browser sent the call twice over a dropped connection.
    if (refusal.code === 'id_taken' && endpoint.response === done) return {} as EndpointOutput<E>;
    throw refusal;
  }
  const parsed = endpoint.response?.safeParse(parseJson(reply.body));
  if (!parsed?.success) throw offline();
  return parsed.data as EndpointOutput<E>;
}

export function createApi({ baseUrl, transport, token, onRefusal }: ApiOptions): Api {
  function headers(): Record<string, string> {
    const bearer = token?.();
    return bearer ? { authorization: `Bearer ${bearer}` } : {};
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

  async function send<T>(request: HttpRequest, exchange: () => Promise<T>): Promise<T> {
    try {
      return await exchange();
    } catch (cause) {
      if (request.signal?.aborted) throw cause;
      const error = cause instanceof ApiError ? cause : offline();
      onRefusal?.(error);
      throw error;
    }
  }

  return {
    baseUrl,
    headers,
    url: (endpoint, input) => baseUrl + pathOf(endpoint, input as AnyInput),
    call(endpoint, ...[input]) {
      const request = toRequest(endpoint, (input ?? {}) as AnyInput);
      return send(request, async () => readReply(endpoint, await transport.text(request)));
    },
    download(endpoint, input) {
      const request = toRequest(endpoint, input as AnyInput);
      return send(request, async () => {
        const { status, body } = await transport.bytes(request);
        if (status >= 300) throw refusalFrom(status, bytesToText(body));
        return body;
      });
    },
  };
}

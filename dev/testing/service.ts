import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import {
  createApi,
  type Api,
  type HttpRequest,
  type Transport,
} from '@glassine/core/api/transport/client';
import type { Mailbox } from '../standIns/memoryMail';

/**
 * A running Glassine, seen from outside. Helpers that ask for no more than this serve the tests,
 * the seed, the bench and the production build alike.
 */
export interface Service {
  url: string;
  databaseUrl: string;
  mail: Mailbox;
  /** The caller's IP address, as a proxy would report it. */
  forwardedFor?: string;
}

function throughProxy(ip: string): Transport {
  const forwarded = (request: HttpRequest): HttpRequest => ({
    ...request,
    headers: { ...request.headers, 'x-forwarded-for': ip },
  });
  return {
    text: (request) => axiosTransport.text(forwarded(request)),
    bytes: (request) => axiosTransport.bytes(forwarded(request)),
  };
}

export function apiFor(
  { url, forwardedFor }: Pick<Service, 'url' | 'forwardedFor'>,
  token?: string,
): Api {
  const transport = forwardedFor ? throughProxy(forwardedFor) : axiosTransport;
  return createApi({ baseUrl: url, transport, token: () => token });
}

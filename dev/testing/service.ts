import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import { createApi, type Api } from '@glassine/core/api/transport/client';
import type { Mailbox } from '../standIns/memoryMail';

/**
 * A running Glassine, seen from outside. Helpers that ask for no more than this serve the tests,
 * the seed, the bench and the production build alike.
 */
export interface Service {
  url: string;
  databaseUrl: string;
  mail: Mailbox;
}

export function apiFor({ url }: Pick<Service, 'url'>, token?: string): Api {
  return createApi({ baseUrl: url, transport: axiosTransport, token: () => token });
}

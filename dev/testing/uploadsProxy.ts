import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const MIDWAY_BYTES = 1024 * 1024;
const SLOW_BYTES_PER_MS = 12_000;

/** What the proxy says by itself, without asking the server. */
interface OwnAnswer {
  status: number;
  body: string;
}

const LOGIN_PAGE: OwnAnswer = { status: 200, body: '<h1>Welcome to Hotel Wi-Fi</h1>' };

/** A function runs once the request is part-way through, and the request then carries on. */
export type Fault =
  'freeze' | 'reset' | 'slow' | 'lose reply' | 'login page' | OwnAnswer | (() => unknown);

export interface FaultyProxy {
  url: string;
  upstream: string;
  /** Every request so far, with ids left out: "PUT /files/:id/parts/2". */
  requests: string[];
  faultFor(request: string): Fault | false | undefined;
  close(): void;
}

async function* spoiled(incoming: IncomingMessage, fault?: Fault | false): AsyncGenerator<Buffer> {
  const midway = Math.min(MIDWAY_BYTES, Number(incoming.headers['content-length']));
  let passed = 0;
  for await (const chunk of incoming as AsyncIterable<Buffer>) {
    if (passed < midway && (passed += chunk.length) >= midway) {
      if (fault === 'freeze') await once(incoming.socket, 'close');
      if (fault === 'reset') incoming.socket.resetAndDestroy();
      if (typeof fault === 'function') await fault();
    }
    if (fault === 'slow') await sleep(chunk.length / SLOW_BYTES_PER_MS);
    yield chunk;
  }
}

/** Stands between a client and a server on loopback, and does to requests what bad networks do. */
export async function startFaultyProxy(upstream: string): Promise<FaultyProxy> {
  async function relay(incoming: IncomingMessage, outgoing: ServerResponse): Promise<unknown> {
    const { method, url = '', headers } = incoming;
    const line = `${method} ${url.replace(/[\da-f-]{36}/, ':id')}`;
    proxy.requests.push(line);
    const fault = proxy.faultFor(line);
    if (fault === 'login page' || typeof fault === 'object') {
      const { status, body } = fault === 'login page' ? LOGIN_PAGE : fault;
      await once(incoming.resume(), 'end');
      return outgoing.writeHead(status, { 'content-type': 'text/html' }).end(body);
    }
    const forwarded = request(proxy.upstream + url, { method, headers, agent: false });
    const [[reply]] = await Promise.all([
      once(forwarded, 'response') as Promise<[IncomingMessage]>,
      pipeline(spoiled(incoming, fault), forwarded),
    ]);
    if (fault === 'lose reply') throw new Error('Lost on the way back');
    return pipeline(reply, outgoing.writeHead(Number(reply.statusCode), reply.headers));
  }

  const server = createServer((incoming, outgoing) => {
    relay(incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy: FaultyProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    upstream,
    requests: [],
    faultFor: () => false,
    close: () => server.close().closeAllConnections(),
  };
  return proxy;
}

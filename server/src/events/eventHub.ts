import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveEvent } from '@glassine/core/api/contracts/events';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CHANNEL, type Topic } from './publish';

const GAP = Symbol('gap');
const RECONNECT_MS = 500;

interface Listener {
  onEvent: (event: LiveEvent) => void;
  /** Events may have been missed, or the server is closing. */
  onGap: () => void;
}

export interface EventHub {
  /** Returns the function that unsubscribes. */
  subscribe(topics: Topic[], listener: Listener): () => void;
  close(): Promise<void>;
}

/** One `LISTEN` connection feeds all of this process's event streams. */
export async function openEventHub(pool: pg.Pool, log: FastifyBaseLogger): Promise<EventHub> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client({ ...pool.options, keepAlive: true });
    client.on('error', (error) => log.warn({ err: error }, 'event connection lost'));
    client.on('notification', ({ payload = '' }) => {
      const { topic, event } = JSON.parse(payload) as { topic: Topic; event: LiveEvent };
      emitter.emit(topic, event);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  }

  async function stayConnected(first: pg.Client): Promise<void> {
    for (let client: pg.Client | null = first; ;) {
      if (client) await once(client, 'end', { signal: closing.signal }).catch(() => client?.end());
      if (closing.signal.aborted) return;
      await sleep(RECONNECT_MS);
      client = await listen().catch(() => null);
      if (client) emitter.emit(GAP);
    }
  }

  const connected = stayConnected(await listen());

  return {
    subscribe(topics, { onEvent, onGap }) {
      for (const topic of topics) emitter.on(topic, onEvent);
      emitter.on(GAP, onGap);
      return () => {
        for (const topic of topics) emitter.off(topic, onEvent);
        emitter.off(GAP, onGap);
      };
    },
    async close() {
      closing.abort();
      emitter.emit(GAP);
      await connected;
    },
  };
}

// Labels hold only names from the code, never an id or an address.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@glassine/core/clock';
import type pg from 'pg';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { ObjectStore } from '../adapters/objects/objectStore';
import type { PushSender, PushSenders } from '../adapters/push/pushSender';
import type { Server } from '../buildServer';
import type { Adapters } from '../context';

const BUCKETS = [0.005, 0.025, 0.1, 0.5, 2.5, 10, 60];
const QUERY_PATIENCE_MS = 5 * SECOND;

/** Read from the database at each scrape, so every server gives the same. Other columns are labels. */
const QUERIED = [
  {
    name: 'glassine_jobs_queued',
    help: 'Jobs in the queue',
    labelNames: ['task', 'state'],
    query: `select task_identifier as task, count(*) as value, case
      when locked_at is not null then 'running' when attempts >= max_attempts then 'given_up'
      when attempts > 0 then 'retrying' when run_at <= now() then 'due' else 'later' end as state
      from graphile_worker.jobs group by task, state`,
  },
  {
    name: 'glassine_store_damaged_objects',
    help: 'Objects that were lost, altered or unreadable when they were last read',
    labelNames: [],
    query: 'select count(*) as value from file_objects where damage is not null and committed',
  },
  {
    name: 'glassine_store_unchecked_seconds',
    help: 'The longest that any object has gone without being scrubbed',
    labelNames: [],
    query: `select extract(epoch from now() - greatest(checked_at, created_at)) as value
      from file_objects where committed order by checked_at limit 1`,
  },
];

type Timer = <Result>(
  labels: Record<string, string>,
  call: () => Promise<Result>,
  outcomeOf?: (result: Result) => string,
) => Promise<Result>;

export class Metrics {
  readonly #registry = new Registry();
  readonly #address: { host: string; port: number };

  constructor(host: string, port: number) {
    this.#address = { host, port };
    collectDefaultMetrics({ register: this.#registry });
  }

  /** The same adapters, with their calls timed. */
  timed(adapters: Adapters): Adapters {
    const mailing = this.#timer('mail', 'Mail handed to the mail server', []);
    return {
      ...adapters,
      objects: this.#timedStore(adapters.objects),
      push: this.#timedPushes(adapters.push),
      mail: { send: (mail) => mailing({}, () => adapters.mail.send(mail)) },
    };
  }

  /** On a port of its own, so that the proxy never leads to it. */
  async serve(server: Server, pool: pg.Pool): Promise<void> {
    this.#watchServer(server);
    this.#watchPool(pool);
    for (const gauge of QUERIED) this.#watchQuery(pool, gauge);
    const listener = createServer(({ url }, reply) => {
      if (url !== '/metrics') return void reply.writeHead(404).end();
      reply.setHeader('content-type', this.#registry.contentType);
      void this.#registry.metrics().then((text) => reply.end(text));
    });
    server.app.addHook('onClose', async () => listener.close().closeAllConnections());
    await once(listener.listen(this.#address), 'listening');
  }

  #watchServer({ app, worker }: Server): void {
    const requests = this.#histogram('request', 'Requests answered', ['method', 'route', 'status']);
    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
      const route = routeOptions.url ?? 'none';
      requests.observe({ method, route, status: statusCode }, elapsedTime / SECOND);
      done();
    });

    const runs = new Counter({
      name: 'glassine_job_runs_total',
      help: 'Runs of jobs by this server',
      labelNames: ['task', 'outcome'],
      registers: [this.#registry],
    });
    worker.events.on('job:complete', ({ job, error }) =>
      runs.inc({ task: job.task_identifier, outcome: error ? 'failed' : 'ok' }),
    );
  }

  #histogram(subject: string, help: string, labelNames: string[]): Histogram {
    const name = `glassine_${subject}_duration_seconds`;
    return new Histogram({ name, help, labelNames, buckets: BUCKETS, registers: [this.#registry] });
  }

  #timer(subject: string, help: string, labelNames: string[]): Timer {
    const histogram = this.#histogram(subject, help, [...labelNames, 'outcome']);
    return async (labels, call, outcomeOf) => {
      const stop = histogram.startTimer(labels);
      let outcome = 'failed';
      try {
        const result = await call();
        outcome = outcomeOf?.(result) ?? 'ok';
        return result;
      } finally {
        stop({ outcome });
      }
    };
  }

  #timedStore(store: ObjectStore): ObjectStore {
    const time = this.#timer('store', 'Calls to the object store', ['call']);
    return {
      ...store,
      put: (...object) => time({ call: 'put' }, () => store.put(...object)),
      get: (key, range) => time({ call: 'get' }, () => store.get(key, range)),
      delete: (keys) => time({ call: 'delete' }, () => store.delete(keys)),
    };
  }

  #timedPushes(senders: PushSenders): PushSenders {
    const time = this.#timer('push', 'Pushes handed to their service', ['platform']);
    const timed = <Sender extends PushSender>(platform: string, sender: Sender): Sender => ({
      ...sender,
      send: (...push) =>
        time(
          { platform },
          () => sender.send(...push),
          ({ status }) => status,
        ),
    });
    const { web, apns, fcm } = senders;
    return {
      web: timed('web', web),
      apns: apns && timed('apns', apns),
      fcm: fcm && timed('fcm', fcm),
    };
  }

  #watchPool(pool: pg.Pool): void {
    new Gauge({
      name: 'glassine_pool_connections',
      help: 'Database connections in use and idle, and queries waiting for one',
      labelNames: ['state'],
      registers: [this.#registry],
      collect() {
        this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
        this.set({ state: 'idle' }, pool.idleCount);
        this.set({ state: 'waiting' }, pool.waitingCount);
      },
    });
  }

  #watchQuery(pool: pg.Pool, { query, ...gauge }: (typeof QUERIED)[number]): void {
    new Gauge({
      ...gauge,
      registers: [this.#registry],
      async collect() {
        // The other metrics matter most when the database is down or its pool is full.
        const rows = await Promise.race([
          pool.query<Record<string, string>>(query).then(
            (result) => result.rows,
            () => null,
          ),
          sleep(QUERY_PATIENCE_MS, null, { ref: false }),
        ]);
        this.reset();
        for (const { value, ...labels } of rows ?? [{ value: 'NaN' }])
          this.set(labels, Number(value));
      },
    });
  }
}

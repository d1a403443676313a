import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../../dev/run/ports';
import { addPushDevice, arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { startTestServer } from '../../../dev/testing/server';
import { buildServer } from '../buildServer';
import { Metrics } from './metrics';

const base = await startTestServer();
afterAll(() => base.close());

test('metrics cover requests, the pool, jobs, pushes, mail and the store, and name nobody', async () => {
  await base.worker.stop();
  base.worker.stop = async () => {};
  const port = await freePort();
  const metrics = new Metrics('127.0.0.1', port);
  const { settings, log } = base.ctx;
  const adapters = metrics.timed({ ...base.ctx, database: base.pool });
  const server = await buildServer(adapters, settings, log, []);
  await metrics.serve(server, base.pool);
  const service = { ...base, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
  const scrape = async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text();

  const { owner, url, photos } = await publishShoot(service, 1);
  await addPushDevice(owner);
  await (await arriveAs(service, url, 'Ana')).heart(photos[0]);
  await base.pool.query(`update file_objects set damage = 'altered' where rendition = 'original'`);
  await base.pool.query(
    `select graphile_worker.add_job('scrubObjects', run_at => now() + '1 day')`,
  );
  await expect.poll(scrape).toMatch(/^glassine_job_runs_total\{task="deliverPush",outcome="ok"\}/m);

  const text = await scrape();
  await server.app.close();
  const expected = [
    'request_duration_seconds_count{method="PUT",route="/galleries/:id/published",status="200"} 1',
    'pool_connections{state="waiting"} 0',
    'jobs_queued{task="scrubObjects",state="later"} 1',
    'push_duration_seconds_count{platform="fcm",outcome="sent"} 1',
    'mail_duration_seconds_count{outcome="ok"} 1',
    'store_duration_seconds_count{call="put",outcome="ok"} 3',
    'store_damaged_objects 1',
  ];
  expect(expected.filter((line) => !text.includes(`\nglassine_${line}\n`))).toEqual([]);
  expect(text).not.toMatch(/@|[\da-f]{8}-[\da-f]{4}-/);
});

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { createProxyServer } from 'http-proxy-3';
import { query } from '../../dev/run/databases';
import { arriveAs } from '../../dev/testing/activity';
import { newStudio } from '../../dev/testing/sharingStudio';
import { readBack, uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { checkStorage, sharedStore, test } from './fixtures';

const startTwo = (deployment) => Promise.all([deployment.startServer(), deployment.startServer()]);

test('parts sent to either of two servers make one file', async ({ deploy }) => {
  const deployment = await deploy(await sharedStore());
  const servers = await startTwo(deployment);
  const proxy = createProxyServer();
  const partsAt = [];
  const balancer = createServer((request, response) => {
    const part = /\/parts\/(\d+)/.exec(request.url)?.[1];
    if (part) partsAt[part - 1] = part % 2;
    proxy.web(request, response, { target: servers[(part ?? 0) % 2].url });
  }).unref();
  await once(balancer.listen(0, '127.0.0.1'), 'listening');

  const open = await newStudio({
    ...servers[0],
    url: `http://127.0.0.1:${balancer.address().port}`,
  });
  const bytes = randomBytes(40e6);
  const [film] = await uploadFiles(open, [{ name: 'film.mov', bytes }]);
  expect(partsAt).toEqual([1, 0, 1]);
  expect((await readBack(open, film)).equals(bytes)).toBe(true);
  expect(await checkStorage(deployment)).toBe('Files: 1. Objects: 3. Differences: 0.\n');
  balancer.close();
});

test('a heart on one server reaches an owner on the other', async ({ deploy, page }) => {
  const [first, second] = await startTwo(await deploy(await sharedStore()));
  const { owner, url, photos, gallery } = await publishPhotos(first);
  await openApp(page, owner, '/home');
  await expect(page.getByText(gallery.title)).toBeVisible();
  await (await arriveAs(second, url, 'Ana')).heart(photos[0]);
  await expect(page.getByText('1 new', { exact: true })).toBeVisible();

  // The owner's open event stream must not hold up a shutdown.
  expect(await first.stop('SIGTERM')).toBe(0);
});

test('two servers run the nightly purge once between them', async ({ deploy }) => {
  // At 03:00 UTC the next night's purge would rightly run too.
  const now = () => new Date().toISOString();
  await expect.poll(now, { timeout: 200_000 }).not.toMatch(/T(02:5[89]|03:00)/);
  const deployment = await deploy();
  const server = await deployment.startServer();
  const missANight = `update graphile_worker._private_known_crontabs
    set known_since = now() - interval '2 days', last_execution = null`;
  await expect
    .poll(async () => (await query(deployment.databaseUrl, missANight)).rowCount)
    .toBeGreaterThan(0);
  await server.stop();
  deployment.logLines.length = 0;

  const servers = await startTwo(deployment);
  const purges = () =>
    deployment.logLines.filter((line) => /"job":"purgeExpired".*"job done"/.test(line));
  await expect.poll(purges).not.toEqual([]);
  await expect
    .poll(
      async () =>
        (await query(deployment.databaseUrl, 'select from graphile_worker.jobs')).rowCount,
    )
    .toBe(0);
  await Promise.all(servers.map(({ stop }) => stop()));
  expect(purges()).toHaveLength(1);
});

import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { expect } from '@playwright/test';
import { drawPhoto } from '../../dev/testing/pictures';
import { deliverShoot } from '../support/delivery';
import { watchForFaults } from '../support/fixtures';
import { button, downloadBy, sha256, viewer } from '../support/portal';
import { test } from './fixtures';
import { RELEASE } from './releases';

test('the main job works on the production build, with real mail and the strict policy', async ({
  deploy,
  page,
  browser,
}) => {
  const deployment = await deploy();
  const server = await deployment.startServer();
  const client = await browser.newPage();
  const faults = [];
  for (const each of [page, client]) watchForFaults(each.context(), faults);

  const photo = { name: 'DSC_4101.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto(1) };
  const { url } = await deliverShoot(page, server, {
    folder: 'Day 1',
    title: 'Dolomites',
    files: [photo],
  });
  await client.goto(url);
  await button(client, `Open ${photo.name}`).click();
  const download = await downloadBy(button(viewer(client), 'Download original'));
  expect([download.name, sha256(download.bytes)]).toEqual([photo.name, sha256(photo.buffer)]);
  expect(faults).toEqual([]);

  const { pathname, hash } = new URL(url);
  const code = server.mail.codeFor(server.mail.received.at(-1).to);
  const logs = deployment.logLines.join('\n');
  expect(logs).toMatch(/"reqId":"[\w-]{36}"/);
  for (const secret of [pathname, hash.slice(1), `"${code}"`, 'Bearer'])
    expect(logs).not.toContain(secret);
  await client.close();
});

test('production has nothing from dev/', async ({ deploy, page, request }) => {
  const { url } = await (await deploy()).startServer();
  expect((await page.goto(`${url}/dev/mail`)).status()).toBe(404);
  expect((await request.get(`${url}/dev/mail.json`)).status()).toBe(404);
  await page.goto(url);
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expect(button(page, /demo|Apple|Google/)).toHaveCount(0);
});

test('scripts are precompressed and cached for good, and pages are not', async ({
  deploy,
  request,
}) => {
  const { url } = await (await deploy()).startServer();
  for (const path of ['/', '/s/any']) {
    const page = await request.get(url + path);
    expect(page.headers()['cache-control']).toBe('no-cache');
    const script = await request.get(url + /<script[^>]* src="([^"]+)"/.exec(await page.text())[1]);
    expect(script.headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  }
});

test('the universal-link files name the phone apps', async ({ deploy, request }) => {
  const deployment = await deploy({ APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_SHA256: 'ab:cd' });
  const { url } = await deployment.startServer();
  const read = async (name) => (await request.get(`${url}/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'TEAM123456.app.glassine',
  ]);
  expect((await read('assetlinks.json'))[0].target.sha256_cert_fingerprints).toEqual(['AB:CD']);
});

test('a server whose settings are missing or do not work names them and stops', async ({
  deploy,
}) => {
  function refusalOf(env) {
    const options = { cwd: tmpdir(), env, encoding: 'utf8', timeout: 60_000 } as const;
    const { status, stderr } = spawnSync(
      process.execPath,
      [`${RELEASE}/server/dist/main.js`],
      options,
    );
    expect(status).toBe(1);
    return stderr;
  }

  const working = { ...(await deploy()).variables, PUBLIC_URL: 'http://localhost', PORT: '0' };
  expect(refusalOf({})).toMatch(/DATABASE_URL.*SERVER_SECRET.*SMTP_URL/s);
  expect(refusalOf({ ...working, DATABASE_URL: `${working.DATABASE_URL}x` })).toMatch(
    /DATABASE_URL: .*does not exist/,
  );
  expect(refusalOf({ ...working, OBJECTS_DIR: process.execPath })).toContain('OBJECTS_DIR');
});

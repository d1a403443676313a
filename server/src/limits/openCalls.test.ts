import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { followOwnPicks, sendClientActions } from '@glassine/core/api/contracts/clientActions';
import { deviceEvents } from '@glassine/core/api/contracts/workspaces';
import { afterAll, afterEach, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visitorApi } from '../../../dev/testing/sharing';
import { routes } from '../areas';
import { withRawBody } from '../uploads/rawBody';
import {
  BODY_BYTES_AT_ONCE,
  BODY_BYTES_PER_VISITOR,
  holdStream,
  STREAMS_PER_LINK_AND_ADDRESS,
  STREAMS_PER_TOKEN,
} from './openCalls';

const server = await startTestServer();
server.ctx.settings.trustedProxies = 1;
afterAll(() => server.close());
const shoot = await publishShoot(server);

const calls = [];
const hangUp = () => calls.splice(0).forEach((call) => call.destroy());
afterEach(hangUp);

/** Sends the headers and nothing more, and gives the status if the server answers all the same. */
function begin({ method, path }, headers, bodyBytes) {
  const ofBody = bodyBytes && { 'content-type': 'application/json', 'content-length': bodyBytes };
  const url = server.url + path.replace(/:\w+/g, randomUUID());
  const call = request(url, { method, agent: false, headers: { ...headers, ...ofBody } });
  calls.push(call);
  call.flushHeaders();
  return once(call, 'response').then(
    ([reply]) => reply.statusCode,
    () => 'cut',
  );
}

const times = (length, make) => Array.from({ length }, make);

test('every link route refuses a stranger before it has their body', async () => {
  const withBodies = routes
    .map(({ endpoint }) => endpoint)
    .filter(({ access, method }) => access === 'link' && method !== 'GET');
  expect(withBodies).toContain(sendClientActions);
  for (const endpoint of withBodies)
    expect(await begin(endpoint, {}, 1000), endpoint.path).toBe(404);
});

test('a large body is refused to someone who has the link but not its passcode', async () => {
  const { url } = await shareItems(shoot.open, shoot.photos, { passcode: 'tulip' });
  expect(await begin(sendClientActions, visitorApi(server, url).headers(), 1e6)).toBe(401);
});

test('a guest’s silent posts stop their own, and no selection from their Wi-Fi', async () => {
  const [ana, ben] = [
    await arriveAs(server, shoot.url, 'Ana'),
    await arriveAs(server, shoot.url, 'Ben'),
  ];
  const refused = [];
  times(BODY_BYTES_AT_ONCE / 2e6, () =>
    begin(sendClientActions, ana.api.headers(), 2e6).then((status) => refused.push(status)),
  );
  await expect
    .poll(() => refused)
    .toEqual(times((BODY_BYTES_AT_ONCE - BODY_BYTES_PER_VISITOR) / 2e6, () => 429));
  expect(await ben.select(times(1000, () => shoot.photos[0]))).toEqual([]);
});

test('a network’s unfinished posts are capped, and hold up no heart, nor a selection from elsewhere', async () => {
  const ben = await arriveAs(server, shoot.url, 'Ben');
  const guests = await Promise.all(
    times(BODY_BYTES_AT_ONCE / 2e6 + 1, () => arriveAs(server, shoot.url, 'Ana')),
  );
  const posts = guests.map(({ api }) => begin(sendClientActions, api.headers(), 2e6));
  expect(await Promise.race(posts)).toBe(429);
  expect(await ben.heart(shoot.photos[0])).toEqual([]);
  const atHome = await arriveAs({ ...server, forwardedFor: '203.0.113.9' }, shoot.url, 'Cleo');
  expect(await atHome.select(times(1000, () => shoot.photos[0]))).toEqual([]);

  hangUp();
  await expect.poll(() => ben.select(times(1000, () => shoot.photos[0]))).toEqual([]);
});

test('parts that have yet to end hold a gigabyte for one sender, and four for a link', async () => {
  const [chunk, linkId] = [Buffer.alloc(1e7), randomUUID()];
  const ending = new AbortController();
  const headers = { 'content-type': 'application/octet-stream', 'content-length': 1e9 };
  const sendGigabyte = (id) =>
    new Promise((resolve) => {
      const raw = Readable.from(Array(100).fill(chunk));
      withRawBody(server.ctx.db, { raw, headers }, { id, linkId }, async (body) => {
        await finished(body.take(1e9).resume());
        resolve('held');
        await once(ending.signal, 'abort');
      }).catch(({ status }) => resolve(status));
    });
  const outcomes = [];
  for (const id of 'aabcde') outcomes.push(await sendGigabyte(id));
  expect(outcomes).toEqual(['held', 429, 'held', 'held', 'held', 429]);
  ending.abort();
  await expect.poll(() => sendGigabyte('a')).toBe('held');
});

test('a device or a visitor has only so many streams, and gets one back when it ends', async () => {
  const [ana, ben] = [
    await arriveAs(server, shoot.url, 'Ana'),
    await arriveAs(server, shoot.url, 'Ben'),
  ];
  for (const [endpoint, { api }] of [
    [deviceEvents, shoot.owner],
    [followOwnPicks, ana],
  ]) {
    const listen = () => begin(endpoint, api.headers());
    expect(new Set(await Promise.all(times(STREAMS_PER_TOKEN, listen)))).toEqual(new Set([200]));
    expect(await listen()).toBe(429);
    expect(await begin(followOwnPicks, ben.api.headers())).toBe(200);
    hangUp();
    await expect.poll(listen).toBe(200);
  }
});

test('2,000 guests on one Wi-Fi can have two tabs each, and no one address can fill a link', () => {
  const linkId = randomUUID();
  const guests = times(2000, () => `${linkId}.access.${randomUUID()}`);
  const releases = [...guests, ...guests].map((token) => holdStream(token, '192.0.2.1'));
  expect(releases).toHaveLength(STREAMS_PER_LINK_AND_ADDRESS);
  expect(() => holdStream(guests[0], '192.0.2.1')).toThrow('Too much');
  holdStream(guests[0], '192.0.2.2')();
  releases.forEach((release) => release());
});

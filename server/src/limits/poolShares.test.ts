import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { CALLS_PER_BROWSER } from './openCalls';
import { TRANSACTIONS_AT_ONCE } from './poolShares';

const server = await startTestServer();
afterAll(() => server.close());
// An earlier test's job would join the queue for the lock.
beforeEach(() => server.jobsDone());

/** Counts the queue behind one connection, since calls also wait briefly for each other. */
async function waitingFor(holder) {
  const { rowCount } = await server.pool.query(
    `with recursive queue(pid) as (
       select $1::int
       union
       select waiter.pid from pg_stat_activity waiter, queue
       where datname = current_database() and queue.pid = any(pg_blocking_pids(waiter.pid))
     )
     select from queue where pid <> $1`,
    [holder.processID],
  );
  return rowCount;
}

test('a crowd that waits for one lock holds three connections, and another studio carries on', async () => {
  const [busy, neighbour] = [await newStudio(server), await newStudio(server)];
  const { id, url } = await requestFiles(busy, 'Guests’ photos');
  const guests = await Promise.all(
    Array.from({ length: 30 }, () => openDrop(server, url, 'Guest')),
  );

  const holder = await server.pool.connect();
  await holder.query('begin');
  await holder.query('select from file_requests where id = $1 for no key update', [id]);
  const sending = guests.map(({ send }) => send([{ name: 'a.jpg', bytes: new Uint8Array(9) }]));
  try {
    await expect.poll(() => waitingFor(holder)).toBe(TRANSACTIONS_AT_ONCE);
    const [photo] = await addFiles(neighbour, ['b.jpg']);
    const link = await visit(server, (await shareItems(neighbour, [photo.id])).url);
    expect(await readText(link, photo, 'thumbnail')).toBe('thumbnail of b.jpg');
    await addFiles(busy, ['c.jpg']);
    expect(await waitingFor(holder)).toBe(TRANSACTIONS_AT_ONCE);
  } finally {
    await holder.query('commit');
    holder.release();
  }
  await Promise.all(sending);
  expect(await rowsOf(busy, 'requests')).toMatchObject([{ receivedCount: 30 }]);
});

test('made-up secrets and tokens share their network’s four connections', async () => {
  const holder = await server.pool.connect();
  await holder.query('begin; lock table share_links, sessions');
  const secret = () => randomBytes(32).toString('hex');
  const calls = Array.from({ length: 60 }, (_, index) =>
    fetch(server.url + (index % 2 ? '/visit/sender' : '/pause'), {
      headers: { authorization: `Bearer ${randomUUID()}.${secret()}.${secret()}` },
    }).then(({ status }) => status),
  );
  let arrived = 0;
  server.app.server.on('request', () => arrived++);
  try {
    await expect.poll(async () => [arrived, await waitingFor(holder)]).toEqual([60, 4]);
  } finally {
    await holder.query('commit');
    holder.release();
  }
  expect(new Set(await Promise.all(calls))).toEqual(new Set([401, 404]));
});

test('a guest who queues too many calls is refused, and the next guest on their Wi-Fi is not', async () => {
  const { url } = await publishShoot(server, 1);
  const [troll, anna] = [await arriveAs(server, url, 'Troll'), await arriveAs(server, url, 'Anna')];
  const ask = async ({ api }) =>
    (await server.app.inject({ url: '/visit/sender', headers: api.headers() })).statusCode;
  const holder = await server.pool.connect();
  await holder.query('begin; lock table share_links');
  const statuses = [];
  const flood = Array.from({ length: CALLS_PER_BROWSER + 3 }, () =>
    ask(troll).then((status) => statuses.push(status)),
  );
  const ofAnna = ask(anna);
  try {
    await expect.poll(() => statuses).toEqual([429, 429, 429]);
  } finally {
    await holder.query('commit');
    holder.release();
  }
  await Promise.all(flood);
  expect([await ofAnna, await ask(troll)]).toEqual([200, 200]);
});

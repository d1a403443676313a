import { checkReadiness } from '@glassine/core/api/contracts/operations';
import { MINUTE } from '@glassine/core/clock';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../dev/testing/server';
import { apiFor } from '../../dev/testing/service';
import { publish } from './events/publish';
import { enqueue } from './jobs/job';
import { spend } from './limits/rateLimit';
import { sendLetter } from './mail/sendLetter';

const server = await startTestServer();
afterAll(() => server.close());

test('is ready once it can reach the database', async () => {
  expect(await apiFor(server).call(checkReadiness)).toEqual({});
});

test.each([
  ['/s/x%23secretInThePath', 404, 'not_found'],
  ['/s/%E0%A4secretInThePath', 400, 'invalid'],
])('answers %s with a code and a message, and does not log it', async (path, status, code) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
  expect(server.logLines.join()).not.toContain('secretInThePath');
});

test('runs a job only if its transaction commits', async () => {
  const letter = { to: 'a@example.com', heading: '<b>Hello</b>', paragraphs: [] };
  const abandoned = server.ctx.db.transaction(async (tx) => {
    await enqueue(tx, sendLetter, { ...letter, subject: 'abandoned' });
    throw new Error('rolled back');
  });
  await expect(abandoned).rejects.toThrow('rolled back');
  await enqueue(server.ctx.db, sendLetter, { ...letter, subject: 'kept' });
  await server.jobsDone();
  expect(server.mail.received.map(({ subject }) => subject)).toEqual(['kept']);
  expect(server.mail.received[0].html).toContain('&lt;b&gt;Hello&lt;/b&gt;');
});

test('a rate limit lets exactly its share through, then lapses', async () => {
  const limit = { name: 'test', most: 5, perMs: MINUTE };
  const tries = await Promise.allSettled(
    Array.from({ length: 12 }, () => spend(server.ctx, limit, 'a')),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  await expect(spend(server.ctx, limit, 'a')).rejects.toMatchObject({ status: 429 });
  server.clock.advance(MINUTE);
  await expect(spend(server.ctx, limit, 'a')).resolves.toBeUndefined();
});

test('events flow again after the database cuts the connection', async () => {
  const listener = { onEvent: vi.fn(), onGap: vi.fn() };
  server.ctx.events.subscribe(['user:1'], listener);
  await server.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query = 'listen glassine_events'`,
  );
  await vi.waitUntil(() => listener.onGap.mock.calls.length > 0, { timeout: 20_000 });
  await publish(server.ctx.db, 'user:2', { kind: 'theirs' });
  await publish(server.ctx.db, 'user:1', { kind: 'ours' });
  await vi.waitUntil(() => listener.onEvent.mock.calls.length > 0, { timeout: 20_000 });
  expect(listener.onEvent.mock.calls).toEqual([[{ kind: 'ours' }]]);
});

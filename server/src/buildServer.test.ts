import { unlockOnServer } from '@glassine/core/accounts/keys';
import { startEmailSignIn, verifyEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { checkReadiness } from '@glassine/core/api/contracts/operations';
import { MINUTE } from '@glassine/core/clock';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import { parseJson } from '@glassine/core/json';
import { VERSION } from '@glassine/core/version';
import { afterAll, expect, test, vi } from 'vitest';
import { anotherDevice, signUp } from '../../dev/testing/accounts';
import { startTestServer } from '../../dev/testing/server';
import { apiFor } from '../../dev/testing/service';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { routes } from './areas';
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

const NO_ID = '00000000-0000-4000-8000-000000000000';

async function codesFor(version) {
  const replies = routes.map(({ endpoint: { method, path } }) =>
    server.app.inject({
      method,
      url: path.replace(/:\w+/g, NO_ID),
      headers: version ? { 'glassine-version': version } : {},
    }),
  );
  return new Set((await Promise.all(replies)).map((reply) => parseJson(reply.body)?.code));
}

test('every route refuses an app that is too old, before it asks who is calling', async () => {
  expect(await codesFor('1.99.0')).toEqual(new Set(['app_too_old']));
});

test.each([VERSION, '10.0.0', undefined])('no route refuses the version %s', async (version) => {
  expect(await codesFor(version)).not.toContain('app_too_old');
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

const callWithoutVersion = ({ api }, method, url) =>
  server.app.inject({ method, url, headers: { authorization: api.headers().authorization } });

test.each([
  { name: '', kind: 'phone' },
  { name: 'Safari · Mac', kind: 'browser' },
])('a $kind app that sends no version is told to update, and can sign out', async (device) => {
  const app = await anotherDevice(server, await signUp(server), device);
  for (const { endpoint } of routes.filter(({ endpoint }) => endpoint.access === 'unlocked')) {
    const url = endpoint.path.replace(/:\w+/g, NO_ID);
    const reply = await callWithoutVersion(app, endpoint.method, url);
    expect(reply.json().message).toMatch(/^Update Glassine/);
  }
  expect((await callWithoutVersion(app, 'DELETE', '/auth/session')).statusCode).toBe(200);
});

test('a program that names neither a device nor a version is served', async () => {
  const { email, ...account } = await signUp(server);
  await apiFor(server).call(startEmailSignIn, { body: { email } });
  const body = { email, code: server.mail.codeFor(email) };
  const { token } = await apiFor(server).call(verifyEmailSignIn, { body });
  const program = { ...account, email, api: apiFor(server, token) };
  await unlockOnServer(program);
  expect((await callWithoutVersion(program, 'GET', '/workspaces')).statusCode).toBe(200);
});

test('a rate limit lets exactly its share through, then lapses', async () => {
  const limit = { name: 'test', most: 5, perMs: MINUTE };
  const tries = await Promise.allSettled(
    Array.from({ length: 12 }, () => spend(server.ctx, limit, 'a')),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  await expect(spend(server.ctx, limit, 'a')).rejects.toMatchObject({ status: 429 });
  server.clock.advance(MINUTE);
  await expect(spend(server.ctx, limit, 'a')).resolves.toBe(1);
});

test('events flow again after the database cuts the connection', async () => {
  const listener = { onEvent: vi.fn(), onGap: vi.fn() };
  server.ctx.events.subscribe(['user:1'], listener);
  await server.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query = 'listen glassine_events'`,
  );
  await expect.poll(() => listener.onGap).toHaveBeenCalled();
  await publish(server.ctx.db, 'user:2', { kind: 'theirs' });
  await publish(server.ctx.db, 'user:1', { kind: 'ours' });
  await expect.poll(() => listener.onEvent).toHaveBeenCalled();
  expect(listener.onEvent.mock.calls).toEqual([[{ kind: 'ours' }]]);
});

test('an object that was cut short or lost is reported at once', async () => {
  const open = await newStudio(server);
  const [file] = await uploadFiles(open, [{ name: 'a.bin', bytes: new Uint8Array(1000) }]);
  const [[key, bytes]] = server.objects.held;
  const read = () => readWhole(openLibraryFile(open.account, file));
  server.expectErrors('damaged object', 'LostObjectError');

  server.objects.held.set(key, bytes.subarray(0, 500));
  await expect(read()).rejects.toMatchObject({ code: 'damaged' });
  server.objects.held.delete(key);
  await expect(read()).rejects.toMatchObject({ code: 'damaged' });
  expect(server.logLines.join()).toContain(key);
});

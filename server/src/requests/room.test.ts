import { randomBytes } from 'node:crypto';
import { MINUTE } from '@glassine/core/clock';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { GB } from '@glassine/core/rules/sizes';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buyPro } from '../../../dev/testing/plan';
import { openDrop } from '../../../dev/testing/requests';
import { activityOf, openInbox, part, text, used } from '../../../dev/testing/requestsInbox';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { addFiles } from '../../../dev/testing/sharingStudio';
import { outgoingFile, uploadFiles } from '../../../dev/testing/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const setUsed = ({ account }: OpenWorkspace, bytes: number) =>
  server.pool.query('update users set storage_used = $2 where id = $1', [account.userId, bytes]);

const TURNED_AWAY = { status: 413, message: expect.stringContaining('let them know') };

test('a full account refuses politely, at the start or at the end, and its owner is told', async () => {
  const { studio, id, maya } = await openInbox(server);
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await maya.target.sendPart(file.id, 1, part());
  await setUsed(studio, 5 * GB);
  await expect(maya.target.complete(file)).rejects.toMatchObject(TURNED_AWAY);
  await expect(maya.target.start(outgoingFile('b.psd', 100))).rejects.toMatchObject(TURNED_AWAY);
  expect(await activityOf(server, id)).toMatchObject([
    { kind: 'dropRefused', actor: 'Maya', count: 2 },
  ]);
  await setUsed(studio, 0);
  await maya.target.complete(file);
  expect(await used(studio)).toBe(1000);
});

test('files that are announced and never sent stop neither the owner nor another client', async () => {
  const { studio, url, maya } = await openInbox(server);
  for (let count = 0; count < 30; count++) await maya.target.start(outgoingFile('a.mov', 2 * GB));
  expect(await used(studio)).toBe(0);
  await addFiles(studio, ['a.jpg']);
  await (await openDrop(server, url, 'Noah')).send([text('b.png')]);
  expect(await used(studio)).toBe(2000);
});

test('unfinished files hold no more than the account has room for, and never stop its owner', async () => {
  const { studio, maya } = await openInbox(server);
  await setUsed(studio, 5 * GB - 25_000);
  const files = ['a', 'b', 'c'].map((name) => outgoingFile(name, 10_000));
  for (const file of files) await maya.target.start(file);
  const send = ({ id }) =>
    maya.target.sendPart(id, 1, { ...part(), pieces: [randomBytes(10_028)] });
  await send(files[0]);
  await send(files[1]);
  await expect(send(files[2])).rejects.toMatchObject(TURNED_AWAY);
  await uploadFiles(studio, [{ name: 'own.psd', bytes: randomBytes(25_000) }]);
  expect(await used(studio)).toBe(5 * GB);
});

test('a guest who fills the room and never finishes stops no photo, and a film only while sending', async () => {
  const { studio, url, maya } = await openInbox(server);
  await setUsed(studio, 5 * GB - 20_100);
  const [first, second, film] = ['a', 'b', 'c'].map((name) => outgoingFile(name, 10_000));
  const send = ({ target }, { id }) =>
    target.sendPart(id, 1, { ...part(), pieces: [randomBytes(10_028)] });
  for (const file of [first, second]) await maya.target.start(file).then(() => send(maya, file));

  const noah = await openDrop(server, url, 'Noah');
  await noah.target.sendWhole(outgoingFile('photo.jpg', 100), {}, part());
  await expect(noah.target.start(film)).rejects.toMatchObject(TURNED_AWAY);
  server.clock.advance(16 * MINUTE);
  await noah.target.start(film);
  await send(noah, film);
  await noah.target.complete(film);
  expect(await used(studio)).toBe(5 * GB - 9100);
  await expect(maya.target.complete(first)).rejects.toThrow();
});

test('a stalled file gives way to none that would not fit anyway', async () => {
  const { studio, maya } = await openInbox(server);
  await setUsed(studio, 5 * GB - 5000);
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await maya.target.sendPart(file.id, 1, part());
  server.clock.advance(16 * MINUTE);
  await expect(maya.target.start(outgoingFile('b.mov', 6000))).rejects.toMatchObject(TURNED_AWAY);
  await maya.target.complete(file);
  expect(await used(studio)).toBe(5 * GB - 4000);
});

test('a full request refuses, until some of its files are deleted for good', async () => {
  const { studio, id, maya } = await openInbox(server);
  await buyPro(studio.account);
  const [fileId = ''] = await maya.send([text('a.png')]);
  await server.pool.query(
    `with grown as (update files set charged_bytes = $3 where id = $1)
     update file_requests set received_bytes = $3 where id = $2`,
    [fileId, id, 4 * GB],
  );
  await setUsed(studio, 4 * GB);
  const film = outgoingFile('film.mov', 47 * GB);
  await expect(maya.target.start(film)).rejects.toMatchObject({ code: 'request_full' });
  await adoptArrivals(studio);
  await trashItems(studio, [fileId]);
  await purgeItems(studio, [fileId]);
  expect(await maya.target.start(film)).toMatchObject({ status: 'uploading' });
});

import { randomBytes } from 'node:crypto';
import * as api from '@glassine/core/api/contracts/requests';
import { getAllowance, getRendition } from '@glassine/core/api/contracts/uploads';
import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { HOUR, MINUTE } from '@glassine/core/clock';
import { itemRecord } from '@glassine/core/crypto/itemKeys';
import { createFolder } from '@glassine/core/library/createFolder';
import { isFile, isFolder } from '@glassine/core/library/item';
import { adoptArrivals, retryUnreadable } from '@glassine/core/requests/adopt';
import { openInvitation } from '@glassine/core/requests/drop';
import { OWN_FOLDER } from '@glassine/core/requests/rules';
import { GB } from '@glassine/core/rules/sizes';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { buyPro } from '../../../dev/testing/plan';
import { primitives } from '../../../dev/testing/primitives';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember, replaceLinks } from '../../../dev/testing/team';
import { outgoingFile, readBack, uploadFiles } from '../../../dev/testing/uploads';
import { sweepUploads } from '../uploads/sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const CLOSED = { status: 410, message: 'This request is closed.' };
const text = (name: string) => ({ name, bytes: Buffer.from(`inside ${name}`) });
const part = () => ({
  pieces: [randomBytes(128)],
  signal: new AbortController().signal,
  onProgress() {},
});
const used = async ({ account, workspace: { id } }: OpenWorkspace) =>
  (await account.api.call(getAllowance, { params: { id } })).storageUsed;
const activityOf = async (id: string) =>
  (
    await server.pool.query(
      'select kind, actor, count from activity_entries where subject_id = $1',
      [id],
    )
  ).rows;

async function setUp(expiresAt: number | null = null) {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'From clients');
  const { id, url } = await requestFiles(studio, '  Logos   and moodboard ', {
    folderId: folder.id,
    expiresAt,
  });
  const maya = await openDrop(server, url, 'Maya');
  const listed = async () => (await rowsOf(studio, 'requests'))[0]!;
  return { studio, folder, id, url, maya, listed, params: { id } };
}

test('a request waits until its first upload completes, and tells the owner once for a batch', async () => {
  const { studio, id, maya, listed, params } = await setUp();
  await maya.target.start(outgoingFile('unfinished.psd', 100));
  expect(await listed()).toMatchObject({
    title: 'Logos and moodboard',
    status: 'waiting',
    receivedCount: 0,
  });

  await maya.send(['a.png', 'b.png', 'c.png'].map(text));
  expect(await listed()).toMatchObject({ status: 'receiving', receivedCount: 3 });
  expect(await activityOf(id)).toEqual([{ kind: 'filesReceived', actor: 'Maya', count: 3 }]);
  const { files } = await studio.account.api.call(api.getRequest, { params });
  expect(files.map(({ sender }) => sender)).toEqual(['Maya', 'Maya', 'Maya']);
});

test('a request whose call a browser repeats is made once, with one folder, and its link works', async () => {
  const studio = await newStudio(server);
  const { call } = studio.account.api;
  vi.spyOn(studio.account.api, 'call').mockImplementation(async (...args) => {
    if (args[0] === api.postRequest) await call(...args);
    return call(...args);
  });
  const { url } = await requestFiles(studio, 'Briefs', { folderId: OWN_FOLDER });
  const [folder, ...others] = (await studio.sync()).children(null);
  expect([folder!.name, others]).toEqual(['Briefs', []]);
  expect(await rowsOf(studio, 'requests')).toMatchObject([{ folderId: folder!.id }]);
  expect(await openInvitation(await visit(server, url))).toMatchObject({ title: 'Briefs' });
});

test('a request’s own folder is always a new one, whatever its title', async () => {
  const studio = await newStudio(server);
  await createFolder(studio, null, 'Before-after');
  await requestFiles(studio, 'before/after', { folderId: OWN_FOLDER });
  expect(namesOf((await studio.sync()).children(null)).sort()).toEqual([
    'Before-after',
    'before-after (2)',
  ]);
});

test('two devices adopt at once, into the destination, with names made safe', async () => {
  const { studio, folder, maya } = await setUp();
  await addFiles(studio, ['logo.png'], folder.id);
  const [logoId, pageId] = await maya.send([
    text('logo.png'),
    { ...text('../x\u202egpj.html'), mimeType: 'image/jpeg' },
  ]);
  expect((await studio.sync()).children(folder.id)).toHaveLength(1);

  await Promise.all([adoptArrivals(studio), adoptArrivals(await openWorkspace(studio.account))]);
  const library = await studio.sync();
  expect(`${await readBack(studio, library.get(logoId!)!)}`).toBe('inside logo.png');
  expect(library.get(pageId!)).toMatchObject({ mimeType: 'application/octet-stream' });
  expect(namesOf(library.children(folder.id)).sort()).toEqual([
    '..-xgpj.html',
    'logo (2).png',
    'logo.png',
  ]);
});

test('a client’s folder stays out of a shared one of the same name', async () => {
  const { studio, folder, maya } = await setUp();
  const { url } = await shareItems(studio, [(await createFolder(studio, folder.id, 'Wedding')).id]);
  for (const name of ['a.png', 'b.png']) {
    await maya.send([{ ...text(name), folders: ['wedding'] }]);
    await adoptArrivals(studio);
  }
  expect(await namesSeen(await visit(server, url))).toEqual([]);
  expect(namesOf(studio.library.descendants(folder.id)).sort()).toEqual([
    'Wedding',
    'a.png',
    'b.png',
    'wedding (2)',
  ]);
});

test('a client’s folders are made once, however many devices adopt, and stay inside the destination', async () => {
  const { studio, folder, maya } = await setUp();
  await createFolder(studio, folder.id, 'Logos');
  const within = (path: string) => ({ ...text('a.png'), folders: path.split('/') });
  await maya.send(['logos', 'Logos/Dark', 'logos/Dark', '../..', '1/2/3/4/5/6/7'].map(within));

  await Promise.all([adoptArrivals(studio), adoptArrivals(await openWorkspace(studio.account))]);
  const library = await studio.sync();
  const items = library.descendants(folder.id);
  const paths = items
    .filter(isFile)
    .map((file) => namesOf([...library.path(file.parentId).slice(1), file]).join('/'));
  expect(paths.sort()).toEqual([
    '1/2/3/4/5/a.png',
    'Logos/Dark/a (2).png',
    'Logos/Dark/a.png',
    'Logos/a.png',
    'a.png',
  ]);
  expect(items.filter(isFolder)).toHaveLength(7);
});

test('one uploader cannot read, list, overwrite or stop another’s files', async () => {
  const { studio, url, maya } = await setUp();
  const [id = ''] = await maya.send([{ ...text('a.png'), thumbnail: randomBytes(9) }]);
  const unfinished = outgoingFile('b.png', 100);
  await maya.target.start(unfinished);
  const { link, target } = await openDrop(server, url, 'Noah');

  for (const step of [async () => {}, () => adoptArrivals(studio)]) {
    await step();
    expect(await namesSeen(link)).toEqual([]);
    for (const rendition of ['original', 'thumbnail'] as const) {
      await expect(
        link.api.download(readSharedFile, { params: { id, rendition } }),
      ).rejects.toMatchObject({ status: 404 });
      await expect(
        link.api.download(getRendition, { params: { id, rendition } }),
      ).rejects.toMatchObject({ status: 401 });
    }
  }
  await expect(target.start(unfinished)).rejects.toMatchObject({ status: 404 });
  await expect(target.abort(unfinished.id)).rejects.toMatchObject({ status: 404 });
  await expect(target.sendPart(unfinished.id, 1, part())).rejects.toThrow();
  expect(await maya.target.start(unfinished)).toMatchObject({ uploadedParts: 0 });
});

test('a sender can add nothing to a file once it has arrived', async () => {
  const { studio, maya } = await setUp();
  const [id = ''] = await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  await expect(maya.target.sendPicture(id, 'preview', part())).rejects.toThrow();
  expect((await studio.sync()).get(id).pictures).toEqual({});
});

test('closing refuses an upload that is under way, and frees its storage', async () => {
  const { studio, url, maya, listed, params } = await setUp();
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await studio.account.api.call(api.closeRequest, { params });
  await expect(maya.target.sendPart(file.id, 1, part())).rejects.toMatchObject(CLOSED);
  await expect(maya.target.start(file)).rejects.toMatchObject(CLOSED);
  await expect(openDrop(server, url, 'Noah')).rejects.toMatchObject(CLOSED);
  expect([(await listed()).status, await used(studio)]).toEqual(['expired', 0]);
});

test('a deleted request is closed, to a client who is sending and to one who comes later', async () => {
  const { studio, url, maya, params } = await setUp();
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await studio.account.api.call(api.deleteRequest, { params });
  await expect(maya.target.sendPart(file.id, 1, part())).rejects.toMatchObject(CLOSED);
  await expect(visit(server, url)).rejects.toMatchObject(CLOSED);
});

test('a request expires on time with no job, and idle drops lapse after an hour', async () => {
  const { studio, maya, listed } = await setUp(server.clock.now() + 2 * HOUR);
  await maya.target.start(outgoingFile('a.psd', 100));
  server.clock.advance(HOUR + MINUTE);
  await sweepUploads.run(server.ctx);
  expect([(await listed()).status, await used(studio)]).toEqual(['waiting', 0]);
  server.clock.advance(HOUR);
  await expect(maya.send([text('late.png')])).rejects.toMatchObject(CLOSED);
  expect((await listed()).status).toBe('expired');
});

test('deleting the destination closes the request, and what had arrived goes to the root', async () => {
  const { studio, folder, maya, listed, params } = await setUp();
  await maya.send([text('a.png')]);
  await trashItems(studio, [folder.id]);
  expect((await listed()).status).toBe('expired');
  await expect(studio.account.api.call(api.deleteRequest, { params })).rejects.toMatchObject({
    code: 'still_arriving',
  });
  await adoptArrivals(studio);
  await studio.account.api.call(api.deleteRequest, { params });
  expect([await listed(), namesOf((await studio.sync()).children(null))]).toEqual([
    undefined,
    ['a.png'],
  ]);
});

const setUsed = ({ account }: OpenWorkspace, bytes: number) =>
  server.pool.query('update users set storage_used = $2 where id = $1', [account.userId, bytes]);

const TURNED_AWAY = { status: 413, message: expect.stringContaining('let them know') };

test('a full account refuses politely, at the start or at the end, and its owner is told', async () => {
  const { studio, id, maya } = await setUp();
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await maya.target.sendPart(file.id, 1, part());
  await setUsed(studio, 5 * GB);
  await expect(maya.target.complete(file)).rejects.toMatchObject(TURNED_AWAY);
  await expect(maya.target.start(outgoingFile('b.psd', 100))).rejects.toMatchObject(TURNED_AWAY);
  expect(await activityOf(id)).toMatchObject([{ kind: 'dropRefused', actor: 'Maya', count: 2 }]);
  await setUsed(studio, 0);
  await maya.target.complete(file);
  expect(await used(studio)).toBe(1000);
});

test('files that are announced and never sent stop neither the owner nor another client', async () => {
  const { studio, url, maya } = await setUp();
  for (let count = 0; count < 30; count++) await maya.target.start(outgoingFile('a.mov', 2 * GB));
  expect(await used(studio)).toBe(0);
  await addFiles(studio, ['a.jpg']);
  await (await openDrop(server, url, 'Noah')).send([text('b.png')]);
  expect(await used(studio)).toBe(2000);
});

test('unfinished files hold no more than the account has room for, and never stop its owner', async () => {
  const { studio, maya } = await setUp();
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
  const { studio, url, maya } = await setUp();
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
  const { studio, maya } = await setUp();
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
  const { studio, id, maya } = await setUp();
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

test('a server that swaps the public key or the destination gains nothing', async () => {
  const { studio, folder, id, url, maya } = await setUp();
  const elsewhere = await createFolder(studio, null, 'Shared with everyone');
  const change = 'update file_requests set public_key = $2, folder_id = $3 where id = $1';
  await server.pool.query(change, [id, randomBytes(32), elsewhere.id]);
  await expect(openDrop(server, url, 'Noah')).rejects.toMatchObject({ code: 'key_mismatch' });
  await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  expect(namesOf(studio.library.children(folder.id))).toEqual(['a.png']);
});

test('a file that nobody can open is kept, holds up no other, and only a person deletes it', async () => {
  const { studio, folder, maya, listed, params } = await setUp();
  const { call } = studio.account.api;
  const [junkId] = await maya.sendUnreadable([text('junk.png')]);
  const [goodId] = await maya.send([text('a.png')]);

  await adoptArrivals(studio);
  await expect(retryUnreadable(studio)).rejects.toThrow('dropped key');
  expect([namesOf(studio.library.children(folder.id)), await used(studio)]).toEqual([
    ['a.png'],
    2000,
  ]);
  expect(await listed()).toMatchObject({ unreadableCount: 1 });
  const { files } = await call(api.getRequest, { params });
  expect(files.filter((file) => file.isUnreadable)).toMatchObject([{ id: junkId, sender: 'Maya' }]);
  await expect(call(api.deleteRequest, { params })).rejects.toMatchObject({
    code: 'has_unreadable',
  });

  const [untriedId] = await maya.send([text('b.png')]);
  await call(api.discardUnreadable, { params, body: { fileIds: [junkId!, goodId!, untriedId!] } });
  expect([(await listed()).unreadableCount, await used(studio)]).toEqual([0, 2000]);
});

test.each(['key', 'record'])(
  'a passing failure to open a file’s %s loses nothing',
  async (what) => {
    const { studio, folder, maya, listed } = await setUp();
    await maya.send([text('a.png')]);
    const opening =
      what === 'key' ? vi.spyOn(primitives, 'openAnonymousBox') : vi.spyOn(itemRecord, 'open');
    opening.mockRejectedValueOnce(new RangeError('Out of memory'));

    await adoptArrivals(studio);
    expect(studio.library.children(folder.id)).toEqual([]);
    await retryUnreadable(studio);

    const [file] = studio.library.children(folder.id);
    expect([file!.name, `${await readBack(studio, file!)}`]).toEqual(['a.png', 'inside a.png']);
    expect(await listed()).toMatchObject({ unreadableCount: 0 });
  },
);

test('more unreadable files than one call lists hold up neither new files nor a retry', async () => {
  const { studio, folder, maya } = await setUp();
  await maya.sendUnreadable(Array.from({ length: api.ADOPTIONS_PER_CALL + 1 }, () => text('junk')));
  await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  expect(namesOf(studio.library.children(folder.id))).toEqual(['a.png']);

  const opening = vi.spyOn(primitives, 'openAnonymousBox').mockClear();
  await expect(retryUnreadable(studio)).rejects.toThrow();
  expect(opening).toHaveBeenCalledTimes(api.ADOPTIONS_PER_CALL + 1);
});

test('removing the member who made a request gives it a new link and key, and loses no file', async () => {
  const { account, workspace } = await newStudio(server);
  const assistant = await signUp(server);
  await addMember(account, assistant, { [workspace.id]: 'editor' });
  const old = await requestFiles(await openWorkspace(assistant, workspace.id), 'Briefs');
  await (await openDrop(server, old.url, 'Maya')).send([text('before.pdf')]);
  await removeMember(account, assistant);

  const studio = await openWorkspace(account);
  const [fresh] = await replaceLinks(account);
  await expect(openDrop(server, old.url, 'Maya')).rejects.toMatchObject({ code: 'link_revoked' });
  await (await openDrop(server, fresh!.url, 'Maya')).send([text('after.pdf')]);
  await adoptArrivals(studio);
  expect(namesOf(studio.library.children(null)).sort()).toEqual(['after.pdf', 'before.pdf']);
  expect((await rowsOf(studio, 'requests'))[0]!.seeds).toHaveLength(2);
});

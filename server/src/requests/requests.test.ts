import { randomBytes } from 'node:crypto';
import * as api from '@glassine/core/api/contracts/requests';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { HOUR, MINUTE } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { openInvitation } from '@glassine/core/requests/drop';
import { OWN_FOLDER } from '@glassine/core/requests/rules';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { activityOf, openInbox, part, text, used } from '../../../dev/testing/requestsInbox';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { visit } from '../../../dev/testing/sharing';
import { namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember, replaceLinks } from '../../../dev/testing/team';
import { outgoingFile } from '../../../dev/testing/uploads';
import { sweepUploads } from '../uploads/sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const CLOSED = { status: 410, message: 'This request is closed.' };

test('a request waits until its first upload completes, and tells the owner once for a batch', async () => {
  const { studio, id, maya, listed, params } = await openInbox(server);
  await maya.target.start(outgoingFile('unfinished.psd', 100));
  expect(await listed()).toMatchObject({
    title: 'Logos and moodboard',
    status: 'waiting',
    receivedCount: 0,
  });

  await maya.send(['a.png', 'b.png', 'c.png'].map(text));
  expect(await listed()).toMatchObject({ status: 'receiving', receivedCount: 3 });
  expect(await activityOf(server, id)).toEqual([
    { kind: 'filesReceived', actor: 'Maya', count: 3 },
  ]);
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

test('one uploader cannot read, list, overwrite or stop another’s files', async () => {
  const { studio, url, maya } = await openInbox(server);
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
  const { studio, maya } = await openInbox(server);
  const [id = ''] = await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  await expect(maya.target.sendPicture(id, 'preview', part())).rejects.toThrow();
  expect((await studio.sync()).get(id).pictures).toEqual({});
});

test('closing refuses an upload that is under way, and frees its storage', async () => {
  const { studio, url, maya, listed, params } = await openInbox(server);
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await studio.account.api.call(api.closeRequest, { params });
  await expect(maya.target.sendPart(file.id, 1, part())).rejects.toMatchObject(CLOSED);
  await expect(maya.target.start(file)).rejects.toMatchObject(CLOSED);
  await expect(openDrop(server, url, 'Noah')).rejects.toMatchObject(CLOSED);
  expect([(await listed()).status, await used(studio)]).toEqual(['expired', 0]);
});

test('a deleted request is closed, to a client who is sending and to one who comes later', async () => {
  const { studio, url, maya, params } = await openInbox(server);
  const file = outgoingFile('a.psd', 100);
  await maya.target.start(file);
  await studio.account.api.call(api.deleteRequest, { params });
  await expect(maya.target.sendPart(file.id, 1, part())).rejects.toMatchObject(CLOSED);
  await expect(visit(server, url)).rejects.toMatchObject(CLOSED);
});

test('a request expires on time with no job, and idle drops lapse after an hour', async () => {
  const { studio, maya, listed } = await openInbox(server, server.clock.now() + 2 * HOUR);
  await maya.target.start(outgoingFile('a.psd', 100));
  server.clock.advance(HOUR + MINUTE);
  await sweepUploads.run(server.ctx);
  expect([(await listed()).status, await used(studio)]).toEqual(['waiting', 0]);
  server.clock.advance(HOUR);
  await expect(maya.send([text('late.png')])).rejects.toMatchObject(CLOSED);
  expect((await listed()).status).toBe('expired');
});

test('deleting the destination closes the request, and what had arrived goes to the root', async () => {
  const { studio, folder, maya, listed, params } = await openInbox(server);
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

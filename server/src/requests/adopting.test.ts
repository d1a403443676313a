import { randomBytes } from 'node:crypto';
import * as api from '@glassine/core/api/contracts/requests';
import { itemRecord } from '@glassine/core/crypto/itemKeys';
import { createFolder } from '@glassine/core/library/createFolder';
import { isFile, isFolder } from '@glassine/core/library/item';
import { adoptArrivals, retryUnreadable } from '@glassine/core/requests/adopt';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openWorkspace } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { primitives } from '../../../dev/testing/primitives';
import { openDrop } from '../../../dev/testing/requests';
import { openInbox, text, used } from '../../../dev/testing/requestsInbox';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen } from '../../../dev/testing/sharingStudio';
import { readBack } from '../../../dev/testing/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('two devices adopt at once, into the destination, with names made safe', async () => {
  const { studio, folder, maya } = await openInbox(server);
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
  const { studio, folder, maya } = await openInbox(server);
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
  const { studio, folder, maya } = await openInbox(server);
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

test('a server that swaps the public key or the destination gains nothing', async () => {
  const { studio, folder, id, url, maya } = await openInbox(server);
  const elsewhere = await createFolder(studio, null, 'Shared with everyone');
  const change = 'update file_requests set public_key = $2, folder_id = $3 where id = $1';
  await server.pool.query(change, [id, randomBytes(32), elsewhere.id]);
  await expect(openDrop(server, url, 'Noah')).rejects.toMatchObject({ code: 'key_mismatch' });
  await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  expect(namesOf(studio.library.children(folder.id))).toEqual(['a.png']);
});

test('a file that nobody can open is kept, holds up no other, and only a person deletes it', async () => {
  const { studio, folder, maya, listed, params } = await openInbox(server);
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
    const { studio, folder, maya, listed } = await openInbox(server);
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
  const { studio, folder, maya } = await openInbox(server);
  await maya.sendUnreadable(Array.from({ length: api.ADOPTIONS_PER_CALL + 1 }, () => text('junk')));
  await maya.send([text('a.png')]);
  await adoptArrivals(studio);
  expect(namesOf(studio.library.children(folder.id))).toEqual(['a.png']);

  const opening = vi.spyOn(primitives, 'openAnonymousBox').mockClear();
  await expect(retryUnreadable(studio)).rejects.toThrow();
  expect(opening).toHaveBeenCalledTimes(api.ADOPTIONS_PER_CALL + 1);
});

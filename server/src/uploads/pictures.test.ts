import { randomBytes } from 'node:crypto';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import { textToBytes } from '@glassine/core/bytes';
import { decryptWhole } from '@glassine/core/crypto/content';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { renameItem } from '@glassine/core/library/renameItem';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { sourceFromItem } from '@glassine/core/uploads/picking/librarySource';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { savePictures } from '@glassine/core/uploads/sending/storeFile';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { afterAll, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { primitives } from '../../../dev/testing/primitives';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { addMember } from '../../../dev/testing/team';
import { readBack, uploadFiles } from '../../../dev/testing/uploads';
import { addBatch, queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';
import { checkStorage } from './checkStorage';

const server = await startTestServer();
afterAll(() => server.close());

const both = (text: string) => ({ thumbnail: textToBytes(text), preview: textToBytes(text) });

/** What each of the file's pictures says, by the name of its rendition. */
async function picturesOf(open, id: string) {
  const file = (await open.sync()).get(id);
  const names = Object.keys(file.pictures).map((variant) => currentRendition(file, variant));
  const texts = names.map(async (name) => [name, `${await readBack(open, file, name)}`]);
  return Object.fromEntries(await Promise.all(texts));
}

async function objectsOf(id: string) {
  await server.jobsDone();
  expect((await checkStorage(server.ctx.db, server.ctx.objects)).differences).toEqual([]);
  return [...server.objects.held.keys()].filter((key) => key.startsWith(id)).length;
}

test('any editor can add pictures later, and the first ones stay', async () => {
  const studio = await newStudio(server);
  const member = await signUp(server);
  await addMember(studio.account, member, { [studio.workspace.id]: 'editor' });
  const [file] = await uploadFiles(studio, [{ name: 'a.heic', bytes: randomBytes(9) }]);
  await savePictures(await openWorkspace(member, studio.workspace.id), file, both('first'));
  await savePictures(studio, file, both('second'));
  expect(await picturesOf(studio, file.id)).toEqual({ thumbnail: 'first', preview: 'first' });
});

test('of devices that replace one revision, one wins and the rest change nothing', async () => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['a.jpg']);
  const replace = (seen, text: string) =>
    savePictures(studio, seen, { preview: textToBytes(text) });
  const rivals = ['one', 'two', 'three'];
  const outcomes = await Promise.all(rivals.map((text) => replace(file, text)));
  expect(outcomes.filter(Boolean)).toHaveLength(1);
  expect(await picturesOf(studio, file.id)).toEqual({
    thumbnail: 'thumbnail of a.jpg',
    'preview.2': rivals[outcomes.indexOf(true)],
  });

  expect(await replace(studio.library.get(file.id), 'latest')).toBe(true);
  expect(await replace(file, 'stale')).toBe(false);
  await replace({ ...file, pictures: {} }, 'from a repeated upload');
  expect(await picturesOf(studio, file.id)).toMatchObject({ 'preview.3': 'latest' });
  expect(await objectsOf(file.id)).toBe(3);
});

test('a picture opens only as its own variant and revision', async () => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['a.jpg']);
  const { id, key } = file;
  const params = { id, rendition: 'preview' };
  const first = await studio.account.api.download(getRendition, { params });
  await savePictures(studio, file, both('new'));

  await expect(readBack(studio, file, 'preview')).rejects.toMatchObject({
    code: 'picture_changed',
  });
  for (const rendition of ['preview.2', 'marked-preview']) {
    const opening = decryptWhole(primitives, { fileId: id, rendition, key }, first);
    await expect(opening).rejects.toThrow(DecryptionError);
  }
});

test('a variant that this release does not know follows its file, and reaches no link', async () => {
  const studio = await newStudio(server);
  const [{ id }] = await addFiles(studio, ['a.jpg']);
  await savePictures(studio, studio.library.get(id), {
    ...both('new'),
    'hdr-4k': textToBytes('hdr'),
  });
  await renameItem(studio, id, 'b.jpg');
  expect(await picturesOf(studio, id)).toMatchObject({ 'hdr-4k': 'hdr' });

  for (const { url } of [
    await shareItems(studio, [id]),
    await publishGallery(studio, { title: 'Proofs', itemIds: [id] }),
  ]) {
    const link = await visit(server, url);
    const [shared] = link.listing.items;
    expect(Object.keys(shared.pictures).sort()).toEqual(['preview', 'thumbnail']);
    expect(await readText(link, shared, currentRendition(shared, 'preview'))).toBe('new');
    for (const rendition of ['hdr-4k', 'original.2']) {
      await expect(readText(link, shared, rendition)).rejects.toMatchObject({ status: 404 });
    }
  }

  const other = await newWorkspace(studio.account, 'Retouching');
  const queue = queueFor(libraryTarget(other, bufferTransfer));
  await addBatch(queue, [sourceFromItem(studio.account, studio.library.get(id))]);
  await expect.poll(() => uploadsIn(queue)[0].status).toBe('done');
  const [copy] = (await other.sync()).children(null);
  expect(await picturesOf(other, copy.id)).toEqual({
    thumbnail: 'new',
    preview: 'new',
    'hdr-4k': 'hdr',
  });

  await trashItems(studio, [id]);
  await purgeItems(studio, [id]);
  expect(await objectsOf(id)).toBe(0);
});

test('no picture takes the place of an original, and a file has at most eight', async () => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['a.jpg']);
  const bytes = textToBytes('other');
  const held = { ...file, pictures: { original: { revision: 1, sizeBytes: 1 } } };
  await expect(savePictures(studio, held, { original: bytes })).rejects.toMatchObject({
    status: 400,
  });
  expect(`${await readBack(studio, file)}`).toBe('original of a.jpg');

  const seven = Object.fromEntries([...'abcdefg'].map((variant) => [variant, bytes]));
  await expect(savePictures(studio, file, seven)).rejects.toMatchObject({
    code: 'too_many_pictures',
  });
  expect(await objectsOf(file.id)).toBe(9);
});

test('a client on a file request can send only a thumbnail and a preview', async () => {
  const studio = await newStudio(server);
  const sender = await openDrop(server, (await requestFiles(studio, 'Photos')).url, 'Cleo');
  const bytes = textToBytes('clean');
  const sending = sender.send([
    { name: 'a.jpg', bytes, otherPictures: { 'marked-preview': bytes } },
  ]);
  await expect(sending).rejects.toMatchObject({ status: 400 });
});

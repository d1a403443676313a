import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { PREVIEW_LINK_MS, changeLink, listLinks } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { addItems } from '@glassine/core/galleries/addItems';
import { moveOnto, removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery, restyleGallery } from '@glassine/core/galleries/editGallery';
import { makePreviewLink } from '@glassine/core/galleries/publishGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { createFolder } from '@glassine/core/library/createFolder';
import { cameraNameOf, catalogueNamesOf, type Item } from '@glassine/core/library/item';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { listItems } from '@glassine/core/visitors/sharedItems';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openWorkspace } from '../../../dev/testing/library';
import { numberedFiles, plantFiles } from '../../../dev/testing/libraryBulk';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { draftGallery, publishGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../../dev/testing/sharingStudio';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function published() {
  const open = await newStudio(server);
  const [a, b, c] = await addFiles(open, ['a.jpg', 'b.jpg', 'c.jpg']);
  const { gallery, url, linkId } = await publishGallery(open, {
    title: 'Proofs',
    itemIds: [a.id, b.id],
    coverFileId: b.id,
  });
  const add = (item: Item) =>
    rearrangeGallery(open, gallery.id, (now, library) => addItems(now, library, [item]));
  return { open, api: open.account.api, id: gallery.id, url, linkId, a, b, c, add };
}

test('the first answer has the design, the sections, the count and 24 records', async () => {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const party = await createFolder(open, shoot.id, 'Party');
  await plantFiles(server, open, numberedFiles(30, shoot.id));
  const [cover] = await addFiles(open, ['Dance.jpg'], party.id);
  const design = {
    title: 'Zoë & 李',
    note: 'Enjoy',
    theme: 4,
    layout: 'cards',
    focalPoint: { x: 0.2, y: 0.9 },
    selectionMax: 12,
  } as const;
  const { url } = await publishGallery(open, {
    ...design,
    itemIds: [shoot.id],
    order: 'name',
    coverFileId: cover.id,
  });

  const link = await visit(server, url);
  expect(link.gallery).toMatchObject({
    ...design,
    cover: { name: 'Dance.jpg' },
    sections: [
      { name: '', count: 30 },
      { name: 'Party', count: 1 },
    ],
  });
  expect([link.listing.total, link.listing.items.length]).toEqual([31, 24]);
  const { items } = await listItems(link, { offset: 29 });
  expect(items.map(({ name }) => name)).toEqual(['IMG_30.jpg', 'Dance.jpg']);
});

test('later edits reach the same link, and edits made at once all stand', async () => {
  const { open, id, url, a, b, c, add } = await published();
  await Promise.all([
    add(c),
    restyleGallery(open, id, { title: 'Finals' }),
    rearrangeGallery(open, id, (now) => removeFiles(now, [b.id])),
  ]);
  await rearrangeGallery(open, id, (now) => moveOnto(now, [c.id], a.id));

  const link = await visit(server, url);
  expect(link.gallery).toMatchObject({ title: 'Finals', cover: { id: c.id } });
  expect(await namesSeen(link)).toEqual(['c.jpg', 'a.jpg']);
  await expect(readText(link, b)).rejects.toMatchObject({ status: 404 });
});

test('the camera’s name lasts through rounds of retouching, and another frame keeps its own', async () => {
  const { open, id, a, b, c } = await published();
  const [edit, final] = await addFiles(open, ['a-Edit.jpg', 'a_final.jpg']);
  await updateRecords(open, [a.id, edit.id], (file) => ({
    studio: { exportedFrom: { name: file.id === a.id ? 'DSC_1.NEF' : 'working copy.psd' } },
  }));
  await replacePhotos(open, id, [{ oldFileId: a.id, newFileId: edit.id }]);
  await replacePhotos(open, id, [
    { oldFileId: edit.id, newFileId: final.id },
    { oldFileId: b.id, newFileId: c.id },
  ]);

  const library = await (await openWorkspace(open.account, open.workspace.id)).sync();
  expect([final, c].map((file) => cameraNameOf(library.get(file.id)))).toEqual(['a.jpg', 'c.jpg']);
  expect(catalogueNamesOf(library.get(final.id))).toEqual(['DSC_1.NEF']);
});

test('a deleted photo leaves at once and returns to its place, and a purged one breaks no edit', async () => {
  const { open, url, a, b, c, add } = await published();
  const link = await visit(server, url);
  await trashItems(open, [a.id, b.id]);
  await purgeItems(open, [b.id]);
  await add(c);
  expect(await namesSeen(link)).toEqual(['c.jpg']);
  expect(await rowsOf(open, 'galleries')).toMatchObject([
    { itemCount: 1, firstPictureId: c.id, coverFileId: null },
  ]);

  await restoreItems(open, [a.id]);
  expect(await namesSeen(link)).toEqual(['a.jpg', 'c.jpg']);
});

test('an expired link is given no new keys until it is extended', async () => {
  const { open, api, url, linkId, c, add } = await published();
  const params = { id: linkId };
  await api.call(changeLink, { params, body: { expiresAt: server.clock.now() + DAY } });
  server.clock.advance(DAY);
  await add(c);
  await api.call(changeLink, { params, body: { expiresAt: null } });
  const link = await visit(server, url);
  expect(await namesSeen(link)).toEqual(['a.jpg', 'b.jpg']);

  await settleOwedGrants(open);
  expect(await namesSeen(link)).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
});

test('unpublishing pauses the link, and deleting ends it and keeps the photos', async () => {
  const { open, api, id, url, a } = await published();
  const link = await visit(server, url);
  await api.call(putGalleryPublished, { params: { id }, body: { published: false } });
  await expect(readText(link, a)).rejects.toMatchObject({ code: 'link_unpublished' });
  await api.call(putGalleryPublished, { params: { id }, body: { published: true } });
  expect(await readText(link, a)).toBe('original of a.jpg');

  await api.call(deleteGallery, { params: { id } });
  await expect(readText(link, a)).rejects.toMatchObject({ code: 'link_empty' });
  expect((await open.sync()).children(null)).toHaveLength(3);
});

test('a preview shows a draft for an hour, and is not among the links', async () => {
  const { open, api, c } = await published();
  const draft = await draftGallery(open, { title: 'Draft', itemIds: [c.id] });
  const { url, linkId } = await makePreviewLink(open, draft.id);

  expect((await visit(server, url)).gallery).toMatchObject({ title: 'Draft', publishedAt: null });
  const { links } = await api.call(listLinks, { params: { id: open.workspace.id } });
  expect(links.map(({ id }) => id)).not.toContain(linkId);
  server.clock.advance(PREVIEW_LINK_MS);
  await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_expired' });
});

test('a minimum above the maximum is refused', async () => {
  const { open, id } = await published();
  await expect(restyleGallery(open, id, { selectionMin: 5, selectionMax: 2 })).rejects.toThrow(
    'minimum',
  );
});

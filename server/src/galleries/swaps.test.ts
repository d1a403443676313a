import { randomUUID } from 'node:crypto';
import { withFile } from '@glassine/core/activity/pickedPhotos';
import { readClientPicks } from '@glassine/core/api/contracts/activity';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { addItems } from '@glassine/core/galleries/addItems';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { feedOf } from '../../../dev/testing/activityShoot';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

/** Anna has hearted, commented on and selected both photos. The second is the cover. */
async function chosenFrom() {
  const open = await newStudio(server);
  const [a, b, edit, final] = await addFiles(open, ['a.jpg', 'b.jpg', 'b-Edit.jpg', 'final.jpg']);
  const itemIds = [a.id, b.id];
  const { gallery, url } = await publishGallery(open, {
    title: 'Proofs',
    itemIds,
    coverFileId: b.id,
  });
  const anna = await arriveAs(server, url, 'Anna');
  for (const id of itemIds) await Promise.all([anna.heart(id), anna.comment(id, 'Warmer?')]);
  await anna.select(itemIds);
  return {
    ...{ open, id: gallery.id, url, anna, a, b, edit, final },
    picks: () => anna.api.call(readOwnPicks),
    swap: (old, file) =>
      replacePhotos(open, gallery.id, [{ oldFileId: old.id, newFileId: file.id }]),
    add: (file) => rearrangeGallery(open, gallery.id, (now, tree) => addItems(now, tree, [file])),
    remove: (file) => rearrangeGallery(open, gallery.id, (now) => removeFiles(now, [file.id])),
  };
}

test('a swap writes one photo’s row, and the cover and every action stay with that photo', async () => {
  const { open, id, url, b, edit, picks, swap } = await chosenFrom();
  const versions = async () =>
    (
      await server.pool.query(
        `select concat('photo ', id, ' ', xmin) as row from gallery_items where gallery_id = $1
        union select concat('action ', id, ' ', xmin) from client_actions where gallery_id = $1`,
        [id],
      )
    ).rows.map(({ row }) => row);
  const [rowsBefore, picksBefore] = [await versions(), await picks()];
  await swap(b, edit);
  await swap(b, edit);
  await trashItems(open, [b.id]);
  await purgeItems(open, [b.id]);

  const written = (await versions()).filter((row) => !rowsBefore.includes(row));
  expect(written).toEqual([expect.stringContaining(`photo ${b.id}`)]);
  expect(await picks()).toEqual(picksBefore);
  const { gallery, listing } = await visit(server, url);
  const swapped = { photoId: b.id, id: edit.id };
  expect([gallery.cover, listing.items[1]]).toMatchObject([swapped, swapped]);
});

test('the studio sees each photo’s present file', async () => {
  const { open, id, anna, a, b, edit, swap } = await chosenFrom();
  await swap(b, edit);
  const params = { id, visitorId: anna.visitor.id };
  const picks = await open.account.api.call(readClientPicks, { params });
  expect(picks.hearts.map((photoId) => withFile(picks, photoId).fileId)).toEqual([a.id, edit.id]);
  const entries = Object.fromEntries((await feedOf(open.account)).map((one) => [one.kind, one]));
  expect(entries).toMatchObject({
    selection: { photoIds: [a.id, b.id], fileIds: [a.id, edit.id] },
    heart: { photoIds: [b.id, a.id], fileIds: [edit.id, a.id] },
  });
});

test('an action that names a photo’s first or present file reaches it, and records the present one', async () => {
  const { url, b, edit, final, swap } = await chosenFrom();
  const ben = await arriveAs(server, url, 'Ben');
  await swap(b, edit);
  await swap(edit, final);
  const refused = await ben.send(
    { id: randomUUID(), type: 'heart', fileId: b.id, on: true },
    { id: randomUUID(), type: 'selection', fileIds: [final.id], bodyEnc: null },
  );
  const { rows } = await server.pool.query(
    `select coalesce(photo_id, photo_ids[1]) as photo, coalesce(file_id, file_ids[1]) as file
    from client_actions where visitor_id = $1`,
    [ben.visitor.id],
  );
  expect([refused, rows]).toEqual([[], Array(2).fill({ photo: b.id, file: final.id })]);
});

test('a removed photo’s hearts and comments return with it, and a replaced file comes back without', async () => {
  const { url, a, b, edit, picks, swap, add, remove } = await chosenFrom();
  await swap(b, edit);
  await remove(edit);
  await add(b);
  expect(await picks()).toMatchObject({
    hearts: [a.id],
    comments: [{ photoId: a.id }],
    selections: [{ photoIds: [a.id, b.id] }],
  });
  await add(edit);
  expect(await picks()).toMatchObject({ hearts: [a.id, b.id], comments: [{}, {}] });
  const { items } = (await visit(server, url)).listing;
  expect(items.map(({ name, photoId }) => [name, photoId === b.id])).toEqual([
    ['a.jpg', false],
    ['b.jpg', false],
    ['b-Edit.jpg', true],
  ]);
});

test('a photo that is already in the gallery replaces no other, whatever a device sends', async () => {
  const { open, id, anna, a, b, picks, swap } = await chosenFrom();
  const before = await picks();
  await expect(swap(a, b)).rejects.toMatchObject({ code: 'already_in_gallery' });
  const unchecked = (now) => ({ ...removeFiles(now, [a.id]), photoIds: { [b.id]: a.id } });
  await expect(rearrangeGallery(open, id, unchecked)).rejects.toMatchObject({
    code: 'already_in_gallery',
  });
  expect([await namesSeen(anna), await picks()]).toEqual([['a.jpg', 'b.jpg'], before]);
});

test('replacing a photo that someone else has just removed says so', async () => {
  const { b, edit, swap, remove } = await chosenFrom();
  await remove(b);
  await expect(swap(b, edit)).rejects.toMatchObject({ code: 'photo_gone' });
});

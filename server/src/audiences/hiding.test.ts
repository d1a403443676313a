import { listHidden, putHidden, readHiddenAsClient } from '@glassine/core/api/contracts/audiences';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { moveToSection, renameSection } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { hideAs, linkFor, publishWedding } from '../../../dev/testing/audiences';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, readText } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

async function wedding() {
  const made = await publishWedding(server);
  const [params, { api }] = [{ id: made.id }, made.open.account];
  return {
    ...made,
    ana: await arriveAs(server, made.client.url, 'Ana'),
    guest: await arriveAs(server, made.guests.url, 'Gus'),
    studioSets: (id, hidden) => api.call(putHidden, { params, body: { ids: [id], hidden } }),
    whoHid: async () => (await api.call(listHidden, { params })).items,
  };
}

test('a hidden photo leaves the guests’ list, count, cover, favourites and bytes', async () => {
  const { ana, guest, guests, photos, whoHid } = await wedding();
  await guest.heart(photos.kiss.id);
  await hideAs(ana, photos.kiss.id);

  const { listing, gallery } = await visit(server, guests.url);
  expect([listing.total, gallery.cover.name, gallery.focalPoint.x]).toEqual([2, 'rings.jpg', 0.5]);
  expect(await namesSeen(guest)).toEqual(['rings.jpg', 'dance.jpg']);
  expect((await guest.api.call(readOwnPicks)).hearts).toEqual([]);
  await expect(readText(guest, photos.kiss, 'thumbnail')).rejects.toMatchObject({ status: 404 });
  expect(await namesSeen(ana)).toContain('kiss.jpg');
  expect(await whoHid()).toMatchObject([{ id: photos.kiss.id, hiddenBy: 'Ana', isStudio: false }]);

  await hideAs(ana, photos.kiss.id, false);
  expect((await guest.api.call(readOwnPicks)).hearts).toEqual([photos.kiss.id]);
});

test('it stays hidden through a swap, and when it leaves a hidden section', async () => {
  const { open, id, ana, guest, guests, photos, sectionIds } = await wedding();
  await hideAs(ana, photos.kiss.id);
  await hideAs(ana, sectionIds[2]);
  expect((await visit(server, guests.url)).gallery.sections).toMatchObject([{ name: 'Ceremony' }]);

  const [edit] = await addFiles(open, ['kiss-Edit.jpg']);
  await replacePhotos(open, id, [{ oldFileId: photos.kiss.id, newFileId: edit.id }]);
  await rearrangeGallery(open, id, (now, library) =>
    moveToSection(now, library, [photos.dance.id], 'Ceremony'),
  );
  expect(await namesSeen(guest)).toEqual(['rings.jpg']);
  await expect(readText(guest, edit, 'preview')).rejects.toMatchObject({ status: 404 });
});

test.each(['Ceremony', ''])(
  'a hidden section stays hidden when it is renamed to "%s"',
  async (to) => {
    const { open, id, ana, guest, sectionIds } = await wedding();
    await hideAs(ana, sectionIds[2]);
    await rearrangeGallery(open, id, (now) => renameSection(now, now.sections[2].name, to));
    expect((await namesSeen(guest)).sort()).toEqual(['kiss.jpg', 'rings.jpg']);
  },
);

test('only the studio, or whoever hid a photo, can show it again', async () => {
  const { client, ana, guest, photos, studioSets } = await wedding();
  const [kiss, rings] = [photos.kiss.id, photos.rings.id];
  const forwardedTo = await arriveAs(server, client.url, 'Ben');
  await hideAs(ana, kiss);
  await hideAs(forwardedTo, kiss);
  expect(await hideAs(forwardedTo, kiss, false)).toEqual({
    items: [{ id: kiss, mayUnhide: false }],
  });
  expect(await ana.api.call(readHiddenAsClient)).toEqual({
    items: [{ id: kiss, mayUnhide: true }],
  });
  await studioSets(rings, true);
  await hideAs(ana, rings, false);
  expect(await namesSeen(guest)).toEqual(['dance.jpg']);

  await studioSets(kiss, false);
  expect(await namesSeen(guest)).toEqual(['kiss.jpg', 'dance.jpg']);
});

test('what a browser hid becomes that of the address which it proves', async () => {
  const { client, ana, photos } = await wedding();
  const email = newEmail();
  const atHome = await visit(server, client.url, { email });
  await hideAs(ana, photos.kiss.id);
  server.clock.advance(60_000);
  await proveEmail(server, ana.api, email);
  expect(await hideAs(atHome, photos.kiss.id, false)).toEqual({ items: [] });
});

test('a client can neither hide nor learn of a photo outside their link', async () => {
  const { open, id, photos, sectionIds, studioSets, whoHid } = await wedding();
  const { url } = await linkFor(open, id, 'client', { rights: { sectionIds: [sectionIds[2]] } });
  await studioSets(photos.robe.id, true);
  expect(await hideAs(await visit(server, url), photos.kiss.id)).toEqual({ items: [] });
  expect(await whoHid()).toMatchObject([{ id: photos.robe.id, isStudio: true }]);
});

import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { grant } from '@glassine/core/crypto/shareKeys';
import { fulfilled } from '@glassine/core/fulfilled';
import { moveToSection, renameSection } from '@glassine/core/galleries/arrangement';
import { galleryDetails, sectionDetails } from '@glassine/core/galleries/details';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import { afterAll, expect, test } from 'vitest';
import { arriveAs } from '../../../dev/testing/activity';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { sweepShares } from '../sharing/sweep';

const server = await startTestServer();
afterAll(() => server.close());

/** The guests' link leaves out the first section, which has the cover. */
async function wedding() {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const photoIn = async (name) =>
    (await addFiles(open, [`${name}.jpg`], (await createFolder(open, shoot.id, name)).id))[0];
  const [boudoir, party] = [await photoIn('Boudoir'), await photoIn('Party')];
  const options = { title: 'Wedding', itemIds: [shoot.id], coverFileId: boudoir.id };
  const { gallery, url } = await publishGallery(open, options);
  const sectionIds = [(await visit(server, url)).gallery.sections[1].id];
  const guests = await publishWithLink(open, gallery.id, {
    ...OPEN_TO_ANYONE,
    rights: { sectionIds },
  });
  return { open, id: gallery.id, url, guests, boudoir, party };
}

const sectionsAt = async (url) =>
  (await visit(server, url)).gallery.sections.map(({ name }) => name);

/** What the link's holder could read of the gallery's words, given the whole database. */
async function readableThrough(url) {
  const { shareId, shareKey, gallery } = await visit(server, url);
  const stored = async (query, id) =>
    (await server.pool.query(query, [id])).rows.map((row) => [
      row.id,
      row.sealed.toString('base64'),
    ]);
  const grants = await stored(
    'select item_id as id, wrapped_key as sealed from grants where share_id = $1',
    shareId,
  );
  const values = await stored(
    `select id, name_enc as sealed from gallery_sections where gallery_id = $1
    union all select id, title_enc from galleries where id = $1`,
    gallery.id,
  );
  const keys = await Promise.all(grants.map((row) => grant.open(primitives, shareKey, ...row)));
  const attempts = [shareKey, ...keys].flatMap((key) =>
    values.flatMap((row) =>
      [sectionDetails, galleryDetails].map((format) => format.open(primitives, key, ...row)),
    ),
  );
  return (await fulfilled(attempts))
    .flatMap((value) => value.name ?? value.sectionNames ?? [])
    .sort();
}

test('a link to chosen sections has no other’s photo, count or cover', async () => {
  const { guests, boudoir, party } = await wedding();
  const guest = await arriveAs(server, guests.url, 'Gus');
  expect(guest).toMatchObject({
    gallery: { cover: { id: party.id }, sections: [{ name: 'Party', count: 1 }] },
    listing: { total: 1 },
  });
  expect(await namesSeen(guest)).toEqual(['Party.jpg']);
  await expect(readText(guest, boudoir)).rejects.toMatchObject({ status: 404 });
  expect(await guest.heart(boudoir.id)).toMatchObject([{ code: 'photo_gone' }]);
  expect(await guest.select([boudoir.id])).toMatchObject([{ code: 'selection_outdated' }]);
});

test('its keys open no other section’s name, through renames, new sections and replacement', async () => {
  const { open, id, url, guests, boudoir } = await wedding();
  expect(await readableThrough(guests.url)).toEqual(['Party']);
  await rearrangeGallery(open, id, (now, library) =>
    moveToSection(renameSection(now, 'Party', 'Dancing'), library, [boudoir.id], 'Morning'),
  );
  await settleOwedGrants(open);
  await sweepShares.run(server.ctx);
  expect(await readableThrough(url)).toEqual(['Dancing', 'Morning']);
  expect(await readableThrough(guests.url)).toEqual(['Dancing']);

  const renewed = await renewLink(open, guests.linkId);
  expect(await readableThrough(renewed.url)).toEqual(['Dancing']);
  const body = { rights: { sectionIds: null } };
  await open.account.api.call(changeLink, { params: { id: renewed.linkId }, body });
  await settleOwedGrants(open);
  expect(await sectionsAt(renewed.url)).toEqual(['Dancing', 'Morning']);
});

test('one browser with both links sees through each only the picks that it allows', async () => {
  const { url, guests, boudoir, party } = await wedding();
  const browser = { browserToken: newBrowserToken(primitives) };
  const ana = await arriveAs(server, url, 'Ana', browser);
  for (const { id } of [boudoir, party]) await Promise.all([ana.heart(id), ana.comment(id, 'Yes')]);
  await ana.select([boudoir.id, party.id]);

  expect(await (await visit(server, guests.url, browser)).api.call(readOwnPicks)).toMatchObject({
    hearts: [party.id],
    comments: [{ photoId: party.id }],
    selections: [{ photoIds: [party.id] }],
  });
});

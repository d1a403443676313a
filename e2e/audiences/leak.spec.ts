import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import { editLink } from '@glassine/core/sharing/editLink';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { parseLinkAddress } from '@glassine/core/sharing/linkAddress';
import { hideAs, linkFor } from '../../dev/testing/audiences';
import { visit } from '../../dev/testing/sharing';
import { markPhotos } from '../../dev/testing/watermarks';
import { draftWedding, expectTiles, recordTraffic } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, downloadBy, tile, viewer, zipHashes } from '../support/portal';

test('a guest’s browser receives no hidden photo and no left-out section’s name', async ({
  server,
  page,
}) => {
  const { open, id, photos } = await draftWedding(server);
  const client = await linkFor(open, id, 'client');
  const ana = await visit(server, client.url);
  const [boudoir, ceremony, party] = ana.gallery.sections.map((section) => section.id);
  const rights = { sectionIds: [ceremony, party] };
  const guests = await linkFor(open, id, 'guests', { rights, name: 'For the cousins' });
  await attachGuestLink(open, id, client.linkId, guests.linkId);
  await editLink(open, client.linkId, id, { name: 'For the newlyweds' });
  await hideAs(ana, photos.kiss.id);
  await hideAs(ana, party);

  const decrypt = recordTraffic(server, guests);
  await page.goto(guests.url);
  await expectTiles(page, ['rings']);
  await button(tile(page, 'rings.jpg'), 'Favourite').click();
  await button(page, 'Open rings.jpg').click();
  await button(viewer(page), 'Close').click();
  await button(page, 'Download').click();
  const zip = await downloadBy(button(page, 'Download ZIP'));
  expect(Object.keys(zipHashes(zip.bytes))).toEqual([expect.stringContaining('rings')]);

  const { ids, keys, words, pictures } = await decrypt();
  expect(words).toMatch(/rings\.jpg.*Ceremony.*Ana & Tom/);
  expect(words).not.toMatch(/Boudoir|Party|robe|kiss|dance/);
  expect(pictures.length).toBeGreaterThan(1);
  expect(pictures.filter((picture) => !picture.equals(photos.rings.bytes))).toEqual([]);
  for (const photo of [photos.robe, photos.kiss, photos.dance]) {
    expect(ids).not.toContain(photo.id);
    expect(keys).not.toContainEqual(Buffer.from(photo.key));
  }
  expect(ids.filter((named) => [boudoir, client.linkId].includes(named))).toEqual([]);
  await expectNoLeak(server, [
    'For the cousins',
    'For the newlyweds',
    parseLinkAddress(guests.url).secret,
  ]);
});

test('a proofing client’s browser receives no clean picture', async ({ server, page }) => {
  const { open, id, photos } = await draftWedding(server);
  const proofs = await linkFor(open, id, 'proofs', { rights: { downloads: 'web' } });

  const decrypt = recordTraffic(server, proofs);
  await page.goto(proofs.url);
  await expect(page.getByText('No photos yet')).toBeVisible();
  await markPhotos(open);
  await expectTiles(page, ['robe', 'kiss', 'rings', 'dance']);
  await button(page, 'Open rings.jpg').click();
  const single = await downloadBy(button(viewer(page), 'Download web size'));
  await button(viewer(page), 'Close').click();
  await button(page, 'Download').click();
  const zip = await downloadBy(button(page, 'Download ZIP'));
  expect(Object.keys(zipHashes(zip.bytes))).toHaveLength(4);

  const library = await open.sync();
  const marked = [];
  for (const photo of Object.values(photos)) {
    for (const variant of ['marked-thumbnail', 'marked-preview']) {
      const bytes = await readWhole(openLibraryFile(open.account, library.get(photo.id), variant));
      expect(photo.bytes.equals(bytes)).toBe(false);
      marked.push(Buffer.from(bytes));
    }
  }
  const received = [...(await decrypt()).pictures, single.bytes];
  expect(received.length).toBeGreaterThan(8);
  expect(received.filter((picture) => !marked.some((one) => one.equals(picture)))).toHaveLength(0);
});

import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { rowsOf } from '../../dev/testing/rows';
import { giveName } from '../support/activity';
import { draftWedding } from '../support/audiences';
import { withLists } from '../support/choosing';
import { expect, test } from '../support/fixtures';
import {
  button,
  downloadBy,
  expectAccessible,
  galleryOf,
  heading,
  sha256,
  tile,
  viewer,
  zipHashes,
} from '../support/portal';
import { phoneWithSheet } from '../support/shareSheet';

const small = { size: { width: 150, height: 100 } };

test('a phone saves to Photos in batches, and carries on where it stopped', async ({
  anotherBrowser,
  server,
}) => {
  const photos = await drawShoot(23, small);
  const { studio, url } = await galleryOf(server, photos);
  const { page, sheet } = await phoneWithSheet(anotherBrowser);

  await page.goto(url);
  await button(page, 'Download').click();
  await button(page, 'Save 23 to Photos').click();
  sheet.dismissals = 1;
  await button(page, 'Save these 10').click();
  await expect.poll(() => sheet.dismissals).toBe(0);
  await button(page, 'Save these 10').click();
  await expect(page.getByText('11–20 of 23')).toBeVisible();
  await expect(button(page, 'Save these 10')).toBeEnabled();
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Download').click();
  await expect(page.getByText('10 of 23 already saved')).toBeVisible();
  await button(page, 'Save the other 13 to Photos').click();
  await button(page, 'Save these 10').click();
  await button(page, 'Save these 3').click();
  await expect(heading(page, 'All 23 saved')).toBeVisible();

  expect(sheet.taken.flat()).toEqual(
    photos.map(({ name, bytes }) => ({ name, hash: sha256(bytes) })),
  );
  await expect.poll(() => rowsOf(studio, 'links')).toMatchObject([{ downloadCount: 23 }]);
});

test('Download starts on the favourites, and takes a section or picked tiles', async ({
  anotherBrowser,
  server,
}) => {
  const { open, id } = await draftWedding(server);
  const { url } = await publishWithLink(open, id, OPEN_TO_ANYONE);
  const { page, sheet } = await phoneWithSheet(anotherBrowser);

  await page.goto(url);
  await button(page, 'Download').click();
  await page.getByRole('radio', { name: 'A section' }).check();
  await page.getByLabel('Which section').selectOption({ label: 'Ceremony' });
  await expect(button(page, 'Save 2 to Photos')).toBeVisible();
  const zip = await downloadBy(button(page, 'Download ZIP'));
  expect([zip.name, ...Object.keys(zipHashes(zip.bytes))]).toEqual([
    'Ana & Tom - Ceremony.zip',
    'Ceremony/kiss.jpg',
    'Ceremony/rings.jpg',
  ]);
  await button(page, 'Done').click();

  await button(page, 'Download').click();
  await button(page, 'Tick some').click();
  for (const name of ['rings.jpg', 'robe.jpg']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Continue').click();
  await button(page, 'Save 2 to Photos').click();
  await button(page, 'Save these 2').click();
  await button(page, 'Done').click();
  expect(sheet.taken).toMatchObject([[{ name: 'robe.jpg' }, { name: 'rings.jpg' }]]);

  await button(tile(page, 'kiss.jpg'), 'Favourite').click();
  await giveName(page, 'Amara');
  await button(page, 'Favourites 1').click();
  await button(page, 'Download').click();
  await expect(page.getByRole('radio', { name: 'Favourites' })).toBeChecked();
  await expect(button(page, 'Save 1 to Photos')).toBeVisible();
});

test('a named list is downloaded or saved by itself, with what others picked for it', async ({
  anotherBrowser,
  server,
}) => {
  const { url } = await withLists(server);
  const { page, sheet } = await phoneWithSheet(anotherBrowser);
  const names = [1, 2, 4, 5].map((index) => cameraName(index));
  const album = page.getByRole('radio', { name: 'Album' });

  await page.goto(url);
  await button(tile(page, cameraName(2)), 'Pick for Album').click();
  await giveName(page, 'Amara');
  await button(page, 'Download').click();
  await album.check();
  await button(page, 'Save 4 to Photos').click();
  await button(page, 'Save these 4').click();
  await button(page, 'Done').click();
  expect(sheet.taken.flat().map(({ name }) => name)).toEqual(names);

  await button(page, 'Download').click();
  await album.check();
  const zip = await downloadBy(button(page, 'Download ZIP'));
  expect(zip.name).toMatch(/ - Album\.zip$/);
  expect(Object.keys(zipHashes(zip.bytes))).toEqual(names);
});

test('one photo comes at web size, on a computer and on a phone', async ({
  page,
  anotherBrowser,
  server,
}) => {
  const [photo] = await drawShoot(1, small);
  const { url } = await galleryOf(server, [{ ...photo, record: small.size }]);
  const webSize = { name: photo.name, hash: sha256(photo.preview) };
  expect(webSize.hash).not.toBe(sha256(photo.bytes));

  await page.goto(url);
  await button(page, `Open ${cameraName(0)}`).click();
  const { name, bytes } = await downloadBy(button(viewer(page), 'Download web size'));
  expect({ name, hash: sha256(bytes) }).toEqual(webSize);

  const { page: phone, sheet } = await phoneWithSheet(anotherBrowser);
  await phone.goto(url);
  await button(phone, `Open ${cameraName(0)}`).click();
  await button(phone, 'Download original').click();
  await phone.getByRole('radio', { name: 'Web size' }).check();
  await button(phone, 'Save to Photos').click();
  await expect.poll(() => sheet.taken).toEqual([[webSize]]);
});

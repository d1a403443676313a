import { readFile } from 'node:fs/promises';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { awaitsOriginal, isFile } from '@glassine/core/library/item';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { anotherDevice } from '../../dev/testing/accounts';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button } from '../support/library';
import { downloadBy, sha256, tile, viewer, zipHashes } from '../support/portal';
import { answer, copiedText } from '../support/sharing';
import { chooseWith, uploadTray } from '../support/uploads';
import { ORIGINALS, dragOntoSection, photoOnDisk, shootOnDisk } from './gallerySupport';
import { dragOnto, fileRows, swallow, twoPartFilm } from './support';

const TITLE = 'Anna and Ben';
const GALLERIES = '/clients/galleries';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function sectionsOf(studio: OpenWorkspace) {
  const [gallery] = await studio.rows.fetch('galleries');
  const { sections } = (await loadContents(studio, gallery!.id)).arrangement;
  const library = await studio.sync();
  return sections.map(({ name, fileIds }) =>
    [name, ...fileIds.map((id) => library.get(id)?.name)].join(' '),
  );
}

test('a folder becomes a published gallery in five taps, and a client has it before the originals', async ({
  page,
  context,
  server,
}) => {
  const studio = await newStudio(server);
  const folder = await shootOnDisk(TITLE, 2);
  await openApp(page, studio.account, GALLERIES);
  const letThrough = swallow(server, ORIGINALS, 3);

  await test.step('five taps, the system’s picker included', async () => {
    await button(page, 'New gallery').click();
    await chooseWith(button(page, 'Upload a folder'), folder);
    await button(page, 'Publish').click();
    await button(page, 'Publish and create link').click();
    await expect.poll(() => copiedText(page)).toMatch(/^http.*#/);
  });
  const url = await copiedText(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(uploadTray(page)).toContainText('Gallery ready · 3 of 4 originals uploaded');
  await expect(page.getByLabel('Original not uploaded yet')).toHaveCount(1);
  expect(await sectionsOf(studio)).toEqual([
    'Getting ready DSC_1.jpg DSC_2.jpg',
    'Ceremony DSC_101.jpg DSC_102.jpg',
  ]);

  const client = await context.newPage();
  await client.goto(url);
  await button(client, 'Download').first().click();
  await expect(client.getByText('1 original is still on its way.')).toBeVisible();
  const part = await downloadBy(button(client, 'Download the 3 ready now'));
  expect([part.name, Object.keys(zipHashes(part.bytes)).length]).toEqual([
    `3 of 4 - ${TITLE}.zip`,
    3,
  ]);
  await expect(client.getByText('This ZIP has only the others.')).toBeVisible();
  await button(client, 'Done').click();
  await tile(client, studio.library.descendants(null).find(awaitsOriginal)!.name).click();
  await button(viewer(client), 'Download original').click();
  await expect(
    client.getByText(/not downloaded\. This photo’s original is still on its way\.$/),
  ).toBeVisible();
  await client.keyboard.press('Escape');

  letThrough();
  await expect(uploadTray(page)).toContainText('All 4 originals uploaded');
  await expect(page.getByLabel('Original not uploaded yet')).toHaveCount(0);
  await button(client, 'Download').first().click();
  const whole = zipHashes((await downloadBy(button(client, 'Download ZIP'))).bytes);
  expect(Object.keys(whole)).toHaveLength(4);
  for (const [name, hash] of Object.entries(whole))
    expect(hash).toBe(sha256(await readFile(`${folder}/${name}`)));

  const hashes = studio.library
    .descendants(null)
    .filter(isFile)
    .map((file) => file.studio!.contentHash!);
  await expectNoLeak(server, [TITLE, 'Getting ready', 'DSC_101', ...hashes]);
});

test('a film that has yet to arrive is counted in a client’s download, until its batch is stopped', async ({
  page,
  context,
  server,
}) => {
  const studio = await newStudio(server);
  const folder = await shootOnDisk(TITLE, 1);
  await twoPartFilm(`${TITLE}/Ceremony/Vows.mp4`);
  await openApp(page, studio.account, GALLERIES);
  swallow(server, /\/parts\//);
  await button(page, 'New gallery').click();
  await chooseWith(button(page, 'Upload a folder'), folder);
  await expect(uploadTray(page)).toContainText('Gallery ready · 2 of 3 originals uploaded');
  const [gallery] = await studio.rows.fetch('galleries');
  const { url } = await publishWithLink(studio, gallery!.id, OPEN_TO_ANYONE);

  const client = await context.newPage();
  await client.goto(url);
  await button(client, 'Download').first().click();
  await expect(client.getByText('1 original is still on its way.')).toBeVisible();
  const part = await downloadBy(button(client, 'Download the 2 ready now'));
  expect(part.name).toBe(`2 of 3 - ${TITLE}.zip`);
  await button(client, 'Done').click();

  await button(page, 'Stop batch').click();
  await button(page, 'Stop').click();
  await expect.poll(async () => (await server.pool.query('table coming_files')).rowCount).toBe(0);
  await button(client, 'Download').first().click();
  expect((await downloadBy(button(client, 'Download ZIP'))).name).toBe(`${TITLE}.zip`);
});

test('files dropped on a gallery join a section, go by capture time, or become new versions', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  await openApp(page, studio.account, GALLERIES);
  await expect(button(page, 'New gallery')).toBeVisible();
  await (
    await dragOnto(page, await shootOnDisk(TITLE, 1))
  )();
  await expect(page.getByRole('heading', { name: 'Ceremony' })).toBeVisible();

  const drop = await dragOntoSection(page, await photoOnDisk('aimed.jpg', 200), 'Getting ready');
  await expect(page.getByText('Drop to add to Getting ready')).toBeVisible();
  await drop();
  await expect(button(page, 'aimed.jpg')).toBeVisible();

  await button(page, 'Add photos').click();
  const files = [await photoOnDisk('loose.jpg', 105), await photoOnDisk('DSC_1-Edit.jpg', 1, 0.1)];
  await chooseWith(button(page, 'Upload photos'), files);
  await button(page, 'Upload as a new version').click();
  await button(page, 'Place by capture time').click();
  await expect
    .poll(() => sectionsOf(studio))
    .toEqual(['Getting ready DSC_1-Edit.jpg aimed.jpg', 'Ceremony DSC_101.jpg loose.jpg']);
});

test('another device says where the originals are and sends one, and Stop says what will leave', async ({
  page,
  browser,
  server,
}) => {
  const { account } = await newStudio(server);
  const files = [await photoOnDisk('DSC_1.jpg', 1), await photoOnDisk('DSC_2.jpg', 2)];
  await page.route(
    /\/files\/[^/]+$/,
    (route) => route.request().method() === 'PUT' || route.continue(),
  );
  await openApp(
    page,
    await anotherDevice(server, account, { name: 'Studio iMac', kind: 'browser' }),
    GALLERIES,
  );
  await button(page, 'New gallery').click();
  await chooseWith(button(page, 'Upload photos'), files);
  await answer(page, 'Title', TITLE, 'Create gallery');
  await expect(uploadTray(page)).toContainText('Gallery ready · 0 of 2 originals uploaded');

  const other = await browser.newPage();
  await openApp(other, account, new URL(page.url()).pathname);
  await expect(other.getByText(/They’re still on .*Studio iMac/)).toBeVisible();
  await button(other, 'Upload from here').click();
  await chooseWith(button(other, 'Choose files'), files[0]!);
  await expect(other.getByText('Original uploaded')).toBeVisible();
  await expect(other.getByText('1 original isn’t uploaded yet')).toBeVisible();

  await button(page, 'Stop batch').click();
  await expect(page.getByText(/1 photo will leave the gallery.* No client’s picks/)).toBeVisible();
  await button(page, 'Stop').click();
  await expect(button(other, 'DSC_2.jpg')).toBeHidden();
  await expect.poll(() => fileRows(server)).toEqual([{ status: 'ready', uploadedParts: 1 }]);
  await other.close();
});

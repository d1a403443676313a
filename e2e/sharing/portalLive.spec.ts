import { closeRequest, deleteRequest } from '@glassine/core/api/contracts/requests';
import { changeLink, revokeLink } from '@glassine/core/api/contracts/sharing';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { releaseItems } from '@glassine/core/requests/held';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { drawPhoto } from '../../dev/testing/pictures';
import { openDrop, requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { giveName } from '../support/activity';
import { expect, test } from '../support/fixtures';
import {
  button,
  downloadBy,
  drawnWidths,
  heading,
  tile,
  viewer,
  zipHashes,
} from '../support/portal';

async function photo(name: string, width = 480) {
  const record = { width, height: 320 };
  const bytes = await drawPhoto(1, record);
  return { name, bytes, thumbnail: bytes, preview: bytes, record };
}

/** A link to a.jpg, b.jpg and c.jpg, or to b.jpg alone. */
async function deliver(server, kind: 'gallery' | 'folder' | 'file') {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'Shoot');
  const photos = await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map((name) => photo(name)));
  const [a, b, c] = await uploadFiles(studio, photos, folder.id);
  const link = await (kind === 'gallery'
    ? publishGallery(studio, { title: 'Shoot', itemIds: [folder.id] })
    : shareItems(studio, [kind === 'folder' ? folder.id : b.id]));
  const params = { id: link.linkId };
  return {
    ...{ ...link, studio, folder, a, b, c },
    change: (body) => studio.account.api.call(changeLink, { params, body }),
    revoke: () => studio.account.api.call(revokeLink, { params }),
  };
}

const missEveryEvent = (page) => page.context().route('**/visit/events', (route) => route.abort());
const slide = (page, name) => viewer(page).getByRole('img', { name, exact: true });
const REMOVED = 'The sender has removed what you were looking at.';

test('an open photo keeps its heart and thread through a swap, and leaves no trace when removed', async ({
  server,
  page,
}) => {
  const { studio, gallery, url, b } = await deliver(server, 'gallery');
  const [edit] = await uploadFiles(studio, [await photo('b-Edit.jpg', 400)]);
  await page.goto(url);
  await button(tile(page, 'a.jpg'), 'Favourite').click();
  await giveName(page, 'Amara');
  await button(tile(page, 'b.jpg'), 'Favourite').click();
  await button(page, 'Send selection').click();
  await button(page, 'Send 2 photos').click();
  const sent = page.getByRole('dialog', { name: 'Selection sent' });
  await button(sent, 'Close').click();
  await button(page, 'Open b.jpg').click();
  await button(viewer(page), /comment/i).click();
  await viewer(page).getByRole('textbox').fill('Warmer, please');
  await button(viewer(page), 'Send').click();
  await expect(viewer(page).getByRole('log')).toContainText('Warmer, please');

  await replacePhotos(studio, gallery.id, [{ oldFileId: b.id, newFileId: edit.id }]);
  await expect.poll(() => drawnWidths(slide(page, 'b-Edit.jpg'))).toContain(400);
  await expect(slide(page, 'b.jpg')).toHaveCount(0);
  await expect(button(viewer(page), 'Favourite')).toHaveAttribute('aria-pressed', 'true');
  await expect(viewer(page).getByRole('log')).toContainText('Warmer, please');
  for (const count of [1, 2]) {
    await button(viewer(page), 'Favourite').click();
    await expect(page.locator('.filter-tabs')).toContainText(`Favourites ${count}`);
  }
  const outbox = () => page.evaluate((id) => localStorage[`glassine.outbox.${id}`], gallery.id);
  await expect.poll(outbox).toBe('[]');
  await page.reload();
  await expect(slide(page, 'b-Edit.jpg')).toBeInViewport();

  await rearrangeGallery(studio, gallery.id, (now) => removeFiles(now, [edit.id]));
  await expect(viewer(page)).toBeHidden();
  await expect(page.getByText(REMOVED)).toBeVisible();
  await expect(page.locator('.filter-tabs [aria-pressed]')).toHaveText([
    'All',
    'Favourites 1',
    'Comments',
  ]);
  await page.locator('.selection-bar button').click();
  await expect(sent).toContainText('1 photo that you chose is no longer in the gallery.');
  await expect(sent.locator('.selection-photo')).toHaveCount(1);
});

for (const kind of ['gallery', 'folder'] as const) {
  test(`a ${kind}’s tiles open after a reload on a photo that has gone`, async ({
    server,
    page,
  }) => {
    const { studio, url, b } = await deliver(server, kind);
    await missEveryEvent(page);
    await page.goto(url);
    await button(page, 'Open b.jpg').click();
    await expect(slide(page, 'b.jpg')).toBeInViewport();
    await trashItems(studio, [b.id]);
    await page.reload();
    await expect(page.getByText(REMOVED)).toBeVisible();
    await button(page, 'Open c.jpg').click();
    await expect(slide(page, 'c.jpg')).toBeInViewport();
  });

  test(`a ${kind}’s ZIP is tried again without a file that has gone`, async ({ server, page }) => {
    const { studio, url, b } = await deliver(server, kind);
    await missEveryEvent(page);
    await page.goto(url);
    await button(page, 'Download').click();
    // The dialog reads the listing afresh, and must have done so before the file goes.
    await expect(button(page, 'Download ZIP')).toBeEnabled();
    await trashItems(studio, [b.id]);
    await button(page, 'Download ZIP').click();
    const zip = await downloadBy(button(page, 'Try again'));
    expect(Object.keys(zipHashes(zip.bytes))).toEqual(['a.jpg', 'c.jpg']);
    await expect(page.getByText('The sender has removed 1 file')).toBeVisible();
  });

  test(`turning a ${kind}’s downloads off ends its web-size ZIP`, async ({ server, page }) => {
    const { url, c, change } = await deliver(server, kind);
    await page.context().route(`**/${c.id}/preview`, () => undefined);
    await page.goto(url);
    await button(page, 'Download').click();
    await page.getByRole('radio', { name: 'Web size' }).check();
    await button(page, 'Download ZIP').click();
    await expect(heading(page, 'Downloading')).toBeVisible();
    await change({ allowDownload: false });
    await expect(page.getByText('The sender has turned downloads off.')).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(page, /Download/)).toHaveCount(0);
  });
}

test('a folder’s open photo stays in view as others come, go and are renamed', async ({
  server,
  page,
}) => {
  const { studio, folder, url, a, c } = await deliver(server, 'folder');
  await page.goto(url);
  await button(page, 'Open b.jpg').click();
  await expect(viewer(page)).toContainText('2 of 3');
  await trashItems(studio, [a.id]);
  await uploadFiles(studio, [await photo('d.jpg')], folder.id);
  await renameItem(studio, c.id, 'cake.jpg');
  await expect(tile(page, 'cake.jpg')).toBeAttached();
  await expect(viewer(page)).toContainText('1 of 3');
  await expect(slide(page, 'b.jpg')).toBeInViewport();
  await expect(slide(page, 'a.jpg')).toHaveCount(0);
  await page.keyboard.press('End');
  await expect(slide(page, 'd.jpg')).toBeInViewport();
  await page.keyboard.press('ArrowLeft');
  await expect(viewer(page)).toContainText('cake.jpg');
});

test('a file’s page follows its name, its link’s settings and its deletion', async ({
  server,
  page,
}) => {
  const { studio, url, b, change } = await deliver(server, 'file');
  await page.goto(url);
  await button(page, 'Open b.jpg').click();
  await expect(button(page, 'Download original')).toBeVisible();
  await Promise.all([
    renameItem(studio, b.id, 'Cover.png'),
    change({ rights: { downloads: 'web' } }),
  ]);
  await expect(viewer(page)).toContainText('Cover.png');
  expect((await downloadBy(button(page, 'Download web size'))).name).toBe('Cover.jpg');
  await change({ allowDownload: false });
  await expect(button(page, /Download/)).toHaveCount(0);
  await trashItems(studio, [b.id]);
  await expect(viewer(page)).toBeHidden();
  await expect(page.getByText(/removed/).first()).toBeVisible();
});

test('a gallery’s page drops what its link no longer allows, and closes when it is revoked', async ({
  server,
  page,
}) => {
  const { url, change, revoke } = await deliver(server, 'gallery');
  await page.goto(url);
  await expect(button(page, 'Favourite')).toHaveCount(3);
  await change({ rights: { hearts: false } });
  await expect(button(page, /Favourite/)).toHaveCount(0);
  await revoke();
  await expect(tile(page, 'a.jpg')).toBeHidden();
  await expect(button(page, 'Try again')).toBeVisible();
});

test('an open drop page closes with its request, however that ends', async ({ server, page }) => {
  const studio = await newStudio(server);
  const { id: folderId } = await createFolder(studio, null, 'From clients');
  for (const end of [
    (id) => studio.account.api.call(closeRequest, { params: { id } }),
    (id) => studio.account.api.call(deleteRequest, { params: { id } }),
    () => trashItems(studio, [folderId]),
  ]) {
    const { id, url } = await requestFiles(studio, 'Logos', { folderId });
    await page.goto(url);
    await expect(button(page, 'Choose files')).toBeVisible();
    await end(id);
    await expect(page.getByRole('heading', { name: 'This request is closed' })).toBeVisible();
    await expect(button(page, 'Choose files')).toBeHidden();
  }
});

test('an open gallery ends and returns with its photos, and gains one that is released', async ({
  server,
  page,
}) => {
  const studio = await newStudio(server);
  const [own] = await uploadFiles(studio, [await photo('Own.jpg')]);
  const request = await requestFiles(studio, 'Second shooter');
  await (await openDrop(server, request.url, 'Maya')).send([await photo('Theirs.jpg')]);
  await adoptArrivals(studio);
  const received = (await studio.sync())
    .descendants(null)
    .find(({ name }) => name === 'Theirs.jpg');
  const { url } = await publishGallery(studio, { title: 'Day 1', itemIds: [own.id, received.id] });
  await page.goto(url);
  await expect(tile(page, 'Own.jpg')).toBeVisible();
  await expect(tile(page, 'Theirs.jpg')).toBeHidden();

  await releaseItems(studio, [received]);
  await settleOwedGrants(studio);
  await expect(tile(page, 'Theirs.jpg')).toBeVisible();
  await trashItems(studio, [own.id, received.id]);
  await expect(heading(page, 'This gallery has ended')).toBeVisible();
  await restoreItems(studio, [own.id]);
  await expect(tile(page, 'Own.jpg')).toBeVisible();
});

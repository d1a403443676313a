import { drawnPhotos } from '../../dev/seed/pictures/drawnPhotos';
import { synthesiseTune, withPreviews } from '../../dev/testing/media';
import { draftGallery } from '../../dev/testing/sharing';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { answerInstead, refuseThisRelease, UNAVAILABLE } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button, galleryOf, tile } from '../support/portal';
import { pickFiles, uploadTray } from '../support/uploads';
import { openLibraryOf, player, viewer } from '../support/viewer';

const PHOTO = 'IMG_2041.jpg';
const CONTENT = /\/files\/.*\/(preview|original)/;

test('failures in the app, and Update Glassine', async ({ page, server }) => {
  const tune = { name: 'Slideshow theme.wav', bytes: synthesiseTune(5) };
  await openLibraryOf(page, server, [...(await drawnPhotos('mountainsDayOne')), tune]);
  await answerInstead(page, CONTENT);
  await button(page, PHOTO).click();
  await expect(viewer(page)).toContainText(UNAVAILABLE);
  await capture(page, 'viewer-fault');
  await button(viewer(page), 'Download').click();
  await button(viewer(page), 'Close viewer').click();
  await button(page, tune.name).click();
  await expect(player(page)).toContainText(UNAVAILABLE);
  await capture(page, 'dock-fault');

  await page.context().setOffline(true);
  await pickFiles(page, { name: 'Notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Hi') });
  await expect(uploadTray(page)).toBeVisible();
  refuseThisRelease(server);
  await page.context().setOffline(false);
  await expect(page.getByText('1 upload is kept')).toBeVisible();
  await capture(page, 'update');
});

test('a failure in a client’s lightbox', async ({ page, server }) => {
  const photos = await Promise.all((await drawnPhotos('mountainsDayOne')).map(withPreviews));
  await answerInstead(page, CONTENT);
  await page.goto((await galleryOf(server, photos)).url);
  await tile(page, PHOTO).getByRole('button').first().click();
  await expect(viewer(page)).toContainText(UNAVAILABLE);
  await capture(page, 'portal-fault');
});

test('what needs a newer app', async ({ page, server }) => {
  const photos = await Promise.all((await drawnPhotos('mountainsDayOne')).map(withPreviews));
  const { studio, url, itemIds } = await galleryOf(server, photos);
  const draft = await draftGallery(studio, { title: 'Later', itemIds });
  for (const [table, column, id] of [
    ['files', 'name_enc', itemIds[1]],
    ['galleries', 'title_enc', draft.id],
  ]) {
    const raiseVersion = `update ${table} set ${column} = set_byte(${column}, 0, 9) where id = $1`;
    await server.pool.query(raiseVersion, [id]);
  }

  await page.goto(url);
  await button(page, /^Needs a newer page/).scrollIntoViewIfNeeded();
  await capture(page, 'portal-newer');
  await openApp(page, studio.account, '/library');
  await button(page, /^Needs a newer app/).scrollIntoViewIfNeeded();
  await capture(page, 'library-newer');
  await page.getByRole('tab', { name: /^Clients/ }).click();
  await page.getByRole('tab', { name: 'Galleries' }).click();
  await expect(button(page, /^Needs a newer app/)).toBeVisible();
  await capture(page, 'galleries-newer');
});

import { drawnPhotos } from '../../dev/seed/pictures/drawnPhotos';
import { makeFilm } from '../../dev/testing/film';
import { synthesiseTune, withPreviews } from '../../dev/testing/media';
import {
  answerInstead,
  cutObjectsShort,
  INCOMPLETE,
  interceptFromStart,
  UNAVAILABLE,
} from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button, galleryOf, tile } from '../support/portal';
import { askForCode } from '../support/signIn';
import { openLibraryOf, player, viewer } from '../support/viewer';

const ORIGINAL = /\/original/;
const PREVIEW = /\/files\/.*\/preview/;
const HOTEL = { status: 200, body: '<html><body>Welcome to the hotel</body></html>' };

async function media() {
  const [photo] = await drawnPhotos('mountainsDayOne');
  return [
    { ...photo!, name: 'Ridge.jpg' },
    { name: 'Film.webm', bytes: await makeFilm(5) },
    { name: 'Tune.wav', bytes: synthesiseTune(5) },
  ];
}

const filmIsReady = (page) =>
  expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBeGreaterThan(0);

test('signing in says “You’re offline” when the server cannot be reached', async ({ page }) => {
  await page.route(/\/auth\/email\/start/, (route) => route.abort());
  await page.goto('/');
  await askForCode(page, 'ana@example.com');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
});

test('the viewer, the player and a download say what went wrong, and go on', async ({
  page,
  server,
}) => {
  await interceptFromStart(page);
  await openLibraryOf(page, server, await media());
  const shown = viewer(page);
  const close = async () => {
    await button(shown, 'Close viewer').click();
    await expect(shown).toBeHidden();
  };

  await page.route(PREVIEW, (route) => route.abort());
  await button(page, 'Ridge.jpg').click();
  await expect(shown).toContainText('The server isn’t answering');
  await page.unroute(PREVIEW);
  await expect(button(shown, 'Try again')).toBeHidden();

  let mend: () => unknown = await answerInstead(page, ORIGINAL, HOTEL);
  const download = page.waitForEvent('download');
  await button(shown, 'Download').click();
  await close();
  await expect(page.getByRole('region', { name: 'Downloading' })).toContainText('This Wi-Fi');
  await mend();
  await download;

  mend = await answerInstead(page, ORIGINAL);
  await button(page, 'Film.webm').click();
  await expect(shown).toContainText(UNAVAILABLE);
  await mend();
  await filmIsReady(page);
  await expect(shown).not.toContainText(UNAVAILABLE);
  await close();

  mend = cutObjectsShort(server);
  await button(page, 'Film.webm').click();
  await expect(shown).toContainText(INCOMPLETE);
  await close();
  await button(page, 'Tune.wav').click();
  await expect(player(page)).toContainText(INCOMPLETE);
  mend();
  await button(player(page), 'Try again').click();
  await expect(player(page)).toContainText(/0:0[1-4]/);
});

test('so do a client’s lightbox, player and download', async ({ page, server }) => {
  const { url } = await galleryOf(server, await Promise.all((await media()).map(withPreviews)));
  const shown = viewer(page);
  const open = (name: string) => tile(page, name).getByRole('button').first().click();

  let mend: () => unknown = await answerInstead(page, PREVIEW, { body: Buffer.alloc(999) });
  await page.goto(url);
  await open('Ridge.jpg');
  await expect(shown.getByRole('alert')).toContainText('It may have been damaged');
  await mend();
  await button(shown, 'Try again').click();
  await expect(shown.getByRole('img', { name: 'Ridge.jpg' }).locator('img')).toHaveCount(2);

  mend = await answerInstead(page, ORIGINAL, HOTEL);
  const download = page.waitForEvent('download');
  await button(shown, 'Download original').click();
  await expect(page.getByText('This Wi-Fi wants you to sign in')).toBeVisible();
  await mend();
  await download;
  await page.keyboard.press('Escape');
  await expect(shown).toBeHidden();

  const restore = cutObjectsShort(server);
  await open('Film.webm');
  await expect(shown).toContainText(INCOMPLETE);
  restore();
  mend = await answerInstead(page, ORIGINAL);
  await button(shown, 'Try again').click();
  await expect(shown.getByRole('alert')).toContainText(UNAVAILABLE);
  await mend();
  await filmIsReady(page);
  await expect(shown.getByRole('alert')).toBeHidden();
});

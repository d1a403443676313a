import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { LAYOUTS, THEMES } from '@glassine/core/rules/galleryThemes';
import { createFolder } from '@glassine/core/library/createFolder';
import { plantFiles } from '../../dev/testing/libraryBulk';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { publishGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { expect, test } from '../support/fixtures';
import { pressBack } from '../support/history';
import { expectNoLeak } from '../support/leaks';
import {
  BRAND_NAME,
  button,
  drawnWidths,
  expectAccessible,
  galleryOf,
  giveBrand,
  heading,
  setPlan,
  tile,
  viewer,
} from '../support/portal';

test('each theme has its title face and passes axe, and the brand shows only on Pro', async ({
  page,
  server,
}) => {
  const words = { title: 'Amara & <b>Tom</b> 結婚式', note: 'With love from <i>all of us</i>' };
  const { studio, url, gallery } = await galleryOf(server, await drawShoot(2), words);
  await giveBrand(server, studio);

  await page.goto(url);
  for (const [theme, { titleFace, dark, cover }] of THEMES.entries()) {
    await restyleGallery(studio, gallery.id, { theme, layout: LAYOUTS[theme % LAYOUTS.length] });
    await page.reload();
    await expect(heading(page, words.title)).toHaveCSS('font-family', RegExp(titleFace));
    const isReversed = dark || cover === 'over';
    await expect(page.locator('.brand img')).toHaveCSS('filter', `invert(${Number(isReversed)})`);
    await expect(tile(page, cameraName(1))).toBeVisible();
    await expectAccessible(page);
  }
  await expect(page.getByText(words.note)).toBeVisible();
  await expect(page).toHaveTitle(`${words.title} · ${BRAND_NAME}`);
  await expect.poll(() => drawnWidths(page.locator('.brand'))).toEqual([160]);

  await setPlan(server, studio, 'free');
  await page.reload();
  await expect(page.getByText('Delivered with Glassine')).toBeVisible();
  await expect(page.getByText(BRAND_NAME)).toBeHidden();
  await expectNoLeak(server, [
    words.title,
    words.note,
    BRAND_NAME,
    cameraName(0),
    url.split('#')[1]!,
  ]);
});

test('the lightbox answers to keys, swipes, zoom and Back, and plays a slideshow', async ({
  page,
  server,
}) => {
  const { url } = await galleryOf(
    server,
    await drawShoot(3, { size: { width: 2400, height: 1600 } }),
  );
  const shows = (position: number) =>
    expect(viewer(page).getByText(`${position} of 3`)).toBeVisible();
  async function drag(x: number, y: number) {
    await page.mouse.move(300, 380);
    await page.mouse.down();
    await page.mouse.move(300 + x, 380 + y, { steps: 12 });
    await page.mouse.up();
  }

  await page.goto(url);
  await button(page, `Open ${cameraName(0)}`).click();
  const first = viewer(page).getByRole('img', { name: cameraName(0) });
  await expect.poll(() => drawnWidths(first)).toEqual([640, 2048]);
  await button(page, 'Zoom in').click();
  await expect.poll(() => drawnWidths(first)).toContain(2400);
  await button(page, 'Zoom out').click();
  await expectAccessible(page);

  await page.keyboard.press('ArrowRight');
  await shows(2);
  await drag(-290, 0);
  await shows(3);
  await page.goBack();
  await expect(viewer(page)).toBeHidden();
  await expect(button(page, `Open ${cameraName(2)}`)).toBeFocused();
  expect(page.url()).toBe(url);

  await page.keyboard.press('Enter');
  await shows(3);
  await page.keyboard.press('Home');
  await shows(1);
  await drag(0, 440);
  await expect(viewer(page)).toBeHidden();

  await button(page, 'Slideshow').click();
  await shows(2);
  await button(page, 'Pause slideshow').click();
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toBeHidden();

  // However it was closed, the lightbox left nothing in the history.
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('Back closes a dialog, and one closed by hand costs no extra step', async ({
  page,
  server,
}) => {
  const { url } = await galleryOf(server, await drawShoot(2));
  await page.goto(url);
  const dialog = page.getByRole('dialog');
  for (const close of [() => page.goBack(), () => button(dialog, 'Close').click()]) {
    await button(page, 'Download').click();
    await expect(dialog).toBeVisible();
    await close();
    await expect(dialog).toBeHidden();
    expect(page.url()).toBe(url);
  }
  await pressBack(page);
  await expect(page).toHaveURL('about:blank');
});

test('a card on a dense screen sharpens, and a picture that failed to come is fetched again', async ({
  anotherBrowser,
  server,
}) => {
  const { url } = await galleryOf(server, await drawShoot(1), { layout: 'cards' });
  const page = await anotherBrowser({ deviceScaleFactor: 3, serviceWorkers: 'block' });
  await page.route('**/thumbnail', (route) => route.abort(), { times: 1 });
  await page.goto(url);
  await expect.poll(() => drawnWidths(tile(page, cameraName(0)))).toEqual([640, 900]);
});

test('thumbnails are asked for before the page’s code has arrived, and only once', async ({
  anotherBrowser,
  server,
}) => {
  const page = await anotherBrowser({ serviceWorkers: 'block' });
  const { url } = await galleryOf(server, await drawShoot(2));
  const asked: string[] = [];
  // Once its live stream opens, the page rightly asks again, for edits made in between.
  await page.route('**/visit/events', (route) => route.abort());
  page.on('request', (request) => asked.push(...(request.url().match(/visit$|thumbnail$/) ?? [])));
  async function expectEachOnce() {
    await expect(page.locator('.tile:has(img)')).toHaveCount(2);
    expect(asked.splice(0)).toEqual(['visit', 'thumbnail', 'thumbnail']);
  }

  const thumbnailAsked = page.waitForRequest('**/thumbnail');
  await page.route('**/index-*.js', (route) => thumbnailAsked.then(() => route.continue()));

  await page.goto(url);
  await expectEachOnce();

  // The other way round: the page's code is already waiting when the reply comes.
  await page.route('**/visit', async (route) => {
    await page.getByRole('main').waitFor();
    await route.continue();
  });
  await page.reload();
  await expectEachOnce();
});

test('a long gallery draws few tiles, jumps to a section and keeps its place when turned', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Wedding');
  for (const section of ['Ceremony', 'Party']) {
    const { id: parentId } = await createFolder(studio, shoot.id, section);
    const photos = Array.from({ length: 300 }, (_, index) => ({
      name: `${section} ${index + 1}.jpg`,
      parentId,
      width: index % 3 ? 6000 : 2667,
      height: 4000,
    }));
    await plantFiles(server, studio, photos);
  }
  const { url } = await publishGallery(studio, {
    title: 'Wedding',
    itemIds: [shoot.id],
    order: 'name',
  });

  await page.goto(url);
  await expect(page.getByText('600 photos')).toBeVisible();
  await button(page, 'Party').click();
  await expect(tile(page, 'Party 1.jpg')).toBeInViewport();
  await expect(button(page, 'Party')).toHaveAttribute('aria-current', 'true');
  expect(await button(page, /^Open /).count()).toBeLessThan(60);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(heading(page, 'Party')).toHaveCSS('height', '136px');
  await expect(tile(page, 'Party 1.jpg')).toBeInViewport();

  await button(page, 'Open Party 1.jpg').click();
  await expect(viewer(page).getByText('301 of 600')).toBeVisible();
  await expect(async () => {
    await page.keyboard.press('End');
    await expect(viewer(page).getByText('600 of 600')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await page.keyboard.press('Escape');
  await expect(tile(page, 'Party 300.jpg')).toBeInViewport();
});

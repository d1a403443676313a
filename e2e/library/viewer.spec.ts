import { renameItem } from '@glassine/core/library/renameItem';
import { trashItems } from '@glassine/core/trash/trashItems';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { makeFilm } from '../../dev/testing/film';
import { drawPhoto } from '../../dev/testing/pictures';
import { expect, test } from '../support/fixtures';
import { button, expectItems, giveName } from '../support/library';
import { expectNoLeak } from '../support/leaks';
import { expectAccessible } from '../support/portal';
import {
  boxOf,
  openLibraryOf,
  recordPhotoBoxes,
  shownDocument,
  shownPhoto,
  swipe,
  touch,
  viewer,
} from '../support/viewer';

const shoot = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, n) => ({
      name: `IMG_${n + 1}.jpg`,
      bytes: await drawPhoto(n + 1),
    })),
  );

const near = (box: object) =>
  Object.fromEntries(Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, -1)]));

const expectWidth = (page: Page, name: string) =>
  expect.poll(async () => (await boxOf(shownPhoto(page, name))).width);

function countOriginalBytes(page: Page) {
  const fetched = { bytes: 0 };
  page.on('request', (request) => {
    const [first = 0, last = 0] = request.headers().range?.match(/\d+/g)?.map(Number) ?? [];
    if (request.url().endsWith('/original')) fetched.bytes += last - first + 1;
  });
  return fetched;
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a photo grows out of its tile, and a swipe down shrinks the one now showing into its own', async ({
    page,
    server,
  }) => {
    await openLibraryOf(page, server, await shoot(3));
    const firstTile = await boxOf(button(page, 'IMG_1.jpg'));
    const secondTile = await boxOf(button(page, 'IMG_2.jpg'));
    const boxes = await recordPhotoBoxes(page);

    await button(page, 'IMG_1.jpg').tap();
    await expectWidth(page, 'IMG_1.jpg').toBe(390);
    expect((await boxes())[0]).toEqual(near(firstTile));

    await swipe(page, [
      [340, 420],
      [40, 426],
    ]);
    const fitted = near({ x: 0, y: 292, width: 390, height: 260 });
    await expect.poll(() => boxOf(shownPhoto(page, 'IMG_2.jpg'))).toEqual(fitted);

    const lift = await touch(page, [
      [195, 400],
      [195, 660],
    ]);
    await expectWidth(page, 'IMG_2.jpg').toBeLessThan(340);
    expect((await boxOf(shownPhoto(page, 'IMG_2.jpg'))).y).toBeGreaterThan(480);
    await lift();
    await expect(viewer(page)).toBeHidden();
    expect((await boxes()).at(-1)).toEqual(near(secondTile));
  });

  test('pinching and double-tapping zoom, and only then is the original fetched', async ({
    page,
    server,
  }) => {
    const fetched = countOriginalBytes(page);
    await openLibraryOf(page, server, await shoot(2));
    await button(page, 'IMG_1.jpg').tap();
    await expectWidth(page, 'IMG_1.jpg').toBe(390);
    await expect(shownPhoto(page, 'IMG_1.jpg').locator('img')).toHaveCount(2);
    expect(fetched.bytes).toBe(0);

    await swipe(
      page,
      [
        [160, 420],
        [40, 420],
      ],
      [
        [230, 420],
        [350, 420],
      ],
    );
    await expectWidth(page, 'IMG_1.jpg').toBeGreaterThan(600);
    await expect(shownPhoto(page, 'IMG_1.jpg').locator('img')).toHaveCount(3);
    expect(fetched.bytes).toBeGreaterThan(0);

    const { x } = await boxOf(shownPhoto(page, 'IMG_1.jpg'));
    await swipe(page, [
      [340, 420],
      [40, 420],
    ]);
    await expect.poll(async () => (await boxOf(shownPhoto(page, 'IMG_1.jpg'))).x).toBeLessThan(x);

    await page.mouse.dblclick(195, 420);
    await expectWidth(page, 'IMG_1.jpg').toBe(390);
    await page.mouse.dblclick(195, 420);
    await expectWidth(page, 'IMG_1.jpg').toBe(975);
  });
});

test('the keys and the wheel work, and the info panel docks beside the photo', async ({
  page,
  server,
}) => {
  await openLibraryOf(page, server, await shoot(3));
  await button(page, 'IMG_1.jpg').click();
  await expectWidth(page, 'IMG_1.jpg').toBe(390);
  for (const [key, position] of [
    ['ArrowRight', '2 of 3'],
    ['ArrowRight', '3 of 3'],
    ['ArrowLeft', '2 of 3'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(viewer(page).getByText(position)).toBeVisible();
  }
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, -300);
  await expectWidth(page, 'IMG_2.jpg').toBe(780);

  await viewer(page).getByRole('button', { name: 'Info' }).click();
  const info = page.getByRole('dialog', { name: 'Info' });
  for (const fact of [
    'IMG_2.jpg',
    /\d+ kB/,
    '900 × 600',
    /4 Jan.*09:02/,
    'Canon EOS R5',
    '50 mm · f/2.8 · 1/250 s · ISO 200',
  ]) {
    await expect(info).toContainText(fact);
  }
  const expectBox = (name: string) => expect.poll(() => boxOf(shownPhoto(page, name)));
  await expectBox('IMG_2.jpg').toEqual({ x: 0, y: 81, width: 390, height: 260 });
  await page.keyboard.press('ArrowRight');
  await expect(info).toContainText('IMG_3.jpg');
  await page.setViewportSize({ width: 800, height: 500 });
  await expectBox('IMG_3.jpg').toEqual({ x: 0, y: 110, width: 420, height: 280 });
  await expectAccessible(page);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.keyboard.press('Escape');
  await expect(info).toBeHidden();
  await expect(viewer(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toBeHidden();
  await expect(button(page, 'IMG_3.jpg')).toBeFocused();
  await expectNoLeak(server, ['Canon EOS R5', 'RF50mm F1.2 L USM', '2027-01-04T09:02']);
});

test('a shoot is culled and renamed without leaving the viewer', async ({ page, server }) => {
  await openLibraryOf(page, server, await shoot(3));
  const expectShown = async (name: string, position: string) => {
    await expect(shownPhoto(page, name)).toBeInViewport();
    await expect(viewer(page).getByText(position)).toBeVisible();
  };
  await button(page, 'IMG_2.jpg').click();
  await page.keyboard.press('Delete');
  await expectShown('IMG_3.jpg', '2 of 2');
  await button(page, 'Undo').click();
  await expectShown('IMG_2.jpg', '2 of 3');

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).press('Backspace');
  await giveName(page, 'Cover');
  await expectShown('Cover.jpg', '2 of 3');
  await page.keyboard.press('ArrowRight');
  await expectShown('IMG_3.jpg', '3 of 3');
  await page.keyboard.press('Delete');
  await expectShown('Cover.jpg', '2 of 2');
  await page.keyboard.press('Escape');
  await expectItems(page, ['Cover.jpg', 'IMG_1.jpg']);
});

test('the viewer follows what another device renames and deletes', async ({ page, server }) => {
  const { open } = await openLibraryOf(page, server, await shoot(2));
  const { id } = (await open.sync()).children(null).find(({ name }) => name === 'IMG_1.jpg')!;
  await button(page, 'IMG_1.jpg').click();
  await expect(viewer(page).getByText('1 of 2')).toBeVisible();

  await renameItem(open, id, 'Cover.jpg');
  await expect(shownPhoto(page, 'Cover.jpg')).toBeInViewport();
  await trashItems(open, [id]);
  await expect(shownPhoto(page, 'Cover.jpg')).toBeHidden();
  await expect(shownPhoto(page, 'IMG_2.jpg')).toBeInViewport();
});

test('a video plays and seeks without being fetched whole', async ({ page, server }) => {
  const fetched = countOriginalBytes(page);
  const bytes = await makeFilm(300, 200_000);
  const poster = await drawPhoto(4);
  await openLibraryOf(page, server, [
    { name: 'Film.webm', bytes, thumbnail: poster, preview: poster },
  ]);
  await button(page, 'Film.webm').click();

  const video = viewer(page).locator('video');
  const expectSeconds = () =>
    expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime));
  await expectSeconds().toBeGreaterThan(0);
  await video.evaluate((element: HTMLVideoElement) => (element.currentTime = 280));
  await expectSeconds().toBeGreaterThan(280.2);
  expect(fetched.bytes).toBeLessThan(bytes.length / 2);
});

test('a file that came without pictures gets them from the first editor to see it', async ({
  page,
  server,
}) => {
  const { open } = await openLibraryOf(page, server, [
    { name: 'Clip.webm', bytes: await makeFilm(8) },
  ]);
  await expect(button(page, 'Clip.webm')).toContainText('0:08');
  await expect
    .poll(async () => (await open.sync()).children(null))
    .toMatchObject([
      {
        pictures: { thumbnail: { revision: 1 } },
        record: { width: 480, height: 270, durationSeconds: 8 },
      },
    ]);
});

test('an SVG holding a script is drawn, and runs and loads nothing', async ({ page, server }) => {
  const beacon = `${server.url}/health?from=svg`;
  const attack = `console.log('svg ran'); fetch('${beacon}')`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="48" onload="${attack}">
    <script>${attack}</script><image href="${beacon}" width="9" height="9"/><circle cx="32" cy="24" r="20"/></svg>`;
  const said: string[] = [];
  page.on('console', (message) => said.push(message.text()));
  await openLibraryOf(page, server, [{ name: 'Logo.svg', bytes: Buffer.from(svg) }]);
  await button(page, 'Logo.svg').click();

  const drawing = shownDocument(page, 'Logo.svg').locator('img');
  await expect(drawing).toHaveJSProperty('naturalWidth', 64);
  await viewer(page).getByRole('button', { name: 'Close viewer' }).click();
  await expect(viewer(page)).toBeHidden();
  expect(said).not.toContain('svg ran');
  await expectNoLeak(server, ['health?from=svg']);
});

test('a PDF is drawn, and what cannot be shown offers its download', async ({ page, server }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Call sheet');
  const noise = Buffer.from('<script>alert(1)</script>');
  await openLibraryOf(page, server, [
    { name: '1 Call sheet.pdf', bytes: await pdf.save() },
    ...['2 Damaged.jpg', '3 Damaged.mp4', '4 Page.html'].map((name) => ({ name, bytes: noise })),
  ]);
  await button(page, '1 Call sheet.pdf').click();
  await expect(shownDocument(page, '1 Call sheet.pdf').locator('canvas').first()).toBeVisible();

  await viewer(page).getByRole('button', { name: 'Next' }).click();
  await expect(
    viewer(page).getByRole('heading', { name: 'This file can’t be shown here' }),
  ).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await viewer(page).getByRole('button', { name: 'Play' }).click();
  await expect(viewer(page).getByText('This video can’t be played here')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(viewer(page).getByText('4 of 4')).toBeVisible();

  const saving = page.waitForEvent('download');
  await viewer(page).getByRole('button', { name: 'Download' }).first().click();
  expect((await saving).suggestedFilename()).toBe('4 Page.html');
});

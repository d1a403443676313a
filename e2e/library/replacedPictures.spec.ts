import { isFile } from '@glassine/core/library/item';
import { BLURHASH } from '@glassine/core/previews/sizes';
import { savePictures } from '@glassine/core/uploads/sending/storeFile';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { drawPhoto } from '../../dev/testing/pictures';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { shareItems } from '../../dev/testing/sharing';
import { expect, test } from '../support/fixtures';
import { button, drawnWidths, galleryOf, tile } from '../support/portal';
import { openLibraryOf, viewer } from '../support/viewer';

const SIZE = { width: 300, height: 200 };
const NEW_WIDTH = 150;
const NAME = cameraName(0);

async function replacePictures(open: OpenWorkspace, name: string) {
  const file = (await open.sync())
    .children(null)
    .filter(isFile)
    .find((one) => one.name === name)!;
  const picture = await drawPhoto(9, { width: NEW_WIDTH, height: 100 });
  await savePictures(open, file, { thumbnail: picture, preview: picture });
}

const widthsIn = async (within) =>
  [...new Set(await drawnWidths(within))].filter((width) => width > BLURHASH.edge);

test('the app shows replaced pictures at once, and after a reload', async ({ page, server }) => {
  const { open } = await openLibraryOf(page, server, await drawShoot(1, { size: SIZE }));
  await button(page, NAME).click();
  await expect.poll(() => widthsIn(viewer(page))).toEqual([SIZE.width]);

  await replacePictures(open, NAME);
  await expect.poll(() => widthsIn(viewer(page))).toEqual([NEW_WIDTH]);
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toBeHidden();
  await page.reload();
  await expect.poll(() => widthsIn(button(page, NAME))).toEqual([NEW_WIDTH]);
});

test('a client’s open page follows a replaced picture', async ({ page, server }) => {
  const { studio, url, itemIds } = await galleryOf(server, await drawShoot(2, { size: SIZE }));
  await page.goto(url);
  await expect.poll(() => widthsIn(tile(page, NAME))).toEqual([SIZE.width]);
  await replacePictures(studio, NAME);
  await expect.poll(() => widthsIn(tile(page, NAME))).toEqual([NEW_WIDTH]);

  await page.goto((await shareItems(studio, itemIds)).url);
  const other = cameraName(1);
  await expect.poll(() => widthsIn(tile(page, other))).toEqual([SIZE.height]);
  await replacePictures(studio, other);
  await expect.poll(() => widthsIn(tile(page, other))).toEqual([NEW_WIDTH]);
});

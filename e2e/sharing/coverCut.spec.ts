import { restyleGallery } from '@glassine/core/galleries/editGallery';
import sharp from 'sharp';
import { coverPhoto } from '../../dev/testing/covers';
import { lengthen } from '../../dev/testing/portalFiles';
import { visit } from '../../dev/testing/sharing';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { drawnWidths, galleryOf } from '../support/portal';

const PHONE = { viewport: { width: 393, height: 660 }, deviceScaleFactor: 3 };
const [CUT, WHOLE] = [1514, 2048];

test('a phone shows the cut that the studio’s browser made, and the whole cover when that won’t do', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const photos = lengthen([await coverPhoto()], 4);
  const { studio, url, gallery, itemIds } = await galleryOf(server, photos);
  const focusOn = (x) =>
    restyleGallery(studio, gallery.id, { coverFileId: itemIds[0], focalPoint: { x, y: 0.5 } });
  await focusOn(0.1);
  const phone = await anotherBrowser(PHONE);
  const cover = phone.locator('.cover-picture');
  const shows = (width) => expect.poll(async () => (await drawnWidths(cover)).at(-1)).toBe(width);
  async function look() {
    const picture = await cover.screenshot({ animations: 'disabled' });
    return sharp(picture).resize(200).greyscale().raw().toBuffer();
  }

  await phone.goto(url);
  await shows(WHOLE);
  const whole = await look();

  await openApp(page, studio.account);
  await expect.poll(async () => (await visit(server, url)).gallery.hasCoverCut).toBe(true);
  await page.close();
  const asked = [];
  phone.on('request', (request) => asked.push(request.url()));
  await phone.reload();
  await shows(CUT);
  expect((await look()).filter((grey, at) => Math.abs(grey - whole[at]) > 12).length).toBe(0);
  expect(asked.filter((address) => /\/(preview|cover\.\d+)$/.test(address))).toHaveLength(1);

  await phone.setViewportSize({ width: 660, height: 393 });
  await shows(WHOLE);

  await phone.setViewportSize(PHONE.viewport);
  await phone.route(/\/cover\.\d+$/, (route) => route.abort(), { times: 1 });
  await phone.reload();
  await shows(WHOLE);

  await focusOn(0.9);
  await phone.reload();
  await shows(WHOLE);
});

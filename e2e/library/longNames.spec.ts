import { saveBrand } from '@glassine/core/brand/brand';
import { createFolder } from '@glassine/core/library/createFolder';
import { trashItems } from '@glassine/core/trash/trashItems';
import type { Page } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { drawPhoto } from '../../dev/testing/pictures';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { setPlan } from '../support/portal';

const SHOOT = 'Ana and Benedict at Kilronan Castle';
const SECTIONS = ['Getting ready at the Grand Hotel, with both families', 'Ceremony'];
const PHOTO = 'Kilronan_2027-06-14_Ceremony_0412.jpg';
const REQUEST = 'Guests’ photos and videos from the evening reception';
const CONTRACT = 'Wedding photography agreement, June 2027';
const BRAND = 'Marguerite Lindqvist Photography';

/** The names that are on the page, but cut short. */
const cutNames = (page: Page) =>
  page.evaluate(
    (names) =>
      [...document.body.querySelectorAll('*')]
        .filter((element) => element.childElementCount === 0 && element.checkVisibility())
        .filter(({ textContent }) => names.some((name) => textContent.includes(name)))
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 8,
        )
        .map(({ textContent }) => textContent),
    [SHOOT, ...SECTIONS, PHOTO, REQUEST, CONTRACT, BRAND],
  );

test('long names can be read whole on small phones, in the app and behind links', async ({
  page,
  server,
  anotherBrowser,
}) => {
  test.slow();
  const open = await newStudio(server);
  await setPlan(server, open, 'pro');
  await saveBrand(open.account, { name: BRAND, logo: null });
  const record = { width: 480, height: 320 };
  const bytes = await drawPhoto(1, record);
  const photo = { name: PHOTO, bytes, thumbnail: bytes, preview: bytes, record };
  const shoot = await createFolder(open, null, SHOOT);
  await createFolder(open, null, 'Prints');
  for (const name of SECTIONS)
    await uploadFiles(open, [photo], (await createFolder(open, shoot.id, name)).id);
  await uploadFiles(open, [photo], shoot.id);
  const rejects = await createFolder(open, shoot.id, 'Rejects');
  const [rejected] = await uploadFiles(open, [photo], rejects.id);
  await open.sync();
  for (const { id } of [rejected, rejects]) await trashItems(open, [id]);
  const { gallery, url } = await publishGallery(open, {
    title: SHOOT,
    itemIds: [shoot.id],
    layout: 'list',
  });
  const drop = await requestFiles(open, REQUEST);
  const contract = await requestSignatures(open, { title: CONTRACT });
  const client = await anotherBrowser();
  await openApp(page, open.account, '/home');

  for (const [name, browser, address, awaited] of [
    ['home', page, '/home', REQUEST],
    ['covers', page, '/library', SHOOT],
    ['cards', page, `/library/${shoot.id}`, SECTIONS[0]],
    ['sections', page, `/gallery/${gallery.id}`, SECTIONS[0]],
    ['requests', page, '/clients/requests', REQUEST],
    ['signature', page, `/signature/${contract.id}`, CONTRACT],
    ['brand', page, '/settings/brand', BRAND],
    ['deleted', page, '/settings/deleted', `From ${SHOOT} › Rejects`],
    ['portal-gallery', client, url, BRAND],
    ['portal-folder', client, (await shareItems(open, [shoot.id])).url, BRAND],
    ['portal-request', client, drop.url, BRAND],
  ] as const) {
    await browser.goto(address);
    await expect(browser.getByText(awaited).filter({ visible: true }).first()).toBeVisible();
    for (const width of [390, 320]) {
      await browser.setViewportSize({ width, height: 1000 });
      await expect.poll(() => cutNames(browser), `${name} at ${width}`).toEqual([]);
      await browser.screenshot({
        path: repoPath(`screens/names-${name}-${width}.png`),
        animations: 'disabled',
      });
    }
  }
});

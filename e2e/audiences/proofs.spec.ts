import { saveBrand } from '@glassine/core/brand/brand';
import { withPreviews } from '../../dev/testing/media';
import { buyPro } from '../../dev/testing/plan';
import { draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { giveName } from '../support/activity';
import { expectTiles } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button } from '../support/library';
import { tile } from '../support/portal';
import { finishSharing, tab } from '../support/sharing';
import { CORNERS, expectMarks, markedQuarters, plain } from '../support/watermarks';

test('proofs are marked in their pixels, follow the mark, and come clean once paid for', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const open = await newStudio(server);
  const photos = ['black', 'white'].map(async (colour) =>
    withPreviews({
      name: `${colour}.jpg`,
      bytes: await plain(colour, 1200, 800).jpeg().toBuffer(),
    }),
  );
  const itemIds = (await uploadFiles(open, await Promise.all(photos))).map(({ id }) => id);
  const { id } = await draftGallery(open, { title: 'Portraits', itemIds, order: 'name' });
  await openApp(page, open.account, `/gallery/${id}`);

  // One photo gets no further until the app has been restarted.
  await page.route(`**/files/${itemIds[1]}/renditions/marked-preview`, (route) => route.abort());
  await button(page, 'Publish').click();
  await page.getByRole('radio', { name: /^Proofs/ }).click();
  const url = await finishSharing(page);
  const client = await anotherBrowser();
  await client.goto(url);
  await expectTiles(client, ['black']);
  await expect(page.getByRole('progressbar', { name: 'Watermarking' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await tab(page, 'Links').click();
  await button(page, /^Proofs/).click();
  await expect(
    page.getByText('1 photo is waiting for its watermark').filter({ visible: true }),
  ).toBeVisible();
  const linkScreen = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/settings/brand');
  await expectTiles(client, ['black', 'white']);
  await expectMarks(server, url, CORNERS);
  await expect(button(client, 'Download')).toHaveCount(0);
  const heart = button(tile(client, 'white.jpg'), 'Favourite');
  await heart.click();
  await giveName(client, 'Ana');

  await button(page, /^Watermark/).click();
  await page.getByRole('textbox', { name: 'Words' }).fill('© Zoë Northlight');
  await page.getByRole('switch', { name: 'Repeat across the photo' }).click();
  await page.getByRole('radio', { name: 'Bottom right' }).click();
  await page.getByRole('slider', { name: 'Opacity' }).press('ArrowRight');
  await expect(page.getByText('45%')).toBeVisible();
  const sample = page
    .getByRole('img', { name: 'The watermark on a dark photo' })
    .locator('img')
    .last();
  await expect
    .poll(async () =>
      markedQuarters(Buffer.from((await sample.getAttribute('src')).split(',')[1], 'base64'), 0),
    )
    .toBe('bottom right');
  await button(page, 'Save').click();
  await expectMarks(server, url, ['bottom right']);
  await expectNoLeak(server, ['Zoë Northlight']);

  await tab(page, 'Logo').click();
  await expect(page.getByText('A logo watermark comes with Pro')).toBeVisible();
  await tab(page, 'Text').click();
  await buyPro(open.account);
  const bytes = await plain('black', 300, 100).png().toBuffer();
  await saveBrand(open.account, {
    name: '',
    logo: { mimeType: 'image/png', bytes, tone: 'black' },
  });
  await page.reload();
  await tab(page, 'Logo').click();
  await page.getByRole('radio', { name: 'Top left' }).click();
  for (let step = 0; step < 9; step++)
    await page.getByRole('slider', { name: 'Opacity' }).press('ArrowRight');
  await button(page, 'Save').click();
  await expectMarks(server, url, ['top left']);

  await page.goto(linkScreen);
  await button(page, 'Change settings').click();
  await page.getByRole('radio', { name: /^Client/ }).click();
  const cleanPicture = client.waitForResponse(
    (reply) => reply.url().endsWith('/thumbnail') && reply.ok(),
  );
  await button(page, 'Save').click();
  await cleanPicture;
  await expect(button(client, 'Download').first()).toBeVisible();
  await expect(heart).toHaveAttribute('aria-pressed', 'true');
});

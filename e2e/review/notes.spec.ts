import { unreadOf } from '../../dev/testing/activityShoot';
import { linkFor } from '../../dev/testing/audiences';
import { arriveToReview } from '../../dev/testing/review';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishPhotos } from '../support/activity';
import { barOf } from '../support/choosing';
import { expect, test } from '../support/fixtures';
import { button, fromMore, viewer } from '../support/portal';
import { publishForReview } from '../support/review';

const field = (page) => page.getByLabel('Add a comment');

async function openComments(page, name) {
  await button(page, `Open ${name}`).click();
  await button(viewer(page), /^Comments/).click();
}

async function pinchOpen(page, { x, y, width, height }) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });
  await touch('touchStart', -20, 20);
  for (const spread of [25, 35, 50]) {
    await touch('touchMove', -spread, spread);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await touch('touchEnd');
}

test('on a small phone a pin goes under the controls, and follows a pinch and the keys', async ({
  server,
  anotherBrowser,
}) => {
  const { url } = await publishForReview(server, 2);
  const phone = await anotherBrowser({ viewport: { width: 360, height: 640 }, hasTouch: true });
  const surface = phone.getByRole('application', { name: 'Place a pin' });
  await phone.goto(url);
  await openComments(phone, 'DSC_4100.jpg');

  await button(phone, 'Pin or draw').tap();
  // Close is here whenever no pin is being placed.
  await surface.tap({ position: { x: 30, y: 10 } });
  await field(phone).fill('This corner');
  await button(phone, 'Send').tap();
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Tom');
  await button(phone, 'Continue').tap();

  await button(phone, 'Pin or draw').tap();
  await pinchOpen(phone, await surface.boundingBox());
  await expect(button(phone, 'Pin 1')).not.toBeInViewport();
  await expect(button(phone, 'Cancel the pin')).toBeVisible();

  for (let step = 0; step < 40; step++) await phone.keyboard.press('ArrowRight');
  await expect(surface.locator('.pin')).toBeInViewport({ ratio: 1 });
  await phone.keyboard.press('Shift+Tab');
  await expect(button(phone, 'Pin 1')).toBeFocused();
  await expect(button(phone, 'Pin 1')).toBeInViewport({ ratio: 1 });
});

test('what was typed in private reaches neither the next person on the device nor a shared thread', async ({
  server,
  page,
}) => {
  const { open, gallery, url } = await publishPhotos(server, 2);
  const note = page.getByLabel('Note (optional)');
  const closeReview = () => button(page.getByRole('dialog'), 'Close').click();
  async function handTo(name) {
    await fromMore(page, 'Your name and email');
    await giveName(page, name);
    await button(page, 'No, I’m someone else').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.goto(url);
  await heartOf(page, 1).click();
  await giveName(page, 'Ana');
  await button(barOf(page), 'Send selection').click();
  await note.fill('A surprise for Ben');
  await button(page, 'Send 1 photo').click();
  await expect(page.getByRole('dialog', { name: 'Selection sent' })).toBeVisible();
  await closeReview();
  await openComments(page, 'DSC_4101.jpg');
  await field(page).fill('Slim my arm');
  await page.goBack();

  await handTo('Ben');
  await heartOf(page, 2).click();
  await button(barOf(page), 'Send selection').click();
  await expect(note).toHaveValue('');
  await closeReview();
  await openComments(page, 'DSC_4101.jpg');
  await expect(field(page)).toHaveValue('');
  await page.goBack();

  await handTo('Ana');
  const review = await linkFor(open, gallery.id, 'review');
  await page.goto(review.url);
  await openComments(page, 'DSC_4101.jpg');
  await expect(field(page)).toHaveValue('Slim my arm');
  await expect(page.getByText('Only the photographer can read this.')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByText('Everyone on this link can read this.')).toBeVisible();
  await field(page).fill('Lovely light');
  await field(page).press('Control+Enter');
  const tom = await arriveToReview(server, review.url, 'Tom');
  await expect
    .poll(async () => (await tom.thread()).map(({ text }) => text))
    .toEqual(['Lovely light']);
});

test('the studio reads a photo’s comments by opening them or replying', async ({
  server,
  page,
}) => {
  const { studio, gallery, url, itemIds } = await publishForReview(server, 2);
  const unread = () => unreadOf(studio.account);
  const tom = await arriveToReview(server, url, 'Tom');
  for (const photoId of itemIds) await tom.note(photoId, 'Warmer');
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await button(page, '2 open comments').click();
  await button(page, 'Open DSC_4100.jpg').click();
  await expect.poll(unread).toBe(1);

  await tom.note(itemIds[0], 'And brighter');
  await expect(page.getByRole('dialog', { name: 'Comments' })).toContainText('And brighter');
  await button(page, 'Pin or draw').press('Enter');
  for (const key of ['ArrowRight', 'Enter']) await page.getByRole('application').press(key);
  await page.getByLabel('Write to everyone on “Review”').fill('Here?');
  expect(await unread()).toBe(2);
  await button(page, 'Send').click();
  await expect.poll(unread).toBe(1);
  expect((await tom.thread()).at(-1).mark).toEqual([[5200, 5000]]);
});

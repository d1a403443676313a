import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { editLink } from '@glassine/core/sharing/editLink';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { feedOf } from '../../dev/testing/activityShoot';
import { linkFor } from '../../dev/testing/audiences';
import { addList } from '../../dev/testing/choosing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { giveName } from '../support/activity';
import { draftWedding, expectTiles } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { button, expectAccessible, fromMore, tile, viewer } from '../support/portal';

test.use({ viewport: { width: 1280, height: 2400 } });

const ALL = ['robe', 'kiss', 'rings', 'dance'];

async function bothLinks(server) {
  const { open, id, gallery, photos } = await draftWedding(server);
  const [client, guests] = [await linkFor(open, id, 'client'), await linkFor(open, id, 'guests')];
  await attachGuestLink(open, id, client.linkId, guests.linkId);
  return { open, id, gallery, photos, client, guests };
}

test('one browser with both links gets through each only what that link allows', async ({
  server,
  page,
  context,
  anotherBrowser,
}) => {
  const { open, id, client, guests } = await bothLinks(server);
  await page.goto(client.url);
  await button(page, 'More').press('Enter');
  await expectAccessible(page);
  await button(page, 'Share with guests').press('Enter');
  await expect(page.getByRole('img', { name: 'QR code of the guests’ link' })).toBeVisible();
  await expect(page.getByText(guests.url)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(button(page, 'More')).toBeFocused();

  const asGuest = await context.newPage();
  await asGuest.goto(guests.url);
  await expectTiles(asGuest, ALL);
  await button(tile(asGuest, 'rings.jpg'), 'Favourite').click();
  await expect
    .poll(() => feedOf(open.account))
    .toContainEqual(expect.objectContaining({ kind: 'guestHearts' }));

  await button(tile(page, 'kiss.jpg'), 'Hide from guests').click();
  await giveName(page, 'Ana');
  await button(page, 'Hide Boudoir from guests').click();
  await button(page, 'Open dance.jpg').click();
  await button(viewer(page), 'Hide from guests').click();
  await button(viewer(page), 'Close').click();
  await expectTiles(asGuest, ['rings']);
  await expect(asGuest.locator('.cover')).toContainText('1 photo');
  await expect(button(asGuest, /^(Hide|Hidden|Comments|Send selection|Share with)/)).toHaveCount(0);
  await expect(page.getByRole('region', { name: 'Your selection' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Hidden 3').click();
  await expectTiles(page, ['robe', 'kiss', 'dance']);

  const forwardedTo = await anotherBrowser();
  await forwardedTo.goto(client.url);
  await button(forwardedTo, 'Hidden 3').click();
  await button(tile(forwardedTo, 'kiss.jpg'), 'Hide from guests').click();
  await expect(forwardedTo.getByText('Only the photographer, or whoever hid it')).toBeVisible();
  await button(tile(page, 'kiss.jpg'), 'Hide from guests').click();
  await expectTiles(asGuest, ['kiss', 'rings']);

  await editLink(open, client.linkId, id, { rights: RIGHTS_OF.review });
  await expect(button(page, /^(Hide|Hidden|Favourite|Download)/)).toHaveCount(0);
  await expectTiles(page, ALL);
});

test('on a phone a photo can be both picked and hidden, and guests have a slideshow', async ({
  server,
  anotherBrowser,
}) => {
  const { open, gallery, photos, client, guests } = await bothLinks(server);
  await addList(open.account, gallery, 'Album');
  const viewport = { width: 390, height: 2400 };
  const page = await anotherBrowser({ viewport, hasTouch: true, isMobile: true });
  await page.goto(client.url);
  const tick = button(tile(page, 'kiss.jpg'), /Album/);
  await tick.click();
  await giveName(page, 'Ana');
  await expect(button(page, /^Hide /)).toHaveCount(0);
  await fromMore(page, 'Hide photos from guests');
  await page.route('**/visit/hidden', (route) => route.abort());
  await button(tile(page, 'kiss.jpg'), 'Hide from guests').click();
  await expect(page.getByText(/^Guests may still see it\./)).toBeVisible();
  await page.unroute('**/visit/hidden');
  await button(tile(page, 'kiss.jpg'), 'Hide from guests').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Hide /)).toHaveCount(1);
  await expect(tick).toHaveAttribute('aria-pressed', 'true');
  const [retouched] = await addFiles(open, ['kiss.png']);
  await replacePhotos(open, gallery.id, [{ oldFileId: photos.kiss.id, newFileId: retouched.id }]);
  await expect(button(page, 'Updated 1')).toBeVisible();
  await expect(button(page, 'Hidden 1')).toBeInViewport({ ratio: 1 });

  await page.goto(guests.url);
  await expectTiles(page, ['robe', 'rings', 'dance']);
  await expect(button(page, 'Slideshow')).toBeVisible();
});

test('the guests’ link leaves alone what the client’s has yet to send', async ({
  server,
  page,
  context,
}) => {
  const { open, client, guests } = await bothLinks(server);
  await page.route('**/visit/actions', (route) => route.abort());
  await page.goto(client.url);
  await button(tile(page, 'kiss.jpg'), 'Favourite').click();
  await giveName(page, 'Ana');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.close();

  const later = await context.newPage();
  const kinds = async () =>
    (await feedOf(open.account)).filter(({ photoIds }) => photoIds.length > 0);
  await later.goto(guests.url);
  await button(tile(later, 'rings.jpg'), 'Favourite').click();
  await expect.poll(kinds).toMatchObject([{ kind: 'guestHearts', count: 1 }]);
  await later.goto(client.url);
  await expect.poll(kinds).toMatchObject([
    { kind: 'heart', actor: 'Ana' },
    { kind: 'guestHearts', count: 1 },
  ]);
});

import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { arriveAs } from '../../dev/testing/activity';
import { hideAs } from '../../dev/testing/audiences';
import { visit } from '../../dev/testing/sharing';
import { namesSeen } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { giveName } from '../support/activity';
import { draftWedding, expectTiles } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { button, choose } from '../support/library';
import { tile, viewer } from '../support/portal';
import { finishSharing, popupBy, tab } from '../support/sharing';

const pick = (page, audience: string) =>
  page.getByRole('radio', { name: new RegExp(`^${audience}`) }).click();
const details = (page) => page.getByRole('dialog', { name: 'Name and rights' });

test('a wedding gets a link for the couple and one for their guests', async ({ server, page }) => {
  const { open, id, photos } = await draftWedding(server);
  await openApp(page, open.account, `/gallery/${id}`);
  await button(page, 'Publish').click();
  const ana = await arriveAs(server, await finishSharing(page), 'Ana');
  expect(ana.rights).toEqual(RIGHTS_OF.client);

  await tab(page, 'Links').click();
  await button(page, 'Share with guests, Off').click();
  await page.getByText('New link for guests').click();
  await button(page, /^Name and rights/).click();
  await details(page).getByRole('textbox', { name: 'Name' }).fill('Table cards');
  await page.getByRole('switch', { name: 'All sections' }).click();
  await page.getByRole('checkbox', { name: 'Boudoir' }).click();
  await button(details(page), 'Done').click();
  await pick(page, 'Client');
  await pick(page, 'Guests');
  const guestUrl = await finishSharing(page);
  await button(page, /^Client.*Not opened/).click();
  await expect(button(page, 'Share with guests, Table cards')).toBeVisible();
  const guest = await arriveAs(server, guestUrl, 'Gus');
  await ana.heart(photos.robe.id);
  await hideAs(ana, photos.kiss.id);
  await guest.heart(photos.rings.id);

  await page.goto(`/gallery/${id}`);
  await button(page, 'dance.jpg').click({ button: 'right' });
  await choose(page, 'Hide from guests');
  await button(page, '2 hidden').click();
  await expect(page.getByText(/^Hidden by Ana/)).toBeVisible();
  expect(await namesSeen(guest)).toEqual(['rings.jpg']);
  await button(page, 'Show kiss.jpg to guests').click();
  await expect.poll(() => namesSeen(guest)).toEqual(['kiss.jpg', 'rings.jpg']);
  await button(page.getByRole('dialog', { name: 'Hidden from guests' }), 'Close').click();

  await tab(page, 'Activity').click();
  const [ofAna, ofGuests] = [/^Ana hearted/, /^A guest hearted a photo.*Table cards/].map((name) =>
    button(page, name),
  );
  await expect
    .poll(async () => (await ofAna.boundingBox()).y < (await ofGuests.boundingBox()).y)
    .toBe(true);
  await ofGuests.click();
  await expect(button(page, /rings.jpg.*1 heart/)).toBeVisible();

  await page.goto(`/link/${guest.address.linkId}`);
  await expect(page.getByText('Not opened by guests')).toBeVisible();
  const preview = await popupBy(page, 'Preview as “Table cards”');
  await expectTiles(preview, ['kiss', 'rings']);
  await preview.close();
  const cards = await popupBy(page, 'Print table cards');
  await expect(button(cards, 'Print')).toBeVisible();
  await cards.emulateMedia({ media: 'print' });
  await expect(cards.getByRole('img', { name: /^QR code/ })).toHaveCount(4);
  expect((await cards.pdf({ format: 'Letter' })).toString('latin1')).toMatch(/\/Count 1\b/);
  await cards.close();

  await page.goto(`/link/${ana.address.linkId}`);
  await button(page, 'Revoke link').click();
  await expect(page.getByRole('checkbox', { name: /^Also revoke “Table cards”/ })).toBeChecked();
  await button(page, 'Revoke').click();
  await expect(page.getByText('Link revoked')).toBeVisible();
  await expect(visit(server, guestUrl)).rejects.toMatchObject({ code: 'link_revoked' });
});

test('a Review link only comments, and paid-for Proofs become a Client link in place', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { open, id } = await draftWedding(server);
  await openApp(page, open.account, `/gallery/${id}`);
  await button(page, 'Publish').click();
  await pick(page, 'Review');
  const theirs = await anotherBrowser();
  await theirs.goto(await finishSharing(page));
  await button(theirs, 'Open robe.jpg').click();
  await expect(button(viewer(theirs), 'Comments')).toBeVisible();
  await expect(button(theirs, /^(Favourite|Download|Hide)/)).toHaveCount(0);

  await button(page, 'Share').click();
  await pick(page, 'Proofs');
  const url = await finishSharing(page);
  await theirs.goto(url);
  await button(tile(theirs, 'robe.jpg'), 'Favourite').click();
  await giveName(theirs, 'Ana');
  await expect(button(theirs, 'Download')).toHaveCount(0);
  const { rights, address } = await visit(server, url);
  expect(rights).toEqual(RIGHTS_OF.proofs);

  await page.goto(`/link/${address.linkId}`);
  await button(page, 'Change settings').click();
  await pick(page, 'Client');
  await button(page, 'Save').click();
  await expect(button(theirs, 'Download')).toBeVisible();
  await theirs.reload();
  await expect(button(theirs, 'Favourites 1')).toBeVisible();
});

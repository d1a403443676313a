import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { tableCardsAddress } from '@glassine/core/sharing/tableCards';
import { seedWedding } from '../../dev/seed/audiences';
import { seedMedia } from '../../dev/seed/media';
import { signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { fromMore } from '../support/portal';
import { tab } from '../support/sharing';

test('a wedding’s two audiences', async ({ page, server, anotherBrowser }) => {
  const library = await seedMedia(await signUp(server));
  await seedWedding(server, library);
  const { account, workspace, rows } = library.commercial;
  const links = await rows.fetch('links');
  const [couple, guests] = ['The couple', 'Table cards'].map((name) =>
    links.find((link) => link.name === name),
  );
  const urlOf = (link) => fetchLinkUrl(account, workspace, link.id, link.firstTargetId);

  const phone = await anotherBrowser({ hasTouch: true, isMobile: true });
  await phone.goto(await urlOf(couple));
  await expect(button(phone, 'Hidden 2')).toBeVisible();
  await button(phone, 'Reception').click();
  await capture(phone, 'audiences-client');
  await button(phone, 'More').click();
  await capture(phone, 'audiences-more');
  await button(phone, 'Hide photos from guests').click();
  await capture(phone, 'audiences-hiding');
  await button(phone, 'Done').click();
  await fromMore(phone, 'Share with guests');
  await capture(phone, 'audiences-pass-on');
  await phone.goto(tableCardsAddress(await urlOf(guests)));
  await expect(button(phone, 'Print')).toBeVisible();
  await capture(phone, 'audiences-table-card');

  await openApp(page, account, `/gallery/${couple.firstTargetId}`);
  await button(page, 'Actions for Getting ready').click();
  await page.getByText('Hide from guests').click();
  await capture(page, 'audiences-photos');
  await button(page, '8 hidden').click();
  await capture(page, 'audiences-hidden');
  await page.keyboard.press('Escape');
  await tab(page, 'Activity').click();
  await capture(page, 'audiences-activity');
  await tab(page, 'Links').click();
  await capture(page, 'audiences-links');
  await button(page, 'Share').click();
  await capture(page, 'audiences-sheet');
  await button(page, /^Name and rights/).click();
  await page.getByRole('switch', { name: 'All sections' }).click();
  await capture(page, 'audiences-rights');
  await page.goto(`/link/${couple.id}`);
  await expect(button(page, /^Share with guests/)).toBeVisible();
  await capture(page, 'audiences-link');
  await button(page, 'Revoke link').click();
  await capture(page, 'audiences-revoke');
  await page.goto(`/link/${guests.id}/favourites`);
  await expect(page.getByText('3 hearts').first()).toBeVisible();
  await capture(page, 'audiences-favourites');
});

import { arriveAs } from '../../dev/testing/activity';
import { rowsOf } from '../../dev/testing/rows';
import { requestSignatures, signAs } from '../../dev/testing/signatures';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';

test('Home lists what waits, oldest first, and each goes when done or dismissed', async ({
  page,
  server,
}) => {
  const { open, url, photos } = await publishPhotos(server, 2);
  const ana = await arriveAs(server, url, 'Ana');
  await ana.select(photos);
  await ana.comment(photos[0], 'Warmer?');
  await signAs(
    server,
    await requestSignatures(open, { title: 'Booking', countersign: true }),
    'Ana',
  );
  await requestSignatures(open, { title: 'Release', handedOver: false });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, open.account, '/home');
  const list = page.getByRole('group', { name: 'Needs you' });
  const needs = list.getByRole('button', { name: /just now|ago/ });

  await button(page, 'Show all 4').click();
  await expect(needs).toHaveText([
    /2 photos chosen by AnaReview/,
    /A comment from AnaAnswer/,
    /“Booking” needs your signatureSign/,
    /“Release” hasn’t been sentSend the link/,
  ]);
  await expect(heading(page, 'Waiting on clients')).toBeHidden();

  await needs.first().click();
  await button(page, 'Copy for Lightroom').click();
  await button(page, 'Back').click();
  await expect(needs).toHaveCount(3);

  await needs.first().click();
  await page.getByRole('textbox', { name: /^Reply/ }).fill('Of course');
  await button(page, /^Send/).click();
  await expect
    .poll(async () => (await rowsOf(open, 'news')).flatMap(({ waiting }) => waiting))
    .toHaveLength(1);
  await page.goto('/home');
  await expect(needs).toHaveCount(2);

  await list.getByRole('button', { name: 'Dismiss' }).last().click();
  await expect(needs).toHaveCount(1);
  await expect(heading(page, 'Waiting on clients')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(needs).toHaveCount(2);
  await needs.first().click();
  await expect(button(page, 'Countersign')).toBeVisible();
});

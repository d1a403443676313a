import { readFile } from 'node:fs/promises';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { viewer } from '../support/portal';

const NOTE = 'The first is for the album cover';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a selection is trimmed, sent, reopened and sent again', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { owner, url, activityPath } = await publishPhotos(server, 4, {
    selectionMin: 2,
    selectionMax: 2,
  });
  await openApp(page, owner, activityPath);
  const client = await anotherBrowser();
  await client.goto(url);
  const bar = client.getByRole('region', { name: 'Your selection' });
  const review = client.getByRole('dialog', { name: 'Review your selection' });

  await heartOf(client, 1).click();
  await giveName(client, '=Ana');
  await heartOf(client, 2).click();
  await heartOf(client, 3).click();
  await expect(bar).toContainText('3 chosen, 1 too many');
  await bar.getByRole('button', { name: 'Review' }).click();
  await expect(review.getByRole('button', { name: 'Send 3 photos' })).toBeDisabled();
  await review.getByRole('checkbox', { name: 'DSC_4103.jpg' }).uncheck();
  await review.getByLabel('Note (optional)').fill(NOTE);
  await client.reload();
  await expect(bar).toContainText('2 of 2 chosen');
  await bar.getByRole('button', { name: 'Send selection' }).click();
  await review.getByRole('button', { name: 'Look at DSC_4102.jpg' }).click();
  await expect(viewer(client)).toContainText('2 of 3');
  await client.goBack();
  await review.getByRole('button', { name: 'Send 2 photos' }).click();
  await client
    .getByRole('dialog', { name: 'Selection sent' })
    .getByRole('button', { name: 'Close' })
    .click();
  await expect(bar).toContainText('Selection sent');

  await expect(page.getByText(NOTE)).toBeVisible();
  await page.getByRole('button', { name: 'Copy for Lightroom' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('DSC_4101, DSC_4102');
  await page.getByRole('button', { name: 'Review selection' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('menuitem', { name: 'Reopen selection' }).click();
  await page.getByRole('button', { name: 'Reopen', exact: true }).click();

  await bar.getByRole('button', { name: 'Send selection' }).click();
  await review.getByRole('checkbox', { name: 'DSC_4103.jpg' }).check();
  await review.getByRole('checkbox', { name: 'DSC_4101.jpg' }).uncheck();
  await review.getByRole('button', { name: 'Send 2 photos' }).click();
  await expect(page.getByRole('button', { name: 'DSC_4103.jpg Added' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'DSC_4101.jpg Removed' })).toBeVisible();

  await page.getByRole('button', { name: 'More' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Export CSV' }).click();
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.slice(1)).toEqual([
    `DSC_4102.jpg,DSC_4102.jpg,"'=Ana",Yes,Yes,`,
    `DSC_4103.jpg,DSC_4103.jpg,"'=Ana",Yes,Yes,`,
  ]);
  await expectNoLeak(server, [NOTE]);
});

import { openApp } from '../support/accounts';
import { giveName, publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';

const NAME = '<b>Zoë</b>';
const COMMENT = '<img src=x onerror=alert(1)> 空をもっと暖かく';
const REPLY = 'بكل سرور, by Friday';

test('a comment reaches the owner, and the reply reaches the client, both as plain text', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { owner, url, activityPath } = await publishPhotos(server);
  await openApp(page, owner, activityPath);
  await expect(page.getByText('No activity yet')).toBeVisible();

  const client = await anotherBrowser();
  await Promise.all([client.goto(url), client.waitForResponse('**/visit/events')]);
  await client.getByRole('button', { name: 'Open DSC_4101.jpg' }).click();
  await client
    .getByRole('dialog', { name: 'Viewer' })
    .getByRole('button', { name: 'Comments' })
    .click();
  await client.getByLabel('Add a comment').fill(COMMENT);
  await client.getByRole('button', { name: 'Send', exact: true }).click();
  await giveName(client, NAME);

  await page.getByRole('button', { name: COMMENT }).click();
  await page.getByLabel(`Reply to ${NAME}`).fill(REPLY);
  // Both look away: the owner's unsent reply is kept, and the client is told when it comes.
  await page.getByRole('button', { name: 'Close' }).first().click();
  await client.goBack();
  await page.getByRole('button', { name: COMMENT }).click();
  await page.getByRole('button', { name: 'Send reply' }).click();
  await client.getByRole('button', { name: 'View', exact: true }).click();
  const thread = client.getByRole('log', { name: 'Comments on this photo' });
  await expect(thread).toContainText(REPLY);

  const panel = page.getByRole('dialog', { name: 'Comments' });
  await panel.getByRole('button', { name: 'Resolve', exact: true }).click();
  await expect(panel.getByText('Resolved', { exact: true })).toBeVisible();

  await thread.getByRole('button', { name: 'Edit' }).click();
  await thread.getByLabel('Edit your comment').fill('Cooler, on second thoughts');
  await thread.getByRole('button', { name: 'Save' }).click();
  await expect(panel.getByText('Cooler, on second thoughts')).toBeVisible();
  await thread.getByRole('button', { name: 'Delete' }).click();
  await expect(panel.getByText('Cooler, on second thoughts')).toBeHidden();

  await expectNoLeak(server, [COMMENT, REPLY, 'Cooler, on second thoughts']);
});

test('the activity tab says so when notifications are denied', async ({ server, page }) => {
  const { owner, gallery } = await publishPhotos(server, 1);
  await openApp(page, owner, '/activity');
  await page.evaluate(() => (fakePush.answer = 'denied'));
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: gallery.title }).click();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
});

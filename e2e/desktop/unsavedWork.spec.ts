import { arriveAs } from '../../dev/testing/activity';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, heading, storedKeys } from '../support/library';
import { tab } from '../support/sharing';

test.use({ viewport: { width: 1280, height: 800 } });

test('the sidebar, Back and a reload all ask before leaving Brand', async ({ page, server }) => {
  const { account } = await newStudio(server);
  await openApp(page, account, '/settings');
  await button(page, /^Brand/).click();
  const name = page.getByRole('textbox', { name: 'Studio name' });
  await name.fill('Northlight');
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });

  for (const leave of [() => tab(page, 'Library').click(), () => page.evaluate('history.back()')]) {
    await leave();
    await question.getByRole('button', { name: 'Keep editing' }).click();
    await expect(question).toBeHidden();
    await expect(name).toHaveValue('Northlight');
    await expect(page).toHaveURL(/\/brand$/);
  }

  const asking = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  expect((await asking).type()).toBe('beforeunload');
  await (await asking).dismiss();

  await tab(page, 'Team').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Team')).toBeVisible();
  await page.goBack();
  await expect(name).toHaveValue('');
  await tab(page, 'Links').click();
  await expect(page.getByText('No links yet')).toBeVisible();
});

test('a half-written reply that is off screen outlives a reload, until it is sent', async ({
  page,
  server,
}) => {
  const { owner, url, photos, activityPath } = await publishPhotos(server, 1);
  await (await arriveAs(server, url, 'Ana')).comment(photos[0], 'Warmer, please');
  const reply = page.getByRole('textbox', { name: 'Reply to Ana' });
  const isKept = async () => (await storedKeys(page)).some((key) => key.includes('replyDrafts/'));
  await openApp(page, owner, activityPath);
  await button(page, /Warmer, please/)
    .first()
    .click();
  await reply.fill('By Friday');
  await expect.poll(isKept).toBe(true);
  await button(page, 'Close').first().click();
  await expect(reply).toBeHidden();

  await page.goto(activityPath);
  await button(page, /Warmer, please/)
    .first()
    .click();
  await expect(reply).toHaveValue('By Friday');
  await button(page, 'Send reply').click();
  await expect.poll(isKept).toBe(false);
});

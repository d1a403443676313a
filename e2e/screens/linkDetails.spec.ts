import { createFolder } from '@glassine/core/library/createFolder';
import { shareItems } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';

test('a link with a passcode, and one with too many addresses for an email', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const { id } = await createFolder(open, null, 'Anna & Marco');
  const guarded = await shareItems(open, [id], { passcode: 'Tre Cime' });
  const recipients = Array.from({ length: 100 }, (_, index) => `guest${index}@wedding.example`);
  const crowded = await shareItems(open, [id], { recipients });

  await openApp(page, open.account, `/link/${guarded.linkId}`);
  await button(page, 'Change settings').click();
  await capture(page, 'link-passcode');

  await page.goto(`/link/${crowded.linkId}`);
  await button(page, 'Email').click();
  await expect(button(page, 'Copy addresses')).toBeVisible();
  await capture(page, 'link-many-addresses');
});

test('a link whose passcode is being guessed', async ({ page, server }) => {
  const open = await newStudio(server);
  const { id } = await createFolder(open, null, 'Anna & Marco');
  await shareItems(open, [id], { passcode: 'Tre Cime' });
  await server.pool.query('update share_links set guessed_at = now()');

  await openApp(page, open.account, '/home');
  const warning = button(page, /guessing a passcode/);
  await expect(warning).toBeVisible();
  await capture(page, 'needs-you-guessing');
  await warning.click();
  await expect(button(page, 'Change it')).toBeVisible();
  await capture(page, 'link-guessing');
});

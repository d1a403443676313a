import { signUp } from '../../dev/testing/accounts';
import { linkFor } from '../../dev/testing/audiences';
import { requestFiles } from '../../dev/testing/requests';
import { afterRestore } from '../../dev/testing/restoring';
import { requestSignatures } from '../../dev/testing/signatures';
import { addMember } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';

test('after a restore', async ({ page, server, anotherBrowser }) => {
  const { open, owner, url, linkId, gallery } = await publishPhotos(server);
  await linkFor(open, gallery.id, 'guests', { name: 'Table cards' });
  await requestFiles(open, 'Logos and moodboard');
  await requestSignatures(open, { emails: ['noor@example.com'] });
  const member = await signUp(server, 'jonas@studio.example', 'Jonas Weber');
  await addMember(owner, member, { [open.workspace.id]: 'editor' });
  await afterRestore(server);

  const other = await anotherBrowser();
  await other.goto(url);
  await expect(other.getByText('This link is paused')).toBeVisible();
  await capture(other, 'restore-client');
  await openApp(other, member, '/home');
  await expect(other.getByText(/studio is paused/)).toBeVisible();
  await capture(other, 'restore-member');

  await openApp(page, owner, `/link/${linkId}`);
  await expect(page.getByText('This link is paused')).toBeVisible();
  await capture(page, 'restore-link');
  await page.goto('/home');
  await expect(button(page, /Your links and team are paused/)).toBeVisible();
  await capture(page, 'restore-home');
  await button(page, /Your links and team are paused/).click();
  await page.getByRole('checkbox', { name: /Table cards/ }).click();
  await capture(page, 'restore-resume');
  await button(page, 'Tick all').click();
  await button(page, 'Resume all').click();
  await expect(page.getByText('Nothing is paused')).toBeVisible();
  await capture(page, 'restore-done');
});

import { createFolder } from '@glassine/core/library/createFolder';
import { shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, folderCard, heading } from '../support/library';
import { answer, copiedText, finishSharing, popupBy, tab } from '../support/sharing';

test('acceptance 6: the owner’s own open leaves a link “Not opened by client”', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Day 2');
  const { url, linkId } = await shareItems(open, [folder.id]);
  const opens = async () =>
    (await server.pool.query('select is_owner_open as own from link_opens')).rows;
  const status = (words: string) => page.getByText(words, { exact: true });

  await openApp(page, open.account, `/link/${linkId}`);
  const own = await popupBy(page, 'Open');
  await expect(own.getByRole('switch', { name: 'View as client' })).toBeVisible();
  await heading(own, 'Day 2').click();
  await expect.poll(opens).toEqual([{ own: true }]);
  await own.close();
  await page.reload();
  await expect(status('Not opened by client')).toBeVisible();

  const client = await anotherBrowser();
  await client.goto(url);
  await heading(client, 'Day 2').click();
  await expect(status('Opened by client')).toBeVisible();
  await button(page, 'That was me').click();
  await expect(status('Not opened by client')).toBeVisible();
});

test('files and a folder go as one link, which is copied again, changed and revoked', async ({
  server,
  page,
}) => {
  const open = await newStudio(server);
  await createFolder(open, null, 'Planted selects');
  const [file] = await addFiles(open, ['Planted archive.zip']);
  await openApp(page, open.account, '/library');
  await button(page, 'Select').click();
  await folderCard(page, 'Planted selects').click();
  await button(page, file.name).click();
  await button(page, 'Share').click();

  const recipients = page.getByRole('textbox', { name: 'Who can open it' });
  await recipients.fill('Rossi, Anna <Anna@example.com>; marco@example');
  await expect(button(page, 'Remove anna@example.com')).toBeVisible();
  await button(page, 'Create link').click();
  await expect(page.getByRole('alert')).toHaveText('“marco@example” isn’t an email address.');
  await recipients.fill('marco@example.com');
  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await page.getByLabel('Expiry date').fill('2040-07-01');
  await page.getByRole('switch', { name: 'Allow downloads' }).click();
  await button(page, /^Passcode/).click();
  await answer(page, 'Passcode', 'Tre Cime', 'Done');
  const url = await finishSharing(page);

  await expect(visit(server, url)).rejects.toMatchObject({ code: 'passcode_needed' });
  const anna = await visit(server, url, { passcode: 'Tre Cime', email: 'anna@example.com' });
  const marco = await visit(server, url, { passcode: 'Tre Cime', email: 'marco@example.com' });
  expect(await namesSeen(marco)).toEqual(['Planted selects', file.name]);
  expect(anna).toMatchObject({
    allowDownload: false,
    expiresAt: Date.parse('2040-07-01T23:59:59.999+01:00'),
  });

  await tab(page, 'Clients').click();
  await tab(page, 'Links').click();
  await button(page, /^Planted selects and 1 more/).click();
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, 'Copy link').click();
  await expect.poll(() => copiedText(page)).toBe(url);
  await button(page, 'QR code').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();

  await button(page, 'Change settings').click();
  await button(page, 'Remove marco@example.com').click();
  await page.getByRole('switch', { name: 'Allow downloads' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Settings changed')).toBeVisible();
  expect(await readText(anna, file)).toBe(`original of ${file.name}`);
  await expect(namesSeen(marco)).rejects.toMatchObject({ code: 'email_needed' });
  await expect(visit(server, url)).rejects.toMatchObject({ code: 'passcode_needed' });

  await button(page, 'Revoke link').click();
  await button(page, 'Revoke').click();
  await expect(page.getByText(/^Revoked on/)).toBeVisible();
  await expect(namesSeen(anna)).rejects.toMatchObject({ code: 'link_revoked' });
  await expectNoLeak(server, ['Planted selects', file.name, url.split('#')[1]!]);
});

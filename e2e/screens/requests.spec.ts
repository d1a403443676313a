import { seedRequests } from '../../dev/seed/requests';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { openDrop } from '../../dev/testing/requests';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, choose, folderCard, heading } from '../support/library';
import { chooseWith } from '../support/uploads';
import { onDisk, swallow } from '../uploads/support';

test('file requests', async ({ page, server, anotherBrowser }) => {
  const studio = await newWorkspace(await signUp(server, undefined, 'Alder & Finch'), 'Commercial');
  await openApp(page, studio.account, '/clients/requests');
  await expect(heading(page, 'Collect files from clients')).toBeVisible();
  await capture(page, 'requests-empty');
  await button(page, 'New file request').click();
  await capture(page, 'requests-new');

  const { receiving, expired } = await seedRequests(server, studio);
  await page.reload();
  await expect(button(page, /Logos and moodboard/)).toBeVisible();
  await capture(page, 'requests-list');
  await button(page, /Logos and moodboard/).click();
  await expect(button(page, /Terrace/)).toBeVisible();
  await capture(page, 'requests-detail');

  const client = await anotherBrowser();
  await client.goto(expired.url);
  await expect(heading(client, 'This request is closed.')).toBeVisible();
  await capture(client, 'portal-drop-closed');
  await client.goto(receiving.url);
  await expect(button(client, 'Choose files')).toBeVisible();
  await capture(client, 'portal-drop');

  const names = ['Bar at night', 'Kitchen pass', 'Linen and brass', 'Signage'];
  const files = await Promise.all(
    names.map(async (name, n) => onDisk(`${name}.jpg`, await drawPhoto(n))),
  );
  swallow(server, /^PUT \/visit\/drops/, 2);
  await chooseWith(button(client, 'Choose files'), files);
  await client.getByRole('textbox', { name: 'Your name' }).fill('Noah Okafor');
  await capture(client, 'portal-drop-name');
  await button(client, 'Send 4 files').click();
  await expect(heading(client, 'Sending 3 of 4')).toBeVisible();
  await capture(client, 'portal-drop-sending');
  await client.context().setOffline(true);
  await capture(client, 'portal-drop-stalled');
});

test('received files that are hidden, or will not open', async ({ page, server }) => {
  const studio = await newWorkspace(await signUp(server, undefined, 'Alder & Finch'), 'Commercial');
  const { receiving } = await seedRequests(server, studio);
  const itemIds = studio.library.children(null).map(({ id }) => id);
  await shareItems(studio, itemIds);
  await publishGallery(studio, { title: 'Moodboard', itemIds });
  const noah = await openDrop(server, receiving.url, 'Noah Okafor');
  await noah.sendUnreadable([{ name: 'Signage.jpg', bytes: await drawPhoto(1) }]);
  const hidden = page.getByText('Clients can’t see 7 received files').filter({ visible: true });

  await page.clock.install();
  await openApp(page, studio.account);
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(page.getByText('Something that a client sent')).toBeVisible({ timeout: 500 });
  }).toPass();
  await capture(page, 'home-failing');
  await button(page, /Logos and moodboard/).click();
  await expect(page.getByText('Clients can’t see 6 received files')).toBeVisible();
  await capture(page, 'requests-unreadable');

  await page.goto('/');
  await button(page, /Moodboard/).click();
  await expect(hidden).toBeVisible();
  await capture(page, 'gallery-held');

  await page.goto('/library');
  await folderCard(page, 'From clients').click({ button: 'right' });
  await choose(page, 'Share');
  await expect(hidden).toBeVisible();
  await capture(page, 'share-held');
  await page.keyboard.press('Escape');
  await folderCard(page, 'From clients').click();
  await expect(hidden).toBeVisible();
  await capture(page, 'library-held');
  await button(page, 'Show in links').click();
  await expect(page.getByText(/a link to “From clients”/)).toBeVisible();
  await capture(page, 'library-release');

  await page.goto('/settings');
  await button(page, /^Copy diagnostics/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-diagnostics');
});

import { seedRequests } from '../../dev/seed/requests';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';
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

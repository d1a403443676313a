import path from 'node:path';
import { closeRequest } from '@glassine/core/api/contracts/requests';
import { createFolder } from '@glassine/core/library/createFolder';
import { createRequest } from '@glassine/core/requests/fileRequest';
import { GB } from '@glassine/core/rules/sizes';
import type { Page } from '@playwright/test';
import { drawPhoto } from '../../dev/testing/pictures';
import { requestFiles } from '../../dev/testing/requests';
import { shareItems, visit } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { readBack } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, folderCard, heading } from '../support/library';
import { expectAccessible } from '../support/portal';
import { chooseWith } from '../support/uploads';
import { onDisk, storageUsed, swallow } from '../uploads/support';

async function sendAs(client: Page, name: string, files: string[], choice = 'Choose files') {
  await chooseWith(button(client, choice), files);
  await client.getByRole('textbox', { name: 'Your name' }).fill(name);
  await button(client, /^Send \d+ files?$/).click();
}

test('acceptance 7: a request goes from waiting to receiving when a client uploads a file', async ({
  page,
  context,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'Autumn menu');
  await shareItems(studio, [folder.id]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, studio.account, '/clients/requests');

  await button(page, 'New file request').click();
  await button(page, 'Create link').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Logos and moodboard');
  await button(page, 'Destination: Logos and moodboard').click();
  await button(page, /^Autumn menu/).click();
  await button(page, 'Receive in Autumn menu').click();
  await expect(page.getByText('This folder is shared')).toBeVisible();
  await button(page, 'Create link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const badge = (words: string) => page.getByText(words, { exact: true }).filter({ visible: true });
  await expect(badge('Waiting')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const client = await anotherBrowser();
  const photo = await drawPhoto(3);
  await client.goto(url);
  await expect(heading(client, 'Logos and moodboard')).toBeVisible();
  await sendAs(client, 'Maya Lindqvist', [await onDisk('Terrace at dusk.jpg', photo)]);
  await expect(heading(client, '1 file sent')).toBeVisible();

  await expect(badge('Receiving')).toBeVisible();
  await expect(heading(page, 'From Maya Lindqvist')).toBeVisible();
  await expect(button(page, /Terrace at dusk\.jpg/)).toBeVisible();
  await expectAccessible(page);
  const [received] = (await studio.sync()).children(folder.id);
  expect(received).toMatchObject({
    pictures: { thumbnail: { revision: 1 } },
    record: { width: 900 },
  });
  expect((await readBack(studio, received!)).equals(photo)).toBe(true);
  await expectNoLeak(server, [
    'Logos and moodboard',
    'Terrace at dusk',
    url.split('#')[1]!,
    photo.subarray(5000, 5032),
    received!.key,
  ]);

  await button(page, 'Close request').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Close request' })
    .click();
  await expect(badge('Expired')).toBeVisible();
  await client.reload();
  await expect(heading(client, 'This request is closed.')).toBeVisible();
});

test('after a reload, choosing the folder again on the drop page sends only what is missing', async ({
  page,
  server,
}) => {
  const { url } = await requestFiles(await newStudio(server), 'Briefs');
  await onDisk('Brand kit/Dark/Wordmark.txt', 'ten bytes.');
  const folder = path.dirname(await onDisk('Brand kit/Wordmark.txt', 'ten bytes.'));
  await page.goto(url);
  const letThrough = swallow(server, /^PUT \/visit\/drops/, 1);
  await sendAs(page, 'Noah', [folder], 'Choose a folder');
  await expect(heading(page, 'Sending 2 of 2')).toBeVisible();

  page.on('dialog', (leaving) => leaving.accept());
  await page.reload();
  await expect(page.getByText(/reloaded with 1 file still to send/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Wordmark');
  letThrough();
  await chooseWith(button(page, 'Choose a folder'), folder);
  await expect(heading(page, '2 files sent')).toBeVisible();
  expect(await storageUsed(server)).toBe(2000);
  await expectNoLeak(server, ['Brand kit']);
});

test('the drop page retries, stops, apologises for a full account, and closes mid-upload', async ({
  page,
  context,
  server,
}) => {
  const studio = await newStudio(server);
  const { id, url } = await requestFiles(studio, 'Briefs');
  const note = (name: string) => onDisk(name, 'ten bytes.');
  await page.goto(url);

  let letThrough = swallow(server, /^PUT \/visit\/drops/);
  const sending = page.waitForRequest(/drops/);
  await sendAs(page, 'Noah', [await note('First.txt')]);
  await sending;
  await context.setOffline(true);
  await expect(page.getByText('Stalled · went offline')).toBeVisible();
  await expectAccessible(page);
  letThrough();
  await context.setOffline(false);
  await button(page, 'Retry First.txt').click();
  await expect(heading(page, '1 file sent')).toBeVisible();

  const fill = (bytes: number) =>
    server.pool.query('update users set storage_used = storage_used + $1', [bytes]);
  await fill(5 * GB);
  await chooseWith(button(page, 'Choose files'), await note('Late.txt'));
  await expect(page.getByText(/has no room for more files just now/)).toBeVisible();
  await fill(-5 * GB);
  await button(page, 'Retry Late.txt').click();
  await expect(heading(page, '1 file sent')).toHaveCount(2);

  letThrough = swallow(server, /^PUT \/visit\/drops/);
  await chooseWith(button(page, 'Choose files'), [
    await note('Second.txt'),
    await note('Third.txt'),
  ]);
  await button(page, 'Stop').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click();
  await expect(heading(page, 'Stopped. 0 uploaded, 2 cancelled.')).toBeVisible();

  await chooseWith(button(page, 'Choose files'), await note('Fourth.txt'));
  await expect(heading(page, 'Sending 1 of 1')).toBeVisible();
  await studio.account.api.call(closeRequest, { params: { id } });
  letThrough();
  await expect(heading(page, 'This request is closed.')).toBeVisible();
  expect(await storageUsed(server)).toBe(2000);
});

test('a page that is open as its request expires can ask for more time, and then carries on', async ({
  page,
  server,
}) => {
  const { id, url } = await requestFiles(await newStudio(server), 'Briefs');
  const expireIn = (time: string) =>
    server.pool.query('update file_requests set expires_at = now() + $2::interval where id = $1', [
      id,
      time,
    ]);
  await page.goto(url);
  await sendAs(page, 'Noah', [await onDisk('First.txt', 'ten bytes.')]);
  await expect(heading(page, '1 file sent')).toBeVisible();

  await expireIn('-1 day');
  await chooseWith(button(page, 'Choose files'), await onDisk('Late.txt', 'ten bytes.'));
  await button(page, 'Ask for more time').click();
  await expect(heading(page, 'The sender has been asked')).toBeVisible();
  await expireIn('1 day');
  await button(page, 'Try again').click();
  await expect(heading(page, '1 file sent')).toHaveCount(2);
});

test('a request whose key reached the server asks for a new link', async ({
  page,
  server,
  anotherBrowser,
}) => {
  const studio = await newStudio(server);
  const { id, url } = await requestFiles(studio, 'Briefs');
  await openApp(page, studio.account, `/request/${id}`);
  const client = await anotherBrowser();
  await client.goto(url.replace('#', '%23'));

  await expect(page.getByText('its private part reached us')).toBeVisible();
  await button(page, 'New link').click();
  await expect(page.getByText('its private part reached us')).toBeHidden();
  await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_revoked' });
});

test('deleting a request’s destination asks first', async ({ page, server }) => {
  const studio = await newStudio(server);
  const { id } = await createFolder(studio, null, 'Inbox');
  await createRequest(studio, { title: 'Briefs', folderId: id, expiresAt: null });
  await openApp(page, studio.account, '/home');
  await expect(button(page, /Briefs/)).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).click();
  await folderCard(page, 'Inbox').click({ button: 'right' });
  await choose(page, 'Delete');
  await expect(page.getByText('It will close for good.')).toBeVisible();
  await button(page, 'Delete and close').click();
  await expect(page.getByText(/^Moved “.+” to Recently Deleted/)).toBeVisible();
});

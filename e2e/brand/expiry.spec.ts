import { DAY } from '@glassine/core/clock';
import { requestFiles } from '../../dev/testing/requests';
import { publishGallery } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { choose } from '../support/library';
import { button, heading, TITLE } from '../support/portal';

test('a link warns of its end, and once it has ended a client can have it extended', async ({
  page,
  anotherBrowser,
  server,
}) => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['Notes.txt']);
  const link = { expiresAt: Date.now() + 3 * DAY };
  const { url } = await publishGallery(studio, { title: TITLE, itemIds: [file.id], link });
  const needs = page.getByRole('group', { name: 'Needs you' });
  const client = await anotherBrowser();

  await openApp(page, studio.account, '/home');
  await expect(needs).toContainText('Nothing downloaded yet');
  await client.goto(url);
  await expect(client.getByText('Available until')).toBeInViewport();

  await server.pool.query(`update share_links set expires_at = now() - interval '1 day'`);
  await client.reload();
  await button(client, 'Ask for more time').click();
  await expect(heading(client, 'The sender has been asked')).toBeVisible();
  await client.reload();
  await expect(heading(client, 'The sender has been asked')).toBeVisible();

  await needs.getByRole('button', { name: /asks for more time/ }).click();
  await button(page.getByRole('dialog'), 'Extend').click();
  await expect(needs).toBeHidden();
  await button(client, 'Try again').click();
  await expect(heading(client, TITLE)).toBeVisible();
});

test('a file request is extended when its client asks, and its page is changed', async ({
  page,
  anotherBrowser,
  server,
}) => {
  const studio = await newStudio(server);
  const { id, url } = await requestFiles(studio, 'Logos');
  await server.pool.query(`update file_requests set expires_at = now() - interval '1 day'`);
  const client = await anotherBrowser();
  await client.goto(url);
  await expect(heading(client, 'This request is closed.')).toBeVisible();
  await button(client, 'Ask for more time').click();
  await expect(heading(client, 'The sender has been asked')).toBeVisible();

  await openApp(page, studio.account, `/request/${id}`);
  await expect(page.getByText('Your client has asked for more time.')).toBeVisible();
  await button(page, 'Extend').click();
  await button(page.getByRole('dialog'), 'Extend').click();
  await button(page, /^Instructions/).click();
  await page.getByRole('textbox', { name: 'Instructions' }).fill('As SVG, please.');
  await button(page, 'Save').click();
  await button(page, /^Language/).click();
  await choose(page, 'Deutsch');
  await expect(button(page, 'Language, Deutsch')).toBeVisible();

  await button(client, 'Try again').click();
  await expect(client.getByText('As SVG, please.')).toBeVisible();
  await client.reload();
  await expect(client.locator('html')).toHaveAttribute('lang', /^de/);
});

import { DAY } from '@glassine/core/clock';
import { publishGallery } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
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

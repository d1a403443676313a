import { createClient } from '@glassine/core/clients/editClients';
import { createFolder } from '@glassine/core/library/createFolder';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import type { Page } from '@playwright/test';
import { newWorkspace } from '../../dev/testing/library';
import { requestFiles } from '../../dev/testing/requests';
import { draftGallery, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { publishPhotos, TITLE } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { goTo } from '../support/forms';
import { button, choose, heading } from '../support/library';
import { tab } from '../support/sharing';

const show = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const card = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

test('a gallery is archived with its links paused, and found again by filter and sort', async ({
  page,
  server,
}) => {
  const { open, gallery, url, photos } = await publishPhotos(server, 1);
  for (const title of ['Album', 'Zine']) await draftGallery(open, { title, itemIds: photos });
  await openApp(page, open.account, `/gallery/${gallery.id}`);
  await button(page, 'More').click();
  await choose(page, 'Archive');
  await page.getByRole('checkbox', { name: 'Keep the gallery link working' }).click();
  await button(page, 'Archive').click();
  await expect(page.getByText('Archived, with gallery links paused')).toBeVisible();
  await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_unpublished' });

  await goTo(page, '/clients/galleries');
  const isAbove = async (one: string, other: string) =>
    (await card(page, one).boundingBox()).y < (await card(page, other).boundingBox()).y;
  await expect.poll(() => isAbove('Zine', 'Album')).toBe(true);
  await expect(card(page, TITLE)).toBeHidden();
  await button(page, 'Sort: Latest first').click();
  await choose(page, 'By name');
  await expect.poll(() => isAbove('Album', 'Zine')).toBe(true);
  await show(page, 'Archived');
  await expect(card(page, TITLE)).toContainText('Paused');
  await expect(card(page, 'Album')).toBeHidden();
});

test('an archived client leaves Home and the lists with their work, and comes back', async ({
  page,
  server,
}) => {
  const { open, gallery, url } = await publishPhotos(server, 1);
  const request = await requestFiles(open, 'Old prints');
  const id = await createClient(open, { name: 'Ana' }, [gallery.id, request.id]);
  await openApp(page, open.account, `/client/${id}`);
  await button(page, 'More').click();
  await choose(page, 'Archive');
  await expect(page.getByText(/keep working until they end/)).toBeVisible();
  await button(page, 'Archive').click();
  await expect(page.getByText(/^Archived on/)).toBeVisible();
  expect(await namesSeen(await visit(server, url))).toHaveLength(1);

  await button(page, 'Back').click();
  await expect(heading(page, 'Recent photos')).toBeVisible();
  await expect(card(page, TITLE).or(card(page, 'Old prints'))).toHaveCount(0);
  for (const list of ['Clients', 'Galleries', 'Links', 'Requests', 'Clients']) {
    await tab(page, list).first().click();
    await expect(heading(page, 'Everything here is archived')).toBeVisible();
  }
  await show(page, 'Archived');
  await card(page, 'Ana').click();
  await button(page, 'Unarchive').click();
  await expect(page.getByText(/^Archived on/)).toBeHidden();
  await goTo(page, '/home');
  await expect(card(page, TITLE).or(card(page, 'Old prints'))).toHaveCount(2);
});

test('storage names clients and shoots, and only an empty workspace is deleted', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  await newWorkspace(open.account, 'Spare');
  const [small, large] = [
    await createFolder(open, null, 'April'),
    await createFolder(open, null, 'June'),
  ];
  await addFiles(open, ['a.jpg'], small.id);
  await addFiles(open, ['a.jpg', 'b.jpg'], large.id);
  await createClient(open, { name: 'Ana' }, [large.id]);
  await openApp(page, open.account, '/settings');
  await button(page, 'What uses the most').click();
  await expect(button(page, /\d (B|bytes)$/)).toHaveText([/Ana1 folder34/, /JuneAna34/, /April17/]);

  async function fromSwitcher(entry: string) {
    await button(page, /^Workspace:/).click();
    await choose(page, entry);
  }
  await goTo(page, '/library');
  await fromSwitcher('Delete workspace');
  await button(page, 'Delete workspace').click();
  await expect(page.getByText('still has files or folders and clients')).toBeVisible();
  await fromSwitcher('Spare');
  await fromSwitcher('Delete workspace');
  await button(page, 'Delete workspace').click();
  await expect(button(page, 'Workspace: My studio')).toBeVisible();
  expect(await loadWorkspaces(open.account)).toHaveLength(1);
});

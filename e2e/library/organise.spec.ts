import { getProfile } from '@glassine/core/api/contracts/accounts';
import { DAY } from '@glassine/core/clock';
import { createFolder, ensureFolders } from '@glassine/core/library/createFolder';
import { trashItems } from '@glassine/core/trash/trashItems';
import { purgeExpired } from '@glassine/server/trash/purge';
import { signUp } from '../../dev/testing/accounts';
import { nestFolders, openWorkspace, pathsOnServer } from '../../dev/testing/library';
import { numberedFiles, plantFiles } from '../../dev/testing/libraryBulk';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, expectItems, folderCard, giveName, heading } from '../support/library';

const file = (name: string, size = 100) => ({ name, bytes: new Uint8Array(size) });

test('acceptance 2: a folder at depth 10 takes no new folder', async ({ page, server }) => {
  const open = await openWorkspace(await signUp(server));
  const levels = await nestFolders(open, 10);
  await openApp(page, open.account, `/library/${levels.at(-1)?.id}`);
  await expect(heading(page, 'Level 10')).toBeVisible();

  await button(page, 'Add').click();
  await choose(page, 'New folder');
  await expect(page.getByText('Folders can be at most 10 levels deep.')).toBeVisible();
  expect(await pathsOnServer(open)).toHaveLength(10);

  await button(page, 'Folders above').click();
  await choose(page, 'Level 3');
  await expectItems(page, ['Level 4, folder']);
});

test('acceptance 4: the purge takes an item deleted 31 days ago', async ({ page, server }) => {
  const open = await openWorkspace(await signUp(server));
  const [old, recent] = await uploadFiles(open, [file('old.psd', 7000), file('recent.psd', 3000)]);
  const used = async () => (await open.account.api.call(getProfile)).storageUsed;
  server.clock.advance(-31 * DAY);
  await trashItems(open, [old!.id]);
  server.clock.advance(31 * DAY);
  await trashItems(open, [recent!.id]);

  await openApp(page, open.account, '/settings/deleted');
  await expect(page.getByText('Goes tonight · 7 kB')).toBeVisible();
  expect(await used()).toBe(10_000);

  await purgeExpired.run(server.ctx);
  await expect(page.getByText('old.psd')).toBeHidden();
  await expect(page.getByText('30 days left · 3 kB')).toBeVisible();
  expect(await used()).toBe(3000);

  await button(page, 'All items').click();
  await choose(page, 'Empty');
  await button(page, 'Delete now').click();
  await expect(heading(page, 'Nothing deleted')).toBeVisible();
  await expect.poll(used).toBe(0);
});

test('folders are made, filled, deleted and restored on a phone', async ({ page, server }) => {
  const open = await openWorkspace(await signUp(server));
  await uploadFiles(open, [file('IMG_10.psd', 9), file('IMG_2.psd', 1), file('IMG_3.psd', 5)]);
  await openApp(page, open.account, '/library');
  await expectItems(page, ['IMG_2.psd', 'IMG_3.psd', 'IMG_10.psd']);
  await button(page, 'Sort').click();
  await choose(page, 'Size');
  await expectItems(page, ['IMG_10.psd', 'IMG_3.psd', 'IMG_2.psd']);

  const secret = 'Søren 結婚式 📷 زفاف';
  await button(page, 'Add').click();
  await choose(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('24/7');
  await button(page, 'Create').click();
  await expect(page.getByText('Names can’t contain “/”.')).toBeVisible();
  await giveName(page, secret);

  await button(page, 'Select').click();
  await button(page, 'IMG_2.psd').click();
  await button(page, 'IMG_3.psd').click();
  await button(page, 'Move').click();
  await button(page, secret).click();
  await button(page, `Move to ${secret}`).click();
  await expectItems(page, [`${secret}, folder`, 'IMG_10.psd']);

  await button(page, 'Show as list').click();
  await button(page, `Actions for ${secret}`).click();
  await choose(page, 'Delete');
  await expectItems(page, ['IMG_10.psd']);
  await button(page, 'More').click();
  await choose(page, 'Recently Deleted');
  await button(page, `Restore ${secret}`).click();
  await button(page, 'Show').click();
  await expect(heading(page, secret)).toBeVisible();
  await expectItems(page, ['IMG_3.psd', 'IMG_2.psd']);
  await expectNoLeak(server, [secret, 'IMG_10.psd']);
});

test('workspaces are made, renamed and switched, and follow other devices', async ({
  page,
  server,
}) => {
  const open = await openWorkspace(await signUp(server));
  await openApp(page, open.account, '/library');
  await expect(heading(page, 'Your Library is empty')).toBeVisible();
  await createFolder(open, null, 'From the laptop');
  await folderCard(page, 'From the laptop').click();

  await button(page, 'Workspace: My studio').click();
  await choose(page, 'New workspace');
  await giveName(page, 'Secret weddings');
  await expect(heading(page, 'Your Library is empty')).toBeVisible();
  await button(page, 'Workspace: Secret weddings').click();
  await choose(page, 'Rename workspace');
  await giveName(page, 'Secret elopements');

  await page.reload();
  await button(page, 'Workspace: Secret elopements').click();
  await choose(page, 'My studio');
  await expectItems(page, ['From the laptop, folder']);
  await expectNoLeak(server, ['Secret weddings', 'Secret elopements']);
});

test('a search stays on the device, and its result opens in the Library', async ({
  page,
  server,
}) => {
  const open = await openWorkspace(await signUp(server));
  const [dayId = null] = await ensureFolders(open, null, [['Dolomites', 'Day 2']]);
  await plantFiles(server, open, [
    ...numberedFiles(200, dayId),
    { name: 'Terrasse du Café.jpg', parentId: dayId },
  ]);
  await uploadFiles(open, [file('Café terrasse.pdf')]);
  await openApp(page, open.account, '/search');

  await page.getByRole('searchbox').pressSequentially('CAFE terrasse');
  await expect(page.getByText('2 results')).toBeVisible();
  await page.getByRole('radio', { name: 'Photos' }).click();
  await expect(page.getByText('1 result')).toBeVisible();
  await button(page, /Terrasse du Café.jpg.*Library › Dolomites › Day 2/).click();

  await expect(heading(page, 'Day 2')).toBeVisible();
  await expect(button(page, 'Terrasse du Café.jpg')).toBeInViewport();
  await expectNoLeak(server, ['CAFE terrasse', 'terrasse', 'Dolomites']);
});

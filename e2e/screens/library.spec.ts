import { ensureFolders } from '@glassine/core/library/createFolder';
import { seedTrash } from '../../dev/seed/trash';
import { signUp } from '../../dev/testing/accounts';
import { newWorkspace } from '../../dev/testing/library';
import { testPhotos } from '../../dev/testing/libraryPhotos';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { test } from '../support/fixtures';
import { button, choose, folderCard, heading } from '../support/library';

const LONGEST_NAME = 'Søren & Amélie, 京都の結婚式 📷 '.repeat(12).slice(0, 255);

test('the Library, Search and Recently Deleted', async ({ page, server }) => {
  const open = await newWorkspace(await signUp(server), 'Commercial');
  await openApp(page, open.account, '/library');
  await heading(page, 'Your Library is empty').waitFor();
  await capture(page, 'library-empty');

  const day = ['Dolomites', 'Day 2'];
  const paths = [
    day,
    [...day, 'Selects'],
    [...day, 'RAW'],
    [...day, 'RAW', LONGEST_NAME],
    ['Contracts'],
  ];
  const [dayId, selectsId, rawId, longId] = await ensureFolders(open, null, paths);
  const papers = ['Brief.pdf', 'Logo.svg', 'Layers.psd', 'Theme.mp3'].map((name) => ({
    name,
    bytes: new Uint8Array(48_000),
  }));
  await uploadFiles(open, [...papers, ...(await testPhotos(2, 80))]);
  await uploadFiles(open, await testPhotos(26), dayId);
  await uploadFiles(open, await testPhotos(2, 40), selectsId);
  await uploadFiles(open, await testPhotos(3, 60), rawId);
  await uploadFiles(open, [{ name: LONGEST_NAME, bytes: new Uint8Array(1) }], longId);
  await page.getByText('Brief.pdf').waitFor();
  await capture(page, 'library-root');

  await button(page, 'Show as list').click();
  await capture(page, 'library-list');
  await button(page, 'Show as grid').click();
  await folderCard(page, 'Dolomites').click();
  await folderCard(page, 'Day 2').click();
  await page.mouse.move(0, 0);
  await capture(page, 'library-folder');

  await button(page, 'Add').click();
  await choose(page, 'New folder');
  await capture(page, 'library-new-folder');
  await button(page, 'Cancel').click();

  await button(page, 'Select').click();
  for (const number of [1, 3, 5]) await button(page, `IMG_${number}.jpg`).click();
  await capture(page, 'library-selection');
  await button(page, 'Move').click();
  await capture(page, 'library-move');

  await page.goto(`/library/${longId}`);
  await button(page, 'Folders above').waitFor();
  await capture(page, 'library-long-name');

  await page.getByRole('tab', { name: 'Search' }).click();
  await capture(page, 'search-start');
  await page.getByRole('searchbox').fill('2');
  await capture(page, 'search-results');

  await page.goto('/settings/deleted');
  await heading(page, 'Nothing deleted').waitFor();
  await capture(page, 'trash-empty');
  await seedTrash(open);
  await page.getByText('Lighting tests').waitFor();
  await capture(page, 'trash');
});

import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace, pathsOnServer } from '../../dev/testing/library';
import { numberedFiles, plantFiles } from '../../dev/testing/libraryBulk';
import type { TestServer } from '../../dev/testing/server';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, choose, expectItems, folderCard, giveName, heading } from '../support/library';

test.use({ viewport: { width: 1280, height: 800 } });

async function openShoot(page: Page, server: TestServer, photos: number) {
  const open = await openWorkspace(await signUp(server));
  const selects = await createFolder(open, null, 'Selects');
  await plantFiles(server, open, numberedFiles(photos, null));
  await openApp(page, open.account, '/library');
  return { open, selects, photo: (number: number) => button(page, `IMG_${number}.jpg`) };
}

test('a mouse selects, drags into folders and opens menus', async ({ page, server }) => {
  const { open, selects, photo } = await openShoot(page, server, 6);
  await photo(1).hover();
  await page.getByRole('checkbox', { name: 'Select IMG_1.jpg' }).click();
  await photo(4).click({ modifiers: ['Shift'] });
  await photo(2).click({ modifiers: ['ControlOrMeta'] });
  await expect(page.getByText('3 selected')).toBeVisible();

  await photo(3).hover();
  await page.mouse.down();
  await folderCard(page, 'Selects').hover();
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await expect(page.getByText('3 selected')).toBeVisible();

  await photo(3).dragTo(folderCard(page, 'Selects'));
  await expectItems(page, ['Selects, folder', 'IMG_2.jpg', 'IMG_5.jpg', 'IMG_6.jpg']);
  await expect(page.getByText('Moved 3 items to Selects')).toBeVisible();

  await folderCard(page, 'Selects').click();
  await expect(page).toHaveURL(`/library/${selects.id}`);
  await page.reload();
  await photo(4).dragTo(button(page, 'Library'));
  await photo(1).click({ button: 'right' });
  await choose(page, 'Rename');
  await giveName(page, 'img_3');
  await expectItems(page, ['IMG_3.jpg', 'img_3 (2).jpg']);
  await expect
    .poll(() => pathsOnServer(open))
    .toEqual([
      'IMG_2.jpg',
      'IMG_4.jpg',
      'IMG_5.jpg',
      'IMG_6.jpg',
      'Selects',
      'Selects/IMG_3.jpg',
      'Selects/img_3 (2).jpg',
    ]);

  await page.goBack();
  await expect(heading(page, 'Library')).toBeVisible();
});

test('the keyboard moves, selects, renames and deletes', async ({ page, server }) => {
  const { photo } = await openShoot(page, server, 300);
  const { keyboard } = page;
  await photo(1).focus();
  await keyboard.press('ArrowDown');
  await expect(photo(7)).toBeFocused();
  await keyboard.press('Shift+ArrowRight');
  await expect(page.getByText('2 selected')).toBeVisible();

  await keyboard.press('Delete');
  await expect(photo(8)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(photo(8)).toBeVisible();

  await keyboard.press('ControlOrMeta+a');
  await expect(page.getByText('301 selected')).toBeVisible();
  await keyboard.press('Escape');
  await keyboard.press('End');
  await expect(photo(300)).toBeFocused();
  await expect(photo(300)).toBeInViewport();
  await keyboard.press('F2');
  await giveName(page, 'Last light');
  await expect(button(page, 'Last light.jpg')).toBeVisible();

  await keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a wide list is a table that sorts by its headings', async ({ page, server }) => {
  const open = await openWorkspace(await signUp(server));
  const shot = { parentId: null, width: 6000, height: 4000 };
  await plantFiles(server, open, [
    { ...shot, name: 'A.jpg', capturedAt: '2020-06-04T16:40:00+09:00' },
    { ...shot, name: 'B.jpg', capturedAt: '2020-06-04T09:12:30' },
  ]);
  await openApp(page, open.account, '/library');
  await button(page, 'Show as list').click();
  await expect(button(page, 'A.jpg')).toContainText('JPG · 6000 × 4000');
  await expect(button(page, 'A.jpg')).toContainText('4 Jun 2020, 16:40');

  await button(page, 'Capture time').click();
  await expectItems(page, ['B.jpg', 'A.jpg']);
  await button(page, 'Capture time, Oldest first').click();
  await expectItems(page, ['A.jpg', 'B.jpg']);

  await button(page, 'B.jpg').hover();
  await page.getByRole('checkbox', { name: 'Select B.jpg' }).click();
  await button(page, 'Delete').click();
  await expectItems(page, ['A.jpg']);
});

test('a photo shows its own colours until its thumbnail arrives', async ({ page, server }) => {
  const open = await openWorkspace(await signUp(server));
  const plainRed = '00TI:j';
  await plantFiles(server, open, [{ name: 'Poppy.jpg', parentId: null, blurhash: plainRed }]);
  await openApp(page, open.account, '/library');
  const colour = async () =>
    (await sharp(await button(page, 'Poppy.jpg').screenshot()).stats()).dominant;
  await expect.poll(colour).toEqual({ r: 248, g: 8, b: 8 });
});

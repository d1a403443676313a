import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Locator, Page } from '@playwright/test';
import { pathsOnServer } from '../../dev/testing/library';
import { openDrop, requestFiles } from '../../dev/testing/requests';
import { shareItems } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { giveName as giveClientName, heartOf, publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, folderCard, heading } from '../support/library';
import { viewer } from '../support/viewer';

async function turnAndClose(page: Page, steps: number, total: number) {
  for (let shown = 1; shown <= steps; shown++) {
    await expect(viewer(page)).toContainText(`${shown} of ${total}`);
    await page.keyboard.press('ArrowRight');
  }
  await expect(viewer(page)).toContainText(`${steps + 1} of ${total}`);
  await page.keyboard.press('Escape');
  await expect(viewer(page)).toBeHidden();
}

/** The second click waits for what the first one opens, which must then still be there. */
async function doubleClick(target: Locator, opened: Locator) {
  const { mouse } = target.page();
  await target.hover({ position: { x: 60, y: 30 } });
  for (const clickCount of [1, 2]) {
    await mouse.down({ clickCount });
    await mouse.up({ clickCount });
    await expect(opened).toBeVisible();
  }
}

test('the focus returns to the photo last viewed, and Delete names it', async ({
  page,
  server,
}) => {
  const { open, gallery } = await publishPhotos(server, 5);
  await openApp(page, open.account, '/home');
  const recent = page.getByRole('button', { name: /^DSC_/ });
  await recent.first().click();
  await turnAndClose(page, 3, 5);
  await expect(recent.nth(3)).toBeFocused();
  async function turnAt(path: string) {
    await page.goto(path);
    await button(page, 'DSC_4101.jpg').click();
    await turnAndClose(page, 3, 5);
    await expect(button(page, 'DSC_4104.jpg')).toBeFocused();
  }
  await turnAt(`/gallery/${gallery.id}`);
  // Deleting a photo that clients can see would ask first.
  await open.account.api.call(deleteGallery, { params: { id: gallery.id } });
  await turnAt('/library');
  await page.keyboard.press('Delete');
  await expect(page.getByText('Moved “DSC_4104.jpg” to Recently Deleted')).toBeVisible();
  // The next photo has slid into the focused cell, and nobody chose it.
  await page.keyboard.press('Delete');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Delete');
  await expect(page.getByText('Moved “DSC_4103.jpg” to Recently Deleted')).toBeVisible();
  expect((await pathsOnServer(open)).sort()).toEqual([
    'DSC_4101.jpg',
    'DSC_4102.jpg',
    'DSC_4105.jpg',
  ]);
});

test('a long list follows the viewer, so that there is a row to return to', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const { url } = await requestFiles(open, 'References');
  const files = Array.from({ length: 24 }, (_, n) => ({
    name: `Note ${n}.txt`,
    bytes: Uint8Array.of(n),
  }));
  await (await openDrop(server, url, 'Ana')).send(files);
  await openApp(page, open.account, '/clients/requests');
  await expect
    .poll(async () => (await pathsOnServer(open)).filter((path) => path.includes('Note')))
    .toHaveLength(24);
  await page.reload();
  await button(page, /^References/).click();
  await button(page, /Note \d+/)
    .first()
    .click();
  await turnAndClose(page, 23, 24);
  await page.keyboard.press('Enter');
  await expect(viewer(page)).toContainText('24 of 24');
});

test('a client’s focus returns to the photo last viewed, in the gallery and in their selection', async ({
  page,
  server,
}) => {
  await page.goto((await publishPhotos(server, 3)).url);
  await button(page, 'Open DSC_4101.jpg').click();
  await turnAndClose(page, 2, 3);
  await expect(button(page, 'Open DSC_4103.jpg')).toBeFocused();

  await heartOf(page, 1).click();
  await giveClientName(page, 'Ana');
  await heartOf(page, 2).click();
  // Its second click lands beside the dialog that the first one opens.
  await page.setViewportSize({ width: 1280, height: 1000 });
  await doubleClick(button(page, 'Send selection'), button(page, 'Look at DSC_4101.jpg'));
  await button(page, 'Look at DSC_4101.jpg').click();
  await turnAndClose(page, 1, 2);
  await expect(button(page, 'Look at DSC_4102.jpg')).toBeFocused();
});

test('a double click on a folder opens only that folder, in the app and behind a link', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const wedding = await createFolder(open, null, 'Wedding');
  const day = await createFolder(open, wedding.id, 'Day one');
  const church = await createFolder(open, day.id, 'Church');
  await uploadFiles(open, [{ name: 'Vows.txt', bytes: new Uint8Array(9) }], church.id);

  await openApp(page, open.account, `/library/${wedding.id}`);
  await doubleClick(folderCard(page, 'Day one'), folderCard(page, 'Church'));
  await doubleClick(folderCard(page, 'Church'), button(page, 'Vows.txt'));
  await expect(viewer(page)).toBeHidden();
  await page.mouse.down();
  await page.mouse.up();
  await expect(viewer(page)).toBeVisible();

  await page.goto((await shareItems(open, [wedding.id])).url);
  await doubleClick(button(page, /^Day one/), button(page, /^Church/));
  await expect(heading(page, 'Day one')).toBeVisible();
});

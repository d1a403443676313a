import { signUp } from '../../dev/testing/accounts';
import { drawPhoto } from '../../dev/testing/pictures';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressBack } from '../support/history';
import { button, heading } from '../support/library';
import { openLibraryOf, viewer } from '../support/viewer';

test('the viewer and each Clients list are one step of the history', async ({ page, server }) => {
  await openLibraryOf(page, server, [{ name: 'Lago.jpg', bytes: await drawPhoto(1) }]);
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  const step = () => page.evaluate<number>('navigation.currentEntry.index');
  for (const name of ['Clients', 'Links', 'Signatures', 'Library']) await tab(name).click();
  await expect(page).toHaveURL('/library');
  const start = await step();

  for (const leave of [() => page.goBack(), () => page.keyboard.press('Escape')]) {
    await button(page, 'Lago.jpg').click();
    await expect.poll(step).toBe(start + 1);
    await leave();
    await expect(viewer(page)).toBeHidden();
    await expect.poll(step).toBe(start);
    await expect(heading(page, 'Library')).toBeVisible();
  }

  for (const name of ['Signatures', 'Links', 'Clients']) {
    await page.goBack();
    await expect(tab(name).first()).toHaveAttribute('aria-selected', 'true');
  }
});

test('a photo that was just found stays open when its highlight ends', async ({ page, server }) => {
  await openLibraryOf(page, server, [{ name: 'Lago.jpg', bytes: await drawPhoto(1) }]);
  await page.getByRole('tab', { name: 'Search' }).click();
  await button(page, /^Lago.jpg./).click();
  await expect(page).toHaveURL(/itemId/);
  await button(page, 'Lago.jpg').click();
  await expect(page).toHaveURL('/library');
  await viewer(page).getByRole('button', { name: 'Info' }).click();
  await expect(page.getByRole('dialog', { name: 'Info' })).toBeVisible();
});

test('Back closes a sheet before it leaves the screen, and asks about what was typed', async ({
  page,
  server,
}) => {
  await openApp(page, await signUp(server), '/clients');
  await page.getByRole('tab', { name: 'Requests' }).click();
  await button(page, 'New file request').first().click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Logos');

  await pressBack(page);
  await expect(button(page, 'Discard')).toBeVisible();
  await pressBack(page);
  await expect(button(page, 'Discard')).toBeHidden();
  await expect(title).toHaveValue('Logos');

  await pressBack(page);
  await button(page, 'Discard').click();
  // A sheet is hidden as soon as a question covers it, but takes Back until it has gone.
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await expect(page).toHaveURL('/clients/requests');
  await pressBack(page);
  await expect(page).toHaveURL('/clients');
});

test('Forward, and Back out of the app, ask about what was typed too', async ({ page, server }) => {
  await openApp(page, await signUp(server), '/clients/requests');
  await page.getByRole('tab', { name: 'Links' }).click();
  await page.goBack();
  await button(page, 'New file request').first().click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Logos');

  await page.goForward();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/clients/requests');
  const [leaving] = await Promise.all([
    page.waitForEvent('dialog'),
    page.evaluate(() => history.back()),
  ]);
  expect(leaving.type()).toBe('beforeunload');
  await leaving.dismiss();
  await expect(title).toHaveValue('Logos');
});

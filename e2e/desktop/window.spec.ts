import sharp from 'sharp';
import { signUp } from '../../dev/testing/accounts';
import { requestFiles } from '../../dev/testing/requests';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';
import { boxOf, untilServiceWorker } from '../support/viewer';

test.use({ viewport: { width: 1280, height: 800 } });

test('Chromium finds the app installable, and each icon has its stated size', async ({ page }) => {
  await page.goto('/');
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  const manifest = JSON.parse(String(data));

  expect(errors).toEqual([]);
  // Every Playwright window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Glassine', display: 'standalone' });
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('a sheet is a centred dialog that holds the focus, and Escape closes it', async ({
  page,
  server,
}) => {
  await openApp(page, await signUp(server), '/clients/requests');
  const opener = button(page, 'New file request').first();
  const dialog = page.getByRole('dialog', { name: 'New file request' });
  const title = dialog.getByRole('textbox', { name: 'Title' });

  await opener.press('Enter');
  await expect(title).toBeVisible();
  const box = () => boxOf(dialog.getByRole('button', { name: 'Create link' }));
  await expect.poll(() => box().then(({ x, width }) => x + width / 2)).toBe(640);
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 12; presses++) {
      await page.keyboard.press(key);
      await expect(dialog.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();

  await opener.press('Enter');
  await title.fill('Logos');
  await page.keyboard.press('Escape');
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  await expect(question.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(heading(page, 'Discard your changes?')).toBeHidden();
  await expect(title).toHaveValue('Logos');
});

test('Tab follows a list from the top, however its rows arrived', async ({ page, server }) => {
  const studio = await newStudio(server);
  await openApp(page, studio.account, '/clients/requests');
  for (const title of ['Oldest', 'Middle', 'Newest']) {
    await requestFiles(studio, title);
    await expect(button(page, new RegExp(title))).toBeVisible();
  }
  await button(page, /Newest/).focus();
  for (const title of [/Middle/, /Oldest/]) {
    await page.keyboard.press('Tab');
    await expect(button(page, title)).toBeFocused();
  }
});

test('an unknown address opens Home, and a page opened directly has a way back', async ({
  page,
  server,
}) => {
  await openApp(page, await signUp(server), '/settings/no/such/screen');
  await expect(heading(page, 'Home')).toBeVisible();

  await page.goto('/settings/plan');
  await button(page, 'Back').click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a tab left open across a release still gets its own lazy files', async ({ page }) => {
  await page.goto('/');
  await untilServiceWorker(page);
  const answers = await page.evaluate(async () => {
    const files = ['/assets/a.ttf', '/assets/b.ttf', '/workers/c.js', '/_expo/static/js/web/d.js'];
    for (const [release, file] of files.entries())
      await (await caches.open(`shell-${release}`)).put(file, new Response('kept'));
    const next = (await navigator.serviceWorker.register('/sw.js?next')).installing!;
    await new Promise((done) => (next.onstatechange = () => next.state === 'activated' && done(0)));
    return Promise.all(files.map(async (file) => (await fetch(file)).status));
  });
  expect(answers).toEqual([404, 200, 200, 200]);
});

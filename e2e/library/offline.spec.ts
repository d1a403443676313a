import { createFolder } from '@glassine/core/library/createFolder';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, choose, expectItems, storedKeys, untilIndexSaved } from '../support/library';
import { pickFiles } from '../support/uploads';

test('a cold start with no network shows the cached Library', async ({ page, context, server }) => {
  const open = await openWorkspace(await signUp(server));
  const shoot = await createFolder(open, null, 'Dolomites');
  const bytes = await drawPhoto(1, { width: 320, height: 240 });
  const [photo] = await uploadFiles(
    open,
    [{ name: 'Lago.jpg', bytes, thumbnail: bytes, preview: bytes }],
    shoot.id,
  );
  await openApp(page, open.account, `/library/${shoot.id}`);
  await expectItems(page, ['Lago.jpg']);
  await untilIndexSaved(page);
  await expect.poll(async () => (await storedKeys(page)).join()).toContain(photo!.id);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.close();

  // Playwright's switch does not reach a service worker's requests, so the server goes deaf too.
  const hangUp = (socket: { destroy(): void }) => socket.destroy();
  server.app.server.on('connection', hangUp).closeAllConnections();
  await context.setOffline(true);
  const cold = await context.newPage();
  await cold.goto(`/library/${shoot.id}`);
  const widths = () =>
    button(cold, 'Lago.jpg')
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
  await expect.poll(widths).toContain(320);

  await cold.getByRole('tab', { name: 'Search' }).click();
  await cold.getByRole('searchbox').fill('lago');
  await button(cold, /Lago.jpg.*Dolomites/).click();

  // One is the Library's banner, and the other the answer to what was tried.
  const notices = cold.getByText("You're offline", { exact: true });
  for (const [menu, entry] of [
    ['Add', 'New folder'],
    ['More', 'Share'],
  ] as const) {
    await expect(notices).toHaveCount(1);
    await button(cold, menu).click();
    await choose(cold, entry);
    await expect(notices).toHaveCount(2);
  }

  await pickFiles(cold, {
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Queued'),
  });
  server.app.server.off('connection', hangUp);
  await createFolder(open, shoot.id, 'Made meanwhile');
  await context.setOffline(false);
  await expectItems(cold, ['Made meanwhile, folder', 'Lago.jpg', 'Notes.txt']);

  await cold.getByRole('tab', { name: 'Settings' }).click();
  await button(cold, 'Sign out').click();
  await cold.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => storedKeys(cold)).toEqual([]);
});

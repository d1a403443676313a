import { openApp } from '../support/accounts';
import { offerRawFolder, readRawFolder, sentSelection } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { button, choose } from '../support/library';
import { downloadBy } from '../support/portal';

test('a selection goes back as name lists, a smart collection and copies of its RAWs', async ({
  server,
  page,
}) => {
  const { studio, gallery } = await sentSelection(server);
  const fromMenu = async (entry: string) => {
    await button(page, 'More').click();
    await choose(page, entry);
  };
  const clipboard = expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await button(page, 'Review selection').click();

  await fromMenu('Copy for Capture One');
  await clipboard.toBe('DSC_4100.jpg\nDSC_4101.jpg\nDSC_4102.jpg');
  await fromMenu('Copy for Photo Mechanic');
  await clipboard.toBe('DSC_4100 DSC_4101 DSC_4102');
  await fromMenu('Lightroom smart collection');
  const { name, bytes } = await downloadBy(button(page, 'Save'));
  expect(name).toBe('Berg - Ana _A_.lrsmcol');
  expect(String(bytes)).toContain('title = "Berg - Ana \\034A\\034",');
  expect(String(bytes).match(/DSC_\d+\./g)).toEqual(['DSC_4100.', 'DSC_4101.', 'DSC_4102.']);

  await offerRawFolder(page);
  const before = await readRawFolder(page);
  const copiesIn = (folder: string, paths: string[]) =>
    Object.fromEntries(paths.map((path) => [`${folder}/${path}`, before[path]]));
  const sure = ['Card 1/DSC_4100.NEF', 'Card 1/DSC_4100.xmp'];
  await fromMenu('Copy picked files');
  await button(page, 'Choose folder').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Found 1 of 3 picks.*Not in this folderDSC_4102/,
  );
  await button(page, 'Copy 2 files').click();
  await expect(page.getByText('Copied 2 files')).toBeVisible();

  await fromMenu('Copy picked files');
  await button(page, 'Choose folder').click();
  await page.getByRole('switch', { name: /taken at another time/ }).click();
  await button(page, 'Copy 3 files').click();
  await expect(page.getByText('Copied 3 files')).toBeVisible();
  expect(await readRawFolder(page)).toEqual({
    ...before,
    ...copiesIn('Berg - Ana _A_', sure),
    ...copiesIn('Berg - Ana _A_ (2)', [...sure, 'Card 2/DSC_4101.NEF']),
  });

  const kept = await readRawFolder(page);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('', 'QuotaExceededError'));
  });
  await fromMenu('Copy picked files');
  await button(page, 'Choose folder').click();
  await button(page, 'Copy 2 files').click();
  await expect(page.getByText(/^The disk is full/)).toBeVisible();
  expect(await readRawFolder(page)).toEqual(kept);
});

import { fileIdsOf } from '@glassine/core/galleries/arrangement';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { choose } from '../support/library';
import { button } from '../support/portal';
import { openTwoCameraGallery } from '../support/twoCameras';

test('two cameras are lined up, and what is left out is named before publishing', async ({
  page,
  server,
}) => {
  const { studio, gallery } = await openTwoCameraGallery(page, server);
  const sheet = page.getByRole('dialog');
  const saved = async () =>
    fileIdsOf((await loadContents(studio, gallery.id)).arrangement)
      .map((id) => studio.library.get(id)!.name.replace('.jpg', ''))
      .join(' ');
  const openLineUp = () =>
    button(page, 'More')
      .click()
      .then(() => choose(page, 'Line up cameras'));

  await openLineUp();
  await button(page, 'Choose this camera’s photo').click();
  await page.mouse.move(0, 0);
  for (const name of ['B1.jpg', 'B2.jpg']) await expect(sheet.getByText(name)).toBeVisible();
  await button(sheet, 'B1.jpg').click();
  await button(page, 'Choose the other camera’s photo').click();
  await button(sheet, 'A1.jpg').click();
  await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue('3');
  await button(page, 'Line up 2 photos').click();
  await expect.poll(saved).toBe('A1 B1 A2 B2 A3 A4');
  await button(page, 'Undo').click();
  await expect.poll(saved).toBe('A1 A2 A3 A4 B1 B2');

  await openLineUp();
  await sheet.getByText('Earlier', { exact: true }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0:50');
  await expect(button(page, 'Line up 2 photos')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('50');
  await button(page, 'Line up 2 photos').click();
  await expect.poll(saved).toBe('A1 A2 B1 A3 B2 A4');

  await button(page, 'Publish').click();
  await button(sheet, 'Show all').click();
  await expect(sheet).toContainText(/A1\.CR3.*A4\.CR3.*Timings\.docx/);
  await page.keyboard.press('Escape');
  await button(page, 'See which').click();
  await page.getByRole('switch', { name: 'Take both RAW and JPEG' }).click();
  await expect.poll(saved).toBe('A1.CR3 A1 A2.CR3 A2 B1 A3.CR3 A3 B2 A4.CR3 A4');
  await button(page, 'Add Timings.docx').click();
  await expect(page.getByText('Nothing is left out')).toBeVisible();
  await expectNoLeak(server, ['FUJIFILM X-T5']);
});

import { capture } from '../support/capture';
import { test } from '../support/fixtures';
import { choose } from '../support/library';
import { button } from '../support/portal';
import { openTwoCameraGallery } from '../support/twoCameras';

test('files left out, and lining up cameras', async ({ server, page }) => {
  await openTwoCameraGallery(page, server);
  const sheet = page.getByRole('dialog');
  await button(page, 'See which').waitFor();
  await capture(page, 'gallery-left-out-notice');
  await button(page, 'See which').click();
  await capture(page, 'gallery-left-out');
  await page.keyboard.press('Escape');

  await button(page, 'More').click();
  await choose(page, 'Line up cameras');
  await button(page, 'Choose this camera’s photo').click();
  await button(sheet, 'B1.jpg').click();
  await button(page, 'Choose the other camera’s photo').click();
  await capture(page, 'gallery-line-up-choosing');
  await button(sheet, 'A1.jpg').click();
  await capture(page, 'gallery-line-up');
});

import { draftGallery } from '../../dev/testing/sharing';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { markedShoot, offerRawFolder, sentSelection } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { button, choose } from '../support/library';

test('the editor, and filtering by marks', async ({ server, page }) => {
  const { open, shoot } = await markedShoot(server, 8);
  const { id } = await draftGallery(open, {
    title: 'Ana & Tom',
    itemIds: [shoot.id],
    order: 'name',
  });
  await openApp(page, open.account, `/gallery/${id}`);
  await expect(button(page, 'DSC_4100.jpg')).toBeVisible();
  await capture(page, 'editor-frames');
  await button(page, 'Size and names').click();
  await choose(page, 'File names');
  await button(page, 'Size and names').click();
  await choose(page, 'Small photos');
  await button(page, 'DSC_4102.jpg').click({ modifiers: ['Shift'] });
  await capture(page, 'editor-names');
  await button(page, 'Cancel').click();
  await button(page, 'Add photos').click();
  await button(page, 'Stars').click();
  await choose(page, '4 stars and up');
  await capture(page, 'marks-picker');
  await page.goto('/library');
  await button(page, 'Stars').click();
  await choose(page, '4 stars and up');
  await capture(page, 'marks-library');
});

test('the ways back into a catalogue', async ({ server, page }) => {
  const { studio, gallery } = await sentSelection(server);
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await page.getByRole('tab', { name: /^Activity/ }).click();
  await button(page, 'Review selection').click();
  await offerRawFolder(page);
  await button(page, 'More').click();
  await choose(page, 'Copy picked files');
  await button(page, 'Choose folder').click();
  await expect(button(page, 'Copy 2 files')).toBeVisible();
  await capture(page, 'catalogue-copy');
});

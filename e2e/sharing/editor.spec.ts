import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { withPreviews } from '../../dev/testing/media';
import { drawPhoto } from '../../dev/testing/pictures';
import { buyPro } from '../../dev/testing/plan';
import { publishGallery, visit } from '../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, choose, expectItems, heading } from '../support/library';
import { answer, finishSharing, popupBy, tab } from '../support/sharing';
import { chooseWith } from '../support/uploads';

const BLACK_LOGO = '<svg width="1200" height="800"><circle cx="600" cy="400" r="300"/></svg>';

/** Each is captured a little after the one before. */
async function addPhotos(open: OpenWorkspace, names: string[], folderId: string | null = null) {
  const files = names.map(async (name, seed) =>
    withPreviews({ name, bytes: await drawPhoto(seed) }),
  );
  return uploadFiles(open, await Promise.all(files), folderId);
}

test('a folder becomes a designed gallery, is previewed, and is published', async ({
  server,
  page,
}) => {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  const party = await createFolder(open, shoot.id, 'Planted section');
  await addPhotos(open, ['b.jpg', 'a.jpg'], shoot.id);
  await addPhotos(open, ['c.jpg'], party.id);

  await openApp(page, open.account, '/clients/galleries');
  await button(page, 'New gallery').click();
  await page.getByRole('checkbox', { name: 'Select Wedding' }).click();
  await button(page, 'Choose 1 item').click();
  await answer(page, 'Title', 'Planted title', 'Create gallery');
  await expect(heading(page, 'Planted section')).toBeVisible();
  await expectItems(page, ['b.jpg', 'a.jpg', 'c.jpg']);

  await tab(page, 'Design').click();
  await page.getByRole('radio', { name: 'Cyanotype' }).click();
  await page.getByRole('radio', { name: 'Cards' }).click();
  await button(page, /^Cover/).click();
  await button(page, 'c.jpg').click();
  const picture = page.getByRole('img', { name: /focal point/ });
  const { width, height } = (await picture.boundingBox())!;
  await picture.click({ position: { x: width * 0.25, y: height * 0.8 } });
  await button(page, 'Save cover').click();
  await button(page, /^Welcome note/).click();
  await answer(page, 'Welcome note', 'Planted welcome note');
  await button(page, /^Maximum/).click();
  await answer(page, 'Number of photos', ' 12 ');
  await button(page, /^Minimum/).click();
  await page.getByRole('textbox', { name: 'Number of photos' }).fill('20');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The minimum can’t be more than the maximum.');
  await answer(page, 'Number of photos', '2');

  const preview = await popupBy(page, 'Preview as a client');
  await expect(preview.getByText('Planted welcome note')).toBeVisible();
  await preview.close();

  await button(page, 'Publish').click();
  const { gallery } = await visit(server, await finishSharing(page));
  expect(gallery).toMatchObject({
    theme: 4,
    layout: 'cards',
    cover: { name: 'c.jpg' },
    focalPoint: { x: expect.closeTo(0.25, 1), y: expect.closeTo(0.8, 1) },
    sections: [
      { name: '', count: 2 },
      { name: 'Planted section', count: 1 },
    ],
    selectionMin: 2,
    selectionMax: 12,
  });
  await expectNoLeak(server, ['Planted title', 'Planted section', 'Planted welcome note']);
});

test('edits reach the same link, until the gallery is unpublished or deleted', async ({
  server,
  page,
}) => {
  const open = await newStudio(server);
  const photos = await addPhotos(open, ['c.jpg', 'b.jpg', 'a.jpg', 'd.jpg', 'retouched.jpg']);
  const itemIds = photos.slice(0, 3).map(({ id }) => id);
  const { gallery, url } = await publishGallery(open, {
    title: 'Proofs',
    itemIds,
    order: 'captured',
  });
  const link = await visit(server, url);
  const clientSees = (names: string) =>
    expect
      .poll(() =>
        namesSeen(link).then(
          (seen) => seen.join(' '),
          ({ code }) => code,
        ),
      )
      .toBe(names);
  const fromMenuOf = async (name: string, entry: string) => {
    await button(page, name).click({ button: 'right' });
    await choose(page, entry);
  };

  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, open.account, `/gallery/${gallery.id}`);
  await button(page, 'Order: By capture time').click();
  await choose(page, 'By name');
  await button(page, 'Add photos').click();
  await button(page, 'd.jpg').click();
  await button(page, 'Choose 1 item').click();
  await clientSees('a.jpg b.jpg c.jpg d.jpg');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'd.jpg').dragTo(button(page, 'a.jpg'));
  await expectItems(page, ['d.jpg', 'a.jpg', 'b.jpg', 'c.jpg']);
  await fromMenuOf('b.jpg', 'New version from Library');
  await button(page, 'retouched.jpg').click();
  await clientSees('d.jpg a.jpg retouched.jpg c.jpg');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await fromMenuOf('a.jpg', 'Remove from gallery');
  await clientSees('d.jpg retouched.jpg c.jpg');
  await page
    .getByRole('status')
    .filter({ hasText: 'Removed' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await clientSees('d.jpg a.jpg retouched.jpg c.jpg');

  await button(page, 'Select').click();
  await button(page, 'd.jpg').click();
  await button(page, 'Move to section').click();
  await choose(page, 'New section');
  await answer(page, 'Section name', 'Extras');
  await button(page, 'c.jpg').click({ button: 'right' });
  const final = { name: 'final.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto(9) };
  await chooseWith(page.getByRole('menuitem', { name: 'Upload a new version' }), final);
  await clientSees('a.jpg retouched.jpg final.jpg d.jpg');

  await button(page, 'More').click();
  await choose(page, 'Unpublish');
  await button(page, 'Unpublish').click();
  await clientSees('link_unpublished');
  await button(page, 'Publish').click();
  await clientSees('a.jpg retouched.jpg final.jpg d.jpg');
  await button(page, 'More').click();
  await choose(page, 'Delete gallery');
  await button(page, 'Delete gallery').click();
  await clientSees('link_empty');
  await expect(heading(page, 'Home')).toBeVisible();
});

test('adding a folder again brings its new photos, and a removed one only on request', async ({
  server,
  page,
}) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Wedding');
  const [, b] = await addFiles(open, ['a.jpg', 'b.jpg'], folder.id);
  const { gallery, url } = await publishGallery(open, { title: 'Proofs', itemIds: [folder.id] });
  await rearrangeGallery(open, gallery.id, (now) => removeFiles(now, [b.id]));
  await addFiles(open, ['c.jpg'], folder.id);
  const link = await visit(server, url);

  await openApp(page, open.account, `/gallery/${gallery.id}`);
  await button(page, 'Add photos').click();
  await page.getByRole('checkbox', { name: 'Wedding' }).click();
  await button(page, 'Choose 1 item').click();
  await expect(page.getByText('1 that was removed or replaced stays out.')).toBeVisible();
  expect(await namesSeen(link)).toEqual(['a.jpg', 'c.jpg']);
  await button(page, 'Add back').click();
  await expect.poll(() => namesSeen(link)).toEqual(['a.jpg', 'c.jpg', 'b.jpg']);
});

test('a brand set in Settings heads a client’s page on Pro, and the gallery’s switch hides it', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const open = await newStudio(server);
  const itemIds = (await addPhotos(open, ['a.jpg'])).map(({ id }) => id);
  const { gallery, url } = await publishGallery(open, { title: 'Proofs', itemIds });

  await openApp(page, open.account, '/settings/brand');
  await expect(page.getByText('Clients see it on Pro')).toBeVisible();
  await page.getByRole('textbox', { name: 'Studio name' }).fill('Planted Studio');
  await chooseWith(button(page, 'Choose a logo'), {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(BLACK_LOGO)).png().toBuffer(),
  });
  await expect(button(page, 'Remove logo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Brand saved')).toBeVisible();

  await buyPro(open.account);
  const client = await anotherBrowser();
  await client.goto(url);
  await expect(client.getByText('Planted Studio').first()).toBeVisible();
  const { load, tone } = (await visit(server, url)).brand!.logo!;
  const logo = await load();
  expect(tone).toBe('black');
  expect(await sharp(logo).metadata()).toMatchObject({ format: 'png', width: 300, height: 200 });

  await page.goto(`/gallery/${gallery.id}/design`);
  await page.getByRole('switch', { name: 'Show your brand' }).click();
  await expect.poll(async () => (await visit(server, url)).brand).toBeNull();
  await expectNoLeak(server, ['Planted Studio', logo.slice(200, 248)]);
});

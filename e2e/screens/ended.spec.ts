import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { nameVisitor } from '@glassine/core/api/contracts/visitors';
import { createFolder } from '@glassine/core/library/createFolder';
import { requestFiles } from '../../dev/testing/requests';
import { draftGallery, publishGallery, shareItems, visit } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, choose, folderCard } from '../support/library';

test('deleting what clients have, and the links that it ends', async ({ server, page }) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Harbour wedding');
  await addFiles(open, ['a.jpg', 'b.jpg'], folder.id);
  const later = await draftGallery(open, { title: 'From a later release', itemIds: [folder.id] });
  await server.pool.query(
    'update galleries set title_enc = set_byte(title_enc, 0, 99) where id = $1',
    [later.id],
  );
  await publishGallery(open, { title: 'Harbour proofs', itemIds: [folder.id] });
  await requestFiles(open, 'Guests’ photos', { folderId: folder.id });
  const { url } = await shareItems(open, [folder.id]);
  for (const name of ['Ana', 'Ben', 'Cleo', 'Dara', 'Eli', 'Finn']) {
    const { api } = await visit(server, url);
    await api.call(nameVisitor, { body: { label: name } });
    await api.call(logOpen, { body: { marker: null } });
  }

  await openApp(page, open.account, '/library');
  await folderCard(page, 'Harbour wedding').click({ button: 'right' });
  await choose(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('will be empty');
  await capture(page, 'ended-question');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await page.goto('/clients/galleries');
  await capture(page, 'ended-galleries');
  await button(page, /^Harbour proofs/).click();
  await capture(page, 'ended-gallery');
  await page.goto('/clients/links');
  await capture(page, 'ended-links');
  await button(page, /^Harbour wedding/).click();
  await capture(page, 'ended-link');
});

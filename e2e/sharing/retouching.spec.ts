import { createFolder } from '@glassine/core/library/createFolder';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { openWorkspace } from '../../dev/testing/library';
import { drawShoot } from '../../dev/testing/portalFiles';
import { visit } from '../../dev/testing/sharing';
import { namesSeen } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { giveName } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { choose } from '../support/library';
import { button, downloadBy, galleryOf, sha256, tile, zipHashes } from '../support/portal';
import { expectUploaded } from '../support/uploads';

test('a folder of retouched photos reaches the client’s open page, and the ZIP of their selection', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const proofs = await drawShoot(3);
  const { studio, gallery, url } = await galleryOf(server, proofs);
  const edits = (await drawShoot(2, { grain: 0.1 })).map((file) => ({
    ...file,
    name: file.name.replace('.jpg', '-Edit.jpg'),
  }));
  await uploadFiles(studio, edits, (await createFolder(studio, null, 'Finals')).id);

  const client = await anotherBrowser();
  await client.goto(url);
  await button(tile(client, proofs[0]!.name), 'Favourite').click();
  await giveName(client, 'Amara');
  await button(tile(client, proofs[1]!.name), 'Favourite').click();
  await button(client, 'Send selection').click();
  await button(client, 'Send 2 photos').click();
  await button(client.getByRole('dialog', { name: 'Selection sent' }), 'Close').click();

  await openApp(page, studio.account, `/gallery/${gallery.id}/activity`);
  await expect(button(page, 'Review selection')).toBeVisible();
  await button(page, 'More').click();
  await choose(page, 'Swap in retouched photos');
  await page.getByRole('checkbox', { name: 'Finals' }).click();
  await button(page, 'Choose 1 item').click();
  await expect(page.getByText('Replace 2 photos?')).toBeVisible();
  await button(page, 'Replace').click();

  await expect(button(tile(client, edits[1]!.name), 'Favourite')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await button(client, 'Download').click();
  await client.getByRole('radio', { name: 'Selection 2 files' }).check();
  const zip = await downloadBy(button(client, 'Download ZIP'));
  expect(zipHashes(zip.bytes)).toEqual(
    Object.fromEntries(edits.map(({ name, bytes }) => [name, sha256(bytes)])),
  );
});

test('photos go to a new workspace for a retoucher, and are swapped in from there', async ({
  server,
  page,
}) => {
  const [proof] = await drawShoot(1);
  const { studio, gallery, url } = await galleryOf(server, [proof]);
  await openApp(page, studio.account, '/library');
  await button(page, proof.name).click({ button: 'right' });
  await choose(page, 'Copy to workspace');
  await button(page, 'New workspace').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Retouching');
  await page.keyboard.press('Enter');
  await expectUploaded(page, 1);

  const { id } = (await loadWorkspaces(studio.account)).find(({ name }) => name === 'Retouching');
  const edit = { ...proof, name: proof.name.replace('.jpg', '-Edit.jpg') };
  await uploadFiles(await openWorkspace(studio.account, id), [edit]);
  await page.goto(`/gallery/${gallery.id}`);
  await button(page, 'More').click();
  await choose(page, 'Swap in retouched photos');
  await page.getByRole('radio', { name: 'Retouching' }).click();
  await button(page, edit.name).click();
  await button(page, 'Choose 1 item').click();
  await button(page, 'Replace').click();
  await expect(page.getByText('Replaced 1 photo')).toBeVisible();
  expect(await namesSeen(await visit(server, url))).toEqual([edit.name]);
});

test('a photo that is deleted leaves the client’s open page, and returns when it is restored', async ({
  server,
  page,
}) => {
  const { studio, url } = await galleryOf(server, await drawShoot(2));
  const [{ id, name }] = (await studio.sync()).children(null);
  // The page catches up once as its stream opens, so only what comes after that shows the event.
  let visits = 0;
  const caughtUp = page.waitForResponse(
    (reply) => reply.url().endsWith('/visit') && ++visits === 2,
  );
  await page.goto(url);
  await caughtUp;

  await trashItems(studio, [id]);
  await expect(page.locator('.tile')).toHaveCount(1);
  await restoreItems(studio, [id]);
  await expect(tile(page, name)).toBeVisible();
});

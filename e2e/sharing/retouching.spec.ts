import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { openWorkspace } from '../../dev/testing/library';
import { drawShoot } from '../../dev/testing/portalFiles';
import { visit } from '../../dev/testing/sharing';
import { namesSeen } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { giveName } from '../support/activity';
import { answerInstead, interceptFromStart, UNAVAILABLE } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { choose } from '../support/library';
import {
  button,
  downloadBy,
  drawnWidths,
  galleryOf,
  sha256,
  tile,
  zipHashes,
} from '../support/portal';
import { chooseWith, expectUploaded } from '../support/uploads';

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

  await interceptFromStart(page);
  await openApp(page, studio.account, `/gallery/${gallery.id}/activity`);
  await expect(button(page, 'Review selection')).toBeVisible();
  await button(page, 'More').click();
  await choose(page, 'Add retouched versions');
  await page.getByRole('checkbox', { name: 'Finals' }).click();
  await button(page, 'Choose 1 item').click();
  const recover = await answerInstead(page, /\/galleries\/[^/]+$/);
  await button(page, 'Replace 2 photos').click();
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await recover();
  await button(page, 'Replace 2 photos').click();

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
  await choose(page, 'Add retouched versions');
  await page.getByRole('radio', { name: 'Retouching' }).click();
  await button(page, edit.name).click();
  await button(page, 'Choose 1 item').click();
  await button(page, 'Replace 1 photo').click();
  await expect(page.getByText('Replaced 1 photo')).toBeVisible();
  expect(await namesSeen(await visit(server, url))).toEqual([edit.name]);
});

test('a swap shows its pairs as pictures, passes over a new frame, and lets a pair be left out', async ({
  server,
  page,
}) => {
  const [drawn] = await drawShoot(1);
  const named = (...names) => names.map((name) => ({ ...drawn, name }));
  const { studio, gallery, url } = await galleryOf(
    server,
    named('Shoot.jpg', 'Shoot-2.jpg', 'Shoot-3.jpg'),
  );
  const finals = await createFolder(studio, null, 'Finals');
  await uploadFiles(
    studio,
    named('Shoot-9.jpg', 'Shoot-2-Edit.jpg', 'Shoot-3-Edit.jpg'),
    finals.id,
  );

  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await button(page, 'More').click();
  await choose(page, 'Add retouched versions');
  await page.getByRole('checkbox', { name: 'Finals' }).click();
  await button(page, 'Choose 1 item').click();
  await expect(page.getByText('“Shoot-9.jpg” has no clear match')).toBeVisible();
  const pair = page.getByRole('checkbox', { name: 'Replace Shoot-3.jpg with Shoot-3-Edit.jpg' });
  await expect.poll(async () => (await drawnWidths(pair)).filter(Boolean)).toHaveLength(2);
  await pair.click();
  await button(page, 'Replace 1 photo').click();
  await expect(page.getByText('Replaced 1 photo')).toBeVisible();
  expect(await namesSeen(await visit(server, url))).toEqual([
    'Shoot.jpg',
    'Shoot-2-Edit.jpg',
    'Shoot-3.jpg',
  ]);
});

test('a photo in the gallery replaces no other, and an upload of the same name keeps that name', async ({
  server,
  page,
}) => {
  const [first, second, edit] = await drawShoot(3);
  const { studio, gallery, url } = await galleryOf(server, [first, second]);
  const link = await visit(server, url);
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await button(page, first.name).click({ button: 'right' });
  await choose(page, 'New version from Library');
  await button(page.getByRole('dialog'), second.name).click();
  await expect(page.getByText('That photo is already in this gallery')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, first.name).click({ button: 'right' });
  const picked = { name: first.name, mimeType: 'image/jpeg', buffer: Buffer.from(edit.bytes) };
  await chooseWith(page.getByRole('menuitem', { name: 'Upload a new version' }), picked);
  const shown = async () => (await visit(server, url)).listing.items[0];
  await expect.poll(shown).toMatchObject({ name: first.name, sizeBytes: edit.bytes.length });

  await studio.sync();
  await renameItem(studio, (await shown()).id, 'Take (3).jpg');
  expect(await namesSeen(link)).toEqual(['Take (3).jpg', second.name]);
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

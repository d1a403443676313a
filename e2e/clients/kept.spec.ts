import { createFolder } from '@glassine/core/library/createFolder';
import { drawPhoto } from '../../dev/testing/pictures';
import { draftGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { cutOff, keepOnDevice } from '../support/kept';
import { expectNoLeak, expectNoLeakOnDevice } from '../support/leaks';
import { button, choose, storedKeys, untilIndexSaved } from '../support/library';
import { shownPhoto, viewer } from '../support/viewer';
import { swallow } from '../uploads/support';

const IN_A_PICTURE = 'pixels that only the studio sees';
const NOTES = 'Vows that nobody else may read';

async function photo(name: string) {
  const drawn = async (width: number) =>
    Buffer.concat([await drawPhoto(1, { width, height: width / 2 }), Buffer.from(IN_A_PICTURE)]);
  return { name, bytes: await drawn(400), thumbnail: await drawn(100), preview: await drawn(200) };
}

test('a kept folder and gallery open after a cold start offline, and leak nothing', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Secret elopement');
  await uploadFiles(
    open,
    [await photo('First kiss.jpg'), { name: 'Vows.txt', bytes: Buffer.from(NOTES) }],
    folder.id,
  );
  const other = await createFolder(open, null, 'Other');
  const [shown, left] = await uploadFiles(
    open,
    [await photo('Portrait.jpg'), await photo('Left behind.jpg')],
    other.id,
  );
  swallow(server, new RegExp(`^GET /files/${left!.id}`));
  const gallery = await draftGallery(open, { title: 'Private portraits', itemIds: [shown!.id] });
  await openApp(page, open.account, `/gallery/${gallery.id}/photos`);
  await keepOnDevice(page, 'Previews');
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(/\/tallies$/));
  await page.goto(`/library/${folder.id}`);
  await keepOnDevice(page, 'With originals');
  await untilIndexSaved(page);
  await expect.poll(async () => (await storedKeys(page)).join()).toMatch(/rows\/[\w-]+\/manifest/);
  const secrets = ['Secret elopement', 'Private portraits', 'First kiss', NOTES, IN_A_PICTURE];
  await expectNoLeakOnDevice(page, secrets);
  await expectNoLeak(server, secrets);

  await cutOff(page, server);
  async function expectPreview(address: string, name: string) {
    await page.goto(address);
    await button(page, new RegExp(`^${name}`)).click();
    await expect(shownPhoto(page, name).locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      200,
    );
  }
  await expectPreview(`/gallery/${gallery.id}/photos`, 'Portrait.jpg');
  await viewer(page).getByRole('button', { name: 'Comments' }).first().click();
  await expect(page.getByText('No comments on this photo.')).toBeVisible();
  await expectPreview(`/library/${folder.id}`, 'First kiss.jpg');
  await page.keyboard.press('ArrowRight');
  await expect(viewer(page).getByText('This file can’t be shown here')).toBeInViewport();
  const saving = page.waitForEvent('download');
  await viewer(page).getByRole('button', { name: 'Download' }).first().click();
  expect((await (await (await saving).createReadStream()).toArray()).join('')).toBe(NOTES);

  await page.goto(`/library/${other.id}`);
  await expect(button(page, 'Left behind.jpg')).toContainText('Not on this device');
  await button(page, 'Left behind.jpg').click();
  await expect(page.getByText('This photo isn’t on this device')).toBeVisible();

  await page.goto('/settings/on-this-device');
  await button(page, /^Secret elopement/).click();
  await button(page, 'Remove from this device').click();
  await expect(button(page, /^Private portraits/)).toBeVisible();
  await expect(button(page, /^Secret elopement/)).toBeHidden();
});

test('a folder’s undrawn thumbnails, and what is kept, wait for Wi-Fi', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Long day');
  const one = await photo('');
  const sent = Array.from({ length: 90 }, (_, n) => ({ ...one, name: `${89 - n}.jpg` }));
  // Too far down to be drawn, and neither a cover nor among Home's recent photos.
  const undrawn = (await uploadFiles(open, sent, folder.id))[10]!;
  await page.addInitScript(`navigator.connection.type = 'cellular'`);
  const connectBy = (type: string) =>
    page.evaluate(
      `navigator.connection.type = '${type}'; navigator.connection.dispatchEvent(new Event('change'))`,
    );
  const stored = async () => (await storedKeys(page)).join();
  await openApp(page, open.account, `/library/${folder.id}`);
  await expect(button(page, '0.jpg').locator('img')).toBeVisible();
  expect(await stored()).not.toContain(undrawn.id);
  await connectBy('wifi');
  await expect.poll(stored).toContain(undrawn.id);

  await connectBy('cellular');
  await button(page, 'More').click();
  await choose(page, 'Keep on this device');
  await button(page, 'Keep on this device').click();
  await expect(button(page, /^Waiting for Wi-Fi/)).toContainText('90 files · 0 B of');
  await button(page, 'Use mobile data').click();
  await expect(button(page, /^On this device/)).toBeVisible();
});

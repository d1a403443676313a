import { randomBytes } from 'node:crypto';
import { createFolder } from '@glassine/core/library/createFolder';
import { unpack } from '../../dev/testing/exporting';
import { drawPhoto } from '../../dev/testing/pictures';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { writeExport } from '../support/exporting';
import { sha256 } from '../support/portal';
import { button, heading, role } from './support/Browser';
import { expect, test } from './support/fixtures';

test('a photographer keeps a shoot on the device, and exports the studio as a ZIP', async ({
  server,
  openBrowser,
}) => {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'Dolomites');
  const poster = await drawPhoto(1, { width: 320, height: 240 });
  const film = {
    name: 'Film.braw',
    bytes: randomBytes(5_000_000),
    thumbnail: poster,
    preview: poster,
  };
  await uploadFiles(studio, [film], folder.id);
  const owner = await openBrowser('desktop');
  await openApp(owner, studio.account, `/library/${folder.id}`);
  await owner.sees(heading('Dolomites'));
  await owner.press(button('More'));
  await owner.press(role('menuitem', 'Keep on this device'));
  await owner.press(role('radio', /^With originals/));
  await owner.press(button('Keep on this device'));
  await owner.sees(button(/^On this device.*MB/));

  await owner.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await owner.goto(`${server.url}/settings/export`);
  await owner.press(button('Start export'));
  await owner.sees(heading('Everything is saved'));
  const zipNames = async () =>
    (await owner.downloadNames()).filter((name) => name.endsWith('.zip'));
  await expect.poll(zipNames).toHaveLength(1);
  const files = new Map<string, Buffer>();
  await owner.downloaded((await zipNames())[0]!, (zip) => unpack(zip, files));
  const saved = files.get(`${studio.workspace.name}/Library/Dolomites/Film.braw`);
  expect(sha256(saved!)).toBe(sha256(film.bytes));

  await owner.goto(await writeExport(files, test.info()));
  const look = () => [getComputedStyle(document.body).maxWidth, document.images[0]!.naturalWidth];
  await expect.poll(() => owner.evaluate(look)).toEqual(['1200px', 320]);
});

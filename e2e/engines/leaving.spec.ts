import { randomBytes } from 'node:crypto';
import { createFolder } from '@glassine/core/library/createFolder';
import { unpack } from '../../dev/testing/exporting';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { sha256 } from '../support/portal';
import { button, heading, role } from './support/Browser';
import { expect, test } from './support/fixtures';

test('a photographer keeps a shoot on the device, and exports the studio as a ZIP', async ({
  server,
  openBrowser,
}) => {
  const studio = await newStudio(server);
  const folder = await createFolder(studio, null, 'Dolomites');
  const film = { name: 'Film.braw', bytes: randomBytes(5_000_000) };
  await uploadFiles(studio, [film], folder.id);
  const owner = await openBrowser('desktop');
  await openApp(owner, studio.account, `/library/${folder.id}`);
  await owner.sees(heading('Dolomites'));
  await owner.press(button('More'));
  await owner.press(role('menuitem', 'Keep on this device'));
  await owner.press(role('radio', /^With originals/));
  await owner.press(button('Keep on this device'));
  await owner.sees(button(/^On this device.*5 MB/));

  await owner.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await owner.goto(`${server.url}/settings/export`);
  await owner.press(button('Start export'));
  await owner.sees(heading('Everything is saved'));
  const zipNames = async () =>
    (await owner.downloadNames()).filter((name) => name.endsWith('.zip'));
  await expect.poll(zipNames).toHaveLength(1);
  await owner.downloaded((await zipNames())[0]!, (zip) => {
    const saved = unpack(zip).get(`${studio.workspace.name}/Library/Dolomites/Film.braw`);
    expect(sha256(saved!)).toBe(sha256(film.bytes));
  });
});

import AxeBuilder from '@axe-core/playwright';
import { withText } from '@glassine/core/activity/comments';
import { createClient } from '@glassine/core/clients/editClients';
import { createFolder } from '@glassine/core/library/createFolder';
import { isFile } from '@glassine/core/library/item';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import Papa from 'papaparse';
import { seedStudio } from '../../dev/seed/seed';
import { openWorkspace } from '../../dev/testing/library';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { readBack } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import {
  pressForZip,
  unpackDownload,
  withoutFolderAccess,
  writeExport,
} from '../support/exporting';
import { expect, test } from '../support/fixtures';
import { button, choose, heading } from '../support/library';
import { sha256 } from '../support/portal';
import { untilServiceWorker } from '../support/viewer';
import { swallow } from '../uploads/support';

test('the demo studio’s export has every original, signed PDF, comment and pick', async ({
  page,
  server,
  anotherBrowser,
}, testInfo) => {
  test.slow();
  const { owner } = await seedStudio(server);
  await withoutFolderAccess(page);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  // As a browser does for a hidden tab, or on a low battery.
  await page.addInitScript(() => {
    WakeLock.prototype.request = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await openApp(page, owner, '/settings/delete-account');
  await untilServiceWorker(page);
  await button(page, 'Export').click();
  const files = await unpackDownload(await pressForZip(page, 'Start export'));
  await expect(heading(page, 'Everything is saved')).toBeVisible();
  expect(pageErrors).toEqual([]);

  const all = (name: string) =>
    [...files].flatMap(([path, bytes]) =>
      path.endsWith(`/${name}`)
        ? { folder: path.slice(0, -name.length), json: JSON.parse(String(bytes)) }
        : [],
    );
  const listed = new Map(all('files.json').flatMap(({ json }) => json.map((row) => [row.id, row])));
  const pdfHashes = [...files].flatMap(([path, bytes]) =>
    path.endsWith('(signed).pdf') ? sha256(bytes) : [],
  );
  const found = new Set<string>();

  async function expectActions(gallery) {
    const { folder, json } = all('gallery.json').find(({ json }) => json.id === gallery.id)!;
    const table = (name) =>
      Papa.parse<any>(String(files.get(folder + name)), { header: true }).data;
    const { rows } = await server.pool.query('select * from client_actions where gallery_id = $1', [
      gallery.id,
    ]);
    const ofType = (...types) => rows.filter(({ type }) => types.includes(type));
    const comments = await Promise.all(
      ofType('comment').map(({ id, body_enc }) =>
        withText(owner.primitives, gallery.key, { id, bodyEnc: body_enc.toString('base64') }),
      ),
    );
    const texts = comments.map(({ text }) => text).sort();
    expect(json.comments.map(({ text }) => text).sort()).toEqual(texts);
    expect(table('comments.csv').map((row) => row.Comment)).toEqual(expect.arrayContaining(texts));

    const picks = ofType('heart', 'pick', 'approval', 'changeRequest');
    expect(json.picks.map((one) => one.kind + one.personId + one.photo.id).sort()).toEqual(
      picks.map((row) => row.type + row.visitor_id + row.photo_id).sort(),
    );
    const sent = ofType('selection').map((row) => row.photo_ids);
    expect(json.selections.map(({ photos }) => photos.map(({ id }) => id)).sort()).toEqual(
      sent.sort(),
    );
    expect(table('lists.csv')).toHaveLength(picks.length + sent.flat().length);
    expect(table('order.csv')).toHaveLength(gallery.itemCount);
    for (const { type } of rows) found.add(type);
  }

  const owned = await server.pool.query('select id from workspaces where owner_id = $1', [
    owner.userId,
  ]);
  for (const { id } of owned.rows) {
    const open = await openWorkspace(owner, id);
    for (const file of open.library.descendants(null).filter(isFile)) {
      const { path } = listed.get(file.id) as any;
      expect(sha256(files.get(path)!), path).toBe(sha256(await readBack(open, file)));
      found.add('original');
    }
    for (const request of await open.rows.fetch('signatures')) {
      if (request.status !== 'signed') continue;
      expect(pdfHashes).toContain(sha256(await readSignedPdf(owner, request)));
      found.add('signed PDF');
    }
    for (const gallery of await open.rows.fetch('galleries')) await expectActions(gallery);
  }
  const kinds = ['original', 'signed PDF', 'comment', 'heart', 'pick', 'selection'];
  expect([...found]).toEqual(expect.arrayContaining(kinds));

  await test.step('its pages open from the disk, offline', async () => {
    const reader = await anotherBrowser({ offline: true });
    await reader.goto(await writeExport(files, testInfo));
    await reader.getByRole('link', { name: /^Dolomites campaign \d+ photos/ }).click();
    await expect(heading(reader, 'Comments')).toBeVisible();
    await expect(reader.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
    expect(
      (await new AxeBuilder({ page: reader }).options({ preload: false }).analyze()).violations,
    ).toEqual([]);
  });
});

test('a paused ZIP is whole, and after a reload the rest comes in another', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const [, second] = await addFiles(open, ['First.txt', 'Second.txt']);
  const letThrough = swallow(server, new RegExp(`^GET /files/${second.id}`));
  await withoutFolderAccess(page);
  await openApp(page, open.account, '/settings/export');
  await untilServiceWorker(page);
  await button(page, 'Start export').click();
  await expect(page.getByText(/Saving files · [1-9]/)).toBeVisible();
  const first = await pressForZip(page, 'Pause');
  const originalsIn = async (download) =>
    [...(await unpackDownload(download)).keys()].flatMap((path) => /\w+\.txt$/.exec(path) ?? []);
  expect(await originalsIn(first)).toEqual(['First.txt']);

  await expect(button(page, 'Carry on')).toBeVisible();
  letThrough();
  await page.reload();
  const rest = await pressForZip(page, 'Carry on');
  expect(rest.suggestedFilename()).toBe(first.suggestedFilename().replace('.zip', ' (part 2).zip'));
  expect(await originalsIn(rest)).toEqual(['Second.txt']);
  await expect(page.getByText('your downloads have 2 ZIPs')).toBeVisible();
});

test('one client is exported from their page into a folder', async ({ page, server }) => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Wedding');
  await addFiles(open, ['Vows.txt'], folder.id);
  await addFiles(open, ['Tax return.txt']);
  const id = await createClient(open, { name: 'Ana & Ben' }, [folder.id]);
  await page.addInitScript('window.showDirectoryPicker = () => navigator.storage.getDirectory()');
  await openApp(page, open.account, `/client/${id}`);
  await button(page, 'More').click();
  await choose(page, 'Export');
  await expect(page.getByRole('radio', { name: 'Ana & Ben' })).toBeChecked();
  await button(page, 'Start export').click();
  await expect(heading(page, 'Everything is saved')).toBeVisible();

  const paths = await page.evaluate(async () => {
    const found: [string, any][] = [['', await navigator.storage.getDirectory()]];
    for (const [path, handle] of found)
      for await (const [name, inner] of handle.entries?.() ?? [])
        found.push([`${path}/${name}`, inner]);
    return found.map(([path]) => path);
  });
  expect(paths.filter((path) => path.endsWith('.txt'))).toEqual([
    expect.stringMatching(/^\/Ana & Ben export [^/]+\/[^/]+\/Library\/Wedding\/Vows.txt$/),
  ]);
  expect(paths.join()).toContain('clients.csv');
});

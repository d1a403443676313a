import { createClient } from '@glassine/core/clients/editClients';
import { ensureFolders } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { signUp } from '../../dev/testing/accounts';
import { linkFor } from '../../dev/testing/audiences';
import { newWorkspace } from '../../dev/testing/library';
import { plantFiles } from '../../dev/testing/libraryBulk';
import { requestFiles } from '../../dev/testing/requests';
import type { TestServer } from '../../dev/testing/server';
import { draftGallery } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { addMember } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak, expectNoLeakOnDevice } from '../support/leaks';
import { button, heading, storedKeys } from '../support/library';

const ADDRESS = 'a.rossi@client.example';

/** Only a folder has her name in its own, and all of it is outside the workspace that opens. */
async function wedding(server: TestServer) {
  const first = await newStudio(server);
  await addFiles(first, ['Studio wall.jpg']);
  const open = await newWorkspace(first.account, 'Weddings');
  const [shootId, ...sectionIds] = await ensureFolders(open, null, [
    ['Annalisa'],
    ['Annalisa', 'Ceremony'],
    ['Annalisa', 'Fireworks'],
  ]);
  const frames = Array.from({ length: 80 }, (_, n) => ({
    name: `DSC_${4100 + n}.jpg`,
    parentId: sectionIds[Number(n >= 70)],
  }));
  await plantFiles(server, open, frames);
  const gallery = await draftGallery(open, {
    title: 'Lake Como',
    itemIds: [shootId],
    order: 'name',
  });
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => linkFor(open, gallery.id, 'client')));
  const request = await requestFiles(open, 'Moodboard');
  const contract = await requestSignatures(open, { title: 'Booking form', emails: [ADDRESS] });
  const people = [{ name: 'Annalisa Rossi', email: ADDRESS, phone: '+39 031 555 0142' }];
  const theirs = [shootId, gallery.id, request.id, contract.id];
  const clientId = await createClient(open, { name: 'The Rossis', people }, theirs);
  return { open, clientId, request, contract };
}

const field = (page: Page) => page.getByRole('searchbox');

async function expectKinds(page: Page, text: string, kinds: string[]) {
  await field(page).fill(text);
  await expect
    .poll(async () => (await page.getByRole('heading', { level: 2 }).allTextContents()).sort())
    .toEqual(kinds.sort());
}

const HER_WORK = ['Clients', 'People', 'Galleries', 'Links', 'File requests', 'Signatures'];

test.use({ viewport: { width: 1280, height: 1400 } });

test('a name, an address or a list finds everything, in any workspace and offline', async ({
  page,
  context,
  server,
}) => {
  const { open } = await wedding(server);
  await openApp(page, open.account, '/search');
  await expectKinds(page, 'annalisa', [...HER_WORK, 'Files and folders']);
  await expect
    .poll(async () =>
      (await storedKeys(page)).filter((key) => /(rows|library)\/.*manifest/.test(key)),
    )
    .toHaveLength(4);
  await expectNoLeakOnDevice(page, ['Annalisa', 'annalisa', 'Fireworks']);
  await page.evaluate(() => navigator.serviceWorker.ready);

  // Playwright's switch does not reach a service worker's requests, so the server goes deaf too.
  server.app.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
  await context.setOffline(true);
  await page.reload();

  await expectKinds(page, ADDRESS.toUpperCase(), HER_WORK);
  await expectKinds(page, '555 0142', ['People']);
  await expectKinds(page, 'booking', ['Signatures']);
  await expectKinds(page, 'rossi fireworks', ['Sections']);

  await field(page).fill('DSC_4171.jpg\ndsc_4102, DSC_9999.jpg\nStudio wall');
  await expect(page.getByText('3 results')).toBeVisible();
  await expect(button(page, /^DSC_4171.jpg.*Weddings › Annalisa › Fireworks/)).toBeVisible();
  await expect(page.getByText('1 name wasn’t found')).toBeVisible();
  await expect(page.getByText('DSC_9999.jpg', { exact: true })).toBeVisible();

  await field(page).fill('dsc_41');
  await page.mouse.move(640, 700);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^DSC_4179/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await field(page).fill('dsc_4');
  await expect(button(page, /^DSC_4100/)).toBeInViewport();
  await expectNoLeak(server, ['annalisa', 'Annalisa', 'Fireworks']);
});

test('the keyboard alone reaches Search from anywhere, and opens each result', async ({
  page,
  server,
}) => {
  const { open, clientId, request, contract } = await wedding(server);
  async function find(shortcut: string, text: string, ...keys: string[]) {
    await page.keyboard.press(shortcut);
    await expect(field(page)).toBeFocused();
    await page.keyboard.press('Escape');
    await page.keyboard.type(text);
    await expect(page.getByText(/^\d+ results?$/).filter({ visible: true })).toBeVisible();
    for (const key of [...keys, 'Enter']) await page.keyboard.press(key);
  }
  const down = (times: number) => Array(times).fill('ArrowDown');

  await openApp(page, open.account, '/settings/new-galleries');
  await page.getByRole('textbox').focus();
  await find('Control+k', 'rossis');
  await expect(page).toHaveURL(`/client/${clientId}`);
  await find('/', 'moodb');
  await expect(page).toHaveURL(`/request/${request.id}`);
  await find('/', 'rossi', ...down(20));
  await expect(page).toHaveURL(`/signature/${contract.id}`);
  // The gallery, three links, and the line that unfolds the other three.
  await find('/', 'como', ...down(6), 'Enter', ...down(2), 'ArrowUp');
  await expect(page).toHaveURL(/\/link\//);

  await find('/', 'como fire');
  await expect(heading(page, 'Lake Como')).toBeVisible();
  await expect(button(page, 'DSC_4170.jpg')).toBeInViewport();
});

test('a viewer finds galleries and files, and nothing by a client’s record', async ({
  page,
  server,
}) => {
  const { open } = await wedding(server);
  const viewer = await signUp(server);
  await addMember(open.account, viewer, { [open.workspace.id]: 'viewer' });
  await openApp(page, viewer, '/search');
  await expectKinds(page, 'ceremony', ['Sections', 'Files and folders']);
  await field(page).fill('rossi');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

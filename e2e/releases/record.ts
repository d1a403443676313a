// `npm run record-release` keeps what this version stores, so that later versions must open it.
import { getProfile } from '@glassine/core/api/contracts/accounts';
import type { Page } from '@playwright/test';
import { fillLooseEnds } from '../../dev/releases/fillLooseEnds';
import { fillPhone } from '../../dev/releases/fillPhone';
import { fillSecondStudio } from '../../dev/releases/fillSecondStudio';
import { fillStudio, leaveWorkUnfinished } from '../../dev/releases/fillStudio';
import {
  describeLibrary,
  RECORDING_DAY,
  saveRecording,
  type RecordedStudio,
} from '../../dev/releases/recording';
import type { Studio } from '../../dev/releases/studio';
import { startLoopbackIdentity, type LoopbackIdentity } from '../../dev/standIns/loopbackIdentity';
import { drawPhoto } from '../../dev/testing/pictures';
import type { TestServer } from '../../dev/testing/server';
import manifest from '../../package.json' with { type: 'json' };
import { giveName } from '../support/activity';
import { expect, test as base } from '../support/fixtures';
import { folderCard, untilIndexSaved } from '../support/library';
import { button, tile, viewer } from '../support/portal';
import { markAt } from '../support/review';
import { enterPhrase, signInByEmail, trustBrowser } from '../support/signIn';
import { pickFiles, uploadTray } from '../support/uploads';
import { fileRows, onDisk, partsReceived, swallow } from '../uploads/support';
import { recordFamily } from './family';
import { allowKeyExport, readStorage, stalledFilm, TALL_WINDOW } from './support';

/** Only release 1.0 wrote to it. */
const MAY_BE_EMPTY = ['replaced_files'];

const test = base.extend<{ providers: LoopbackIdentity }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  providers: async ({}, use) => {
    const providers = await startLoopbackIdentity();
    await use(providers);
    await providers.close();
  },
  adapters: ({ providers }, use) => use({ identity: providers.identity }),
});

/** A trusted browser with an index, pictures, and a batch of which one file of two has arrived. */
async function recordOwner(page: Page, { server, open, access }: Studio) {
  const { email } = open.account;
  await allowKeyExport(page);
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(server.url);
  await signInByEmail(page, server, email);
  await enterPhrase(page, access.phrases[email]);
  await trustBrowser(page);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await folderCard(page, 'Zoë’s wedding').click();
  await folderCard(page, 'Party').click();

  const parts = partsReceived(server);
  const letThrough = swallow(server, /parts\/1$/);
  const photo = await onDisk('Cake.jpg', await drawPhoto(13, { width: 48, height: 32 }));
  await pickFiles(page, [photo, (await stalledFilm()).file]);
  await expect(uploadTray(page).getByText('Uploading 2 of 2')).toBeVisible();
  await expect.poll(() => parts).toEqual([2]);
  await page.context().setOffline(true);
  await expect(uploadTray(page).getByText(/^Stalled/)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => fileRows(server)).toContainEqual({ status: 'stalled', uploadedParts: 0 });
  await untilIndexSaved(page);
  page.on('dialog', (leaving) => leaving.accept());
  const storage = await readStorage(page, server.url);
  await page.context().close();
  letThrough();
  return storage;
}

/** One heart has been sent. Another and a comment wait in the outbox, beside a half-typed comment. */
async function recordClient(page: Page, { server, access }: Studio) {
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(access.links.guests.url);
  await button(tile(page, 'IMG_1.jpg'), 'Favourite').click();
  await Promise.all([page.waitForResponse('**/visit/actions'), giveName(page, 'Dara')]);

  await page.route('**/visit/actions', (route) => route.abort());
  await button(tile(page, 'The kiss.jpg'), 'Favourite').click();
  await expect(page.getByText('Saved on this device').first()).toBeVisible();
  await button(page, 'Open The rings.jpg').click();
  await button(viewer(page), /^Comments/).click();
  await page.getByLabel('Add a comment').fill('Sent with no signal');
  await button(page, 'Send').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  await page.getByLabel('Add a comment').fill('Still typing');
  return readStorage(page, server.url);
}

/** One pinned comment waits in the outbox, and another has its pin and half its words. */
async function recordReviewer(page: Page, { server, access }: Studio) {
  async function pinAndType(place: [number, number], text: string) {
    await button(page, 'Pin or draw').click();
    await markAt(page.getByRole('application', { name: 'Place a pin' }), place);
    await page.getByLabel('Add a comment').fill(text);
  }
  await page.clock.setSystemTime(server.clock.now());
  await page.route('**/visit/actions', (route) => route.abort());
  await page.goto(access.links.review.url);
  await button(page, 'Open IMG_2-Edit.jpg').click();
  await button(viewer(page), /^Comments/).click();
  await pinAndType([30, 60], 'Pinned with no signal');
  await button(page, 'Send').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Tom');
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  await pinAndType([70, 40], 'And this');
  return readStorage(page, server.url);
}

async function describeStudio({ server, open, access }: Studio): Promise<RecordedStudio> {
  return {
    ...access,
    workspaceId: open.workspace.id,
    storageUsed: (await open.account.api.call(getProfile)).storageUsed,
    items: await describeLibrary(open),
    recordedAt: server.clock.now(),
  };
}

async function emptyTables({ pool }: TestServer): Promise<string[]> {
  const { rows } = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const empty = [];
  for (const { tablename } of rows)
    if (!(await pool.query(`select from ${tablename} limit 1`)).rowCount) empty.push(tablename);
  return empty.filter((name) => !MAY_BE_EMPTY.includes(name));
}

test(`record release ${manifest.version}`, async ({ server, providers, page, anotherBrowser }) => {
  test.slow();
  server.clock.advance(RECORDING_DAY - server.clock.now());
  const second = await fillSecondStudio(server);
  const phone = await fillPhone(second);
  const studio = await fillStudio(server);
  const owner = await recordOwner(page, studio);
  const client = await recordClient(await anotherBrowser({ viewport: TALL_WINDOW }), studio);
  const reviewer = await recordReviewer(await anotherBrowser({ viewport: TALL_WINDOW }), second);
  const looseEnds = await fillLooseEnds(server, providers);
  const family = await recordFamily(anotherBrowser, server, looseEnds);
  await leaveWorkUnfinished(studio);
  await server.jobsDone();

  expect(await emptyTables(server), 'tables that the recording would not cover').toEqual([]);
  saveRecording(manifest.version, server, {
    'studio.json': await describeStudio(studio),
    'browsers.json': { owner, client },
    'secondStudio.json': await describeStudio(second),
    'phone.json': phone,
    'reviewer.json': reviewer,
    'looseEnds.json': looseEnds,
    'family.json': family,
  });
});

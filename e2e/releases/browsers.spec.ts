import { HOUR } from '@glassine/core/clock';
import {
  readRecorded,
  releasesWith,
  serveRecording,
  signInWithPhrase,
  type Access,
  type RecordedStudio,
} from '../../dev/releases/recording';
import { openWorkspace } from '../../dev/testing/library';
import { arriveToReview } from '../../dev/testing/review';
import { readBack } from '../../dev/testing/uploads';
import { BUILT_PAGES, expect, test as base } from '../support/fixtures';
import { folderCard } from '../support/library';
import { button, drawnWidths, tile, viewer } from '../support/portal';
import { phoneWithSheet } from '../support/shareSheet';
import { tab } from '../support/sharing';
import { expectUploaded, uploadTray } from '../support/uploads';
import { chooseAgain, partsReceived } from '../uploads/support';
import { firstComment, firstPick, handTo, tagging } from './family';
import { plantStorage, stalledFilm, TALL_WINDOW } from './support';

const OWNER = 'mara@studio.example';

const testOn = (release: string) =>
  base.extend({
    server: async ({ adapters }, use) => {
      const startsAt = readRecorded<RecordedStudio>(release, 'studio.json').recordedAt + HOUR;
      const server = await serveRecording(release, { adapters, pages: BUILT_PAGES, startsAt });
      await use(server);
      await server.close();
    },
  });

for (const release of releasesWith('browsers.json')) {
  const studio = readRecorded<RecordedStudio>(release, 'studio.json');
  const browsers = readRecorded(release, 'browsers.json');
  const test = testOn(release);

  test(`the two browsers recorded in ${release} carry on where they stopped`, async ({
    server,
    page,
    anotherBrowser,
  }) => {
    await test.step('the client is known, and their outbox is sent', async () => {
      const client = await anotherBrowser({ viewport: TALL_WINDOW });
      await client.clock.setSystemTime(server.clock.now());
      await plantStorage(client, server.url, browsers.client);
      const { pathname, hash } = new URL(studio.links.guests.url);
      const sending = client.waitForResponse('**/visit/actions');
      await client.goto(server.url + pathname + hash);
      expect(await (await sending).json()).toMatchObject({ refused: [] });

      await client.reload();
      for (const name of ['IMG_1.jpg', 'The kiss.jpg'])
        await expect(button(tile(client, name), 'Favourite')).toHaveAttribute(
          'aria-pressed',
          'true',
        );
      await expect.poll(() => drawnWidths(tile(client, 'The kiss.jpg'))).toContain(24);
      await button(client, 'Open The rings.jpg').click();
      await button(viewer(client), /^Comments/).click();
      await expect(client.getByRole('log')).toContainText('Sent with no signal');
      await expect(client.getByLabel('Add a comment')).toHaveValue('Still typing');
    });

    await test.step('the owner is still unlocked, and the upload resumes', async () => {
      await page.clock.setSystemTime(server.clock.now());
      await plantStorage(page, server.url, browsers.owner);
      const parts = partsReceived(server);
      await page.goto('/library');
      await expect(uploadTray(page).getByText('1 file interrupted')).toBeVisible();
      const film = await stalledFilm();
      await chooseAgain(page, film.file);
      await expectUploaded(page, 2);
      expect(parts).not.toContain(2);

      const owner = await signInWithPhrase(server, OWNER, studio.phrases[OWNER]);
      const open = await openWorkspace(owner, studio.workspaceId);
      const stored = open.library.descendants(null).find(({ name }) => name === 'Speeches.braw');
      expect(open.library.get(stored.parentId).name).toBe('Party');
      expect((await readBack(open, stored)).equals(film.bytes)).toBe(true);
    });

    await test.step('the saved index catches up, and loses nothing', async () => {
      await folderCard(page, 'From clients').click();
      await folderCard(page, 'Flowers').click();
      await expect(button(page, /^Waiting 12\.jpg/)).toBeVisible();
      await page.goto('/library');
      await folderCard(page, 'Zoë’s wedding').click();
      await folderCard(page, 'Ceremony').click();
      await expect.poll(() => drawnWidths(button(page, /^The kiss\.jpg/))).toContain(24);

      await page.goto('/clients/galleries');
      await expect(button(page, /Album draft/)).toBeVisible();
      await tab(page, 'Links').click();
      await expect(page.getByText('Timeline.pdf')).toBeVisible();
      await tab(page, 'Requests').click();
      await expect(page.getByText('References')).toBeVisible();
      await tab(page, 'Signatures').click();
      await expect(page.getByText('Wedding contract')).toBeVisible();
      await page.goto('/activity');
      await expect(button(page, /Dara.*Sent with no signal/)).toBeVisible();
    });

    await test.step('every file has been given its studio record, unasked', async () => {
      const left = `select from files where purpose = 'library' and status = 'ready' and studio_enc is null`;
      await expect.poll(async () => (await server.pool.query(left)).rowCount).toBe(0);
    });
  });
}

for (const release of releasesWith('reviewer.json')) {
  const test = testOn(release);

  test(`the reviewer recorded in ${release} sends the pins that waited`, async ({
    server,
    page,
  }) => {
    const { links } = readRecorded<RecordedStudio>(release, 'secondStudio.json');
    const { pathname, hash } = new URL(links.review.url);
    await page.clock.setSystemTime(server.clock.now());
    await plantStorage(page, server.url, readRecorded(release, 'reviewer.json'));
    await page.goto(server.url + pathname + hash);
    await button(page, 'Open IMG_2-Edit.jpg').click();
    await button(viewer(page), /^Comments/).click();
    await expect(page.getByLabel('Add a comment')).toHaveValue('And this');
    await button(page, 'Send').click();

    const colleague = await arriveToReview(server, links.review.url, 'Ines');
    const near = (...place: number[]) => [place.map((each) => expect.closeTo(each, -3))];
    await expect
      .poll(async () => (await colleague.thread()).filter(({ author }) => author === 'Tom'))
      .toMatchObject([
        { text: 'Pinned with no signal', pin: 1, mark: near(3000, 6000) },
        { text: 'And this', pin: 2, mark: near(7000, 4000) },
      ]);
  });
}

for (const release of releasesWith('family.json')) {
  const test = testOn(release);

  test(`the shared phone recorded in ${release} has everyone’s work`, async ({
    server,
    anotherBrowser,
  }) => {
    const { links, signatures } = readRecorded<Access>(release, 'looseEnds.json');
    const { page } = await phoneWithSheet(anotherBrowser, { viewport: TALL_WINDOW });
    const open = async (url: string) => {
      await page.goto(`${server.url}/health`);
      await page.goto(url.replace(/^http:..[^/]+/, server.url));
    };
    await page.clock.setSystemTime(server.clock.now());
    await plantStorage(page, server.url, readRecorded(release, 'family.json'));

    const sending = page.waitForResponse('**/visit/actions');
    await open(links.family.url);
    expect(await (await sending).json()).toMatchObject({ refused: [] });
    await expect(firstPick(page)).toHaveAccessibleName('Pick for Prints');
    await expect(firstPick(page)).toHaveAttribute('aria-pressed', 'true');
    await expect(await firstComment(page)).toHaveValue('Ben was typing');

    await open(links.family.url);
    await handTo(page, 'Ana');
    await expect(await firstComment(page)).toHaveValue('Ana was typing');

    await open(links.family.url);
    await button(page, 'Download').click();
    await expect(page.getByText('10 of 12 already saved')).toBeVisible();

    await open(signatures.release.urls[0]);
    await expect(tagging(page)).toBeChecked();
    await expect(button(page, 'Name: Ana Silva')).toBeVisible();
  });
}

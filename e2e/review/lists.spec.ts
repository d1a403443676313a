import { readFile } from 'node:fs/promises';
import { mailClientNews } from '@glassine/server/notifications/mailClients';
import { newEmail } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { replyAs } from '../../dev/testing/review';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishPhotos } from '../support/activity';
import { barOf, pickOf } from '../support/choosing';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { fromMore, viewer } from '../support/portal';

const [ALBUM, PRINTS, NOTE] = ['Linen album', 'Framed prints', 'The first for the cover'];

const press = (within, name) => within.getByRole('button', { name, exact: true }).click();

async function changeName(page, name: string, answer: string) {
  await fromMore(page, 'Your name and email');
  await giveName(page, name);
  await press(page, answer);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('two people fill one list, one of them offline for a while, and each sending is kept', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { owner, url, gallery, activityPath } = await publishPhotos(server, 6, { selectionMax: 3 });
  await openApp(page, owner, `/gallery/${gallery.id}/design`);
  await page.getByRole('button', { name: 'Use named lists' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(ALBUM);
  await page.getByRole('textbox', { name: 'Minimum' }).fill('4');
  await page.getByRole('switch', { name: 'Chosen together' }).click();
  await press(page, 'Save');
  await expect(page.getByText('The minimum can’t be more than the maximum.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Minimum' }).fill('3');
  await page.getByRole('switch', { name: 'Due date' }).click();
  await press(page, 'Save');
  await expect(page.getByText(/Exactly 3 · Chosen together · Due/)).toBeVisible();

  const [ana, ben] = [await anotherBrowser(), await anotherBrowser()];
  await Promise.all(
    [ana, ben].map(async (one, index) => {
      await one.goto(url);
      await pickOf(one, index + 1).click();
      await giveName(one, ['Ana Silva', 'Ben'][index]);
      await expect(barOf(one)).toContainText('2 of 3 chosen');
    }),
  );
  await expect(pickOf(ben, 1)).toHaveText('AS');
  await expect(pickOf(ana, 2)).toHaveAccessibleDescription('Picked by Ben');

  await test.step('a list added meanwhile is each person’s own', async () => {
    await page.getByRole('button', { name: 'Add a list' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(PRINTS);
    await press(page, 'Save');
    for (const name of [PRINTS, ALBUM]) {
      await barOf(ana).getByTitle('Change list').click();
      await ana.getByRole('radio', { name }).check();
      await press(ana, 'Keep choosing');
      if (name === PRINTS) await pickOf(ana, 6).click();
    }
    await page.goto(activityPath);
    await expect(page.getByText(`${PRINTS} · Ana Silva`)).toBeVisible();
  });

  await test.step('offline edits merge, and a sending that missed one is refused', async () => {
    await press(barOf(ben), 'Review');
    await press(ben, 'Keep choosing');
    await ben.context().setOffline(true);
    for (const number of [1, 3, 4]) await pickOf(ben, number).click();
    await press(barOf(ben), 'Review');
    await press(ben, 'Send 3 photos');
    await expect(ben.getByRole('dialog', { name: 'Waiting to send' })).toBeVisible();
    expect(await ben.getByText('Undo', { exact: true }).count()).toBe(0);
    for (const number of [3, 5]) await pickOf(ana, number).click();
    await expect(page.getByText(/4 of 3 photos/)).toBeVisible();
    await ben.context().setOffline(false);
    await expect(barOf(ana)).toContainText('4 chosen, 1 too many');
    await expect(pickOf(ana, 3)).toHaveText('AS · B');
    await expect(pickOf(ana, 1)).toHaveAttribute('aria-pressed', 'false');
  });

  await ben.getByRole('checkbox', { name: 'DSC_4105.jpg' }).waitFor();
  await ben.getByRole('checkbox', { name: 'DSC_4104.jpg' }).uncheck();
  await ben.getByLabel('Note (optional)').fill(NOTE);
  await press(ben, 'Send 3 photos');
  await expect(barOf(ana)).toContainText('Sent');
  await expect(pickOf(ana, 2)).toBeDisabled();

  await press(page, 'Review selection');
  await press(page, 'More');
  await page.getByRole('menuitem', { name: 'Reopen selection' }).click();
  await press(page, 'Reopen');
  for (const number of [1, 2]) await pickOf(ana, number).click();
  await press(barOf(ana), 'Review');
  await press(ana, 'Send 3 photos');
  await expect(page.getByRole('button', { name: 'DSC_4101.jpg Ana Silva Added' })).toBeVisible();

  await page.goto(activityPath);
  await page.getByRole('button', { name: /Ben sent a selection/ }).click();
  await expect(page.getByText(NOTE)).toBeVisible();
  await press(page, 'More');
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/^DSC_\d+/gm)).toEqual(['DSC_4102', 'DSC_4103', 'DSC_4105']);
  await press(page, 'Show it');
  await expect(page.getByRole('button', { name: 'DSC_4102.jpg Removed' })).toBeVisible();
  await expectNoLeak(server, [ALBUM, PRINTS, NOTE]);
});

test('a new name reaches the studio, and a second person on the device is a second client', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { owner, url, gallery, photos, activityPath } = await publishPhotos(server, 6);
  await openApp(page, owner, activityPath);
  const device = await anotherBrowser();
  await device.goto(url);
  await heartOf(device, 1).click();
  await giveName(device, 'Anna');
  await expect(page.getByText('Anna hearted a photo').first()).toBeVisible();
  await changeName(device, 'Ana', 'Yes, change my name');
  await expect(page.getByRole('radio', { name: 'Ana', exact: true })).toBeVisible();

  await changeName(device, 'Ben', 'No, I’m someone else');
  await expect(heartOf(device, 1)).toHaveAttribute('aria-pressed', 'false');

  await test.step('he finds two photos by name, and hearts one beside the other', async () => {
    await fromMore(device, 'Find and compare');
    for (const number of [4102, 4105]) {
      await device.getByLabel('File name').fill(`dsc ${number}`);
      await expect(device.getByRole('checkbox')).toHaveAccessibleName(`DSC_${number}.jpg`);
      await device.getByRole('checkbox').check();
    }
    await press(device, 'Compare 2 photos');
    const both = device.getByRole('dialog', { name: 'Side by side' });
    await press(both.getByRole('figure', { name: 'DSC_4102.jpg' }), 'Favourite');
    await press(both, 'Close');
    await press(device, 'Look at DSC_4105.jpg');
    await expect(viewer(device)).toContainText('5 of 6');
    await device.goBack();
    await press(device.getByRole('dialog', { name: 'Find and compare' }), 'Close');
    await expect(page.getByRole('radio', { name: 'Ben', exact: true })).toBeVisible();
  });

  await changeName(device, 'Ana', 'No, I’m someone else');
  await expect(barOf(device)).toContainText('1 chosen');
  await expect(heartOf(device, 1)).toHaveAttribute('aria-pressed', 'true');

  await test.step('what release 1.0 left unticked in the browser goes to the server', async () => {
    await device.evaluate(
      ([key, id]) => localStorage.setItem(key, JSON.stringify([id])),
      [`glassine.unticked.${gallery.id}`, photos[0]],
    );
    await device.reload();
    const unticked = async () =>
      (
        await server.pool.query('select from client_actions where is_left_out and photo_id = $1', [
          photos[0],
        ])
      ).rowCount;
    await expect.poll(unticked).toBe(1);
    await expect(barOf(device)).toContainText('0 chosen');
  });
});

test('the link in a client’s mail stops them with no further click', async ({ server, page }) => {
  const { owner, url, gallery, photos } = await publishPhotos(server, 1);
  const email = newEmail();
  const { visitor } = await arriveAs(server, url, 'Ana', { email });
  await replyAs(owner, gallery, { photoId: photos[0], visitorId: visitor.id }, 'Warmer now');
  await mailClientNews.run(server.ctx, { galleryId: gallery.id });
  await server.jobsDone();
  const stopped = async () =>
    (
      await server.pool.query('select from client_mailboxes where is_stopped and email = $1', [
        email,
      ])
    ).rowCount;

  await page.setContent(server.mail.received.find(({ to }) => to === email).html);
  await page.getByRole('link', { name: 'Stop these emails' }).click();
  await expect(page.getByText('You won’t get these emails any more')).toBeVisible();
  expect(await stopped()).toBe(1);
  await press(page, 'Start them again');
  await expect(page.getByText('These emails are on again')).toBeVisible();
  expect(await stopped()).toBe(0);
});

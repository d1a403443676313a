import { readOwnerMarker } from '@glassine/core/api/contracts/activity';
import { markLink } from '@glassine/core/activity/ownerMarker';
import { feedOf, unreadOf } from '../../dev/testing/activityShoot';
import { openApp } from '../support/accounts';
import { giveName, heartOf, publishPhotos, TITLE } from '../support/activity';
import { expect, test } from '../support/fixtures';

test('acceptance 5: a client’s heart pushes to the owner and raises the count by one', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { owner, url, gallery } = await publishPhotos(server);
  await openApp(page, owner, '/activity');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect
    .poll(async () => (await server.pool.query('select from push_devices')).rowCount)
    .toBe(1);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();

  const client = await anotherBrowser();
  await client.goto(url);
  await heartOf(client, 1).click();
  await giveName(client, 'Ana');

  await expect(page.getByRole('status').filter({ hasText: 'Ana hearted a photo' })).toContainText(
    TITLE,
  );
  await expect(page.getByText('1 new', { exact: true })).toBeVisible();
  await expect.poll(() => page.evaluate(() => fakePush.badge)).toBe(1);
  const token = await page.evaluate(() => fakePush.tokens[0]);
  await expect
    .poll(() => server.push.sent)
    .toMatchObject([{ token, body: 'Ana hearted a photo', target: { subjectId: gallery.id } }]);

  await heartOf(client, 2).click();
  await expect(page.getByText('2 new', { exact: true })).toBeVisible();
  await heartOf(client, 1).click();
  await expect(page.getByText('1 new', { exact: true })).toBeVisible();
  await client.getByRole('button', { name: 'Favourites 1' }).click();
  await expect(client.getByRole('group', { name: /^DSC_/ })).toHaveCount(1);

  await page.evaluate(
    (target) => fakePush.emit({ target, tapped: true }),
    server.push.sent[0].target,
  );
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect.poll(() => page.evaluate(() => fakePush.badge)).toBe(0);
});

test('hearts made with no signal survive a reload and arrive once', async ({ server, page }) => {
  const { owner, url } = await publishPhotos(server);
  await page.route('**/visit/actions', (route) => route.abort());
  await page.goto(url);
  await heartOf(page, 1).click();
  await giveName(page, 'Ana');
  await heartOf(page, 2).click();
  await expect(page.getByText('Saved on this device').first()).toBeVisible();
  await page.reload();
  await expect(heartOf(page, 2)).toHaveAttribute('aria-pressed', 'true');
  expect(await unreadOf(owner)).toBe(0);

  // One route takes the other's place at once, so that no retry slips between them.
  const answered = page.waitForResponse('**/visit/actions');
  let repliesToLose = 1;
  await page.route('**/visit/actions', (route) =>
    repliesToLose-- > 0 ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await answered;
  expect((await feedOf(owner)).filter(({ kind }) => kind === 'heart')).toMatchObject([
    { actor: 'Ana', count: 2 },
  ]);
});

test('a confirmed email brings a client’s picks to another browser', async ({
  server,
  page,
  anotherBrowser,
}) => {
  const { url } = await publishPhotos(server);
  const laptop = await anotherBrowser();
  for (const [browser, number] of [
    [page, 1],
    [laptop, 2],
  ] as const) {
    await browser.goto(url);
    await heartOf(browser, number).click();
    await giveName(browser, 'Ana', ' Ana@Example.com');
    const code = browser.getByRole('dialog', { name: 'Check your email' }).getByRole('textbox');
    await expect(code).toBeVisible();
    await code.fill(server.mail.codeFor('ana@example.com'));
    await expect(code).toBeHidden();
  }
  for (const browser of [page, laptop]) {
    await expect(browser.getByRole('button', { name: 'Favourites 2' })).toBeVisible();
  }
});

test('the owner’s preview records nothing until they view as a client', async ({
  server,
  page,
}) => {
  const { owner, url } = await publishPhotos(server);
  await page.goto(markLink(url, (await owner.api.call(readOwnerMarker)).marker));
  await expect(page.getByText('Nothing you do here is recorded.')).toBeVisible();
  expect(page.url()).toBe(url);
  await heartOf(page, 1).click();
  await expect(heartOf(page, 1)).toHaveAttribute('aria-pressed', 'true');

  await page.getByRole('switch', { name: 'View as client' }).check();
  await heartOf(page, 2).click();
  await giveName(page, 'On set');
  await expect
    .poll(() => feedOf(owner))
    .toMatchObject([{ kind: 'heart', actor: 'On set', count: 1 }]);
  expect((await server.pool.query('select is_owner_open from link_opens')).rows).toEqual([
    { is_owner_open: true },
  ]);
});

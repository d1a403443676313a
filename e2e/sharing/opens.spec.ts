import { markLink } from '@glassine/core/activity/ownerMarker';
import { readOwnerMarker } from '@glassine/core/api/contracts/activity';
import { drawShoot } from '../../dev/testing/portalFiles';
import { shareItems } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures } from '../../dev/testing/signatures';
import { giveName, heartOf, publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, galleryOf, heading, TITLE } from '../support/portal';
import { askForCode } from '../support/signatures';

const opensOn = (server) => async () =>
  (await server.pool.query('select is_owner_open from link_opens')).rows.map((row) =>
    row.is_owner_open ? 'owner' : 'client',
  );

test('a reload keeps the code step, and entering the code counts as an open', async ({
  page,
  server,
}) => {
  const email = 'amara@example.com';
  const { url } = await galleryOf(server, await drawShoot(1), { link: { recipients: [email] } });
  await askForCode(page, url, email);
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.reload();
  await page.route('**/visit/opens', (route) => route.fulfill({ status: 502 }), { times: 1 });

  await page.getByLabel('6-digit code').fill(server.mail.codeFor(email));

  await expect(heading(page, TITLE)).toBeVisible();
  await expect.poll(opensOn(server)).toEqual(['client']);
});

test('a reload keeps a signer’s code step, and a guest’s', async ({ page, server }) => {
  const { urls, emails } = await requestSignatures(await newStudio(server));
  const code = page.getByLabel('6-digit code');
  await askForCode(page, urls[0], emails[0]);
  await expect(code).toBeVisible();
  await page.reload();
  await button(page, /address/).click();
  await page.reload();
  await expect(page.getByLabel('Email address')).toBeVisible();

  await page.goto((await publishPhotos(server)).url);
  await heartOf(page, 1).click();
  await giveName(page, 'Ana', 'ana@example.com');
  await expect(code).toBeVisible();
  await page.reload();
  await code.fill(server.mail.codeFor('ana@example.com'));
  await expect(code).toBeHidden();
});

test('moving the mouse over one photo counts as an open, and a scanner does not', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['Lake.jpg']);
  await page.addInitScript(() => {
    const send = fetch;
    window.asked = [];
    window.fetch = (url, ...rest) => window.asked.push(String(url)) && send(url, ...rest);
  });
  await page.goto((await shareItems(open, [file.id])).url);
  await expect(heading(page, 'Lake.jpg')).toBeVisible();

  await page.mouse.move(100, 100);
  await page.evaluate(() => {
    scrollTo(0, 500);
    document.body.click();
    for (let x = 0; x < 20; x++) dispatchEvent(new PointerEvent('pointermove', { clientX: x }));
  });
  expect((await page.evaluate(() => window.asked)).join()).not.toContain('/visit/opens');

  await page.mouse.move(200, 240, { steps: 5 });
  await expect.poll(opensOn(server)).toEqual(['client']);
  expect((await page.evaluate(() => window.asked)).join()).toContain('/visit/opens');
});

test('the owner is known from the call that opens the link, whichever others fail', async ({
  page,
  server,
}) => {
  const { owner, url } = await publishPhotos(server);
  await page.route(/\/visit\/(?!files)/, (route) => route.fulfill({ status: 502 }));

  await page.goto(markLink(url, (await owner.api.call(readOwnerMarker)).marker));

  await expect(page.getByText('Nothing you do here is recorded.')).toBeVisible();
});

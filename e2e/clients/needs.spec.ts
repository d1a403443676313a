import { signUp } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { newWorkspace } from '../../dev/testing/library';
import { rowsOf } from '../../dev/testing/rows';
import { addFiles } from '../../dev/testing/sharingStudio';
import { requestSignatures, signAs } from '../../dev/testing/signatures';
import { addCandidate } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';

test('Home lists what waits, oldest first, and each goes when done or dismissed', async ({
  page,
  server,
}) => {
  const { open, url, photos } = await publishPhotos(server, 2);
  const ana = await arriveAs(server, url, 'Ana');
  await ana.select(photos);
  await ana.comment(photos[0], 'Warmer?');
  await signAs(
    server,
    await requestSignatures(open, { title: 'Booking', countersign: true }),
    'Ana',
  );
  await requestSignatures(open, { title: 'Release', handedOver: false });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, open.account, '/home');
  const list = page.getByRole('group', { name: 'Needs you' });
  const needs = list.getByRole('button', { name: /just now|ago/ });

  await button(page, 'Show all 4').click();
  await expect(needs).toHaveText([
    /2 photos chosen by AnaReview/,
    /A comment from AnaReply/,
    /“Booking” needs your signatureSign/,
    /“Release” hasn’t been sentSend the link/,
  ]);
  await expect(heading(page, 'Waiting on clients')).toBeHidden();

  await needs.first().click();
  await button(page, 'Copy for Lightroom').click();
  await button(page, 'Back').click();
  await expect(needs).toHaveCount(3);

  await needs.first().click();
  await page.getByRole('textbox', { name: /^Reply/ }).fill('Of course');
  await button(page, /^Send/).click();
  await expect
    .poll(async () => (await rowsOf(open, 'news')).flatMap(({ waiting }) => waiting))
    .toHaveLength(1);
  await page.goto('/home');
  await expect(needs).toHaveCount(2);

  await list.getByRole('button', { name: 'Dismiss' }).last().click();
  await expect(needs).toHaveCount(1);
  await expect(heading(page, 'Waiting on clients')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(needs).toHaveCount(2);
  await needs.first().click();
  await expect(button(page, 'Countersign')).toBeVisible();
});

test('originals in another workspace and a new teammate take their turn', async ({
  page,
  server,
}) => {
  const { open, url, photos } = await publishPhotos(server, 1);
  const weddings = await newWorkspace(open.account, 'Weddings');
  const [photo] = await addFiles(weddings, ['Vows.jpg']);
  const holder = { deviceName: 'Studio Mac', personName: '' };
  await server.pool.query('update files set original_on = $1 where id = $2', [holder, photo!.id]);
  await (await arriveAs(server, url, 'Ana')).select(photos);
  await addCandidate(open.account, await signUp(server), { [open.workspace.id]: 'editor' });

  await openApp(page, open.account, '/home');
  const list = page.getByRole('group', { name: 'Needs you' });
  await expect(list.getByRole('button', { name: /just now|ago/ })).toHaveText([
    /1 original is still on Studio Mac.*Weddings/,
    /1 photo chosen by Ana/,
    /is ready to join/,
  ]);
});

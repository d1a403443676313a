import { putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { changeLink, revokeLink } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { cameraName, drawShoot } from '../../dev/testing/portalFiles';
import { expect, test } from '../support/fixtures';
import { button, expectAccessible, galleryOf, heading, TITLE } from '../support/portal';

test('a recipient passes the passcode and the emailed code, and is remembered', async ({
  page,
  server,
}) => {
  const email = 'amara@example.com';
  const link = { passcode: 'lago di braies', recipients: [email] };
  const { url } = await galleryOf(server, await drawShoot(1), { link });
  async function enter(label: string, text: string) {
    await expect(page.getByLabel(label)).toBeFocused();
    await page.getByLabel(label).fill(text);
    await page.keyboard.press('Enter');
  }

  await page.goto(url);
  await enter('Passcode', 'lago di garda');
  await expect(page.getByRole('alert')).toContainText('passcode');
  await expectAccessible(page);
  await enter('Passcode', ' Lago di Braies ');

  await enter('Email address', 'amara at example');
  await expect(page.getByRole('alert')).toContainText('name@example.com');
  await enter('Email address', 'someone@example.com');
  await expect(page.getByRole('alert')).toContainText('that address');
  await enter('Email address', 'Amara@Example.com ');

  await expect(page.getByLabel('6-digit code')).toBeFocused();
  const code = server.mail.codeFor(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('code');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page, TITLE)).toBeVisible();

  await page.reload();
  await expect(heading(page, TITLE)).toBeVisible();
});

test('a link that is cut, mangled, unreachable, unpublished, expired or revoked says so', async ({
  page,
  server,
}) => {
  const link = { expiresAt: Date.now() + DAY };
  const { url, linkId, gallery, studio } = await galleryOf(server, await drawShoot(2), { link });
  const { api } = studio.account;
  const shows = (title: string) => expect(heading(page, title)).toBeVisible();
  const setPublished = (published: boolean) =>
    api.call(putGalleryPublished, { params: { id: gallery.id }, body: { published } });

  await page.goto(url.replace('#', '%23'));
  await shows(TITLE);
  expect(page.url()).toBe(url);

  await page.goto(url.split('#')[0]!);
  await shows('This link is incomplete');
  await page.getByLabel('Whole link').fill(url.slice(0, -5));
  await button(page, 'Open link').click();
  await expect(page.getByRole('alert')).toContainText('missing too');
  await page.getByLabel('Whole link').fill(`${url.slice(0, -5)} ${url.slice(-5)}`);
  await button(page, 'Open link').click();
  await shows(TITLE);

  await page.context().route('**/visit', (route) => route.abort());
  await page.reload();
  await shows('This link did not open');
  await expect(page.getByText('The server isn’t answering')).toBeVisible();

  await setPublished(false);
  await page.context().unroute('**/visit');
  await button(page, 'Try again').click();
  await shows('This gallery is not on show');

  server.clock.advance(2 * DAY);
  await setPublished(true);
  await button(page, 'Try again').click();
  await shows('This link has expired');

  await api.call(changeLink, { params: { id: linkId }, body: { expiresAt: null } });
  await button(page, 'Try again').click();
  await button(page, `Open ${cameraName(0)}`).click();
  await expect(button(page, 'Zoom in')).toBeVisible();

  // Zooming asks for the original, and the open page closes at that request.
  await api.call(revokeLink, { params: { id: linkId } });
  await page.keyboard.press('z');
  await shows('This link has been turned off');
  await expect(page.locator('img[src^="blob:"], img[src^="data:"]')).toHaveCount(0);
});

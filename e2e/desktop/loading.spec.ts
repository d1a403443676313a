import { MARKER_STORAGE_KEY } from '@glassine/core/activity/ownerMarker';
import { signUp } from '../../dev/testing/accounts';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/library';

// A service worker would fetch the script past the routes below.
test.use({ serviceWorkers: 'block' });

const REST_OF_APP = '**/restOfApp-*.js';

test('Welcome works, and wipes what an account left, without the second script', async ({
  page,
}) => {
  await page.route(REST_OF_APP, (route) => route.abort());
  await page.addInitScript((key) => localStorage.setItem(key, 'left'), MARKER_STORAGE_KEY);
  const fetchedUnasked = page.waitForRequest(REST_OF_APP);
  await page.goto('/');
  await fetchedUnasked;
  await button(page, 'Continue with email').click();
  await expect(page.getByRole('textbox')).toBeVisible();
  expect(await page.evaluate((key) => localStorage.getItem(key), MARKER_STORAGE_KEY)).toBeNull();
});

test('a second script that fails to load says so, and can be tried again', async ({
  page,
  server,
}) => {
  await page.route(REST_OF_APP, (route) => route.abort());
  await openApp(page, await signUp(server), '/library');
  await expect(page.getByText('This didn’t load')).toBeVisible();

  // It may be gone with its release, so a second failure fetches the page again.
  await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
  await expect(page.getByText('This didn’t load')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('This will load when you reconnect.')).toBeVisible();
  await page.unroute(REST_OF_APP);
  await page.context().setOffline(false);
  await expect(heading(page, 'Library')).toBeVisible();
});

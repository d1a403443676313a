import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { signInByEmail } from '../support/signIn';
import { pickFiles } from '../support/uploads';
import { fileRows, onDisk, openLibrary } from './support';

const NOT_ADDED = 'The files that you chose weren’t added';

test('a file picked after the session has lapsed is said not to be added, before and after sign-in', async ({
  page,
  server,
}) => {
  const { account } = await openLibrary(page, server);
  const file = await onDisk('Shot list.txt', 'Rings, then the cake');
  await expect(button(page, 'Add')).toBeVisible();
  await page.route(
    '**/allowance',
    async (route) => {
      await server.pool.query('delete from sessions');
      await route.continue();
    },
    { times: 1 },
  );
  await pickFiles(page, file);
  await expect(page.getByText('Sign in again to carry on')).toBeVisible();
  await expect(page.getByText(NOT_ADDED)).toBeVisible();

  await signInByEmail(page, server, account.email);
  await expect(page.getByText('Choose them again.')).toBeVisible();
  await expect(page.getByText(NOT_ADDED)).toHaveCount(1);
  expect(await fileRows(server)).toEqual([]);
});

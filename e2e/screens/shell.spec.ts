import { DEMO_LOGIN } from '../../dev/seed/accountsLogin';
import { seedStudio } from '../../dev/seed/seed';
import { signUp } from '../../dev/testing/accounts';
import { drawPhoto } from '../../dev/testing/pictures';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, folderCard, heading } from '../support/library';
import { enterPhrase, signInByEmail, trustBrowser } from '../support/signIn';
import { pickFiles, uploadTray } from '../support/uploads';
import { player } from '../support/viewer';
import { onDisk, swallow } from '../uploads/support';

test('the demo studio’s Home, Settings and dock', async ({ page, server }) => {
  await seedStudio(server);
  await page.goto('/');
  await signInByEmail(page, server, DEMO_LOGIN.email);
  await enterPhrase(page, DEMO_LOGIN.phrase);
  await trustBrowser(page);
  await expect(heading(page, 'Recent photos')).toBeVisible();
  await expect(heading(page, 'Waiting on clients')).toBeVisible();
  await capture(page, 'home');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture(page, 'settings');

  await page.getByRole('tab', { name: 'Library' }).click();
  await folderCard(page, 'Dolomites campaign').click();
  await button(page, 'Slideshow theme.wav').click();
  await expect(player(page)).toBeVisible();
  await folderCard(page, 'Day 2').click();
  swallow(server, /^PUT \/files/);
  await pickFiles(page, await onDisk('DSC_5127.jpg', await drawPhoto(3)));
  await expect(uploadTray(page)).toBeVisible();
  await capture(page, 'dock');
});

test('a new account’s Home, Settings and Plan', async ({ page, server }) => {
  await openApp(page, await signUp(server, 'mara@studio.example', 'Mara Lindqvist'));
  await expect(page.getByRole('heading', { name: 'Your first delivery' })).toBeVisible();
  await capture(page, 'home-first-steps');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Plan Free' }).click();
  await capture(page, 'plan-free');

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();
  await capture(page, 'plan-pro');
});

test('the public pages, from Welcome', async ({ page, context }) => {
  await page.goto('/');
  const [tab] = await Promise.all([context.waitForEvent('page'), button(page, 'Terms').click()]);
  for (const name of ['Terms', 'Privacy', 'Delete your account']) {
    await tab.getByRole('navigation').getByRole('link', { name }).click();
    await expect(heading(tab, name)).toBeVisible();
    await capture(tab, `public${new URL(tab.url()).pathname.replace('/', '-')}`);
  }
});

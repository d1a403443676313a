// A client's phone that two people share, with each piece of work left half done.
import type { Page } from '@playwright/test';
import type { Access } from '../../dev/releases/recording';
import type { TestServer } from '../../dev/testing/server';
import { giveName } from '../support/activity';
import { barOf } from '../support/choosing';
import { expect } from '../support/fixtures';
import { button, fromMore, viewer } from '../support/portal';
import { phoneWithSheet } from '../support/shareSheet';
import { openSignerLink, typeSignature } from '../support/signatures';
import { readStorage, TALL_WINDOW } from './support';

export const firstPick = (page: Page) => page.getByRole('button', { name: /^Pick for / }).first();

export const tagging = (page: Page) =>
  page.getByRole('checkbox', { name: 'The studio may tag me' });

export async function firstComment(page: Page) {
  await button(page, /^Open /)
    .first()
    .click();
  await button(viewer(page), /^Comments/).click();
  return page.getByLabel('Add a comment');
}

export async function handTo(page: Page, name: string) {
  await fromMore(page, 'Your name and email');
  await giveName(page, name);
  await button(page, 'No, I’m someone else').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function beginSigning(page: Page, server: TestServer, { signatures: { release } }: Access) {
  await openSignerLink(page, server, release.urls[0], release.emails[0]);
  await tagging(page).click();
  await button(page, 'Signature').click();
  await typeSignature(page, 'Ana Silva');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).length))
    .toBeGreaterThan(2000);
}

export async function recordFamily(anotherBrowser, server: TestServer, access: Access) {
  const { page } = await phoneWithSheet(anotherBrowser, { viewport: TALL_WINDOW });
  const openGallery = () =>
    page.goto(`${server.url}/health`).then(() => page.goto(access.links.family.url));
  await page.clock.setSystemTime(server.clock.now());
  await beginSigning(page, server, access);

  await openGallery();
  await button(page, 'Download').click();
  await button(page, 'Save 12 to Photos').click();
  await button(page, 'Save these 10').click();
  await expect(button(page, 'Save these 2')).toBeVisible();

  await openGallery();
  await firstPick(page).click();
  await Promise.all([page.waitForResponse('**/visit/actions'), giveName(page, 'Ana')]);
  await (await firstComment(page)).fill('Ana was typing');
  await openGallery();
  await handTo(page, 'Ben');
  await barOf(page).getByTitle('Change list').click();
  await page.getByRole('radio', { name: 'Prints' }).check();
  await button(page, 'Keep choosing').click();
  await page.route('**/visit/actions', (route) => route.abort());
  await firstPick(page).click();
  await (await firstComment(page)).fill('Ben was typing');
  return readStorage(page, server.url);
}

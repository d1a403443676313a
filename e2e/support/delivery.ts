import type { Page } from '@playwright/test';
import { newEmail } from '../../dev/testing/accounts';
import type { Service } from '../../dev/testing/service';
import { button, choose, folderCard, giveName } from './library';
import { answer, finishSharing, tab } from './sharing';
import { signUpInBrowser } from './signIn';
import { expectUploaded, pickFiles } from './uploads';

interface Shoot {
  folder: string;
  title: string;
  files: string[] | { name: string; mimeType: string; buffer: Buffer }[];
}

/** A new photographer's way from Welcome to a published gallery, through the screens alone. */
export async function deliverShoot(page: Page, service: Service, { folder, title, files }: Shoot) {
  await page.goto(service.url);
  const words = await signUpInBrowser(page, service, newEmail());

  await tab(page, 'Library').click();
  await button(page, /^(Add|Upload)$/)
    .last()
    .click();
  await choose(page, 'New folder');
  await giveName(page, folder);
  await folderCard(page, folder).click();
  await pickFiles(page, files, 'Upload photos');
  await expectUploaded(page, files.length, 60_000 + 3000 * files.length);

  await button(page, 'More').click();
  await choose(page, 'New gallery');
  await answer(page, 'Title', title, 'Create gallery');
  await button(page, 'Publish').click();
  return { url: await finishSharing(page), words };
}

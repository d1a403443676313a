import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

type Files = Parameters<FileChooser['setFiles']>[0];

export const uploadTray = (page: Page) => page.getByRole('region', { name: 'Uploads' });

/** Presses a control that opens the system's picker, and picks these. */
export async function chooseWith(control: Locator, files: Files) {
  const choosing = control.page().waitForEvent('filechooser');
  await control.click();
  await (await choosing).setFiles(files);
}

/** Starts an upload from the open Library folder, in a narrow window or a wide one. */
export async function pickFiles(page: Page, files: Files, entry = 'Upload files') {
  await page
    .getByRole('button', { name: /^(Add|Upload)$/ })
    .last()
    .click();
  await chooseWith(page.getByRole('menuitem', { name: entry }), files);
}

export async function expectUploaded(page: Page, count: number, timeout = 60_000) {
  const words = count === 1 ? 'Uploaded 1 file' : `Uploaded ${count.toLocaleString('en')} files`;
  await expect(uploadTray(page).getByText(words)).toBeVisible({ timeout });
}

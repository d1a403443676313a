import { readFile, writeFile } from 'node:fs/promises';
import { expect, test, type Locator, type Page } from '@playwright/test';
import type { Service } from '../../dev/testing/service';

export const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name, exact: true });

export const firstPage = (within: Pick<Page, 'getByRole'>) =>
  within.getByRole('group', { name: 'Page 1', exact: true });

/** The pill and the facts under the document, on a request's screen. */
export const standing = (page: Page, text: string) =>
  page.getByRole('status').getByText(text, { exact: true });

export async function askForCode(page: Page, url: string, email: string) {
  await page.goto(url);
  await page.getByLabel('Email address').fill(email);
  await page.keyboard.press('Enter');
}

export async function openSignerLink(page: Page, { mail }: Service, url = '', email = '') {
  await askForCode(page, url, email);
  const code = page.getByLabel('6-digit code');
  await expect(code).toBeVisible();
  await code.fill(mail.codeFor(email));
}

export async function scribble(page: Page, pad: Locator) {
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 1; step <= 28; step++) {
    await page.mouse.move(
      x + 40 + step * 7 - 16 * Math.sin(step),
      y + 90 - (36 - step) * Math.cos(step),
    );
  }
  await page.mouse.up();
}

export async function typeSignature(page: Pick<Page, 'getByRole' | 'getByLabel'>, name: string) {
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('radio', { name: 'Type' }).check();
  await button(page, 'Use this signature').click();
}

export async function consentAndSign(page: Pick<Page, 'getByRole'>) {
  await page.getByRole('checkbox', { name: 'I agree to sign electronically' }).click();
  await button(page, 'Sign document').click();
}

export async function choosePdf(
  page: Page,
  name: string,
  bytes: Uint8Array,
  trigger = 'Choose a PDF',
) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, trigger).click();
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

export async function downloadBy(page: Page, trigger: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, trigger).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Collects what the app hands to the system's mail composer. */
export async function watchComposer(page: Page) {
  const mails: { to: string; subject: string; link: string }[] = [];
  await page.exposeFunction('composed', (address: string) => {
    const { pathname, searchParams } = new URL(address);
    const link = /http\S+/.exec(searchParams.get('body') ?? '')?.[0] ?? '';
    mails.push({
      to: decodeURIComponent(pathname),
      subject: searchParams.get('subject') ?? '',
      link,
    });
  });
  await page.addInitScript('window.open = (address) => void composed(address)');
  return mails;
}

/** Drags a file in from the desktop. */
export async function dropPdf(page: Page, name: string, bytes: Uint8Array) {
  const file = test.info().outputPath(name);
  await writeFile(file, bytes);
  await expect(button(page, 'Choose a PDF')).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  const data = { items: [], files: [file], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await devtools.send('Input.dispatchDragEvent', { type, x: 195, y: 200, data });
  }
}

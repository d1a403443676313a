import { expect, type BrowserContext, type Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';
import { storedKeys } from '../support/library';
import { button, consentAndSign, typeSignature } from '../support/signatures';

export const desk = (page: Page) => page.getByRole('main').frameLocator('iframe:not([inert])');

/** Waits until the browser has all that a cold start with no signal needs. */
export async function untilKept(page: Page) {
  await expect
    .poll(
      () =>
        page.evaluate(async () =>
          Boolean(await caches.match('/portal/pdf.html', { ignoreVary: true })),
        ),
      { timeout: 60_000 },
    )
    .toBe(true);
  await expect
    .poll(async () => (await storedKeys(page)).join())
    .toMatch(/rows\/[^,]*manifest.*templatePdfs/);
  await page.evaluate(() => navigator.serviceWorker.ready);
}

/** Playwright's switch does not reach a service worker's requests, so the server goes deaf too. */
export async function loseSignal(context: BrowserContext, { app }: TestServer) {
  const hangUp = (socket: { destroy(): void }) => socket.destroy();
  app.server.on('connection', hangUp).closeAllConnections();
  await context.setOffline(true);
  return async () => {
    app.server.off('connection', hangUp);
    await context.setOffline(false);
  };
}

export async function addPhoto(page: Page, jpeg: Uint8Array) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (
    await choosing
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(jpeg) });
  await expect(page.getByRole('img', { name: 'The photo' })).toBeVisible();
}

/** From a person's details to their signature, on a document with one signature field of theirs. */
export async function readAndSign(page: Page, name: string) {
  await button(page, 'Read the document').click();
  await button(desk(page), 'Signature').click();
  await expect(desk(page).getByLabel('Full name')).toHaveValue('');
  await typeSignature(desk(page), name);
  await button(desk(page), 'Sign').click();
  await consentAndSign(desk(page));
}

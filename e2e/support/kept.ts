import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';
import { button, choose } from './library';

/** Keeps the folder or gallery that is open, and waits until all of it is here. */
export async function keepOnDevice(page: Page, quality: 'Previews' | 'With originals') {
  await button(page, 'More').click();
  await choose(page, 'Keep on this device');
  await page.getByRole('radio', { name: quality }).click();
  await button(page, 'Keep on this device').click();
  await expect(button(page, /^On this device/)).toBeVisible();
}

/** Playwright's switch does not reach a service worker's requests, so the server goes deaf too. */
export async function cutOff(page: Page, server: TestServer) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  server.app.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
  await page.context().setOffline(true);
}

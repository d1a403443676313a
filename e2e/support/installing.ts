import { devices, type Page } from '@playwright/test';

export const IPHONE = { userAgent: devices['iPhone 15'].userAgent, hasTouch: true };

export const AS_SAFARI = `Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' })`;

/** Automated Chromium makes no such offer itself. It lets an installed app keep its storage. */
export const offerInstall = (page: Page) =>
  page.evaluate(() => {
    const prompt = async () => void (navigator.storage.persist = async () => true);
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });

import type { Page } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';

const WINDOWS = { wide: { width: 1280, height: 800 }, narrow: { width: 390, height: 844 } };
const SETTLE_MS = 450;

// A lazy picture that is out of sight never loads.
const picturesHaveLoaded = () =>
  [...document.images].every((image) => image.complete || image.loading === 'lazy');

/** Saves what the page shows to `screens/<name>-<window>-<scheme>.png`. It ends narrow and light. */
export async function capture(page: Page, name: string) {
  for (const [window, size] of Object.entries(WINDOWS)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.waitForFunction(picturesHaveLoaded);
      await page.screenshot({ path: repoPath(`screens/${name}-${window}-${colorScheme}.png`) });
    }
  }
}

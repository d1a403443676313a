import type { Page } from '@playwright/test';

/** Unlike `page.goBack`, it does not wait for a navigation, which the page may hold back. */
export async function pressBack(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await devtools.send('Page.getNavigationHistory');
  await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

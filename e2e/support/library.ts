import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const folderCard = (page: Page, name: string) => button(page, `${name}, folder`);

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

/** Picks an entry of the menu that is open. */
export const choose = (page: Page, name: string) =>
  page.getByRole('menu').getByText(name, { exact: true }).click();

/** Types into the dialog that is asking for a name, and confirms. */
export async function giveName(page: Page, name: string) {
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill(name);
  await field.press('Enter');
  await expect(field).toBeHidden();
}

/** The labels of the items on screen, in reading order, which a recycling list's markup is not in. */
const shownItems = (page: Page) =>
  page
    .getByRole('button')
    .and(page.locator('[data-item]'))
    .evaluateAll((cells) =>
      cells
        .map((cell) => ({ label: cell.ariaLabel, box: cell.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ label }) => label),
    );

export const expectItems = (page: Page, labels: string[]) =>
  expect.poll(() => shownItems(page)).toEqual(labels);

/** What the app has stored in this browser, by key. */
export const storedKeys = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('glassine');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const reading = opening.result.transaction('entries').objectStore('entries').getAllKeys();
    await new Promise((resolve) => reading.addEventListener('success', resolve));
    opening.result.close();
    return reading.result.map(String);
  });

export const untilIndexSaved = (page: Page, timeout?: number) =>
  expect
    .poll(async () => (await storedKeys(page)).join(), { timeout, intervals: [100] })
    .toMatch(/library\/[\w-]+\/manifest/);

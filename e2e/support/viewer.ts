import type { Locator, Page } from '@playwright/test';
import { signUp } from '../../dev/testing/accounts';
import { openWorkspace } from '../../dev/testing/library';
import { withPreviews } from '../../dev/testing/media';
import type { Service } from '../../dev/testing/service';
import { uploadFiles, type TestFile } from '../../dev/testing/uploads';
import { openApp } from './accounts';
import { expect } from './fixtures';

type Point = [x: number, y: number];

export const viewer = (page: Page) => page.getByRole('dialog', { name: 'Viewer' });
export const shownPhoto = (page: Page, name: string) => viewer(page).getByRole('img', { name });
export const shownDocument = (page: Page, name: string) =>
  viewer(page).getByTitle(name, { exact: true }).contentFrame();
export const player = (page: Page) => page.getByRole('region', { name: 'Player' });

export const untilServiceWorker = (page: Page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

/** Opens the Library of a new account that holds these files. */
export async function openLibraryOf(page: Page, service: Service, files: TestFile[]) {
  const open = await openWorkspace(await signUp(service));
  const items = await uploadFiles(open, await Promise.all(files.map(withPreviews)));
  await openApp(page, open.account, '/library');
  await untilServiceWorker(page);
  return { open, items };
}

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('It is not on screen');
  const { x, y, width, height } = box;
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
}

/** Real touch input: each finger moves in a line, and stays down until the result is called. */
export async function touch(page: Page, ...fingers: [from: Point, to: Point][]) {
  const session = await page.context().newCDPSession(page);
  const steps = 8;
  for (let step = 0; step <= steps; step++) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from[0] + ((to[0] - from[0]) * step) / steps,
      y: from[1] + ((to[1] - from[1]) * step) / steps,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const swipe = async (page: Page, ...fingers: [Point, Point][]) =>
  (await touch(page, ...fingers))();

/** Every box that the viewer's photo is cropped to from now on, however few frames are painted. */
export async function recordPhotoBoxes(page: Page) {
  const boxes = await page.evaluateHandle(() => {
    const seen: Record<'x' | 'y' | 'width' | 'height', number>[] = [];
    new MutationObserver(() => {
      const photos = [...document.querySelectorAll('[aria-label=Viewer] [role=img]')];
      const shown = photos.find((photo) => !photo.closest('[inert]'));
      const box = shown?.parentElement?.parentElement?.getBoundingClientRect();
      const { round } = Math;
      if (box)
        seen.push({
          x: round(box.x),
          y: round(box.y),
          width: round(box.width),
          height: round(box.height),
        });
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  return () => boxes.jsonValue();
}

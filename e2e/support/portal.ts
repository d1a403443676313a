import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { PDFDocument } from '@cantoo/pdf-lib';
import { saveBrand } from '@glassine/core/brand/brand';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { expect, type Locator, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import type { TestServer } from '../../dev/testing/server';
import { publishGallery } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles, type TestFile } from '../../dev/testing/uploads';

export const BRAND_NAME = 'Northlight Studio';
export const TITLE = 'Dolomites campaign';

/** A new studio's published gallery of these files. */
export async function galleryOf(
  server: TestServer,
  files: TestFile[],
  options: Partial<Parameters<typeof publishGallery>[1]> = {},
) {
  const studio = await newStudio(server);
  const itemIds = (await uploadFiles(studio, files)).map(({ id }) => id);
  return {
    studio,
    itemIds,
    ...(await publishGallery(studio, { title: TITLE, itemIds, ...options })),
  };
}

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export const zipHashes = (zip: Uint8Array) =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, sha256(bytes)]));

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const tile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const viewer = (page: Page) => page.getByRole('dialog', { name: 'Viewer' });

/** Chooses from the menu at the end of a gallery's toolbar. */
export async function fromMore(page: Page, name: string, more = 'More') {
  await button(page, more).click();
  await button(page, name).click();
}

/** The pixel widths of the pictures that have been drawn inside an element. */
export const drawnWidths = (within: Locator) =>
  within
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

export async function downloadBy(trigger: Locator) {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export const setPlan = (server: TestServer, { account }: OpenWorkspace, plan: 'free' | 'pro') =>
  server.pool.query('update users set plan = $1 where id = $2', [plan, account.userId]);

export async function giveBrand(server: TestServer, studio: OpenWorkspace) {
  const drawing = `<svg width="160" height="160" fill="none" stroke="#1a1a1a" stroke-width="7">
    <circle cx="80" cy="80" r="74"/><path d="M34 106l32-52 20 32 12-16 28 36z"/></svg>`;
  const bytes = new Uint8Array(await sharp(Buffer.from(drawing)).png().toBuffer());
  await setPlan(server, studio, 'pro');
  await saveBrand(studio.account, {
    name: BRAND_NAME,
    logo: { mimeType: 'image/png', bytes, tone: 'black' },
    contact: {
      website: 'northlight.example',
      email: 'hello@northlight.example',
      social: 'social.example/northlight',
    },
  });
}

export async function writePdf(line: string) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(line, { x: 72, y: 720 });
  pdf.addPage();
  return pdf.save();
}

/** A second of WebM, made by the browser that will play it. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const brush = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    let framesLeft = Infinity;
    recorder.onstart = () => (framesLeft = 30);
    recorder.start();
    for (let frame = 0; framesLeft-- > 0; frame++) {
      brush.fillStyle = `hsl(${200 + frame} 50% 50%)`;
      brush.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
  });
  return Uint8Array.from(bytes);
}

export async function expectAccessible(page: Page) {
  // Text that is still fading in would be measured at the wrong contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    ),
  ).toEqual([]);
}

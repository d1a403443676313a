import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { LAYOUTS, THEMES } from '@glassine/core/rules/galleryThemes';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Page } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { cameraName, drawShoot, silentWav, withPictures } from '../../dev/testing/portalFiles';
import { publishGallery, shareItems } from '../../dev/testing/sharing';
import { addFiles, newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, galleryOf, giveBrand, heading, TITLE, viewer, writePdf } from '../support/portal';

const USUAL_WINDOWS = { wide: { width: 1280, height: 800 }, narrow: { width: 390, height: 844 } };
const EXTREME_WINDOWS = { wide: { width: 1440, height: 900 }, narrow: { width: 320, height: 568 } };

/** Photographs from `SEED_PHOTOS`, spread across that folder, or drawn ones without it. */
async function photographs(count: number) {
  const folder = process.env.SEED_PHOTOS;
  if (!folder) return drawShoot(count, { size: { width: 1800, height: 1200 } });
  const names = (await readdir(folder)).filter((name) => /\.jpe?g$/i.test(name));
  const picked = Array.from({ length: count }, (_, index) => names[(index * 23) % names.length]!);
  return Promise.all(
    picked.map(async (name, index) =>
      withPictures(cameraName(index), await readFile(path.join(folder, name))),
    ),
  );
}

/** A theme is the same in light and dark, so it needs only the two widths. */
async function captureThemed(page: Page, name: string, windows = USUAL_WINDOWS) {
  for (const [window, size] of Object.entries(windows)) {
    await page.setViewportSize(size);
    await expect(page.locator('.picture:not(.typed-tile, :has(img))')).toHaveCount(0);
    await page.waitForTimeout(500);
    await page.screenshot({ path: repoPath(`screens/portal-${name}-${window}.png`) });
  }
}

test('every theme in every layout', async ({ page, server }) => {
  const { studio, itemIds, url, gallery } = await galleryOf(server, await photographs(14));
  await giveBrand(server, studio);
  await page.goto(url);
  for (const [theme, { name }] of THEMES.entries()) {
    for (const layout of LAYOUTS) {
      await restyleGallery(studio, gallery.id, { theme, layout, coverFileId: itemIds[6 + theme] });
      await page.reload();
      await expect(heading(page, TITLE)).toBeVisible();
      await captureThemed(page, `theme-${name}-${layout}`);
    }
  }
});

test('a gallery with sections, its lightbox and its downloads', async ({ page, server }) => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Wedding');
  const photos = await photographs(21);
  for (const name of ['Arrivals', 'Ceremony', 'Dinner and dancing']) {
    await uploadFiles(studio, photos.splice(0, 7), (await createFolder(studio, shoot.id, name)).id);
  }
  const { url } = await publishGallery(studio, {
    title: 'Amara & Tom',
    note: 'Thank you for having us. Take your time, and heart the ones that you would like in the album.',
    itemIds: [shoot.id],
    link: { expiresAt: Date.now() + 30 * DAY },
  });

  await page.goto(url);
  await expect(heading(page, 'Amara & Tom')).toBeVisible();
  await captureThemed(page, 'gallery');
  await button(page, 'Ceremony').click();
  await captureThemed(page, 'gallery-section');
  await button(page, `Open ${cameraName(8)}`).click();
  await expect(button(viewer(page), 'Zoom in')).toBeVisible();
  await captureThemed(page, 'lightbox');
  await button(viewer(page), /comments/i).click();
  await captureThemed(page, 'lightbox-comments');
  await page.goBack();
  await button(page, 'Download').click();
  await expect(button(page, 'Download ZIP')).toBeEnabled();
  await captureThemed(page, 'download');
  await button(page, 'Download ZIP').click();
  await expect(heading(page, 'Download complete')).toBeVisible();
  await captureThemed(page, 'download-complete');
});

test('a folder and single files', async ({ page, server }) => {
  const studio = await newStudio(server);
  await giveBrand(server, studio);
  const top = await createFolder(studio, null, 'Spring lookbook');
  await createFolder(studio, top.id, 'Retouched');
  const papers = await createFolder(studio, top.id, 'Paperwork');
  const [photo] = await uploadFiles(studio, await photographs(12), top.id);
  const mark =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><path d="M1 7l3-6 3 6z"/></svg>';
  const [pdf, audio] = await uploadFiles(
    studio,
    [
      { name: 'Licence.pdf', bytes: await writePdf('Licence to use the photographs') },
      { name: 'Soundtrack.wav', bytes: silentWav(90) },
      { name: 'Mark.svg', bytes: Buffer.from(mark) },
      { name: 'Cover layout.psd', bytes: Buffer.alloc(2_400_000) },
    ],
    papers.id,
  );

  await page.goto((await shareItems(studio, [top.id], { expiresAt: Date.now() + 7 * DAY })).url);
  await expect(heading(page, 'Spring lookbook')).toBeVisible();
  await capture(page, 'portal-folder');
  await button(page, /Retouched/).click();
  await expect(heading(page, 'This folder is empty')).toBeVisible();
  await capture(page, 'portal-folder-empty');
  await page.goBack();
  await button(page, /Paperwork/).click();
  await expect(heading(page, 'Paperwork')).toBeVisible();
  await capture(page, 'portal-folder-list');
  await button(page, 'Open Licence.pdf').click();
  await expect(page.getByText('Licence to use')).toBeAttached();
  await captureThemed(page, 'lightbox-pdf');

  for (const [kind, file] of Object.entries({ photo, pdf, audio })) {
    await page.goto((await shareItems(studio, [file!.id])).url);
    await expect(button(page, 'Download')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(page, `portal-file-${kind}`);
  }
});

test('the longest names in the smallest window', async ({ page, server }) => {
  const long = 'The wedding of Amara Okonkwo-Fitzgerald and Tom at Lago di Braies, '.repeat(4);
  const photos = (await photographs(3)).map((photo, index) => ({
    ...photo,
    name: `${index} ${long.slice(0, 249)}.jpg`,
  }));
  const title = long.slice(0, 110);
  const { studio, itemIds, url } = await galleryOf(server, photos, { title, layout: 'list' });
  await giveBrand(server, studio);

  await page.goto(url);
  await expect(heading(page, title)).toBeVisible();
  await captureThemed(page, 'long-gallery', EXTREME_WINDOWS);
  await button(page, 'Slideshow').click();
  await button(page, 'Pause slideshow').click();
  await captureThemed(page, 'long-lightbox', EXTREME_WINDOWS);
  for (const [name, ids] of Object.entries({ files: itemIds, file: itemIds.slice(0, 1) })) {
    await page.goto((await shareItems(studio, ids)).url);
    await expect(button(page, 'Download')).toBeVisible();
    await captureThemed(page, `long-${name}`, EXTREME_WINDOWS);
  }
});

test('gates and closed links', async ({ page, server }) => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['Notes.txt']);
  const gates = {
    passcode: 'lago di braies',
    recipients: ['amara@example.com'],
    expiresAt: Date.now() + DAY,
  };
  const { url } = await shareItems(studio, [file.id], gates);
  const revoked = await shareItems(studio, [file.id]);
  await studio.account.api.call(revokeLink, { params: { id: revoked.linkId } });

  async function shows(title: string, name: string) {
    await expect(page.getByText(title, { exact: true })).toBeVisible();
    await capture(page, `portal-${name}`);
  }

  await page.goto(url.slice(0, -8));
  await shows('This link is incomplete', 'incomplete');
  await page.goto(revoked.url);
  await shows('This link has been turned off', 'revoked');
  await page.goto(url);
  await shows('Enter the passcode', 'passcode');
  await page.getByLabel('Passcode').fill(gates.passcode);
  await button(page, 'Open').click();
  await shows('Confirm your email', 'email');
  await page.getByLabel('Email address').fill('amara@example.com');
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill('4071');
  await shows('Send a new code', 'code');
  server.clock.advance(2 * DAY);
  await page.reload();
  await shows('This link has expired', 'expired');
});

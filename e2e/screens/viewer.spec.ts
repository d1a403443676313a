import { PDFDocument } from '@cantoo/pdf-lib';
import { LOGO } from '../../dev/seed/media';
import { drawnPhotos } from '../../dev/seed/pictures/drawnPhotos';
import { makeFilm } from '../../dev/testing/film';
import { synthesiseTune } from '../../dev/testing/media';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { openLibraryOf, player, viewer } from '../support/viewer';

test('the viewer, the player and a download', async ({ page, server }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Call sheet', { x: 72, y: 740 });
  await openLibraryOf(page, server, [
    ...(await drawnPhotos('mountainsDayOne')),
    { name: 'Layout.indd', bytes: new Uint8Array(5_000_000) },
    { name: 'Logo.svg', bytes: Buffer.from(LOGO) },
    { name: 'Making of.webm', bytes: await makeFilm(95) },
    { name: 'Schedule.pdf', bytes: await pdf.save() },
    { name: 'Slideshow theme.wav', bytes: synthesiseTune(60) },
  ]);

  await button(page, 'Slideshow theme.wav').click();
  await expect(button(page, 'Making of.webm')).toContainText('1:35');
  await capture(page, 'player');
  await player(page).getByRole('button', { name: 'Close player' }).click();

  for (const [name, screen] of [
    ['Logo.svg', 'svg'],
    ['Making of.webm', 'video'],
    ['Schedule.pdf', 'pdf'],
  ] as const) {
    await button(page, name).click();
    await expect(viewer(page).locator('iframe, video, canvas').last()).toBeVisible();
    await capture(page, `viewer-${screen}`);
    await page.keyboard.press('Escape');
    await expect(viewer(page)).toBeHidden();
  }

  await button(page, 'IMG_2041.jpg').click();
  await capture(page, 'viewer-photo');
  await viewer(page).getByRole('button', { name: 'Info' }).click();
  await capture(page, 'viewer-info');
  await page.getByRole('dialog', { name: 'Info' }).getByRole('button', { name: 'Close' }).click();
  await viewer(page).getByRole('button', { name: 'Close viewer' }).click();

  await page.route(
    '**/original',
    (route) => route.request().headers().range?.startsWith('bytes=0-') && route.continue(),
  );
  await button(page, 'Layout.indd').click();
  await viewer(page).getByRole('button', { name: 'Download' }).first().click();
  await capture(page, 'viewer-download');
});

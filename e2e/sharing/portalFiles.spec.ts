import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { drawShoot, silentWav } from '../../dev/testing/portalFiles';
import { shareItems } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { expect, test } from '../support/fixtures';
import {
  button,
  downloadBy,
  drawnWidths,
  expectAccessible,
  heading,
  recordVideo,
  sha256,
  tile,
  viewer,
  writePdf,
  zipHashes,
} from '../support/portal';

const note = (name: string) => ({ name, bytes: Buffer.from(`Inside ${name}`) });

test('a shared folder can be browsed, stays live, and downloads with its tree', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const top = await createFolder(studio, null, 'Lookbook');
  const inner = await createFolder(studio, top.id, 'Día 2');
  const [brief, credits, late] = [note('Brief.txt'), note('Who: 写真?.txt'), note('Late.txt')];
  const [leaving] = await uploadFiles(studio, [brief], top.id);
  await uploadFiles(studio, [credits], inner.id);

  await page.goto((await shareItems(studio, [top.id])).url);
  await button(page, /Día 2/).click();
  await expect(tile(page, credits.name)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(heading(page, 'Día 2')).toBeVisible();
  await page.goBack();
  await expect(tile(page, brief.name)).toBeVisible();
  await page.goForward();
  await button(page, 'Lookbook').click();

  await uploadFiles(studio, [late], top.id);
  await moveItems(studio, [leaving!.id], null);
  await expect(tile(page, late.name)).toBeVisible();
  await expect(tile(page, brief.name)).toBeHidden();

  await button(page, 'Download').click();
  const zip = await downloadBy(button(page, 'Download ZIP'));
  expect(zip.name).toBe('Lookbook.zip');
  expect(zipHashes(zip.bytes)).toEqual({
    'Día 2/Who_ 写真_.txt': sha256(credits.bytes),
    'Late.txt': sha256(late.bytes),
  });
});

test('video, audio, PDF and SVG open, and neither SVG nor HTML runs', async ({ page, server }) => {
  const script = `<script>localStorage.setItem('ran', 'yes')</script>`;
  const studio = await newStudio(server);
  const files = await uploadFiles(studio, [
    { name: '1.webm', bytes: await recordVideo(page) },
    { name: '2.wav', bytes: silentWav(300) },
    { name: '3.pdf', bytes: await writePdf('Licence to use the photographs') },
    {
      name: '4.svg',
      bytes: Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80">${script}</svg>`,
      ),
    },
    { name: '5.html', bytes: Buffer.from(`<h1>Rendered</h1>${script}`) },
  ]);
  const playedTo = (name: string) =>
    expect.poll(() =>
      viewer(page)
        .getByLabel(name)
        .evaluate((media: HTMLMediaElement) => media.currentTime),
    );

  await page.goto(
    (
      await shareItems(
        studio,
        files.map(({ id }) => id),
      )
    ).url,
  );
  await button(page, 'Open 1.webm').click();
  await viewer(page)
    .getByLabel('1.webm')
    .evaluate((video: HTMLVideoElement) => video.play());
  await playedTo('1.webm').toBeGreaterThan(0);

  await button(page, 'Next').click();
  await expect(viewer(page).getByText('5:00')).toBeVisible();
  await page.getByRole('slider', { name: 'Position' }).fill('280');
  await button(page, 'Play').click();
  await playedTo('2.wav').toBeGreaterThan(280);
  await button(page, 'Pause').click();
  await expectAccessible(page);

  await button(page, 'Next').click();
  await expect(viewer(page).getByText('Licence to use the photographs')).toBeAttached();
  await expect(page.locator('video, audio')).toHaveCount(0);

  await button(page, 'Next').click();
  await expect.poll(() => drawnWidths(viewer(page))).toEqual([120]);
  await button(page, 'Next').click();
  await expect(heading(page, 'No preview for this file')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull();
});

test('with downloads off a photo can be seen and zoomed, and its original is never asked for', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const [photo] = await uploadFiles(studio, await drawShoot(1));
  const asked: string[] = [];
  page.context().on('request', (request) => asked.push(request.url()));

  await page.goto((await shareItems(studio, [photo!.id], { allowDownload: false })).url);
  await expect(heading(page, photo!.name)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Open ${photo!.name}`).click();
  await button(page, 'Zoom in').click();
  await expect(button(page, 'Zoom out')).toBeVisible();
  await expect.poll(() => drawnWidths(viewer(page))).toContain(900);
  await expect(button(page, /Download/)).toHaveCount(0);
  expect(asked.filter((address) => address.endsWith('/original'))).toEqual([]);
});

import { isFile } from '@glassine/core/library/item';
import sharp from 'sharp';
import { makeFilm } from '../../dev/testing/film';
import { shareItems } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { readBack } from '../../dev/testing/uploads';
import { expect, test } from '../support/fixtures';
import { expectFaithful } from '../support/previews';
import { expectUploaded, pickFiles } from '../support/uploads';
import { openLibraryOf } from '../support/viewer';

/** Four strong colours, so that a wrong turn or a dropped profile shows. */
const corners = (width: number, height: number) =>
  sharp(Uint8Array.of(220, 40, 30, 30, 190, 70, 40, 70, 210, 240, 200, 40), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill' });

const small = () => corners(300, 200);
/** Wide enough to be halved as it is decoded, and no whole number of JPEG blocks. */
const large = () => corners(4301, 1003);

const FORMATS = {
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6, 7, 8].flatMap((orientation) =>
      Object.entries({ small, large }).map(([size, draw]) => [
        `${size} ${orientation}.jpg`,
        draw().withMetadata({ orientation }).withIccProfile('p3').jpeg(),
      ]),
    ),
  ),
  'progressive.jpg': large().jpeg({ progressive: true }),
  'grey.jpg': large().toColourspace('b-w').jpeg(),
  'alpha.png': small().ensureAlpha(0.5).png(),
  'web.webp': small().webp(),
  'web.avif': small().avif({ effort: 0 }),
  'web.gif': small().gif({ effort: 1 }),
  'turned.tif': small()
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .tiff({ compression: 'lzw' }),
  '16 bit.tif': small().toColourspace('rgb16').tiff({ compression: 'deflate' }),
  'grey.tif': small().toColourspace('grey16').tiff({ compression: 'none' }),
  'print.tif': small().withIccProfile('cmyk').toColourspace('cmyk').tiff({ compression: 'lzw' }),
};

test('each format and orientation gets upright pictures in true colour', async ({
  page,
  server,
}) => {
  const files = await Promise.all(
    Object.entries(FORMATS).map(async ([name, picture]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: await picture.toBuffer(),
    })),
  );
  const { open } = await openLibraryOf(page, server, []);
  await pickFiles(page, files);
  await expectUploaded(page, files.length);
  const uploaded = (await open.sync()).children(null).filter(isFile);

  for (const { name, buffer } of files) {
    const item = uploaded.find((candidate) => candidate.name === name)!;
    expect.soft(item.record, name).toMatchObject((await sharp(buffer).metadata()).autoOrient);
    await expectFaithful(open.account, item, buffer);
  }
});

test('a video’s frame is waited for, and an empty one is never stored', async ({
  page,
  server,
}) => {
  // As WebKit may: the first tries draw nothing. For the longer film, none ever draws anything.
  await page.addInitScript(() => {
    const { drawImage } = OffscreenCanvasRenderingContext2D.prototype;
    let tries = 0;
    OffscreenCanvasRenderingContext2D.prototype.drawImage = function (source, ...place) {
      const isEmpty = source instanceof HTMLVideoElement && (source.duration > 5 || ++tries < 3);
      if (!isEmpty) drawImage.call(this, source, ...place);
    };
  });
  const { open } = await openLibraryOf(page, server, []);
  await pickFiles(page, [
    { name: 'Late.webm', mimeType: 'video/webm', buffer: await makeFilm(4) },
    { name: 'Never.webm', mimeType: 'video/webm', buffer: await makeFilm(8) },
  ]);
  await expectUploaded(page, 2);

  const files = (await open.sync()).children(null);
  const previewOf = (name: string) =>
    readBack(
      open,
      files.find((file) => file.name === name)!,
      'preview',
    );
  expect((await sharp(await previewOf('Late.webm')).stats()).entropy).toBeGreaterThan(3);
  await expect(previewOf('Never.webm')).rejects.toMatchObject({ code: 'not_found' });
});

test('a thumbnail that cannot be drawn gives way to the file’s type, for owner and client', async ({
  page,
  server,
}) => {
  const { open } = await openLibraryOf(page, server, []);
  const files = await addFiles(open, ['Damaged.jpg', 'Damaged.png']);
  await expect(page.getByText('JPG', { exact: true })).toBeVisible();

  const { url } = await shareItems(
    open,
    files.map(({ id }) => id),
  );
  await page.goto(url);
  await expect(page.locator('.tile').getByText('JPG', { exact: true })).toBeVisible();
});

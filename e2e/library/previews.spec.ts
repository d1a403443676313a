import { isFile } from '@glassine/core/library/item';
import { marksOf } from '@glassine/core/library/photoMarks';
import { listItems } from '@glassine/core/visitors/sharedItems';
import encodeJpegXl from '@jsquash/jxl/encode';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { firstDateIn } from '../../dev/testing/downloads';
import { makeFilm } from '../../dev/testing/film';
import { shareItems, visit } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import {
  CATALOGUE_XMP,
  CREDITS,
  MARKS,
  corners,
  inJpegXlContainer,
  photoshopFile,
  tagged,
} from '../../dev/testing/taggedFiles';
import { readBack } from '../../dev/testing/uploads';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { button, downloadBy } from '../support/portal';
import { expectFaithful } from '../support/previews';
import { expectUploaded, pickFiles } from '../support/uploads';
import { openLibraryOf } from '../support/viewer';

const small = () => corners(300, 200);
/** Wide enough to be halved as it is decoded, and no whole number of JPEG blocks. */
const large = () => corners(4301, 1003);

/** With its first two tags out of order, about which sharp warns. */
async function untidyTiff() {
  const tiff = await small().tiff({ compression: 'none' }).toBuffer();
  const at = tiff.readUInt32LE(4) + 2;
  Buffer.concat([tiff.subarray(at + 12, at + 24), tiff.subarray(at, at + 12)]).copy(tiff, at);
  await expect(sharp(tiff).toBuffer()).rejects.toThrow();
  return tiff;
}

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
  ...Object.fromEntries(
    ['webp', 'png', 'avif'].flatMap((format) =>
      [3, 6, 7].map((orientation) => [
        `turned ${orientation}.${format}`,
        small()
          .withMetadata({ orientation })
          .toFormat(format, { effort: format === 'png' ? undefined : 0 }),
      ]),
    ),
  ),
  'web.avif': small().avif({ effort: 0 }),
  'web.gif': small().gif({ effort: 1 }),
  'turned.tif': small()
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .tiff({ compression: 'lzw' }),
  '16 bit.tif': small().toColourspace('rgb16').tiff({ compression: 'deflate' }),
  'untidy.tif': { toBuffer: untidyTiff },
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
    const { autoOrient } = await sharp(buffer, { failOn: 'error' }).metadata();
    expect.soft(item.record, name).toMatchObject(autoOrient);
    await expectFaithful(open.account, item, buffer);
  }
});

test('a catalogue’s exports get pictures, and a client their credits but none of their marks', async ({
  page,
  server,
}) => {
  const data = await small().ensureAlpha().raw().toBuffer();
  const codestream = Buffer.from(
    await encodeJpegXl({ data, width: 300, height: 200 }, { quality: 95 }),
  );
  const logo =
    '<svg width="300" height="200"><circle cx="150" cy="100" r="60" fill="white"/></svg>';
  const exported = {
    'a.jpg': await tagged().jpeg().toBuffer(),
    'b.png': await tagged().png().toBuffer(),
    'c.psd': await photoshopFile(small()),
    'd.psd': await photoshopFile(small(), 16),
    'e.jxl': await inJpegXlContainer(codestream),
  };
  const files = Object.entries({
    ...exported,
    'f.jxl': codestream,
    'f.xmp': Buffer.from(CATALOGUE_XMP),
    'logo.png': await sharp(Buffer.from(logo)).png().toBuffer(),
    'panorama.jpg': await corners(12_000, 1500).jpeg().toBuffer(),
  }).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/octet-stream' }));
  const { open } = await openLibraryOf(page, server, []);
  await pickFiles(page, files);
  await expectUploaded(page, files.length);
  const library = await open.sync();
  const item = (name: string) => library.children(null).find((one) => one.name === name)!;

  for (const [name, buffer] of Object.entries({ ...exported, 'f.jxl': codestream })) {
    expect.soft(marksOf(library, item(name)), name).toEqual(MARKS);
    await expectFaithful(open.account, item(name), buffer, await small().png().toBuffer());
  }
  const previewOf = async (name: string) => sharp(await readBack(open, item(name), 'preview'));
  expect(await (await previewOf('panorama.jpg')).metadata()).toMatchObject({
    width: 4730,
    height: 591,
  });
  const greys = await (await previewOf('logo.png')).greyscale().raw().toBuffer();
  expect(greys[100 * 300 + 150] - greys[0]).toBeGreaterThan(200);

  const { url } = await shareItems(
    open,
    library.children(null).map(({ id }) => id),
  );
  await page.goto(url);
  await page
    .getByRole('button', { name: /^Download/ })
    .first()
    .click();
  await page.getByRole('radio', { name: /Web size/ }).check();
  const { bytes: zip } = await downloadBy(button(page, 'Download ZIP'));
  expect(firstDateIn(zip)).toBe('2026 6 13 12 0 6');
  expect(String((await sharp(unzipSync(zip)['e.jpg']).metadata()).xmp)).toContain(CREDITS.creator);

  const { items } = await listItems(await visit(server, url));
  expect(items[0]).toMatchObject({ credits: CREDITS, modifiedAt: expect.any(Number) });
  const studioOnly = [...MARKS.keywords, MARKS.caption, '083021000417'];
  expect(studioOnly.filter((text) => `${zip}${JSON.stringify(items)}`.includes(text))).toEqual([]);
  await expectNoLeak(server, [...studioOnly, ...Object.values(CREDITS)]);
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

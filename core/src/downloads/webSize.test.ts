import ExifReader from 'exifreader';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serveFile } from '../../../dev/testing/downloads';
import { sharpPreviews } from '../../../dev/testing/pictures';
import { CREDITS, tagged } from '../../../dev/testing/taggedFiles';
import { sourceFromBytes } from '../uploads/picking/source';
import { readWhole } from './streams';
import { webSizeOf } from './webSize';

const make = (bytes) => sharpPreviews.make(sourceFromBytes('a.jpg', '', new Uint8Array(bytes)));
const { facts, pictures } = await make(await tagged().jpeg().toBuffer());
const web = webSizeOf(facts, (await serveFile(Buffer.from(pictures!.preview))).file);
const bytes = Buffer.from(await readWhole(web));

test('web size has the credits and the capture time, and nothing else of the original’s', async () => {
  const { exif, gps } = ExifReader.load(bytes, { expanded: true });
  const { 'Exif IFD Pointer': _, ...tags } = exif!;
  expect(Object.entries(tags).map(([name, tag]) => `${name} ${tag.description}`)).toEqual([
    `Artist ${CREDITS.creator}`,
    `Copyright ${CREDITS.copyright}`,
    'DateTimeOriginal 2026:06:13 12:00:06',
    'OffsetTimeOriginal +02:00',
    'SubSecTimeOriginal 25',
  ]);
  expect((await make(bytes)).facts).toMatchObject({ credits: CREDITS, marks: undefined });
  expect([gps, bytes.includes('083021000417')]).toEqual([undefined, false]);
  const pixels = (jpeg) => sharp(jpeg).raw().toBuffer();
  expect((await pixels(bytes)).equals(await pixels(pictures!.preview))).toBe(true);
});

test('any range of it is that range of the whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(1500), fc.nat(web.size), async (start, length) => {
      const end = Math.min(web.size, start + 1 + length);
      expect(bytes.subarray(start, end).equals(await web.read({ start, end }))).toBe(true);
    }),
    { seed: 3 },
  );
});

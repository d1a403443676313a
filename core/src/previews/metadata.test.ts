import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharpPreviews } from '../../../dev/testing/pictures';
import { primitives } from '../../../dev/testing/primitives';
import {
  CATALOGUE_XMP,
  CREDITS,
  MARKS,
  corners,
  inJpegXlContainer,
  jpegWithIptc,
  movieAt,
  photoshopFile,
  tagged,
  xmpList,
  xmpOf,
} from '../../../dev/testing/taggedFiles';
import { recordBytes } from '../api/contracts/fields';
import { studioRecord } from '../crypto/itemKeys';
import { newKey } from '../crypto/random';
import { sourceFromBytes } from '../uploads/picking/source';
import { readVideoMetadata } from './videoMetadata';

const sourceOf = (name: string, ...parts) =>
  sourceFromBytes(name, '', new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part)))));
const read = async (name: string, ...parts) =>
  (await sharpPreviews.make(sourceOf(name, ...parts))).facts;
const marksIn = async (...xmp: [string, ...string[]]) => (await read('a.XMP', xmpOf(...xmp))).marks;

test.each([
  ['a.jpg', () => tagged().jpeg().toBuffer()],
  ['a.png', () => tagged().png().toBuffer()],
  ['a.webp', () => tagged().webp().toBuffer()],
  ['a.avif', () => tagged().avif({ effort: 0 }).toBuffer()],
  ['a.psd', () => photoshopFile(corners())],
  ['a.jxl', () => inJpegXlContainer(Uint8Array.of(0xff, 0x0a))],
])('%s gives its time, its credits and the photographer’s marks', async (name, make) => {
  expect(await read(name, await make())).toMatchObject({
    capturedAt: '2026-06-13T12:00:06.25+02:00',
    camera: { model: 'Canon EOS R5', serial: '083021000417' },
    credits: CREDITS,
    marks: MARKS,
  });
});

test('marks are found in a TIFF, a CR3, at the end of a DNG, and in a sidecar', async () => {
  const xmp = Buffer.from(CATALOGUE_XMP);
  const dng = Buffer.alloc(3_000_000);
  dng.write('4d4d002a00000008000102bc0001', 'hex');
  dng.writeUInt32BE(xmp.length, 14);
  dng.writeUInt32BE(dng.length, 18);
  for (const [name, ...parts] of [
    ['a.tif', await tagged().tiff().toBuffer()],
    ['a.cr3', '\0\0\0\x18ftypcrx \0\0\0\0uuid', xmp],
    ['a.dng', dng, xmp],
    ['a.xmp', '\ufeff<?xml version="1.0"?>\n', xmp],
  ]) {
    expect((await read(name, ...parts)).marks, name).toEqual(MARKS);
  }
  expect(await read('a.xmp', xmp)).toEqual({ marks: MARKS, factsVersion: 1 });
});

test('without XMP, IPTC and then EXIF speak', async () => {
  const iptc = await jpegWithIptc([
    ...MARKS.keywords.map((word) => [25, word]),
    [120, MARKS.caption],
    [80, CREDITS.creator],
    [116, CREDITS.copyright],
    [110, CREDITS.credit],
  ]);
  const { keywords, caption } = MARKS;
  expect(await read('a.jpg', iptc)).toMatchObject({
    credits: CREDITS,
    marks: { keywords, caption },
  });

  const exif = corners().withExif({ IFD0: { Artist: 'Ana Ruiz', Copyright: 'Ana Ruiz 2027' } });
  expect((await read('a.jpg', await exif.jpeg().toBuffer())).credits).toEqual({
    creator: 'Ana Ruiz',
    copyright: 'Ana Ruiz 2027',
  });
});

test.each([
  ['xmp:Rating="0" xmp:Label=""', undefined],
  ['xmp:Rating="-1"', { stars: -1 }],
  ['xmp:Rating="3" xmpDM:pick="-1"', { stars: -1 }],
  ['xmp:Rating="3.0" MicrosoftPhoto:Rating="50"', { stars: 3 }],
  ['xmp:Label="Grün"', { label: 'green' }],
  ['xmp:Label="パープル"', { label: 'purple' }],
  ['xmp:Label="To print" photoshop:LabelColor="blue"', { label: 'blue' }],
  ['xmp:Label="To print"', { label: 'To print' }],
])('%s', async (attributes, marks) => {
  expect(await marksIn(attributes)).toEqual(marks);
});

test.each([
  ['a.jpg', 'crs:RawFileName="B_1.NEF" xmpMM:PreservedFileName="DSC_1.NEF"', { name: 'B_1.NEF' }],
  ['a.jpg', 'xmpMM:PreservedFileName="D:\\Card\\DSC_1.NEF"', { name: 'DSC_1.NEF', isFormer: true }],
  ['a.jpg', 'crs:RawFileName="0041"', { name: '0041' }],
  ['a.jpg', `crs:RawFileName="${'婚'.repeat(67)}"`, undefined],
  ['a.dng', 'crs:RawFileName="DSC_1.NEF"', undefined],
])('what %s was exported from, with %s', async (name, attributes, source) => {
  const jpeg = await corners().withXmp(xmpOf(attributes)).jpeg().toBuffer();
  const { facts } = await sharpPreviews.metadata(sourceOf(name, jpeg));
  expect(facts.exportedFrom).toEqual(source);
});

test('marks written as elements, as Capture One does, read the same', async () => {
  const elements = ['<xmp:Rating>5</xmp:Rating>', '<xmp:Label>Pink</xmp:Label>'];
  const keywords = xmpList('dc:subject', 'Bag', ['Paris, France', ' Zoe\u0308 ', 'Zoë']);
  expect(await marksIn('', ...elements, keywords)).toEqual({
    stars: 5,
    label: 'pink',
    keywords: ['Paris, France', 'Zoë'],
  });
});

test('a thousand keywords and an essay still fit a record', async () => {
  const words = Array.from({ length: 1000 }, (_, index) => `結婚式 ${index}`);
  const marks = await marksIn(
    `xmp:Label="${'婚'.repeat(300)}"`,
    xmpList('dc:subject', 'Bag', words),
    xmpList('dc:description', 'Alt', ['📷"'.repeat(3000)]),
  );
  expect(marks.keywords.slice(0, 100)).toEqual(words.slice(0, 100));
  expect(marks.caption).toMatch(/^(📷"?){90,}$/u);
  const [name, detail] = ['📷'.repeat(255), '婚'.repeat(90)];
  const camera = { model: detail, serial: detail, lens: detail, iso: 100, aperture: 1 / 3 };
  const record = {
    marks,
    camera,
    originalName: name,
    cameraName: name,
    exportedFrom: { name: '婚'.repeat(66), isFormer: true },
    contentHash: 'a'.repeat(64),
  };
  recordBytes.parse(await studioRecord.seal(primitives, newKey(primitives), 'id', record));
});

test('a video gives its time, even on a device that cannot play it', async () => {
  const apple = { make: 'Apple', model: 'iPhone 15', creationdate: '2026-06-13T12:05:00+0200' };
  const webm = Buffer.from('1a45dfa3004461880b26e0e2e8d8f800ec00', 'hex');
  webm.writeBigUInt64BE(BigInt(Date.UTC(2026, 5, 13, 10, 5) - Date.UTC(2001, 0)) * 1_000_000n, 8);
  for (const [name, bytes] of [
    ['a.mp4', movieAt('2026-06-13T10:05:00Z')],
    ['a.webm', webm],
  ]) {
    expect((await read(name, bytes)).capturedAt).toBe('2026-06-13T10:05:00Z');
  }
  expect(await read('a.mov', movieAt('2026-09-01T08:00:00Z', apple))).toMatchObject({
    capturedAt: '2026-06-13T12:05:00+02:00',
    camera: { model: 'Apple iPhone 15' },
  });
  expect(await read('a.mp4', movieAt('1904-01-01T00:00:00Z'))).toEqual({ factsVersion: 1 });
});

test('a damaged video is read without an error', async () => {
  const movie = movieAt('2026-06-13T10:05:00Z', { make: 'Apple' });
  const damage = fc.array(fc.tuple(fc.nat(230), fc.constantFrom(0, 1, 7, 9, 255)), {
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(damage, fc.nat(230), async (changes, cut) => {
      const bytes = Buffer.from(movie);
      for (const [back, value] of changes) bytes[bytes.length - 1 - back] = value;
      const facts = await readVideoMetadata(
        sourceOf('a.mp4', bytes.subarray(0, bytes.length - cut)),
      );
      expect(facts.factsVersion).toBe(1);
    }),
    { seed: 7, numRuns: 300 },
  );
});

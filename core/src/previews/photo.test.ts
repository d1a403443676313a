import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPhoto, sharpPreviews } from '../../../dev/testing/pictures';
import { primitives } from '../../../dev/testing/primitives';
import { corners } from '../../../dev/testing/taggedFiles';
import { itemRecord } from '../crypto/itemKeys';
import { newKey } from '../crypto/random';
import { sourceFromBytes } from '../uploads/picking/source';
import { backdropFor } from './backdrop';
import { PREVIEW, THUMBNAIL, pictureSize } from './sizes';

const make = (name: string, ...parts: (Uint8Array | string)[]) =>
  sharpPreviews.make(
    sourceFromBytes(
      name,
      '',
      new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part)))),
    ),
  );

const sideways = await drawPhoto(3, { width: 300, height: 200 }, { orientation: 6 });
const tiffBlock = (await sharp(sideways).metadata()).exif!.subarray('Exif\0\0'.length);
const bare = (width: number) => sharp(sideways).resize(width).jpeg().toBuffer();

test('a photo gives its upright size and camera details, and pictures without EXIF', async () => {
  const { facts, pictures } = await make('a.jpg', sideways);
  expect(facts).toEqual({
    width: 200,
    height: 300,
    capturedAt: '2027-01-04T09:03:00',
    camera: {
      model: 'Canon EOS R5',
      lens: 'RF50mm F1.2 L USM',
      focalLengthMm: 50,
      aperture: 2.8,
      exposureSeconds: 0.004,
      iso: 200,
    },
    blurhash: expect.any(String),
    factsVersion: 1,
  });
  expect((await sharp(pictures!.preview).metadata()).exif).toBeUndefined();
});

test.each([
  ['a.nef', [tiffBlock]],
  ['a.orf', [tiffBlock.subarray(0, 2), 'RO', tiffBlock.subarray(4)]],
  ['a.cr3', ['\0\0\0\x18ftypcrx \0\0\0\0CMT1', tiffBlock]],
  ['a.raf', ['FUJIFILMCCD-RAW ', sideways]],
])('%s is shown upright through its largest embedded JPEG', async (name, header) => {
  const sensorData = Buffer.from('ffd8ffc3000b0e1000180001011100ffda0008010100010000', 'hex');
  const start = Buffer.concat(
    [...header, await bare(90), sensorData].map((part) => Buffer.from(part)),
  );
  const upToWindowEdge = new Uint8Array(2 ** 20 - 1 - start.length);
  const { facts, pictures } = await make(
    name,
    start,
    upToWindowEdge,
    await bare(600),
    await bare(150),
  );
  expect(facts).toMatchObject({ width: 400, height: 600, capturedAt: '2027-01-04T09:03:00' });
  expect(await sharp(pictures!.preview).metadata()).toMatchObject({ width: 400, height: 600 });
});

test('a RAW file with no JPEG keeps its details', async () => {
  expect(await make('a.dng', tiffBlock)).toMatchObject({
    facts: { camera: { iso: 200 } },
    pictures: null,
  });
});

test('a clock that was never set gives no capture time', async () => {
  const photo = await drawPhoto(
    1,
    { width: 30, height: 20 },
    { capturedAt: '0000:00:00 00:00:00' },
  );
  expect((await make('a.jpg', photo)).facts.capturedAt).toBeUndefined();
});

test('damaged EXIF still gives a record that can be sealed', async () => {
  const damage = fc.array(fc.tuple(fc.nat(tiffBlock.length - 1), fc.nat(255)), {
    minLength: 8,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(damage, async (changes) => {
      const bytes = new Uint8Array(tiffBlock);
      for (const [at, value] of changes) bytes[at] = value;
      const { facts } = await make('a.nef', bytes);
      await itemRecord.seal(primitives, newKey(primitives), 'id', { name: 'a', ...facts });
    }),
    { seed: 7, numRuns: 200 },
  );
});

test.each([
  [12_000, 1500, '4730x591', '2560x320'],
  [1500, 12_000, '591x4730', '320x2560'],
  [6000, 4000, '2048x1365', '640x427'],
  [3840, 2160, '2048x1152', '640x360'],
  [3000, 300, '3000x300', '2560x256'],
  [60_000, 1000, '8192x137', '2560x43'],
])('%i × %i gets a preview of %s and a thumbnail of %s', (width, height, ...expected) => {
  const sizes = [PREVIEW, THUMBNAIL].map((spec) => pictureSize({ width, height }, spec));
  expect(sizes.map((size) => `${size.width}x${size.height}`)).toEqual(expected);
});

test.each([
  ['a black logo', '<circle cx="50" cy="50" r="30"/>', 255],
  ['a white logo', '<circle cx="50" cy="50" r="30" fill="white"/>', 40],
  ['a white dress', '<path d="M2 2h96v96H2z" fill="ivory"/><circle cx="50" cy="50" r="40"/>', 40],
  [
    'an outlined one',
    '<circle cx="50" cy="50" r="30" fill="white" stroke="black" stroke-width="4"/>',
    255,
  ],
  [
    'one in both inks',
    '<circle cx="25" cy="50" r="20"/><circle cx="75" cy="50" r="20" fill="white"/>',
    128,
  ],
])('%s on transparency gets a backdrop that shows it', async (_, shapes, grey) => {
  const png = sharp(Buffer.from(`<svg width="100" height="100">${shapes}</svg>`));
  const { data, info } = await png.raw().toBuffer({ resolveWithObject: true });
  expect(backdropFor({ ...info, data })).toBe(grey);
});

test.each(['webp', 'png'] as const)('a %s is upright in every orientation', async (format) => {
  const patches = (file) =>
    sharp(file, { autoOrient: true }).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  for (const orientation of [2, 3, 4, 5, 6, 7, 8]) {
    const file = await corners(60, 40).withMetadata({ orientation }).toFormat(format).toBuffer();
    const { facts, pictures } = await make(`a.${format}`, file);
    const [made, expected] = await Promise.all([pictures!.preview, file].map(patches));
    expect(facts).toMatchObject((await sharp(file).metadata()).autoOrient);
    expect(Math.max(...made.map((value, at) => Math.abs(value - expected[at])))).toBeLessThan(16);
  }
});

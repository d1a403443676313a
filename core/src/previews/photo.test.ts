import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPhoto, sharpPreviews } from '../../../dev/testing/pictures';
import { primitives } from '../../../dev/testing/primitives';
import { itemRecord } from '../crypto/itemKeys';
import { newKey } from '../crypto/random';
import { sourceFromBytes } from '../uploads/picking/source';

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

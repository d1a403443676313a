import { createHash } from 'node:crypto';
import type { Bytes } from '@glassine/core/bytes';
import { backdropFor, greyColour } from '@glassine/core/previews/backdrop';
import { createPreviews } from '@glassine/core/previews/createPreviews';
import { readMetadata } from '@glassine/core/previews/metadata';
import { turnFor, uprightSize } from '@glassine/core/previews/orientation';
import { previewPhoto, type Rendered } from '@glassine/core/previews/photo';
import { NO_PREVIEWS, type Previews } from '@glassine/core/previews/previews';
import {
  BLURHASH,
  PREVIEW,
  THUMBNAIL,
  encodeWithin,
  fitWithin,
  pictureSize,
  type PictureSpec,
  type PixelSize,
} from '@glassine/core/previews/sizes';
import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';

const GRAIN_EDGE = 251;

interface PhotoOptions {
  /** As EXIF writes it: `2027:01:04 09:12:30`. By default each seed is a minute after the last. */
  capturedAt?: string;
  orientation?: number;
  /** From 0 to 1. More grain makes a larger file. */
  grain?: number;
}

const randomBytes = (seed: number, length: number): Buffer =>
  createHash('shake256', { outputLength: length }).update(String(seed)).digest();

function hills(seed: number, { width, height }: PixelSize): string {
  const [hue = 0, sun = 0, ...heights] = Array.from(randomBytes(seed, 18), (byte) => byte / 255);
  const colour = (turn: number, lightness: number): string =>
    `hsl(${Math.round(hue * 360 + turn) % 360},38%,${lightness}%)`;
  const ridges = [0, 1, 2, 3].map((layer) => {
    const [a, b, c, d] = heights.slice(layer * 4).map((rise) => 40 + layer * 12 + rise * 18);
    const fill = colour(0, 62 - layer * 14);
    return `<path d="M0 ${a} C30 ${b} 60 ${c} 100 ${d} V100 H0z" fill="${fill}"/>`;
  });
  return `<svg width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2=".6">
      <stop stop-color="${colour(0, 70)}"/><stop offset="1" stop-color="${colour(50, 90)}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    <ellipse cx="${15 + sun * 70}" cy="26" rx="5" ry="${(5 * width) / height}" fill="#fffaf0"/>
    ${ridges.join('')}
  </svg>`;
}

export function exifTime(time: number): string {
  return new Date(time).toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' ');
}

/** Hills under a sky. One seed always gives one picture. */
export function drawScene(seed: number, size: PixelSize, grain = 0.04): Sharp {
  const edge = Math.min(GRAIN_EDGE, size.width, size.height);
  const specks = randomBytes(seed, edge * edge * 4);
  for (let alpha = 3; alpha < specks.length; alpha += 4) specks[alpha] = grain * 255;
  return sharp(Buffer.from(hills(seed, size))).composite([
    { input: specks, raw: { width: edge, height: edge, channels: 4 }, tile: true },
  ]);
}

/** A JPEG as a camera would write it, GPS position included. */
export async function photograph(
  scene: Sharp,
  seed: number,
  {
    capturedAt = exifTime(Date.UTC(2027, 0, 4, 9, seed % 100_000)),
    orientation = 1,
  }: PhotoOptions = {},
): Promise<Buffer<ArrayBuffer>> {
  const jpeg = await scene
    .withMetadata({ orientation })
    .withExif({
      IFD0: { Make: 'Canon', Model: 'Canon EOS R5' },
      IFD2: {
        DateTimeOriginal: capturedAt,
        LensModel: 'RF50mm F1.2 L USM',
        FocalLength: '50/1',
        FNumber: '28/10',
        ExposureTime: '1/250',
        ISOSpeedRatings: '200',
      },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .jpeg({ quality: 92, optimiseCoding: false })
    .toBuffer();
  return Buffer.from(jpeg);
}

export const drawPhoto = (
  seed: number,
  size: PixelSize = { width: 900, height: 600 },
  options: PhotoOptions = {},
): Promise<Buffer<ArrayBuffer>> => photograph(drawScene(seed, size, options.grain), seed, options);

async function render(file: Bytes, orientation = 1): Promise<Rendered> {
  const { isMirrored, degrees } = turnFor(orientation);
  const original = sharp(file, { autoOrient: true, failOn: 'error' });
  const size = uprightSize((await original.metadata()).autoOrient, orientation);
  const { data, info } = await original
    .flop(isMirrored)
    .rotate(degrees)
    .resize(pictureSize(size, PREVIEW))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });

  const raw = { width: info.width, height: info.height, channels: info.channels };
  const background = greyColour((info.channels === 4 && backdropFor({ ...raw, data })) || 255);
  const scaled = (to: PixelSize): Sharp => sharp(data, { raw }).flatten({ background }).resize(to);
  const encode = (spec: PictureSpec): Promise<Bytes> =>
    encodeWithin(spec, async (quality) => {
      const options = { quality: Math.round(quality * 100), optimiseCoding: false };
      return new Uint8Array(await scaled(pictureSize(size, spec)).jpeg(options).toBuffer());
    });
  const [preview, thumbnail, pixels] = await Promise.all([
    encode(PREVIEW),
    encode(THUMBNAIL),
    scaled(fitWithin(size, BLURHASH.edge)).ensureAlpha().raw().toBuffer(),
  ]);
  const { width, height } = fitWithin(size, BLURHASH.edge);
  const tiny = new Uint8ClampedArray(pixels);
  const blurhash = encodeBlurhash(tiny, width, height, BLURHASH.across, BLURHASH.down);
  return { ...size, preview, thumbnail, blurhash };
}

/** The previews of a device that decodes what sharp can: no HEIC and no video. */
export const sharpPreviews: Previews = createPreviews({
  photo: (source) =>
    previewPhoto(source, async (bytes, orientation) =>
      render(bytes ?? (await source.read({ start: 0, end: source.size })), orientation),
    ),
  video: async () => NO_PREVIEWS,
  metadata: readMetadata,
});

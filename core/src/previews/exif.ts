import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import {
  DateTimeOriginal,
  ExposureTime,
  FNumber,
  FocalLength,
  ISOSpeedRatings,
  LensModel,
  Make,
  Model,
  OffsetTimeOriginal,
  Orientation,
} from 'exifreader/tags/exif';
import { textToBytes, type Bytes } from '../bytes';
import { JPEG_HEADER_BYTES, JPEG_START } from './jpegHeader';
import { kindOf } from './kinds';
import type { MediaFacts, PreviewSource } from './previews';
import { find, hasAt, readAt } from './scanning';

const RAW_HEADER_BYTES = 1024 * 1024;
/** WebP, PNG and TIFF may keep their EXIF after the picture. */
const MAX_SEARCH_BYTES = 64 * 1024 * 1024;
const MAX_TEXT_LENGTH = 90;

const reader = createReader({
  formats: [jpeg, tiff, png, heic, avif, webp],
  tags: [
    DateTimeOriginal,
    ExposureTime,
    FNumber,
    FocalLength,
    ISOSpeedRatings,
    LensModel,
    Make,
    Model,
    OffsetTimeOriginal,
    Orientation,
  ],
});

type Tags = Partial<Record<string, { computed?: unknown }>>;

interface Exif extends Pick<MediaFacts, 'capturedAt' | 'camera'> {
  /** From 1 to 8. */
  orientation: number;
}

/** Finds, in each maker's container, the parts that are plain TIFF or JPEG. */
function rawBlocks(header: Bytes): Bytes[] {
  const from = (pattern: Bytes, skip = 0): Bytes[] => {
    const at = find(header, pattern);
    return at < 0 ? [] : [header.subarray(at + skip)];
  };
  if (hasAt(header, 4, textToBytes('ftypcrx'))) {
    return ['CMT1', 'CMT2'].flatMap((box) => from(textToBytes(box), box.length));
  }
  if (hasAt(header, 0, textToBytes('FUJIFILM'))) return from(JPEG_START);
  // Olympus and Panasonic write TIFF under a magic number of their own.
  const block = header.slice();
  block.set(header[0] === 0x49 ? [42, 0] : [0, 42], 2);
  return [block];
}

async function exifBlocks(source: PreviewSource): Promise<Bytes[]> {
  if (kindOf(source) === 'raw') return rawBlocks(await readAt(source, 0, RAW_HEADER_BYTES));
  const header = await readAt(source, 0, JPEG_HEADER_BYTES);
  const isEnough = hasAt(header, 0, JPEG_START) || header.length === source.size;
  return [isEnough ? header : await readAt(source, 0, MAX_SEARCH_BYTES)];
}

async function readTags(source: PreviewSource): Promise<Tags> {
  const loading = (await exifBlocks(source)).map((block) => reader.load(block, { computed: true }));
  const tags: Tags = {};
  for (const result of await Promise.allSettled(loading)) {
    // The reader rejects formats that cannot hold EXIF, such as GIF.
    if (result.status === 'fulfilled') Object.assign(tags, result.value.exif);
  }
  return tags;
}

const firstValue = (tag: Tags[string]): unknown => [tag?.computed].flat()[0];

function text(tag: Tags[string]): string | undefined {
  const value = firstValue(tag);
  if (typeof value !== 'string' || value === '<faulty value>') return undefined;
  return value.trim().slice(0, MAX_TEXT_LENGTH) || undefined;
}

function measure(tag: Tags[string]): number | undefined {
  const value = firstValue(tag);
  return typeof value === 'number' && Number.isFinite(value) && value > 0 ? value : undefined;
}

function captureTime(tags: Tags): string | undefined {
  // A camera whose clock was never set writes zeros or spaces.
  const pattern = /^([12]\d{3})\D(0[1-9]|1[0-2])\D([0-3]\d)\D([0-2]\d:[0-5]\d:[0-5]\d)/;
  const [, year, month, day, time] = pattern.exec(text(tags.DateTimeOriginal) ?? '') ?? [];
  const [offset = ''] = /^[+-]\d\d:\d\d$/.exec(text(tags.OffsetTimeOriginal) ?? '') ?? [];
  return time && `${year}-${month}-${day}T${time}${offset}`;
}

/** "NIKON CORPORATION" and "NIKON D2H" give "NIKON D2H"; "SONY" and "ILCE-1" give "SONY ILCE-1". */
function cameraName(tags: Tags): string | undefined {
  const model = text(tags.Model);
  const [brand = ''] = text(tags.Make)?.split(' ') ?? [];
  return !model || model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

/** Reads only what the info panel shows. A position is never read. */
export async function readExif(source: PreviewSource): Promise<Exif> {
  const tags = await readTags(source);
  const camera = {
    model: cameraName(tags),
    lens: text(tags.LensModel),
    focalLengthMm: measure(tags.FocalLength),
    aperture: measure(tags.FNumber),
    exposureSeconds: measure(tags.ExposureTime),
    iso: measure(tags.ISOSpeedRatings),
  };
  const orientation = measure(tags.Orientation) ?? 1;
  return {
    orientation: Number.isInteger(orientation) && orientation <= 8 ? orientation : 1,
    capturedAt: captureTime(tags),
    camera: Object.values(camera).some(Boolean) ? camera : undefined,
  };
}

// What EXIF readers skip in a TIFF-based RAW file, or would need the whole file for.
import type { Bytes } from '../bytes';
import type { PreviewSource } from './previews';
import { readAt, viewOf } from './scanning';
import type { PixelSize } from './sizes';

const LITTLE_ENDIAN_TIFF = 0x49492a00;
const BIG_ENDIAN_TIFF = 0x4d4d002a;
const TAG = { width: 0x100, height: 0x101, children: 0x14a, xmp: 0x2bc };
const SHORT = 3;
const ENTRY_BYTES = 12;
const MAX_ENTRIES = 256;
const MAX_CHILDREN = 8;
const UNKNOWN: PixelSize = { width: 0, height: 0 };

type Directory = Map<number, { count: number; value: number }>;

async function readDirectory(
  source: PreviewSource,
  offset: number,
  little: boolean,
): Promise<Directory> {
  const view = viewOf(await readAt(source, offset, 2 + MAX_ENTRIES * ENTRY_BYTES));
  const directory: Directory = new Map();
  for (let at = 2; at + ENTRY_BYTES <= view.byteLength; at += ENTRY_BYTES) {
    if (at > view.getUint16(0, little) * ENTRY_BYTES) break;
    const isShort = view.getUint16(at + 2, little) === SHORT;
    directory.set(view.getUint16(at, little), {
      count: view.getUint32(at + 4, little),
      value: isShort ? view.getUint16(at + 8, little) : view.getUint32(at + 8, little),
    });
  }
  return directory;
}

async function childOffsets(
  source: PreviewSource,
  parent: Directory,
  little: boolean,
): Promise<number[]> {
  const entry = parent.get(TAG.children);
  if (!entry) return [];
  if (entry.count === 1) return [entry.value];
  const view = viewOf(await readAt(source, entry.value, 4 * Math.min(entry.count, MAX_CHILDREN)));
  return Array.from({ length: view.byteLength >> 2 }, (_, n) => view.getUint32(4 * n, little));
}

/** Empty for other containers. */
async function readRoot(source: PreviewSource): Promise<{ root: Directory; little: boolean }> {
  const header = viewOf(await readAt(source, 0, 8));
  const little = header.getUint32(0) === LITTLE_ENDIAN_TIFF;
  if (!little && header.getUint32(0) !== BIG_ENDIAN_TIFF) return { root: new Map(), little };
  return { root: await readDirectory(source, header.getUint32(4, little), little), little };
}

/** The XMP, if it ends beyond this offset: a catalogue may move a DNG's to the end of the file. */
export async function readRawXmp(
  source: PreviewSource,
  beyond: number,
  maxBytes: number,
): Promise<Bytes> {
  const { value = 0, count = 0 } = (await readRoot(source)).root.get(TAG.xmp) ?? {};
  return value + count > beyond
    ? readAt(source, value, Math.min(count, maxBytes))
    : new Uint8Array();
}

/** The size of the largest picture, since the embedded JPEG may be far smaller. Zero if unknown. */
export async function readSensorSize(source: PreviewSource): Promise<PixelSize> {
  const { root, little } = await readRoot(source);
  const offsets = await childOffsets(source, root, little);
  const children = await Promise.all(offsets.map((at) => readDirectory(source, at, little)));
  return [root, ...children]
    .map((directory) => ({
      width: directory.get(TAG.width)?.value ?? 0,
      height: directory.get(TAG.height)?.value ?? 0,
    }))
    .reduce((a, b) => (b.width * b.height > a.width * a.height ? b : a), UNKNOWN);
}

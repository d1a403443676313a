// When a video was shot, and on what. Libraries for MP4 load the index of every frame, which runs
// to megabytes, where this reads a few boxes' headers.
import { bytesToText, type Bytes } from '../bytes';
import { SECOND } from '../clock';
import type { Span } from '../crypto/contentSizes';
import { FACTS_VERSION, type MediaFacts, type PreviewSource } from './previews';
import { find, hasAt, readAt, viewOf } from './scanning';
import { tidyLine, unlessEmpty } from './tidyFacts';

const MAX_BOXES = 64;
const MAX_VALUE_BYTES = 256;
const MP4_EPOCH = Date.UTC(1904, 0);
const MATROSKA = {
  start: Uint8Array.of(0x1a, 0x45, 0xdf, 0xa3),
  date: Uint8Array.of(0x44, 0x61, 0x88),
  epoch: Date.UTC(2001, 0),
  headerBytes: 8192,
};

type Box = Span & { type: string; typeNumber: number };

/** Each box's type, and the span of what it holds. */
async function* boxesIn(source: PreviewSource, { start, end }: Span): AsyncGenerator<Box, void> {
  for (let at = start, count = 0; at + 8 <= end && count < MAX_BOXES; count++) {
    const header = await readAt(source, at, 16);
    const view = viewOf(header);
    const isLong = view.getUint32(0) === 1 && header.length === 16;
    const size = isLong ? uint64(header, 8) : view.getUint32(0) || end - at;
    if (size < 8) return;
    const span = { start: at + (isLong ? 16 : 8), end: Math.min(end, at + size) };
    yield { type: bytesToText(header.subarray(4, 8)), typeNumber: view.getUint32(4), ...span };
    at += size;
  }
}

const uint64 = (bytes: Bytes, at: number): number =>
  viewOf(bytes).getUint32(at) * 2 ** 32 + viewOf(bytes).getUint32(at + 4);

async function boxIn(source: PreviewSource, type: string, span?: Span): Promise<Box | undefined> {
  if (span) for await (const box of boxesIn(source, span)) if (box.type === type) return box;
  return undefined;
}

const textOf = async (source: PreviewSource, { start, end }: Span, skip = 0): Promise<string> =>
  bytesToText((await readAt(source, start, Math.min(end - start, MAX_VALUE_BYTES))).subarray(skip));

/** QuickTime's named values: a list of keys, and a list of values that refer to them by number. */
async function namedValues(source: PreviewSource, movie?: Span): Promise<Map<string, string>> {
  const meta = await boxIn(source, 'meta', movie);
  const [keys, list] = [await boxIn(source, 'keys', meta), await boxIn(source, 'ilst', meta)];
  const values = new Map<string, string>();
  if (!keys || !list) return values;
  const names: string[] = [];
  for await (const key of boxesIn(source, { start: keys.start + 8, end: keys.end })) {
    names.push((await textOf(source, key)).replace('com.apple.quicktime.', ''));
  }
  for await (const entry of boxesIn(source, list)) {
    values.set(names[entry.typeNumber - 1] ?? '', await textOf(source, entry, 16));
  }
  return values;
}

/** Whatever has no clock writes its format's first day, or 1970's. */
const inUtc = (time: number): string | undefined =>
  time > MATROSKA.epoch && time < Date.UTC(2100, 0)
    ? `${new Date(time).toISOString().slice(0, 19)}Z`
    : undefined;

async function movieFacts(source: PreviewSource): Promise<MediaFacts> {
  const movie = await boxIn(source, 'moov', { start: 0, end: source.size });
  const header = await boxIn(source, 'mvhd', movie);
  if (!header || header.end - header.start < 12) return {};
  const bytes = await readAt(source, header.start, 12);
  const seconds = bytes[0] === 1 ? uint64(bytes, 4) : viewOf(bytes).getUint32(4);
  const values = await namedValues(source, movie);
  // An iPhone dates the header afresh whenever it exports a video, and keeps the real time here.
  const [, local, minutes] =
    /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d):?(\d\d)/.exec(values.get('creationdate') ?? '') ??
    [];
  return {
    capturedAt: local ? `${local}:${minutes}` : inUtc(MP4_EPOCH + seconds * SECOND),
    camera: unlessEmpty({ model: tidyLine([values.get('make'), values.get('model')].join(' ')) }),
  };
}

function matroskaFacts(header: Bytes): MediaFacts {
  const at = find(header.subarray(0, -8), MATROSKA.date);
  return at < 0 ? {} : { capturedAt: inUtc(MATROSKA.epoch + uint64(header, at + 3) / 1e6) };
}

export async function readVideoMetadata(source: PreviewSource): Promise<MediaFacts> {
  const header = await readAt(source, 0, MATROSKA.headerBytes);
  const facts = hasAt(header, 0, MATROSKA.start) ? matroskaFacts(header) : await movieFacts(source);
  return { ...facts, factsVersion: FACTS_VERSION };
}

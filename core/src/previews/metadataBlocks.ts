// Finds the parts of a file that the metadata reader understands: an image, a TIFF block or XMP.
import { concatBytes } from '@noble/hashes/utils.js';
import { unzlibSync } from 'fflate';
import { textToBytes, type Bytes } from '../bytes';
import { JPEG_HEADER_BYTES, JPEG_START } from './jpegHeader';
import { isSidecar, kindOf } from './kinds';
import type { PreviewSource } from './previews';
import { readRawXmp } from './rawDirectories';
import { find, hasAt, hasText, readAt, viewOf } from './scanning';

const HEADER_BYTES = 1024 * 1024;
/** Brush strokes and masks make a sidecar this large. */
const MAX_XMP_BYTES = 8 * 1024 * 1024;
/** WebP, PNG and TIFF may keep their metadata after the picture. */
const MAX_SEARCH_BYTES = 64 * 1024 * 1024;

/** The reader knows XMP only by this opening, which most catalogues leave out of a sidecar. */
const PACKET_START = textToBytes('<?xpacket begin=""?>');

function xmpIn(bytes: Bytes): Bytes[] {
  const closing = textToBytes('</rdf:RDF>');
  const start = find(bytes, textToBytes('<rdf:RDF'));
  const end = start < 0 ? -1 : find(bytes, closing, start);
  return end < 0 ? [] : [concatBytes(PACKET_START, bytes.subarray(start, end + closing.length))];
}

function after(bytes: Bytes, text: string, skip = 0): Bytes[] {
  const at = find(bytes, textToBytes(text));
  return at < 0 ? [] : [bytes.subarray(at + text.length + skip)];
}

async function rawBlocks(source: PreviewSource): Promise<Bytes[]> {
  const header = await readAt(source, 0, HEADER_BYTES);
  if (hasText(header, 4, 'ftypcrx')) {
    return [...after(header, 'CMT1'), ...after(header, 'CMT2'), ...xmpIn(header)];
  }
  if (hasText(header, 0, 'FUJIFILM')) return [header.subarray(find(header, JPEG_START))];
  // Olympus and Panasonic write TIFF under a magic number of their own.
  const block = header.slice();
  block.set(header[0] === 0x49 ? [42, 0] : [0, 42], 2);
  return [block, ...xmpIn(await readRawXmp(source, HEADER_BYTES, MAX_XMP_BYTES))];
}

/** The resources follow the file's header and palette, each part after its length. */
async function photoshopBlocks(source: PreviewSource, header: Bytes): Promise<Bytes[]> {
  const start = 30 + viewOf(header).getUint32(26);
  const length = viewOf(await readAt(source, start, 4)).getUint32(0);
  const resources = await readAt(source, start + 4, Math.min(length, MAX_XMP_BYTES));
  const nameAndLengthBytes = 6;
  return [...after(resources, '8BIM\x04\x22', nameAndLengthBytes), ...xmpIn(resources)];
}

/** Some programs put a PNG's XMP in a chunk that is meant for Latin text, where the reader leaves it. */
function xmpInPngText(header: Bytes): Bytes[] {
  const inflate = (bytes: Bytes): Bytes =>
    unzlibSync(bytes, { out: new Uint8Array(HEADER_BYTES) }) as Bytes;
  try {
    const packed = after(header, 'zTXtXML:com.adobe.xmp\0\0').map(inflate);
    return [...packed, ...after(header, 'tEXtXML:com.adobe.xmp')].flatMap(xmpIn);
  } catch {
    return [];
  }
}

export async function metadataBlocks(source: PreviewSource): Promise<Bytes[]> {
  if (isSidecar(source)) return xmpIn(await readAt(source, 0, MAX_XMP_BYTES));
  if (kindOf(source) === 'raw') return rawBlocks(source);
  const header = await readAt(source, 0, JPEG_HEADER_BYTES);
  if (hasText(header, 0, '8BPS')) return photoshopBlocks(source, header);
  const isEnough = hasAt(header, 0, JPEG_START) || header.length === source.size;
  const file = isEnough ? header : await readAt(source, 0, MAX_SEARCH_BYTES);
  return hasText(header, 1, 'PNG') ? [file, ...xmpInPngText(header)] : [file];
}

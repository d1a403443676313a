// Small files with the metadata that cameras and catalogues write.
import { brotliCompressSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

type Part = Uint8Array | string;

const joined = (...parts: Part[]): Buffer<ArrayBuffer> =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );

const uint = (value: number, bytes = 4): Buffer =>
  Buffer.from(value.toString(16).padStart(2 * bytes, '0'), 'hex');

function box(type: Part, ...parts: Part[]): Buffer {
  const body = joined(type, ...parts);
  return joined(uint(4 + body.length), body);
}

const NAMESPACES = {
  xmp: 'http://ns.adobe.com/xap/1.0/',
  xmpDM: 'http://ns.adobe.com/xmp/1.0/DynamicMedia/',
  xmpMM: 'http://ns.adobe.com/xap/1.0/mm/',
  crs: 'http://ns.adobe.com/camera-raw-settings/1.0/',
  dc: 'http://purl.org/dc/elements/1.1/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  MicrosoftPhoto: 'http://ns.microsoft.com/photo/1.0/',
};

export const xmpList = (name: string, kind: string, values: string[]): string =>
  `<${name}><rdf:${kind}>${values
    .map((value) => `<rdf:li${kind === 'Alt' ? ' xml:lang="x-default"' : ''}>${value}</rdf:li>`)
    .join('\n')}</rdf:${kind}></${name}>`;

/** As Lightroom writes a sidecar: with no packet around it. */
export const xmpOf = (attributes: string, ...elements: string[]): string =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" ${Object.entries(NAMESPACES)
    .map(([prefix, address]) => `xmlns:${prefix}="${address}"`)
    .join(' ')} ${attributes}>${elements.join('\n')}</rdf:Description>
 </rdf:RDF>
</x:xmpmeta>`;

export const MARKS = {
  stars: 4,
  label: 'green',
  keywords: ['first dance', 'Zoë’s difficult aunt'],
  caption: 'Soften the light & crop',
};
export const CREDITS = {
  creator: 'Inès Müller',
  copyright: '© 2027 Müller & Daughters',
  credit: 'Müller <Studio>',
};

export const CATALOGUE_XMP = xmpOf(
  'xmp:Rating="4" xmp:Label="Green" photoshop:Credit="Müller &lt;Studio>"',
  xmpList('dc:subject', 'Bag', MARKS.keywords),
  xmpList('dc:description', 'Alt', ['Soften the light &amp; crop']),
  xmpList('dc:creator', 'Seq', [CREDITS.creator]),
  xmpList('dc:rights', 'Alt', ['© 2027 Müller &amp; Daughters']),
);

/** Four strong colours, so that a wrong turn or a dropped profile shows. */
export const corners = (width = 300, height = 200): Sharp =>
  sharp(Uint8Array.of(220, 40, 30, 30, 190, 70, 40, 70, 210, 240, 200, 40), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill' });

/** With `MARKS`, `CREDITS`, a position and a serial number. */
export const tagged = (picture = corners(), exif: Record<string, string> = {}): Sharp =>
  picture.withXmp(CATALOGUE_XMP).withExif({
    IFD0: { Make: 'Canon', Model: 'Canon EOS R5', Artist: 'Camera owner', Copyright: 'Nobody' },
    IFD2: {
      DateTimeOriginal: '2026:06:13 12:00:06',
      SubSecTimeOriginal: '25',
      OffsetTimeOriginal: '+02:00',
      BodySerialNumber: '083021000417',
      ...exif,
    },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
  });

const exifBlock = async (): Promise<Buffer> =>
  (await sharp(await tagged().jpeg().toBuffer()).metadata()).exif?.subarray(6) ?? joined();

const resource = (id: number, body: Uint8Array): Buffer =>
  joined('8BIM', uint(id, 2), '\0\0', uint(body.length), body, '\0'.repeat(body.length % 2));

/** A JPEG with IPTC alone, by dataset number, as older programs write it. */
export async function jpegWithIptc(datasets: [number, string][]): Promise<Buffer<ArrayBuffer>> {
  const records = datasets.map(([id, text]) =>
    joined('\x1c\x02', uint(id, 1), uint(Buffer.byteLength(text), 2), Buffer.from(text)),
  );
  const body = joined('Photoshop 3.0\0', resource(0x404, joined(...records)));
  const jpeg = await corners().jpeg().toBuffer();
  return joined(jpeg.subarray(0, 2), '\xff\xed', uint(body.length + 2, 2), body, jpeg.subarray(2));
}

/** A flat Photoshop file in Display P3, tagged as `tagged` does. */
export async function photoshopFile(picture: Sharp, bits = 8): Promise<Buffer<ArrayBuffer>> {
  const png = await picture.withIccProfile('p3').png().toBuffer();
  const { width, height, icc = joined() } = await sharp(png).metadata();
  const samples = await sharp(png, { ignoreIcc: true }).raw().toBuffer();
  const planes = [0, 1, 2].map((channel) =>
    Uint8Array.from(
      { length: (width * height * bits) / 8 },
      (_, at) => samples[3 * Math.floor((8 * at) / bits) + channel] ?? 0,
    ),
  );
  const resources = joined(
    resource(0x424, Buffer.from(CATALOGUE_XMP)),
    resource(0x40f, icc),
    resource(0x422, await exifBlock()),
  );
  const header = joined(
    '8BPS\0\x01',
    uint(3, 8),
    uint(height),
    uint(width),
    uint(bits, 2),
    '\0\x03',
  );
  return joined(header, uint(0), uint(resources.length), resources, uint(0, 6), ...planes);
}

/** A JPEG XL in its container, with the metadata of `tagged` compressed. */
export async function inJpegXlContainer(codestream: Uint8Array): Promise<Buffer<ArrayBuffer>> {
  return joined(
    box('JXL ', '\r\n\x87\n'),
    box('ftyp', 'jxl ', uint(0), 'jxl '),
    box('brob', 'Exif', brotliCompressSync(joined(uint(0), await exifBlock()))),
    box('brob', 'xml ', brotliCompressSync(CATALOGUE_XMP)),
    box('jxlc', codestream),
  );
}

/** The boxes of an MP4 with its index at the end, and no frames. `apple` is what an iPhone adds. */
export function movieAt(utc: string, apple: Record<string, string> = {}): Buffer<ArrayBuffer> {
  const seconds = (Date.parse(utc) - Date.UTC(1904, 0)) / 1000;
  const keys = Object.keys(apple).map((key) => box('mdta', `com.apple.quicktime.${key}`));
  const values = Object.values(apple).map((value, index) =>
    box(uint(index + 1), box('data', uint(1), uint(0), value)),
  );
  const meta = box('meta', box('keys', uint(keys.length, 8), ...keys), box('ilst', ...values));
  return joined(
    box('ftyp', 'isom', uint(0)),
    joined(uint(1), 'mdat', uint(16 + 2000, 8), new Uint8Array(2000)),
    box('moov', box('mvhd', uint(0), uint(seconds), new Uint8Array(92)), meta),
  );
}

/** A scanner's TIFF, in a tag of its maker's own, about which libtiff warns. */
export async function tiffWithPrivateTag(picture: Sharp): Promise<Buffer> {
  const tiff = await picture.ensureAlpha().tiff({ compression: 'lzw' }).toBuffer();
  const extraSamples = tiff.indexOf('520103000100', tiff.readUInt32LE(4), 'hex');
  tiff.writeUInt16LE(65_000, extraSamples);
  return tiff;
}

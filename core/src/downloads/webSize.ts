// A web-size copy is a photo's preview, signed as it is saved. Its metadata is written from the
// record and nothing is copied, so no position, serial number or keyword can come along.
import { concatBytes } from '@noble/hashes/utils.js';
import { textToBytes, type Bytes } from '../bytes';
import type { ItemRecord } from '../crypto/itemKeys';
import { viewOf } from '../previews/scanning';
import type { RemoteFile } from './remoteFile';

type Facts = Pick<ItemRecord, 'credits' | 'capturedAt'>;
type Entry = [tag: number, value: string | number | undefined];

const TIFF_HEADER = textToBytes('MM\0*\0\0\0\x08');
const TYPE = { text: 2, offset: 4 };
const TAG = {
  artist: 0x013b,
  copyright: 0x8298,
  exifDirectory: 0x8769,
  time: 0x9003,
  zone: 0x9011,
  fraction: 0x9291,
};

/** A TIFF directory that is to lie at this offset, followed by its longer values. */
function directory(offset: number, wanted: Entry[]): Bytes {
  const entries = wanted.filter(([, value]) => value !== undefined);
  const table = new Uint8Array(2 + 12 * entries.length + 4);
  const view = viewOf(table);
  let values: Bytes = new Uint8Array();
  view.setUint16(0, entries.length);
  entries.forEach(([tag, value], index) => {
    const at = 2 + 12 * index;
    const text = typeof value === 'string' ? textToBytes(`${value}\0`) : undefined;
    view.setUint16(at, tag);
    view.setUint16(at + 2, text ? TYPE.text : TYPE.offset);
    view.setUint32(at + 4, text?.length ?? 1);
    if (!text) return view.setUint32(at + 8, Number(value));
    if (text.length <= 4) return table.set(text, at + 8);
    view.setUint32(at + 8, offset + table.length + values.length);
    values = concatBytes(values, text, new Uint8Array(text.length % 2));
  });
  return concatBytes(table, values);
}

function exifOf({ credits = {}, capturedAt = '' }: Facts): Bytes {
  const [, day, time, fraction, zone] =
    /^(.{10})T(.{8})(?:\.(\d+))?([+-].{5})?/.exec(capturedAt) ?? [];
  const main = (next: number): Bytes =>
    directory(TIFF_HEADER.length, [
      [TAG.artist, credits.creator],
      [TAG.copyright, credits.copyright],
      [TAG.exifDirectory, day ? next : undefined],
    ]);
  const next = TIFF_HEADER.length + main(0).length;
  const times = directory(next, [
    [TAG.time, day && `${day.replaceAll('-', ':')} ${time}`],
    [TAG.zone, zone],
    [TAG.fraction, fraction],
  ]);
  return concatBytes(textToBytes('Exif\0\0'), TIFF_HEADER, main(next), times);
}

function xmpOf({ credits = {}, capturedAt }: Facts): Bytes {
  const property = (name: string, text?: string, [open, close] = ['', '']): string =>
    text
      ? `<${name}>${open}${text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)}${close}</${name}>`
      : '';
  return textToBytes(
    [
      'http://ns.adobe.com/xap/1.0/\0<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>',
      '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
      '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
      '<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"',
      ' xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">',
      property('dc:creator', credits.creator, ['<rdf:Seq><rdf:li>', '</rdf:li></rdf:Seq>']),
      property('dc:rights', credits.copyright, [
        '<rdf:Alt><rdf:li xml:lang="x-default">',
        '</rdf:li></rdf:Alt>',
      ]),
      property('photoshop:Credit', credits.credit),
      property('photoshop:DateCreated', capturedAt),
      '</rdf:Description></rdf:RDF></x:xmpmeta><?xpacket end="r"?>',
    ].join(''),
  );
}

function segment(body: Bytes): Bytes {
  const length = body.length + 2;
  return concatBytes(Uint8Array.of(0xff, 0xe1, length >> 8, length & 0xff), body);
}

/** The preview, with the creator, copyright, credit and capture time after its opening marker. */
export function webSizeOf(facts: Facts, preview: RemoteFile): RemoteFile {
  if (!facts.credits && !facts.capturedAt) return preview;
  const opening = Uint8Array.of(0xff, 0xd8);
  const head = concatBytes(opening, segment(exifOf(facts)), segment(xmpOf(facts)));
  const added = head.length - opening.length;
  return {
    size: preview.size + added,
    async read({ start, end }, ...watching) {
      const ofHead = head.subarray(start, end);
      if (end <= head.length) return ofHead;
      const range = { start: Math.max(start, head.length) - added, end: end - added };
      return concatBytes(ofHead, await preview.read(range, ...watching));
    },
  };
}

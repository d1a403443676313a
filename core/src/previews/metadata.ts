// A photo's EXIF, XMP and IPTC. A position is never read.
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, jxl, png, tiff, webp, xml } from 'exifreader/formats';
import { xmp as xmpGroup } from 'exifreader/groups';
import {
  Artist,
  BodySerialNumber,
  Copyright,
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
  Rating,
  SubSecTimeOriginal,
} from 'exifreader/tags/exif';
import { ByLine, CaptionAbstract, CopyrightNotice, Credit, Keywords } from 'exifreader/tags/iptc';
import type { PhotoMarks } from '../crypto/itemKeys';
import { fold } from '../library/nameKeys';
import { LABEL_COLOURS, type LabelColour } from '../library/photoMarks';
import { isSidecar, kindOf } from './kinds';
import { metadataBlocks } from './metadataBlocks';
import { FACTS_VERSION, type MediaFacts, type Metadata, type PreviewSource } from './previews';
import { tidyCredits, tidyLine, tidyMarks, tidySource, unlessEmpty } from './tidyFacts';

const MAX_NAME_LENGTH = 90;

const reader = createReader({
  formats: [jpeg, tiff, png, heic, avif, webp, jxl, xml],
  groups: [xmpGroup],
  tags: [
    ...[DateTimeOriginal, SubSecTimeOriginal, OffsetTimeOriginal, Orientation],
    ...[Make, Model, BodySerialNumber, LensModel],
    ...[ExposureTime, FNumber, FocalLength, ISOSpeedRatings],
    ...[Artist, Copyright, ByLine, CopyrightNotice, Credit],
    ...[Rating, Keywords, CaptionAbstract],
  ],
  // Neither a worker nor a phone has a parser of its own.
  domParser: new DOMParser({ onError: onErrorStopParsing, locator: false }),
  decompress: { brotli: async (bytes) => (await import('brotli/decompress')).decompress(bytes) },
});

interface Tag {
  value?: unknown;
  computed?: unknown;
  description?: unknown;
}

type Group<Entry = Tag> = Partial<Record<string, Entry>>;

interface Tags {
  exif: Group;
  xmp: Group;
  iptc: Group<Tag | Tag[]>;
}

async function readTags(source: PreviewSource): Promise<Tags> {
  const tags: Tags = { exif: {}, xmp: {}, iptc: {} };
  for (const block of await metadataBlocks(source)) {
    // The reader rejects formats that hold no metadata, such as GIF.
    const found = await reader.load(block, { computed: true }).catch(() => undefined);
    for (const group of ['exif', 'xmp', 'iptc'] as const)
      Object.assign(tags[group], found?.[group]);
  }
  return tags;
}

const isText = (value: unknown): value is string =>
  typeof value === 'string' && value !== '<faulty value>' && value.trim() !== '';

/** Each value of a tag, which XMP and IPTC may repeat, or give in several languages. */
function texts(tag: Tag | Tag[] | undefined): string[] {
  if (Array.isArray(tag)) return tag.flatMap(texts);
  const { value, computed, description } = tag ?? {};
  if (Array.isArray(value) && typeof value[0] === 'object') return texts(value as Tag[]);
  return [computed ?? description].flat().filter(isText);
}

/** XMP goes first, since a catalogue keeps it up to date and leaves the camera's EXIF alone. */
const firstOf = (...tags: (Tag | Tag[] | undefined)[]): string[] =>
  tags.map(texts).find(({ length }) => length > 0) ?? [];

const name = (tag?: Tag): string | undefined => tidyLine(texts(tag)[0], MAX_NAME_LENGTH);

function measure(tag?: Tag): number | undefined {
  const [value] = [tag?.computed].flat();
  return typeof value === 'number' && Number.isFinite(value) && value > 0 ? value : undefined;
}

/** A camera whose clock was never set writes zeros or spaces. */
const TIME =
  /^([12]\d{3})\D(0[1-9]|1[0-2])\D(0[1-9]|[12]\d|3[01])\D([0-2]\d:[0-5]\d)(:[0-5]\d(?:\.\d{1,9})?)?([+-][01]\d:[0-5]\d)?/;

function captureTime({ exif, xmp }: Tags): string | undefined {
  const [fraction] = /^\d{1,9}/.exec(name(exif.SubSecTimeOriginal) ?? '') ?? [];
  const fromExif = [
    name(exif.DateTimeOriginal)?.slice(0, 19),
    fraction && `.${fraction}`,
    name(exif.OffsetTimeOriginal),
  ].join('');
  const [, year, month, day, time, seconds = ':00', offset = ''] =
    [fromExif, ...firstOf(xmp.DateTimeOriginal, xmp.DateCreated)]
      .map((text) => TIME.exec(text))
      .find(Boolean) ?? [];
  return time && `${year}-${month}-${day}T${time}${seconds}${offset}`;
}

/** "NIKON CORPORATION" and "NIKON D2H" give "NIKON D2H"; "SONY" and "ILCE-1" give "SONY ILCE-1". */
function cameraName(exif: Group): string | undefined {
  const model = name(exif.Model);
  const [brand = ''] = name(exif.Make)?.split(' ') ?? [];
  return !model || model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

/** A catalogue writes a label's name in its own language. These are without accents. */
const LABEL_NAMES: Record<LabelColour, string> = {
  red: 'red rot rouge rojo roja rosso rossa vermelho rood rod レッド 红色 красный',
  orange: 'orange naranja arancione laranja oranje',
  yellow: 'yellow gelb jaune amarillo amarilla giallo gialla amarelo geel gul イエロー 黄色 желтый',
  green: 'green grun vert verde groen gron グリーン 绿色 зеленый',
  blue: 'blue blau bleu azul blu blauw bla ブルー 蓝色 синий',
  purple:
    'purple lila violett violet pourpre purpura morado viola porpora roxo paars パープル 紫色',
  pink: 'pink rosa rose roze',
};

const COLOUR_OF_NAME = new Map(
  LABEL_COLOURS.flatMap((colour) =>
    LABEL_NAMES[colour].split(' ').map((word) => [fold(word), colour] as const),
  ),
);

function marksIn({ exif, xmp, iptc }: Tags): PhotoMarks | undefined {
  const label = name(xmp.Label);
  // Lightroom now states the colour beside a name of any kind, and a reject as a pick of -1.
  const colours = [name(xmp.LabelColor), label].map((word) => COLOUR_OF_NAME.get(fold(word ?? '')));
  const isRejected = name(xmp.pick) === '-1';
  return tidyMarks({
    stars: isRejected ? -1 : Number(name(xmp.Rating) ?? measure(exif.Rating) ?? 0),
    label: colours.find(Boolean) ?? label,
    keywords: firstOf(xmp.subject, iptc.Keywords),
    caption: firstOf(xmp.description, iptc['Caption/Abstract'])[0],
  });
}

function sourceIn({ xmp }: Tags): MediaFacts['exportedFrom'] {
  const [[present = ''], [former = '']] = [texts(xmp.RawFileName), texts(xmp.PreservedFileName)];
  return tidySource({ name: present }) ?? tidySource({ name: former, isFormer: true });
}

export async function readMetadata(source: PreviewSource): Promise<Required<Metadata>> {
  const tags = await readTags(source);
  const { exif, xmp, iptc } = tags;
  const read = { marks: marksIn(tags), factsVersion: FACTS_VERSION };
  if (isSidecar(source)) return { facts: read, orientation: 1 };

  const camera = unlessEmpty({
    model: cameraName(exif),
    serial: name(exif.BodySerialNumber) ?? name(xmp.SerialNumber),
    lens: name(exif.LensModel),
    focalLengthMm: measure(exif.FocalLength),
    aperture: measure(exif.FNumber),
    exposureSeconds: measure(exif.ExposureTime),
    iso: measure(exif.ISOSpeedRatings),
  });
  const credits = tidyCredits({
    creator: firstOf(xmp.creator, iptc['By-line'], exif.Artist).join('; '),
    copyright: firstOf(xmp.rights, iptc['Copyright Notice'], exif.Copyright)[0],
    credit: firstOf(xmp.Credit, iptc.Credit)[0],
  });
  // A RAW is itself what the catalogue holds, under the name that it has now.
  const exportedFrom = kindOf(source) === 'raw' ? undefined : sourceIn(tags);
  const orientation = measure(exif.Orientation) ?? 1;
  return {
    facts: { ...read, capturedAt: captureTime(tags), camera, credits, exportedFrom },
    orientation: Number.isInteger(orientation) && orientation <= 8 ? orientation : 1,
  };
}

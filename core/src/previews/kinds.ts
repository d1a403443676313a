import { splitName } from '../rules/splitName';

export type MediaKind = 'photo' | 'raw' | 'video' | 'audio' | 'pdf' | 'svg' | 'other';

export interface Typed {
  name: string;
  mimeType?: string | null;
}

const UNKNOWN_TYPE = 'application/octet-stream';

/** Each MIME type that we know, with its extensions. */
const FORMATS: Record<Exclude<MediaKind, 'other'>, Record<string, string>> = {
  photo: {
    'image/jpeg': 'jpg jpeg jpe jfif',
    'image/png': 'png',
    'image/webp': 'webp',
    'image/avif': 'avif',
    'image/gif': 'gif',
    'image/bmp': 'bmp',
    'image/tiff': 'tif tiff',
    'image/heic': 'heic',
    'image/heif': 'heif hif',
    'image/jxl': 'jxl',
    'image/vnd.adobe.photoshop': 'psd psb',
  },
  raw: {
    'image/x-adobe-dng': 'dng',
    'image/x-canon-cr2': 'cr2',
    'image/x-canon-cr3': 'cr3',
    'image/x-nikon-nef': 'nef nrw',
    'image/x-sony-arw': 'arw sr2 srf',
    'image/x-fuji-raf': 'raf',
    'image/x-olympus-orf': 'orf',
    'image/x-panasonic-rw2': 'rw2 rwl',
    'image/x-pentax-pef': 'pef',
    'image/x-dcraw': 'srw 3fr fff iiq erf',
  },
  video: {
    'video/mp4': 'mp4 m4v',
    'video/quicktime': 'mov',
    'video/webm': 'webm',
    'video/x-matroska': 'mkv',
    'video/x-msvideo': 'avi',
    'video/mp2t': 'mts m2ts',
  },
  audio: {
    'audio/mpeg': 'mp3',
    'audio/mp4': 'm4a',
    'audio/aac': 'aac',
    'audio/wav': 'wav',
    'audio/flac': 'flac',
    'audio/ogg': 'ogg oga opus',
    'audio/aiff': 'aif aiff',
  },
  pdf: { 'application/pdf': 'pdf' },
  svg: { 'image/svg+xml': 'svg' },
};

interface Format {
  kind: MediaKind;
  mimeType: string;
}

const byExtension = new Map<string, Format>();
const byMimeType = new Map<string, Format>();
for (const [kind, types] of Object.entries(FORMATS)) {
  for (const [mimeType, extensions] of Object.entries(types)) {
    const format = { kind: kind as MediaKind, mimeType };
    byMimeType.set(mimeType, format);
    for (const extension of extensions.split(' ')) byExtension.set(`.${extension}`, format);
  }
}

// The name goes first: systems call RAW files TIFF, and give HEIC no type at all.
function formatOf({ name, mimeType }: Typed): Format {
  const type = /^[\w.+-]+\/[\w.+-]+/.exec(mimeType?.toLowerCase() ?? '')?.[0] ?? UNKNOWN_TYPE;
  const known = byExtension.get(splitName(name)[1].toLowerCase()) ?? byMimeType.get(type);
  if (known) return known;
  const [family] = type.split('/');
  return { kind: family === 'video' || family === 'audio' ? family : 'other', mimeType: type };
}

export const kindOf = (file: Typed): MediaKind => formatOf(file).kind;

/** A well-formed MIME type, whatever the picker reported. */
export const mimeTypeOf = (file: Typed): string => formatOf(file).mimeType;

/** The kinds that get a thumbnail and a preview. */
export const isPictured = (kind: MediaKind): boolean =>
  kind === 'photo' || kind === 'raw' || kind === 'video';

export const isStill = (file: Typed): boolean => ['photo', 'raw'].includes(kindOf(file));

/** The file beside a photo in which a catalogue keeps its marks and edits. */
export const isSidecar = ({ name }: Typed): boolean => /\.xmp$/i.test(name);

export const hasMetadata = (file: Typed): boolean => isPictured(kindOf(file)) || isSidecar(file);

/** What a typed tile says, such as "INDD". Empty when the name has no short extension. */
export function typeLabel(name: string): string {
  const extension = splitName(name)[1].slice(1);
  return extension.length <= 5 ? extension.toUpperCase() : '';
}

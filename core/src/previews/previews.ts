import type { Bytes } from '../bytes';
import type { Span } from '../crypto/contentSizes';
import type { UnpartedRecord } from '../crypto/itemKeys';
import type { Typed } from './kinds';
import type { PicturePart, PixelSize } from './sizes';

export interface PreviewSource extends Typed {
  size: number;
  read(range: Span): Promise<Bytes>;
  /** The picked file, in a browser. */
  blob?: Blob;
  /** Where the platform's decoders can open the file. A phone needs it. */
  uri?: string;
}

/** The part of a file's records that comes from looking inside the file. */
export type MediaFacts = Omit<
  UnpartedRecord,
  'name' | 'hidesNumber' | 'originalName' | 'cameraName'
>;

/** Raise it when more is read from files, and those already stored are read again. */
export const FACTS_VERSION = 1;

/** Upright sRGB JPEGs that carry no EXIF. */
export interface Pictures {
  thumbnail: Bytes;
  preview: Bytes;
}

/** Plain bytes, by variant. */
export type PictureVariants = Partial<Record<string, Bytes>>;

export interface PreviewSet {
  facts: MediaFacts;
  /** Null for a file that has no picture, or that this device cannot decode. */
  pictures: (Pictures & PictureVariants) | null;
}

export interface Metadata {
  /** Without a `factsVersion` if the file could not be read. */
  facts: MediaFacts;
  /** EXIF's, from 1 to 8. */
  orientation?: number;
}

export interface Previews {
  /**
   * Works on two files at a time, or on more if they are urgent and the device has room. It gives
   * up on one that hangs, and rejects only if aborted.
   */
  make(source: PreviewSource, signal?: AbortSignal, isUrgent?: boolean): Promise<PreviewSet>;
  /** What the file's metadata says, without decoding the picture. Never rejects. */
  metadata(source: PreviewSource): Promise<Metadata>;
  /** The record's `capturedAt`, likewise. */
  captureTime(source: PreviewSource): Promise<string | undefined>;
}

/** Scales a picture, or only a part of it, to `size`. */
export type ShrinkJpeg = (
  jpeg: Bytes,
  size: PixelSize,
  quality: number,
  part?: PicturePart,
) => Promise<Bytes>;

export const NO_PREVIEWS: PreviewSet = { facts: {}, pictures: null };

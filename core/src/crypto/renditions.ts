// A file's renditions are its original and its pictures. Each picture has a variant, from an open
// set, and a revision. A rendition's name holds both, and is in its address, in every cache's key
// and in the label of its ciphertext, so that none can pass for another.
import type { Bytes } from '../bytes';
import type { Content, Rendition } from './content';
import { decryptedSize } from './contentSizes';

interface StoredPicture {
  revision: number;
  /** Of the ciphertext. */
  sizeBytes: number;
  /** A watermarked link is given the marked variant, listed in the clean one's place. */
  isMarked?: boolean;
}

/** By variant. A later release may store variants that this one does not know. */
export type StoredPictures = Record<string, StoredPicture>;

interface StoredFile {
  id: string;
  key: Bytes;
  sizeBytes: number;
  pictures: StoredPictures;
}

/** "preview" for a first revision, as release 1.0 named it, and then "preview.2". */
export const renditionName = (variant: string, revision = 1): Rendition =>
  revision === 1 ? variant : `${variant}.${revision}`;

export function parseRendition(rendition: Rendition): { variant: string; revision: number } {
  const [variant = '', revision = 1] = rendition.split('.');
  return { variant, revision: Number(revision) };
}

const MARKED = 'marked-';

export const markedVariant = (variant: string): string => MARKED + variant;
export const isMarkedVariant = (variant: string): boolean => variant.startsWith(MARKED);

/** The part of a gallery's cover that an upright phone shows. */
export const COVER_CUT = 'cover';

/** The variant of each cut, by that of the picture it is cut from. */
export const CUT_OF = new Map([
  ['preview', COVER_CUT],
  [markedVariant('preview'), markedVariant(COVER_CUT)],
]);

/** The name of the file's original, or of the revision of a picture that it now has. */
export function currentRendition(file: Pick<StoredFile, 'pictures'>, variant: string): Rendition {
  const picture = file.pictures[variant];
  return renditionName(picture?.isMarked ? markedVariant(variant) : variant, picture?.revision);
}

/** What it takes to decrypt the file's original or one of its pictures. */
export function contentOf(file: StoredFile, variant: string): Content {
  const plainSize =
    variant === 'original' ? file.sizeBytes : decryptedSize(file.pictures[variant]?.sizeBytes ?? 0);
  return { fileId: file.id, rendition: currentRendition(file, variant), key: file.key, plainSize };
}

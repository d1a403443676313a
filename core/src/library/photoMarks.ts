// Stars, labels, keywords and captions. They are in studio records, which no link can read.
import type { PhotoMarks } from '../crypto/itemKeys';
import { remembered } from '../lists';
import { isPictured, isSidecar, kindOf } from '../previews/kinds';
import { comparableName, comparableStem } from '../rules/names';
import { splitName, withoutNumber } from '../rules/splitName';
import { isFile, originalNameOf, studioOf, type FileItem, type Item } from './item';
import type { Tree } from './library';

/** Lightroom's five, and the two more that Capture One has. */
export const LABEL_COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
] as const;
export type LabelColour = (typeof LABEL_COLOURS)[number];

const NO_MARKS: PhotoMarks = {};

type Folders = Pick<Tree, 'children'>;

interface Sidecars {
  byStem: Map<string, FileItem>;
  /** Those that a RAW file has, which a JPEG of the same frame only borrows. */
  ofRaws: Set<FileItem | undefined>;
}

/** "IMG_1.CR3.xmp", as darktable names it, or "IMG_1.xmp", also once the photo has been renamed. */
function lookUp(byStem: Sidecars['byStem'], file: FileItem): FileItem | undefined {
  if (byStem.size === 0 || !isPictured(kindOf(file))) return undefined;
  const named = (name: string): FileItem | undefined =>
    byStem.get(comparableName(name)) ?? byStem.get(comparableStem(name));
  const first = originalNameOf(file);
  // "IMG_1 (2).CR3" was uploaded as "IMG_1.CR3" too, but "IMG_1.xmp" is its namesake's.
  const wasNumbered = file.name.startsWith(`${splitName(first)[0]} (`);
  return named(file.name) ?? (wasNumbered ? undefined : named(first));
}

/** A sidecar that is uploaded again is numbered, and takes the place of the first. */
function newestByStem(files: FileItem[]): Sidecars['byStem'] {
  const sidecars = files.filter(isSidecar).sort((a, b) => a.createdAt - b.createdAt);
  const numbered = sidecars.length > 0 ? files.filter(({ name }) => name.includes(').')) : [];
  const ofPhotos = new Set(
    numbered.filter((one) => !isSidecar(one)).map(({ name }) => comparableStem(name)),
  );
  const stemFor = ({ name }: FileItem): string =>
    comparableStem(ofPhotos.has(comparableStem(name)) ? name : withoutNumber(name));
  return new Map(sidecars.map((one) => [stemFor(one), one]));
}

const sidecarsByListing = new WeakMap<readonly Item[], Sidecars>();

function sidecarsBeside(library: Folders, file: FileItem): Sidecars {
  const siblings = library.children(file.parentId);
  return remembered(sidecarsByListing, siblings, () => {
    const files = siblings.filter(isFile);
    const byStem = newestByStem(files);
    const raws = byStem.size > 0 ? files.filter((one) => kindOf(one) === 'raw') : [];
    return { byStem, ofRaws: new Set(raws.map((raw) => lookUp(byStem, raw))) };
  });
}

/** A catalogue never writes into a RAW file, so a sidecar's marks replace those in its photo. */
export function marksOf(library: Folders, file: FileItem): PhotoMarks {
  if (isSidecar(file)) return NO_MARKS;
  const own = studioOf(file).marks;
  const { byStem, ofRaws } = sidecarsBeside(library, file);
  const sidecar = lookUp(byStem, file);
  const { marks, factsVersion } = sidecar ? studioOf(sidecar) : {};
  const isRead = Boolean(marks ?? factsVersion);
  const isBorrowed = isRead && ofRaws.has(sidecar) && kindOf(file) !== 'raw';
  return (isRead && !(isBorrowed && own) ? marks : own) ?? NO_MARKS;
}

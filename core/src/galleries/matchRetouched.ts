import { cameraNameOf, originalNameOf, studioOf, type FileItem } from '../library/item';
import { foldedStem } from '../library/nameKeys';
import { cameraTime } from '../library/sortItems';
import { groupBy, remembered } from '../lists';
import { kindOf } from '../previews/kinds';
import type { Replacement } from './arrangement';

const LAST_WORD = /[^\p{L}\p{N}]+[\p{L}\p{N}]*$/u;
const STARTS_WITH_NUMBER = /^\P{L}*\p{N}/u;
const ENDS_WITH_NUMBER = /\p{N}$/u;

function addTo<Key>(groups: Map<Key, FileItem[]>, key: Key, file: FileItem): void {
  remembered(groups, key, () => []).push(file);
}

/**
 * "dsc_41-edit-2" is tried whole, then as "dsc_41-edit", then as "dsc_41". A number after a photo's
 * name makes another frame, as "shoot-9" is to "shoot". It counts exports, as in "dsc_41-2", only
 * where the name has its frame's number already and the capture times agree.
 */
function namedLike(byStem: Map<string, FileItem[]>, file: FileItem): FileItem[] {
  const whole = foldedStem(originalNameOf(file));
  const time = cameraTime(file);
  for (let stem = whole; ; stem = stem.replace(LAST_WORD, '')) {
    const isSameFrame = (photo: FileItem): boolean =>
      !STARTS_WITH_NUMBER.test(whole.slice(stem.length)) ||
      (ENDS_WITH_NUMBER.test(stem) && time !== undefined && cameraTime(photo) === time);
    const named = byStem.get(stem)?.filter(isSameFrame) ?? [];
    if (named.length > 0 || !LAST_WORD.test(stem)) return named;
  }
}

const wasMadeFrom = (photo: FileItem, file: FileItem): boolean =>
  studioOf(photo).cameraName === cameraNameOf(file) && file.createdAt < photo.createdAt;

/** Two cameras can use one name, and their capture times tell them apart. */
function couldBecome(old: FileItem, retouched: FileItem): boolean {
  if (wasMadeFrom(old, retouched)) return false;
  const [was, is] = [cameraTime(old), cameraTime(retouched)];
  const kind = kindOf(old) === 'raw' ? 'photo' : kindOf(old);
  return kind === kindOf(retouched) && (!was || !is || was === is);
}

export const likenessOf = (file: FileItem): string =>
  [originalNameOf(file), file.sizeBytes, cameraTime(file)].join('/');

/** A received file, or one from release 1.0, has no hash. `findLibraryCopies` reads such files' bytes. */
export function isCertainCopy(one: FileItem, other: FileItem): boolean {
  const hash = studioOf(one).contentHash;
  return one.id === other.id || (hash !== undefined && hash === studioOf(other).contentHash);
}

/**
 * Pairs files with the gallery's photos that they are named after. In doubt, it pairs neither.
 * What the gallery holds or once held is passed over, and so are certain copies of that.
 */
export function matchRetouched(
  photos: readonly FileItem[],
  offered: readonly FileItem[],
  former: readonly FileItem[] = [],
): { pairs: Replacement[]; unmatched: FileItem[] } {
  const byStem = new Map<string, FileItem[]>();
  for (const photo of photos) {
    const names = [photo.name, originalNameOf(photo), cameraNameOf(photo)];
    for (const stem of new Set(names.map(foldedStem))) addTo(byStem, stem, photo);
  }

  const known = groupBy([...photos, ...former], likenessOf);
  const isKnown = (file: FileItem): boolean =>
    (known.get(likenessOf(file)) ?? []).some((one) => isCertainCopy(one, file));
  const fresh = [...new Set(offered)].filter((file) => kindOf(file) !== 'other' && !isKnown(file));
  const claims = new Map<string, FileItem[]>();
  for (const file of fresh) {
    const named = namedLike(byStem, file);
    const [old, another] = named.filter((photo) => couldBecome(photo, file));
    if (old && !another) addTo(claims, old.id, file);
  }

  const pairs = [...claims].flatMap(([oldFileId, [file, rival]]) =>
    file && !rival ? { oldFileId, newFileId: file.id } : [],
  );
  const paired = new Set(pairs.map(({ newFileId }) => newFileId));
  return { pairs, unmatched: fresh.filter(({ id }) => !paired.has(id)) };
}

export const isRetouchOf = (photo: FileItem, file: FileItem): boolean =>
  matchRetouched([photo], [file]).pairs.length > 0;

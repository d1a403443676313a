import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { isPhoto } from '../viewer/isPhoto';
import type { Roll } from './CameraRoll';
import { atSize } from './photoBatch';
import { readProgress, writeProgress, type Choices } from './savedToPhotos';
import type { PlacedFile } from './sharedFiles';
import { sheetLimits, takes } from './shareSheet';

/** How much of a download could go to Photos. */
export interface PhotoOffer {
  total: number;
  /** How many of them have not been saved before. */
  unsaved: number;
  /** Files of a type or a size that this phone's share sheet would refuse. */
  leftOut: number;
  /** Carries on with the unsaved ones, unless there are none or it is to start `afresh`. */
  begin(afresh?: boolean): Roll;
}

/** Null where there is no share sheet, or nothing that it would take. */
export function photoOffer(
  link: OpenedLink,
  files: PlacedFile[],
  choices: Choices,
): PhotoOffer | null {
  const { quality } = choices;
  const limits = sheetLimits();
  if (!limits) return null;
  const sized = files
    .filter(({ file }) => (quality === 'web' ? isPhoto(file) : !file.awaitsOriginal))
    .map(({ file }) => atSize(link, file, quality));
  const photos = sized.filter((file) => takes(limits, file));
  if (photos.length === 0) return null;

  const savedIds = new Set(readProgress(link)[quality]);
  const unsaved = photos.filter(({ shared }) => !savedIds.has(shared.id));
  const total = photos.length;
  return {
    total,
    unsaved: unsaved.length,
    leftOut: sized.length - total,
    begin(afresh = unsaved.length === 0) {
      if (!afresh) return { limits, choices, total, photos: unsaved };
      for (const { shared } of photos) savedIds.delete(shared.id);
      writeProgress(link, { [quality]: [...savedIds] });
      return { limits, choices, total, photos };
    },
  };
}

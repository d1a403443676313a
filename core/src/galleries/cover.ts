import { isFile, type FileItem } from '../library/item';
import type { Library } from '../library/library';
import type { FocalPoint } from './details';
import type { Gallery } from './gallery';

export const CENTRE: FocalPoint = { x: 0.5, y: 0.5 };

/** The chosen cover, or the first picture while there is none or it is in Recently Deleted. */
export const coverOf = (
  { coverFileId, firstPictureId }: Gallery,
  library: Library,
): FileItem | undefined =>
  [coverFileId, firstPictureId].map((id) => (id ? library.get(id) : undefined)).find(isFile);

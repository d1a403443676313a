import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import type { FileItem } from '@glassine/core/library/item';
import type { PictureCache } from '@glassine/core/previews/cache/pictureCache';
import { createContext } from 'react';

export interface Pictures {
  caches: Record<Picture, PictureCache>;
  /** Makes the pictures that a file lacks, if this device and its user can. */
  supply(file: FileItem, signal: AbortSignal): void;
}

export const PicturesContext = createContext<Pictures | null>(null);

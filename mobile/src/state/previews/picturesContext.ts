import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import type { PictureCache } from '@glassine/core/previews/cache/pictureCache';
import { createContext } from 'react';

export interface Pictures {
  caches: Record<Picture, PictureCache>;
}

export const PicturesContext = createContext<Pictures | null>(null);

import { kindOf } from '@glassine/core/previews/kinds';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';

/** A still picture that has a preview to show. */
export const isPhoto = (file: SharedFile): boolean =>
  Boolean(file.pictures.preview) && ['photo', 'raw'].includes(kindOf(file));

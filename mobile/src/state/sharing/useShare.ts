import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import { createContext } from 'react';
import { useProvided } from '../../useProvided';

/** What one link leads to: any mix of files and folders, or a gallery. */
export type Shareable = readonly Item[] | Gallery;

export const isGallery = (subject: Shareable): subject is Gallery => 'title' in subject;

export const ShareContext = createContext<((subject: Shareable) => void) | null>(null);

/** Gives the function that opens the share sheet. */
export function useShare(): (subject: Shareable) => void {
  return useProvided(ShareContext, 'SharingProvider');
}

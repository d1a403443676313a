import type { Client } from '@glassine/core/clients/client';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import { createContext } from 'react';
import { useProvided } from '../../useProvided';

/** What one link leads to: any mix of files and folders, or a gallery. */
export type Shareable = readonly Item[] | Gallery;

export const isGallery = (subject: Shareable): subject is Gallery => 'title' in subject;

/**
 * With `clientLinkId`, the sheet starts on Guests and attaches its link to that one. With
 * `forClient`, it starts with their addresses and files its link under them.
 */
type Share = (subject: Shareable, clientLinkId?: string, forClient?: Client) => void;

export const ShareContext = createContext<Share | null>(null);

/** Gives the function that opens the share sheet. */
export function useShare(): Share {
  return useProvided(ShareContext, 'SharingProvider');
}

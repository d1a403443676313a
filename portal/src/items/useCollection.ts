import { listItems, type LinkAccess } from '@glassine/core/visitors/sharedItems';
import { requiredContext } from '../kit/requiredContext';
import type { Collection, ReadPage } from './collection';

export const [CollectionProvider, useCollection] = requiredContext<Collection>('a collection');

/** The pages of a folder, or of the top of the link. */
export const pagesOf =
  (link: LinkAccess, folderId?: string, signal?: AbortSignal): ReadPage =>
  (page) =>
    listItems(link, { ...page, folderId, signal });

// A phone may close the tab while its share sheet is open, so progress is kept in the browser.
import { parseJson } from '@glassine/core/json';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { place } from '../link/place';
import { storage } from '../platform/storage';
import type { Quality } from './sharedFiles';

export interface Choices {
  scopeId: string;
  quality: Quality;
  pickedIds: string[];
}

/** For each size, the ids of the files that have gone through the sheet. A new version has a new id. */
interface Progress extends Partial<Record<Quality, string[]>> {
  /** What was being saved, until all of it has been. */
  unfinished?: Choices;
}

const keyOf = ({ targetId }: OpenedLink): string =>
  `glassine.photos.${place.peek().folderId ?? targetId}`;

export const readProgress = (link: OpenedLink): Progress =>
  parseJson(storage.get(keyOf(link)) ?? '') ?? {};

export function writeProgress(link: OpenedLink, change: Progress): void {
  storage.set(keyOf(link), JSON.stringify({ ...readProgress(link), ...change }));
}

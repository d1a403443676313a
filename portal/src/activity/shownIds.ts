import { computed, signal } from '@preact/signals';
import { hiddenPhotoIds } from '../audiences/hiddenPhotos';
import { updatedIds } from '../review/unseen';
import { commentCounts, picks } from './picks';

export type Filter = 'all' | 'updated' | 'favourites' | 'comments' | 'hidden';

export const filter = signal<Filter>('all');

export const favouriteIds = computed<ReadonlySet<string>>(() => new Set(picks.value.hearts));

/** The photos that the chosen filter lets through, or null for all of them. */
export const shownIds = signal<ReadonlySet<string> | null>(null);

/** Takes a snapshot, so that a photo stays under the finger that has just taken its heart back. */
export function chooseFilter(chosen: Filter): void {
  const ids = {
    all: null,
    updated: updatedIds.value,
    favourites: favouriteIds.value,
    comments: new Set(commentCounts.value.keys()),
    hidden: hiddenPhotoIds.value,
  };
  filter.value = chosen;
  shownIds.value = ids[chosen];
}

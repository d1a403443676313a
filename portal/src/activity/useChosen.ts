import { signal, type Signal } from '@preact/signals';
import { storage } from '../platform/storage';
import { picks } from './picks';
import { favouriteIds } from './shownIds';
import { useGallery } from './useGallery';

type Ids = ReadonlySet<string>;

interface Chosen {
  /** The favourites, less those unticked in the review. */
  chosen: Ids;
  toggle(photoId: string): void;
}

let unticked: Signal<Ids> | undefined;

/** Trimming can take an evening, so it outlives the review and a reload. */
function restoreUnticked(galleryId: string): Signal<Ids> {
  const key = `glassine.unticked.${galleryId}`;
  const ids = signal<Ids>(new Set(JSON.parse(storage.get(key) ?? '[]') as string[]));
  ids.subscribe((now) => storage.set(key, JSON.stringify([...now])));

  // A photo that loses its heart starts afresh, and counts if it is hearted again.
  let before = favouriteIds.peek();
  favouriteIds.subscribe((now) => {
    ids.value = new Set([...ids.peek()].filter((id) => now.has(id) || !before.has(id)));
    before = now;
  });
  return ids;
}

export function useChosen(): Chosen {
  const { id } = useGallery();
  const leftOut = (unticked ??= restoreUnticked(id));
  return {
    chosen: new Set(picks.value.hearts.filter((photoId) => !leftOut.value.has(photoId))),
    toggle(photoId) {
      const next = new Set(leftOut.value);
      if (!next.delete(photoId)) next.add(photoId);
      leftOut.value = next;
    },
  };
}

import { lists } from '#words/choosing';
import { downloads as text } from '#words/downloads';
import type { SharedGallery } from '@glassine/core/visitors/openLink';
import { picks } from '../activity/picks';
import { favouriteIds } from '../activity/shownIds';
import { photosIn, sendingOf } from '../choosing/chosen';
import type { PlacedFile } from './sharedFiles';

/** A part of a gallery or a folder that can be downloaded by itself. */
export interface Scope {
  id: string;
  label: string;
  inFileName?: string;
  isSection?: boolean;
  holds(placed: PlacedFile): boolean;
}

export const EVERYTHING: Scope = {
  id: 'everything',
  label: text.scopes.everything,
  holds: () => true,
};

/** Offered only if it has any. */
const ofPhotos = (names: Omit<Scope, 'holds'>, photoIds: ReadonlySet<string>): Scope[] =>
  photoIds.size > 0 ? [{ ...names, holds: ({ file }) => photoIds.has(file.photoId) }] : [];

const named = (
  id: 'favourites' | 'selection' | 'picked',
  photoIds: Iterable<string> = [],
): Scope[] =>
  ofPhotos({ id, label: text.scopes[id], inFileName: text.inFileName[id] }, new Set(photoIds));

function chosenScopes(): Scope[] {
  if (!picks.value.hasLists) return named('selection', sendingOf(undefined)?.photoIds);
  return (picks.value.lists ?? []).flatMap((list) => {
    const label = lists.name(list.name);
    return ofPhotos({ id: list.id, label, inFileName: label }, photosIn(list));
  });
}

/** Sections that share a name are one, as they are in a ZIP. */
function sectionScopes({ sections }: SharedGallery): Scope[] {
  const names = new Set(sections.flatMap(({ name, count }) => (count > 0 ? name : [])));
  if (names.size < 2) return [];
  return [...names].filter(Boolean).map((name) => ({
    id: `section ${name}`,
    label: name,
    inFileName: name,
    isSection: true,
    holds: ({ folders }) => folders[0] === name,
  }));
}

export function scopesOf(gallery: SharedGallery | null, pickedIds: string[]): Scope[] {
  const ofGallery = gallery
    ? [...named('favourites', favouriteIds.value), ...chosenScopes(), ...sectionScopes(gallery)]
    : [];
  return [EVERYTHING, ...ofGallery, ...named('picked', pickedIds)];
}

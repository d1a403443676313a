// The folders and files that every export has.
import type { Item } from '../library/item';
import { named } from './run';
import type { Place } from './saving/ledger';
import type { Scope } from './scope';

export const FRONT_PAGE = named(null, 'index.html');
export const PROBLEMS = named(null, 'Not exported.csv');
export const STUDIO = named(null, 'Studio');
/** What the front page leads to and shows. */
export const PAGES = named(null, 'Pages');
export const PICTURES = named(PAGES, 'pictures');

export const workspacePlace = ({ open: { workspace } }: Scope): Place => ({
  id: workspace.id,
  parentId: null,
  name: workspace.name,
});

export const libraryPlace = (scope: Scope): Place => named(workspacePlace(scope), 'Library');

export const deletedPlace = (scope: Scope): Place =>
  named(workspacePlace(scope), 'Recently Deleted');

/** The Library, or Recently Deleted. */
export const topPlaceOf = (scope: Scope, id: string): Place =>
  scope.deleted.tree.get(id) ? deletedPlace(scope) : libraryPlace(scope);

export const itemPlace = (scope: Scope, { id, parentId, name }: Item): Place => ({
  id,
  parentId: parentId ?? topPlaceOf(scope, id).id,
  name,
});

/** Sixteen folders, since a memory stick's can hold only about 13,000 such names each. */
export const picturesPlace = (fileId: string): Place => named(PICTURES, fileId.slice(0, 1));

export const picturePlace = (fileId: string, variant: 'thumbnail' | 'preview'): Place =>
  named(picturesPlace(fileId), `${fileId}${variant === 'preview' ? '-large' : ''}.jpg`);

export const pagePlace = (id: string): Place => named(PAGES, `${id}.html`);

import type { Columns } from '../../csv';
import { galleryPage } from '../page/galleryPage';
import { pagePlace, workspacePlace } from '../places';
import {
  csvEntry,
  fileEntry,
  jsonEntry,
  named,
  readOrList,
  type Entries,
  type Entry,
  type Run,
} from '../run';
import type { Place } from '../saving/ledger';
import { whereIn, type Scope } from '../scope';
import { loadGalleryRecord, type Deed, type GalleryRecord, type Photo } from './gallery';
import { listsIn } from './lists';

const PHOTO: Columns<{ photo?: Photo }> = {
  'File name': ({ photo }) => photo?.name,
  'Camera file name': ({ photo }) => photo?.cameraName,
  Path: ({ photo }) => photo?.path,
};

const PERSON: Columns<Deed> = {
  By: ({ by }) => by,
  Email: ({ email }) => email,
  Role: ({ role }) => role,
  When: ({ at }) => at,
};

function* tables(folder: Place, record: GalleryRecord): Generator<Entry> {
  const placed = record.sections
    .flatMap(({ name, photos }) => photos.map((photo) => ({ section: name, photo })))
    .map((row, index) => ({ ...row, position: index + 1 }));
  yield csvEntry(folder, 'order', placed, {
    Position: ({ position }) => position,
    Section: ({ section }) => section,
    ...PHOTO,
    'Hidden from guests': ({ photo }) => photo.isHidden,
  });

  const listed = listsIn(record).flatMap(({ name, state, picks }) =>
    picks.map((pick) => ({ ...pick, name, state })),
  );
  yield csvEntry(folder, 'lists', listed, {
    List: ({ name }) => name,
    State: ({ state }) => state,
    ...PHOTO,
    ...PERSON,
  });

  const notes = record.selections.flatMap(({ note: text, ...deed }) =>
    text ? { ...deed, text, photo: undefined, pin: undefined, to: null, resolvedAt: null } : [],
  );
  yield csvEntry(folder, 'comments', [...record.comments, ...notes], {
    ...PHOTO,
    Pin: ({ pin }) => pin,
    Comment: ({ text }) => text,
    ...PERSON,
    To: ({ to }) => to,
    Resolved: ({ resolvedAt }) => resolvedAt !== null,
  });
}

/** A folder for each gallery, and its page. Only one gallery's records are in memory at a time. */
export async function* galleryEntries(run: Run, scope: Scope, onEach: () => void): Entries {
  const all = named(workspacePlace(scope), 'Galleries');
  if (scope.galleries.length > 0) yield all;
  for (const gallery of scope.galleries) {
    const folder = { id: gallery.id, parentId: all.id, name: gallery.title };
    const subject = { name: gallery.title, where: whereIn(scope, all.name) };
    const record = await readOrList(run, subject, () => loadGalleryRecord(run, scope, gallery));
    onEach();
    if (!record) continue;
    yield folder;
    yield jsonEntry(folder, 'gallery', record);
    yield* tables(folder, record);
    yield fileEntry(pagePlace(gallery.id), galleryPage(run.ledger, scope.tree, gallery, record));
  }
}

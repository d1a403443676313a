import { listHidden, putHidden } from '../api/contracts/audiences';
import { readLists } from '../api/contracts/choosing';
import { saveList, withName } from '../choosing/namedLists';
import { idFrom, newSeed, type FormSeed } from '../crypto/formSeed';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { photoIdOf, type Arrangement } from './arrangement';
import { storeNewGallery } from './editGallery';
import type { Gallery } from './gallery';
import { loadContents } from './loadGalleries';

type NewIdOf = (id?: string) => string;

/** What was hidden from guests must not reach them through the copy. */
async function copyHidden(
  { account: { api } }: OpenWorkspace,
  from: { id: string; arrangement: Arrangement },
  copyId: string,
  newIdOf: NewIdOf,
): Promise<void> {
  const { items } = await api.call(listHidden, { params: { id: from.id } });
  const hidden = new Set(items.map(({ id }) => id));
  const ids = from.arrangement.sections.flatMap(({ id = '', fileIds }) => [
    ...(hidden.has(id) ? [newIdOf(id)] : []),
    ...fileIds.filter((fileId) => hidden.has(photoIdOf(from.arrangement, fileId))),
  ]);
  if (ids.length > 0)
    await api.call(putHidden, { params: { id: copyId }, body: { ids, hidden: true } });
}

/** A list that was made for certain links stays behind with them, and so does a due date. */
async function copyLists(
  { account }: OpenWorkspace,
  from: Gallery,
  copy: Gallery,
  newIdOf: NewIdOf,
): Promise<void> {
  const { lists } = await account.api.call(readLists, { params: { id: from.id } });
  for (const row of lists.filter(({ linkIds }) => linkIds === null)) {
    const list = await withName(account.primitives, from.key, row);
    await saveList(account, copy, {
      ...list,
      id: newIdOf(row.id),
      nameEnc: undefined,
      dueOn: null,
    });
  }
}

/**
 * A draft with the same design, photos, sections and lists, and none of the links or activity. It has
 * keys of its own, so the first gallery's clients can read nothing that is written in it.
 */
export async function duplicateGallery(
  open: OpenWorkspace,
  id: string,
  title: string,
  seed: FormSeed = newSeed(open.account.primitives),
): Promise<Gallery> {
  const { gallery, arrangement } = await loadContents(open, id);
  const newIdOf: NewIdOf = (earlier = '') => idFrom(seed, 'copy of', earlier);
  const { dateline, note, layout, theme, coverFileId, focalPoint, showBrand } = gallery;
  const { selectionMin, selectionMax } = gallery;
  const look = { dateline, note, layout, theme, coverFileId, focalPoint, showBrand };
  const contents = {
    ...arrangement,
    sections: arrangement.sections.map((section) => ({ ...section, id: newIdOf(section.id) })),
    photoIds: undefined,
    sectionSecret: undefined,
  };
  const design = { ...look, title, selectionMin, selectionMax };
  const copy = await storeNewGallery(open, design, contents, seed);
  await copyHidden(open, { id, arrangement }, copy.id, newIdOf);
  await copyLists(open, gallery, copy, newIdOf);
  return copy;
}

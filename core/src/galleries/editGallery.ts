import { isApiError } from '../api/errors';
import { patchGallery, postGallery, type Replacement } from '../api/contracts/galleries';
import { newId, newKey } from '../crypto/random';
import type { Item } from '../library/item';
import type { Library } from '../library/library';
import { grantItems, openShares } from '../sharing/shares';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import { addItems, requireWithinLimits } from './addItems';
import { EMPTY_ARRANGEMENT, fileIdsOf, type Arrangement } from './arrangement';
import { CENTRE } from './cover';
import { dayOfShoot } from './dateline';
import { sealContents, sealDesign, type Gallery, type GalleryDesign } from './gallery';
import { loadContents, loadGallery } from './loadGalleries';

const MOST_TRIES = 5;

const DEFAULT_DESIGN: Omit<GalleryDesign, 'title'> = {
  note: '',
  layout: 'grid',
  theme: 0,
  coverFileId: null,
  focalPoint: CENTRE,
  showBrand: true,
  selectionMin: null,
  selectionMax: null,
};

export type Rearrange = (arrangement: Arrangement, library: Library) => Arrangement;

const namesOf = ({ sections }: Arrangement): string[] => sections.map(({ name }) => name);

/** Each try starts from the gallery as it now is, so two editors' changes both stand. */
async function untilSaved<T>(save: () => Promise<T>, triesLeft = MOST_TRIES): Promise<T> {
  try {
    return await save();
  } catch (error) {
    if (triesLeft === 1 || !isApiError(error, 'gallery_changed')) throw error;
    return untilSaved(save, triesLeft - 1);
  }
}

export async function createGallery(
  open: OpenWorkspace,
  design: Pick<GalleryDesign, 'title'> & Partial<GalleryDesign>,
  items: readonly Item[],
  order = EMPTY_ARRANGEMENT.order,
): Promise<Gallery> {
  const { api, primitives: cipher } = open.account;
  const arrangement = addItems({ ...EMPTY_ARRANGEMENT, order }, await open.sync(), items);
  requireWithinLimits(arrangement);
  const identity = { id: newId(cipher), key: newKey(cipher) };
  const dateline = dayOfShoot(fileIdsOf(arrangement).flatMap((id) => open.library.get(id) ?? []));
  const draft = {
    ...DEFAULT_DESIGN,
    dateline,
    ...design,
    ...identity,
    sectionNames: namesOf(arrangement),
  };

  return withCurrentKey(open.account, open.workspace, async (workspace) => {
    const { id, keyring } = workspace;
    const body = {
      id: draft.id,
      design: await sealDesign(cipher, draft),
      contents: await sealContents(cipher, keyring, draft, arrangement),
    };
    await api.call(postGallery, { params: { id }, body });
    return loadGallery({ account: open.account, workspace }, draft.id);
  });
}

export function restyleGallery(
  open: OpenWorkspace,
  id: string,
  change: Partial<GalleryDesign>,
): Promise<void> {
  const { api, primitives: cipher } = open.account;
  return untilSaved(async () => {
    const gallery = await loadGallery(open, id);
    const design = await sealDesign(cipher, { ...gallery, ...change });
    await api.call(patchGallery, {
      params: { id },
      body: { version: gallery.version, design, grants: [] },
    });
  });
}

/** The cover follows its replacement, and lapses when its file leaves the gallery. */
function coverAfter(
  gallery: Gallery,
  arrangement: Arrangement,
  replaced?: Replacement[],
): Partial<GalleryDesign> {
  const coverFileId =
    replaced?.find(({ oldFileId }) => oldFileId === gallery.coverFileId)?.newFileId ??
    gallery.coverFileId;
  const remains = coverFileId !== null && fileIdsOf(arrangement).includes(coverFileId);
  return remains ? { coverFileId } : { coverFileId: null, focalPoint: CENTRE };
}

async function saveArrangement(
  { account, library }: OpenWorkspace,
  workspace: Workspace,
  id: string,
  rearrange: Rearrange,
  replaced?: Replacement[],
): Promise<Arrangement> {
  const cipher = account.primitives;
  const { gallery, ...stored } = await loadContents({ account, workspace }, id);
  const arrangement = rearrange(stored.arrangement, library);
  requireWithinLimits(arrangement);

  const before = new Set(fileIdsOf(stored.arrangement));
  const added = fileIdsOf(arrangement)
    .filter((fileId) => !before.has(fileId))
    .flatMap((fileId) => library.get(fileId) ?? []);
  const shares = await openShares(cipher, workspace.keyring, stored.shares);
  const ownShares = shares.filter(
    ({ targetType, targetIds }) => targetType === 'gallery' && targetIds.includes(id),
  );
  const cover = coverAfter(gallery, arrangement, replaced);
  const body = {
    version: gallery.version,
    design: await sealDesign(cipher, { ...gallery, ...cover, sectionNames: namesOf(arrangement) }),
    contents: await sealContents(cipher, workspace.keyring, gallery, arrangement),
    grants: await grantItems(cipher, ownShares, added),
    replaced,
  };
  await account.api.call(patchGallery, { params: { id }, body });
  return stored.arrangement;
}

/** Changes a gallery's files, and gives what they were. Its links get new keys in the same call. */
export async function rearrangeGallery(
  open: OpenWorkspace,
  id: string,
  rearrange: Rearrange,
  replaced?: Replacement[],
): Promise<Arrangement> {
  await open.sync();
  return untilSaved(() =>
    withCurrentKey(open.account, open.workspace, (workspace) =>
      saveArrangement(open, workspace, id, rearrange, replaced),
    ),
  );
}

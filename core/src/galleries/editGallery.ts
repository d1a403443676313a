import { isApiError } from '../api/errors';
import { patchGallery, postGallery, type GalleryChange } from '../api/contracts/galleries';
import { MAX_GRANTS_PER_CALL, type NewGrant } from '../api/contracts/sharing';
import { idFrom, keyFrom, newSeed, type FormSeed } from '../crypto/formSeed';
import type { Item } from '../library/item';
import type { Library } from '../library/library';
import { STANDARD_PRESETS } from '../presets/presets';
import { grantItems, openShares, type Keyed } from '../sharing/shares';
import { withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Member, OpenWorkspace } from '../workspaces/openWorkspace';
import { addItems, requireWithinLimits } from './addItems';
import { EMPTY_ARRANGEMENT, fileIdsOf, successorsIn, type Arrangement } from './arrangement';
import { CENTRE } from './cover';
import { dayOfShoot } from './dateline';
import { sealContents, sealDesign, type Gallery, type GalleryDesign } from './gallery';
import { loadContents, loadGallery, type GalleryContents } from './loadGalleries';
import { keyedSections, readyToSave } from './sections';

const MOST_TRIES = 5;

const DEFAULT_DESIGN: Omit<GalleryDesign, 'title'> = {
  ...STANDARD_PRESETS.gallery,
  coverFileId: null,
  focalPoint: CENTRE,
  selectionMin: null,
  selectionMax: null,
};

type NewDesign = Pick<GalleryDesign, 'title'> & Partial<GalleryDesign>;

export type Rearrange = (arrangement: Arrangement, library: Library) => Arrangement;

/** Sees a change as it is about to be saved, and stops it by throwing. */
export type ChangeCheck = (before: Arrangement, after: Arrangement) => Promise<void>;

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
  design: NewDesign,
  items: readonly Item[],
  {
    order = EMPTY_ARRANGEMENT.order,
    seed = newSeed(open.account.primitives),
    skippedIds = [] as string[],
    folderIds = [] as string[],
  } = {},
): Promise<Gallery> {
  const empty = { ...EMPTY_ARRANGEMENT, order, folderIds };
  return storeNewGallery(open, design, addItems(empty, await open.sync(), items, skippedIds), seed);
}

export async function storeNewGallery(
  open: OpenWorkspace,
  design: NewDesign,
  contents: Arrangement,
  seed: FormSeed,
): Promise<Gallery> {
  const { api, primitives: cipher } = open.account;
  const arrangement = readyToSave(cipher, contents);
  requireWithinLimits(arrangement);
  const identity = { id: idFrom(seed, 'gallery'), key: keyFrom(seed, 'gallery') };
  const dateline = dayOfShoot(fileIdsOf(arrangement).flatMap((id) => open.library.get(id) ?? []));
  const draft = { ...DEFAULT_DESIGN, dateline, ...design, ...identity };

  async function bringUpToDate(): Promise<void> {
    const stored = await loadGallery(open, draft.id);
    const isEdited = JSON.stringify({ ...stored, ...design }) !== JSON.stringify(stored);
    if (isEdited) await restyleGallery(open, draft.id, design);
  }

  return withCurrentKey(open.account, open.workspace, async (workspace) => {
    const { id, keyring } = workspace;
    const body = {
      id: draft.id,
      design: await sealDesign(cipher, draft),
      contents: await sealContents(cipher, keyring, draft, arrangement),
    };
    await api.call(postGallery, { params: { id }, body, ifTaken: bringUpToDate });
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
    const focalPoint = { ...gallery.focalPoint, ...change.focalPoint };
    const design = await sealDesign(cipher, { ...gallery, ...change, focalPoint });
    await api.call(patchGallery, {
      params: { id },
      body: { version: gallery.version, design, grants: [] },
    });
  });
}

/** The cover stays with its photo, and lapses when that leaves the gallery. */
function coverAfter(stored: GalleryContents, arrangement: Arrangement): Partial<GalleryDesign> {
  const before = stored.gallery.coverFileId;
  const coverFileId = before && successorsIn(arrangement, stored.arrangement)(before);
  const remains = coverFileId !== null && fileIdsOf(arrangement).includes(coverFileId);
  return remains ? { coverFileId } : { coverFileId: null, focalPoint: CENTRE };
}

/** A link to chosen sections gets no new section's key. */
async function grantsFor(
  { account: { primitives: cipher }, workspace }: Member,
  stored: GalleryContents,
  arrangement: Arrangement,
  addedFiles: readonly Keyed[],
): Promise<NewGrant[]> {
  const shares = (await openShares(cipher, workspace.keyring, stored.shares)).filter(
    ({ targetType, targetIds }) => targetType === 'gallery' && targetIds[0] === stored.gallery.id,
  );
  const whole = shares.filter(({ id }) =>
    stored.shares.some((row) => row.id === id && row.hasAllSections),
  );
  const before = new Set(keyedSections(stored.arrangement).map(({ id }) => id));
  const addedSections = keyedSections(arrangement).filter(({ id }) => !before.has(id));
  return [
    ...(await grantItems(cipher, whole, addedSections)),
    ...(await grantItems(cipher, shares, addedFiles)),
  ].slice(0, MAX_GRANTS_PER_CALL);
}

async function sealChange(
  member: Member,
  stored: GalleryContents,
  changed: Arrangement,
  addedFiles: readonly Keyed[],
): Promise<GalleryChange> {
  const cipher = member.account.primitives;
  const { gallery } = stored;
  const arrangement = readyToSave(cipher, changed);
  const cover = coverAfter(stored, arrangement);
  return {
    version: gallery.version,
    design: await sealDesign(cipher, { ...gallery, ...cover, sectionNames: undefined }),
    contents: await sealContents(cipher, member.workspace.keyring, gallery, arrangement),
    grants: await grantsFor(member, stored, arrangement, addedFiles),
  };
}

function withLatestContents<T>(
  open: Member,
  id: string,
  save: (member: Member, stored: GalleryContents) => Promise<T>,
): Promise<T> {
  return untilSaved(() =>
    withCurrentKey(open.account, open.workspace, async (workspace) => {
      const member = { account: open.account, workspace };
      return save(member, await loadContents(member, id));
    }),
  );
}

/** Changes a gallery's files, and gives what they were. Its links get new keys in the same call. */
export async function rearrangeGallery(
  open: OpenWorkspace,
  id: string,
  rearrange: Rearrange,
  { isUndo, check }: Pick<GalleryChange, 'isUndo'> & { check?: ChangeCheck } = {},
): Promise<Arrangement> {
  await open.sync();
  return withLatestContents(open, id, async (member, stored) => {
    const arrangement = rearrange(stored.arrangement, open.library);
    requireWithinLimits(arrangement);
    await check?.(stored.arrangement, arrangement);
    const before = new Set(fileIdsOf(stored.arrangement));
    const added = fileIdsOf(arrangement)
      .filter((fileId) => !before.has(fileId))
      .flatMap((fileId) => open.library.get(fileId) ?? []);
    const body = { ...(await sealChange(member, stored, arrangement, added)), isUndo };
    await open.account.api.call(patchGallery, { params: { id }, body });
    return stored.arrangement;
  });
}

/** True of a gallery whose sections' names are still in its title, where release 1.0 put them. */
export const needsUpgrade = (gallery: Gallery): boolean => gallery.sectionNames !== undefined;

/** Moves each section's name under a key of its own. Any change to the files does so too. */
export function upgradeGallery(open: Member, id: string): Promise<void> {
  return withLatestContents(open, id, async (member, stored) => {
    if (!needsUpgrade(stored.gallery)) return;
    const body = { ...(await sealChange(member, stored, stored.arrangement, [])), isUpgrade: true };
    await open.account.api.call(patchGallery, { params: { id }, body });
  });
}

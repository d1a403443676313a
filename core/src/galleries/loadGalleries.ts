import { getGallery, getGalleryContents } from '../api/contracts/galleries';
import type { WrappedShare } from '../api/contracts/sharing';
import { workspaceKey } from '../crypto/workspaceKeys';
import type { SavedRead } from '../sync/savedReplies';
import type { Member } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import type { Arrangement } from './arrangement';
import { galleryContents, openGalleryRow, type Gallery } from './gallery';
import { withStoredSectionIds, withUnknownDetails } from './sections';

export interface GalleryContents {
  gallery: Gallery;
  arrangement: Arrangement;
  shares: (WrappedShare & { hasAllSections: boolean })[];
}

export async function loadGallery({ account, workspace }: Member, id: string): Promise<Gallery> {
  const row = await account.api.call(getGallery, { params: { id } });
  return openGalleryRow(account.primitives, workspace.keyring, { ...row, id });
}

export async function loadContents(
  { account: { api, primitives }, workspace: { keyring } }: Member,
  id: string,
): Promise<GalleryContents> {
  const { contentsEnc, sections, shares, ...row } = await api.call(getGalleryContents, {
    params: { id },
  });
  const key = workspaceKey(keyring, row.keyVersion);
  const stored = await galleryContents.open(primitives, key, id, contentsEnc);
  return {
    gallery: await openGalleryRow(primitives, keyring, { ...row, id }),
    arrangement: await withUnknownDetails(primitives, withStoredSectionIds(id, stored), sections),
    shares,
  };
}

export const savedArrangement = (workspace: Workspace, id: string): SavedRead<Arrangement> => ({
  subjectId: id,
  name: 'contents',
  read: async (account) => (await loadContents({ account, workspace }, id)).arrangement,
});

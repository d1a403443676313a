import * as z from 'zod';
import { plainLine } from '../api/contracts/fields';
import type { GalleryRow, SealedContents, SealedDesign } from '../api/contracts/galleries';
import type { Bytes } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { sealedJson, wrappedKey } from '../crypto/sealed';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { ORDERS, type Arrangement, type Section } from './arrangement';
import { galleryDetails, type GalleryDetails } from './details';
import { sealSections } from './sections';

export const MAX_TITLE_LENGTH = 120;
export const galleryTitle = plainLine(MAX_TITLE_LENGTH).min(1, 'Enter a title.');
export const galleryDateline = plainLine(60);
export const galleryNote = z.string().trim().max(1000, 'Use at most 1,000 characters.');

/** Everything that an editor chooses, apart from the files. */
export type GalleryDesign = Omit<SealedDesign, 'titleEnc'> & Omit<GalleryDetails, 'sectionNames'>;

export type Gallery = Omit<
  GalleryRow,
  'titleEnc' | 'outlineEnc' | 'galleryKeyWrapped' | 'keyVersion'
> &
  GalleryDetails & { key: Bytes; outline: Omit<Section, 'fileIds'>[] };

/** Under the workspace key, bound to the gallery's id. */
export const galleryKey = wrappedKey('gallery key');

/** Under the workspace key, not the gallery's: clients hold that one, and could forge a list. */
export const galleryContents = sealedJson<Arrangement>(
  'gallery contents',
  z.object({
    order: z.enum(ORDERS),
    sections: z.array(
      z.object({ id: z.string().optional(), name: z.string(), fileIds: z.array(z.string()) }),
    ),
    leftOutIds: z.array(z.string()).default([]),
    photoIds: z.record(z.string(), z.string()).optional(),
    sectionSecret: z.string().optional(),
    folderIds: z.array(z.string()).optional(),
    takesRaws: z.boolean().optional(),
    clockShifts: z.record(z.string(), z.number()).optional(),
  }),
);

/** Under the workspace key too, since a link may lack some sections. */
const galleryOutline = sealedJson(
  'gallery outline',
  z.array(z.object({ id: z.string().optional(), name: z.string() })),
);

export async function openGalleryRow(
  cipher: Cipher,
  keyring: Keyring,
  { titleEnc, outlineEnc, galleryKeyWrapped, keyVersion, ...row }: GalleryRow,
): Promise<Gallery> {
  const membersKey = workspaceKey(keyring, keyVersion);
  const key = await galleryKey.open(cipher, membersKey, row.id, galleryKeyWrapped);
  const outline = outlineEnc
    ? await galleryOutline.open(cipher, membersKey, row.id, outlineEnc)
    : [];
  return { ...row, ...(await galleryDetails.open(cipher, key, row.id, titleEnc)), key, outline };
}

export async function sealDesign(
  cipher: Cipher,
  gallery: GalleryDesign & Pick<Gallery, 'id' | 'key' | 'sectionNames'>,
): Promise<SealedDesign> {
  const { id, key, layout, theme, coverFileId, showBrand, selectionMin, selectionMax } = gallery;
  const titleEnc = await galleryDetails.seal(cipher, key, id, gallery);
  return { titleEnc, layout, theme, coverFileId, showBrand, selectionMin, selectionMax };
}

export async function sealContents(
  cipher: Cipher,
  keyring: Keyring,
  { id, key }: Pick<Gallery, 'id' | 'key'>,
  arrangement: Arrangement,
): Promise<SealedContents> {
  const named = arrangement.sections.filter(({ name }) => name);
  return {
    keyVersion: keyring.keyVersion,
    galleryKeyWrapped: await galleryKey.seal(cipher, workspaceKey(keyring), id, key),
    contentsEnc: await galleryContents.seal(cipher, workspaceKey(keyring), id, arrangement),
    outlineEnc:
      named.length > 0 ? await galleryOutline.seal(cipher, workspaceKey(keyring), id, named) : null,
    sections: await sealSections(cipher, arrangement),
    photoIds: arrangement.photoIds ?? {},
  };
}

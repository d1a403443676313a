import * as z from 'zod';
import { MAX_DETAILS_BYTES, MAX_GALLERY_ITEMS, MAX_SECTIONS } from '../../rules/galleryLimits';
import { LAYOUTS, THEMES } from '../../rules/galleryThemes';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import {
  byId,
  bytes,
  ciphertext,
  count,
  done,
  id,
  recordOf,
  storedRecord,
  time,
  wrappedKeyBytes,
} from './fields';
import { next, pageOf, pageQuery } from './paging';
import { GRANTS_BODY_BYTES, newGrants, wrappedShare } from './sharing';
import { keyVersion } from './workspaces';

const MAX_CONTENTS_BYTES = 5 * MB;
const MAX_OUTLINE_BYTES = MAX_SECTIONS * 600;
const CONTENTS_BODY_BYTES = 10 * MB;

export const selectionLimit = z.int().min(1).max(MAX_GALLERY_ITEMS).nullable();

const design = z.object({
  titleEnc: bytes(MAX_DETAILS_BYTES),
  layout: z.enum(LAYOUTS),
  theme: count.max(THEMES.length - 1),
  /** The file that the cover's photo has now. */
  coverFileId: id.nullable(),
  showBrand: z.boolean(),
  selectionMin: selectionLimit,
  selectionMax: selectionLimit,
});

export const areLimitsInOrder = (
  limits: Pick<SealedDesign, 'selectionMin' | 'selectionMax'>,
): boolean => (limits.selectionMin ?? 0) <= (limits.selectionMax ?? Infinity);

const checkedDesign = design.refine(
  areLimitsInOrder,
  'The minimum can’t be more than the maximum.',
);

const wrappedGallery = { keyVersion, galleryKeyWrapped: wrappedKeyBytes };

const areDistinct = (ids: string[]): boolean => new Set(ids).size === ids.length;

const contents = z
  .object({
    ...wrappedGallery,
    contentsEnc: bytes(MAX_CONTENTS_BYTES),
    outlineEnc: bytes(MAX_OUTLINE_BYTES).nullish(),
    sections: z
      .array(z.object({ id, nameEnc: bytes(2048), fileIds: z.array(id).max(MAX_GALLERY_ITEMS) }))
      .max(MAX_SECTIONS),
    /** Each photo's id, by its file's. A photo that is not named here has its file's id. */
    photoIds: recordOf(id, id, MAX_GALLERY_ITEMS),
  })
  .refine(({ sections, photoIds }) => {
    const fileIds = sections.flatMap((section) => section.fileIds);
    const photos = fileIds.map((fileId) => photoIds[fileId] ?? fileId);
    const lists = [fileIds, photos, sections.map((section) => section.id)];
    return fileIds.length <= MAX_GALLERY_ITEMS && lists.every(areDistinct);
  }, 'A gallery holds up to 20,000 files, each once.');

export const galleryRow = z.object({
  id,
  workspaceId: id,
  ...design.shape,
  ...wrappedGallery,
  /** Its named sections, if it has any. */
  outlineEnc: ciphertext(MAX_OUTLINE_BYTES).nullish(),
  version: count,
  /** Files in Recently Deleted are left out of these two. */
  itemCount: count,
  firstPictureId: id.nullable(),
  createdAt: time,
  updatedAt: time,
  publishedAt: time.nullable(),
  /** It has been published, and is not now. */
  isPaused: z.boolean().default(false),
  archivedAt: time.nullable().default(null),
});

const newGallery = z.object({ id, design: checkedDesign, contents });

const galleryChange = z.object({
  /** The version that the change was made to. */
  version: z.int32(),
  design: checkedDesign,
  contents: contents.optional(),
  grants: newGrants,
  /** Nobody edited it: a device is only bringing it to today's format. */
  isUpgrade: z.boolean().optional(),
  /** Its swaps take earlier ones back, so the files that leave are versions no more. */
  isUndo: z.boolean().optional(),
});

export type SealedDesign = z.infer<typeof design>;
export type SealedContents = z.infer<typeof contents>;
export type GalleryRow = z.infer<typeof galleryRow>;
export type NewGallery = z.infer<typeof newGallery>;
export type GalleryChange = z.infer<typeof galleryChange>;

export const listGalleries = endpoint({
  summary: 'List a workspace’s galleries, last changed first',
  method: 'GET',
  path: '/workspaces/:id/galleries',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ galleries: pageOf(galleryRow), next }),
});

export const postGallery = endpoint({
  summary: 'Create a draft gallery',
  method: 'POST',
  path: '/workspaces/:id/galleries',
  access: 'unlocked',
  params: byId,
  body: newGallery,
  maxBodyBytes: CONTENTS_BODY_BYTES,
  response: done,
});

export const getGallery = endpoint({
  summary: 'Read a gallery’s design',
  method: 'GET',
  path: '/galleries/:id',
  access: 'unlocked',
  params: byId,
  response: galleryRow,
});

export const getGalleryContents = endpoint({
  summary: 'Read a gallery with its list of files and the shares that follow it',
  method: 'GET',
  path: '/galleries/:id/contents',
  access: 'unlocked',
  params: byId,
  response: galleryRow.extend({
    contentsEnc: ciphertext(MAX_CONTENTS_BYTES),
    sections: z.array(z.object({ id, nameEnc: storedRecord.nullable() })).max(MAX_SECTIONS),
    /** Any that do not fit get their keys later, as owed. */
    shares: pageOf(wrappedShare.extend({ hasAllSections: z.boolean() })),
  }),
});

export const patchGallery = endpoint({
  summary: 'Save a gallery’s design or files, unless someone else saved first',
  method: 'PATCH',
  path: '/galleries/:id',
  access: 'unlocked',
  params: byId,
  body: galleryChange,
  maxBodyBytes: CONTENTS_BODY_BYTES + GRANTS_BODY_BYTES,
  response: done,
});

export const putGalleryPublished = endpoint({
  summary: 'Publish or unpublish a gallery',
  method: 'PUT',
  path: '/galleries/:id/published',
  access: 'unlocked',
  params: byId,
  body: z.object({ published: z.boolean() }),
  response: done,
});

export const putGalleryArchived = endpoint({
  summary: 'Archive a gallery or bring it back, leaving its links as they are',
  method: 'PUT',
  path: '/galleries/:id/archived',
  access: 'unlocked',
  params: byId,
  body: z.object({ archived: z.boolean() }),
  response: done,
});

export const deleteGallery = endpoint({
  summary: 'Delete a gallery with its links and activity, keeping its files',
  method: 'DELETE',
  path: '/galleries/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});

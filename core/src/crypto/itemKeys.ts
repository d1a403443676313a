import * as z from 'zod/mini';
import { sealedJson, wrappedKeyWith } from './sealed';

const detail = z.optional(z.string().check(z.maxLength(200)));
const measure = z.optional(z.number().check(z.positive()));

/** These belong in the studio record. */
const studioFacts = {
  /** The name at upload. It survives renames, so a selection can be found in a catalogue. */
  originalName: z.optional(z.string()),
  /** For a retouched file, the camera's name for the photo that it replaced in a gallery. */
  cameraName: z.optional(z.string()),
  camera: z.optional(
    z.object({
      model: detail,
      lens: detail,
      focalLengthMm: measure,
      aperture: measure,
      exposureSeconds: measure,
      iso: measure,
    }),
  ),
};

const recordSchema = z.object({
  name: z.string(),
  /** Its " (2)" only tells it from the file that it replaced, so galleries leave that out. */
  hidesNumber: z.optional(z.boolean()),
  /** In pixels, once upright. */
  width: measure,
  height: measure,
  /** The camera's clock, `2027-01-04T09:12:30`, with its offset from UTC if it recorded one. */
  capturedAt: detail,
  durationSeconds: measure,
  blurhash: detail,
  ...studioFacts,
});

/**
 * A record with the studio's facts still in it: one from release 1.0, or from a file request's
 * sender, who has no workspace key and puts the file's path in `originalName`.
 */
export type UnpartedRecord = z.infer<typeof recordSchema>;

/** What whoever has a link to the item can read. */
export type ItemRecord = Omit<UnpartedRecord, keyof typeof studioFacts>;

/** `nameEnc`: under the item's key, bound to the item's id. */
export const itemRecord = sealedJson('item record', recordSchema);

const studioSchema = z.object({
  ...studioFacts,
  /** Of the plain file. A received file has none, since its sender's word is not taken for it. */
  contentHash: detail,
});

/** What only the studio should know about a file. */
export type StudioRecord = z.infer<typeof studioSchema>;

/** `studioEnc`: under the workspace key, which no link receives, bound to the file's id. */
export const studioRecord = sealedJson('studio record', studioSchema);

/** Under the workspace key, bound to the item's id. Devices trust this parent and this hold. */
export const itemKey = wrappedKeyWith(
  'item key',
  z.object({ parentId: z.nullable(z.string()), isHeld: z.optional(z.boolean()) }),
);

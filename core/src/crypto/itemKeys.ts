import * as z from 'zod/mini';
import { sealedJson, wrappedKeyWith } from './sealed';

const detail = z.optional(z.string().check(z.maxLength(200)));
const measure = z.optional(z.number().check(z.positive()));

const marksSchema = z.object({
  /** From 1 to 5, or -1 for a rejected photo. */
  stars: z.optional(z.number()),
  /** One of `LABEL_COLOURS`, or the photographer's own word for a label whose colour is not told. */
  label: detail,
  keywords: z.optional(z.array(z.string())),
  caption: z.optional(z.string()),
});

/** What the photographer noted in a camera or a catalogue. */
export type PhotoMarks = z.infer<typeof marksSchema>;

/** These belong in the studio record. */
const studioFacts = {
  /** The name at upload. It survives renames, so a selection can be found in a catalogue. */
  originalName: z.optional(z.string()),
  /** For a retouched file, the camera's name for the photo that it replaced in a gallery. */
  cameraName: z.optional(z.string()),
  /** The file that it, or the photo that it replaced, was exported from, as its XMP says. */
  exportedFrom: z.optional(
    z.object({
      name: z.string(),
      /** The name that it once had, which the catalogue may since have changed. */
      isFormer: z.optional(z.boolean()),
    }),
  ),
  camera: z.optional(
    z.object({
      model: detail,
      /** Tells two bodies of one model apart. */
      serial: detail,
      lens: detail,
      focalLengthMm: measure,
      aperture: measure,
      exposureSeconds: measure,
      iso: measure,
    }),
  ),
  /** As this file holds them. Read a photo's with `marksOf`, which also looks at its sidecar. */
  marks: z.optional(marksSchema),
  /** The `FACTS_VERSION` of the app that last looked inside the file. */
  factsVersion: measure,
};

const recordSchema = z.object({
  name: z.string(),
  /** Its " (2)" only tells it from the file that it replaced, so galleries leave that out. */
  hidesNumber: z.optional(z.boolean()),
  /** In pixels, once upright. */
  width: measure,
  height: measure,
  /** Some decoders ignore the original's orientation, so only its pictures are shown. */
  needsTurning: z.optional(z.boolean()),
  /**
   * The camera's clock, `2027-01-04T09:12:30`, with the fraction and the offset from UTC that it
   * recorded. It ends in `Z` for a video that tells only the time in UTC.
   */
  capturedAt: detail,
  /** The file's own date when it was uploaded, in milliseconds since 1970. */
  modifiedAt: measure,
  /** What a web-size copy is signed with. */
  credits: z.optional(z.object({ creator: detail, copyright: detail, credit: detail })),
  durationSeconds: measure,
  blurhash: detail,
  ...studioFacts,
});

/**
 * A record with the studio's facts still in it: one from release 1.0, or from a file request's
 * sender, who has no workspace key and puts the file's path in `originalName`.
 */
export type UnpartedRecord = z.infer<typeof recordSchema>;

export const STUDIO_FACTS = Object.keys(studioFacts) as (keyof typeof studioFacts)[];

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

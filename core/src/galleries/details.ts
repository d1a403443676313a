import * as z from 'zod/mini';
import { sealedJson } from '../crypto/sealed';

const fraction = z.number().check(z.gte(0), z.lte(1));

const detailsSchema = z.object({
  title: z.string(),
  /** Under the title: the day of the shoot, in the studio's own words. */
  dateline: z.optional(z.string()),
  note: z.string(),
  /** The point of the cover that stays in view, from its top left. */
  focalPoint: z.object({ x: fraction, y: fraction }),
  /** Only in a gallery that is still as release 1.0 stored it. */
  sectionNames: z.optional(z.array(z.string())),
});

export type GalleryDetails = z.infer<typeof detailsSchema>;
export type FocalPoint = GalleryDetails['focalPoint'];

/** `titleEnc`: under the gallery's key, bound to the gallery's id. */
export const galleryDetails = sealedJson('gallery details', detailsSchema);

/** A section's `nameEnc`: under the section's key, bound to the section's id. */
export const sectionDetails = sealedJson('section details', z.object({ name: z.string() }));

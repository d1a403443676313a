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
  sectionNames: z.array(z.string()),
});

export type GalleryDetails = z.infer<typeof detailsSchema>;
export type FocalPoint = GalleryDetails['focalPoint'];

/** `titleEnc`: under the gallery's key, bound to the gallery's id. */
export const galleryDetails = sealedJson('gallery details', detailsSchema);

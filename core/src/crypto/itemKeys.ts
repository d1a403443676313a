import * as z from 'zod';
import { sealedJson, wrappedKeyWith } from './sealed';

const detail = z.string().max(200).optional();
const measure = z.number().positive().optional();

const recordSchema = z.object({
  name: z.string(),
  /** The name at upload. It survives renames, so a selection can be found in a catalogue. */
  originalName: z.string().optional(),
  /** In pixels, once upright. */
  width: measure,
  height: measure,
  /** The camera's clock, `2027-01-04T09:12:30`, with its offset from UTC if it recorded one. */
  capturedAt: detail,
  camera: z
    .object({
      model: detail,
      lens: detail,
      focalLengthMm: measure,
      aperture: measure,
      exposureSeconds: measure,
      iso: measure,
    })
    .optional(),
  durationSeconds: measure,
  blurhash: detail,
});

export type ItemRecord = z.infer<typeof recordSchema>;

/** `nameEnc`: under the item's key, bound to the item's id. */
export const itemRecord = sealedJson('item record', recordSchema);

/** Under the workspace key, bound to the item's id. This parent is the one that devices trust. */
export const itemKey = wrappedKeyWith('item key', z.object({ parentId: z.string().nullable() }));

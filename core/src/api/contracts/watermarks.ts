import * as z from 'zod';
import { sealedBrand } from './brand';
import { endpoint } from './endpoint';
import { byId, bytes, done, id } from './fields';

export const UNMARKED_AT_ONCE = 250;

const settingsEnc = bytes(2048);
const count = z.int().nonnegative();

export const getOwnWatermark = endpoint({
  summary: 'Read one’s own watermark, or null for the standard one',
  method: 'GET',
  path: '/account/watermark',
  access: 'unlocked',
  response: z.object({ settingsEnc: settingsEnc.nullable() }),
});

export const putWatermark = endpoint({
  summary: 'Set one’s watermark, on any plan, which puts every marked picture out of date',
  method: 'PUT',
  path: '/account/watermark',
  access: 'unlocked',
  body: z.object({ settingsEnc, usesLogo: z.boolean() }),
  response: done,
});

export const getWatermark = endpoint({
  summary: 'Read the watermark of a workspace’s owner, with the brand if it draws the logo',
  method: 'GET',
  path: '/workspaces/:id/watermark',
  access: 'unlocked',
  params: byId,
  response: z.object({
    version: count,
    settingsEnc: settingsEnc.nullable(),
    brand: sealedBrand.nullable(),
  }),
});

export const listUnmarked = endpoint({
  summary: 'List the next files whose watermarked pictures are missing or out of date',
  method: 'GET',
  path: '/workspaces/:id/unmarked-files',
  access: 'unlocked',
  params: byId,
  query: z.object({ skip: z.coerce.number().int().min(0).max(10_000_000) }),
  response: z.object({ fileIds: z.array(id).max(UNMARKED_AT_ONCE) }),
});

const markingProgress = z.object({
  /** The files that can be marked, and those of them that have the current mark. */
  total: count,
  marked: count,
  /** Photos that a watermarked link does not show yet. */
  waiting: count,
  /** Pictures that it leaves out, since they have no preview to draw on. */
  withoutPreview: count,
});

export type MarkingProgress = z.infer<typeof markingProgress>;

export const getMarkingProgress = endpoint({
  summary: 'Count a gallery’s photos that have, and that await, the watermark',
  method: 'GET',
  path: '/galleries/:id/marking',
  access: 'unlocked',
  params: byId,
  response: markingProgress,
});

import * as z from 'zod';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { someIds, threadComment } from './activity';
import { deletedPins, verdict } from './clientActions';
import { endpoint } from './endpoint';
import { byId, count, id, time } from './fields';
import { after, next, pageOf, pageQuery } from './paging';
import { verdictRow } from './reviewVisits';

const photoTally = z.object({
  id,
  hearts: count,
  /** How many people hearted it or sent it in a selection. */
  picks: count,
  comments: count,
  openNotes: count,
  /** The current version's number, and how many there are. */
  version: count,
  versions: count,
  verdict: z.nullable(verdict),
});

/** Its id is its file's. */
const photoVersion = z.object({ id, number: count, swappedAt: time.nullable() });

export type PhotoTally = z.infer<typeof photoTally>;
export type PhotoVersion = z.infer<typeof photoVersion>;

export const listPhotoTallies = endpoint({
  summary: 'Count the hearts, comments and versions of each photo that has any, with its approval',
  method: 'GET',
  path: '/galleries/:id/tallies',
  access: 'unlocked',
  params: byId,
  query: z.object({ ids: someIds }),
  response: z.object({ photos: z.array(photoTally).max(MAX_GALLERY_ITEMS) }),
});

export const listVerdicts = endpoint({
  summary: 'List who approved each current version, or asked for changes',
  method: 'GET',
  path: '/galleries/:id/verdicts',
  access: 'unlocked',
  params: byId,
  query: z.object({ after, photoId: id.optional() }),
  response: z.object({ verdicts: pageOf(verdictRow), next }),
});

export const listOpenThreads = endpoint({
  summary: 'List the comments on every photo that has an unresolved one, oldest first',
  method: 'GET',
  path: '/galleries/:id/comments',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ comments: pageOf(threadComment), deletedPins, next }),
});

export const listPhotoVersions = endpoint({
  summary: 'List a photo’s versions, oldest first. One that was never swapped has none.',
  method: 'GET',
  path: '/galleries/:id/photos/:photoId/versions',
  access: 'unlocked',
  params: z.object({ id, photoId: id }),
  query: pageQuery,
  response: z.object({ versions: pageOf(photoVersion), next }),
});

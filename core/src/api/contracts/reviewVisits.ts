import * as z from 'zod/mini';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { verdict } from './clientActions';
import { endpoint } from './endpoint';
import { count, done, id, shortText, time } from './miniFields';
import { next, pageOf, pageQuery } from './paging';
import { sharedFile } from './visitors';

export const MOST_SEEN_PER_CALL = 1000;

/** What one person says of a photo's current version. */
export const verdictRow = z.object({
  id,
  photoId: id,
  versionId: id,
  verdict,
  visitorId: id,
  /** Empty for someone who has given no name, and null for the visitor who is asking. */
  author: z.nullable(shortText),
  createdAt: time,
});

export type VerdictRow = z.infer<typeof verdictRow>;

export const listSharedVerdicts = endpoint({
  summary: 'List the approvals and requests for changes that a visitor may see',
  method: 'GET',
  path: '/visit/verdicts',
  access: 'link',
  query: pageQuery,
  response: z.object({ verdicts: pageOf(verdictRow), next }),
});

export const listUnseenSwaps = endpoint({
  summary: 'List the photos that have a new version since the visitor last looked',
  method: 'GET',
  path: '/visit/updated',
  access: 'link',
  response: z.object({
    swaps: z.array(z.object({ id, photoId: id })).check(z.maxLength(MAX_GALLERY_ITEMS)),
  }),
});

export const markSeen = endpoint({
  summary: 'Say that a visitor has seen these new versions and comments',
  method: 'POST',
  path: '/visit/seen',
  access: 'link',
  body: z.object({ ids: z.array(id).check(z.maxLength(MOST_SEEN_PER_CALL)) }),
  response: done,
});

export const listSharedVersions = endpoint({
  summary: 'List the versions of a photo that a link may compare, oldest first',
  method: 'GET',
  path: '/visit/photos/:photoId/versions',
  access: 'link',
  params: z.object({ photoId: id }),
  query: pageQuery,
  response: z.object({ versions: pageOf(z.object({ ...sharedFile.shape, number: count })), next }),
});

import * as z from 'zod';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { listHeading } from './choosing';
import { commentBytes, VERDICTS } from './clientActions';
import { endpoint } from './endpoint';
import { byId, id, shortText, time } from './fields';
import { after, next, pageOf } from './paging';

/** How many rows a page has. A selection can name 20,000 photos, and a heart only one. */
export const RECORDS_PER_PAGE = { picks: 2000, comments: 200, selections: 5 };

const ids = z.array(id).max(MAX_GALLERY_ITEMS).nullable();

const actionRecord = z.object({
  id,
  type: z.enum(['heart', 'pick', 'comment', 'selection', ...VERDICTS]),
  /** Who did it, or for the studio's comment, whom it answers. Empty for someone with no name. */
  client: shortText,
  email: shortText.nullable(),
  visitorId: id.nullable(),
  isGuest: z.boolean(),
  /** The member who wrote it. */
  repliedBy: shortText.nullable(),
  /** With the file that it had at the time. A selection has the lists instead. */
  photoId: id.nullable(),
  fileId: id.nullable(),
  photoIds: ids,
  fileIds: ids,
  list: z.nullable(listHeading),
  bodyEnc: z.nullable(commentBytes),
  isSuperseded: z.boolean(),
  createdAt: time,
  resolvedAt: time.nullable(),
  reopenedAt: time.nullable(),
});

export type ActionRecord = z.infer<typeof actionRecord>;
export type RecordKind = keyof typeof RECORDS_PER_PAGE;

export const listActionRecords = endpoint({
  summary: 'List all of a gallery’s picks, comments or selections, oldest first, for an export',
  method: 'GET',
  path: '/galleries/:id/records',
  access: 'unlocked',
  params: byId,
  query: z.object({ kind: z.enum(['picks', 'comments', 'selections']), after }),
  response: z.object({ records: pageOf(actionRecord, RECORDS_PER_PAGE.picks), next }),
});

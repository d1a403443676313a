import * as z from 'zod';
import { ACTIVITY_KINDS } from '../../rules/activityKinds';
import { listHeading } from './choosing';
import { commentBytes, commentRow, deletedPins, picks } from './clientActions';
import { endpoint } from './endpoint';
import { byId, count, done, id, recordOf, shortText, time } from './fields';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { after, next, pageOf, pageQuery } from './paging';
import { orUnreadable } from './unreadable';

/** How many photos a row shows of the many that it may stand for. */
export const SAMPLE_SIZE = 10;

export const MOST_BY_ID = 100;
export const MOST_NAMED_HEARTS = 20;
/** A whole gallery, and as many again that have left it. */
export const MOST_SWAPPED_PICKS = 2 * MAX_GALLERY_ITEMS;

/** In a query: only these, separated by commas. */
export const someIds = z
  .string()
  .max(MOST_BY_ID * 37)
  .refine((ids) => ids.split(',').every((one) => id.safeParse(one).success))
  .optional();

const kind = z.enum(ACTIVITY_KINDS);

/** A row of the feed. For a comment or a selection, its id is that comment's or selection's. */
export const activityEntry = z.object({
  id,
  kind,
  workspaceId: id,
  /** The gallery, link, signature request or file request. */
  subjectId: id,
  visitorId: id.nullable(),
  /** The link that it came through, if that is known. */
  linkId: id.nullable(),
  /** Empty for someone who has given no name. */
  actor: shortText,
  count,
  /** How many guests it stands for. Otherwise one. */
  people: count,
  updatedAt: time,
  unread: z.boolean(),
  photoIds: z.array(id).max(SAMPLE_SIZE),
  /** The file of each of those photos. */
  fileIds: z.array(id).max(SAMPLE_SIZE),
  bodyEnc: z.nullable(commentBytes),
  resolvedAt: time.nullable(),
  /** The named list of a selection or a run of picks. */
  list: z.nullish(listHeading),
});

/** Of a gallery's comments, and again of its selections. */
export const MOST_WAITING = 20;

/** A comment with no answer, or a selection with nothing done about it. */
const waitingAction = z.object({
  id,
  type: z.enum(['comment', 'selection']),
  visitorId: id,
  linkId: id.nullable(),
  listId: id.nullable(),
  actor: shortText,
  /** A selection's first. */
  photoId: id.nullable(),
  fileId: id.nullable(),
  at: time,
  /** A selection's photos, or all of the gallery's comments that wait, with the time of the last. */
  count,
  latest: time,
});

/** Its id is that of the gallery, signature request or file request. */
export const subjectNews = z.object({
  id,
  workspaceId: id,
  unread: count,
  /** Names the newest unread item, so that marking as read spares what arrives after it. */
  mark: count,
  latest: z.object({ kind, at: time }),
  /** Oldest first. */
  waiting: z
    .array(waitingAction)
    .max(2 * MOST_WAITING)
    .default([]),
});

const galleryClient = z.object({
  id,
  label: shortText,
  email: shortText.nullable(),
  /** When they first came. */
  createdAt: time,
  hearts: count,
  selection: activityEntry.extend({ reopenedAt: time.nullable() }).nullable(),
});

/** With neither a client nor a link, it is a note of the studio's own. */
export const threadComment = z.object({
  ...commentRow.shape,
  /** Who wrote it, or whom it answers. */
  visitorId: id.nullable(),
  /** The link whose holders all read it. */
  sharedOn: id.nullable(),
  resolvedAt: time.nullable(),
});

const clientPicks = z.object({
  ...picks.shape,
  /** Each photo's file, by the photo's id. A photo that is not named here has its file's id. */
  fileIds: recordOf(id, id, MOST_SWAPPED_PICKS),
});

export type ClientPicks = z.infer<typeof clientPicks>;
export type ActivityEntry = z.infer<typeof activityEntry>;
export type WaitingAction = z.infer<typeof waitingAction>;
export type SubjectNews = z.infer<typeof subjectNews>;
export type GalleryClient = z.infer<typeof galleryClient>;
export type ThreadComment = z.infer<typeof threadComment>;

export const listActivity = endpoint({
  summary: 'Page through activity, newest first',
  method: 'GET',
  path: '/activities',
  access: 'unlocked',
  query: z.object({
    entryId: id.optional(),
    subjectId: id.optional(),
    visitorId: id.optional(),
    after,
  }),
  response: z.object({
    entries: pageOf(orUnreadable(activityEntry, ['id', 'workspaceId', 'updatedAt'])),
    next,
  }),
});

export const markRead = endpoint({
  summary: 'Mark an entry, a subject or everything as read, for the caller alone',
  method: 'POST',
  path: '/activities/read',
  access: 'unlocked',
  body: z.object({ subjectId: id.optional(), entryId: id.optional(), mark: count }),
  response: done,
});

export const readOwnerMarker = endpoint({
  summary: 'Get the marker that keeps the caller’s own opens out of the count',
  method: 'GET',
  path: '/activities/marker',
  access: 'unlocked',
  response: z.object({ marker: shortText }),
});

export const listGalleryClients = endpoint({
  summary: 'List the clients who have acted in a gallery',
  method: 'GET',
  path: '/galleries/:id/clients',
  access: 'unlocked',
  params: byId,
  query: z.object({
    after,
    ids: someIds,
  }),
  response: z.object({ clients: pageOf(galleryClient), next }),
});

export const listGuestFavourites = endpoint({
  summary: 'List the photos that a link’s guests hearted, the most hearted first',
  method: 'GET',
  path: '/links/:id/favourites',
  access: 'unlocked',
  params: byId,
  response: z.object({
    photos: z.array(z.object({ photoId: id, fileId: id, hearts: count })).max(MAX_GALLERY_ITEMS),
  }),
});

export const readClientPicks = endpoint({
  summary: 'Read one client’s hearts, comments and selections',
  method: 'GET',
  path: '/galleries/:id/clients/:visitorId',
  access: 'unlocked',
  params: z.object({ id, visitorId: id }),
  query: pageQuery,
  /** Its comments come in pages. */
  response: clientPicks.extend({ next }),
});

export const reopenSelection = endpoint({
  summary: 'Let a client send their selection again',
  method: 'POST',
  path: '/galleries/:id/selections/:selectionId/reopen',
  access: 'unlocked',
  params: z.object({ id, selectionId: id }),
  response: done,
});

export const readPhotoThreads = endpoint({
  summary: 'Read every client’s comments on a photo, and who hearted it',
  method: 'GET',
  path: '/galleries/:id/photos/:photoId/comments',
  access: 'unlocked',
  params: z.object({ id, photoId: id }),
  query: pageQuery,
  response: z.object({
    comments: pageOf(threadComment),
    deletedPins,
    next,
    /** The first few of `hearts` people, leaving out guests. */
    heartedBy: z.array(id).max(MOST_NAMED_HEARTS),
    hearts: count,
  }),
});

export const replyToClient = endpoint({
  summary: 'Write on a photo, to one client, to everyone on a link, or to the studio alone',
  method: 'POST',
  path: '/galleries/:id/comments',
  access: 'unlocked',
  params: byId,
  body: z
    .object({
      id,
      photoId: id,
      versionId: id.optional(),
      visitorId: id.optional(),
      sharedOn: id.optional(),
      bodyEnc: commentBytes,
    })
    .refine(
      ({ visitorId, sharedOn }) => !visitorId || !sharedOn,
      'Name a client or a link, not both.',
    ),
  response: done,
});

export const resolveComment = endpoint({
  summary: 'Resolve a comment, or take that back',
  method: 'PUT',
  path: '/galleries/:id/comments/:commentId/resolved',
  access: 'unlocked',
  params: z.object({ id, commentId: id }),
  body: z.object({ resolved: z.boolean() }),
  response: done,
});

const linkOpen = z.object({ id, visitor: shortText, openedAt: time, isOwnerOpen: z.boolean() });
export type LinkOpen = z.infer<typeof linkOpen>;

export const listLinkOpens = endpoint({
  summary: 'List a link’s opens, latest first',
  method: 'GET',
  path: '/links/:id/opens',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ opens: pageOf(linkOpen), next }),
});

export const claimLinkOpen = endpoint({
  summary: 'Say that an open was the studio’s own',
  method: 'POST',
  path: '/links/:id/opens/:openId/claim',
  access: 'unlocked',
  params: z.object({ id, openId: id }),
  response: done,
});

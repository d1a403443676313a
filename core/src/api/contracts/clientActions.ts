import * as z from 'zod/mini';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { endpoint } from './endpoint';
import { bytes, ciphertext, count, done, id, shortText, time } from './miniFields';
import { ownerMarker } from './visitors';
import { next, pageOf, pageQuery } from './paging';

export const MAX_ACTIONS_PER_CALL = 25;
export const MOST_UNPICKED = 100;
export const MOST_DELETED_PINS = 2000;

/** Room for 2,000 characters of any script, and a stroke. */
const MAX_COMMENT_BYTES = 15_000;
export const commentBytes = bytes(MAX_COMMENT_BYTES);
const storedComment = ciphertext(MAX_COMMENT_BYTES);

const photoIds = z.array(id).check(z.maxLength(MAX_GALLERY_ITEMS));
const chosenIds = photoIds.check(z.minLength(1));

export const VERDICTS = ['approval', 'changeRequest'] as const;
export const verdict = z.enum(VERDICTS);

export const commentRow = z.object({
  id,
  photoId: id,
  bodyEnc: storedComment,
  /** The member who replied, or null for a client's comment. */
  repliedBy: z.nullable(shortText),
  createdAt: time,
  editedAt: z.nullable(time),
  /** The file that it was made on, and that version's number unless its swap was undone. */
  versionId: z.nullable(id),
  version: z.nullable(count),
  isShared: z.boolean(),
  /** For a visitor: the name, perhaps empty, of the other client who wrote it. */
  author: z.nullable(shortText),
  isUnread: z.boolean(),
});

export const HIGHEST_PIN = 9999;
export const pinSchema = z.int().check(z.gte(1), z.lte(HIGHEST_PIN));

/** What is left of a pinned comment that was deleted, so that no other pin takes its number. */
const deletedPin = z.object({
  id,
  photoId: id,
  versionId: z.nullable(id),
  isShared: z.boolean(),
  createdAt: time,
  pin: pinSchema,
});
export const deletedPins = z.optional(z.array(deletedPin).check(z.maxLength(MOST_DELETED_PINS)));

const heart = { id, type: z.literal('heart'), on: z.boolean() };
const comment = { id, type: z.literal('comment'), bodyEnc: commentBytes };
/** The page said that others on the link would see it. Without this it is private. */
const isShared = z.optional(z.boolean());
const selection = {
  id,
  type: z.literal('selection'),
  bodyEnc: z.nullable(commentBytes),
  /** Left out in a gallery with no named lists. */
  listId: z.optional(id),
  isShared,
};
const onList = { id, listId: id, photoId: id, isShared };

const photoAction = z.discriminatedUnion('type', [
  z.object({ ...heart, photoId: id }),
  z.object({
    ...comment,
    photoId: id,
    /** The file that the client was looking at. By default, the photo's present one. */
    versionId: z.optional(id),
    isShared,
  }),
  z.object({ ...selection, photoIds: chosenIds }),
  z.object({ ...onList, type: z.literal('pick') }),
  /** It takes out the visitor's own picks, and those of others that they had seen. */
  z.object({
    ...onList,
    type: z.literal('unpick'),
    pickIds: z.array(id).check(z.maxLength(MOST_UNPICKED)),
  }),
  z.object({ id, type: z.literal('leaveOut'), photoIds, on: z.boolean() }),
  z.object({ id, type: z.literal('editComment'), commentId: id, bodyEnc: commentBytes }),
  z.object({ id, type: z.literal('deleteComment'), commentId: id, pin: z.optional(pinSchema) }),
  /** The page shows this copy meanwhile. The server brings back its own. */
  z.object({ id, type: z.literal('restoreComment'), comment: commentRow }),
  z.object({
    id,
    type: z.literal('verdict'),
    photoId: id,
    versionId: id,
    verdict: z.nullable(verdict),
  }),
]);

/** An action may name a photo by its file instead, as those that release 1.0 left in browsers do. */
const clientAction = z.union([
  photoAction,
  z.object({ ...heart, fileId: id }),
  z.object({ ...comment, fileId: id }),
  z.object({ ...selection, fileIds: chosenIds }),
]);

export const selectionRow = z.object({
  id,
  photoIds,
  bodyEnc: z.nullable(storedComment),
  createdAt: time,
  reopenedAt: z.nullable(time),
});

/** All that one client has done in one gallery. */
export const picks = z.object({
  /** Rises by one with each call that changes the picks, from any browser or from the studio. */
  revision: count,
  /** The ids of the photos. */
  hearts: photoIds,
  /** The hearts that are unticked in the unnamed list. */
  leftOut: z.optional(photoIds),
  /** The gallery has named lists, in place of the unnamed one. */
  hasLists: z.optional(z.boolean()),
  comments: pageOf(commentRow),
  deletedPins,
  /** Of the unnamed list: the one that stands, then the one before it. */
  selections: z.array(selectionRow).check(z.maxLength(2)),
});

const refusal = z.object({ id, code: shortText, message: shortText });

export type Verdict = z.infer<typeof verdict>;
export type ClientAction = z.infer<typeof clientAction>;
export type PhotoAction = z.infer<typeof photoAction>;
export type CommentRow = z.infer<typeof commentRow>;
export type DeletedPin = z.infer<typeof deletedPin>;
export type SelectionRow = z.infer<typeof selectionRow>;
export type Picks = z.infer<typeof picks>;
export type Refusal = z.infer<typeof refusal>;

export const readOwnPicks = endpoint({
  summary: 'Read a visitor’s own hearts, comments and selections',
  method: 'GET',
  path: '/visit/picks',
  access: 'link',
  query: pageQuery,
  /** Its comments come in pages. */
  response: z.object({ ...picks.shape, next }),
});

export const sendClientActions = endpoint({
  summary: 'Apply a visitor’s actions in order, each at most once',
  method: 'POST',
  path: '/visit/actions',
  access: 'link',
  body: z.object({
    actions: z.array(clientAction).check(z.minLength(1), z.maxLength(MAX_ACTIONS_PER_CALL)),
  }),
  maxBodyBytes: 2 * 1024 * 1024,
  response: z.object({
    revision: count,
    refused: z.array(refusal).check(z.maxLength(MAX_ACTIONS_PER_CALL)),
  }),
});

export const followOwnPicks = endpoint({
  summary: 'Stream changes to a link, to what it holds and to the visitor’s picks',
  method: 'GET',
  path: '/visit/events',
  access: 'link',
});

export const logOpen = endpoint({
  summary: 'Say that a person is looking at the decrypted page',
  method: 'POST',
  path: '/visit/opens',
  access: 'link',
  body: z.object({ marker: ownerMarker }),
  response: done,
});

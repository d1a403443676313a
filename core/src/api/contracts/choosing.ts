import * as z from 'zod/mini';
import { MAX_GALLERY_ITEMS } from '../../rules/galleryLimits';
import { selectionRow } from './clientActions';
import { endpoint } from './endpoint';
import { bytes, count, done, id, recordOf, shortText } from './miniFields';
import { next, pageOf, pageQuery } from './paging';
import { nameVisitor, visitorLabel } from './visitors';

export const MAX_LISTS = 10;
export const MAX_LIST_LINKS = 50;
export const PICKS_PER_PAGE = 2000;
export const MOST_NAMED_CHOOSERS = 3;

const limit = z.nullable(z.int().check(z.gte(1), z.lte(MAX_GALLERY_ITEMS)));

const listSettings = z.object({
  nameEnc: bytes(1024),
  selectionMin: limit,
  selectionMax: limit,
  /** A day with no zone, so that the studio and its client read the same one. */
  dueOn: z.nullable(z.iso.date().check(z.maxLength(10), z.startsWith('2'))),
  /** With `linkIds`, everyone on those links fills one list. Without, each link has its own. */
  isTogether: z.boolean(),
  /** The links that fill it, or null for every link that takes selections. */
  linkIds: z.nullable(z.array(id).check(z.minLength(1), z.maxLength(MAX_LIST_LINKS))),
});

const listRow = z.object({ id, ...listSettings.shape });

export const listHeading = z.pick(listRow, { id: true, nameEnc: true, selectionMax: true });

/** How far one person, or the people who choose together, have got with one list. */
const listProgress = z.object({
  listId: id,
  /** Who acted last, and through which link. */
  visitorId: id,
  linkId: z.nullable(id),
  /** A few of the `people`. */
  visitorIds: z.array(id).check(z.maxLength(MOST_NAMED_CHOOSERS)),
  people: count,
  count,
  isSent: z.boolean(),
});

const listPick = z.object({
  id,
  listId: id,
  photoId: id,
  /** Empty for someone who has given no name, and null for the visitor who is asking. */
  author: z.nullable(shortText),
});

const ownLists = z.object({
  lists: z.array(z.omit(listRow, { linkIds: true })).check(z.maxLength(MAX_LISTS)),
  /** The one that stands, for each list that has been sent. */
  sendings: z.array(z.object({ ...selectionRow.shape, listId: id })).check(z.maxLength(MAX_LISTS)),
  listPicks: pageOf(listPick, PICKS_PER_PAGE),
  next,
});

const choice = z.object({
  list: z.nullable(listHeading),
  /** The sending, then the one before it. Empty for a list in progress. */
  selections: z.array(selectionRow).check(z.maxLength(2)),
  isSuperseded: z.boolean(),
  isTogether: z.boolean(),
  /** What the list holds now, with who first picked each. */
  picked: z.array(z.object({ photoId: id, visitorId: id })).check(z.maxLength(MAX_GALLERY_ITEMS)),
  /** Each photo's file, by the photo's id. A photo that is not named here has its file's id. */
  fileIds: recordOf(id, id, 2 * MAX_GALLERY_ITEMS),
});

export type SealedList = z.infer<typeof listSettings>;
export type ListRow = z.infer<typeof listRow>;
export type ListHeading = z.infer<typeof listHeading>;
export type ListProgress = z.infer<typeof listProgress>;
export type ListPick = z.infer<typeof listPick>;
export type OwnListRows = z.infer<typeof ownLists>;
export type Choice = z.infer<typeof choice>;

export const readLists = endpoint({
  summary: 'Read a gallery’s named lists, and how far its clients have got with them',
  method: 'GET',
  path: '/galleries/:id/lists',
  access: 'unlocked',
  params: z.object({ id }),
  response: z.object({
    lists: z.array(listRow).check(z.maxLength(MAX_LISTS)),
    /** The most lately changed. */
    progress: pageOf(listProgress),
  }),
});

export const putList = endpoint({
  summary: 'Add or change a named list. The first takes over the selections made so far',
  method: 'PUT',
  path: '/galleries/:id/lists/:listId',
  access: 'unlocked',
  params: z.object({ id, listId: id }),
  body: listSettings,
  response: done,
});

export const deleteList = endpoint({
  summary: 'Remove a named list, keeping what was sent from it',
  method: 'DELETE',
  path: '/galleries/:id/lists/:listId',
  access: 'unlocked',
  params: z.object({ id, listId: id }),
  response: done,
});

export const readChoice = endpoint({
  summary: 'Read one of a client’s sendings, or a list as they have it now',
  method: 'GET',
  path: '/galleries/:id/clients/:visitorId/choice',
  access: 'unlocked',
  params: z.object({ id, visitorId: id }),
  query: z.partial(z.object({ selectionId: id, listId: id, linkId: id })),
  response: choice,
});

export const readOwnLists = endpoint({
  summary: 'Read the named lists that a link fills, with the picks that the visitor may see',
  method: 'GET',
  path: '/visit/lists',
  access: 'link',
  query: pageQuery,
  response: ownLists,
});

export const changePerson = endpoint({
  summary: 'Say that another person is now using this browser',
  method: 'POST',
  path: '/visit/person',
  access: 'link',
  body: z.object({ label: visitorLabel }),
  response: nameVisitor.response,
});

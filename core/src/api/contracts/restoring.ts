import * as z from 'zod';
import { DAY } from '../../clock';
import { TARGET_TYPES } from '../../crypto/shareKeys';
import { MAX_FOLDER_DEPTH } from '../../rules/depth';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, count, done, id, shortText, storedRecord, time } from './fields';
import { MAX_ITEMS_PER_CALL } from './library';
import { next, PAGE_ROWS, pageOf, pageQuery } from './paging';
import { MAX_TEAMMATES } from './team';

/** A restore from an older backup loses changes that no journal still has. */
export const JOURNAL_KEPT_MS = 90 * DAY;
export const REPLAY_BYTES = 2 * MB;
export const MOST_ROTATIONS_AT_ONCE = 20;
export const MOST_OWNERS_NAMED = 10;
/** Each names two ids, and an entry has to fit `sealedEntry`. */
export const MOST_VERSIONS_PER_PLACING = 400;
const MOST_LEFT_PAUSED = 20_000;

/** Only the server can read or make one, and only for the account that it was given to. */
const sealedEntry = z
  .string()
  .regex(/^[\w.-]*$/)
  .max(100_000);

const journalEntry = z.object({ id: z.guid(), changedAt: time, sealed: sealedEntry });

const ids = z.array(id).max(MAX_ITEMS_PER_CALL);

/** Where some files and folders went, or some of a gallery's photos, or which files those were given. */
const placing = z.discriminatedUnion('to', [
  z.object({ to: z.literal('trash'), ids, isUndone: z.boolean() }),
  z.object({ to: z.literal('folder'), ids, path: z.array(id).max(MAX_FOLDER_DEPTH) }),
  z.object({
    to: z.literal('section'),
    ids,
    galleryId: id,
    /** Null for out of the gallery. */
    section: z.object({ id, nameEnc: storedRecord }).nullable(),
  }),
  z.object({
    to: z.literal('version'),
    galleryId: id,
    photos: z.array(z.object({ id, fileId: id })).max(MOST_VERSIONS_PER_PLACING),
  }),
]);

const pause = z.object({
  /** Null if the service has never been restored. */
  restoredAt: time.nullable(),
  linkCount: count,
  members: z.array(z.object({ id, displayName: shortText, email: shortText })).max(MAX_TEAMMATES),
  /** The owners who have yet to resume the caller's own access. */
  waitingFor: z.array(shortText).max(MOST_OWNERS_NAMED),
});

const pausedLink = z.object({
  id,
  workspaceId: id,
  targetType: z.enum(TARGET_TYPES),
  firstTargetId: id,
  targetCount: count,
  firstRecipient: shortText.nullable(),
  createdAt: time,
});

const resumption = z.object({
  /** The restore that the owner is answering. */
  restoredAt: time,
  /** The links and members that stay paused. */
  exceptIds: z.array(id).max(MOST_LEFT_PAUSED),
});

export type JournalEntry = z.infer<typeof journalEntry>;
export type Placing = z.infer<typeof placing>;
export type Pause = z.infer<typeof pause>;
export type PausedLink = z.infer<typeof pausedLink>;
export type Resumption = z.infer<typeof resumption>;

export const readJournal = endpoint({
  summary:
    'Page through the sealed changes to who may see what, which a device keeps for a restore',
  method: 'GET',
  path: '/journal',
  access: 'unlocked',
  query: z.object({ ...pageQuery.shape, since: z.coerce.number().pipe(time) }),
  response: z.object({
    entries: pageOf(journalEntry),
    next,
    /** The first page's is the `since` of the next reading. */
    readUpTo: time,
    restoredAt: time.nullable(),
    /** How often the caller's workspaces need a new key, to get past all that a restore has lost. */
    rotationsOwed: count.max(MOST_ROTATIONS_AT_ONCE),
  }),
});

export const replayJournal = endpoint({
  summary: 'Hand back a journal’s entries. Each that a restore lost takes access away again, once',
  method: 'POST',
  path: '/journal/replay',
  access: 'unlocked',
  body: z.object({ entries: z.array(sealedEntry).max(PAGE_ROWS) }),
  maxBodyBytes: REPLAY_BYTES,
  response: done,
});

export const listPlacings = endpoint({
  summary: 'List where the journal says that a workspace’s files and photos went, oldest first',
  method: 'GET',
  path: '/workspaces/:id/placings',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ placings: pageOf(placing), next }),
});

export const getPause = endpoint({
  summary: 'Say what a restore has paused, in the caller’s studio and for the caller',
  method: 'GET',
  path: '/pause',
  access: 'unlocked',
  response: pause,
});

export const listPausedLinks = endpoint({
  summary: 'List the paused links in the caller’s studio, newest first',
  method: 'GET',
  path: '/pause/links',
  access: 'unlocked',
  query: pageQuery,
  response: z.object({ links: pageOf(pausedLink), next }),
});

export const postResumption = endpoint({
  summary: 'Resume the paused links and members in the caller’s studio',
  method: 'POST',
  path: '/pause/resumption',
  access: 'unlocked',
  body: resumption,
  maxBodyBytes: MB,
  response: done,
});

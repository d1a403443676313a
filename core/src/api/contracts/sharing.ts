import * as z from 'zod';
import { TARGET_TYPES } from '../../crypto/shareKeys';
import { HOUR } from '../../clock';
import { LANGUAGES } from '../../rules/languages';
import { linkRights, someLinkRights } from '../../rules/linkRights';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import {
  byId,
  bytes,
  count,
  done,
  email,
  id,
  shortText,
  storedKey,
  storedRecord,
  time,
  wrappedKeyBytes,
} from './fields';
import { next, pageOf, pageQuery } from './paging';
import { passcode } from './visitors';
import { keyVersion } from './workspaces';

/** The targets that deliver files. File requests and signatures look after their own links. */
export const DELIVERY_TYPES = ['file', 'folder', 'list', 'gallery'] as const;

export const PREVIEW_LINK_MS = HOUR;
export const MAX_RECIPIENTS = 200;
const MAX_LIST_ITEMS = 5000;
export const MAX_GRANTS_PER_CALL = 5000;
/** More than a gallery holds. A folder that is owed this many may be owed more. */
export const MOST_OWED_IDS = 25_000;

/** What a full `newGrants` adds to a body. */
export const GRANTS_BODY_BYTES = 2 * MB;

const newGrant = z.object({ shareId: id, itemId: id, wrappedKey: wrappedKeyBytes });

/** Rides along with whatever puts items into a folder. */
export const newGrants = z.array(newGrant).max(MAX_GRANTS_PER_CALL);

export const wrappedShare = z.object({
  id,
  shareKeyWrapped: bytes(512 + MAX_LIST_ITEMS * 40),
  keyVersion,
});

const target = {
  targetType: z.enum(TARGET_TYPES),
  targetIds: z
    .array(id)
    .min(1)
    .max(MAX_LIST_ITEMS, 'A link can list at most 5,000 items. Share their folder instead.'),
};

export const newShare = wrappedShare.extend({
  ...target,
  brandKeyWrapped: wrappedKeyBytes.nullable(),
});

const gates = {
  recipients: z
    .array(email)
    .max(MAX_RECIPIENTS, `A link can have at most ${MAX_RECIPIENTS} recipients.`),
  expiresAt: time.nullable(),
};

/** Without one, pages and mail follow each client's browser. */
export const linkLanguage = z.enum(LANGUAGES).nullish();

/** In a reply, where a later release may name one that this one lacks. */
export const storedLanguage = linkLanguage.catch(null);

export const linkSettings = z.object({
  ...gates,
  allowDownload: z.boolean().optional(),
  rights: z.optional(someLinkRights),
  passcode: z.nullable(passcode),
  language: linkLanguage,
});

const sealedName = z.object({ nameEnc: bytes(1024), keyVersion }).nullable();

const linkChange = linkSettings.extend({ sealedName }).partial();

const linkKeys = z.object({
  id,
  shareId: id,
  accessToken: z.hex().length(64),
  linkedShareKey: wrappedKeyBytes,
  /** Left out by an editor who has yet to be given the brand key. */
  linkedBrandKey: wrappedKeyBytes.optional(),
  secretWrapped: wrappedKeyBytes,
  sealedName: sealedName.optional(),
});

export const newLink = linkKeys.extend(linkSettings.shape);

export const linkRow = z.object({
  id,
  targetType: z.enum(DELIVERY_TYPES),
  firstTargetId: id,
  targetCount: count,
  sealedName,
  ...gates,
  allowDownload: z.boolean(),
  rights: linkRights,
  hasPasscode: z.boolean(),
  language: storedLanguage,
  createdAt: time,
  exposedAt: time.nullable(),
  /** Set once wrong passcodes have slowed new visitors, until the passcode is changed. */
  guessedAt: time.nullish(),
  revokedAt: time.nullable(),
  /** A restore from backup has stopped it until the owner resumes it. */
  isPaused: z.boolean(),
  replacedById: id.nullable(),
  /** When its holder last asked for it to be extended. */
  moreTimeAskedAt: time.nullish(),
  /** The guests' link that its page hands out. */
  guestLinkId: id.nullable(),
  /** All that it led to has been deleted. It works again if any of that is restored. */
  isEnded: z.boolean(),
  /** Its first item's record and key, once that item has been deleted. */
  keptName: z.object({ nameEnc: storedRecord, keyWrapped: storedKey, keyVersion }).nullable(),
  /** The rest counts clients only. */
  lastOpenedAt: time.nullable(),
  lastOpenedBy: shortText.nullable(),
  downloadCount: count,
});

const linkVisitor = z.object({
  id,
  label: shortText.nullable(),
  email: shortText.nullable(),
  openCount: count,
  lastOpenedAt: time,
  downloadCount: count,
});

export type NewGrant = z.infer<typeof newGrant>;
export type WrappedShare = z.infer<typeof wrappedShare>;
export type NewShare = z.infer<typeof newShare>;
export type LinkSettings = z.infer<typeof linkSettings>;
export type LinkChange = z.infer<typeof linkChange>;
export type NewLinkKeys = z.infer<typeof linkKeys>;
export type NewLink = z.infer<typeof newLink>;
export type Link = z.infer<typeof linkRow>;
export type LinkVisitor = z.infer<typeof linkVisitor>;

export const createShare = endpoint({
  summary: 'Store a share key for files, folders or a gallery',
  method: 'POST',
  path: '/workspaces/:id/shares',
  access: 'unlocked',
  params: byId,
  body: newShare,
  maxBodyBytes: MB,
  response: done,
});

export const listFolderShares = endpoint({
  summary: 'List the shares that an item can enter by being put in a folder',
  method: 'GET',
  path: '/workspaces/:id/shares',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ shares: pageOf(wrappedShare), next }),
});

export const listOwedGrants = endpoint({
  summary: 'List what shares still lack: keys, places in the order, or the brand',
  method: 'GET',
  path: '/workspaces/:id/owed-grants',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({
    shares: pageOf(
      wrappedShare.extend({ itemIds: z.array(id).max(MOST_OWED_IDS), lacksBrand: z.boolean() }),
    ),
    lacksBrandKey: z.boolean(),
    next,
  }),
});

export const fillShare = endpoint({
  summary: 'Give a share item keys, their display order, or the brand key',
  method: 'PATCH',
  path: '/shares/:id',
  access: 'unlocked',
  params: byId,
  body: z.object({
    items: z
      .array(
        z.object({
          itemId: id,
          position: z.int32().min(0),
          wrappedKey: wrappedKeyBytes.optional(),
        }),
      )
      .max(MAX_GRANTS_PER_CALL),
    brandKeyWrapped: wrappedKeyBytes.optional(),
  }),
  maxBodyBytes: GRANTS_BODY_BYTES,
  response: done,
});

export const createLink = endpoint({
  summary: 'Make a link to a share',
  method: 'POST',
  path: '/links',
  access: 'unlocked',
  body: newLink,
  response: done,
});

export const createPreviewLink = endpoint({
  summary: 'Make a link that shows a gallery to its editor for an hour, as another link would',
  method: 'POST',
  path: '/preview-links',
  access: 'unlocked',
  body: linkKeys.extend({ previewedId: id.optional() }),
  response: done,
});

export const listLinks = endpoint({
  summary: 'List a workspace’s links to files, folders and galleries, newest first',
  method: 'GET',
  path: '/workspaces/:id/links',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ links: pageOf(linkRow), next }),
});

export const getLinkShare = endpoint({
  summary: 'Read a link’s wrapped share key, which says what its target is',
  method: 'GET',
  path: '/links/:id/share',
  access: 'unlocked',
  params: byId,
  response: wrappedShare.extend({ linkedShareKey: wrappedKeyBytes, rights: linkRights }),
});

export const listLinkVisitors = endpoint({
  summary: 'List the clients who opened a link, latest first',
  method: 'GET',
  path: '/links/:id/visitors',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ visitors: pageOf(linkVisitor), next }),
});

export const takeLinkSecret = endpoint({
  summary: 'Fetch a link’s wrapped secret, recording who took it',
  method: 'POST',
  path: '/links/:id/secret',
  access: 'unlocked',
  params: byId,
  response: z.object({ secretWrapped: wrappedKeyBytes, keyVersion }),
});

export const changeLink = endpoint({
  summary: 'Change a link’s name, recipients, expiry, passcode or any of its rights',
  method: 'PATCH',
  path: '/links/:id',
  access: 'unlocked',
  params: byId,
  body: linkChange,
  response: done,
});

export const revokeLink = endpoint({
  summary: 'Revoke a link, and the guests’ link attached to it',
  method: 'POST',
  path: '/links/:id/revoke',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const replaceLink = endpoint({
  summary: 'Revoke a link and make another with the same settings',
  method: 'POST',
  path: '/links/:id/replace',
  access: 'unlocked',
  params: byId,
  body: linkKeys,
  response: done,
});

import * as z from 'zod/mini';
import { ApiError } from '../api/errors';

const MAX_CHOSEN_SECTIONS = 1000;

export const AUDIENCES = ['client', 'guests', 'proofs', 'review'] as const;
export type Audience = (typeof AUDIENCES)[number];

const addedRight = z.optional(z.boolean());

/**
 * What a link's holders may see and do. A right that is added must be optional, with its absence
 * meaning no, so that no link made before it gains it.
 */
export const linkRights = z.object({
  /** Whom the owner said it is for. Only `guests` has an effect: they never see what is hidden. */
  audience: z.optional(z.enum(AUDIENCES)),
  /** The gallery's sections that it shows, or null for all, those added later included. */
  sectionIds: z.nullable(
    z.array(z.uuid().check(z.lowercase())).check(z.maxLength(MAX_CHOSEN_SECTIONS)),
  ),
  downloads: z.enum(['originals', 'web', 'none']),
  /** Whether a link without originals still has the files that can only be shown whole. */
  wholeFiles: z.boolean(),
  hearts: z.boolean(),
  comments: z.boolean(),
  selections: z.boolean(),
  /** Whether its holders can hide photos and sections from guests. */
  hiding: addedRight,
  /** Whether it is served only watermarked pictures. */
  watermark: addedRight,
  /** Whether everyone on it sees each other's comments. */
  sharedComments: addedRight,
  approval: addedRight,
  earlierVersions: addedRight,
});

export const someLinkRights = z.partial(linkRights);

export type LinkRights = z.infer<typeof linkRights>;

/** What a link has unless it is made with others. It is what links had before they had rights. */
export const STANDARD_RIGHTS: LinkRights = {
  sectionIds: null,
  downloads: 'originals',
  wholeFiles: true,
  hearts: true,
  comments: true,
  selections: true,
};

const VIEWING_ONLY = {
  sectionIds: null,
  downloads: 'none',
  wholeFiles: false,
  hearts: false,
  comments: false,
  selections: false,
  hiding: false,
  watermark: false,
  sharedComments: false,
  approval: false,
  earlierVersions: false,
} as const;

const CHOOSING = { ...VIEWING_ONLY, hearts: true, comments: true, selections: true };

/** Each names every right, so that changing a link's audience leaves nothing of the one before. */
export const RIGHTS_OF: Record<Audience, Required<LinkRights>> = {
  client: { ...CHOOSING, audience: 'client', downloads: 'originals', hiding: true },
  guests: { ...VIEWING_ONLY, audience: 'guests', downloads: 'web', hearts: true },
  proofs: { ...CHOOSING, audience: 'proofs', watermark: true },
  review: {
    ...VIEWING_ONLY,
    audience: 'review',
    comments: true,
    sharedComments: true,
    approval: true,
    earlierVersions: true,
  },
};

export const isForGuests = ({ audience }: Pick<LinkRights, 'audience'>): boolean =>
  audience === 'guests';

/** A link that was made before there were audiences is a client's. */
export const audienceOf = ({ audience = 'client' }: LinkRights): Audience => audience;

/** Chosen sections stay, as when one family pays for its proofs, unless they were chosen for guests. */
export const forAudience = (before: LinkRights, audience: Audience): LinkRights => ({
  ...RIGHTS_OF[audience],
  sectionIds: isForGuests(before) && audience !== 'guests' ? null : before.sectionIds,
});

/** What a new guests' link starts with, when this client is to pass it on. */
export const forGuestsOf = (client: LinkRights): LinkRights => ({
  ...forAudience(client, 'guests'),
  watermark: client.watermark === true,
  downloads: client.downloads === 'none' ? 'none' : 'web',
});

/** What switching downloads on gives. An original cannot be watermarked. */
export const usualDownloads = (rights: LinkRights): LinkRights['downloads'] =>
  isForGuests(rights) || rights.watermark ? 'web' : 'originals';

export function changedRights(before: LinkRights, after: LinkRights): Partial<LinkRights> {
  if (before.audience !== after.audience) return after;
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[name as keyof LinkRights]);
  return Object.fromEntries(Object.entries(after).filter(isChanged));
}

/** Such a link must not be able to read the names of the sections that it does not see. */
export const mayLackSections = (rights: Partial<LinkRights> = {}): boolean =>
  Boolean(rights.sectionIds) || isForGuests(rights);

/** Whether a link's page may hand out another link, which must lead to nothing that it is denied. */
export function mayHandOut(rights: LinkRights, other: LinkRights): boolean {
  const { sectionIds } = rights;
  const hasMoreSections = sectionIds && !other.sectionIds?.every((id) => sectionIds.includes(id));
  const onlyOther = (has: (one: LinkRights) => boolean): boolean => has(other) && !has(rights);
  return (
    onlyOther(isForGuests) &&
    !hasMoreSections &&
    !onlyOther((one) => !one.watermark) &&
    !onlyOther(hasWholeFiles) &&
    !onlyOther((one) => mayDownload(one, 'original'))
  );
}

export type Permission =
  | 'hearts'
  | 'comments'
  | 'selections'
  | 'hiding'
  | 'sharedComments'
  | 'approval'
  | 'earlierVersions';

/** What a link's holders may do. The server, the portal and the app all ask this. */
export function may(rights: LinkRights, permission: Permission): boolean {
  if (isForGuests(rights) && permission !== 'hearts') return false;
  if (permission === 'sharedComments' && !rights.comments) return false;
  return rights[permission] === true;
}

/** The types that cannot be seen without their bytes. PostgreSQL reads the pattern too. */
export const SHOWN_WHOLE = /^(video\/|audio\/|application\/pdf$|image\/svg\+xml$)/;

export const hasWholeFiles = (rights: LinkRights): boolean =>
  mayDownload(rights, 'original') || rights.wholeFiles;

/** The rights that a call sets. `allowDownload` is short for originals or none. */
export function givenRights(settings: {
  allowDownload?: boolean;
  rights?: Partial<LinkRights>;
}): Partial<LinkRights> {
  const { allowDownload, rights } = settings;
  if (allowDownload === undefined) return { ...rights };
  return { downloads: allowDownload ? 'originals' : 'none', ...rights };
}

export const mayDownload = (
  { downloads, watermark }: LinkRights,
  size: 'original' | 'web',
): boolean => (size === 'web' ? downloads !== 'none' : downloads === 'originals' && !watermark);

export const downloadsOff = (): ApiError =>
  new ApiError(403, 'downloads_off', 'The sender has turned downloads off.');

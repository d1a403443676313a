import * as z from 'zod/mini';
import { ApiError } from '../api/errors';

const MAX_CHOSEN_SECTIONS = 1000;

/**
 * What a link's holders may see and do. A right that is added must be optional, with its absence
 * meaning no, so that no link made before it gains it.
 */
export const linkRights = z.object({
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

/** The types that cannot be seen without their bytes. PostgreSQL reads the pattern too. */
export const SHOWN_WHOLE = /^(video\/|audio\/|application\/pdf$|image\/svg\+xml$)/;

export const hasWholeFiles = ({ downloads, wholeFiles }: LinkRights): boolean =>
  downloads === 'originals' || wholeFiles;

/** The rights that a call sets. `allowDownload` is short for originals or none. */
export function givenRights(settings: {
  allowDownload?: boolean;
  rights?: Partial<LinkRights>;
}): Partial<LinkRights> {
  const { allowDownload, rights } = settings;
  if (allowDownload === undefined) return { ...rights };
  return { downloads: allowDownload ? 'originals' : 'none', ...rights };
}

export const mayDownload = ({ downloads }: LinkRights, size: 'original' | 'web'): boolean =>
  downloads === 'originals' || downloads === size;

export const downloadsOff = (): ApiError =>
  new ApiError(403, 'downloads_off', 'The sender has turned downloads off.');

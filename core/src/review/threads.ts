import type { ThreadComment } from '../api/contracts/activity';
import type { Link } from '../api/contracts/sharing';
import { groupBy } from '../lists';
import { may } from '../rules/linkRights';

/** Who reads along with the studio: one client, everyone on a link, or with neither, nobody. */
export interface Readers {
  visitorId?: string;
  sharedOn?: string;
}

export interface Thread<Comment> {
  key: string;
  readers: Readers;
  comments: Comment[];
}

export const sharesComments = ({
  rights,
  revokedAt,
}: Pick<Link, 'rights' | 'revokedAt'>): boolean =>
  revokedAt === null && may(rights, 'sharedComments');

/** What a client asked for, or the studio noted for itself. A reply is nothing to do. */
export const isNote = ({ repliedBy, visitorId, sharedOn }: ThreadComment): boolean =>
  repliedBy === null || (visitorId === null && sharedOn === null);

const keyOf = ({ sharedOn, visitorId }: Readers): string => sharedOn ?? visitorId ?? 'studio';

/**
 * A photo's threads as the studio answers them: one for each link that shares its comments, one for
 * each client's private ones, and the studio's own. A link that stops sharing leaves one per client.
 */
export function threadsOf<Comment extends ThreadComment>(
  comments: readonly Comment[],
  sharingLinkIds: readonly string[],
): Thread<Comment>[] {
  const readersOf = ({ sharedOn, visitorId }: Comment): Readers =>
    sharedOn && sharingLinkIds.includes(sharedOn)
      ? { sharedOn }
      : { visitorId: visitorId ?? undefined };
  const written = groupBy(comments, (comment) => keyOf(readersOf(comment)));
  const all: Readers[] = [
    ...sharingLinkIds.map((sharedOn) => ({ sharedOn })),
    ...comments.map(readersOf).filter(({ visitorId }) => visitorId),
    {},
  ];
  return Array.from(new Map(all.map((readers) => [keyOf(readers), readers])), ([key, readers]) => ({
    key,
    readers,
    comments: written.get(key) ?? [],
  }));
}

import { VERDICTS, type Verdict } from '@glassine/core/api/contracts/clientActions';
import type { VerdictRow } from '@glassine/core/api/contracts/reviewVisits';
import { may } from '@glassine/core/rules/linkRights';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { OLDEST_ACTION_FIRST } from '../activity/picks';
import type { Database } from '../db/database';
import { LONG_PAGE, readPage } from '../db/paging';
import { clientActions as actions } from '../db/schema/activity';
import { galleryItems } from '../db/schema/galleries';
import { photoVersions } from '../db/schema/review';
import { files } from '../db/schema/uploads';
import type { Visit } from '../visitors/requireVisitor';
import { authorFor, isReadThrough } from './threads';

export const isVerdict = inArray(actions.type, VERDICTS);

/** One that the same client has since given another on, as two browsers may have before a merge. */
export const isOverruled = and(
  isVerdict,
  sql`exists (
    select from ${actions} later
    where (later.visitor_id, later.photo_id, later.file_id)
      = (${actions.visitorId}, ${actions.photoId}, ${actions.fileId})
      and later.type in ${VERDICTS} and later.sequence > ${actions.sequence})`,
);

/** When a photo was given its current version, if it has had another. */
export async function lastSwapAt(
  tx: Database,
  galleryId: string,
  photoId: string,
): Promise<number | undefined> {
  const { galleryId: gallery, photoId: photo, replacedAt, swappedAt } = photoVersions;
  const [current] = await tx
    .select({ swappedAt })
    .from(photoVersions)
    .where(and(eq(gallery, galleryId), eq(photo, photoId), isNull(replacedAt)));
  return current?.swappedAt ?? undefined;
}

interface Verdicts {
  verdicts: VerdictRow[];
  next: string | null;
}

/** Only those on a current version count, so a new version asks for approval again. */
async function readVerdicts(
  db: Database,
  matching: SQL | undefined,
  author: SQL<string | null>,
  after: string | undefined,
): Promise<Verdicts> {
  const isOnCurrentVersion = and(
    eq(galleryItems.galleryId, actions.galleryId),
    eq(galleryItems.id, actions.photoId),
    eq(galleryItems.fileId, actions.fileId),
  );
  const { rows, next } = await readPage<VerdictRow & { sequence: number }>(
    OLDEST_ACTION_FIRST,
    { after, size: LONG_PAGE },
    (slice) =>
      db
        .select({
          id: actions.id,
          sequence: actions.sequence,
          photoId: galleryItems.id,
          versionId: galleryItems.fileId,
          verdict: sql<Verdict>`${actions.type}`,
          visitorId: sql<string>`${actions.visitorId}`,
          author,
          createdAt: actions.createdAt,
        })
        .from(actions)
        .innerJoin(galleryItems, isOnCurrentVersion)
        .innerJoin(files, and(eq(files.id, galleryItems.fileId), isNull(files.deletedAt)))
        .where(and(isVerdict, matching, slice.where))
        .orderBy(...slice.orderBy)
        .limit(slice.limit),
  );
  return { verdicts: rows, next };
}

export async function verdictsThrough(
  db: Database,
  visit: Visit,
  after: string | undefined,
): Promise<Verdicts> {
  if (!may(visit.rights, 'approval')) return { verdicts: [], next: null };
  return readVerdicts(db, isReadThrough(visit), authorFor(visit.visitor.id), after);
}

export function verdictsIn(
  db: Database,
  galleryId: string,
  { photoId, after }: { photoId?: string; after?: string },
): Promise<Verdicts> {
  const onPhoto = photoId ? eq(actions.photoId, photoId) : undefined;
  const matching = and(eq(actions.galleryId, galleryId), onPhoto);
  return readVerdicts(db, matching, sql`${actions.clientLabel}`, after);
}

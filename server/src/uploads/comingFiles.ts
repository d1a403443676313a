// A gallery lists a film only once it is whole, so the sending device says how much is still to come.
import type { ComingToSection } from '@glassine/core/api/contracts/uploads';
import type { ComingFiles } from '@glassine/core/api/contracts/visitors';
import { DAY } from '@glassine/core/clock';
import { isForGuests, mayDownload } from '@glassine/core/rules/linkRights';
import { and, count, eq, inArray } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { sessions } from '../db/schema/accounts';
import { hiddenItems } from '../db/schema/audiences';
import { comingFiles, galleries, galleryItems } from '../db/schema/galleries';
import { files } from '../db/schema/uploads';
import { requireGallery } from '../galleries/access';
import type { Visit } from '../visitors/requireVisitor';
import { awaitsMark, isInView } from '../visitors/scope';

/** As long as an upload may lie idle. */
const LAPSES_AFTER_MS = 7 * DAY;

export async function saveComingFiles(
  { db, clock }: Context,
  caller: Caller,
  { id: galleryId, batchId }: { id: string; batchId: string },
  sections: ComingToSection[],
): Promise<void> {
  await requireGallery(db, caller, galleryId, 'editor');
  if (sections.length === 0) {
    await db
      .delete(comingFiles)
      .where(and(eq(comingFiles.galleryId, galleryId), eq(comingFiles.batchId, batchId)));
    return;
  }
  const set = { sections, sessionId: caller.sessionId, lapsesAt: clock.now() + LAPSES_AFTER_MS };
  await db
    .insert(comingFiles)
    .values({ galleryId, batchId, ...set })
    .onConflictDoUpdate({ target: [comingFiles.galleryId, comingFiles.batchId], set });
}

export async function isFilling(
  { db }: Context,
  caller: Caller,
  galleryId: string,
): Promise<boolean> {
  await requireGallery(db, caller, galleryId, 'viewer');
  return (await db.$count(comingFiles, eq(comingFiles.galleryId, galleryId))) > 0;
}

async function hiddenAmong(db: Database, visit: Visit, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0 || !isForGuests(visit.rights)) return new Set();
  const rows = await db
    .select({ id: hiddenItems.itemId })
    .from(hiddenItems)
    .where(and(eq(hiddenItems.galleryId, visit.targetId), isAnyOf(hiddenItems.itemId, ids)));
  return new Set(rows.map(({ id }) => id));
}

/** A watermarked link lists a photo only once it is marked. */
async function countUnmarked(db: Database, visit: Visit): Promise<number> {
  if (!visit.rights.watermark || !mayDownload(visit.rights, 'web')) return 0;
  const clean = { ...visit, rights: { ...visit.rights, watermark: false } };
  const [unmarked] = await db
    .select({ count: count() })
    .from(galleryItems)
    .innerJoin(files, eq(files.id, galleryItems.fileId))
    .where(and(isInView(clean), awaitsMark));
  return unmarked?.count ?? 0;
}

/** A file whose section is not settled yet may land in any, so it counts for every link. */
export async function comingFilesFor(db: Database, visit: Visit): Promise<ComingFiles> {
  const batches = await db
    .select({ sections: comingFiles.sections })
    .from(comingFiles)
    .where(eq(comingFiles.galleryId, visit.targetId));
  const all = batches.flatMap(({ sections }) => sections);
  const hidden = await hiddenAmong(
    db,
    visit,
    all.flatMap(({ id }) => id ?? []),
  );
  const { sectionIds } = visit.rights;
  const seen = all.filter(
    ({ id }) => !id || (!hidden.has(id) && (sectionIds?.includes(id) ?? true)),
  );
  const sum = (kind: keyof ComingFiles): number =>
    seen.reduce((total, one) => total + one[kind], 0);
  return {
    photos: sum('photos') + (await countUnmarked(db, visit)),
    others: mayDownload(visit.rights, 'original') ? sum('others') : 0,
  };
}

/** A member who has left can no longer send their files, nor say so. */
export async function dropComingFiles(
  tx: Database,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const theirs = tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId));
  const here = tx
    .select({ id: galleries.id })
    .from(galleries)
    .where(eq(galleries.workspaceId, workspaceId));
  await tx
    .delete(comingFiles)
    .where(and(inArray(comingFiles.sessionId, theirs), inArray(comingFiles.galleryId, here)));
}

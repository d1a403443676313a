import { notFound } from '@glassine/core/api/errors';
import type { Rendition } from '@glassine/core/crypto/content';
import { parseRendition } from '@glassine/core/crypto/renditions';
import { downloadsOff, mayDownload, SHOWN_WHOLE } from '@glassine/core/rules/linkRights';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { asked, askTogether, eachAsked, type Answer } from '../db/askTogether';
import type { Database } from '../db/database';
import { prepared, type Preparable } from '../db/prepared';
import { galleryItems } from '../db/schema/galleries';
import { grants } from '../db/schema/sharing';
import { fileObjects, files } from '../db/schema/uploads';
import { isVersionInView } from '../review/versions';
import { DELIVERIES } from '../sharing/conditions';
import { partColumns, sendRendition, type StoredPart } from '../uploads/sendRendition';
import { requireVisitor, type Visit } from './requireVisitor';
import {
  grantOf,
  isInView,
  isShowable,
  isTarget,
  pathInside,
  variantsFor,
  type LinkView,
} from './scope';

interface SharedFile {
  file: Pick<
    typeof files.$inferSelect,
    'id' | 'folderId' | 'mimeType' | 'sizeBytes' | 'originalOn'
  >;
  picture: StoredPart | null;
  /** The link names it, or its gallery lists it. */
  named: boolean;
}

interface Wanted {
  id: string;
  rendition: Rendition;
}

/** Asked about files, by their ids. */
function grantedFileQuery(db: Database, view: LinkView): Preparable<(SharedFile & Answer)[]> {
  const { id, folderId, mimeType, sizeBytes, originalOn } = files;
  const askedId = sql`${asked}::uuid`;
  const inGallery = and(isInView(view), eq(galleryItems.fileId, askedId));
  const named =
    view.targetType === 'gallery'
      ? sql`exists (select from ${galleryItems} where ${inGallery})`
      : isTarget(view, id);
  const granted = db
    .select({
      file: { id, folderId, mimeType, sizeBytes, originalOn },
      named: named.mapWith(Boolean).as('named'),
    })
    .from(files)
    .innerJoin(grants, grantOf(view, id))
    .where(and(eq(id, askedId), isShowable(view)))
    .limit(1)
    .as('granted');
  const isWanted = and(
    eq(fileObjects.fileId, askedId),
    eq(fileObjects.rendition, sql.placeholder('variant')),
    sql`${fileObjects.committed} and ${fileObjects.part} = 1`,
  );
  const stored = db
    .select({ picture: partColumns })
    .from(fileObjects)
    .where(isWanted)
    .limit(1)
    .as('stored');
  return db
    .select({ asked, file: granted.file, named: granted.named, picture: stored.picture })
    .from(eachAsked)
    .crossJoinLateral(granted)
    .leftJoinLateral(stored, sql`true`);
}

const viewOf = ({ shareId, workspaceId, targetType, targetId, rights }: LinkView): LinkView => ({
  shareId,
  workspaceId,
  targetType,
  targetId,
  rights,
});

async function findGranted(
  db: Database,
  view: LinkView,
  { id, rendition }: Wanted,
): Promise<SharedFile | undefined> {
  if (!DELIVERIES.includes(view.targetType)) return undefined;
  const { variant } = parseRendition(rendition);
  const name = `file of ${JSON.stringify(view)}`;
  return askTogether(db, `${variant} ${name}`, id, (keys) =>
    prepared(db, name, () => grantedFileQuery(db, view)).execute({ keys, variant }),
  );
}

/** What a link showed when it was last asked, by its share of the pool. */
const lastViews = new WeakMap<Database, LinkView>();

/** Asks about the link and the file side by side, and about the file again if the link has changed. */
async function findVisitAndFile(
  ctx: Context,
  request: FastifyRequest,
  wanted: Wanted,
): Promise<[Visit, SharedFile | undefined]> {
  const expected = lastViews.get(ctx.db);
  const [visit, found] = await Promise.all([
    requireVisitor(ctx, request),
    expected && findGranted(ctx.db, expected, wanted),
  ]);
  const view = viewOf(visit);
  if (JSON.stringify(view) === JSON.stringify(expected)) return [visit, found];
  lastViews.set(ctx.db, view);
  return [visit, await findGranted(ctx.db, view, wanted)];
}

/** A file is served only while it is inside the link's target, granted, ready and not deleted. */
async function isInsideTarget(
  db: Database,
  visit: Visit,
  found: SharedFile,
  { id, rendition }: Wanted,
): Promise<boolean> {
  if (found.named) return true;

  if (visit.targetType === 'gallery') {
    // An earlier version is there to be compared, which takes only its pictures.
    if (rendition === 'original') return false;
    // Asked apart, so that a gallery's current thumbnails don't pay for planning it.
    const versions = await db.$count(files, and(eq(files.id, id), isVersionInView(visit)));
    return versions > 0;
  }
  const { folderId } = found.file;
  const path = folderId === null ? [] : await pathInside(db, visit, folderId);
  return path.length > 0;
}

async function requireSharedFile(
  ctx: Context,
  request: FastifyRequest,
  wanted: Wanted,
): Promise<SharedFile> {
  const [visit, found] = await findVisitAndFile(ctx, request, wanted);
  if (!found || !(await isInsideTarget(ctx.db, visit, found, wanted))) throw notFound('file');
  if (wanted.rendition === 'original') {
    if (!mayDownload(visit.rights, 'original') && !SHOWN_WHOLE.test(found.file.mimeType))
      throw downloadsOff();
  } else if (!variantsFor(visit).includes(parseRendition(wanted.rendition).variant)) {
    throw notFound('picture');
  }
  return found;
}

export async function sendSharedFile(
  ctx: Context,
  reply: FastifyReply,
  wanted: Wanted,
): Promise<FastifyReply> {
  const check = (): Promise<SharedFile> => requireSharedFile(ctx, reply.request, wanted);
  return sendRendition(ctx, reply, {
    ...(await check()),
    rendition: wanted.rendition,
    recheck: check,
  });
}

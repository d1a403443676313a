import { notFound } from '@glassine/core/api/errors';
import type { Rendition } from '@glassine/core/crypto/content';
import { parseRendition } from '@glassine/core/crypto/renditions';
import { downloadsOff, mayDownload, SHOWN_WHOLE } from '@glassine/core/rules/linkRights';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { grants } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { isVersionInView } from '../review/versions';
import { DELIVERIES } from '../sharing/conditions';
import { sendRendition } from '../uploads/sendRendition';
import type { Visit } from './requireVisitor';
import { grantOf, isInView, isShowable, isTarget, pathInside, variantsFor } from './scope';

type SharedFile = Pick<
  typeof files.$inferSelect,
  'id' | 'folderId' | 'mimeType' | 'sizeBytes' | 'originalOn'
>;

/** A file is served only while it is inside the link's target, granted, ready and not deleted. */
async function findSharedFile(
  db: Database,
  visit: Visit,
  fileId: string,
  rendition: Rendition,
): Promise<SharedFile | undefined> {
  if (!DELIVERIES.includes(visit.targetType)) return undefined;
  const isGallery = visit.targetType === 'gallery';
  const inGallery = and(isInView(visit), eq(galleryItems.fileId, fileId));
  const named = isGallery
    ? sql`exists (select from ${galleryItems} where ${inGallery})`
    : isTarget(visit, files.id);
  const { id, folderId, mimeType, sizeBytes, originalOn } = files;
  const [found] = await db
    .select({
      file: { id, folderId, mimeType, sizeBytes, originalOn },
      named: named.mapWith(Boolean),
    })
    .from(files)
    .innerJoin(grants, grantOf(visit, id))
    .where(and(eq(id, fileId), isShowable(visit)));
  if (!found || found.named) return found?.file;

  const { file } = found;
  if (isGallery) {
    // An earlier version is there to be compared, which takes only its pictures.
    if (rendition === 'original') return undefined;
    // Asked apart, so that a gallery's current thumbnails don't pay for planning it.
    const versions = await db.$count(files, and(eq(id, fileId), isVersionInView(visit)));
    return versions > 0 ? file : undefined;
  }
  const path = file.folderId === null ? [] : await pathInside(db, visit, file.folderId);
  return path.length > 0 ? file : undefined;
}

export async function sendSharedFile(
  ctx: Context,
  visit: Visit,
  { id, rendition }: { id: string; rendition: Rendition },
  reply: FastifyReply,
): Promise<FastifyReply> {
  const file = await findSharedFile(ctx.db, visit, id, rendition);
  if (!file) throw notFound('file');
  const mayHaveOriginal = mayDownload(visit.rights, 'original') || SHOWN_WHOLE.test(file.mimeType);
  if (rendition === 'original' && !mayHaveOriginal) throw downloadsOff();
  const { variant } = parseRendition(rendition);
  if (rendition !== 'original' && !variantsFor(visit).includes(variant)) throw notFound('picture');
  return sendRendition(ctx, reply, file, rendition);
}

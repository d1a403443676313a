import { Readable } from 'node:stream';
import { requestedRange } from '@glassine/core/api/byteRange';
import { ApiError, notFound } from '@glassine/core/api/errors';
import type { Rendition } from '@glassine/core/crypto/content';
import { PART_BYTES, encryptedSize, type Span } from '@glassine/core/crypto/contentSizes';
import { parseRendition } from '@glassine/core/crypto/renditions';
import { and, between, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { fileObjects, type files } from '../db/schema/uploads';
import { pictureChanged } from './pictures';

type Sendable = Pick<typeof files.$inferSelect, 'id' | 'sizeBytes' | 'originalOn'>;
type StoredPart = typeof fileObjects.$inferSelect;

const partAt = (offset: number): number => Math.floor(offset / PART_BYTES) + 1;

function openPart(ctx: Context, object: StoredPart, span: Span): Promise<Readable> {
  const offset = (object.part - 1) * PART_BYTES;
  return ctx.objects.get(object.key, {
    start: Math.max(0, span.start - offset),
    end: Math.min(object.sizeBytes, span.end - offset),
  });
}

async function* joinParts(ctx: Context, parts: StoredPart[], span: Span): AsyncGenerator<Buffer> {
  for (const part of parts) yield* await openPart(ctx, part, span);
}

async function findParts(
  ctx: Context,
  fileId: string,
  rendition: Rendition,
  span: Span,
): Promise<StoredPart[]> {
  const { variant, revision } = parseRendition(rendition);
  const parts = await ctx.db
    .select()
    .from(fileObjects)
    .where(
      and(
        eq(fileObjects.fileId, fileId),
        eq(fileObjects.rendition, variant),
        eq(fileObjects.committed, true),
        between(fileObjects.part, partAt(span.start), partAt(span.end - 1)),
      ),
    )
    .orderBy(fileObjects.part);
  if (parts.length === 0) throw notFound(variant === 'original' ? 'file' : 'picture');
  if (parts.some((part) => part.revision !== revision)) throw pictureChanged();
  return parts;
}

/** Streams ciphertext, honouring `Range`. The caller has checked that the file is allowed. */
export async function sendRendition(
  ctx: Context,
  reply: FastifyReply,
  file: Sendable,
  rendition: Rendition,
): Promise<FastifyReply> {
  if (rendition === 'original' && file.originalOn) {
    throw new ApiError(409, 'original_awaited', 'This photo’s original is still on its way.');
  }
  // A picture is one part, and only its row knows its size.
  const [picture] =
    rendition === 'original' ? [] : await findParts(ctx, file.id, rendition, { start: 0, end: 1 });
  const size = picture?.sizeBytes ?? encryptedSize(file.sizeBytes);
  const range = requestedRange(reply.request.headers.range, size);
  if (range === 'outside') throw new ApiError(416, 'bad_range', 'That range is outside the file.');
  const span = range ?? { start: 0, end: size };
  const parts = picture ? [picture] : await findParts(ctx, file.id, rendition, span);

  if (range)
    reply.status(206).header('content-range', `bytes ${span.start}-${span.end - 1}/${size}`);
  return reply
    .type('application/octet-stream')
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': 'attachment',
      'content-length': span.end - span.start,
    })
    .send(Readable.from(joinParts(ctx, parts, span), { objectMode: false }));
}

import { Readable } from 'node:stream';
import { requestedRange } from '@glassine/core/api/byteRange';
import { ApiError, notFound } from '@glassine/core/api/errors';
import { SECOND } from '@glassine/core/clock';
import type { Rendition } from '@glassine/core/crypto/content';
import { PART_BYTES, encryptedSize, type Span } from '@glassine/core/crypto/contentSizes';
import { parseRendition } from '@glassine/core/crypto/renditions';
import { MB } from '@glassine/core/rules/sizes';
import { and, between, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { fileObjects, type files } from '../db/schema/uploads';
import { nextLoopTurn } from '../limits/loopTurns';
import { readObject } from '../storage/damage';
import { MOST_HOT_BYTES, readHot } from './hotThumbnails';
import { pictureChanged } from './pictures';

/** A download is checked again after this many bytes or this long, whichever comes first. */
export const RECHECK = { bytes: 4 * MB, ms: SECOND };

/** A stream would hold this much at once too, and costs more to set up. */
const MOST_UNSTREAMED_BYTES = 512 * 1024;

export const partColumns = {
  key: fileObjects.key,
  part: fileObjects.part,
  revision: fileObjects.revision,
  sizeBytes: fileObjects.sizeBytes,
  checksum: fileObjects.checksum,
};

export type StoredPart = Pick<typeof fileObjects.$inferSelect, keyof typeof partColumns>;

interface Download {
  file: Pick<typeof files.$inferSelect, 'id' | 'sizeBytes' | 'originalOn'>;
  rendition: Rendition;
  /** The picture's row, if the caller read it with the file. */
  picture?: StoredPart | null;
  /** Throws once the file may no longer be had, which cuts the download off. */
  recheck(): Promise<unknown>;
}

const partAt = (offset: number): number => Math.floor(offset / PART_BYTES) + 1;

function readPart(ctx: Context, object: StoredPart, span: Span): AsyncGenerator<Buffer> {
  const offset = (object.part - 1) * PART_BYTES;
  return readObject(ctx, object, {
    start: Math.max(0, span.start - offset),
    end: Math.min(object.sizeBytes, span.end - offset),
  });
}

function readWhole(ctx: Context, picture: StoredPart): Promise<Buffer> {
  async function read(): Promise<Buffer> {
    const pieces: Buffer[] = [];
    const whole = { start: 0, end: picture.sizeBytes };
    for await (const piece of readPart(ctx, picture, whole)) pieces.push(piece);
    return pieces.length === 1 ? (pieces[0] as Buffer) : Buffer.concat(pieces);
  }
  return picture.sizeBytes <= MOST_HOT_BYTES ? readHot(picture.key, read) : read();
}

async function* joinParts(ctx: Context, parts: StoredPart[], span: Span): AsyncGenerator<Buffer> {
  for (const part of parts) yield* readPart(ctx, part, span);
}

async function* whileAllowed(
  { clock }: Context,
  chunks: AsyncIterable<Buffer>,
  recheck: Download['recheck'],
): AsyncGenerator<Buffer> {
  let [checkedAt, bytesSince] = [clock.now(), 0];
  for await (const chunk of chunks) {
    if (bytesSince >= RECHECK.bytes || clock.now() - checkedAt >= RECHECK.ms) {
      await recheck();
      [checkedAt, bytesSince] = [clock.now(), 0];
    }
    bytesSince += chunk.length;
    yield chunk;
  }
}

async function findParts(
  ctx: Context,
  fileId: string,
  rendition: Rendition,
  span: Span,
): Promise<StoredPart[]> {
  const { variant, revision } = parseRendition(rendition);
  const parts = await ctx.db
    .select(partColumns)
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

async function findPicture(
  ctx: Context,
  fileId: string,
  rendition: Rendition,
  known: Download['picture'],
): Promise<StoredPart | undefined> {
  if (known?.revision === parseRendition(rendition).revision) return known;
  return (await findParts(ctx, fileId, rendition, { start: 0, end: 1 }))[0];
}

/** Streams ciphertext, honouring `Range`. The caller has checked that the file is allowed. */
export async function sendRendition(
  ctx: Context,
  reply: FastifyReply,
  { file, rendition, picture: known, recheck }: Download,
): Promise<FastifyReply> {
  if (rendition === 'original' && file.originalOn) {
    throw new ApiError(409, 'original_awaited', 'This photo’s original is still on its way.');
  }
  // A picture is one part, and only its row knows its size.
  const picture =
    rendition === 'original' ? undefined : await findPicture(ctx, file.id, rendition, known);
  const size = picture?.sizeBytes ?? encryptedSize(file.sizeBytes);
  const range = requestedRange(reply.request.headers.range, size);
  if (range === 'outside') throw new ApiError(416, 'bad_range', 'That range is outside the file.');
  const span = range ?? { start: 0, end: size };
  const parts = picture ? [picture] : await findParts(ctx, file.id, rendition, span);
  await nextLoopTurn(ctx.db);
  const body =
    picture && !range && size <= MOST_UNSTREAMED_BYTES
      ? await readWhole(ctx, picture)
      : Readable.from(whileAllowed(ctx, joinParts(ctx, parts, span), recheck), {
          objectMode: false,
        });

  if (range)
    reply.status(206).header('content-range', `bytes ${span.start}-${span.end - 1}/${size}`);
  return reply
    .type('application/octet-stream')
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': 'attachment',
      'content-length': span.end - span.start,
    })
    .send(body);
}

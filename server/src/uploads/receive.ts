import { ApiError, notFound } from '@glassine/core/api/errors';
import {
  HEADER_LENGTH_BYTES,
  maxPictureBytes,
  PICTURES,
  type PartReceipt,
  type PictureSizes,
} from '@glassine/core/api/contracts/uploadsFields';
import type { Rendition } from '@glassine/core/crypto/content';
import { encryptedPartSize, encryptedSize, partCount } from '@glassine/core/crypto/contentSizes';
import { parseRendition } from '@glassine/core/crypto/renditions';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { finishAttempt, openAttempt, type Slot } from './attempts';
import { keepAlive } from './lifecycle';
import { withRawBody, wrongLength, type RawBody } from './rawBody';
import { lockUpload, type FileRow, type Uploader } from './uploader';

const MAX_HEADER_BYTES = 256 * 1024;

function receiveObject(
  ctx: Context,
  uploader: Uploader,
  request: FastifyRequest,
  fileId: string,
  slotFor: (file: FileRow, sizeBytes: number) => Slot,
): Promise<FileRow> {
  return withRawBody(ctx.db, request, uploader, async (body) => {
    const now = ctx.clock.now();
    const attempt = await ctx.db.transaction(async (tx) => {
      const file = await keepAlive(tx, uploader, await lockUpload(tx, uploader, fileId), now);
      return openAttempt(tx, file, [slotFor(file, body.remaining)], now);
    });
    return finishAttempt(ctx, uploader, attempt, body);
  });
}

export async function receivePart(
  ctx: Context,
  uploader: Uploader,
  request: FastifyRequest,
  { id, n: part }: { id: string; n: number },
): Promise<PartReceipt> {
  const { uploadedParts } = await receiveObject(ctx, uploader, request, id, (file, sizeBytes) => {
    if (part > file.totalParts) throw new ApiError(400, 'invalid', `There is no part ${part}.`);
    if (sizeBytes !== encryptedPartSize(file.sizeBytes, part)) throw wrongLength();
    return { rendition: 'original', revision: 1, part, sizeBytes };
  });
  return { id, part, uploadedParts };
}

function pictureSlot(uploader: Uploader, rendition: Rendition, sizeBytes: number): Slot {
  const { variant, revision } = parseRendition(rendition);
  // Links are served by variant, so which others a file has is for the studio alone to decide.
  const mayAdd = uploader.addsPicturesLater || PICTURES.some((picture) => picture === rendition);
  if (variant === 'original' || !mayAdd) {
    throw new ApiError(400, 'invalid', 'That kind of picture can’t be sent here.');
  }
  if (sizeBytes <= encryptedSize(0)) throw wrongLength();
  if (sizeBytes > maxPictureBytes(variant)) {
    throw new ApiError(413, 'body_too_large', 'That picture is too large.');
  }
  return { rendition: variant, revision, part: 1, sizeBytes };
}

export function receivePicture(
  ctx: Context,
  uploader: Uploader,
  request: FastifyRequest,
  { id, rendition }: { id: string; rendition: Rendition },
): Promise<FileRow> {
  return receiveObject(ctx, uploader, request, id, (file, sizeBytes) => {
    if (file.status === 'ready' && !uploader.addsPicturesLater) throw notFound('upload');
    return pictureSlot(uploader, rendition, sizeBytes);
  });
}

async function readHeader<Header>(body: RawBody, schema: z.ZodType<Header>): Promise<Header> {
  const read = async (size: number): Promise<Buffer> =>
    Buffer.concat((await body.take(size).toArray()) as Buffer[]);
  const length = (await read(HEADER_LENGTH_BYTES)).readUInt32BE();
  if (length > MAX_HEADER_BYTES) throw wrongLength();
  const text = (await read(length)).toString();
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ApiError(400, 'invalid', 'The file’s description could not be read.');
  }
}

interface WholeFileHeader {
  id: string;
  sizeBytes: number;
  pictures: PictureSizes;
}

function onlyPartSlot({ sizeBytes }: WholeFileHeader): Slot {
  if (partCount(sizeBytes) > 1) throw new ApiError(400, 'invalid', 'Send this file in parts.');
  return { rendition: 'original', revision: 1, part: 1, sizeBytes: encryptedSize(sizeBytes) };
}

const pictureSlots = (uploader: Uploader, { pictures }: WholeFileHeader): Slot[] =>
  Object.entries({ thumbnail: 0, preview: 0, ...pictures }).flatMap(([variant, size]) =>
    size > 0 ? pictureSlot(uploader, variant, size) : [],
  );

interface WholeFile<Header> {
  id: string;
  schema: z.ZodType<Header>;
  /** The body has no part, since the original follows later. */
  picturesOnly?: boolean;
  start(tx: Database, header: Header): Promise<FileRow>;
}

/** Takes a header, the only part and the pictures from one body. The caller then completes the file. */
export function receiveWholeFile<Header extends WholeFileHeader>(
  ctx: Context,
  uploader: Uploader,
  request: FastifyRequest,
  { id, schema, picturesOnly, start }: WholeFile<Header>,
): Promise<Header> {
  return withRawBody(ctx.db, request, uploader, async (body) => {
    const header = await readHeader(body, schema);
    if (header.id !== id) throw new ApiError(400, 'invalid', 'The address names another file.');
    const slots = [
      ...(picturesOnly ? [] : [onlyPartSlot(header)]),
      ...pictureSlots(uploader, header),
    ];
    if (slots.reduce((sum, slot) => sum + slot.sizeBytes, 0) !== body.remaining)
      throw wrongLength();
    const attempt = await ctx.db.transaction(async (tx) => {
      const file = await start(tx, header);
      return file.status === 'ready' ? null : openAttempt(tx, file, slots, ctx.clock.now());
    });
    if (attempt) await finishAttempt(ctx, uploader, attempt, body);
    return header;
  });
}

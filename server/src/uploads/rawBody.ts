import { Readable } from 'node:stream';
import { ApiError } from '@glassine/core/api/errors';
import type { FastifyRequest } from 'fastify';

/** A request's bytes, handed out in order as streams of exact lengths. */
export interface RawBody {
  /** What the request says is still to come. */
  readonly remaining: number;
  take(size: number): Readable;
}

export const wrongLength = (): ApiError =>
  new ApiError(400, 'wrong_length', 'The upload wasn’t the length that was announced.');

function announcedLength({ headers }: FastifyRequest): number {
  if (headers['content-type'] !== 'application/octet-stream') {
    throw new ApiError(415, 'invalid', 'Send the bytes as application/octet-stream.');
  }
  if (!headers['content-length']) throw new ApiError(411, 'invalid', 'Send a Content-Length.');
  return Number(headers['content-length']);
}

/** Whatever `use` leaves unread is drained, since a browser reads no reply until it has sent all. */
export async function withRawBody<T>(
  request: FastifyRequest,
  use: (body: RawBody) => Promise<T>,
): Promise<T> {
  const chunks = request.raw.iterator({ destroyOnReturn: false }) as AsyncIterator<Buffer>;
  let spare: Buffer = Buffer.alloc(0);
  let taken = 0;

  async function* next(size: number): AsyncGenerator<Buffer> {
    for (let wanted = size; wanted > 0;) {
      if (spare.length === 0) {
        const result = await chunks.next();
        if (result.done) throw wrongLength();
        spare = result.value;
      }
      const piece = spare.subarray(0, wanted);
      spare = spare.subarray(piece.length);
      wanted -= piece.length;
      yield piece;
    }
  }

  try {
    return await use({
      get remaining() {
        return announcedLength(request) - taken;
      },
      take(size) {
        if (size > this.remaining) throw wrongLength();
        taken += size;
        return Readable.from(next(size), { objectMode: false });
      },
    });
  } finally {
    void chunks.return?.().then(() => request.raw.resume());
  }
}

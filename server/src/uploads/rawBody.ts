import { finished, Readable } from 'node:stream';
import { ApiError } from '@glassine/core/api/errors';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { nextLoopTurn } from '../limits/loopTurns';
import { holdArrival } from '../limits/openCalls';
import type { Uploader } from './uploader';

/** A request's bytes, handed out in order as streams of exact lengths. */
export interface RawBody {
  /** What the request says is still to come. */
  readonly remaining: number;
  /** `onChunk` sees the bytes as they pass. */
  take(size: number, onChunk?: (chunk: Buffer) => void): Readable;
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

/** Passes the socket's own chunks on. Iterating would copy them, and make promises for each. */
function nextBytes(
  share: Database,
  source: Readable,
  size: number,
  onChunk: (chunk: Buffer) => void,
): Readable {
  let wanted = size;
  let stopWatching: (() => void) | undefined;

  function letGo(): void {
    if (!stopWatching) return;
    stopWatching();
    stopWatching = undefined;
    source.pause().off('data', pass);
  }

  function pass(chunk: Buffer): void {
    const used = chunk.subarray(0, wanted);
    wanted -= used.length;
    if (wanted === 0) letGo();
    if (used.length < chunk.length) source.unshift(chunk.subarray(used.length));
    try {
      onChunk(used);
    } catch (error) {
      return void bytes.destroy(error as Error);
    }
    if (!bytes.push(used)) source.pause();
  }

  const bytes = new Readable({
    read() {
      if (wanted === 0) return void this.push(null);
      if (!stopWatching) {
        stopWatching = finished(source, (error) => this.destroy(error ?? wrongLength()));
        source.on('data', pass).resume();
      } else if (source.isPaused()) {
        void nextLoopTurn(share).then(() => stopWatching && source.resume());
      }
    },
    destroy(error, done) {
      letGo();
      done(error);
    },
  });
  return bytes;
}

/** Whatever `use` leaves unread is drained, since a browser reads no reply until it has sent all. */
export async function withRawBody<T>(
  share: Database,
  request: FastifyRequest,
  uploader: Uploader,
  use: (body: RawBody) => Promise<T>,
): Promise<T> {
  const arrival = holdArrival(uploader);
  let taken = 0;
  let latest: Readable | undefined;
  try {
    return await use({
      get remaining() {
        return announcedLength(request) - taken;
      },
      take(size, onChunk) {
        if (size > this.remaining) throw wrongLength();
        taken += size;
        latest = nextBytes(share, request.raw, size, (chunk) => {
          arrival.count(chunk.length);
          onChunk?.(chunk);
        });
        return latest;
      },
    });
  } finally {
    latest?.destroy();
    arrival.release();
    request.raw.resume();
  }
}

import type { Bytes } from '../bytes';
import { throwIfCancelled, within } from '../cancelling';
import { SEGMENT_PLAIN_BYTES, type Span } from '../crypto/contentSizes';
import type { RemoteFile } from './remoteFile';

const PIECE_BYTES = 2 * SEGMENT_PLAIN_BYTES;
const PIECES_AHEAD = 5;
const PLAYER_PIECES_AHEAD = 2;

export interface Piece {
  file: RemoteFile;
  range: Span;
}

export interface Watching {
  signal?: AbortSignal;
  /** Plain bytes handed over so far. */
  onProgress?: (doneBytes: number) => void;
  /** Why the bytes are not coming, while that is waited out, and null once they come again. */
  onFault?: (error: unknown) => void;
  /** A browser has begun to write the file. If it stops short now, what was written may stay. */
  onFileBegun?: () => void;
}

/** Cuts on segment boundaries. An empty file has one piece, so its one segment is checked too. */
export function* piecesOf(
  file: RemoteFile,
  range: Span = { start: 0, end: file.size },
  pieceBytes = PIECE_BYTES,
): Generator<Piece> {
  let { start } = range;
  do {
    const end = Math.min(range.end, start - (start % SEGMENT_PLAIN_BYTES) + pieceBytes);
    yield { file, range: { start, end } };
    start = end;
  } while (start < range.end);
}

/** Yields each piece in order, with a few more on their way. The first has the link to itself. */
export async function* readPieces(
  pieces: Iterable<Piece>,
  { signal, onProgress, onFault }: Watching = {},
  piecesAhead = PIECES_AHEAD,
): AsyncGenerator<Bytes, void> {
  const controller = within(signal);
  const waiting = pieces[Symbol.iterator]();
  const ahead: Promise<Bytes>[] = [];

  function request(count: number): void {
    while (ahead.length < count) {
      const next = waiting.next();
      if (next.done) return;
      const reading = next.value.file.read(next.value.range, controller.signal, onFault);
      // Its failure is thrown when its turn comes.
      reading.catch(() => undefined);
      ahead.push(reading);
    }
  }

  try {
    let doneBytes = 0;
    request(1);
    for (let reading = ahead.shift(); reading; reading = ahead.shift()) {
      const bytes = await reading;
      throwIfCancelled(signal);
      request(piecesAhead);
      doneBytes += bytes.length;
      onProgress?.(doneBytes);
      yield bytes;
    }
  } finally {
    controller.abort();
  }
}

/** A file, or a range of it, in about 10 MB of memory whatever its size. */
export function streamFile(
  file: RemoteFile,
  { range, ...watching }: Watching & { range?: Span } = {},
): AsyncGenerator<Bytes, void> {
  return readPieces(piecesOf(file, range), watching);
}

/** A player asks for the rest of a file and hangs up once it has enough, so little is fetched ahead. */
export function streamToPlayer(
  file: RemoteFile,
  range: Span,
  watching: Watching,
): AsyncGenerator<Bytes, void> {
  return readPieces(piecesOf(file, range, SEGMENT_PLAIN_BYTES), watching, PLAYER_PIECES_AHEAD);
}

/** For what has to be in memory to be shown, such as a photo or a PDF. */
export async function readWhole(file: RemoteFile, watching?: Watching): Promise<Bytes> {
  const whole = new Uint8Array(file.size);
  let offset = 0;
  for await (const bytes of streamFile(file, watching)) {
    whole.set(bytes, offset);
    offset += bytes.length;
  }
  return whole;
}

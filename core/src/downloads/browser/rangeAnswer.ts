import { SEGMENT_PLAIN_BYTES, type Span } from '../../crypto/contentSizes';
import type { RemoteFile } from '../remoteFile';
import { streamFile } from '../streams';
import type { StreamAnswer } from './offerStreams';

/** Players ask for "the rest of the file", and ask again when they are given less. */
const MAX_ANSWER_BYTES = 6 * SEGMENT_PLAIN_BYTES;

function parseRange(header: string | null, size: number): Span | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: last ? Math.min(size, Number(last) + 1) : size };
  return last ? { start: Math.max(0, size - Number(last)), end: size } : null;
}

/** Answers a media element as a web server would, decrypting only what it asks for. */
export function rangeAnswer(
  file: RemoteFile,
  mimeType: string,
  header: string | null,
  signal: AbortSignal,
): StreamAnswer {
  const headers = { 'content-type': mimeType, 'accept-ranges': 'bytes' };
  const asked = parseRange(header, file.size);
  if (!asked) {
    const head = { status: 200, headers: { ...headers, 'content-length': String(file.size) } };
    return { head, body: streamFile(file, { signal }) };
  }

  const { start } = asked;
  const end = Math.min(asked.end, start - (start % SEGMENT_PLAIN_BYTES) + MAX_ANSWER_BYTES);
  if (start >= end) {
    return { head: { status: 416, headers: { 'content-range': `bytes */${file.size}` } } };
  }
  const ranged = {
    ...headers,
    'content-length': String(end - start),
    'content-range': `bytes ${start}-${end - 1}/${file.size}`,
  };
  const body = streamFile(file, { range: { start, end }, signal });
  return { head: { status: 206, headers: ranged }, body };
}

import { requestedRange } from '../../api/byteRange';
import { SEGMENT_PLAIN_BYTES } from '../../crypto/contentSizes';
import type { RemoteFile } from '../remoteFile';
import { streamFile, type Watching } from '../streams';
import type { StreamAnswer } from './offerStreams';

/** Players ask for "the rest of the file", and ask again when they are given less. */
const MAX_ANSWER_BYTES = 6 * SEGMENT_PLAIN_BYTES;

/** Answers a media element as a web server would, decrypting only what it asks for. */
export function rangeAnswer(
  file: RemoteFile,
  mimeType: string,
  header: string | null,
  watching: Watching,
): StreamAnswer {
  const headers = { 'content-type': mimeType, 'accept-ranges': 'bytes' };
  const asked = requestedRange(header, file.size);
  if (!asked) {
    const head = { status: 200, headers: { ...headers, 'content-length': String(file.size) } };
    return { head, body: streamFile(file, watching) };
  }
  if (asked === 'outside') {
    return { head: { status: 416, headers: { 'content-range': `bytes */${file.size}` } } };
  }

  const { start } = asked;
  const end = Math.min(asked.end, start - (start % SEGMENT_PLAIN_BYTES) + MAX_ANSWER_BYTES);
  const ranged = {
    ...headers,
    'content-length': String(end - start),
    'content-range': `bytes ${start}-${end - 1}/${file.size}`,
  };
  const body = streamFile(file, { ...watching, range: { start, end } });
  return { head: { status: 206, headers: ranged }, body };
}

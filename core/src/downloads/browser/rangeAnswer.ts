import { requestedRange } from '../../api/byteRange';
import type { RemoteFile } from '../remoteFile';
import { streamToPlayer, type Watching } from '../streams';
import type { StreamAnswer } from './offerStreams';

/**
 * Answers a media element as a web server would, decrypting only as fast as it reads. The range is
 * never shortened, since WebKit would take its end for the end of the file.
 */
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
    return { head, body: streamToPlayer(file, { start: 0, end: file.size }, watching) };
  }
  if (asked === 'outside') {
    return { head: { status: 416, headers: { 'content-range': `bytes */${file.size}` } } };
  }

  const { start, end } = asked;
  const ranged = {
    ...headers,
    'content-length': String(end - start),
    'content-range': `bytes ${start}-${end - 1}/${file.size}`,
  };
  const body = streamToPlayer(file, asked, watching);
  return { head: { status: 206, headers: ranged }, body };
}

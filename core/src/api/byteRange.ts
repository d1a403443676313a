import parseRange from 'range-parser';
import type { Span } from '../crypto/contentSizes';

/** What a `Range` header asks for. Null means the whole file, as for any form that we do not serve. */
export function requestedRange(
  header: string | null | undefined,
  size: number,
): Span | 'outside' | null {
  const ranges = parseRange(size, header ?? '');
  // HTTP gives all of a file that is shorter than the "last bytes" asked for. The parser refuses.
  if (ranges === -1) return /=-0*[1-9]/.test(header ?? '') ? null : 'outside';
  if (ranges === -2 || ranges.type !== 'bytes') return null;
  const [range, another] = ranges;
  return range && !another ? { start: range.start, end: range.end + 1 } : null;
}

import { formatDuration } from '@glassine/core/previews/duration';
import { formatBytes } from '#words/format';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { joinFacts } from '@glassine/core/joinFacts';

export function fileFacts({ sizeBytes, width, height, durationSeconds }: SharedFile): string {
  const pixels = width && height && `${width} × ${height}`;
  const extent = durationSeconds ? formatDuration(durationSeconds) : pixels;
  return joinFacts(formatBytes(sizeBytes), extent);
}

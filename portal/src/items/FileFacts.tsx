import { formatDuration } from '@glassine/core/previews/duration';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { joinFacts } from '../locales/format';

export function FileFacts({ file }: { file: SharedFile }): JSX.Element {
  const { sizeBytes, width, height, durationSeconds } = file;
  const pixels = width && height && `${width} × ${height}`;
  const extent = durationSeconds ? formatDuration(durationSeconds) : pixels;
  return <span class="detail ellipsis">{joinFacts(formatBytes(sizeBytes), extent)}</span>;
}

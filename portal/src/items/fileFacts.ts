import { formatDuration } from '@glassine/core/previews/duration';
import { kindOf, type Typed } from '@glassine/core/previews/kinds';
import { formatBytes } from '#words/format';
import { items as text } from '#words/items';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { joinFacts } from '@glassine/core/joinFacts';

export function fileFacts({ sizeBytes, width, height, durationSeconds }: SharedFile): string {
  const pixels = width && height && `${width} × ${height}`;
  const extent = durationSeconds ? formatDuration(durationSeconds) : pixels;
  return joinFacts(formatBytes(sizeBytes), extent);
}

export function wordsToCount(files: readonly Typed[]): (count: number) => string {
  const others = files.map(kindOf).filter((kind) => kind !== 'photo' && kind !== 'raw');
  if (others.length === 0) return text.photos;
  const hasBoth = others.length < files.length && others.every((kind) => kind === 'video');
  return hasBoth ? text.photosAndVideos : text.files;
}

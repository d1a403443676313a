import { contentOf } from '../crypto/renditions';
import { awaitsOriginal, type FileItem } from '../library/item';
import type { KeptContent } from './pieces';

export const QUALITIES = ['previews', 'originals'] as const;
export type Quality = (typeof QUALITIES)[number];

/** A folder, with all below it, or a gallery. */
export interface Shoot {
  kind: 'folder' | 'gallery';
  id: string;
  workspaceId: string;
  name: string;
}

/** What the vault holds for a kept shoot. It lists its contents, so it can be sized and removed offline. */
export interface KeptRecord extends Shoot {
  quality: Quality;
  contents: KeptContent[];
  /** In Recently Deleted. It takes no room, and is fetched again if it is restored. */
  isDeleted?: boolean;
}

export function contentsToKeep(files: readonly FileItem[], quality: Quality): KeptContent[] {
  const of = (variant: string, has: (file: FileItem) => unknown): KeptContent[] =>
    files.filter(has).map((file) => {
      const { fileId, rendition, plainSize } = contentOf(file, variant);
      return { fileId, rendition, plainSize };
    });
  // Smallest first, so that the whole shoot can be looked at long before its originals are in.
  return [
    ...of('thumbnail', ({ pictures }) => pictures.thumbnail),
    ...of('preview', ({ pictures }) => pictures.preview),
    ...of('original', (file) => quality === 'originals' && !awaitsOriginal(file)),
  ];
}

export const sizeOfContents = (contents: readonly KeptContent[]): number =>
  contents.reduce((total, { plainSize }) => total + plainSize, 0);

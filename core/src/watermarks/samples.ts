import { decode } from 'blurhash';
import type { FileItem } from '../library/item';
import { isStill } from '../previews/kinds';
import { placeholderOf } from '../previews/placeholder';

/** The lightest and the darkest of these photos, on which a mark is hardest to see. */
export function lightAndDark(files: readonly FileItem[]): { light?: FileItem; dark?: FileItem } {
  const ranked = files
    .filter((file) => isStill(file) && file.pictures.thumbnail)
    .flatMap((file) => {
      const hash = placeholderOf(file.record);
      return hash ? { file, light: decode(hash, 4, 4).reduce((sum, value) => sum + value) } : [];
    })
    .sort((a, b) => b.light - a.light);
  return { light: ranked[0]?.file, dark: ranked.slice(1).at(-1)?.file };
}

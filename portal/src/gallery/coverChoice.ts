// The head start asks for the cover before the page does, so both choose its picture here, from
// what can be read without a key.
import { COVER_CUT, type StoredPictures } from '@glassine/core/crypto/renditions';
import type { Layout } from '@glassine/core/rules/galleryThemes';
import { coverBox, outgrowsThumbnail } from '../pictures/measures';

const WIDEST_PHONE = 450;

/** A cover's shape is not known until it is decrypted, and no thumbnail fills more than a square one. */
const SQUARE = { width: 3000, height: 3000 };

interface Listed {
  id: string;
}

interface Covered {
  layout: Layout;
  cover: (Listed & { pictures: StoredPictures }) | null;
}

export const isCoverSoft = (): boolean => outgrowsThumbnail(SQUARE, coverBox(), devicePixelRatio);

export const isAlsoFirstTile = (cover: Listed, items: Listed[]): boolean =>
  items.slice(0, 2).some(({ id }) => id === cover.id);

export function prefersCut({ cover, layout }: Covered, items: Listed[]): boolean {
  if (!cover?.pictures[COVER_CUT] || innerWidth > WIDEST_PHONE) return false;
  // A card is as wide as the phone, so it fetches the whole preview anyway.
  return isCoverSoft() && !(layout === 'cards' && isAlsoFirstTile(cover, items));
}

// An upright phone shows only part of a cover, so an editor's device stores that part as a picture
// of the cover's file. The portal relies on the sizes here to know what a stored cut holds, so a
// change to them needs a new variant.
import { toBase64, type Bytes } from '../bytes';
import { label } from '../crypto/labels';
import type { Cipher } from '../crypto/primitives';
import type { PicturePart, PixelSize } from '../previews/sizes';
import { themeAt } from '../rules/galleryThemes';
import type { FocalPoint } from './details';

export interface CoverDesign {
  theme: number;
  focalPoint: FocalPoint;
}

/** The tallest and the widest shape that the portal's `Cover.css` gives the picture on a phone. */
const PHONE_BOXES = {
  behindWords: [
    { width: 390, height: 406 },
    { width: 440, height: 354 },
  ],
  aboveWords: [
    { width: 390, height: 304 },
    { width: 440, height: 264 },
  ],
};
const PHONE_DENSITY = 3;
const UNNOTICED_ZOOM = 1.015;
/** A cut's revision is a count of cuts times this, plus its stamp. */
const STAMPS = 100_000;

const placeIn = (theme: number): keyof typeof PHONE_BOXES =>
  themeAt(theme).cover === 'over' ? 'behindWords' : 'aboveWords';

/** How much of a photo shows when it fills a box. */
function shownIn(box: PixelSize, photo: PixelSize): PixelSize {
  const scale = Math.min(photo.width / box.width, photo.height / box.height);
  return { width: box.width * scale, height: box.height * scale };
}

/**
 * The part lies in the photo as `object-position` would put it, so a box shows the same view of
 * either, given the same focal point.
 */
export function planCut(
  photo: PixelSize,
  { theme, focalPoint }: CoverDesign,
): { part: PicturePart; size: PixelSize } {
  const most = (of: (shown: PixelSize, box: PixelSize) => number): number =>
    Math.max(...PHONE_BOXES[placeIn(theme)].map((box) => of(shownIn(box, photo), box)));
  const width = Math.round(most((shown) => shown.width));
  const height = Math.round(most((shown) => shown.height));
  const needed = most((shown, box) => (PHONE_DENSITY * box.width) / shown.width);
  const scale = Math.min(1, needed);
  const x = Math.round(focalPoint.x * (photo.width - width));
  const y = Math.round(focalPoint.y * (photo.height - height));
  return {
    part: { x, y, width, height },
    size: { width: Math.round(width * scale), height: Math.round(height * scale) },
  };
}

/** False for a box that would show more of the photo than its cut has, as under a very long title. */
export function cutFills(box: PixelSize, photo: PixelSize, design: CoverDesign): boolean {
  const { width, height } = shownIn(box, photo);
  const { part } = planCut(photo, design);
  return Math.max(width / part.width, height / part.height) <= UNNOTICED_ZOOM;
}

interface CutSource {
  /** The file's key, which keeps the server from working out the focal point. */
  key: Bytes;
  /** Of the preview that is cut. */
  revision: number;
}

/** The revision that a cut for this design should have: the one that is `held`, if it is that cut. */
export async function cutRevision(
  cipher: Cipher,
  { key, revision }: CutSource,
  { theme, focalPoint: { x, y } }: CoverDesign,
  held = 0,
): Promise<number> {
  const hash = await cipher.sha256(
    label('cover cut', toBase64(key), revision, placeIn(theme), x, y),
  );
  const stamp = hash.reduce((rest, byte) => (rest * 256 + byte) % STAMPS, 0);
  const count = Math.floor(held / STAMPS);
  return count > 0 && held % STAMPS === stamp ? held : (count + 1) * STAMPS + stamp;
}

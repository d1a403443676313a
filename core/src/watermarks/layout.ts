// A platform draws the text or the logo once, as a stamp, and then copies the stamp onto the
// picture. Every size, place and colour comes from here, so that all devices draw alike.
import type { Logo } from '../brand/brand';
import { PREVIEW, type PixelSize } from '../previews/sizes';
import type { Watermark } from './watermark';

/** Its source is a JPEG already, so a higher quality would only store that one's noise. */
export const MARKED_PREVIEW = { ...PREVIEW, qualities: [0.75, 0.4] };

/** White with a dark outline, so that it shows on a wedding dress and on a dinner jacket. */
export const MARK_TEXT = {
  /** The font size at which a platform measures it. */
  measuredAt: 100,
  weight: 600,
  colour: '#FFFFFF',
  outline: 'rgba(0, 0, 0, 0.6)',
} as const;

/** A logo's shadow does for it what the outline does for text. */
export const shadowOf = ({ tone }: Logo): string =>
  tone === 'black' || tone === 'dark' ? '#FFFFFF' : '#000000';

/** The side of a square as large as the mark at full size, as a share of the picture's. */
const FULL_SIDE = { single: 0.5, tiled: 0.3 };
const MARGIN = 0.04;
const TILE_GAP = 0.9;
const TILE_DEGREES = -25;

export interface Box extends PixelSize {
  x: number;
  y: number;
}

export interface MarkLayout {
  stamp: PixelSize;
  /** Where the text or the logo goes in the stamp, which has room for its outline or shadow. */
  ink: Box;
  fontSize: number;
  /** How far the text's outline reaches, and the standard deviation of the logo's shadow. */
  edge: number;
  /** The copies are turned together, about the picture's centre. */
  degrees: number;
  copies: Box[];
}

const range = (reach: number): number[] =>
  Array.from({ length: 2 * Math.ceil(reach) + 1 }, (_, index) => index - Math.ceil(reach));

/** Staggered rows from the centre out, less the copies that turning leaves off the picture. */
function tiles(picture: PixelSize, stamp: PixelSize, gap: number): Box[] {
  const [stepX, stepY] = [stamp.width + gap, stamp.height + gap];
  const overhang = Math.hypot(stamp.width, stamp.height) / 2;
  const radius = Math.hypot(picture.width, picture.height) / 2 + overhang;
  const angle = (TILE_DEGREES * Math.PI) / 180;
  const isOnPicture = (x: number, y: number): boolean =>
    Math.abs(x * Math.cos(angle) - y * Math.sin(angle)) < picture.width / 2 + overhang &&
    Math.abs(x * Math.sin(angle) + y * Math.cos(angle)) < picture.height / 2 + overhang;
  const [left, top] = [(picture.width - stamp.width) / 2, (picture.height - stamp.height) / 2];
  return range(radius / stepY).flatMap((row) =>
    range(radius / stepX).flatMap((column) => {
      const [x, y] = [(column + Math.abs(row % 2) / 2) * stepX, row * stepY];
      return isOnPicture(x, y) ? { ...stamp, x: left + x, y: top + y } : [];
    }),
  );
}

/** `natural` is the size of the logo, or of one line of the text at `MARK_TEXT.measuredAt`. */
export function layOutMark(mark: Watermark, picture: PixelSize, natural: PixelSize): MarkLayout {
  if (!(natural.width > 0 && natural.height > 0)) throw new Error('The watermark has no size');
  const { width, height } = picture;
  // By area, so that a long name weighs as much as a round logo, on a portrait as on a landscape.
  const pictureSide = Math.max(Math.sqrt(width * height), Math.max(width, height) / 4);
  const side = mark.size * pictureSide * FULL_SIDE[mark.isTiled ? 'tiled' : 'single'];
  const margin = MARGIN * Math.min(width, height);
  const scale = Math.min(
    side / Math.sqrt(natural.width * natural.height),
    (width - 2 * margin) / natural.width,
    (height - 2 * margin) / natural.height,
  );
  const size = { width: natural.width * scale, height: natural.height * scale };
  const edge = Math.min(size.width, size.height) / 32;
  const padding = Math.ceil(3 * edge);
  const stamp = {
    width: Math.ceil(size.width) + 2 * padding,
    height: Math.ceil(size.height) + 2 * padding,
  };
  const single = {
    ...stamp,
    x: Math.round(margin + mark.across * (width - 2 * margin - size.width)) - padding,
    y: Math.round(margin + mark.down * (height - 2 * margin - size.height)) - padding,
  };
  return {
    stamp,
    ink: { ...size, x: padding, y: padding },
    fontSize: MARK_TEXT.measuredAt * scale,
    edge,
    degrees: mark.isTiled ? TILE_DEGREES : 0,
    copies: mark.isTiled ? tiles(picture, stamp, TILE_GAP * side) : [single],
  };
}

export interface PixelSize {
  width: number;
  height: number;
}

/** In pixels, from the picture's top left. */
export interface PicturePart extends PixelSize {
  x: number;
  y: number;
}

export const PICTURE_TYPE = 'image/jpeg';

export interface PictureSpec {
  edge: number;
  qualities: number[];
  aimBytes: number;
  /** What a panorama's short side keeps, so that a tile cropped from it is sharp. */
  leastSide?: number;
}

export const PREVIEW: PictureSpec = {
  edge: 2048,
  qualities: [0.85, 0.7, 0.4],
  aimBytes: 1_200_000,
};
export const THUMBNAIL: PictureSpec = {
  edge: 640,
  qualities: [0.72, 0.55],
  aimBytes: 50_000,
  leastSide: 320,
};
export const BLURHASH = { edge: 32, across: 4, down: 3 };

/** Just beyond a film's 16:9. */
const PANORAMA_RATIO = 1.8;
const ORDINARY_RATIO = 3 / 2;
/** For a preview this makes 8,192 pixels, the most that every phone can draw. */
const MOST_EDGES = 4;

/** Scales down, never up, until the long side is `edge`. */
export function fitWithin({ width, height }: PixelSize, edge: number): PixelSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

export const isPanorama = ({ width, height }: PixelSize): boolean =>
  Math.max(width / height, height / width) > PANORAMA_RATIO;

/** The size of a photo's picture. A panorama, wide or tall, gets an ordinary one's number of pixels. */
export function pictureSize(size: PixelSize, { edge, leastSide = 0 }: PictureSpec): PixelSize {
  if (!isPanorama(size)) return fitWithin(size, edge);
  const ratio = Math.max(size.width / size.height, size.height / size.width);
  const length = Math.max(edge * Math.sqrt(ratio / ORDINARY_RATIO), leastSide * ratio);
  return fitWithin(size, Math.min(length, MOST_EDGES * edge));
}

/** The sizes to pass through, so that no step shrinks by more than half and detail cannot shimmer. */
export function halvings(from: PixelSize, to: PixelSize): PixelSize[] {
  if (from.width <= 2 * to.width && from.height <= 2 * to.height) return [];
  const half = { width: Math.ceil(from.width / 2), height: Math.ceil(from.height / 2) };
  return [half, ...halvings(half, to)];
}

/** Steps the quality down for a picture so detailed that it would be slow to load. */
export async function encodeWithin<Encoded extends { length: number }>(
  { qualities, aimBytes }: PictureSpec,
  encode: (quality: number) => Promise<Encoded>,
): Promise<Encoded> {
  for (const quality of qualities.slice(0, -1)) {
    const encoded = await encode(quality);
    if (encoded.length <= aimBytes) return encoded;
  }
  return encode(Math.min(...qualities));
}

export interface PixelSize {
  width: number;
  height: number;
}

export const PICTURE_TYPE = 'image/jpeg';

export const PREVIEW = { edge: 2048, qualities: [0.85, 0.7, 0.4], aimBytes: 1_200_000 };
export const THUMBNAIL = { edge: 640, qualities: [0.72, 0.55], aimBytes: 50_000 };
export const BLURHASH = { edge: 32, across: 4, down: 3 };

export type PictureSpec = typeof PREVIEW;

/** Scales down, never up, until the long side is `edge`. */
export function fitWithin({ width, height }: PixelSize, edge: number): PixelSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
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

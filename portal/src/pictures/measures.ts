import { fitWithin, THUMBNAIL, type PixelSize } from '@glassine/core/previews/sizes';

const BASE_83 =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';
/** Denser screens than this gain nothing that the eye can see in a photograph. */
const MAX_DENSITY = 2;
const UNNOTICED_STRETCH = 1.1;

const USUAL_SIZE: PixelSize = { width: 3000, height: 2000 };

export const sizeOf = ({ width, height }: Partial<PixelSize> = {}): PixelSize =>
  width && height ? { width, height } : USUAL_SIZE;

export function aspectOf(photo?: Partial<PixelSize>): number {
  const { width, height } = sizeOf(photo);
  return width / height;
}

export const coverBox = (): PixelSize => ({ width: innerWidth, height: innerHeight / 2 });

/** True when the thumbnail would look soft, filling a box of this size. */
export function outgrowsThumbnail(photo: PixelSize, box: PixelSize, density: number): boolean {
  const thumbnail = fitWithin(photo, THUMBNAIL.edge);
  const stretch = Math.max(box.width / thumbnail.width, box.height / thumbnail.height);
  return (
    photo.width > thumbnail.width && stretch * Math.min(density, MAX_DENSITY) > UNNOTICED_STRETCH
  );
}

/** A blurhash begins with its picture's mean colour, which costs nothing to draw. */
export function meanColour(blurhash: string): string {
  const rgb = [...blurhash.slice(2, 6)].reduce(
    (sum, digit) => sum * 83 + BASE_83.indexOf(digit),
    0,
  );
  return `#${rgb.toString(16).padStart(6, '0')}`;
}

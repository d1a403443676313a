import type { FileItem } from '@glassine/core/library/item';
import { kindOf, mimeTypeOf } from '@glassine/core/previews/kinds';
import type { PixelSize } from '@glassine/core/previews/sizes';
import { MB } from '@glassine/core/rules/sizes';
import { layOut, type Layout } from './geometry';

/** These are held in memory whole while they show. */
const MAX_BYTES = { photo: 80 * MB, svg: 20 * MB, pdf: 150 * MB };

const DRAWN_EVERYWHERE = /^image\/(jpeg|png|webp|avif|gif|bmp)$/;
const DRAWN_ON_PHONES = /^image\/hei[cf]$/;

type Presentation = 'photo' | 'video' | 'audio' | 'pdf' | 'svg' | 'tooLarge' | 'noPreview';

export function presentationOf(file: FileItem): Presentation {
  const kind = kindOf(file);
  if (kind === 'other' || file.sizeBytes === 0) return 'noPreview';
  if (kind === 'video' || kind === 'audio') return kind;
  if (kind === 'pdf' || kind === 'svg') return file.sizeBytes > MAX_BYTES[kind] ? 'tooLarge' : kind;
  return file.pictures.preview !== undefined || canDrawOriginal(file, 'browser')
    ? 'photo'
    : 'noPreview';
}

/** Otherwise the preview is as sharp as the photo gets, as with RAW. */
export function canDrawOriginal(file: FileItem, device: 'phone' | 'browser'): boolean {
  const type = mimeTypeOf(file);
  const isKnown = DRAWN_EVERYWHERE.test(type) || (device === 'phone' && DRAWN_ON_PHONES.test(type));
  return isKnown && !file.record.needsTurning && file.sizeBytes <= MAX_BYTES.photo;
}

export const canZoom = (file: FileItem): boolean => ['photo', 'svg'].includes(presentationOf(file));

/** Whether the page is the same picture as the file's tile, and so can turn into it. */
export const matchesTile = (file: FileItem): boolean =>
  file.pictures.thumbnail !== undefined && Boolean(file.record.width && file.record.height);

export const layoutOf = (file: FileItem, stage: PixelSize): Layout =>
  layOut(matchesTile(file) ? file.record : {}, stage);

// On a phone a download lands among the files, and only the share sheet reaches the photo library.
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import { MB } from '@glassine/core/rules/sizes';

/** What one opening of the sheet takes. `canShare` checks none of it, and `share` then refuses. */
export interface SheetLimits {
  types: RegExp;
  mostFiles: number;
  batchBytes: number;
  /** A file that outgrows a batch goes by itself, up to this size. */
  fileBytes: number;
}

/** Safari sets no limit but its memory. One file that Photos cannot keep removes Save from the sheet. */
const SAFARI: SheetLimits = {
  types: /^(image\/(jpeg|png|gif|hei[cf]|tiff|webp|avif|x-.+)|video\/(mp4|quicktime))$/,
  mostFiles: 50,
  batchBytes: 150 * MB,
  fileBytes: MAX_BLOB_BYTES,
};

/** From `kMaxSharedFileCount`, `kMaxSharedFileBytes` and the list of types in Chromium's source. */
const CHROMIUM: SheetLimits = {
  types: /^(image\/(jpeg|png|gif|bmp|tiff|webp|avif)|video\/(mp4|webm))$/,
  mostFiles: 10,
  batchBytes: 50 * 2 ** 20,
  fileBytes: 50 * 2 ** 20,
};

export const limitsOf = (userAgent: string): SheetLimits =>
  userAgent.includes('Mac OS X') && !userAgent.includes('Chrome/') ? SAFARI : CHROMIUM;

/** Null on a computer, and on a phone that cannot share files. */
export function sheetLimits(): SheetLimits | null {
  const files = [new File([], 'photo.jpg', { type: 'image/jpeg' })];
  const canShare = matchMedia('(pointer: coarse)').matches && navigator.canShare?.({ files });
  return canShare ? limitsOf(navigator.userAgent) : null;
}

export const takes = (
  limits: SheetLimits | null,
  file: { mimeType: string; size: number },
): boolean => limits !== null && limits.types.test(file.mimeType) && file.size <= limits.fileBytes;

/** In order, so that the camera roll keeps the gallery's. */
export function inBatches<Sized extends { size: number }>(
  { mostFiles, batchBytes }: SheetLimits,
  files: Sized[],
): Sized[][] {
  const batches: Sized[][] = [];
  let bytes = 0;
  for (const file of files) {
    const last = batches.at(-1);
    bytes += file.size;
    if (last && last.length < mostFiles && bytes <= batchBytes) last.push(file);
    else {
      batches.push([file]);
      bytes = file.size;
    }
  }
  return batches;
}

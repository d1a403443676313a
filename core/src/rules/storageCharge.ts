import { MB } from './sizes';

/** Even an empty file has a row and two records, which together take at most 14 kB. */
export const LEAST_CHARGE_BYTES = 1000;

// Pictures are JPEGs of a fixed quality, so those of a small, hard-compressed photo outweigh it:
// a clean pair and a marked pair come to nearly nine times a 640 px AVIF.
const FREE_PICTURES = { timesTheFile: 12, mostBytes: 10 * MB };

/** How much of its owner's storage a file uses: its size, and its pictures beyond the free share. */
export function chargeFor(sizeBytes: number, pictureBytes = 0): number {
  const forFile = Math.max(sizeBytes, LEAST_CHARGE_BYTES);
  const free = Math.min(forFile * FREE_PICTURES.timesTheFile, FREE_PICTURES.mostBytes);
  return forFile + Math.max(0, pictureBytes - free);
}

/** Folders are free, so that a full account can still be tidied. Their number follows its storage. */
export const mostFolders = (storageUsed: number): number =>
  10_000 + Math.floor(storageUsed / (0.1 * MB));

/** Records are free too, and bounded likewise. A gallery or a link takes 100 to 200 bytes a photo. */
export const mostRecordBytes = (storageUsed: number): number => 50 * MB + storageUsed;

import { MINUTE } from '@glassine/core/clock';
import QuickLRU from 'quick-lru';

/** Devices make thumbnails of about 50 kB at most. */
export const MOST_HOT_BYTES = 64 * 1024;

/** By object key, which is never reused. It holds up to twice its size, so 52 MB at the very most. */
const hot = new QuickLRU<string, Buffer>({ maxSize: 400, maxAge: MINUTE });

/**
 * A crowd looks at the same photos, so their ciphertext is read from the store once a minute.
 * Who may have it is never remembered.
 */
export async function readHot(key: string, read: () => Promise<Buffer>): Promise<Buffer> {
  const known = hot.get(key);
  if (known) return known;
  const bytes = await read();
  hot.set(key, bytes);
  return bytes;
}

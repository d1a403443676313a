import { transportFailure } from '@glassine/core/api/errors';

export const FRAME_PAGE = '/portal/pdf.html';
const FRAME_CACHE = 'pdf-frame';

/** The page goes in last, so that the one in the cache always has all of its files. */
async function fill(): Promise<void> {
  const cache = await caches.open(FRAME_CACHE);
  const listing = await fetch('/portal/pdf-files.json');
  if (!listing.ok) throw transportFailure('unavailable');
  const files = (await listing.json()) as string[];
  const held = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  for (const file of files) if (!held.includes(file)) await cache.add(file);
  await cache.add(FRAME_PAGE);
  for (const file of held)
    if (file !== FRAME_PAGE && !files.includes(file)) await cache.delete(file);
}

/** The service worker answers from it. */
export const frameCache = {
  fill: (): Promise<void> =>
    fill().catch((error: unknown) => {
      throw error instanceof TypeError ? transportFailure('unreachable') : error;
    }),
  isFilled: async (): Promise<boolean> =>
    Boolean(await caches.match(FRAME_PAGE, { cacheName: FRAME_CACHE, ignoreVary: true })),
};

// A small script of its own, which runs first: the link's records and its first thumbnails are on
// their way while the page's code still loads. So it must import neither Zod nor Preact.
import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { Opening, readSharedFile, startVisit } from '@glassine/core/api/visitors';
import type { LinkAddress } from '@glassine/core/sharing/linkAddress';
import { newBrowserToken, visitorBearer } from '@glassine/core/visitors/bearer';
import { cipher } from '../platform/cipher';
import { fetchEarly } from '../platform/earlyReplies';
import { storage } from '../platform/storage';
import { takeLinkAddress } from './address';

const BROWSER_TOKEN = 'glassine.visitor';
const VISIT_PATH: typeof startVisit.path = '/visit';
const FILE_PATH: typeof readSharedFile.path = '/visit/files/:id/:rendition';

/** About as many as show under a cover. */
const FIRST_THUMBNAILS = { grid: 6, list: 5, cards: 3 };

export interface Arrival {
  address: LinkAddress;
  bearer: string;
}

function browserToken(): string {
  const token = storage.get(BROWSER_TOKEN) ?? newBrowserToken(cipher);
  storage.set(BROWSER_TOKEN, token);
  return token;
}

function firstPictureIds({ gallery, listing }: Opening): string[] {
  const files = listing.items.filter((item) => item.kind === 'file');
  const first = files.slice(0, FIRST_THUMBNAILS[gallery?.layout ?? 'grid']);
  return [gallery?.cover, ...first].flatMap((file) => (file?.thumbnailBytes ? file.id : []));
}

async function askAhead({ address: { exposed = false }, bearer }: Arrival): Promise<void> {
  const headers = { authorization: `Bearer ${bearer}` };
  const reply = await fetchEarly(location.origin + VISIT_PATH, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ exposed }),
  });
  if (!reply.ok) return;
  for (const id of new Set(firstPictureIds((await reply.clone().json()) as Opening))) {
    const path = FILE_PATH.replace(':id', id).replace(':rendition', 'thumbnail');
    void fetchEarly(location.origin + path, { headers });
  }
}

function preloadBodyFace(): void {
  const hint = { rel: 'preload', as: 'font', crossOrigin: 'anonymous', href: interUrl };
  document.head.append(Object.assign(document.createElement('link'), hint));
}

function arrive(): Arrival | null {
  const address = takeLinkAddress();
  if (!address || !isSecureContext) return null;
  const arrived = { address, bearer: visitorBearer(address, browserToken()) };
  // The page meets any failure again when it takes the reply, and explains it.
  askAhead(arrived).catch(() => null);
  preloadBodyFace();
  return arrived;
}

/** Null when the address is no link that this browser could open. */
export const arrival = arrive();

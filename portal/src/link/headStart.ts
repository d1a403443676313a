// A small script of its own, which runs first: the link's records and its first thumbnails are on
// their way while the page's code still loads. So it must import neither Zod nor Preact.
import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { Opening, readSharedFile, startVisit } from '@glassine/core/api/visitors';
import { parseJson } from '@glassine/core/json';
import type { LinkAddress } from '@glassine/core/sharing/linkAddress';
import { newBrowserToken, visitorBearer } from '@glassine/core/visitors/bearer';
import { cipher } from '../platform/cipher';
import { askEarly } from '../platform/earlyReplies';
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

function askForThumbnails({ gallery, listing }: Partial<Opening>, headers: HeadersInit): void {
  const files = listing?.items.filter((item) => item.kind === 'file') ?? [];
  const first = [gallery?.cover, ...files.slice(0, FIRST_THUMBNAILS[gallery?.layout ?? 'grid'])];
  for (const id of new Set(first.flatMap((file) => (file?.thumbnailBytes ? file.id : [])))) {
    const path = FILE_PATH.replace(':id', id).replace(':rendition', 'thumbnail');
    askEarly(path, (signal) => fetch(path, { headers, signal }));
  }
}

function askAhead({ address: { exposed = false }, bearer }: Arrival): void {
  const headers = { authorization: `Bearer ${bearer}` };
  askEarly(VISIT_PATH, async (signal) => {
    const reply = await fetch(VISIT_PATH, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify({ exposed }),
      signal,
    });
    // The page gets the reply only afterwards, or it could ask for the same pictures again.
    const body = await reply.text();
    askForThumbnails(parseJson(body) ?? {}, headers);
    return new Response(body, { status: reply.status });
  });
}

function preloadBodyFace(): void {
  const hint = { rel: 'preload', as: 'font', crossOrigin: 'anonymous', href: interUrl };
  document.head.append(Object.assign(document.createElement('link'), hint));
}

function arrive(): Arrival | null {
  const address = takeLinkAddress();
  if (!address || !isSecureContext) return null;
  const arrived = { address, bearer: visitorBearer(address, browserToken()) };
  askAhead(arrived);
  preloadBodyFace();
  return arrived;
}

/** Null when the address is no link that this browser could open. */
export const arrival = arrive();

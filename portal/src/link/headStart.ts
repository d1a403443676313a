// Built apart and written into the page, so that the link's records and its first pictures are on
// their way while the page's code still loads. It must import neither Zod nor Preact.
import { MARKER_PARAMETER, MARKER_STORAGE_KEY } from '@glassine/core/activity/ownerMarker';
import type {
  Opening,
  readSharedFile,
  SharedFileRow,
  startVisit,
} from '@glassine/core/api/contracts/visitors';
import { bytesToText } from '@glassine/core/bytes';
import { deriveLinkKeysWith } from '@glassine/core/crypto/linkKeys';
import { COVER_CUT, currentRendition } from '@glassine/core/crypto/renditions';
import { parseJson } from '@glassine/core/json';
import { formatLinkAddress, parseLinkAddress } from '@glassine/core/sharing/linkAddress';
import { VERSION, VERSION_HEADER } from '@glassine/core/version';
import { newBrowserToken, visitorBearer } from '@glassine/core/visitors/bearer';
import { isCoverSoft, prefersCut } from '../gallery/coverChoice';
import { cipher } from '../platform/cipher';
import { createEarlyReplies } from '../platform/earlyReplies';
import { storage } from '../platform/storage';
import type { LinkAccess } from './linkAccess';

const BROWSER_TOKEN = 'glassine.visitor';
const VISIT_PATH: typeof startVisit.path = '/visit';
const FILE_PATH: typeof readSharedFile.path = '/visit/files/:id/:rendition';

/** About as many as show under a cover. */
const FIRST_THUMBNAILS = { grid: 6, list: 5, cards: 3 };

const earlyReplies = createEarlyReplies();

function browserToken(): string {
  const token = storage.get(BROWSER_TOKEN) ?? newBrowserToken(cipher);
  storage.set(BROWSER_TOKEN, token);
  return token;
}

/** Takes the marker out of the address, so that copying the address does not pass it on. */
function takeMarker(): string | null {
  const address = new URL(location.href);
  const given = address.searchParams.get(MARKER_PARAMETER);
  if (!given) return storage.get(MARKER_STORAGE_KEY);
  storage.set(MARKER_STORAGE_KEY, given);
  address.searchParams.delete(MARKER_PARAMETER);
  history.replaceState(history.state, '', address);
  return given;
}

const pathsOf = (file: SharedFileRow | null | undefined, variant: string): string[] =>
  file?.pictures[variant]
    ? [FILE_PATH.replace(':id', file.id).replace(':rendition', currentRendition(file, variant))]
    : [];

function firstPictures({ gallery, listing }: Partial<Opening>): Set<string> {
  const files = listing?.items.filter((item) => 'pictures' in item) ?? [];
  const tiles = files
    .slice(0, FIRST_THUMBNAILS[gallery?.layout ?? 'grid'])
    .flatMap((file) => pathsOf(file, 'thumbnail'));
  // The longest goes first, to keep the line busy while others wait their turn for a connection.
  if (gallery && prefersCut(gallery, files))
    return new Set([...pathsOf(gallery.cover, COVER_CUT), ...tiles]);
  return new Set([
    ...pathsOf(gallery?.cover, 'thumbnail'),
    ...tiles,
    ...(isCoverSoft() ? pathsOf(gallery?.cover, 'preview') : []),
  ]);
}

async function askAhead({ address, bearer }: LinkAccess): Promise<void> {
  const headers = { authorization: `Bearer ${bearer}`, [VERSION_HEADER]: VERSION };
  // This waits on the reply before the page does, so the page finds its pictures asked for.
  const { body } = await earlyReplies.ask(VISIT_PATH, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ exposed: address.exposed ?? false, marker: address.marker }),
  });
  const opening: Partial<Opening> = parseJson(bytesToText(body)) ?? {};
  for (const path of firstPictures(opening)) void earlyReplies.ask(path, { headers });
}

async function readLinkAccess(): Promise<LinkAccess | undefined> {
  const parsed = parseLinkAddress(location.href);
  const marker = takeMarker();
  // With its `%23` mended, a reload does not send the secret to the server again.
  if (parsed?.exposed) history.replaceState(null, '', formatLinkAddress(location.origin, parsed));
  if (!parsed || !isSecureContext) return undefined;
  const keys = await deriveLinkKeysWith(crypto, parsed.linkId, parsed.secret);
  const address = { ...parsed, ...keys, marker };
  const bearer = visitorBearer(address, browserToken());
  return { address, bearer };
}

window.earlyReplies = earlyReplies;
window.linkAccess = readLinkAccess();
// The page takes the same reply, and explains a failure.
window.linkAccess.then((access) => access && askAhead(access)).catch(() => null);

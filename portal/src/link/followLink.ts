import { followOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { isApiError } from '@glassine/core/api/errors';
import { followEvents } from '@glassine/core/api/transport/followEvents';
import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import { computed, signal } from '@preact/signals';
import { fingerprint, readToEnd } from '../items/collection';
import { pagesOf } from '../items/useCollection';
import { showBrand } from './showBrand';
import { linkEvents, runningDownloads, visitState } from './visit';

/** A studio saves an edit with every drag, and each one costs every guest the whole list. */
const GAP_MS = 3 * SECOND;

const brandOf = ({ brand }: OpenedLink): string => JSON.stringify(brand);

function editionOf(link: OpenedLink): string {
  const { rights, expiresAt, gallery, listing } = link;
  const parts = [rights, expiresAt, gallery?.version, gallery?.sections];
  return JSON.stringify([...parts, brandOf(link), fingerprint(listing)]);
}

/** Opens the link again, and shows it if it has changed. A closed gate takes the page over by itself. */
async function readAgain(shown: OpenedLink, stopped: AbortSignal): Promise<OpenedLink> {
  const link = await openLink(shown.api, shown.cipher, shown.address);
  if (editionOf(link) === editionOf(shown)) return shown;
  // A gallery's sections are runs of its listing, so the two must change together.
  const listing = link.gallery ? await readToEnd(pagesOf(link), link.listing) : link.listing;
  stopped.throwIfAborted();
  if (brandOf(link) !== brandOf(shown)) void showBrand(link.brand);
  visitState.value = { link: { ...link, listing } };
  return link;
}

/** Gives the function that opens the link's stream, which in turn gives the one that closes it. */
function streamOf(first: OpenedLink, stopped: AbortSignal): () => () => void {
  const { api, cipher, address, targetType } = first;
  // These two list nothing, and hold work in progress. They follow only whether the link works.
  const listsItems = targetType !== 'request' && targetType !== 'signature';
  let shown = first;
  let hasFailed = false;

  const catchUp = paced(systemClock, GAP_MS, async () => {
    hasFailed = false;
    try {
      if (listsItems) shown = await readAgain(shown, stopped);
      else await openLink(api, cipher, address);
      linkEvents.tell({ kind: 'caughtUp' });
    } catch (refusal) {
      // An upload's refusal with this code leaves the page open. The link's own means it was deleted.
      if (isApiError(refusal, 'request_closed')) visitState.value = { refusal };
      // The next heartbeat tries again.
      hasFailed = true;
    }
  });

  return () =>
    followEvents({
      url: api.url(followOwnPicks, {}),
      headers: api.headers,
      clock: systemClock,
      onOpen: () => (listsItems ? catchUp() : linkEvents.tell({ kind: 'caughtUp' })),
      onRefusal: catchUp,
      onEvent(event) {
        if (hasFailed || event.kind === 'gallery' || event.kind === 'items') catchUp();
        linkEvents.tell(event);
      },
    });
}

/** Keeps the open page up to date with its link, until `stopped`. */
export function followLink(link: OpenedLink, stopped: AbortSignal): void {
  const openStream = streamOf(link, stopped);
  const isHidden = signal(document.hidden);
  // An idle hidden tab gives its connection back: browsers allow only six to one host.
  const isWanted = computed(() => !isHidden.value || runningDownloads.value > 0);
  let closeStream: (() => void) | undefined;

  function reconnect(): void {
    closeStream?.();
    if (isWanted.peek() && !stopped.aborted) closeStream = openStream();
  }

  stopped.addEventListener('abort', isWanted.subscribe(reconnect));
  stopped.addEventListener('abort', reconnect);
  addEventListener('online', reconnect, { signal: stopped });
  document.addEventListener('visibilitychange', () => (isHidden.value = document.hidden), {
    signal: stopped,
  });
}

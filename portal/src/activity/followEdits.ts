import type { Outbox } from '@glassine/core/activity/outbox';
import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import { readToEnd } from '../items/collection';
import { pagesOf } from '../items/useCollection';
import { visitState } from '../link/visit';
import { chooseFilter, filter } from './shownIds';

/** A studio saves an edit with every drag, and each one costs every guest the whole list. */
const GAP_MS = 3 * SECOND;

const editionOf = ({ gallery, listing, allowDownload, expiresAt }: OpenedLink): string =>
  [gallery?.version, listing.total, listing.totalBytes, allowDownload, expiresAt].join();

/** Gives a function that brings the open page up to date with the gallery, keeping its place. */
export function followEdits(first: OpenedLink, outbox: Outbox, signal: AbortSignal): () => void {
  let shown = editionOf(first);
  return paced(systemClock, GAP_MS, async () => {
    const link = await openLink(first.api, first.cipher, first.address);
    if (editionOf(link) === shown) return;
    const listing = await readToEnd(pagesOf(link), link.listing);
    if (signal.aborted) return;
    shown = editionOf(link);
    visitState.value = { link: { ...link, listing } };
    await outbox.reload();
    chooseFilter(filter.value);
  });
}

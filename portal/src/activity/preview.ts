import { MARKER_PARAMETER, MARKER_STORAGE_KEY } from '@glassine/core/activity/ownerMarker';
import { checkOwnerMarker } from '@glassine/core/api/contracts/clientActions';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { computed, signal } from '@preact/signals';
import { storage } from '../platform/storage';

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

export const marker = takeMarker();

export const isOwner = signal(false);
export const viewingAsClient = signal(false);

/** The studio is looking at its own link, and nothing that it does is recorded. */
export const previewing = computed(() => isOwner.value && !viewingAsClient.value);

let settle = (): void => undefined;
const known = new Promise<void>((resolve) => (settle = resolve));

export const whenOwnerKnown = (): Promise<void> => known;

export async function recogniseOwner({ api }: OpenedLink): Promise<void> {
  const answer =
    marker && (await api.call(checkOwnerMarker, { body: { marker } }).catch(() => null));
  if (answer) isOwner.value = answer.isOwner;
  settle();
}

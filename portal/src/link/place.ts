import { signal } from '@preact/signals';

/** Where the visitor is inside a link. It lives in the history, since the fragment holds the key. */
export interface Place {
  folderId?: string;
  /** The photo or file that is open in the lightbox. */
  photoId?: string;
}

/** A spare entry repeats the one before it, so that Back can close a dialog and stay on the page. */
const stored = (): { place: Place; isSpare?: boolean } => ({ place: {}, ...history.state });

export const place = signal(stored().place);

/** The page's address, while it is on a spare entry. */
let spareAt = stored().isSpare && location.href;
const dialogs = new Set<{ close(): void; inLightbox: boolean }>();

const inLightbox = (): boolean => stored().place.photoId !== undefined;

/** A dialog can also lie beneath the lightbox, as the review of a selection does. */
const dialogsInFront = (): { close(): void }[] =>
  [...dialogs].filter((dialog) => dialog.inLightbox === inLightbox());

function arrive(): void {
  const leftSpare = spareAt === location.href;
  spareAt = stored().isSpare && location.href;
  // Its dialog was closed by hand, so this step alone would seem to do nothing.
  if (leftSpare && dialogsInFront().length === 0) return history.back();
  if (leftSpare) dialogsInFront().forEach(({ close }) => close());
  place.value = stored().place;
}

/** False in the app's frame, where the history is the app's. */
let isFollowing = false;

export function followHistory(): void {
  isFollowing = true;
  // Closing the lightbox goes back, and must leave the page at the last photograph seen.
  history.scrollRestoration = 'manual';
  addEventListener('popstate', arrive);
  // Pasting the whole link over a cut one changes only the fragment, which loads nothing by itself.
  addEventListener('hashchange', () => location.reload());
}

export function goTo(next: Place): void {
  const isSpent = spareAt && dialogsInFront().length === 0;
  history[isSpent ? 'replaceState' : 'pushState']({ place: next }, '');
  spareAt = false;
  place.value = next;
}

/** Where a reload will come back to. */
export function rememberPlace(now: Place): void {
  history.replaceState({ ...stored(), place: now }, '');
}

/** Has Back call `close`, until the returned function is called. */
export function closeOnBack(close: () => void): () => void {
  if (!isFollowing) return () => undefined;
  if (!spareAt) history.pushState({ place: place.value, isSpare: true }, '');
  spareAt = location.href;
  const dialog = { close, inLightbox: inLightbox() };
  dialogs.add(dialog);
  return () => dialogs.delete(dialog);
}

import { signal } from '@preact/signals';

/** Where the visitor is inside a link. It lives in the history, since the fragment holds the key. */
export interface Place {
  folderId?: string;
  /** The file that is open in the lightbox. */
  fileId?: string;
}

const stored = (): Place => (history.state as Place | null) ?? {};

export const place = signal(stored());

export function followHistory(): void {
  // Closing the lightbox goes back, and must leave the page at the last photograph seen.
  history.scrollRestoration = 'manual';
  addEventListener('popstate', () => (place.value = stored()));
  // Pasting the whole link over a cut one changes only the fragment, which loads nothing by itself.
  addEventListener('hashchange', () => location.reload());
}

export function goTo(next: Place): void {
  history.pushState(next, '');
  place.value = next;
}

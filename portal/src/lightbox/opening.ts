import { signal } from '@preact/signals';
import { toast } from '../kit/toast';
import { goTo, place, rememberPlace } from '../link/place';
import { items as text } from '#words/items';

/** Which of the page's lists the lightbox moves through, from its opening until it has shrunk away. */
export const openList = signal<number | null>(null);
export const commentsShown = signal(false);
export const slideshowPlaying = signal(false);

interface Opening {
  comments?: boolean;
  slideshow?: boolean;
}

export function openLightbox(photoId: string, { comments, slideshow }: Opening = {}): void {
  if (openList.value !== null) return;
  commentsShown.value = comments ?? false;
  slideshowPlaying.value = slideshow ?? false;
  const next = { ...place.value, photoId };
  if (!place.value.photoId) return goTo(next);
  // The history names a photo that has not been found yet, and this one takes its entry.
  rememberPlace(next);
  place.value = next;
}

/** The same as the browser's Back button. */
export function closeLightbox(): void {
  const { photoId, ...beneath } = place.value;
  if (!photoId) return;
  place.value = beneath;
  history.back();
}

export function leaveRemovedPhoto(): void {
  closeLightbox();
  toast(text.gone);
}

import { signal } from '@preact/signals';
import { goTo, place } from '../link/place';

export const commentsShown = signal(false);
export const slideshowPlaying = signal(false);

interface Opening {
  comments?: boolean;
  slideshow?: boolean;
}

export function openLightbox(photoId: string, { comments, slideshow }: Opening = {}): void {
  if (place.value.photoId) return;
  commentsShown.value = comments ?? false;
  slideshowPlaying.value = slideshow ?? false;
  goTo({ ...place.value, photoId });
}

/** The same as the browser's Back button. */
export function closeLightbox(): void {
  const { photoId, ...beneath } = place.value;
  if (!photoId) return;
  place.value = beneath;
  history.back();
}

import { signal } from '@preact/signals';
import { goTo, place } from '../link/place';

export const commentsShown = signal(false);
export const slideshowPlaying = signal(false);

interface Opening {
  comments?: boolean;
  slideshow?: boolean;
}

export function openLightbox(fileId: string, { comments, slideshow }: Opening = {}): void {
  if (place.value.fileId) return;
  commentsShown.value = comments ?? false;
  slideshowPlaying.value = slideshow ?? false;
  goTo({ ...place.value, fileId });
}

/** The same as the browser's Back button. */
export function closeLightbox(): void {
  const { fileId, ...beneath } = place.value;
  if (!fileId) return;
  place.value = beneath;
  history.back();
}

import { keepScreenOn } from '@glassine/core/browser/leaving';
import { SECOND } from '@glassine/core/clock';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { useEffect } from 'preact/hooks';
import { usePicture } from '../pictures/usePicture';
import { isPhoto } from '../viewer/isPhoto';
import { commentsShown, slideshowPlaying } from './opening';
import type { Swiper } from './swiper';

const SLIDE_MS = 4 * SECOND;

/** Goes round the photographs. It waits for a slow one, and while the visitor zooms or comments. */
export function useSlideshow(swiper: Swiper, files: SharedFile[], file: SharedFile): void {
  const playing = slideshowPlaying.value;
  const { url, error } = usePicture(file, 'preview', playing && isPhoto(file) ? 'now' : null);
  const hasArrived = !isPhoto(file) || Boolean(url ?? error);
  const isCounting = playing && hasArrived && !swiper.isZoomed.value && !commentsShown.value;

  useEffect(() => (playing ? keepScreenOn(window) : undefined), [playing]);

  useEffect(() => {
    if (!isCounting) return;
    const next = files.findIndex((one, index) => index > swiper.index.value && isPhoto(one));
    const advance = (): void => swiper.goTo(next === -1 ? files.findIndex(isPhoto) : next);
    const timer = setTimeout(advance, SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isCounting, swiper, files, file]);
}

import { isLocked } from '@glassine/core/activity/selectionRules';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import {
  chevronBackOutline,
  chevronForwardOutline,
  closeOutline,
  contractOutline,
  expandOutline,
  pauseOutline,
  playOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { ChosenCount } from '../activity/ChosenCount';
import { latestSending, limits } from '../choosing/chosen';
import { FileDownloadButton } from '../downloads/FileDownloadButton';
import type { FileActions } from '../items/Tile';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';
import { useWindowEvent } from '../kit/useWindowEvent';
import { useLink } from '../link/useLink';
import { common } from '#words/common';
import { viewer as text } from '#words/viewer';
import { isPhoto } from '../viewer/isPhoto';
import { closeLightbox, slideshowPlaying } from './opening';
import type { Swiper } from './swiper';
import { useSlideshow } from './useSlideshow';

const TAKES_ITS_OWN_KEYS = 'input, textarea, video, .dialog';

interface Props {
  swiper: Swiper;
  file: SharedFile;
  files: SharedFile[];
  count: number;
  Actions?: FileActions;
}

const toggleSlideshow = (): void => void (slideshowPlaying.value = !slideshowPlaying.value);

function useKeys({ swiper, file, files }: Props): void {
  useWindowEvent('keydown', (event) => {
    const target = event.target as Element;
    if (event.metaKey || event.ctrlKey || event.altKey || target.closest(TAKES_ITS_OWN_KEYS))
      return;
    const actions: Record<string, (() => void) | undefined> = {
      ArrowLeft: () => swiper.step(-1),
      ArrowRight: () => swiper.step(1),
      Home: () => swiper.goTo(0),
      End: () => swiper.goTo(files.length - 1),
      z: swiper.toggleZoom,
      ' ': isPhoto(file) && !target.closest('button') ? toggleSlideshow : undefined,
    };
    const action = actions[event.key];
    if (action) event.preventDefault();
    action?.();
  });
}

export function Controls(props: Props): JSX.Element {
  const { swiper, file, files, count, Actions } = props;
  const [index, isZoomed, playing] = [
    swiper.index.value,
    swiper.isZoomed.value,
    slideshowPlaying.value,
  ];
  const { rights } = useLink();
  const isCounting =
    rights.selections && Boolean(limits.value.selectionMax) && !isLocked(latestSending.value);
  useKeys(props);
  useSlideshow(swiper, files, file);

  return (
    <div class={classes('lightbox-controls', isPhoto(file) && 'lightbox-over-photo')}>
      <div class="lightbox-bar lightbox-top">
        <IconButton icon={closeOutline} label={common.close} onClick={closeLightbox} />
        <p class="lightbox-position" aria-live="polite">
          {count > 1 && text.position(index + 1, count)}
        </p>
        {isPhoto(file) && (
          <IconButton
            icon={isZoomed ? contractOutline : expandOutline}
            label={isZoomed ? text.zoomOut : text.zoomIn}
            onClick={swiper.toggleZoom}
          />
        )}
        {count > 1 && (playing || isPhoto(file)) && (
          <IconButton
            icon={playing ? pauseOutline : playOutline}
            label={playing ? text.pause : text.play}
            onClick={toggleSlideshow}
          />
        )}
        <FileDownloadButton file={file} withWebSize />
      </div>
      {count > 1 && (
        <div class="lightbox-arrows">
          <IconButton
            icon={chevronBackOutline}
            label={text.previous}
            aria-disabled={index === 0}
            onClick={() => swiper.step(-1)}
          />
          <IconButton
            icon={chevronForwardOutline}
            label={text.next}
            aria-disabled={index === files.length - 1}
            onClick={() => swiper.step(1)}
          />
        </div>
      )}
      <div class="lightbox-bar lightbox-bottom">
        <div class="lightbox-caption">
          <bdi class="two-lines">{file.name}</bdi>
          {isCounting && (
            <p>
              <ChosenCount />
            </p>
          )}
        </div>
        {Actions && <Actions file={file} variant="lightbox" />}
      </div>
    </div>
  );
}

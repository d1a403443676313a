import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { closeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import type { FileActions } from '../items/Tile';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';
import { lazyPart } from '../kit/lazy';
import { Toasts } from '../kit/Toasts';
import { useModal } from '../kit/useModal';
import { place, rememberPlace } from '../link/place';
import { useLink } from '../link/useLink';
import { viewer as text } from '#words/viewer';
import { Controls } from './Controls';
import { closeLightbox, commentsShown, slideshowPlaying } from './opening';
import { useSwiper } from './useSwiper';
import './Lightbox.css';

/** Safari throws when the history is written many times a second, as a held arrow key would. */
const REMEMBER_AFTER_MS = 400;

const CommentsPanel = lazyPart(
  async () => (await import('../activity/CommentsPanel')).CommentsPanel,
);

export interface LightboxProps {
  files: SharedFile[];
  /** More than `files` holds while records are still arriving. */
  count: number;
  /** Where it opens. Taking this away closes it. */
  photoId: string | undefined;
  Actions?: FileActions;
  onShow?: (photoId: string) => void;
  onPresence: (present: boolean) => void;
}

function Comments({ file }: { file: SharedFile }): JSX.Element {
  return (
    <aside class="lightbox-comments" aria-label={text.comments}>
      <div class="lightbox-comments-header">
        <h2 class="heading">{text.comments}</h2>
        <IconButton
          icon={closeOutline}
          label={text.hideComments}
          onClick={() => (commentsShown.value = false)}
        />
      </div>
      <CommentsPanel key={file.photoId} file={file} />
    </aside>
  );
}

export function Lightbox(props: LightboxProps): JSX.Element {
  const { rights } = useLink();
  const dialog = useModal();
  const stage = useRef<HTMLDivElement>(null);
  const { swiper, files } = useSwiper(stage, props);
  const file = swiper && files[swiper.index.value];
  // The panel takes its room before the picture has grown.
  const commentedOn = file ?? files.find(({ photoId }) => photoId === props.photoId);
  const shownId = props.photoId && file?.photoId;

  // So that a reload comes back to this photograph.
  useEffect(() => {
    if (!shownId) return;
    const timer = setTimeout(() => {
      if (place.value.photoId) rememberPlace({ ...place.value, photoId: shownId });
    }, REMEMBER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [shownId]);

  function onCancel(event: Event): void {
    if (event.target !== dialog.current) return;
    event.preventDefault();
    if (commentsShown.value && event.cancelable) commentsShown.value = false;
    else closeLightbox();
  }

  return (
    <dialog
      ref={dialog}
      class={classes('lightbox', slideshowPlaying.value && 'lightbox-playing')}
      aria-label={text.title}
      onCancel={onCancel}
    >
      <div class="lightbox-main">
        <div ref={stage} class="lightbox-stage" tabIndex={-1} />
        {swiper && file && (
          <Controls
            {...{ swiper, file, files }}
            count={Math.max(props.count, files.length)}
            Actions={props.Actions}
          />
        )}
      </div>
      {rights.comments && commentsShown.value && props.photoId && commentedOn && (
        <Comments file={commentedOn} />
      )}
      <Toasts />
    </dialog>
  );
}

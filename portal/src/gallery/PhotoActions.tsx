import { CommentButton } from '../activity/CommentButton';
import { HeartButton } from '../activity/HeartButton';
import type { FileActions } from '../items/Tile';
import { commentsShown, openLightbox } from '../lightbox/opening';

export const PhotoActions: FileActions = ({ file: { photoId }, variant }) => {
  const inLightbox = variant === 'lightbox';

  function showComments(): void {
    if (inLightbox) commentsShown.value = !commentsShown.value;
    else openLightbox(photoId, { comments: true });
  }

  return (
    <>
      <CommentButton
        photoId={photoId}
        variant={variant}
        expanded={inLightbox ? commentsShown.value : undefined}
        onClick={showComments}
      />
      <HeartButton photoId={photoId} variant={variant} />
    </>
  );
};

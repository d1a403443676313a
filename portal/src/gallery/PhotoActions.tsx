import { CommentButton } from '../activity/CommentButton';
import { HeartButton } from '../activity/HeartButton';
import type { FileActions } from '../items/Tile';
import { commentsShown, openLightbox } from '../lightbox/opening';
import { useLink } from '../link/useLink';

export const PhotoActions: FileActions = ({ file: { photoId }, variant }) => {
  const { rights } = useLink();
  const inLightbox = variant === 'lightbox';

  function showComments(): void {
    if (inLightbox) commentsShown.value = !commentsShown.value;
    else openLightbox(photoId, { comments: true });
  }

  return (
    <>
      {rights.comments && (
        <CommentButton
          photoId={photoId}
          variant={variant}
          expanded={inLightbox ? commentsShown.value : undefined}
          onClick={showComments}
        />
      )}
      {rights.hearts && <HeartButton photoId={photoId} variant={variant} />}
    </>
  );
};

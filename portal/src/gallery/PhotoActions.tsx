import { CommentButton } from '../activity/CommentButton';
import { HeartButton } from '../activity/HeartButton';
import type { FileActions } from '../items/Tile';
import { commentsShown, openLightbox } from '../lightbox/opening';

export const PhotoActions: FileActions = ({ file: { id }, variant }) => {
  const inLightbox = variant === 'lightbox';

  function showComments(): void {
    if (inLightbox) commentsShown.value = !commentsShown.value;
    else openLightbox(id, { comments: true });
  }

  return (
    <>
      <CommentButton
        fileId={id}
        variant={variant}
        expanded={inLightbox ? commentsShown.value : undefined}
        onClick={showComments}
      />
      <HeartButton fileId={id} variant={variant} />
    </>
  );
};

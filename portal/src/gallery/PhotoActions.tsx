import { may } from '@glassine/core/rules/linkRights';
import { CommentButton } from '../activity/CommentButton';
import { HeartButton } from '../activity/HeartButton';
import { pickButton } from '../activity/picks';
import { hideButtons } from '../audiences/hiddenPhotos';
import type { FileActions } from '../items/Tile';
import { commentsShown, openLightbox } from '../lightbox/opening';
import { useLink } from '../link/useLink';
import { reviewActions } from '../review/unseen';

export const PhotoActions: FileActions = ({ file, variant }) => {
  const { photoId } = file;
  const HideButton = hideButtons.value?.ForPhoto;
  const ReviewActions = reviewActions.value;
  const PickButton = pickButton.value;
  const { rights } = useLink();
  const inLightbox = variant === 'lightbox';

  function showComments(): void {
    if (inLightbox) commentsShown.value = !commentsShown.value;
    else openLightbox(photoId, { comments: true });
  }

  return (
    <>
      {ReviewActions && <ReviewActions file={file} variant={variant} />}
      {HideButton && <HideButton file={file} variant={variant} />}
      {PickButton && <PickButton file={file} variant={variant} />}
      {may(rights, 'comments') && (
        <CommentButton
          photoId={photoId}
          variant={variant}
          expanded={inLightbox ? commentsShown.value : undefined}
          onClick={showComments}
        />
      )}
      {may(rights, 'hearts') && <HeartButton photoId={photoId} variant={variant} />}
    </>
  );
};

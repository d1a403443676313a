import { computed } from '@preact/signals';
import { chatbubble, chatbubbleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';
import { activity } from '#words/activity';
import { unreadPhotoIds } from '../review/unseen';
import { commentCounts } from './picks';
import './PhotoButtons.css';

interface Props {
  photoId: string;
  variant: 'tile' | 'inline' | 'lightbox';
  expanded?: boolean;
  onClick: () => void;
}

export function CommentButton({ photoId, variant, expanded, onClick }: Props): JSX.Element | null {
  const count = useMemo(
    () => computed(() => commentCounts.value.get(photoId) ?? 0),
    [photoId],
  ).value;
  const isUnread = useMemo(
    () => computed(() => unreadPhotoIds.value.has(photoId)),
    [photoId],
  ).value;
  if (variant === 'tile' && count === 0) return null;
  return (
    <IconButton
      class={classes(`photo-button photo-button-${variant} comments-button`, isUnread && 'unread')}
      icon={count > 0 ? chatbubble : chatbubbleOutline}
      label={activity.comments.open(count) + (isUnread ? activity.comments.unread : '')}
      aria-expanded={expanded}
      onClick={onClick}
    />
  );
}

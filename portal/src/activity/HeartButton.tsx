import { computed } from '@preact/signals';
import { heart, heartOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useMemo } from 'preact/hooks';
import { IconButton } from '../kit/IconButton';
import { activity } from '#words/activity';
import { act } from './picks';
import { favouriteIds } from './shownIds';
import './PhotoButtons.css';

interface Props {
  photoId: string;
  variant: 'tile' | 'inline' | 'lightbox';
}

export function HeartButton({ photoId, variant }: Props): JSX.Element {
  // Its own signal, so that one heart redraws one button.
  const isOn = useMemo(() => computed(() => favouriteIds.value.has(photoId)), [photoId]).value;
  return (
    <IconButton
      class={`photo-button photo-button-${variant} heart-button`}
      icon={isOn ? heart : heartOutline}
      label={activity.heart}
      aria-pressed={isOn}
      onClick={() => act({ id: crypto.randomUUID(), type: 'heart', photoId, on: !isOn })}
    />
  );
}

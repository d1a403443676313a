import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { place } from '../link/place';
import { whenPainted } from '../pictures/whenPainted';
import type { LightboxProps } from './Lightbox';

const Lightbox = lazyPart(async () => (await import('./Lightbox')).Lightbox);

interface Props extends Pick<LightboxProps, 'count' | 'Actions' | 'onShow'> {
  /** The lightbox moves through the first of these that holds the file it opens at. */
  lists: SharedFile[][];
}

/** Mounts the lightbox when the history names a file, and keeps it until it has shrunk away. */
export function LightboxHost({ lists, ...rest }: Props): JSX.Element | null {
  const { photoId } = place.value;
  const [isPresent, setPresent] = useState(false);
  const [openings, setOpenings] = useState(0);
  const files = lists.find((list) => photoId && list.some((file) => file.photoId === photoId));

  useEffect(() => void whenPainted().then(Lightbox.preload), []);

  function onPresence(present: boolean): void {
    setPresent(present);
    if (!present) setOpenings((count) => count + 1);
  }

  if (!files && !isPresent) return null;
  return (
    <Lightbox
      key={openings}
      {...rest}
      files={files ?? []}
      photoId={photoId}
      onPresence={onPresence}
    />
  );
}

import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { lazyPart } from '../kit/lazy';
import { place } from '../link/place';
import { whenSharp } from '../pictures/whenPainted';
import type { LightboxProps } from './Lightbox';
import { leaveRemovedPhoto, openList } from './opening';

const Lightbox = lazyPart(async () => (await import('./Lightbox')).Lightbox);

interface Props extends Pick<LightboxProps, 'count' | 'Actions' | 'onShow'> {
  /** The lightbox moves through the first of these that holds the file it opens at. */
  lists: SharedFile[][];
  /** No more records are to come, so a file that is in none of the lists has gone. */
  isComplete: boolean;
}

/** Mounts the lightbox when the history names a file, and keeps it until it has shrunk away. */
export function LightboxHost({ lists, isComplete, ...rest }: Props): JSX.Element | null {
  const { photoId } = place.value;
  const [openings, setOpenings] = useState(0);
  const list =
    openList.value ??
    lists.findIndex((one) => photoId && one.some((file) => file.photoId === photoId));
  const files = lists[list];
  const isGone = Boolean(photoId) && isComplete && !files;

  useEffect(() => void whenSharp().then(Lightbox.preload), []);
  useEffect(() => {
    if (isGone) leaveRemovedPhoto();
  }, [isGone]);

  function onPresence(present: boolean): void {
    openList.value = present ? list : null;
    if (!present) setOpenings((count) => count + 1);
  }

  if (!files) return null;
  return (
    <Lightbox key={openings} {...rest} files={files} photoId={photoId} onPresence={onPresence} />
  );
}

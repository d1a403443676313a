import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { TileImageProps } from '../../types/views';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** A bare element. expo-image's measures itself as it renders, which costs a grid its frames. */
export function TileImage({
  url,
  fit = 'cover',
  position,
  fadeMs,
  onError,
}: TileImageProps): ReactNode {
  const image = useRef<HTMLImageElement>(null);
  useLayoutEffect(() => {
    if (fadeMs) image.current?.animate({ opacity: [0, 1] }, fadeMs);
  }, [fadeMs]);
  const objectPosition = position && `${position.left} ${position.top}`;
  return (
    <img
      ref={image}
      alt=""
      src={url}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ ...FILL, objectFit: fit, objectPosition }}
    />
  );
}

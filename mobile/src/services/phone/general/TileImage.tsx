import type { ReactNode } from 'react';
import { PlainImage } from '../../../screens/previews/PlainImage';
import type { TileImageProps } from '../../types/views';

export function TileImage({
  url,
  fit = 'cover',
  position,
  fadeMs,
  onError,
}: TileImageProps): ReactNode {
  return (
    <PlainImage
      url={url}
      contentFit={fit}
      contentPosition={position}
      transition={fadeMs}
      onError={onError}
    />
  );
}

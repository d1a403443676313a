import { placeholderUrl } from '@glassine/core/previews/placeholderUrl';
import { memo, type ReactNode } from 'react';
import type { BlurhashProps } from '../../types/views';
import { TileImage } from './TileImage';

export const Blurhash = memo(function Blurhash({ hash }: BlurhashProps): ReactNode {
  return <TileImage url={placeholderUrl(hash)} fit="fill" />;
});

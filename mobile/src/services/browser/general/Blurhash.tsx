import { placeholderUrl } from '@glassine/core/previews/placeholderUrl';
import { useMemo, type CSSProperties, type ReactNode } from 'react';
import type { BlurhashProps } from '../../types/views';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function Blurhash({ hash }: BlurhashProps): ReactNode {
  const url = useMemo(() => placeholderUrl(hash), [hash]);
  return <img alt="" src={url} draggable={false} style={FILL} />;
}

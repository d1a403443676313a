import type { FileItem } from '@glassine/core/library/item';
import { placeholderOf } from '@glassine/core/previews/placeholder';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/useServices';
import { usePicture } from '../../../state/previews/usePicture';
import { PlainImage } from '../../previews/PlainImage';

export const BLEND_MS = 260;

/** The thumbnail at once, with the preview blending in over it. */
export function Pictures({ file }: { file: FileItem }): ReactNode {
  const { views } = useServices();
  const thumbnail = usePicture(file, 'thumbnail');
  const preview = usePicture(file, 'preview');
  const hash = thumbnail ? undefined : placeholderOf(file.record);
  return (
    <>
      {hash ? <views.Blurhash hash={hash} /> : null}
      {thumbnail ? <PlainImage url={thumbnail} contentFit="contain" /> : null}
      {preview ? <PlainImage url={preview} contentFit="contain" transition={BLEND_MS} /> : null}
    </>
  );
}

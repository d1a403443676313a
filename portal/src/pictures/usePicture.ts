import type { PictureState, Urgency } from '@glassine/core/previews/cache/pictureStore';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { useLayoutEffect, useState } from 'preact/hooks';
import { useLink } from '../link/useLink';
import { pictureKey, pictures, pictureSource, type Variant } from './pictures';

/** One rendition of a file, for as long as it is given an urgency. */
export function usePicture(
  file: SharedFile,
  variant: Variant,
  urgency: Urgency | null,
): PictureState {
  const link = useLink();
  const [, setChanges] = useState(0);

  // A layout effect, so that the request does not wait for a paint.
  useLayoutEffect(() => {
    if (!urgency) return;
    const onChange = (): void => setChanges((count) => count + 1);
    return pictures.hold(pictureSource(link, file, variant), { urgency, onChange });
  }, [link, file, variant, urgency]);

  return urgency ? pictures.peek(pictureKey(file, variant)) : {};
}

import type { JSX } from 'preact';
import { useCollection } from '../items/useCollection';
import { useInView } from '../kit/useInView';
import { Picture } from './Picture';

/** Fills its positioned parent. Only those in view hold a picture, so a list can be any length. */
export function Thumbnail({ photoId }: { photoId: string }): JSX.Element {
  const file = useCollection().byPhotoId.value.get(photoId);
  const [frame, inView] = useInView<HTMLSpanElement>();
  return (
    <span ref={frame} class="picture">
      {inView && file && <Picture file={file} />}
    </span>
  );
}

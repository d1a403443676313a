import type { JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { useCollection } from '../items/useCollection';
import { Picture } from './Picture';

/** Fills its positioned parent. Only those in view hold a picture, so a list can be any length. */
export function Thumbnail({ fileId }: { fileId: string }): JSX.Element {
  const file = useCollection().byId.value.get(fileId);
  const frame = useRef<HTMLSpanElement>(null);
  const [inView, setInView] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((changes) =>
      setInView(changes.at(-1)?.isIntersecting ?? false),
    );
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  return (
    <span ref={frame} class="picture">
      {inView && file?.kind === 'file' && <Picture file={file} />}
    </span>
  );
}

import type { RefObject } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';

export function useInView<Target extends Element>(): [RefObject<Target>, boolean] {
  const ref = useRef<Target>(null);
  const [inView, setInView] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((changes) =>
      setInView(changes.at(-1)?.isIntersecting ?? false),
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);

  return [ref, inView];
}

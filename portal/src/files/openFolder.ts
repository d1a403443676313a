import { useLayoutEffect } from 'preact/hooks';
import { goTo, place } from '../link/place';

const scrolls = new Map<string | undefined, number>();

/** No id means the top of the link. */
export function openFolder(folderId: string | undefined): void {
  scrolls.set(place.value.folderId, scrollY);
  goTo({ folderId });
}

/** Coming back to a folder finds it where it was left. */
export function useScrollOfFolder(folderId: string | undefined): void {
  useLayoutEffect(() => {
    // By the next frame the grid has measured itself and has its height.
    const frame = requestAnimationFrame(() => scrollTo(0, scrolls.get(folderId) ?? 0));
    return () => cancelAnimationFrame(frame);
  }, [folderId]);
}

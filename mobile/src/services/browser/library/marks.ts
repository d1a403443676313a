/** The value of the nearest `data-item` or `data-folder` at or above an event's target. */
export function markAt(target: EventTarget | null, mark: 'item' | 'folder'): string | undefined {
  if (!(target instanceof Element)) return undefined;
  return target.closest<HTMLElement>(`[data-${mark}]`)?.dataset[mark];
}

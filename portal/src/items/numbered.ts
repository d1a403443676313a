import { numberCollisions } from '@glassine/core/library/numberCollisions';
import type { SharedItem } from '@glassine/core/visitors/sharedItems';

/** A folder's items under the names that its owner sees, should two have been given the same one. */
export function numbered(items: SharedItem[]): SharedItem[] {
  const names = numberCollisions(items);
  return items.map((item) => {
    const name = names.get(item.id);
    return name ? { ...item, name } : item;
  });
}

import type { Item } from '@glassine/core/library/item';

export interface Selection {
  ids: ReadonlySet<string>;
  /** The item last chosen alone, from which a shift-click reaches. */
  anchorId?: string;
  /** What was selected before the current range, which a shorter range falls back to. */
  beforeRange?: ReadonlySet<string>;
}

export const selectionOf = (items: readonly Pick<Item, 'id'>[]): Selection => ({
  ids: new Set(items.map(({ id }) => id)),
});

export function toggled(selection: Selection | null, id: string): Selection {
  const ids = new Set(selection?.ids);
  if (!ids.delete(id)) ids.add(id);
  return { ids, anchorId: id };
}

export function extendedTo(
  selection: Selection | null,
  id: string,
  shown: readonly Pick<Item, 'id'>[],
): Selection {
  const to = shown.findIndex((item) => item.id === id);
  const anchor = shown.findIndex((item) => item.id === selection?.anchorId);
  const from = anchor === -1 ? to : anchor;
  const range = shown.slice(Math.min(from, to), Math.max(from, to) + 1).map((item) => item.id);
  const beforeRange = selection?.beforeRange ?? selection?.ids ?? new Set();
  return { ids: new Set([...beforeRange, ...range]), anchorId: shown[from]?.id, beforeRange };
}

import type { Item } from './item';
import { ItemTree } from './itemTree';

export interface Change {
  items: readonly Item[];
  purgedIds?: readonly string[];
}

/** What the server has confirmed, with this device's latest changes laid over it in `tree`. */
export class Replica {
  readonly tree = new ItemTree();
  readonly confirmed = new Map<string, Item>();
  /** Newest first. An undefined item is one that is being purged. */
  #overlays: Map<string, Item | undefined>[] = [];

  /** An older version of an item never replaces a newer one. */
  apply({ items, purgedIds = [] }: Change): void {
    for (const item of items) {
      const known = this.confirmed.get(item.id);
      if (!known || known.changeNumber <= item.changeNumber) this.confirmed.set(item.id, item);
    }
    for (const id of purgedIds) this.confirmed.delete(id);
    this.#show([...items.map(({ id }) => id), ...purgedIds]);
  }

  /** Shows a change until the returned function is called. */
  foresee({ items, purgedIds = [] }: Change): () => void {
    const overlay = new Map<string, Item | undefined>(items.map((item) => [item.id, item]));
    for (const id of purgedIds) overlay.set(id, undefined);
    this.#overlays.unshift(overlay);
    this.#show(overlay.keys());
    return () => {
      this.#overlays = this.#overlays.filter((other) => other !== overlay);
      this.#show(overlay.keys());
    };
  }

  #show(ids: Iterable<string>): void {
    for (const id of ids) {
      const source = this.#overlays.find((overlay) => overlay.has(id)) ?? this.confirmed;
      this.tree.set(id, source.get(id));
    }
  }
}

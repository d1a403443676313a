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
  readonly #awaiting = new Map<string, Change>();

  #confirm(id: string, item: Item | undefined): void {
    if (item) this.confirmed.set(id, item);
    else this.confirmed.delete(id);
    if (!this.#awaiting.has(id)) this.tree.set(id, item);
  }

  /** An older version of an item never replaces a newer one. */
  apply({ items, purgedIds = [] }: Change): void {
    for (const item of items) {
      const known = this.confirmed.get(item.id);
      if (!known || known.changeNumber <= item.changeNumber) this.#confirm(item.id, item);
    }
    for (const id of purgedIds) this.#confirm(id, undefined);
  }

  /** Shows a change until the returned function is called, and then what is confirmed again. */
  foresee(change: Change): () => void {
    const outcomes = new Map<string, Item | undefined>(change.items.map((item) => [item.id, item]));
    for (const id of change.purgedIds ?? []) outcomes.set(id, undefined);
    for (const [id, item] of outcomes) {
      this.#awaiting.set(id, change);
      this.tree.set(id, item);
    }

    return () => {
      for (const id of outcomes.keys()) {
        if (this.#awaiting.get(id) !== change) continue;
        this.#awaiting.delete(id);
        this.tree.set(id, this.confirmed.get(id));
      }
    };
  }
}

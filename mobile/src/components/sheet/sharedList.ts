import { useSyncExternalStore } from 'react';

interface SharedList<Entry> {
  /** Returns the function that takes the entry off again. */
  add(entry: Entry): () => void;
  entries(): readonly Entry[];
  subscribe(listener: () => void): () => void;
}

/** A list that lives outside React, so that plain functions can add to what components show. */
export function createSharedList<Entry>(): SharedList<Entry> {
  let entries: readonly Entry[] = [];
  const listeners = new Set<() => void>();
  function replace(next: readonly Entry[]): void {
    entries = next;
    listeners.forEach((listener) => listener());
  }
  return {
    add(entry) {
      replace([...entries, entry]);
      return () => replace(entries.filter((other) => other !== entry));
    },
    entries: () => entries,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useSharedList<Entry>(list: SharedList<Entry>): readonly Entry[] {
  return useSyncExternalStore(list.subscribe, list.entries);
}

import { useState } from 'preact/hooks';
import { storage } from '../platform/storage';

/** Typed text that outlives its field, as when a client swipes to the next photo or reloads. */
export function useDraft(id: string, initial = ''): [string, (text: string) => void] {
  const key = `glassine.draft.${id}`;
  const [text, setText] = useState(() => storage.get(key) ?? initial);

  function change(next: string): void {
    if (next) storage.set(key, next);
    else storage.remove(key);
    setText(next);
  }

  return [text, change];
}

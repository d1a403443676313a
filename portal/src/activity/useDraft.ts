import { useState } from 'preact/hooks';

const drafts = new Map<string, string>();

/** Typed text that outlives its field, as when a client swipes to the next photo and back. */
export function useDraft(key: string, initial = ''): [string, (text: string) => void] {
  const [text, setText] = useState(drafts.get(key) || initial);

  function change(next: string): void {
    drafts.set(key, next);
    setText(next);
  }

  return [text, change];
}

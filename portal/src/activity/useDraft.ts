import { useState } from 'preact/hooks';
import { visitState } from '../link/visit';
import { storage } from '../platform/storage';
import { visitor } from './identity';

const firstWriterKey = (): string => `glassine.firstWriter.${visitState.peek().link?.targetId}`;

/** For a browser that is about to be someone else's. What was typed so far stays its writer's. */
export function keepDraftsApart(): void {
  storage.set(firstWriterKey(), storage.get(firstWriterKey()) ?? visitor.peek().id);
}

/** A browser's first client needs no id here, and so keeps their drafts through a merge. */
export function storedDraftKey(id: string): string {
  const { id: writerId } = visitor.value;
  const isFirst = (storage.get(firstWriterKey()) ?? writerId) === writerId;
  return isFirst ? `glassine.draft.${id}` : `glassine.draft.${id}.${writerId}`;
}

/** Typed text that outlives its field, as when a client swipes to the next photo or reloads. */
export function useDraft(id: string, initial = ''): [string, (text: string) => void] {
  const key = storedDraftKey(id);
  const [typed, setTyped] = useState<{ key: string; text: string }>();

  function change(next: string): void {
    if (next) storage.set(key, next);
    else storage.remove(key);
    setTyped({ key, text: next });
  }

  return [typed?.key === key ? typed.text : (storage.get(key) ?? initial), change];
}

import { createContext } from 'react';

interface TappedEntry {
  /** The entry whose push or toast was tapped. Its row opens itself once it has loaded. */
  entryId: string | null;
  clear(): void;
}

export const TappedEntryContext = createContext<TappedEntry>({
  entryId: null,
  clear: () => undefined,
});

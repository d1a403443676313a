import type { Item } from '@glassine/core/library/item';
import { createContext, use } from 'react';

/** Asks which workspace, then queues copies of the items, inside a new folder if one is named. */
export type CopyToWorkspace = (items: readonly Item[], folderName?: string) => void;

export const CopyToWorkspaceContext = createContext<CopyToWorkspace | null>(null);

export function useCopyToWorkspace(): CopyToWorkspace {
  const copy = use(CopyToWorkspaceContext);
  if (!copy) throw new Error('useCopyToWorkspace needs TeamProvider above it.');
  return copy;
}

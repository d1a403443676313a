import type { Item } from '@glassine/core/library/item';
import { createContext } from 'react';
import { useProvided } from '../../useProvided';

/** Asks which workspace, then queues copies of the items, inside a new folder if one is named. */
export type CopyToWorkspace = (items: readonly Item[], folderName?: string) => void;

export const CopyToWorkspaceContext = createContext<CopyToWorkspace | null>(null);

export function useCopyToWorkspace(): CopyToWorkspace {
  return useProvided(CopyToWorkspaceContext, 'TeamProvider');
}

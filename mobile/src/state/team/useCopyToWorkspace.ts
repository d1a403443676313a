import type { Item } from '@glassine/core/library/item';
import { isAtLeast } from '@glassine/core/rules/roles';
import { createContext, use } from 'react';
import { useWorkspaces } from '../workspaces/useWorkspace';

/** Asks which workspace, then queues copies of the items, inside a new folder if one is named. */
export type CopyToWorkspace = (items: readonly Item[], folderName?: string) => void;

export const CopyToWorkspaceContext = createContext<CopyToWorkspace | null>(null);

export function useCopyToWorkspace(): CopyToWorkspace {
  const copy = use(CopyToWorkspaceContext);
  if (!copy) throw new Error('useCopyToWorkspace needs TeamProvider above it.');
  return copy;
}

export const useCanCopyToWorkspace = (): boolean =>
  useWorkspaces().filter(({ role }) => isAtLeast(role, 'editor')).length > 1;

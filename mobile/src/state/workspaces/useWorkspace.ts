import type { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { createContext, use, useCallback } from 'react';
import { viewChosen } from '../library/viewSlice';
import { useAppDispatch } from '../store';

interface Workspaces {
  hub: WorkspaceHub;
  all: readonly Workspace[];
  current: Workspace;
  open: SyncedWorkspace;
}

export const WorkspacesContext = createContext<Workspaces | null>(null);

function useProvided(): Workspaces {
  const provided = use(WorkspacesContext);
  if (!provided) throw new Error('Workspaces are only available below LibraryProvider');
  return provided;
}

export const useWorkspace = (): Workspace => useProvided().current;
export const useWorkspaces = (): readonly Workspace[] => useProvided().all;
export const useOpenWorkspace = (): SyncedWorkspace => useProvided().open;
export const useWorkspaceHub = (): WorkspaceHub => useProvided().hub;

export function useSwitchWorkspace(): (workspaceId: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((workspaceId) => void dispatch(viewChosen({ workspaceId })), [dispatch]);
}

import type { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import { isAtLeast } from '@glassine/core/rules/roles';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { createContext, useCallback } from 'react';
import { useProvided } from '../../useProvided';
import { viewChosen } from '../library/viewSlice';
import { useAppDispatch } from '../store';

interface Workspaces {
  hub: WorkspaceHub;
  all: readonly Workspace[];
  current: Workspace;
  open: SyncedWorkspace;
}

export const WorkspacesContext = createContext<Workspaces | null>(null);

const useWorkspaceState = (): Workspaces => useProvided(WorkspacesContext, 'WorkspacesProvider');

export const useWorkspace = (): Workspace => useWorkspaceState().current;
export const useWorkspaces = (): readonly Workspace[] => useWorkspaceState().all;
export const useEditableWorkspaces = (): Workspace[] =>
  useWorkspaces().filter(({ role }) => isAtLeast(role, 'editor'));
export const useOpenWorkspace = (): SyncedWorkspace => useWorkspaceState().open;
export const useWorkspaceHub = (): WorkspaceHub => useWorkspaceState().hub;

/** Lists mix workspaces, and name the one that an entry is in unless it is the current one. */
export function useOtherWorkspaceName(workspaceId: string): string | undefined {
  const { all, current } = useWorkspaceState();
  return all.find(({ id }) => id === workspaceId && id !== current.id)?.name;
}

export function useSwitchWorkspace(): (workspaceId: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((workspaceId) => void dispatch(viewChosen({ workspaceId })), [dispatch]);
}

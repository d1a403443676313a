import { ignoreFailure } from '@glassine/core/pacing';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { WorkspacesPending } from '../../screens/workspaces/WorkspacesPending';
import { useAppSelector } from '../store';
import { WorkspacesContext } from './useWorkspace';

/** Holds its children back until there is a workspace, so that they always have one. */
export function WorkspacesProvider({
  hub,
  children,
}: PropsWithChildren<{ hub: WorkspaceHub }>): ReactNode {
  const all = useSyncExternalStore(hub.subscribe, () => hub.workspaces);
  const error = useSyncExternalStore(hub.subscribe, () => hub.error);
  const chosenId = useAppSelector((state) => state.libraryView.workspaceId);
  const value = useMemo(() => {
    const current = all.find(({ id }) => id === chosenId) ?? all[0];
    const open = current && hub.open(current.id);
    return open && { hub, all, current, open };
  }, [hub, all, chosenId]);

  if (!value) {
    return <WorkspacesPending error={error} onRetry={() => hub.refresh().catch(ignoreFailure)} />;
  }
  return <WorkspacesContext value={value}>{children}</WorkspacesContext>;
}

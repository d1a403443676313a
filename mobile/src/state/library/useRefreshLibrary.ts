import { useWorkspace, useWorkspaceHub } from '../workspaces/useWorkspace';

/** The list goes first, so that a workspace which one was removed from goes away without an error. */
export function useRefreshLibrary(workspaceId?: string): () => Promise<void> {
  const hub = useWorkspaceHub();
  const { id } = useWorkspace();
  return async () => {
    await hub.refresh();
    await hub.open(workspaceId ?? id)?.sync();
  };
}

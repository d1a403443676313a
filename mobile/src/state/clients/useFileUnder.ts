import { fileUnder } from '@glassine/core/clients/editClients';
import { useEffect } from 'react';
import { toast } from '../../components/feedback/toast';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

/** Files what a form has made under the client whose page it was started from, if any. */
export function useFileUnder(workspaceId: string, clientId?: string, madeId?: string): void {
  const hub = useWorkspaceHub();
  useEffect(() => {
    if (!clientId || !madeId) return;
    const open = hub.open(workspaceId);
    if (open) fileUnder(open, clientId, [madeId]).catch(toast.error);
  }, [hub, workspaceId, clientId, madeId]);
}

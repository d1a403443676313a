import { SECOND } from '@glassine/core/clock';
import { useEffect } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { useWorkspaceHub, useWorkspaces } from '../workspaces/useWorkspace';

/** Long enough not to slow the first screens. */
const WAIT_MS = 20 * SECOND;

/** Fetches, on Wi-Fi, the workspaces that have not been opened, so that they can be searched offline. */
export function useEveryIndexKept(): void {
  const hub = useWorkspaceHub();
  const workspaces = useWorkspaces();
  const { online, wifi } = useNetwork();
  useEffect(() => {
    if (!online || !wifi) return undefined;
    const timer = setTimeout(() => workspaces.forEach(({ id }) => hub.open(id)), WAIT_MS);
    return () => clearTimeout(timer);
  }, [hub, workspaces, online, wifi]);
}

import { ignoreFailure } from '@glassine/core/pacing';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useNetwork } from '../../services/useNetwork';

/** Only the app in front holds a stream: a browser allows six connections between all its tabs. */
export function useConnection(hub: WorkspaceHub): void {
  const { online } = useNetwork();
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => void hub.refresh().catch(ignoreFailure), [hub]);
  useEffect(() => (online && isInFront ? hub.connect() : undefined), [hub, online, isInFront]);
}

import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspaceHub } from './useWorkspace';

/** The kind `connected` comes at each connection, when events may have been missed: refetch then. */
export function useLiveEvent(kind: string, handler: (event: LiveEvent) => unknown): void {
  const hub = useWorkspaceHub();
  const onEvent = useEffectEvent(handler);
  useEffect(() => hub.onEvent(kind, (event) => void onEvent(event)), [hub, kind]);
}

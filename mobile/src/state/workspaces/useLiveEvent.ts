import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { systemClock } from '@glassine/core/clock';
import { notInBoth } from '@glassine/core/lists';
import { paced } from '@glassine/core/pacing';
import type { OpenedRow, RowKind } from '@glassine/core/sync/rowKinds';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspaceHub } from './useWorkspace';

/** The kind `connected` comes at each connection, when events may have been missed: refetch then. */
export function useLiveEvent(kind: string, handler: (event: LiveEvent) => unknown): void {
  const hub = useWorkspaceHub();
  const onEvent = useEffectEvent(handler);
  useEffect(() => hub.onEvent(kind, (event) => void onEvent(event)), [hub, kind]);
}

/**
 * Gives the rows that have changed, each as it was and as it is, at most once in `gapMs`. What
 * changed while the device was away comes this way too.
 */
export function useChangedRows<Kind extends RowKind>(
  kind: Kind,
  gapMs: number,
  handler: (changed: OpenedRow<Kind>[]) => Promise<unknown>,
): void {
  const hub = useWorkspaceHub();
  const onChange = useEffectEvent(handler);
  useEffect(() => {
    let known = hub.list(kind).rows;
    async function report(): Promise<void> {
      const changed = notInBoth(known, (known = hub.list(kind).rows));
      if (changed.length > 0) await onChange(changed);
    }
    return hub.onEvent(kind, paced(systemClock, gapMs, report));
  }, [hub, kind, gapMs]);
}

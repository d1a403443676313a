import type { Unreadable } from '@glassine/core/api/contracts/unreadable';
import type { OpenedRow, RowKind } from '@glassine/core/sync/rowKinds';
import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspaceHub } from './useWorkspace';

/** A list from the device's index, newest first, which needs no connection. */
export interface Rows<Row> {
  /** Undefined until there is something to show. */
  data: readonly Row[] | undefined;
  /** For the list's own screen: the same, with those that cannot be read in their places. */
  all: readonly (Row | Unreadable)[];
  /** Until then, a row that is missing may still be on its way. */
  isComplete: boolean;
  /** Rows from this time back are only on the server. */
  leftOutUpTo: number | null;
  error: unknown;
  refetch(): Promise<void>;
}

/** One kind's rows from every workspace. */
export function useRows<Kind extends RowKind>(kind: Kind): Rows<OpenedRow<Kind>> {
  const hub = useWorkspaceHub();
  const list = useSyncExternalStore(hub.subscribe, () => hub.list(kind));
  return useMemo(() => {
    const { rows, loaded, ...rest } = list;
    const isComplete = loaded === 'all';
    const data = isComplete || rest.all.length > 0 ? rows : undefined;
    return { ...rest, data, isComplete, refetch: hub.syncRows };
  }, [hub, list]);
}

/** Renders again only when this one row changes. */
export function useRow<Kind extends RowKind>(kind: Kind, id: string): OpenedRow<Kind> | undefined {
  const hub = useWorkspaceHub();
  return useSyncExternalStore(hub.subscribe, () =>
    hub
      .everyWorkspacesRows()
      .flatMap((rows) => rows.get(kind, id) ?? [])
      .at(0),
  );
}

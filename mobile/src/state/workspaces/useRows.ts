import { isUnreadable } from '@glassine/core/api/contracts/unreadable';
import { notFound } from '@glassine/core/api/errors';
import { DecryptionError, NewerFormatError } from '@glassine/core/crypto/DecryptionError';
import { ignoreFailure } from '@glassine/core/pacing';
import type { UnreadableFeedRow } from '@glassine/core/sync/rowIndex';
import type { OpenedRow, RowKind } from '@glassine/core/sync/rowKinds';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useWorkspaceHub } from './useWorkspace';

/** A list from the device's index, newest first, which needs no connection. */
export interface Rows<Row> {
  /** Undefined until there is something to show. */
  data: readonly Row[] | undefined;
  /** For the list's own screen: the same, with those that cannot be read in their places. */
  all: readonly (Row | UnreadableFeedRow)[];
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

/** Call it after a write. If it fails the write still stands, and shows at the next sync. */
export function useRefreshRows(): () => Promise<void> {
  const hub = useWorkspaceHub();
  return useCallback(() => hub.syncRows().catch(ignoreFailure), [hub]);
}

export interface ScreenRow<Row> {
  data: Row | undefined;
  /** `not_found` once the server has been asked and does not have it either. */
  error: unknown;
  refetch(): Promise<unknown>;
}

/** The row that a screen is about, which may have been made a moment ago. `what` names its kind. */
export function useScreenRow<Kind extends RowKind>(
  kind: Kind,
  id: string,
  what: string,
): ScreenRow<OpenedRow<Kind>> {
  const { all, refetch } = useRows(kind);
  const row = useMemo(() => all.find((one) => one.id === id), [all, id]);
  const search = useQuery({
    queryKey: ['missingRow', id],
    queryFn: () => refetch().then(() => Promise.reject(notFound(what))),
    enabled: !row,
    gcTime: 0,
  });
  if (!row) return { data: undefined, error: search.error, refetch: search.refetch };
  if (isUnreadable(row)) {
    const Failure = row.unreadable === 'newer' ? NewerFormatError : DecryptionError;
    return { data: undefined, error: new Failure(what), refetch };
  }
  return { data: row as OpenedRow<Kind>, error: null, refetch };
}

/** Some workspace holds a kind of row that this release has no screen for. */
export function useHasUnknownKinds(): boolean {
  const hub = useWorkspaceHub();
  return useSyncExternalStore(hub.subscribe, () =>
    hub.everyWorkspacesRows().some((rows) => rows.hasUnknownKinds),
  );
}

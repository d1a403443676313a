import {
  WORK_KINDS,
  indexClients,
  wholeStudio,
  type ClientIndex,
} from '@glassine/core/clients/belongings';
import type { Client } from '@glassine/core/clients/client';
import { suggestionsFor } from '@glassine/core/clients/suggestions';
import { remembered } from '@glassine/core/lists';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { useCallback, useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useLibraries } from '../library/useLibrary';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

/** Every card and screen shares one index, made again only when what it was made from changes. */
const latest = new WeakMap<WorkspaceHub, { from: unknown[]; index: ClientIndex }>();
const workspacesOf = new WeakMap<object, string[]>();

/** The files of a workspace with no clients are not loaded for this. */
function withClients(hub: WorkspaceHub): string[] {
  const { rows } = hub.list('clients');
  return remembered(workspacesOf, rows, () => [...new Set(rows.map((one) => one.workspaceId))]);
}

export function clientIndexOf(hub: WorkspaceHub): ClientIndex {
  const from = [
    hub.list('clients'),
    ...WORK_KINDS.map((kind) => hub.list(kind)),
    ...withClients(hub).map((id) => hub.open(id)?.library),
  ];
  let known = latest.get(hub);
  if (!known || !shallowEqual(known.from, from)) {
    latest.set(hub, (known = { from, index: indexClients(wholeStudio(hub)) }));
  }
  return known.index;
}

/** What belongs to whom, in every workspace. */
export function useClientIndex(): ClientIndex {
  const hub = useWorkspaceHub();
  useLibraries(useSyncExternalStore(hub.subscribe, () => withClients(hub)));
  return useSyncExternalStore(hub.subscribe, () => clientIndexOf(hub));
}

/** Whose gallery, link, request or signature this is. */
/** It looks through the whole studio, so it waits until the page has been drawn. */
export function useSuggestions(client: Client): string[] {
  const hub = useWorkspaceHub();
  const index = useClientIndex();
  const isDrawn = useDeferredValue(true, false);
  return useMemo(
    () => (isDrawn ? suggestionsFor(client, wholeStudio(hub), index) : []),
    [isDrawn, client, hub, index],
  );
}

type Work = { id: string; workspaceId: string; firstTargetId?: string };

/** A link follows its gallery into the archive. Other links, requests and signatures, their client. */
export function useArchivedAt(): (work: Work) => number | null | undefined {
  const hub = useWorkspaceHub();
  const { clientOf } = useClientIndex();
  return useCallback(
    ({ id, workspaceId, firstTargetId = '' }) =>
      (hub.rows(workspaceId)?.get('galleries', firstTargetId) ?? clientOf(id))?.archivedAt,
    [hub, clientOf],
  );
}

export function useIsArchived(): (work: Work) => boolean {
  const archivedAt = useArchivedAt();
  return useCallback((work) => Boolean(archivedAt(work)), [archivedAt]);
}

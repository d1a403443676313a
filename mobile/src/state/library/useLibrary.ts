import type { Item } from '@glassine/core/library/item';
import { ItemTree } from '@glassine/core/library/itemTree';
import type { FolderSummary, Library } from '@glassine/core/library/library';
import type { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { useOpenWorkspace, useWorkspaceHub } from '../workspaces/useWorkspace';

type Source = Pick<SyncedWorkspace, 'library' | 'subscribe'>;

/** What is left of a workspace after one is removed from it. */
const NOTHING: Source = {
  library: {
    ...new ItemTree(),
    isComplete: true,
    hasLoaded: () => true,
    unreadable: 0,
    newerIn: () => [],
    error: null,
  },
  subscribe: () => () => undefined,
};

function useSource(workspaceId: string | undefined): Source {
  const hub = useWorkspaceHub();
  const current = useOpenWorkspace();
  return workspaceId === undefined ? current : (hub.open(workspaceId) ?? NOTHING);
}

/** Without an id, the current workspace's. */
export function useLibrary(workspaceId?: string): Library {
  const source = useSource(workspaceId);
  return useSyncExternalStore(source.subscribe, () => source.library);
}

/** Several workspaces' libraries, in the order asked for. The same list until one of them changes. */
export function useLibraries(workspaceIds: readonly string[]): readonly Library[] {
  const hub = useWorkspaceHub();
  const ids = workspaceIds.join();
  const { subscribe, read } = useMemo(() => {
    const sources = ids.split(',').flatMap((id) => (id ? (hub.open(id) ?? NOTHING) : []));
    let known: Library[] = [];
    return {
      subscribe(listener: () => void) {
        const stops = sources.map((source) => source.subscribe(listener));
        return () => stops.forEach((stop) => stop());
      },
      read() {
        const latest = sources.map(({ library }) => library);
        return shallowEqual(known, latest) ? known : (known = latest);
      },
    };
  }, [hub, ids]);
  return useSyncExternalStore(subscribe, read);
}

/** Renders again only when this one item changes. */
export function useItem(id: string | null | undefined, workspaceId?: string): Item | undefined {
  const source = useSource(workspaceId);
  return useSyncExternalStore(source.subscribe, () => (id ? source.library.get(id) : undefined));
}

/** Undefined for a file, and until the whole index is here, since counts would still be rising. */
export function useSummary({ id, kind, workspaceId }: Item): FolderSummary | undefined {
  const source = useSource(workspaceId);
  return useSyncExternalStore(source.subscribe, () =>
    kind === 'folder' && source.library.isComplete ? source.library.summary(id) : undefined,
  );
}

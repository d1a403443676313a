import type { Arrangement } from '@glassine/core/galleries/arrangement';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { savedArrangement } from '@glassine/core/galleries/loadGalleries';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRows, type Rows } from '../workspaces/useRows';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

export const arrangementKey = (galleryId: string): string[] => ['galleries', galleryId];

/** The galleries of every workspace, last changed first. */
export const useGalleries = (): Rows<Gallery> => useRows('galleries');

/** Deleting files has emptied a gallery that clients were sent. */
export function useHasEnded({ id, itemCount, publishedAt }: Gallery): boolean {
  const hub = useWorkspaceHub();
  return useSyncExternalStore(
    hub.subscribe,
    () =>
      itemCount === 0 &&
      publishedAt !== null &&
      hub.list('links').rows.some((link) => link.isEnded && link.firstTargetId === id),
  );
}

export function useArrangement(
  open: OpenWorkspace,
  galleryId: string,
): UseQueryResult<Arrangement> {
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: arrangementKey(galleryId),
    queryFn: (query) => savedRead(query, savedArrangement(open.workspace, galleryId)),
  });
}

/** Waits for the last edit in flight, since an earlier answer would undo on screen what is still to be saved. */
export async function refreshArrangement(
  client: QueryClient,
  galleryId: string,
  ownEdits = 0,
): Promise<void> {
  const mutationKey = arrangementKey(galleryId);
  if (client.isMutating({ mutationKey }) <= ownEdits)
    await client.invalidateQueries({ queryKey: mutationKey });
}

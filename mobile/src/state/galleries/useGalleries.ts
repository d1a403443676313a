import { SECOND } from '@glassine/core/clock';
import type { Arrangement } from '@glassine/core/galleries/arrangement';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { loadContents, loadGalleries } from '@glassine/core/galleries/loadGalleries';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { acrossWorkspaces } from '../workspaces/acrossWorkspaces';
import { useWorkspaces } from '../workspaces/useWorkspace';

export const GALLERIES = { queryKey: ['galleries'] };
export const GALLERY_LISTS = { queryKey: ['galleries', 'list'] };
export const GALLERY_EDITS = { mutationKey: ['galleries'] };

export const arrangementKey = (galleryId: string): string[] => ['galleries', 'files', galleryId];

/** The galleries of every workspace, last changed first. */
export function useGalleries(): UseQueryResult<Gallery[]> {
  const account = useAccount();
  const workspaces = useWorkspaces();
  return useQuery({
    ...acrossWorkspaces(
      GALLERY_LISTS.queryKey,
      workspaces,
      (workspace) => loadGalleries({ account, workspace }),
      ({ updatedAt }) => updatedAt,
    ),
    staleTime: 5 * SECOND,
  });
}

export function useArrangement(
  open: OpenWorkspace,
  galleryId: string,
): UseQueryResult<Arrangement> {
  return useQuery({
    queryKey: arrangementKey(galleryId),
    queryFn: async () => (await loadContents(open, galleryId)).arrangement,
  });
}

/** Waits for the last edit in flight, since an earlier answer would undo on screen what is still to be saved. */
export async function refreshGalleries(queryClient: QueryClient, ownEdits = 0): Promise<void> {
  if (queryClient.isMutating(GALLERY_EDITS) <= ownEdits)
    await queryClient.invalidateQueries(GALLERIES);
}

import { PREVIEW_LINK_MS, type Link } from '@glassine/core/api/contracts/sharing';
import { makePreviewLink } from '@glassine/core/galleries/publishGallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Gives the address of a gallery's real page as a link's holder gets it, or as a client would. */
export function usePreviewLink(open: OpenWorkspace, id: string): (like?: Link) => Promise<string> {
  const queryClient = useQueryClient();
  return useCallback(
    (like) =>
      queryClient.fetchQuery({
        queryKey: ['previewLink', id, like?.id, like?.rights, like?.guestLinkId],
        queryFn: async () => (await makePreviewLink(open, id, like)).url,
        staleTime: PREVIEW_LINK_MS / 2,
        gcTime: PREVIEW_LINK_MS / 2,
      }),
    [id, open, queryClient],
  );
}

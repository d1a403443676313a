import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { keepGrantsSettled } from '@glassine/core/sharing/keepGrantsSettled';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../accounts/useAccount';
import { refreshGalleries } from '../galleries/useGalleries';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { LINKS } from './useLinks';

/** Keeps the lists of links and galleries fresh, and the links supplied with keys. */
export function useLiveSharing(): void {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const queryClient = useQueryClient();
  // A wedding's guests open a link by the hundred.
  const refreshLinks = useMemo(
    () => paced(systemClock, SECOND, () => queryClient.invalidateQueries(LINKS)),
    [queryClient],
  );

  useLiveEvent('links', refreshLinks);
  useLiveEvent('galleries', () => refreshGalleries(queryClient));
  useLiveEvent('connected', () => {
    refreshLinks();
    return refreshGalleries(queryClient);
  });
  useEffect(() => keepGrantsSettled(api, systemClock, hub), [api, hub]);
}

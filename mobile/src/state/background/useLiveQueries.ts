import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRefreshProfile } from '../accounts/useProfile';
import { refreshGalleries } from '../galleries/useGalleries';
import { REQUESTS } from '../requests/queries';
import { LINKS } from '../sharing/useLinks';
import { useRefreshSignatures } from '../signatures/requests';
import { teamKey } from '../team/useTeam';
import { useLiveEvent } from '../workspaces/useLiveEvent';

function useRefreshAfter(kind: string, refresh: () => unknown): void {
  useLiveEvent(kind, refresh);
  useLiveEvent('connected', refresh);
}

/** Fetches a query again when the server says that it changed, or may have said so unheard. */
export function useLiveQueries(): void {
  const client = useQueryClient();
  // Guests open a link, and send files, by the hundred.
  const [refresh] = useState(() => ({
    links: paced(systemClock, SECOND, () => client.invalidateQueries(LINKS)),
    requests: paced(systemClock, SECOND, () => client.invalidateQueries({ queryKey: [REQUESTS] })),
  }));
  useRefreshAfter('links', refresh.links);
  useRefreshAfter('requests', refresh.requests);
  useRefreshAfter('galleries', () => refreshGalleries(client));
  useRefreshAfter('signatures', useRefreshSignatures());
  useRefreshAfter('team', () => client.invalidateQueries({ queryKey: teamKey }));
  useRefreshAfter('profile', useRefreshProfile());
}

import { listArrivals } from '@glassine/core/api/contracts/requests';
import { SECOND, systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { REQUESTS } from './queries';

/** Keeps requests fresh, and adopts what clients send for as long as an editor has the app open. */
export function RequestsProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const client = useQueryClient();

  const catchUp = useMemo(() => {
    async function adoptIn({ id }: { id: string }): Promise<void> {
      // Asked first, so that a workspace with nothing waiting does not have its index loaded.
      const { files } = await api.call(listArrivals, { params: { id } });
      const open = files.length > 0 && hub.open(id);
      if (open) await adoptArrivals(open);
    }
    return paced(systemClock, SECOND, () =>
      Promise.allSettled([
        client.invalidateQueries({ queryKey: [REQUESTS] }),
        ...hub.workspaces.filter(({ role }) => isAtLeast(role, 'editor')).map(adoptIn),
      ]),
    );
  }, [api, client, hub]);

  useEffect(catchUp, [catchUp]);
  useLiveEvent('connected', catchUp);
  useLiveEvent('requests', catchUp);
  return children;
}

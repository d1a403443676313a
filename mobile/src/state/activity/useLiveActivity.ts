import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { systemClock } from '@glassine/core/clock';
import { groupBy } from '@glassine/core/lists';
import { paced } from '@glassine/core/pacing';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../accounts/useAccount';
import { refreshTallies, TALLIES_KEY } from '../review/queries';
import { useChangedRows, useLiveEvent } from '../workspaces/useLiveEvent';
import { ACTIVITY_KEY } from './news';
import { refreshClients } from './useClients';

// With 200 guests hearting, events come faster than screens can be fetched.
const GAP_MS = 700;

/** A new entry is in the device's index, so it leaves the older ones as they are. */
function isOutdatedBy([, subjectId, list]: QueryKey, event: LiveEvent): boolean {
  if (list === 'clients' || (list === 'older' && event.entryId)) return false;
  return !subjectId || !event.subjectId || subjectId === event.subjectId;
}

const refreshLists = (client: QueryClient, events: LiveEvent[]): Promise<void> =>
  client.invalidateQueries({
    queryKey: ACTIVITY_KEY,
    predicate: ({ queryKey }) => events.some((event) => isOutdatedBy(queryKey, event)),
  });

function inBatches(work: (events: LiveEvent[]) => Promise<void>): (event: LiveEvent) => void {
  const heard: LiveEvent[] = [];
  const refresh = paced(systemClock, GAP_MS, () => work(heard.splice(0)));
  return (event) => {
    heard.push(event);
    refresh();
  };
}

/** Keeps what is on screen of a gallery's clients, picks, threads and counts up to date. */
export function useLiveActivity(): void {
  const { api } = useAccount();
  const client = useQueryClient();
  const [refresh] = useState(() => inBatches((events) => refreshLists(client, events)));
  const [recount] = useState(() => inBatches((events) => refreshTallies(client, api, events)));
  useLiveEvent('activity', refresh);
  useLiveEvent('connected', refresh);
  useLiveEvent('tallies', recount);
  useLiveEvent('connected', () => client.invalidateQueries({ queryKey: TALLIES_KEY }));
  useChangedRows('entries', GAP_MS, async (changed) => {
    for (const [subjectId, entries] of groupBy(changed, (entry) => entry.subjectId)) {
      const ids = [...new Set(entries.flatMap(({ visitorId }) => visitorId ?? []))];
      if (ids.length > 0) await refreshClients(client, api, subjectId, ids);
    }
  });
}

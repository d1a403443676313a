import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { systemClock } from '@glassine/core/clock';
import { groupBy } from '@glassine/core/lists';
import { paced } from '@glassine/core/pacing';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../accounts/useAccount';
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

function refresherOf(client: QueryClient): (event: LiveEvent) => void {
  const heard: LiveEvent[] = [];
  const refresh = paced(systemClock, GAP_MS, () => {
    const events = heard.splice(0);
    return client.invalidateQueries({
      queryKey: ACTIVITY_KEY,
      predicate: ({ queryKey }) => events.some((event) => isOutdatedBy(queryKey, event)),
    });
  });
  return (event) => {
    heard.push(event);
    refresh();
  };
}

/** Keeps what is on screen of a gallery's clients, picks and threads up to date. */
export function useLiveActivity(): void {
  const { api } = useAccount();
  const client = useQueryClient();
  const [refresh] = useState(() => refresherOf(client));
  useLiveEvent('activity', refresh);
  useLiveEvent('connected', refresh);
  useChangedRows('entries', GAP_MS, async (changed) => {
    for (const [subjectId, entries] of groupBy(changed, (entry) => entry.subjectId)) {
      const ids = [...new Set(entries.flatMap(({ visitorId }) => visitorId ?? []))];
      if (ids.length > 0) await refreshClients(client, api, subjectId, ids);
    }
  });
}

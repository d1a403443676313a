import { systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { ACTIVITY_KEY } from './news';

// With 200 guests hearting, events come faster than screens can be fetched.
const FEED_GAP_MS = 700;

export function useLiveActivity(): void {
  const client = useQueryClient();
  const refresh = useMemo(
    () =>
      paced(systemClock, FEED_GAP_MS, () => client.invalidateQueries({ queryKey: ACTIVITY_KEY })),
    [client],
  );
  useLiveEvent('activity', refresh);
  useLiveEvent('connected', refresh);
}

import { systemClock } from '@glassine/core/clock';
import { paced } from '@glassine/core/pacing';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { ACTIVITY_KEY, NEWS_KEY } from './news';

// With 200 guests hearting, events come faster than screens can be fetched.
const NEWS_GAP_MS = 50;
const FEED_GAP_MS = 700;

export function useLiveActivity(): void {
  const client = useQueryClient();
  const refresh = useMemo(() => {
    const news = paced(systemClock, NEWS_GAP_MS, () =>
      client.invalidateQueries({ queryKey: NEWS_KEY }),
    );
    const feed = paced(systemClock, FEED_GAP_MS, () =>
      client.invalidateQueries({ queryKey: ACTIVITY_KEY }),
    );
    return () => {
      news();
      feed();
    };
  }, [client]);
  useLiveEvent('activity', refresh);
  useLiveEvent('connected', refresh);
}

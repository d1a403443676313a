import { listActivity, type ActivityEntry } from '@glassine/core/api/contracts/activity';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from './news';

export interface FeedScope {
  subjectId?: string;
  visitorId?: string;
}

const FROM_THE_NEWEST: { beforeAt?: number; beforeId?: string } = {};

export function useFeed(scope: FeedScope): UseInfiniteQueryResult<ActivityEntry[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...ACTIVITY_KEY, 'feed', scope],
    queryFn: ({ pageParam }) => api.call(listActivity, { query: { ...scope, ...pageParam } }),
    initialPageParam: FROM_THE_NEWEST,
    getNextPageParam({ entries, more }) {
      const last = entries.at(-1);
      return more && last ? { beforeAt: last.updatedAt, beforeId: last.id } : null;
    },
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
}

import { markRead, readNews } from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';

type News = EndpointOutput<typeof readNews>;

/** The counts, which are fetched apart from the feed so that they move first. */
export const NEWS_KEY = ['news'];

/** Starts the key of every other query of activity. */
export const ACTIVITY_KEY = ['activity'];

export function useNews<Part>(select: (news: News) => Part): Part | undefined {
  const { api } = useAccount();
  // Live events say when it is stale.
  return useQuery({
    queryKey: NEWS_KEY,
    queryFn: () => api.call(readNews),
    staleTime: Infinity,
    select,
  }).data;
}

/** With neither id, everything is marked. */
export function useMarkRead(): (what: {
  subjectId?: string;
  entryId?: string;
}) => Promise<unknown> {
  const { api } = useAccount();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (what: { subjectId?: string; entryId?: string }) =>
      api.call(markRead, {
        body: { ...what, mark: client.getQueryData<News>(NEWS_KEY)?.mark ?? 0 },
      }),
    onSuccess: () =>
      Promise.all(
        [NEWS_KEY, ACTIVITY_KEY].map((queryKey) => client.invalidateQueries({ queryKey })),
      ),
  }).mutateAsync;
}

import { readClientPicks, type ClientPicks } from '@glassine/core/api/contracts/activity';
import { wholeReply } from '@glassine/core/api/contracts/paging';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSavedRead } from '../workspaces/useSavedRead';
import { ACTIVITY_KEY } from './news';

export function usePicks(galleryId: string, visitorId: string): UseQueryResult<ClientPicks> {
  const savedRead = useSavedRead();
  const params = { id: galleryId, visitorId };
  return useQuery({
    queryKey: [...ACTIVITY_KEY, galleryId, 'picks', visitorId],
    queryFn: (context) =>
      savedRead(context, {
        subjectId: galleryId,
        name: `picks-${visitorId}`,
        read: ({ api }) =>
          wholeReply('comments', (query) => api.call(readClientPicks, { params, query })),
      }),
  });
}

import { readClientPicks, type ClientPicks } from '@glassine/core/api/contracts/activity';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from './news';

export function usePicks(galleryId: string, visitorId: string): UseQueryResult<ClientPicks> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...ACTIVITY_KEY, 'picks', visitorId],
    queryFn: () => api.call(readClientPicks, { params: { id: galleryId, visitorId } }),
  });
}

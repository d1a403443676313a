import { readClientPicks } from '@glassine/core/api/contracts/activity';
import type { Picks } from '@glassine/core/api/contracts/clientActions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from './news';

export function usePicks(galleryId: string, visitorId: string): UseQueryResult<Picks> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...ACTIVITY_KEY, 'picks', visitorId],
    queryFn: () => api.call(readClientPicks, { params: { id: galleryId, visitorId } }),
  });
}

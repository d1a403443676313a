import {
  listLinkVisitors,
  type Link,
  type LinkVisitor,
} from '@glassine/core/api/contracts/sharing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useRows, type Rows } from '../workspaces/useRows';

export type SentLink = Link & { workspaceId: string };

export const useLinks = (): Rows<SentLink> => useRows('links');

export function useLinkVisitors(id: string): UseQueryResult<LinkVisitor[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['links', id, 'visitors'],
    queryFn: async ({ signal }) =>
      (await api.call(listLinkVisitors, { params: { id }, signal })).visitors,
  });
}

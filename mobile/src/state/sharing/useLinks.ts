import {
  listLinks,
  listLinkVisitors,
  type Link,
  type LinkVisitor,
} from '@glassine/core/api/sharing';
import { MINUTE } from '@glassine/core/clock';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useWorkspaces } from '../workspaces/useWorkspace';

export type SentLink = Link & { workspaceId: string };

export const LINKS = { queryKey: ['links'] };

/** The links of every workspace, newest first. Live events keep them fresh. */
export function useLinks(): UseQueryResult<SentLink[]> {
  const { api } = useAccount();
  const workspaceIds = useWorkspaces().map(({ id }) => id);
  return useQuery({
    queryKey: [...LINKS.queryKey, 'list', workspaceIds],
    staleTime: MINUTE,
    async queryFn({ signal }) {
      const lists = await Promise.all(
        workspaceIds.map(async (id) => {
          const { links } = await api.call(listLinks, { params: { id }, signal });
          return links.map((link) => ({ ...link, workspaceId: id }));
        }),
      );
      return lists.flat().sort((a, b) => b.createdAt - a.createdAt);
    },
  });
}

export function useLinkVisitors(id: string): UseQueryResult<LinkVisitor[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...LINKS.queryKey, 'visitors', id],
    queryFn: async ({ signal }) =>
      (await api.call(listLinkVisitors, { params: { id }, signal })).visitors,
  });
}

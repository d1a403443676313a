import { allPages } from '@glassine/core/api/contracts/paging';
import {
  listLinks,
  listLinkVisitors,
  type Link,
  type LinkVisitor,
} from '@glassine/core/api/contracts/sharing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { acrossWorkspaces } from '../workspaces/acrossWorkspaces';
import { useWorkspaces } from '../workspaces/useWorkspace';

export type SentLink = Link & { workspaceId: string };

export const LINKS = { queryKey: ['links'] };

export function useLinks(): UseQueryResult<SentLink[]> {
  const { api } = useAccount();
  async function load({ id }: { id: string }): Promise<SentLink[]> {
    const links = await allPages('links', (query) =>
      api.call(listLinks, { params: { id }, query }),
    );
    return links.map((link) => ({ ...link, workspaceId: id }));
  }
  return useQuery(
    acrossWorkspaces([...LINKS.queryKey, 'list'], useWorkspaces(), load, (link) => link.createdAt),
  );
}

export function useLinkVisitors(id: string): UseQueryResult<LinkVisitor[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...LINKS.queryKey, 'visitors', id],
    queryFn: async ({ signal }) =>
      (await api.call(listLinkVisitors, { params: { id }, signal })).visitors,
  });
}

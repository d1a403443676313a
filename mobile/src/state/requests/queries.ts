import { notFound } from '@glassine/core/api/errors';
import * as api from '@glassine/core/api/contracts/requests';
import { loadRequests, openRequests, type FileRequest } from '@glassine/core/requests/fileRequest';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useAccount } from '../accounts/useAccount';
import { acrossWorkspaces } from '../workspaces/acrossWorkspaces';
import { useEditableWorkspaces, useWorkspaceHub } from '../workspaces/useWorkspace';

export const REQUESTS = 'requests';

export interface RequestDetail {
  request: FileRequest;
  files: api.ReceivedFile[];
}

export function useRequests(): UseQueryResult<FileRequest[]> {
  const account = useAccount();
  return useQuery(
    acrossWorkspaces(
      [REQUESTS, 'list'],
      useEditableWorkspaces(),
      (workspace) => loadRequests({ account, workspace }),
      ({ createdAt }) => createdAt,
    ),
  );
}

export function useRequest(id: string): UseQueryResult<RequestDetail> {
  const account = useAccount();
  const hub = useWorkspaceHub();
  return useQuery({
    queryKey: [REQUESTS, 'detail', id],
    async queryFn() {
      const { request: row, files } = await account.api.call(api.getRequest, { params: { id } });
      const open = hub.open(row.workspaceId);
      const [request] = open ? await openRequests(open, [row]) : [];
      if (!request) throw notFound('request');
      return { request, files };
    },
  });
}

/** A change to requests, after which they are fetched again. A failure shows as a toast. */
export function useRequestChange<Result, Input = void>(
  change: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: () => void client.invalidateQueries({ queryKey: [REQUESTS] }),
    onError: (error) => toast.error(error),
  });
}

import { notFound } from '@glassine/core/api/errors';
import { getSignatureRequest } from '@glassine/core/api/signatures';
import type { Account } from '@glassine/core/accounts/account';
import { isAtLeast } from '@glassine/core/rules/roles';
import {
  loadRequests,
  openRequest,
  type SignatureRequest,
} from '@glassine/core/signatures/requests';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useWorkspace, useWorkspaceHub, useWorkspaces } from '../workspaces/useWorkspace';

/** Every query under this key is fetched again when the server says that signatures changed. */
export const SIGNATURES = 'signatures';

export const maySign = ({ role }: Workspace): boolean => isAtLeast(role, 'editor');

const listQuery = (
  account: Account,
  workspace: Workspace,
): UseQueryOptions<SignatureRequest[]> => ({
  queryKey: [SIGNATURES, 'list', workspace.id, workspace.role, workspace.keyring.keyVersion],
  queryFn: () => (maySign(workspace) ? loadRequests(account, workspace) : []),
});

export const useSignatureRequests = (): UseQueryResult<SignatureRequest[]> =>
  useQuery(listQuery(useAccount(), useWorkspace()));

/** From every workspace, as far as they have loaded. */
export function useEverySignatureRequest(): SignatureRequest[] {
  const account = useAccount();
  const queries = useWorkspaces().map((workspace) => listQuery(account, workspace));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}

export function useWorkspaceOf(): (request: { workspaceId: string }) => Workspace {
  const hub = useWorkspaceHub();
  return ({ workspaceId }) => {
    const open = hub.open(workspaceId);
    if (!open) throw notFound('workspace');
    return open.workspace;
  };
}

export function useSignatureRequest(id: string): UseQueryResult<SignatureRequest> {
  const { api, primitives } = useAccount();
  const workspaceOf = useWorkspaceOf();
  return useQuery({
    queryKey: [SIGNATURES, 'request', id],
    async queryFn() {
      const row = await api.call(getSignatureRequest, { params: { id } });
      return openRequest(primitives, workspaceOf(row).keyring, row);
    },
  });
}

export function useRefreshSignatures(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [SIGNATURES] });
}

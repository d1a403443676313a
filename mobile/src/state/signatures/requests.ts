import { notFound } from '@glassine/core/api/errors';
import { getSignatureRequest } from '@glassine/core/api/contracts/signatures';
import { isAtLeast } from '@glassine/core/rules/roles';
import {
  loadReason,
  loadRequests,
  openRequest,
  type SignatureRequest,
  type Signer,
} from '@glassine/core/signatures/requests';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { acrossWorkspaces } from '../workspaces/acrossWorkspaces';
import { useEditableWorkspaces, useWorkspaceHub } from '../workspaces/useWorkspace';

/** Every query under this key is fetched again when the server says that signatures changed. */
export const SIGNATURES = 'signatures';

export const maySign = ({ role }: Workspace): boolean => isAtLeast(role, 'editor');

export function useSignatureRequests(): UseQueryResult<SignatureRequest[]> {
  const account = useAccount();
  return useQuery(
    acrossWorkspaces(
      [SIGNATURES, 'list'],
      useEditableWorkspaces(),
      (workspace) => loadRequests(account, workspace),
      ({ createdAt }) => createdAt,
    ),
  );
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

/** Why they declined, if they said. */
export function useReason(request: SignatureRequest, { reasonEnc }: Signer): string | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: ['declineReason', request.id, reasonEnc],
    queryFn: reasonEnc ? () => loadReason(account, request, reasonEnc) : skipToken,
    staleTime: Infinity,
  }).data;
}

export function useRefreshSignatures(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [SIGNATURES] });
}

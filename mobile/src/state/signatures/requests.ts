import { notFound } from '@glassine/core/api/errors';
import { isAtLeast } from '@glassine/core/rules/roles';
import { loadReason, type SignatureRequest, type Signer } from '@glassine/core/signatures/requests';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRows, useScreenRow, type Rows, type ScreenRow } from '../workspaces/useRows';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

export const maySign = ({ role }: Workspace): boolean => isAtLeast(role, 'editor');

export const useSignatureRequests = (): Rows<SignatureRequest> => useRows('signatures');

export const useSignatureRequest = (id: string): ScreenRow<SignatureRequest> =>
  useScreenRow('signatures', id, 'signature request');

export function useWorkspaceOf(): (request: { workspaceId: string }) => Workspace {
  const hub = useWorkspaceHub();
  return ({ workspaceId }) => {
    const open = hub.open(workspaceId);
    if (!open) throw notFound('workspace');
    return open.workspace;
  };
}

/** Why they declined, if they said. */
export function useReason(request: SignatureRequest, { reasonEnc }: Signer): string | undefined {
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: ['declineReason', request.id, reasonEnc],
    queryFn: reasonEnc
      ? (query) =>
          savedRead(query, {
            subjectId: request.id,
            name: 'reason',
            read: (account) => loadReason(account, request, reasonEnc),
          })
      : skipToken,
    staleTime: Infinity,
  }).data;
}

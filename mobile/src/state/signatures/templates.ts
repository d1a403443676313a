import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { layoutOf, loadTemplates, type Template } from '@glassine/core/signatures/templates';
import type { Layout } from '@glassine/core/signatures/formats/sealed';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useWorkspace } from '../workspaces/useWorkspace';
import { maySign, SIGNATURES } from './requests';

export function useTemplates(): UseQueryResult<Template[]> {
  const account = useAccount();
  const workspace = useWorkspace();
  return useQuery({
    queryKey: [SIGNATURES, 'templates', workspace.id, workspace.role, workspace.keyring.keyVersion],
    queryFn: () => (maySign(workspace) ? loadTemplates(account, workspace) : []),
  });
}

export function useLayout(request: SignatureRequest | undefined): UseQueryResult<Layout> {
  const account = useAccount();
  return useQuery({
    queryKey: ['signatureLayout', request?.id],
    queryFn: request ? () => layoutOf(account, request) : skipToken,
    staleTime: Infinity,
  });
}

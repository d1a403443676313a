import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { layoutOf, type Template } from '@glassine/core/signatures/templates';
import type { Layout } from '@glassine/core/signatures/formats/sealed';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { useRows, type Rows } from '../workspaces/useRows';
import { useWorkspace } from '../workspaces/useWorkspace';

/** The current workspace's. */
export function useTemplates(): Rows<Template> {
  const { id } = useWorkspace();
  const rows = useRows('templates');
  const isHere = ({ workspaceId }: { workspaceId: string }): boolean => workspaceId === id;
  return {
    ...rows,
    all: rows.all.filter(isHere),
    data: rows.isComplete ? rows.data?.filter(isHere) : undefined,
  };
}

export function useLayout(request: SignatureRequest | undefined): UseQueryResult<Layout> {
  const account = useAccount();
  return useQuery({
    queryKey: ['signatureLayout', request?.id],
    queryFn: request ? () => layoutOf(account, request) : skipToken,
    staleTime: Infinity,
  });
}

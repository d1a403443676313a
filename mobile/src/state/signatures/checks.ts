import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { settle } from '@glassine/core/signatures/settle';
import type { Findings } from '@glassine/core/signatures/formats/evidence';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useAccount } from '../accounts/useAccount';
import { useRefreshSignatures, useWorkspaceOf } from './requests';

/** Building a signed PDF holds several copies of it in memory. */
const inTurn = pLimit(1);

/** The sender's check as a query, so that it runs once for each new signature, whoever asks. */
export function useCheckQuery(): (request: SignatureRequest) => UseQueryOptions<Findings> {
  const account = useAccount();
  const workspaceOf = useWorkspaceOf();
  const refresh = useRefreshSignatures();
  return (request) => ({
    queryKey: ['signatureCheck', request.id, request.signers.map(({ answeredAt }) => answeredAt)],
    queryFn: () => inTurn(() => settle(account, workspaceOf(request), request)).finally(refresh),
    staleTime: Infinity,
  });
}

/** The name that this seat signed with, once its answers have passed the check. */
export function useSignedName(request: SignatureRequest, seat: number): string | undefined {
  const enabled = request.signers.some((each) => each.seat === seat && each.status === 'signed');
  const { data } = useQuery({ ...useCheckQuery()(request), enabled });
  return data?.signatures.find(({ statement }) => statement.seat === seat)?.answers.name.text;
}

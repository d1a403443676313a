import { loadAnswersSoFar, type AnswersSoFar } from '@glassine/core/signatures/countersign';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { examineRequest } from '@glassine/core/signatures/settle';
import type { Findings } from '@glassine/core/signatures/formats/evidence';
import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';

/** Runs once for each new signature, whoever asks. Acting on it is the `checkSignatures` task. */
export function useCheckQuery(): (request: SignatureRequest) => UseQueryOptions<Findings> {
  const account = useAccount();
  return (request) => ({
    queryKey: [
      'signatureCheck',
      request.id,
      request.signedFileId,
      request.signers.map(({ answeredAt }) => answeredAt),
    ],
    queryFn: () => examineRequest(account, request),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

/** The name that this seat signed with, once its answers have passed the check. */
export function useSignedName(request: SignatureRequest, seat: number): string | undefined {
  const enabled = request.signers.some((each) => each.seat === seat && each.status === 'signed');
  const { data } = useQuery({ ...useCheckQuery()(request), enabled });
  return data?.signatures.find(({ statement }) => statement.seat === seat)?.answers.name.text;
}

/** For drawing on the original, until there is a signed PDF. */
export function useAnswersSoFar(request: SignatureRequest): UseQueryResult<AnswersSoFar> {
  const account = useAccount();
  return useQuery({
    queryKey: ['signatureAnswers', request.id, request.signers.map(({ answeredAt }) => answeredAt)],
    queryFn: () => loadAnswersSoFar(account, request),
    enabled: request.signedFileId === null,
    staleTime: Infinity,
  });
}

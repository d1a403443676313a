import type { Account } from '@glassine/core/accounts/account';
import type { Bytes } from '@glassine/core/bytes';
import { SECOND } from '@glassine/core/clock';
import { readDocument } from '@glassine/core/signatures/documents';
import type { DraftDocument } from '@glassine/core/signatures/draft';
import { readKeptDocument } from '@glassine/core/signatures/inPerson/tasks';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, useOpenAccount } from '../accounts/useAccount';

/** A file never changes, and may be large, so it is fetched once and let go soon after. */
const pdfQuery = (fileId: string | undefined): UseQueryOptions<Bytes> => ({
  queryKey: ['signaturePdf', fileId],
  staleTime: Infinity,
  gcTime: 30 * SECOND,
});

/** The signed PDF once there is one, and until then the original. */
export const latestPdfQuery = (
  account: Account,
  request: SignatureRequest,
): UseQueryOptions<Bytes> => ({
  ...pdfQuery(request.signedFileId ?? request.document.fileId),
  queryFn: () =>
    request.signedFileId
      ? readSignedPdf(account, request)
      : readDocument(account, request.document),
});

export const useLatestPdf = (request: SignatureRequest): UseQueryResult<Bytes> =>
  useQuery(latestPdfQuery(useAccount(), request));

export function useDraftPdf(
  document: DraftDocument | undefined,
): Pick<UseQueryResult<Bytes>, 'data' | 'error' | 'refetch'> {
  const { account, vault } = useOpenAccount();
  const stored = document && 'fileId' in document ? document : undefined;
  const { data, error, refetch } = useQuery({
    ...pdfQuery(stored?.fileId),
    queryFn: stored ? () => readKeptDocument(account, vault, stored) : skipToken,
  });
  return { data: document && 'bytes' in document ? document.bytes : data, error, refetch };
}

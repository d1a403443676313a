import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import type { ReactElement } from 'react';
import { useSignatureRequests } from '../../state/signatures/requests';
import { SignatureRow } from './SignatureRow';

/** Keyed rows for Home's "Waiting on clients". */
export function usePendingSignatureRows(): ReactElement[] {
  const { data: requests = [] } = useSignatureRequests();
  return requests
    .filter((request) => isPending(standingAt(request, Date.now())))
    .map((request) => <SignatureRow key={request.id} request={request} />);
}

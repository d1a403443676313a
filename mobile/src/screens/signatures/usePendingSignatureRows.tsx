import { needsOfSignature } from '@glassine/core/clients/needs';
import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import type { ReactElement } from 'react';
import { useAccount } from '../../state/accounts/useAccount';
import { useIsArchived } from '../../state/clients/useClientIndex';
import { useIsDismissed } from '../../state/clients/useDismissals';
import { useSignatureRequests } from '../../state/signatures/requests';
import { SignatureRow } from './SignatureRow';

/** Keyed rows for Home's "Waiting on clients", leaving out those that are under "Needs you". */
export function usePendingSignatureRows(): ReactElement[] {
  const { data: requests = [] } = useSignatureRequests();
  const { userId } = useAccount();
  const isArchived = useIsArchived();
  const isDismissed = useIsDismissed();
  const now = Date.now();
  return requests
    .filter((request) => isPending(standingAt(request, now)) && !isArchived(request))
    .filter((request) => needsOfSignature(request, userId, now).every(isDismissed))
    .map((request) => <SignatureRow key={request.id} request={request} />);
}

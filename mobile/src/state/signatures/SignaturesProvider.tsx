import { needsCheck } from '@glassine/core/signatures/settle';
import { useQueries } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useCheckQuery } from './checks';
import { useSignatureRequests, useRefreshSignatures } from './requests';

/** Keeps requests up to date, and checks each signature as it arrives, whatever screen is open. */
export function SignaturesProvider({ children }: PropsWithChildren): ReactNode {
  const refresh = useRefreshSignatures();
  const checkQuery = useCheckQuery();
  useLiveEvent('signatures', refresh);
  useLiveEvent('connected', refresh);
  const { data: requests = [] } = useSignatureRequests();
  useQueries({ queries: requests.filter(needsCheck).map(checkQuery) });
  return children;
}

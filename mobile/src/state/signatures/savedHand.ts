import { loadHand, saveHand } from '@glassine/core/signatures/countersign';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';

const queryKey = ['savedSignature'];

/** Null until this person has saved a signature. */
export function useSavedHand(): UseQueryResult<Hand | null> {
  const account = useAccount();
  return useQuery({ queryKey, queryFn: () => loadHand(account) });
}

export function useSaveHand(): (hand: Hand) => Promise<void> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return async (hand) => {
    await saveHand(account, hand);
    queryClient.setQueryData(queryKey, hand);
  };
}

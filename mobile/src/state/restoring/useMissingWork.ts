import {
  readMissingWork,
  watchMissingWork,
  type MissingWork,
} from '@glassine/core/restoring/missingWork';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOpenAccount } from '../accounts/useAccount';

/** What this device had before a restore from backup, and the server no longer has. */
export function useMissingWork(): MissingWork[] {
  const { vault } = useOpenAccount();
  const { data = [], refetch } = useQuery({
    queryKey: ['missing work'],
    queryFn: () => readMissingWork(vault),
    networkMode: 'always',
  });
  useEffect(() => watchMissingWork(vault, () => void refetch()), [vault, refetch]);
  return data;
}

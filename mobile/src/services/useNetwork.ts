import { useSyncExternalStore } from 'react';
import type { NetworkState } from './types/general';
import { useServices } from './useServices';

export function useNetwork(): NetworkState {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.current);
}

import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Network } from '../services/types/general';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a call fails at once so that the screen can say so, rather than waiting unseen.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Has queries refetch when the device reconnects or the app returns to the front. */
export function followDevice(network: Network): () => void {
  const reportNetwork = (): void => onlineManager.setOnline(network.current().online);
  reportNetwork();
  const unsubscribe = network.subscribe(reportNetwork);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribe();
    appState.remove();
  };
}

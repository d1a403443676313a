import type { Network, NetworkState } from './types/general';

/** A `Network` that tells its listeners only of real changes among the reports that it is fed. */
export function createNetwork(watch: (report: (state: NetworkState) => void) => void): Network {
  let state: NetworkState = { online: true, wifi: false };
  const listeners = new Set<(state: NetworkState) => void>();
  watch((next) => {
    if (next.online === state.online && next.wifi === state.wifi) return;
    state = next;
    listeners.forEach((listener) => listener(next));
  });
  return {
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

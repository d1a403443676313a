import { useLiveEvent } from '../workspaces/useLiveEvent';
import { useRefreshProfile } from './useProfile';

export function useLiveProfile(): void {
  const refresh = useRefreshProfile();
  useLiveEvent('connected', refresh);
  useLiveEvent('profile', refresh);
}

import { useRows } from '../workspaces/useRows';

/** Across every workspace, since news from a client should not hide behind the switcher. */
export function useUnreadTotal(): number {
  return useRows('news').data?.reduce((sum, { unread }) => sum + unread, 0) ?? 0;
}

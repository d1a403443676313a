import { useNews } from './news';

/** Across every workspace, since news from a client should not hide behind the switcher. */
export function useUnreadTotal(): number {
  return useNews(({ subjects }) => subjects.reduce((sum, { unread }) => sum + unread, 0)) ?? 0;
}

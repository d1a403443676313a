import { ignoreFailure } from '@glassine/core/pacing';
import { useEffect } from 'react';
import { useMarkRead, useNews } from './news';

/** Marks a request's activity as read for as long as its screen is open. */
export function useReadActivity(subjectId: string): void {
  const markRead = useMarkRead();
  const unreadMark = useNews(({ subjects, mark }) =>
    subjects.some((news) => news.subjectId === subjectId && news.unread > 0) ? mark : 0,
  );
  useEffect(() => {
    if (unreadMark) markRead({ subjectId }).catch(ignoreFailure);
  }, [unreadMark, subjectId, markRead]);
}

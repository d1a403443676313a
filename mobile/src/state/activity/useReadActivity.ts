import { ignoreFailure } from '@glassine/core/pacing';
import { useEffect } from 'react';
import { useRow } from '../workspaces/useRows';
import { useMarkRead } from './news';

/** Marks a request's activity as read for as long as its screen is open. */
export function useReadActivity(subjectId: string): void {
  const markRead = useMarkRead();
  const unreadMark = useRow('news', subjectId)?.mark;
  useEffect(() => {
    if (unreadMark) markRead({ subjectId }).catch(ignoreFailure);
  }, [unreadMark, subjectId, markRead]);
}

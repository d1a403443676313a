import { markRead } from '@glassine/core/api/contracts/activity';
import type { SavedRead } from '@glassine/core/sync/savedReplies';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

/** Starts the key of every query for activity that is not in the device's index. */
export const ACTIVITY_KEY = ['activity'];

/** Such a query about one gallery, which can be read offline as it last was. */
export function useActivityQuery<Result>(
  subjectId: string,
  name: string,
  read: SavedRead<Result>['read'],
): UseQueryResult<Result> {
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: [...ACTIVITY_KEY, subjectId, name],
    queryFn: (context) => savedRead(context, { subjectId, name, read }),
  });
}

/** With neither id, everything is marked. What this device has yet to hear of stays unread. */
export function useMarkRead(): (what: { subjectId?: string; entryId?: string }) => Promise<void> {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  return useCallback(
    async (what) => {
      const known = hub.list('news').rows.filter(({ id }) => id === (what.subjectId ?? id));
      const mark = known.reduce((most, news) => Math.max(most, news.mark), 0);
      await api.call(markRead, { body: { ...what, mark } });
      await hub.syncRows();
    },
    [api, hub],
  );
}

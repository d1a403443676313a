import { listActivity, type ActivityEntry } from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { startingAt } from '@glassine/core/api/contracts/paging';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import type { UnreadableFeedRow } from '@glassine/core/sync/rowIndex';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useRows } from '../workspaces/useRows';
import { useSavedRead } from '../workspaces/useSavedRead';
import { ACTIVITY_KEY } from './news';

export interface FeedScope {
  subjectId?: string;
  visitorId?: string;
}

export type FeedEntry = ActivityEntry | UnreadableFeedRow;

interface Feed {
  data: FeedEntry[] | undefined;
  /** The list goes on, though the next entries are still on their way or could not be fetched. */
  awaitsOlder: boolean;
  error: unknown;
  refetch(): Promise<unknown>;
  loadMore(): void;
}

/** With fewer than this on the device, older entries are fetched without waiting for a scroll. */
const A_SCREENFUL = 20;

function isIn({ subjectId, visitorId }: FeedScope, entry: FeedEntry): boolean {
  const facts = isReadable(entry) ? entry : (Object(entry.sent) as FeedScope);
  return (
    (!subjectId || facts.subjectId === subjectId) && (!visitorId || facts.visitorId === visitorId)
  );
}

/** The newest entries come from the device's index, and older ones in pages from the server. */
export function useFeed({ subjectId, visitorId }: FeedScope): Feed {
  const account = useAccount();
  const savedRead = useSavedRead();
  // Never deferred: FlashList keeps the data of a render that React has put off, and then throws.
  const { all, leftOutUpTo, isComplete, error, refetch } = useRows('entries');
  const [isAtEnd, setAtEnd] = useState(false);
  const recent = useMemo(
    () => all.filter((entry) => isIn({ subjectId, visitorId }, entry)),
    [all, subjectId, visitorId],
  );

  const fromTheIndex = startingAt(leftOutUpTo ?? 0);
  const older = useInfiniteQuery({
    queryKey: [...ACTIVITY_KEY, subjectId, 'older', visitorId, leftOutUpTo],
    enabled: leftOutUpTo !== null && isComplete && (isAtEnd || recent.length < A_SCREENFUL),
    initialPageParam: fromTheIndex,
    queryFn(context) {
      const query = { subjectId, visitorId, after: context.pageParam };
      const read = ({ api } = account): Promise<EndpointOutput<typeof listActivity>> =>
        api.call(listActivity, { query });
      const isFirstOfSubject = subjectId && !visitorId && query.after === fromTheIndex;
      return isFirstOfSubject ? savedRead(context, { subjectId, name: 'activity', read }) : read();
    },
    getNextPageParam: ({ next }) => next,
  });

  const data = useMemo(() => {
    // An old entry that has news moves into the index before its page is read again.
    const recentIds = new Set(recent.map(({ id }) => id));
    const rest = (older.data?.pages.flatMap(({ entries }) => entries) ?? [])
      .filter(({ id }) => !recentIds.has(id))
      .map((entry): FeedEntry =>
        isReadable(entry) ? entry : { ...entry, at: entry.updatedAt, sent: null },
      );
    return [...recent, ...rest];
  }, [recent, older.data]);
  const isKnown = data.length > 0 || (isComplete && (leftOutUpTo === null || older.isSuccess));
  return {
    data: isKnown ? data : undefined,
    awaitsOlder: older.isEnabled && (!older.data || older.hasNextPage),
    error: error ?? older.error,
    refetch: () =>
      Promise.all([
        refetch(),
        older.isEnabled && (older.isFetchNextPageError ? older.fetchNextPage() : older.refetch()),
      ]),
    loadMore() {
      setAtEnd(true);
      if (older.hasNextPage) void older.fetchNextPage({ cancelRefetch: false });
    },
  };
}

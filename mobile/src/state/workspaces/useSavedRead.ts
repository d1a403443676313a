import type { Api } from '@glassine/core/api/transport/client';
import type { RowKind } from '@glassine/core/sync/rowKinds';
import { readAndSave, readOrReplay, type SavedRead } from '@glassine/core/sync/savedReplies';
import { useInfiniteQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useAccount, useVault } from '../accounts/useAccount';

type Read = <Result>(
  query: { client: QueryClient; queryKey: QueryKey },
  wanted: SavedRead<Result>,
) => Promise<Result>;

/** For a `queryFn` whose data can be read offline, as it last was. */
export function useSavedRead(): Read {
  const keeper = { account: useAccount(), vault: useVault() };
  // What is on screen is at least as new as what was saved.
  return ({ client, queryKey }, wanted) =>
    (client.getQueryData(queryKey) === undefined ? readOrReplay : readAndSave)(keeper, wanted);
}

export interface PagedList<Row> {
  rows: Row[];
  /** Undefined once the last page is here. */
  loadMore: (() => Promise<unknown>) | undefined;
}

/** A long list that belongs to one row of the index, and is fetched again when that row changes. */
export function usePagedList<Row>(
  queryKey: [kind: RowKind, subjectId: string, name: string],
  readPage: (api: Api, query: { after?: string }) => Promise<{ rows: Row[]; next: string | null }>,
): PagedList<Row> {
  const savedRead = useSavedRead();
  const [, subjectId, name] = queryKey;
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    initialPageParam: { index: 0, after: undefined as string | undefined },
    queryFn: ({ pageParam: { index, after }, ...query }) =>
      savedRead(query, {
        subjectId,
        name: `${name}-${index}`,
        read: ({ api }) => readPage(api, { after }),
      }),
    getNextPageParam: ({ next }, pages) => (next ? { index: pages.length, after: next } : null),
  });
  return {
    rows: data?.pages.flatMap(({ rows }) => rows) ?? [],
    loadMore: hasNextPage ? () => fetchNextPage({ throwOnError: true }) : undefined,
  };
}

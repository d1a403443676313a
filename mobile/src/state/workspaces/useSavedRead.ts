import { readAndSave, readOrReplay, type SavedRead } from '@glassine/core/sync/savedReplies';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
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

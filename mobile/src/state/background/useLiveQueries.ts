import { SECOND } from '@glassine/core/clock';
import { groupBy } from '@glassine/core/lists';
import type { OpenedRow, RowKind } from '@glassine/core/sync/rowKinds';
import { useQueryClient } from '@tanstack/react-query';
import { useRefreshProfile } from '../accounts/useProfile';
import { refreshArrangement } from '../galleries/useGalleries';
import { PRESETS_KEY } from '../presets/usePresets';
import { teamKey } from '../team/useTeam';
import { useChangedRows, useLiveEvent } from '../workspaces/useLiveEvent';

function useRefreshAfter(kind: string, refresh: () => unknown): void {
  useLiveEvent(kind, refresh);
  useLiveEvent('connected', refresh);
}

/** A query whose key starts with a kind and an id follows that row, as far as `stampOf` looks. */
function useRefreshWithRow<Kind extends RowKind>(
  kind: Kind,
  refresh: (id: string) => Promise<unknown>,
  stampOf: (row: OpenedRow<Kind>) => unknown = (row) => row,
): void {
  const client = useQueryClient();
  // Guests open a link, and send files, by the hundred.
  useChangedRows(kind, SECOND, (changed) => {
    const byId = groupBy(changed, ({ id }) => id);
    const held = new Set(client.getQueriesData({ queryKey: [kind] }).map(([[, id]]) => String(id)));
    const isStale = (id: string): boolean => new Set(byId.get(id)?.map(stampOf)).size > 1;
    return Promise.all([...held].filter(isStale).map(refresh));
  });
}

/** Fetches a query again when the server says that it changed, or may have said so unheard. */
export function useLiveQueries(): void {
  const client = useQueryClient();
  useRefreshWithRow('links', (id) => client.invalidateQueries({ queryKey: ['links', id] }));
  useRefreshWithRow(
    'requests',
    (id) => client.invalidateQueries({ queryKey: ['requests', id] }),
    ({ receivedCount, unreadableCount }) => `${receivedCount} ${unreadableCount}`,
  );
  useRefreshWithRow(
    'galleries',
    (id) => refreshArrangement(client, id),
    ({ version }) => version,
  );
  useRefreshAfter('team', () => client.invalidateQueries({ queryKey: teamKey }));
  useRefreshAfter('presets', () =>
    client.invalidateQueries({ queryKey: PRESETS_KEY, refetchType: 'all' }),
  );
  useRefreshAfter('profile', useRefreshProfile());
}

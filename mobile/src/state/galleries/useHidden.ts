import { listHidden, putHidden, type HiddenItem } from '@glassine/core/api/contracts/audiences';
import { groupBy } from '@glassine/core/lists';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from '../activity/news';
import { useSavedRead } from '../workspaces/useSavedRead';

export interface Hidden {
  /** Everyone who has hidden a photo or a section from guests, by its id. */
  by: ReadonlyMap<string, HiddenItem[]>;
  set(ids: string[], hidden: boolean): Promise<unknown>;
}

const NOTHING: Hidden['by'] = new Map();

const byId = (items: HiddenItem[]): Hidden['by'] => groupBy(items, ({ id }) => id);

export function useHidden(galleryId: string): Hidden {
  const { api } = useAccount();
  const client = useQueryClient();
  const savedRead = useSavedRead();
  const params = { id: galleryId };
  const queryKey = [...ACTIVITY_KEY, galleryId, 'hidden'];
  const { data } = useQuery({
    queryKey,
    queryFn: (query) =>
      savedRead(query, {
        subjectId: galleryId,
        name: 'hidden',
        read: async (account) => (await account.api.call(listHidden, { params })).items,
      }),
    select: byId,
  });
  // It shows as hidden only once it is, since the owner may act on that.
  const { mutateAsync } = useMutation({
    mutationFn: (body: { ids: string[]; hidden: boolean }) => api.call(putHidden, { params, body }),
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
  return { by: data ?? NOTHING, set: (ids, hidden) => mutateAsync({ ids, hidden }) };
}

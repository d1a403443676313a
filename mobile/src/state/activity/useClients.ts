import { savedClients } from '@glassine/core/activity/savedComments';
import {
  MOST_BY_ID,
  listGalleryClients,
  type GalleryClient,
} from '@glassine/core/api/contracts/activity';
import type { Api } from '@glassine/core/api/transport/client';
import { ascending } from '@glassine/core/lists';
import { createNamer } from '@glassine/core/rules/names';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { useSavedRead } from '../workspaces/useSavedRead';
import { ACTIVITY_KEY } from './news';

const NOBODY: GalleryClient[] = [];

/** Two people of one name read as "Anna" and "Anna (2)". */
function tellApart(clients: GalleryClient[]): GalleryClient[] {
  const unique = createNamer([]);
  return clients.map((client) => ({
    ...client,
    label: unique(client.label || i18n.t('activity:someone'), 'folder'),
  }));
}

const clientsKey = (galleryId: string): string[] => [...ACTIVITY_KEY, galleryId, 'clients'];

export function useClients(galleryId: string): GalleryClient[] {
  const savedRead = useSavedRead();
  const { data } = useQuery({
    queryKey: clientsKey(galleryId),
    queryFn: (context) => savedRead(context, savedClients(galleryId)),
    select: tellApart,
  });
  return data ?? NOBODY;
}

/** Fetches only these of a gallery's clients again, since a wedding has thousands. */
export async function refreshClients(
  client: QueryClient,
  api: Api,
  galleryId: string,
  ids: string[],
): Promise<void> {
  const queryKey = clientsKey(galleryId);
  const shown = client.getQueryCache().find({ queryKey, type: 'active', fetchStatus: 'idle' });
  if (shown?.state.status !== 'success' || ids.length > MOST_BY_ID) {
    return client.invalidateQueries({ queryKey });
  }
  const query = { ids: ids.join() };
  const { clients: fresh } = await api.call(listGalleryClients, {
    params: { id: galleryId },
    query,
  });
  client.setQueryData<GalleryClient[]>(queryKey, (known = []) =>
    [...known.filter(({ id }) => !ids.includes(id)), ...fresh].sort(
      (a, b) => a.createdAt - b.createdAt || ascending(a.id, b.id),
    ),
  );
}

export const clientName = (
  clients: GalleryClient[],
  visitorId: string | null,
  otherwise = '',
): string =>
  clients.find(({ id }) => id === visitorId)?.label ?? (otherwise || i18n.t('activity:someone'));

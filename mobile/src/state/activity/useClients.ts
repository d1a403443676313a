import { listGalleryClients, type GalleryClient } from '@glassine/core/api/contracts/activity';
import { createNamer } from '@glassine/core/rules/names';
import { useQuery } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { useAccount } from '../accounts/useAccount';
import { ACTIVITY_KEY } from './news';

const NOBODY: GalleryClient[] = [];

/** Two people of one name read as "Anna" and "Anna (2)". */
function tellApart({ clients }: { clients: GalleryClient[] }): GalleryClient[] {
  const unique = createNamer([]);
  return clients.map((client) => ({
    ...client,
    label: unique(client.label || i18n.t('activity:someone'), 'folder'),
  }));
}

export function useClients(galleryId: string): GalleryClient[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: [...ACTIVITY_KEY, 'clients', galleryId],
    queryFn: () => api.call(listGalleryClients, { params: { id: galleryId } }),
    select: tellApart,
  });
  return data ?? NOBODY;
}

export const clientName = (
  clients: GalleryClient[],
  visitorId: string | null,
  otherwise = '',
): string =>
  clients.find(({ id }) => id === visitorId)?.label ?? (otherwise || i18n.t('activity:someone'));

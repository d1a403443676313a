import { useGalleries } from '../state/galleries/useGalleries';
import { useRequests } from '../state/requests/queries';
import { useSignatureRequests } from '../state/signatures/requests';
import { useRows } from '../state/workspaces/useRows';
import type { Place } from './places';

/** Each sidebar entry counts the news of what its own list shows. */
export function useUnreadByPlace(): Partial<Record<Place, number>> {
  const news = useRows('news').data ?? [];
  const unreadById = new Map(news.map(({ id, unread }) => [id, unread]));
  const total = (listed: readonly { id: string }[] = []): number =>
    listed.reduce((sum, { id }) => sum + (unreadById.get(id) ?? 0), 0);
  return {
    galleries: total(useGalleries().data?.filter(({ archivedAt }) => !archivedAt)),
    links: total(useRows('links').data),
    requests: total(useRequests().data),
    signatures: total(useSignatureRequests().data),
  };
}

import { listLinkVisitors, type LinkVisitor } from '@glassine/core/api/contracts/sharing';
import type { OpenedRow } from '@glassine/core/sync/rowKinds';
import { useRows, type Rows } from '../workspaces/useRows';
import { usePagedList, type PagedList } from '../workspaces/useSavedRead';

export type SentLink = OpenedRow<'links'>;

export const useLinks = (): Rows<SentLink> => useRows('links');

export function useLinkVisitors(id: string): PagedList<LinkVisitor> {
  return usePagedList(['links', id, 'visitors'], async (api, query) => {
    const { visitors, next } = await api.call(listLinkVisitors, { params: { id }, query });
    return { rows: visitors, next };
  });
}

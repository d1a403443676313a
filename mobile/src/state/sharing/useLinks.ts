import {
  listLinkVisitors,
  type Link,
  type LinkVisitor,
} from '@glassine/core/api/contracts/sharing';
import { useRows, type Rows } from '../workspaces/useRows';
import { usePagedList, type PagedList } from '../workspaces/useSavedRead';

export type SentLink = Link & { workspaceId: string };

export const useLinks = (): Rows<SentLink> => useRows('links');

export function useLinkVisitors(id: string): PagedList<LinkVisitor> {
  return usePagedList(['links', id, 'visitors'], async (api, query) => {
    const { visitors, next } = await api.call(listLinkVisitors, { params: { id }, query });
    return { rows: visitors, next };
  });
}

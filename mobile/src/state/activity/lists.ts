import {
  readChoice,
  readLists,
  type Choice,
  type ListHeading,
  type ListProgress,
  type ListRow,
} from '@glassine/core/api/contracts/choosing';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { withName, type Named } from '@glassine/core/choosing/namedLists';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { useAccount } from '../accounts/useAccount';
import { useSavedRead } from '../workspaces/useSavedRead';
import { ACTIVITY_KEY, useActivityQuery } from './news';

export type ChoiceQuery = EndpointInput<typeof readChoice>['query'];

export const listLabel = ({ name }: { name: string }): string =>
  name || i18n.t('activity:picks.selection');

export function useLists({
  id,
  key,
}: Gallery): UseQueryResult<{ lists: Named<ListRow>[]; progress: ListProgress[] }> {
  const { primitives } = useAccount();
  const savedRead = useSavedRead();
  return useQuery({
    queryKey: [...ACTIVITY_KEY, id, 'lists'],
    async queryFn(context) {
      const { lists, progress } = await savedRead(context, {
        subjectId: id,
        name: 'lists',
        read: ({ api }) => api.call(readLists, { params: { id } }),
      });
      return {
        progress,
        lists: await Promise.all(lists.map((list) => withName(primitives, key, list))),
      };
    },
  });
}

/** Undefined for the unnamed list. */
export function useListName(
  gallery: Gallery | undefined,
  list: ListHeading | null | undefined,
): string | undefined {
  const { primitives } = useAccount();
  return useQuery({
    queryKey: ['listName', list?.id, list?.nameEnc],
    queryFn:
      gallery && list ? () => withName(primitives, gallery.key, list).then(listLabel) : skipToken,
    staleTime: Infinity,
  }).data;
}

export function useChoice(
  id: string,
  visitorId: string,
  { selectionId, listId, linkId }: ChoiceQuery,
): UseQueryResult<Choice> {
  const query = selectionId ? { selectionId } : { listId, linkId };
  const name = ['choice', visitorId, ...Object.values(query)].join('-');
  return useActivityQuery(id, name, ({ api }) =>
    api.call(readChoice, { params: { id, visitorId }, query }),
  );
}

import { readClientPicks, type ClientPicks } from '@glassine/core/api/contracts/activity';
import { wholeReply } from '@glassine/core/api/contracts/paging';
import type { Api } from '@glassine/core/api/transport/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { useActivityQuery } from './news';

export const loadPicks = (api: Api, id: string, visitorId: string): Promise<ClientPicks> =>
  wholeReply('comments', (query) =>
    api.call(readClientPicks, { params: { id, visitorId }, query }),
  );

export function usePicks(galleryId: string, visitorId: string): UseQueryResult<ClientPicks> {
  return useActivityQuery(galleryId, `picks-${visitorId}`, ({ api }) =>
    loadPicks(api, galleryId, visitorId),
  );
}

import { savedOpenThreads, savedTallies } from '@glassine/core/activity/savedComments';
import { MOST_BY_ID } from '@glassine/core/api/contracts/activity';
import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { allPages } from '@glassine/core/api/contracts/paging';
import {
  listPhotoTallies,
  listPhotoVersions,
  listVerdicts,
  type PhotoTally,
  type PhotoVersion,
} from '@glassine/core/api/contracts/review';
import type { VerdictRow } from '@glassine/core/api/contracts/reviewVisits';
import type { Api } from '@glassine/core/api/transport/client';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { groupBy } from '@glassine/core/lists';
import type { OpenThreads } from '@glassine/core/review/retouchList';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { openComments } from '../activity/comments';
import { useActivityQuery } from '../activity/news';
import { useLinks, type SentLink } from '../sharing/useLinks';
import { useSavedRead } from '../workspaces/useSavedRead';

export const TALLIES_KEY = ['tallies'];

export type Tallies = ReadonlyMap<string, PhotoTally>;

const NO_TALLIES: Tallies = new Map();

const byPhoto = (photos: PhotoTally[]): Tallies => new Map(photos.map((one) => [one.id, one]));

/** What has happened to each of a gallery's photos, by the photo's id. */
export function useTallies({ id, itemCount }: Gallery): Tallies {
  const savedRead = useSavedRead();
  const { data } = useQuery({
    // A photo's counts leave the gallery with it, and return with it.
    queryKey: [...TALLIES_KEY, id, itemCount],
    queryFn: (context) => savedRead(context, savedTallies(id)),
    placeholderData: keepPreviousData,
    gcTime: 0,
    select: byPhoto,
  });
  return data ?? NO_TALLIES;
}

/** Fetches only the photos that the events name, since one heart must not cost a whole wedding. */
export async function refreshTallies(
  client: QueryClient,
  api: Api,
  events: LiveEvent[],
): Promise<void> {
  for (const [id, heard] of groupBy(events, ({ subjectId }) => String(subjectId))) {
    const queryKey = [...TALLIES_KEY, id];
    const ids = new Set(heard.flatMap(({ photoIds }) => String(photoIds).split(',')));
    const [shown] = client
      .getQueryCache()
      .findAll({ queryKey, type: 'active', fetchStatus: 'idle' });
    const areNamed = heard.every(({ photoIds }) => photoIds) && ids.size <= MOST_BY_ID;
    if (shown?.state.status === 'success' && areNamed) {
      const { photos } = await api.call(listPhotoTallies, {
        params: { id },
        query: { ids: [...ids].join() },
      });
      client.setQueryData<PhotoTally[]>(shown.queryKey, (known = []) =>
        known.filter((tally) => !ids.has(tally.id)).concat(photos),
      );
    } else await client.invalidateQueries({ queryKey });
  }
}

export const useVerdicts = (id: string, photoId?: string): UseQueryResult<VerdictRow[]> =>
  useActivityQuery(id, `verdicts-${photoId ?? 'all'}`, ({ api }) =>
    allPages('verdicts', (page) =>
      api.call(listVerdicts, { params: { id }, query: { ...page, photoId } }),
    ),
  );

export const useVersions = (id: string, photoId: string): UseQueryResult<PhotoVersion[]> =>
  useActivityQuery(id, `versions-${photoId}`, ({ api }) =>
    allPages('versions', (query) =>
      api.call(listPhotoVersions, { params: { id, photoId }, query }),
    ),
  );

export function useOpenThreads(gallery: Gallery): UseQueryResult<OpenThreads> {
  const { name, read } = savedOpenThreads(gallery.id);
  return useActivityQuery(gallery.id, name, async (account) => {
    const { comments, deletedPins } = await read(account);
    return { comments: await openComments(account, gallery, comments), deletedPins };
  });
}

/** A gallery's links, less those that are revoked. */
export function useGalleryLinks(galleryId: string): SentLink[] {
  const { data } = useLinks();
  return useMemo(
    () =>
      (data ?? []).filter(
        ({ firstTargetId, revokedAt }) => firstTargetId === galleryId && revokedAt === null,
      ),
    [data, galleryId],
  );
}

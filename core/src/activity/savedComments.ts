// The reads that show a gallery's comments. Screens and kept galleries save them under the same names.
import {
  listGalleryClients,
  readPhotoThreads,
  type GalleryClient,
} from '../api/contracts/activity';
import type { EndpointOutput } from '../api/contracts/endpoint';
import { allPages, wholeReply } from '../api/contracts/paging';
import { listOpenThreads, listPhotoTallies, type PhotoTally } from '../api/contracts/review';
import type { SavedRead } from '../sync/savedReplies';

/** Starts the name of a photo's threads, which ends with its id. */
export const THREADS = 'threads-';

export const savedThreads = (
  id: string,
  photoId: string,
): SavedRead<EndpointOutput<typeof readPhotoThreads>> => ({
  subjectId: id,
  name: THREADS + photoId,
  read: ({ api }) =>
    wholeReply('comments', (query) =>
      api.call(readPhotoThreads, { params: { id, photoId }, query }),
    ),
});

export const savedOpenThreads = (
  id: string,
): SavedRead<EndpointOutput<typeof listOpenThreads>> => ({
  subjectId: id,
  name: 'openThreads',
  read: ({ api }) =>
    wholeReply('comments', (query) => api.call(listOpenThreads, { params: { id }, query })),
});

export const savedTallies = (id: string): SavedRead<PhotoTally[]> => ({
  subjectId: id,
  name: 'tallies',
  read: async ({ api }) => (await api.call(listPhotoTallies, { params: { id }, query: {} })).photos,
});

export const savedClients = (id: string): SavedRead<GalleryClient[]> => ({
  subjectId: id,
  name: 'clients',
  read: ({ api }) =>
    allPages('clients', (query) => api.call(listGalleryClients, { params: { id }, query })),
});

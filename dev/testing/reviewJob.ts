import { resolveComment } from '@glassine/core/api/contracts/activity';
import * as studio from '@glassine/core/api/contracts/review';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import type { Api } from '@glassine/core/api/transport/client';
import { SECOND } from '@glassine/core/clock';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { makeCurrent, replacePhotos, undoSwaps } from '@glassine/core/galleries/replacePhotos';
import type { FileItem } from '@glassine/core/library/item';
import { isNote } from '@glassine/core/review/threads';
import { RIGHTS_OF, type LinkRights } from '@glassine/core/rules/linkRights';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { arriveToReview, replyAs } from './review';
import type { TestServer } from './server';
import { publishGallery } from './sharing';
import { addFiles, newStudio } from './sharingStudio';

type Reviewer = Awaited<ReturnType<typeof arriveToReview>>;
type Swap = (old: FileItem, file: FileItem) => Promise<unknown>;

type Job = Awaited<ReturnType<typeof publishGallery>> &
  Record<'a' | 'b' | 'second' | 'third', FileItem> &
  Record<'ana' | 'ben', Reviewer> &
  Record<'swap' | 'undo' | 'goBack', Swap> & {
    open: OpenWorkspace;
    api: Api;
    link(rights: LinkRights): Promise<string>;
    setRights(rights: Partial<LinkRights>): Promise<unknown>;
    reply(readers: { visitorId?: string; sharedOn?: string }, text: string): Promise<string>;
    resolve(commentId: string): Promise<unknown>;
    tallies(): Promise<unknown[]>;
    openNotes(): Promise<string[]>;
    versions(): Promise<unknown[]>;
  };

const pair = (old: FileItem, file: FileItem): Record<'oldFileId' | 'newFileId', string> => ({
  oldFileId: old.id,
  newFileId: file.id,
});

/** Ana and Ben hold one Review link to two photos. */
export async function inReview(server: TestServer): Promise<Job> {
  const open = await newStudio(server);
  const { api } = open.account;
  const [a, b, second, third] = await addFiles(open, ['a.jpg', 'b.jpg', 'a-2.jpg', 'a-3.jpg']);
  if (!a || !b || !second || !third) throw new Error('A file was not stored');
  const { gallery, url, linkId } = await publishGallery(open, {
    title: 'Campaign',
    itemIds: [a.id, b.id],
    link: { rights: RIGHTS_OF.review },
  });
  const params = { id: gallery.id };
  const [ana, ben] = [
    await arriveToReview(server, url, 'Ana'),
    await arriveToReview(server, url, 'Ben'),
  ];
  const later = async (work: () => Promise<unknown>): Promise<unknown> => {
    server.clock.advance(SECOND);
    const result = await work();
    server.clock.advance(SECOND);
    return result;
  };
  return {
    ...{ open, api, gallery, url, linkId, ana, ben, a, b, second, third },
    swap: (old, file) => later(() => replacePhotos(open, gallery.id, [pair(old, file)])),
    undo: (old, file) => later(() => undoSwaps(open, gallery.id, [pair(old, file)])),
    goBack: (old, file) => later(() => makeCurrent(open, gallery.id, pair(old, file))),
    link: async (rights) =>
      (await publishWithLink(open, gallery.id, { ...OPEN_TO_ANYONE, rights })).url,
    setRights: (rights) => api.call(changeLink, { params: { id: linkId }, body: { rights } }),
    reply: (readers, text) => replyAs(open.account, gallery, { photoId: a.id, ...readers }, text),
    resolve: (commentId) =>
      api.call(resolveComment, { params: { ...params, commentId }, body: { resolved: true } }),
    tallies: async () => (await api.call(studio.listPhotoTallies, { params, query: {} })).photos,
    openNotes: async () =>
      (await api.call(studio.listOpenThreads, { params, query: {} })).comments
        .filter((one) => isNote(one) && !one.resolvedAt)
        .map(({ id }) => id),
    versions: async () =>
      (
        await api.call(studio.listPhotoVersions, {
          params: { ...params, photoId: a.id },
          query: {},
        })
      ).versions.map(({ number, id }) => [number, id]),
  };
}

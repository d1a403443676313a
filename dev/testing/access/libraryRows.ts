import { randomUUID } from 'node:crypto';
import { getBrandKey, putBrandKey } from '@glassine/core/api/contracts/brand';
import * as library from '@glassine/core/api/contracts/library';
import * as requests from '@glassine/core/api/contracts/requests';
import * as drops from '@glassine/core/api/contracts/requestsDrops';
import * as trash from '@glassine/core/api/contracts/trash';
import * as uploads from '@glassine/core/api/contracts/uploads';
import * as workspaces from '@glassine/core/api/contracts/workspaces';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { addFiles } from '../sharingStudio';
import {
  EDITORS,
  linkKeys,
  MEMBERS,
  OWNER,
  row,
  SEALED,
  SMALL_FILE,
  SMALL_PART,
  UNLOCKED,
  picturesFirst,
  wholeFile,
  type Row,
  type Who,
} from './row';
import { sendPart, type Studio } from './studio';

export async function libraryRows(studio: Studio): Promise<Row[]> {
  const { open, workspaceId, keyVersion, photoId } = studio;
  const params = { id: workspaceId };
  const [{ id: deletedId }] = await addFiles(open, ['deleted.jpg']);
  await open.account.api.call(trash.postTrash, { params, body: { ids: [deletedId] } });
  const change = { keyVersion, grants: [] };
  const folder = { id: randomUUID(), parentId: null, nameEnc: SEALED, keyWrapped: SEALED };
  const another = { id: randomUUID(), nameEnc: SEALED, wrappedWorkspaceKey: SEALED };
  const [{ id, changeNumber }] = await addFiles(open, ['renamed.jpg']);
  const renamed = { id, changeNumber, nameEnc: SEALED, studioEnc: SEALED };
  const moved = [{ id: photoId, keyWrapped: SEALED }];
  const restored = [{ id: deletedId, rootKeyWrapped: SEALED }];
  return [
    row(workspaces.listWorkspaces, UNLOCKED, { query: {} }),
    row(workspaces.deviceEvents, UNLOCKED),
    row(workspaces.postWorkspace, UNLOCKED, { body: { ...another, onlyIfFirst: false } }),
    row(workspaces.patchWorkspace, OWNER, { params, body: { nameEnc: SEALED, keyVersion } }),
    row(getBrandKey, EDITORS, { params }),
    row(putBrandKey, OWNER, { params, body: { wrappedKey: SEALED, keyVersion } }),
    row(library.getChanges, MEMBERS, { params, query: {} }),
    row(library.listFolder, MEMBERS, { params, query: {} }),
    row(library.postFolders, EDITORS, { params, body: { ...change, folders: [folder] } }),
    row(library.putRecords, EDITORS, {
      params,
      body: { keyVersion, items: [renamed] },
    }),
    row(library.listOwedRecords, EDITORS, { params, query: {} }),
    row(library.postMove, EDITORS, { params, body: { ...change, parentId: null, items: moved } }),
    row(requests.postRelease, EDITORS, {
      params,
      body: { keyVersion, items: [{ id, changeNumber, keyWrapped: SEALED }] },
    }),
    row(trash.postLosses, EDITORS, { params, body: { action: 'delete', ids: [photoId] } }),
    row(trash.postTrash, EDITORS, { params, body: { ids: [photoId] } }),
    row(trash.postRestore, EDITORS, { params, body: { ...change, items: restored } }),
    row(trash.postPurge, OWNER, { params, body: { ids: [deletedId] } }),
  ];
}

export function uploadRows({ workspaceId, keyVersion, photoId, begunBy }: Studio): Row[] {
  const id = randomUUID();
  const wrap = { fileKeyWrapped: SEALED, keyVersion };
  const file = { ...SMALL_FILE, ...wrap, id, workspaceId, purpose: 'library' } as const;
  const placement = { ...wrap, nameEnc: SEALED, folderId: null, grants: [] };
  const own = (who: Who): { id: string } => ({ id: begunBy(who).uploadId });
  const rawBody = SMALL_PART;
  const about = 'the editor’s upload';
  return [
    row(uploads.getAllowance, EDITORS, { params: { id: workspaceId } }),
    row(uploads.countUnfinished, EDITORS, { params: { id: workspaceId } }),
    row(uploads.createFile, EDITORS, { body: file }),
    row(uploads.putWholeFile, EDITORS, {
      params: { id },
      rawBody: wholeFile({ ...file, ...placement }),
    }),
    row(uploads.putPicturesFirst, EDITORS, {
      params: { id },
      rawBody: picturesFirst({ ...file, ...placement }),
    }),
    row(uploads.countPicked, EDITORS, {
      params: { id: workspaceId },
      body: { fileIds: [photoId] },
    }),
    row(uploads.putPart, EDITORS, (who) => ({ params: { ...own(who), n: 1 }, rawBody })),
    row(uploads.putPart, ['editor'], { about, params: { ...own('editor'), n: 1 }, rawBody }),
    row(uploads.putPicture, EDITORS, { params: { id: photoId, rendition: 'preview' }, rawBody }),
    row(uploads.completeFile, EDITORS, (who) => ({ params: own(who), body: placement })),
    row(uploads.stallFile, ['editor'], {
      about,
      params: own('editor'),
      body: { status: 'stalled' },
    }),
    row(uploads.dropSuperseded, EDITORS, { params: { id: photoId } }),
    row(uploads.abortFile, ['editor'], { about, params: own('editor') }),
    row(uploads.getRendition, MEMBERS, { params: { id: photoId, rendition: 'original' } }),
  ];
}

export function requestRows({ workspaceId, keyVersion, begunBy }: Studio): Row[] {
  const workspace = { id: workspaceId };
  const params = { id: begunBy('owner').fileRequestId };
  const [id, shareId] = [randomUUID(), randomUUID()];
  const share = { id: shareId, shareKeyWrapped: SEALED, keyVersion, brandKeyWrapped: null };
  const keys: requests.RequestKeys = {
    titleEnc: SEALED,
    clientTitleEnc: SEALED,
    secretsEnc: SEALED,
    publicKey: SEALED,
    share: { ...share, targetType: 'request', targetIds: [id] },
    link: { ...linkKeys(shareId), ...OPEN_TO_ANYONE },
  };
  const fresh = { ...keys, id, folderId: null, expiresAt: null };
  const adoptions = { keyVersion, folders: [], files: [], unreadableIds: [] };
  const withdrawn = { id: begunBy('removed member').fileRequestId };
  return [
    row(requests.postRequest, EDITORS, { params: workspace, body: fresh }),
    row(requests.listRequests, EDITORS, { params: workspace, query: {} }),
    row(requests.listArrivals, EDITORS, { params: workspace, query: { which: 'new' } }),
    row(requests.postAdoptions, EDITORS, { params: workspace, body: adoptions }),
    row(requests.discardUnreadable, EDITORS, { params, body: { fileIds: [] } }),
    row(requests.getRequest, EDITORS, { params, query: {} }),
    row(requests.patchRequest, EDITORS, { params, body: { language: null } }),
    row(requests.closeRequest, EDITORS, { params }),
    row(requests.deleteRequest, EDITORS, { params }),
    row(requests.putRequestLink, EDITORS, { params: withdrawn, body: keys }),
  ];
}

export async function dropRows({ apis }: Studio): Promise<Row[]> {
  const uploader = ['uploading visitor'] as const;
  const api = apis['uploading visitor'];
  const file = { ...SMALL_FILE, id: randomUUID(), sealedKey: SEALED };
  const [params, arrived] = [{ id: randomUUID() }, { id: randomUUID() }];
  for (const { id } of [params, arrived]) {
    await api.call(drops.createFile, { body: { ...file, id } });
    await sendPart(api, api.url(drops.putPart, { params: { id, n: 1 } }));
  }
  await api.call(drops.completeFile, { params: arrived, body: file });
  const rawBody = SMALL_PART;
  return [
    row(drops.getInvitation, uploader),
    row(drops.createFile, uploader, { body: file }),
    row(drops.putWholeFile, uploader, { params: { id: file.id }, rawBody: wholeFile(file) }),
    row(drops.putPart, uploader, { params: { ...params, n: 1 }, rawBody }),
    row(drops.putPicture, uploader, { params: { ...params, rendition: 'preview' }, rawBody }),
    row(drops.completeFile, uploader, { params, body: file }),
    row(drops.stallFile, uploader, { params, body: { status: 'stalled' } }),
    row(drops.abortFile, uploader, { params }),
    row(uploads.getRendition, EDITORS, {
      about: 'a client’s file that is not yet in the Library',
      params: { ...arrived, rendition: 'original' },
    }),
  ];
}

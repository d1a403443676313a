import * as review from '@glassine/core/api/contracts/review';
import { listSharedVersions, markSeen } from '@glassine/core/api/contracts/reviewVisits';
import { randomUUID } from 'node:crypto';
import * as activity from '@glassine/core/api/contracts/activity';
import { sendClientActions } from '@glassine/core/api/contracts/clientActions';
import type { Endpoint } from '@glassine/core/api/contracts/endpoint';
import * as choosing from '@glassine/core/api/contracts/choosing';
import * as galleries from '@glassine/core/api/contracts/galleries';
import * as library from '@glassine/core/api/contracts/library';
import { postAdoptions, postRelease } from '@glassine/core/api/contracts/requests';
import * as sharing from '@glassine/core/api/contracts/sharing';
import { createSignatureTemplate } from '@glassine/core/api/contracts/templates';
import * as trash from '@glassine/core/api/contracts/trash';
import * as uploads from '@glassine/core/api/contracts/uploads';
import { listSharedItems, readSharedFile } from '@glassine/core/api/contracts/visitors';
import { postWorkspace } from '@glassine/core/api/contracts/workspaces';
import { createFolder } from '@glassine/core/library/createFolder';
import { arriveAs } from '../activity';
import { publishShoot, type Shoot } from '../activityShoot';
import { addFiles } from '../sharingStudio';
import {
  linkKeys,
  row,
  SEALED,
  SMALL_FILE,
  picturesFirst,
  wholeFile,
  type Attempt,
  type Row,
} from './row';
import type { Studio } from './studio';

const THINGS = {
  deleted: 'files where deleted_at is not null',
  dropped: `files where purpose = 'drop' and status = 'ready'`,
  contract: `files where purpose = 'signature'`,
  link: 'share_links',
  comment: `client_actions where type = 'comment'`,
  selection: `client_actions where type = 'selection'`,
  open: 'link_opens',
  list: 'gallery_lists',
};

type Others = 'workspace' | 'folder' | 'inFolder' | 'photo' | 'gallery' | 'share' | 'visitor';
type Ids = Record<keyof typeof THINGS | Others, string>;
type Cross = <E extends Endpoint>(endpoint: E, attempt: Attempt<E>) => Row;

async function idsIn({ server, open, guest, photoId, galleryId }: Studio): Promise<Ids> {
  const folder = await createFolder(open, null, 'Selects');
  const [inFolder] = await addFiles(open, ['b.jpg'], folder.id);
  const columns = Object.entries(THINGS).map(
    ([name, rows]) => `(select id from ${rows} limit 1) as "${name}"`,
  );
  const { rows } = await server.pool.query(`select ${columns.join()}`);
  return {
    ...(rows[0] as typeof THINGS),
    workspace: open.workspace.id,
    folder: folder.id,
    inFolder: inFolder.id,
    photo: photoId,
    gallery: galleryId,
    share: guest.shareId,
    visitor: guest.visitor.id,
  };
}

function throughLibrary(
  cross: Cross,
  { open, photos: [own = ''] }: Shoot,
  ids: Ids,
  changeNumber: number,
): Row[] {
  const params = { id: open.workspace.id };
  const change = { keyVersion: 1, grants: [] };
  const item = { nameEnc: SEALED, keyWrapped: SEALED, rootKeyWrapped: SEALED };
  const file = { ...SMALL_FILE, ...change, fileKeyWrapped: SEALED, folderId: null };
  const upload = { ...file, id: randomUUID(), workspaceId: params.id, purpose: 'library' } as const;
  const grants = [{ shareId: ids.share, itemId: upload.id, wrappedKey: SEALED }];
  const again = { id: ids.workspace, nameEnc: SEALED, wrappedWorkspaceKey: SEALED };
  const folders = [
    { ...item, id: randomUUID(), parentId: ids.folder },
    { ...item, id: ids.folder, parentId: null },
  ];
  const moves = [
    { parentId: null, items: [{ ...item, id: ids.inFolder }] },
    { parentId: ids.folder, items: [{ ...item, id: own }] },
  ];
  const swap = { ...item, id: ids.photo, changeNumber };
  const adoptions = [
    { folders: [], files: [{ ...file, id: ids.dropped }], unreadableIds: [] },
    { folders: [], files: [], unreadableIds: [ids.dropped] },
  ];
  return [
    cross(postWorkspace, { body: { ...again, onlyIfFirst: false } }),
    cross(library.listFolder, { params, query: { folderId: ids.folder } }),
    cross(library.putRecords, { params, body: { ...change, items: [swap] } }),
    cross(postRelease, { params, body: { ...change, items: [swap] } }),
    ...folders.map((one) =>
      cross(library.postFolders, { params, body: { ...change, folders: [one] } }),
    ),
    ...moves.map((move) => cross(library.postMove, { params, body: { ...change, ...move } })),
    cross(trash.postTrash, { params, body: { ids: [ids.photo, ids.folder] } }),
    cross(trash.postRestore, {
      params,
      body: { ...change, items: [{ ...item, id: ids.deleted }] },
    }),
    cross(trash.postPurge, { params, body: { ids: [ids.deleted] } }),
    cross(uploads.createFile, { body: { ...upload, id: ids.photo } }),
    ...[{ folderId: ids.folder }, { grants }].map((place) =>
      cross(uploads.putWholeFile, { params: upload, rawBody: wholeFile({ ...upload, ...place }) }),
    ),
    ...[{ folderId: ids.folder }, { grants }, { id: ids.photo }].map((place) => {
      const photo = { ...upload, id: randomUUID(), ...place };
      return cross(uploads.putPicturesFirst, { params: photo, rawBody: picturesFirst(photo) });
    }),
    cross(uploads.countPicked, { params, body: { fileIds: [ids.photo] } }),
    ...adoptions.map((some) => cross(postAdoptions, { params, body: { ...change, ...some } })),
  ];
}

async function throughSharing(cross: Cross, shoot: Shoot, ids: Ids): Promise<Row[]> {
  const { api } = shoot.owner;
  const [workspace, link] = [{ id: shoot.open.workspace.id }, { id: shoot.linkId }];
  const params = { id: shoot.gallery.id };
  const design = await api.call(galleries.getGallery, { params });
  const own = await api.call(sharing.getLinkShare, { params: link });
  const fresh = { id: randomUUID(), keyVersion: 1 };
  const share = { ...fresh, shareKeyWrapped: SEALED, brandKeyWrapped: null };
  const targets = { file: ids.photo, list: ids.photo, folder: ids.folder, gallery: ids.gallery };
  const sections = [{ id: randomUUID(), nameEnc: SEALED, fileIds: [ids.photo] }];
  const contents = { ...design, contentsEnc: SEALED, sections, photoIds: {} };
  const change = { version: design.version, design, grants: [] };
  const changes = [
    { contents },
    { design: { ...design, coverFileId: ids.photo } },
    { contents: { ...contents, photoIds: { [ids.photo]: String(shoot.photos[0]) } } },
  ];
  const items = [{ itemId: ids.photo, position: 0, wrappedKey: SEALED }];
  // A share takes a key for any id. The client's calls show that one for a stranger's opens nothing.
  await api.call(sharing.fillShare, { params: own, body: { items } });
  const reply = { ...fresh, visitorId: ids.visitor, photoId: ids.photo, bodyEnc: SEALED };
  const list = {
    nameEnc: SEALED,
    selectionMin: null,
    selectionMax: null,
    dueOn: null,
    isTogether: false,
  };
  const template = { ...fresh, layoutEnc: SEALED, fileId: ids.contract };
  return [
    ...sharing.DELIVERY_TYPES.map((targetType) =>
      cross(sharing.createShare, {
        params: workspace,
        body: { ...share, targetType, targetIds: [targets[targetType]] },
      }),
    ),
    cross(sharing.replaceLink, { params: link, body: linkKeys(ids.share) }),
    cross(galleries.postGallery, { params: workspace, body: { ...fresh, design, contents } }),
    ...changes.map((one) => cross(galleries.patchGallery, { params, body: { ...change, ...one } })),
    cross(activity.readClientPicks, { params: { ...params, visitorId: ids.visitor }, query: {} }),
    cross(activity.readPhotoThreads, { params: { ...params, photoId: ids.photo }, query: {} }),
    cross(activity.replyToClient, { params, body: reply }),
    cross(activity.replyToClient, { params, body: { ...reply, visitorId: undefined } }),
    cross(activity.replyToClient, {
      params,
      body: { ...reply, visitorId: undefined, sharedOn: ids.link },
    }),
    cross(review.listPhotoVersions, { params: { ...params, photoId: ids.photo }, query: {} }),
    cross(review.listVerdicts, { params, query: { photoId: ids.photo } }),
    cross(review.listPhotoTallies, { params, query: { ids: ids.photo } }),
    cross(choosing.putList, {
      params: { ...params, listId: ids.list },
      body: { ...list, linkIds: null },
    }),
    cross(choosing.putList, {
      params: { ...params, listId: fresh.id },
      body: { ...list, linkIds: [ids.link] },
    }),
    cross(choosing.deleteList, { params: { ...params, listId: ids.list } }),
    cross(choosing.readChoice, {
      params: { ...params, visitorId: ids.visitor },
      query: { selectionId: ids.selection },
    }),
    cross(activity.reopenSelection, { params: { ...params, selectionId: ids.selection } }),
    cross(activity.resolveComment, {
      params: { ...params, commentId: ids.comment },
      body: { resolved: true },
    }),
    cross(activity.claimLinkOpen, { params: { ...link, openId: ids.open } }),
    cross(createSignatureTemplate, { params: workspace, body: template }),
  ];
}

function throughLink(cross: Cross, ids: Ids): Row[] {
  const id = randomUUID();
  return [
    cross(listSharedItems, { query: { folderId: ids.folder, offset: 0, limit: 10 } }),
    cross(listSharedItems, { query: { offset: 0, limit: 10 } }),
    cross(listSharedVersions, { params: { photoId: ids.photo }, query: {} }),
    cross(markSeen, { body: { ids: [ids.comment] } }),
    cross(readSharedFile, { params: { id: ids.photo, rendition: 'original' } }),
    ...[
      { id, type: 'heart' as const, fileId: ids.photo, on: true },
      { id, type: 'heart' as const, photoId: ids.photo, on: true },
      { id, type: 'selection' as const, photoIds: [ids.photo], bodyEnc: null },
      { id, type: 'editComment' as const, commentId: ids.comment, bodyEnc: SEALED },
      { id, type: 'deleteComment' as const, commentId: ids.comment },
    ].map((action) => cross(sendClientActions, { body: { actions: [action] } })),
  ];
}

/** Calls that another studio and its client may make at home, but which name this studio's things. */
export async function crossings(studio: Studio): Promise<{ ids: string[]; rows: Row[] }> {
  const ids = await idsIn(studio);
  const shoot = await publishShoot(studio.server, 1);
  const client = await arriveAs(studio.server, shoot.url, 'Cleo');
  const as =
    ({ api }: Pick<Attempt, 'api'>): Cross =>
    (endpoint, attempt) =>
      row(endpoint, [], { ...attempt, api });
  const photo = (await studio.open.sync()).get(ids.photo);
  const rows = [
    ...throughLibrary(as(shoot.owner), shoot, ids, photo?.changeNumber ?? 0),
    ...(await throughSharing(as(shoot.owner), shoot, ids)),
    ...throughLink(as(client), ids),
  ];
  return { ids: Object.values(ids), rows };
}

import * as review from '@glassine/core/api/contracts/review';
import * as reviewVisits from '@glassine/core/api/contracts/reviewVisits';
import { randomUUID } from 'node:crypto';
import * as activity from '@glassine/core/api/contracts/activity';
import * as brand from '@glassine/core/api/contracts/brand';
import * as actions from '@glassine/core/api/contracts/clientActions';
import { listActionRecords } from '@glassine/core/api/contracts/exporting';
import * as galleries from '@glassine/core/api/contracts/galleries';
import { askForMoreTime, readSender } from '@glassine/core/api/contracts/linkSender';
import * as sharing from '@glassine/core/api/contracts/sharing';
import { getRowChanges } from '@glassine/core/api/contracts/sync';
import * as visitors from '@glassine/core/api/contracts/visitors';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { newEmail } from '../accounts';
import { addFiles } from '../sharingStudio';
import { EDITORS, linkKeys, MEMBERS, row, SEALED, UNLOCKED, VISITORS, type Row } from './row';
import { PASSCODE, type Studio } from './studio';

const GUEST = ['gallery visitor'] as const;
const BEFORE_GATES = [...VISITORS, 'visitor without the passcode'] as const;
const SECRET_HOLDERS = [...BEFORE_GATES, 'visitor of a revoked link'] as const;

export function linkRows({ workspaceId, keyVersion, photoId, linkId, guest }: Studio): Row[] {
  const workspace = { id: workspaceId };
  const params = { id: linkId };
  const keys = linkKeys(guest.shareId);
  const share: sharing.NewShare = {
    id: randomUUID(),
    shareKeyWrapped: SEALED,
    keyVersion,
    brandKeyWrapped: null,
    targetType: 'file',
    targetIds: [photoId],
  };
  const items = [{ itemId: photoId, position: 3 }];
  return [
    row(sharing.createShare, EDITORS, { params: workspace, body: share }),
    row(sharing.fillShare, EDITORS, { params: { id: guest.shareId }, body: { items } }),
    row(sharing.listFolderShares, EDITORS, { params: workspace, query: {} }),
    row(sharing.listOwedGrants, EDITORS, { params: workspace, query: {} }),
    row(brand.listUnbrandedLinks, EDITORS, { params: workspace, query: {} }),
    row(brand.postLinkedBrandKeys, EDITORS, {
      params: workspace,
      body: { links: [{ id: linkId, linkedBrandKey: SEALED }] },
    }),
    row(sharing.listLinks, MEMBERS, { params: workspace, query: {} }),
    row(sharing.createLink, EDITORS, { body: { ...keys, ...OPEN_TO_ANYONE } }),
    row(sharing.createPreviewLink, EDITORS, { body: keys }),
    row(sharing.getLinkShare, EDITORS, { params }),
    row(sharing.listLinkVisitors, MEMBERS, { params, query: {} }),
    row(sharing.takeLinkSecret, EDITORS, { params }),
    row(sharing.changeLink, EDITORS, { params, body: { allowDownload: false } }),
    row(sharing.revokeLink, EDITORS, { params }),
    row(sharing.replaceLink, EDITORS, { params, body: keys }),
  ];
}

export async function galleryRows(studio: Studio): Promise<Row[]> {
  const { apis, workspaceId, keyVersion, galleryId, photoId } = studio;
  const workspace = { id: workspaceId };
  const params = { id: galleryId };
  const design = await apis.owner.call(galleries.getGallery, { params });
  const sealed = { keyVersion, galleryKeyWrapped: SEALED, contentsEnc: SEALED };
  const sections = [{ id: randomUUID(), nameEnc: SEALED, fileIds: [photoId] }];
  const fresh = { id: randomUUID(), design, contents: { ...sealed, sections, photoIds: {} } };
  const change = { version: design.version, design, grants: [] };
  return [
    row(galleries.listGalleries, MEMBERS, { params: workspace, query: {} }),
    row(galleries.getGallery, MEMBERS, { params }),
    row(galleries.getGalleryContents, MEMBERS, { params }),
    row(galleries.postGallery, EDITORS, { params: workspace, body: fresh }),
    row(galleries.patchGallery, EDITORS, { params, body: change }),
    row(galleries.putGalleryPublished, EDITORS, { params, body: { published: false } }),
    row(galleries.deleteGallery, EDITORS, { params }),
  ];
}

export async function activityRows(studio: Studio): Promise<Row[]> {
  const { apis, guest, galleryId: id, photoId } = studio;
  const link = { id: studio.linkId };
  const [visitorId, commentId, selectionId] = [guest.visitor.id, randomUUID(), randomUUID()];
  await guest.comment(photoId, 'Warmer, please', commentId);
  await guest.send({ id: selectionId, type: 'selection', photoIds: [photoId], bodyEnc: null });
  await guest.api.call(actions.logOpen, { body: { marker: null } });
  const { opens } = await apis.owner.call(activity.listLinkOpens, { params: link, query: {} });
  const reply = { id: randomUUID(), visitorId, photoId, bodyEnc: SEALED };
  return [
    row(activity.listActivity, UNLOCKED, { query: { subjectId: id } }),
    row(getRowChanges, MEMBERS, { params: { id: studio.workspaceId }, query: {} }),
    row(activity.markRead, UNLOCKED, { body: { subjectId: id, mark: 1000 } }),
    row(activity.readOwnerMarker, UNLOCKED),
    row(activity.listGalleryClients, MEMBERS, { params: { id }, query: {} }),
    row(activity.readClientPicks, MEMBERS, { params: { id, visitorId }, query: {} }),
    row(activity.readPhotoThreads, MEMBERS, { params: { id, photoId }, query: {} }),
    row(review.listPhotoTallies, MEMBERS, { params: { id }, query: {} }),
    row(review.listVerdicts, MEMBERS, { params: { id }, query: {} }),
    row(listActionRecords, MEMBERS, { params: { id }, query: { kind: 'comments' } }),
    row(review.listOpenThreads, MEMBERS, { params: { id }, query: {} }),
    row(review.listPhotoVersions, MEMBERS, { params: { id, photoId }, query: {} }),
    row(activity.listLinkOpens, MEMBERS, { params: link, query: {} }),
    row(activity.replyToClient, EDITORS, { params: { id }, body: reply }),
    row(activity.resolveComment, EDITORS, { params: { id, commentId }, body: { resolved: true } }),
    row(activity.reopenSelection, EDITORS, { params: { id, selectionId } }),
    row(activity.claimLinkOpen, EDITORS, { params: { ...link, openId: String(opens[0]?.id) } }),
  ];
}

export async function visitorRows(studio: Studio): Promise<Row[]> {
  const { server, open, guest, photoId, begunBy } = studio;
  const [unshared] = await addFiles(open, ['unshared.jpg']);
  const [signerEmail = ''] = begunBy('owner').signatures.emails;
  const email = newEmail();
  await guest.api.call(visitors.sendVisitorCode, { body: { email } });
  const heart = { id: randomUUID(), type: 'heart', photoId, on: true } as const;
  return [
    row(visitors.startVisit, VISITORS, { body: { exposed: false } }),
    row(visitors.enterPasscode, BEFORE_GATES, {
      body: { passcode: PASSCODE },
    }),
    row(visitors.sendVisitorCode, VISITORS, { body: { email: signerEmail } }),
    row(visitors.verifyVisitorCode, GUEST, { body: { email, code: server.mail.codeFor(email) } }),
    row(visitors.nameVisitor, VISITORS, { body: { label: 'Ana' } }),
    row(visitors.listSharedItems, VISITORS, { query: { offset: 0, limit: 10 } }),
    row(visitors.readSharedFile, GUEST, { params: { id: photoId, rendition: 'original' } }),
    row(visitors.readSharedFile, [], {
      about: 'a file outside the link',
      params: { id: unshared.id, rendition: 'thumbnail' },
    }),
    row(visitors.readSharedLogo, SECRET_HOLDERS),
    row(readSender, SECRET_HOLDERS),
    row(askForMoreTime, BEFORE_GATES),
    row(visitors.reportDownload, [...GUEST, 'signer'], { body: { fileCount: 1 } }),
    row(actions.logOpen, VISITORS, { body: { marker: null } }),
    row(actions.readOwnPicks, GUEST, { query: {} }),
    row(reviewVisits.listSharedVerdicts, GUEST, { query: {} }),
    row(reviewVisits.listSharedVersions, GUEST, { params: { photoId }, query: {} }),
    row(reviewVisits.listUnseenSwaps, GUEST),
    row(reviewVisits.markSeen, GUEST, { body: { ids: [randomUUID()] } }),
    row(actions.followOwnPicks, VISITORS),
    row(actions.sendClientActions, GUEST, { body: { actions: [heart] } }),
  ];
}

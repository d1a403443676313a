// One of everything that a studio can store. A release that stores something new adds it here.
import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { commentBody } from '@glassine/core/activity/comments';
import * as activity from '@glassine/core/api/contracts/activity';
import { logOpen, readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { changePreferences } from '@glassine/core/api/contracts/notifications';
import { revokeLink, type LinkSettings } from '@glassine/core/api/contracts/sharing';
import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { saveBrand } from '@glassine/core/brand/brand';
import { textToBytes, toBase64, type Bytes } from '@glassine/core/bytes';
import { DAY } from '@glassine/core/clock';
import { encryptWhole, type Rendition } from '@glassine/core/crypto/content';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { archiveClient } from '@glassine/core/clients/archive';
import { createClient } from '@glassine/core/clients/editClients';
import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import type { MadeLink } from '@glassine/core/sharing/makeLink';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { trashItems } from '@glassine/core/trash/trashItems';
import { bufferTransfer, type Payload } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { seedPresets } from '../seed/presets';
import { seedSignatures } from '../seed/signatures';
import { phraseOf, signUp } from '../testing/accounts';
import { addPushDevice, arriveAs, type Guest } from '../testing/activity';
import { hideAs, linkFor } from '../testing/audiences';
import { makeFilm } from '../testing/film';
import { newWorkspace, openWorkspace } from '../testing/library';
import { withPreviews } from '../testing/media';
import { drawPhoto, exifTime } from '../testing/pictures';
import { buyPro } from '../testing/plan';
import { primitives } from '../testing/primitives';
import { openDrop, requestFiles } from '../testing/requests';
import { arriveToReview } from '../testing/review';
import { newsOf } from '../testing/rows';
import type { TestServer } from '../testing/server';
import { draftGallery, publishGallery, shareItems } from '../testing/sharing';
import { requestSignatures, signAs } from '../testing/signatures';
import { drawAgreement } from '../testing/signaturesDocuments';
import { addMember, removeMember } from '../testing/team';
import { outgoingFile, uploadFiles, type TestFile } from '../testing/uploads';
import { chooseTogether } from './fillLists';
import { markPhotos } from '../testing/watermarks';
import { RECORDING_DAY, type Access } from './recording';

export interface Studio {
  server: TestServer;
  open: OpenWorkspace;
  access: Access;
}

function idOf({ library }: OpenWorkspace, name: string): string {
  const item = library.descendants(null).find((one) => one.name === name);
  if (!item) throw new Error(`${name} is not in the Library`);
  return item.id;
}

/** `IMG_3.jpg` and `IMG_3-Edit.jpg` were taken at the same time. No two renditions are alike. */
async function photo(name: string): Promise<TestFile> {
  const frame = Number(/\d+/.exec(name));
  const capturedAt = exifTime(RECORDING_DAY - DAY + frame * 1000);
  const bytes = await drawPhoto(
    frame * name.length,
    { width: 48, height: 32 },
    { capturedAt, grain: 0 },
  );
  const thumbnail = await sharp(bytes).resize(24).jpeg().toBuffer();
  return { ...(await withPreviews({ name, bytes })), thumbnail };
}

async function addPhotos(open: OpenWorkspace, folder: string, names: string[]): Promise<void> {
  await uploadFiles(open, await Promise.all(names.map(photo)), idOf(open, folder));
}

async function enrol({ server, access }: Omit<Studio, 'open'>, name: string): Promise<Account> {
  const account = await signUp(server, `${name.toLowerCase()}@studio.example`, name);
  access.phrases[account.email] = (await phraseOf(account)).join(' ');
  return account;
}

/** The ceremony is stored before a removal rotates the key, and the rest after it. */
async function storeShoot(server: TestServer, access: Access): Promise<OpenWorkspace> {
  const owner = await enrol({ server, access }, 'Mara');
  const before = await openWorkspace(owner);
  const shoot = await createFolder(before, null, 'Zoë’s wedding');
  await createFolder(before, shoot.id, 'Ceremony');
  await addPhotos(before, 'Ceremony', ['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg']);
  const leaver = await enrol({ server, access }, 'Lena');
  await addMember(owner, leaver, { [before.workspace.id]: 'editor' });
  await removeMember(owner, leaver);

  const open = await openWorkspace(owner);
  await createFolder(open, shoot.id, 'Party');
  await addPhotos(open, 'Party', ['IMG_4.jpg', 'IMG_5.jpg', 'IMG_6.jpg', 'IMG_7.jpg']);
  const { thumbnail, preview } = await photo('Poster 8.jpg');
  const record = { width: 480, height: 270, durationSeconds: 2 };
  const film = { name: 'Highlights.webm', bytes: await makeFilm(2), thumbnail, preview, record };
  const timeline = { name: 'Timeline.pdf', bytes: await drawAgreement('Timeline') };
  await uploadFiles(open, [film, timeline], shoot.id);
  await createFolder(open, null, 'Lighting tests');
  await addPhotos(open, 'Lighting tests', ['IMG_9.jpg']);
  await renameItem(open, idOf(open, 'IMG_2.jpg'), 'The rings.jpg');
  return open;
}

async function setUpAccount({ open: { account, workspace } }: Studio): Promise<void> {
  const mark = '<svg width="32" height="32"><circle cx="16" cy="16" r="14"/></svg>';
  const bytes = new Uint8Array(await sharp(Buffer.from(mark)).png().toBuffer());
  await buyPro(account);
  await saveBrand(account, {
    name: 'Northlight Studio',
    logo: { mimeType: 'image/png', bytes, tone: 'black' },
    contact: { website: 'northlight.example', email: 'hello@northlight.example', social: '' },
  });
  await addPushDevice(account);
  await inviteTeammate(account, 'invited@studio.example', { [workspace.id]: 'viewer' });
  await uploadFiles(await newWorkspace(account, 'Personal'), [await photo('IMG_10.jpg')]);
}

async function arrive(
  { server, access }: Studio,
  url: string,
  name: string,
  gates: { passcode?: string; email?: string } = {},
): Promise<Guest> {
  const browserToken = (access.browserTokens[name] = newBrowserToken(primitives));
  const guest = await arriveAs(server, url, name, { ...gates, browserToken });
  await guest.api.call(logOpen, { body: { marker: null } });
  return guest;
}

/** Her comment is answered and resolved, and her selection stays locked. */
async function chooseAsAna({ open }: Studio, gallery: Gallery, ana: Guest): Promise<void> {
  const chosen = ['IMG_1.jpg', 'The rings.jpg', 'IMG_3.jpg', 'IMG_6.jpg'].map((name) =>
    idOf(open, name),
  );
  for (const id of chosen) await ana.heart(id);
  const [fileId, commentId, id] = [idOf(open, 'IMG_3.jpg'), randomUUID(), randomUUID()];
  await ana.comment(fileId, 'A little warmer?', commentId);
  const bodyEnc = await commentBody.seal(primitives, gallery.key, id, 'Of course, by Friday.');
  await open.account.api.call(activity.replyToClient, {
    params: { id: gallery.id },
    body: { id, bodyEnc, photoId: fileId, visitorId: ana.visitor.id },
  });
  await open.account.api.call(activity.resolveComment, {
    params: { id: gallery.id, commentId },
    body: { resolved: true },
  });
  await ana.select(chosen, 'These are for the album.');
  await ana.api.call(reportDownload, { body: { fileCount: 1 } });
}

/** His selection is reopened. */
async function chooseAsBen({ open }: Studio, gallery: Gallery, ben: Guest): Promise<void> {
  const chosen = ['IMG_1.jpg', 'IMG_5.jpg', 'Highlights.webm'].map((name) => idOf(open, name));
  for (const id of chosen) await ben.heart(id);
  await ben.comment(idOf(open, 'IMG_4.jpg'), '空をもっと暖かく');
  await ben.select(chosen);
  for (const { id: selectionId } of (await ben.api.call(readOwnPicks, { query: {} })).selections) {
    const params = { id: gallery.id, selectionId };
    await open.account.api.call(activity.reopenSelection, { params });
  }
}

async function publishProofs(studio: Studio): Promise<Gallery> {
  const { open, access } = studio;
  const { api } = open.account;
  const gallery = await draftGallery(open, {
    title: 'Zoë & Sam',
    dateline: 'Midsummer',
    note: 'Choose up to ten.',
    itemIds: [idOf(open, 'Zoë’s wedding')],
    order: 'name',
    layout: 'cards',
    theme: 3,
    coverFileId: idOf(open, 'IMG_3.jpg'),
    focalPoint: { x: 0.25, y: 0.75 },
    selectionMin: 2,
    selectionMax: 10,
  });
  const link = async (name: string, settings: Partial<LinkSettings>): Promise<MadeLink> =>
    (access.links[name] = await publishWithLink(open, gallery.id, {
      ...OPEN_TO_ANYONE,
      ...settings,
    }));

  const ana = { passcode: 'confetti', email: 'ana@example.com' };
  const family = await link('family', { passcode: ana.passcode, recipients: [ana.email] });
  await chooseAsAna(studio, gallery, await arrive(studio, family.url, 'Ana', ana));
  await api.call(activity.markRead, { body: { mark: (await newsOf(open.account)).mark } });

  const ben = { passcode: 'peonies', email: 'ben@example.com' };
  const planners = await link('planners', {
    passcode: ben.passcode,
    recipients: [ben.email, 'cleo@example.com'],
    language: 'en',
    expiresAt: RECORDING_DAY + 30 * DAY,
  });
  await chooseAsBen(studio, gallery, await arrive(studio, planners.url, 'Ben', ben));

  await link('guests', { allowDownload: false });
  await api.call(revokeLink, { params: { id: (await link('revoked', {})).linkId } });
  return gallery;
}

/** Of the photos that clients chose, one is swapped, one swapped and deleted, and one taken out. */
async function retouch({ open }: Studio, gallery: Gallery): Promise<void> {
  await addPhotos(open, 'Ceremony', ['IMG_3-Edit.jpg']);
  await addPhotos(open, 'Party', ['IMG_6-Edit.jpg']);
  const pairs = ['IMG_3', 'IMG_6'].map((stem) => ({
    oldFileId: idOf(open, `${stem}.jpg`),
    newFileId: idOf(open, `${stem}-Edit.jpg`),
  }));
  await replacePhotos(open, gallery.id, pairs);
  await rearrangeGallery(open, gallery.id, (now) => removeFiles(now, [idOf(open, 'IMG_5.jpg')]));
  await renameItem(open, idOf(open, 'IMG_3-Edit.jpg'), 'The kiss.jpg');
  await renameItem(open, idOf(open, 'IMG_6-Edit.jpg'), 'Last dance.jpg');
  await trashItems(open, [idOf(open, 'Last dance.jpg'), idOf(open, 'Lighting tests')]);
}

/** An editor's gallery keeps the photo that the proofs swapped. */
async function workAsMember(studio: Studio): Promise<void> {
  const { open, access } = studio;
  const member = await enrol(studio, 'Jonas');
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });
  const theirs = await openWorkspace(member, open.workspace.id);
  const itemIds = ['IMG_3.jpg', 'IMG_1.jpg'].map((name) => idOf(open, name));
  const { gallery, ...link } = await publishGallery(theirs, { title: 'For the venue', itemIds });
  access.links.venue = link;
  await (await arrive(studio, link.url, 'Venue')).heart(idOf(open, 'IMG_3.jpg'));
  await open.account.api.call(changePreferences, { body: { mutedGalleryIds: [gallery.id] } });
  await requestSignatures(theirs, { title: 'Venue permit', emails: ['venue@example.com'] });
}

/** The couple's link passes on the guests'. Zoë hides one photo, and a guest hearts the other. */
async function inviteGuests(studio: Studio): Promise<void> {
  const { open, access } = studio;
  const [shown, hidden] = [idOf(open, 'IMG_1.jpg'), idOf(open, 'IMG_4.jpg')];
  const { id } = await draftGallery(open, { title: 'The big day', itemIds: [shown, hidden] });
  const couple = (access.links.couple = await linkFor(open, id, 'client', { name: 'Zoë and Sam' }));
  const guests = (access.links.tables = await linkFor(open, id, 'guests', { name: 'Table cards' }));
  await attachGuestLink(open, id, couple.linkId, guests.linkId);
  await hideAs(await arrive(studio, couple.url, 'Zoë'), hidden);
  await (await arrive(studio, guests.url, 'Aunt May')).heart(shown);
}

/** Both photos bear the studio's own mark. */
async function sendMarkedProofs({ open, access }: Studio): Promise<void> {
  await saveWatermark(open.account, { ...STANDARD_WATERMARK, text: '© Northlight', opacity: 0.6 });
  const itemIds = ['IMG_1.jpg', 'IMG_7.jpg'].map((name) => idOf(open, name));
  const { id } = await draftGallery(open, { title: 'For the magazine', itemIds });
  access.links.magazine = await linkFor(open, id, 'proofs');
  await markPhotos(open);
}

/** Marta pins a note on a photo's first version, and approves its second. */
async function reviewProofs({ server, open, access }: Studio): Promise<void> {
  const [photoId, versionId] = [idOf(open, 'IMG_3.jpg'), idOf(open, 'The kiss.jpg')];
  const { id } = await draftGallery(open, { title: 'For the magazine', itemIds: [photoId] });
  const { url } = (access.links.review = await linkFor(open, id, 'review'));
  const browserToken = (access.browserTokens.Marta = newBrowserToken(primitives));
  const marta = await arriveToReview(server, url, 'Marta', { browserToken });
  await marta.note(photoId, 'Take out the exit sign.', { mark: [[8200, 1500]] });
  await replacePhotos(open, id, [{ oldFileId: photoId, newFileId: versionId }]);
  await marta.decide(photoId, 'approval', versionId);
}

async function shareFiles({ open, access: { links } }: Studio): Promise<void> {
  const share = (...names: string[]): Promise<MadeLink> =>
    shareItems(
      open,
      names.map((name) => idOf(open, name)),
    );
  links.folder = await share('Zoë’s wedding');
  links.file = await share('Timeline.pdf');
  links.list = await share('IMG_1.jpg', 'IMG_7.jpg');
  await draftGallery(open, { title: 'Album draft', itemIds: [idOf(open, 'IMG_7.jpg')] });
}

async function askClients({ server, open, access }: Studio): Promise<void> {
  access.signatures.viewed = await seedSignatures(server, open);
  const emails = ['zoe@example.com', 'sam@example.com'];
  const contract = await requestSignatures(open, { title: 'Wedding contract', emails });
  await signAs(server, contract, 'Zoë Marin');
  access.signatures.halfSigned = contract;

  const { id: folderId } = await createFolder(open, null, 'From clients');
  const { url } = (access.links.request = await requestFiles(open, 'References', {
    folderId,
    instructions: 'JPEGs, please.',
  }));
  await (await openDrop(server, url, 'Ana')).send([await photo('Adopted 11.jpg')]);
  await adoptArrivals(open);
}

async function keepClients({ open }: Studio, proofs: Gallery): Promise<void> {
  const people = [{ name: 'Zoë Marin', email: 'zoe@example.com', phone: '+44 7700 900118' }];
  const details = { name: 'Zoë & Sam', people, shootDate: '2026-06-13', notes: 'Linen album' };
  await createClient(open, details, [proofs.id, idOf(open, 'Zoë’s wedding')]);
  await archiveClient(open, await createClient(open, { name: 'Last year’s couple' }));
}

export async function fillStudio(server: TestServer): Promise<Studio> {
  const access: Access = { phrases: {}, links: {}, browserTokens: {}, signatures: {}, uploads: {} };
  const studio = { server, access, open: await storeShoot(server, access) };
  await setUpAccount(studio);
  await seedPresets(studio.open);
  const proofs = await publishProofs(studio);
  await workAsMember(studio);
  await retouch(studio, proofs);
  await shareFiles(studio);
  await inviteGuests(studio);
  await chooseTogether(studio, [idOf(studio.open, 'IMG_1.jpg'), idOf(studio.open, 'IMG_4.jpg')]);
  await sendMarkedProofs(studio);
  await reviewProofs(studio);
  await askClients(studio);
  await keepClients(studio, proofs);
  return studio;
}

/** The server has its part and one of its pictures. */
async function stallUpload({ open, access }: Studio, name: string): Promise<void> {
  const plain = (rendition: Rendition): Bytes => textToBytes(`${rendition} of ${name}`);
  const file = outgoingFile(name, plain('original').length);
  const { id, key } = file;
  const sealed = async (rendition: Rendition): Promise<Payload> => ({
    pieces: [await encryptWhole(primitives, { fileId: id, rendition, key }, plain(rendition))],
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const target = libraryTarget(open, bufferTransfer);
  await target.start(file);
  await target.sendPart(id, 1, await sealed('original'));
  await target.sendPicture(id, 'thumbnail', await sealed('thumbnail'));
  await target.stall(id, 'stalled');
  access.uploads[name] = { id, key: toBase64(key) };
}

/** Work that an open app would finish, so it comes after the owner's browser has closed. */
export async function leaveWorkUnfinished(studio: Studio): Promise<void> {
  const { server, open, access } = studio;
  const sender = await openDrop(server, access.links.request?.url ?? '', 'Ben');
  await sender.send([{ ...(await photo('Waiting 12.jpg')), folders: ['Flowers'] }]);
  const licence = await requestSignatures(open, { title: 'Print licence' });
  await signAs(server, licence, 'Ines Duarte');
  access.signatures.unchecked = licence;
  await stallUpload(studio, 'Stalled.jpg');
}

// Mara's studio has one of everything that a studio could store in release 1.0.
import { saveBrand } from '@glassine/core/brand/brand';
import { textToBytes, toBase64, type Bytes } from '@glassine/core/bytes';
import { encryptWhole, type Rendition } from '@glassine/core/crypto/content';
import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import type { MadeLink } from '@glassine/core/sharing/makeLink';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { bufferTransfer, type Payload } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { seedDeclined, seedSignedRelease, seedViewed } from '../seed/signatures';
import { addPushDevice } from '../testing/activity';
import { makeFilm } from '../testing/film';
import { newWorkspace, openWorkspace } from '../testing/library';
import { buyPro } from '../testing/plan';
import { primitives } from '../testing/primitives';
import { openDrop, requestFiles } from '../testing/requests';
import type { TestServer } from '../testing/server';
import { draftGallery, shareItems } from '../testing/sharing';
import { requestSignatures, signAs } from '../testing/signatures';
import { drawAgreement } from '../testing/signaturesDocuments';
import { addMember, removeMember } from '../testing/team';
import { outgoingFile, uploadFiles } from '../testing/uploads';
import type { Access } from './recording';
import { publishProofs, retouch, workAsMember } from './fillGalleries';
import { addPhotos, enrol, idOf, noAccess, photo, type Studio } from './studio';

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
  await seedDeclined(server, open);
  await seedSignedRelease(server, open);
  access.signatures.viewed = await seedViewed(server, open);
  const emails = ['zoe@example.com', 'sam@example.com'];
  const contract = await requestSignatures(open, { title: 'Wedding contract', emails });
  await signAs(server, contract, 'Zoë Marin');
  access.signatures.halfSigned = contract;

  const { id: folderId } = await createFolder(open, null, 'From clients');
  const { url } = (access.links.request = await requestFiles(open, 'References', {
    folderId,
  }));
  await (await openDrop(server, url, 'Ana')).send([await photo('Adopted 11.jpg')]);
  await adoptArrivals(open);
}

export async function fillStudio(server: TestServer): Promise<Studio> {
  const access = noAccess();
  const studio = { server, access, open: await storeShoot(server, access) };
  await setUpAccount(studio);
  const proofs = await publishProofs(studio);
  await workAsMember(studio);
  await retouch(studio, proofs);
  await shareFiles(studio);
  await askClients(studio);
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

// Iris's studio has one of everything that release 2.0 added.
import { randomUUID } from 'node:crypto';
import { commentBody } from '@glassine/core/activity/comments';
import { putDismissals } from '@glassine/core/api/contracts/clients';
import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { markSeen } from '@glassine/core/api/contracts/reviewVisits';
import { saveBrand } from '@glassine/core/brand/brand';
import { archiveClient, setGalleriesPublished } from '@glassine/core/clients/archive';
import { createClient } from '@glassine/core/clients/editClients';
import { HOUR, MINUTE } from '@glassine/core/clock';
import { cutCover } from '@glassine/core/galleries/cutCovers';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { createFolder } from '@glassine/core/library/createFolder';
import { filesAmong } from '@glassine/core/library/item';
import { withWording } from '@glassine/core/messages/wordings';
import { changePresets } from '@glassine/core/presets/presets';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import { mailClientNews } from '@glassine/server/notifications/mailClients';
import { seedBooking } from '../seed/signatures';
import { hideAs, linkFor } from '../testing/audiences';
import { addList, arriveToChoose } from '../testing/choosing';
import { shrinkInNode } from '../testing/covers';
import { keepTemplate, signInPerson, startRun } from '../testing/inPerson';
import { openWorkspace } from '../testing/library';
import { buyPro } from '../testing/plan';
import { primitives } from '../testing/primitives';
import { openDrop, requestFiles } from '../testing/requests';
import { arriveToReview, replyAs } from '../testing/review';
import type { TestServer } from '../testing/server';
import { draftGallery, publishGallery, shareItems, visitorApi } from '../testing/sharing';
import { addMember } from '../testing/team';
import { uploadFiles } from '../testing/uploads';
import { markPhotos } from '../testing/watermarks';
import { RECORDING_DAY } from './recording';
import { addPhotos, browserOf, enrol, idOf, noAccess, photo, type Studio } from './studio';

async function setUpAccount(studio: Studio): Promise<void> {
  const { account, workspace } = studio.open;
  const contact = { website: 'fern.example', email: 'hello@fern.example', social: '' };
  await buyPro(account);
  await saveBrand(account, { name: 'Fern Studio', logo: null, contact });
  await saveWatermark(account, { ...STANDARD_WATERMARK, text: '© Fern', opacity: 0.6 });
  const wording = { subject: '„{title}“ ist da', body: 'Hallo {name}' };
  await changePresets(studio.open, (saved) => ({
    ...withWording(saved, { kind: 'gallery', language: 'de' }, wording),
    gallery: { theme: 2, layout: 'cards', note: 'Take your time.', showBrand: true },
    link: { rights: RIGHTS_OF.proofs, lifetimeDays: 90 },
  }));
  await addMember(account, await enrol(studio, 'Omar'), { [workspace.id]: 'editor' });
}

async function storeShoot({ open }: Studio): Promise<void> {
  const { id } = await createFolder(open, null, 'Elin and Theo');
  for (const name of ['Morning', 'Evening']) await createFolder(open, id, name);
  await createFolder(open, null, 'Edits');
  const first = await photo('IMG_1.jpg');
  const credits = { creator: 'Iris Fern', copyright: '© Fern Studio' };
  const studio = {
    exportedFrom: { name: '5O0A0412.CR3', isFormer: true },
    camera: { model: 'Canon EOS R6', serial: '0421' },
    marks: { stars: 4, label: 'green', keywords: ['veil'], caption: 'At the window' },
  };
  const record = { ...first.record, credits, modifiedAt: RECORDING_DAY };
  await uploadFiles(open, [{ ...first, record, studio }], idOf(open, 'Morning'));
  await addPhotos(open, 'Evening', ['IMG_2.jpg', 'IMG_3.jpg', 'IMG_4.jpg']);
  await addPhotos(open, 'Edits', ['IMG_2-Edit.jpg']);
}

/** Guests see the evening, less one photo that Elin hides and one that Iris deletes. */
async function publishWedding(studio: Studio): Promise<Gallery> {
  const { open, access } = studio;
  const gallery = await draftGallery(open, {
    title: 'The big day',
    itemIds: [idOf(open, 'Elin and Theo')],
    order: 'name',
    coverFileId: idOf(open, 'IMG_1.jpg'),
    focalPoint: { x: 0.25, y: 0.75 },
  });
  const { id, outline } = gallery;
  await rearrangeGallery(open, id, (now) => ({ ...now, clockShifts: { video: HOUR } }));
  const sectionIds = outline.flatMap((one) => (one.name === 'Evening' ? (one.id ?? []) : []));
  const couple = await linkFor(open, id, 'client', { name: 'Elin and Theo', language: 'de' });
  const tables = await linkFor(open, id, 'guests', { name: 'Table cards', rights: { sectionIds } });
  Object.assign(access.links, { couple, tables, proofs: await linkFor(open, id, 'proofs') });
  await attachGuestLink(open, id, couple.linkId, tables.linkId);
  await trashItems(open, [idOf(open, 'IMG_4.jpg')]);
  await markPhotos(open);
  // A device would find so small a preview not worth cutting.
  for (const cover of filesAmong(await open.sync(), [idOf(open, 'IMG_1.jpg')]))
    await cutCover(open, shrinkInNode, [cover, gallery]);
  return gallery;
}

/** They send the album together, and Theo begins on prints of his own. */
async function chooseTogether(studio: Studio, gallery: Gallery): Promise<void> {
  const { server, open, access } = studio;
  const { url = '', linkId = '' } = access.links.couple ?? {};
  const together = { isTogether: true, linkIds: [linkId], selectionMax: 2, dueOn: '2025-08-01' };
  const album = await addList(open.account, gallery, 'Album', together);
  const email = 'elin@example.com';
  const elin = await arriveToChoose(server, url, 'Elin', { ...browserOf(studio, 'Elin'), email });
  const theo = await arriveToChoose(server, url, 'Theo', browserOf(studio, 'Theo'));
  await hideAs(elin, idOf(open, 'IMG_3.jpg'));
  await elin.pick(album, idOf(open, 'IMG_1.jpg'));
  await theo.pick(album, idOf(open, 'IMG_2.jpg'));
  await elin.sendList(album, { note: 'We agree at last.' });
  await theo.pick(await addList(open.account, gallery, 'Prints'), idOf(open, 'IMG_3.jpg'));
  const tables = access.links.tables?.url ?? '';
  const aunt = await arriveToChoose(server, tables, 'Aunt May', browserOf(studio, 'Aunt May'));
  await aunt.heart(idOf(open, 'IMG_2.jpg'));
}

/** Marta writes on a photo's first version, is mailed about its second, and approves that. */
async function reviewCampaign(studio: Studio): Promise<void> {
  const { server, open, access } = studio;
  const [photoId, versionId] = [idOf(open, 'IMG_2.jpg'), idOf(open, 'IMG_2-Edit.jpg')];
  const gallery = await draftGallery(open, { title: 'For the magazine', itemIds: [photoId] });
  const { url, linkId } = (access.links.review = await linkFor(open, gallery.id, 'review'));
  const gates = { ...browserOf(studio, 'Marta'), email: 'marta@example.com' };
  const marta = await arriveToReview(server, url, 'Marta', gates);
  await marta.note(photoId, 'Take out the exit sign.', { mark: [[8200, 1500]], pin: 3 });
  const [editedId, deletedId] = [
    await marta.note(photoId, 'Wamer'),
    await marta.note(photoId, 'No', { mark: [[100, 100]], pin: 4 }),
  ];
  const bodyEnc = await commentBody.seal(primitives, gallery.key, editedId, 'Warmer');
  await marta.send(
    { id: randomUUID(), type: 'editComment', commentId: editedId, bodyEnc },
    { id: randomUUID(), type: 'deleteComment', commentId: deletedId, pin: 4 },
  );
  const replyId = await replyAs(open.account, gallery, { photoId, sharedOn: linkId }, 'By Friday.');
  await marta.api.call(markSeen, { body: { ids: [replyId] } });
  await replacePhotos(open, gallery.id, [{ oldFileId: photoId, newFileId: versionId }]);
  await mailClientNews.run(server.ctx, { galleryId: gallery.id });
  await marta.decide(photoId, 'approval', versionId);
}

async function askClients({ server, open, access }: Studio): Promise<void> {
  access.signatures.booking = await seedBooking(server, open);
  const attachedTo = idOf(open, 'Elin and Theo');
  const run = await startRun(open, await keepTemplate(open, 'On-set release'), { attachedTo });
  const portrait = new Uint8Array((await photo('Portrait 5.jpg')).bytes);
  await signInPerson(open, run, { name: 'Greta Moser', minor: 'Emil Moser', photo: portrait });

  const draft = { instructions: 'JPEGs, please.', language: 'fr' } as const;
  const { url } = (access.links.request = await requestFiles(open, 'Snapshots', draft));
  const sender = await openDrop(server, url, 'Ana');
  await sender.send([await photo('Held 6.jpg')]);
  await sender.sendUnreadable([{ name: 'Astray.txt', bytes: Buffer.from('astray') }]);
  await adoptArrivals(open);
}

/** One gallery is archived and paused with its client, one is deleted, and one link runs out. */
async function endOldWork({ server, open, access }: Studio): Promise<void> {
  const { api } = open.account;
  const itemIds = [idOf(open, 'IMG_1.jpg')];
  const { gallery } = await publishGallery(open, { title: 'Last year', itemIds });
  await archiveClient(open, await createClient(open, { name: 'The Bergs' }, [gallery.id]));
  await setGalleriesPublished(open, [gallery.id], false);
  const dismissals = [{ id: gallery.id, upTo: RECORDING_DAY }];
  await api.call(putDismissals, { params: { id: open.workspace.id }, body: { dismissals } });

  const { gallery: mistake, url } = await publishGallery(open, { title: 'Mistake', itemIds });
  await api.call(deleteGallery, { params: { id: mistake.id } });
  access.links.deleted = { url };
  const { id: purgedId } = await createFolder(open, null, 'Purged');
  await trashItems(open, [purgedId]);
  await purgeItems(open, [purgedId]);

  const expiresAt = server.clock.now() + MINUTE;
  access.links.expired = await shareItems(open, itemIds, { expiresAt });
  server.clock.advance(MINUTE);
  await visitorApi(server, access.links.expired.url).call(askForMoreTime);
}

export async function fillSecondStudio(server: TestServer): Promise<Studio> {
  const access = noAccess();
  const open = await openWorkspace(await enrol({ server, access }, 'Iris'));
  const studio = { server, access, open };
  await setUpAccount(studio);
  await storeShoot(studio);
  const wedding = await publishWedding(studio);
  await chooseTogether(studio, wedding);
  await reviewCampaign(studio);
  await askClients(studio);
  const people = [{ name: 'Elin Sandberg', email: 'elin@example.com', phone: '+44 7700 900118' }];
  const details = { name: 'Elin & Theo', people, shootDate: '2025-06-21', notes: 'Linen album' };
  await createClient(open, details, [wedding.id]);
  await endOldWork(studio);
  await settleOwedGrants(open);
  return studio;
}

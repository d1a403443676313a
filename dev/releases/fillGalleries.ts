import type { Gallery } from '@glassine/core/galleries/gallery';
import type { MadeLink } from '@glassine/core/sharing/makeLink';
import { randomUUID } from 'node:crypto';
import { commentBody } from '@glassine/core/activity/comments';
import * as activity from '@glassine/core/api/contracts/activity';
import { logOpen, readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { changePreferences } from '@glassine/core/api/contracts/notifications';
import { revokeLink, type LinkSettings } from '@glassine/core/api/contracts/sharing';
import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { DAY } from '@glassine/core/clock';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { renameItem } from '@glassine/core/library/renameItem';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { trashItems } from '@glassine/core/trash/trashItems';
import { arriveAs, type Guest } from '../testing/activity';
import { openWorkspace } from '../testing/library';
import { primitives } from '../testing/primitives';
import { newsOf } from '../testing/rows';
import { draftGallery, publishGallery } from '../testing/sharing';
import { requestSignatures } from '../testing/signatures';
import { addMember } from '../testing/team';
import { RECORDING_DAY } from './recording';
import { addPhotos, browserOf, enrol, idOf, type Studio } from './studio';

async function arrive(
  studio: Studio,
  url: string,
  name: string,
  gates: { passcode?: string; email?: string } = {},
): Promise<Guest> {
  const guest = await arriveAs(studio.server, url, name, { ...gates, ...browserOf(studio, name) });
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

export async function publishProofs(studio: Studio): Promise<Gallery> {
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
    expiresAt: RECORDING_DAY + 30 * DAY,
  });
  await chooseAsBen(studio, gallery, await arrive(studio, planners.url, 'Ben', ben));

  await link('guests', { allowDownload: false });
  await api.call(revokeLink, { params: { id: (await link('revoked', {})).linkId } });
  return gallery;
}

/** Of the photos that clients chose, one is swapped, one swapped and deleted, and one taken out. */
export async function retouch({ open }: Studio, gallery: Gallery): Promise<void> {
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
export async function workAsMember(studio: Studio): Promise<void> {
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

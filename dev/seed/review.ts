import { resolveComment } from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { createFolder } from '@glassine/core/library/createFolder';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import sharp from 'sharp';
import { withPreviews } from '../testing/media';
import { arriveToReview, replyAs, ringAbout } from '../testing/review';
import type { Service } from '../testing/service';
import { publishGallery } from '../testing/sharing';
import { readBytes } from '../testing/sharingStudio';
import { uploadFiles } from '../testing/uploads';
import type { Shoot } from './media';

/** A job in its second round: one photo is retouched, one needs changes, and most are approved. */
export async function seedReview(service: Service, { open, photos }: Shoot): Promise<void> {
  const [cover, second, ...others] = photos;
  if (!cover || !second) return;
  const { gallery, url, linkId } = await publishGallery(open, {
    title: 'Hotel brochure',
    note: 'Pin a comment wherever you want a change, and approve each photo once it is right.',
    theme: 1,
    itemIds: photos.map(({ id }) => id),
    link: { rights: RIGHTS_OF.review },
  });
  const marta = await arriveToReview(service, url, 'Marta Lindqvist');
  const rui = await arriveToReview(service, url, 'Rui Teixeira');
  for (const { api } of [marta, rui]) await api.call(logOpen, { body: { marker: null } });

  const commentId = await marta.note(cover.id, 'A little brighter here, for the cover.', {
    mark: [[3200, 4200]],
  });
  await marta.note(second.id, 'Could this corner be calmer? The text goes here.', {
    mark: ringAbout(7400, 2600),
  });
  await rui.note(second.id, 'Agreed. And please lift this shadow.', { mark: [[2800, 7200]] });
  for (const { id } of [cover, second]) await marta.decide(id, 'changeRequest');
  for (const { id } of others.slice(0, -1)) await rui.decide(id, 'approval');

  const bytes = await sharp(await readBytes(marta, cover, 'preview'))
    .modulate({ brightness: 1.15, saturation: 1.1 })
    .toBuffer();
  const edit = await withPreviews({ name: cover.name.replace(/\.\w+$/, '-Edit.jpg'), bytes });
  const folder = await createFolder(open, null, 'Brochure retouches');
  const pairs = (await uploadFiles(open, [edit], folder.id)).map(({ id }) => ({
    oldFileId: cover.id,
    newFileId: id,
  }));
  await replacePhotos(open, gallery.id, pairs);
  await replyAs(
    open.account,
    gallery,
    { photoId: cover.id, sharedOn: linkId },
    'Here it is, half a stop brighter.',
  );
  await open.account.api.call(resolveComment, {
    params: { id: gallery.id, commentId },
    body: { resolved: true },
  });
}

import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { drawShoot, withPictures } from '../../dev/testing/portalFiles';
import { uploadFiles } from '../../dev/testing/uploads';
import { galleryOf } from './portal';
import { arriveToReview, replyAs, ringAbout } from '../../dev/testing/review';

/** DSC_4100.jpg and so on behind a Review link, with a retouch of the first two in the Library. */
export async function publishForReview(server, count: number) {
  const shoot = await drawShoot(count);
  const job = await galleryOf(server, shoot, { link: { rights: RIGHTS_OF.review } });
  const retouched = shoot
    .slice(0, 2)
    .map(async ({ name, bytes }) =>
      withPictures(
        name.replace('.jpg', '-Edit.jpg'),
        await sharp(bytes).modulate({ hue: 40, brightness: 1.2 }).toBuffer(),
      ),
    );
  const edits = await uploadFiles(job.studio, await Promise.all(retouched));
  const swapIn = (index: number) =>
    replacePhotos(job.studio, job.gallery.id, [
      { oldFileId: job.itemIds[index], newFileId: edits[index].id },
    ]);
  return { ...job, edits, swapIn };
}

/** Where a pin's middle is on a picture, in hundredths. */
export async function placeOn(picture: Locator, pin: Locator) {
  const [frame, { x, y, width, height }] = [await picture.boundingBox(), await pin.boundingBox()];
  return [(x + width / 2 - frame.x) / frame.width, (y + height / 2 - frame.y) / frame.height].map(
    (share) => Math.round(share * 100),
  );
}

/** Presses at the first place, in hundredths, and drags through any others. */
export async function markAt(surface: Locator, ...places: [number, number][]) {
  await surface.scrollIntoViewIfNeeded();
  const { mouse } = surface.page();
  const { x, y, width, height } = await surface.boundingBox();
  for (const [index, [across, down]] of places.entries()) {
    await mouse.move(x + (width * across) / 100, y + (height * down) / 100, { steps: 4 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

export async function afterOneRound(server) {
  const job = await publishForReview(server, 6);
  const { studio, gallery, url, linkId, itemIds } = job;
  const [first, second, third, fourth] = itemIds;
  const marta = await arriveToReview(server, url, 'Marta Lindqvist');
  const tom = await arriveToReview(server, url, 'Tom');
  await marta.note(first, 'Could the sky be warmer?', { mark: [[2500, 2000]] });
  await marta.note(third, 'Take out the cable here.', { mark: ringAbout(3000, 4000) });
  await tom.note(third, 'And lift this shadow a little.', { mark: [[7200, 7400]] });
  await tom.note(second, 'We need a square crop of this one too.');
  await replyAs(studio.account, gallery, { photoId: third, sharedOn: linkId }, 'Both by Friday.');
  await marta.decide(third, 'changeRequest');
  for (const photoId of [second, third, fourth]) await tom.decide(photoId, 'approval');
  return job;
}

import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { queueForGallery } from '@glassine/core/uploads/galleries/queueForGallery';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import sharp from 'sharp';
import { sharpPreviews as previews } from '../testing/pictures';
import { galleryDevice } from '../testing/uploadsGallery';
import { drawnPhotos } from './pictures/drawnPhotos';

const TITLE = 'Canyon scouting';

/** A gallery that is open to its client, while its originals are still on the studio's phone. */
export async function seedPicturesFirst(open: OpenWorkspace): Promise<void> {
  const files = (await drawnPhotos('desert')).slice(1, 5).map(async ({ bytes }, index) => {
    const mirrored = new Uint8Array(await sharp(bytes).flop().keepExif().toBuffer());
    return { ...sourceFromBytes(`IMG_${7301 + index}.jpg`, '', mirrored), folders: [TITLE] };
  });
  const phone = { ...galleryDevice(open, { previews }), previews };
  const outcome = await queueForGallery(phone, { title: TITLE }, await Promise.all(files));
  await phone.galleriesReady();
  phone.queue.close();
  if (outcome !== 'nothingThere' && outcome?.galleryId)
    await publishWithLink(open, outcome.galleryId, OPEN_TO_ANYONE);
}

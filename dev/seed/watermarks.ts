import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { saveWatermark, STANDARD_WATERMARK } from '@glassine/core/watermarks/watermark';
import { arriveAs } from '../testing/activity';
import { linkFor } from '../testing/audiences';
import type { Service } from '../testing/service';
import { draftGallery } from '../testing/sharing';
import { markPhotos } from '../testing/watermarks';
import type { SeededLibrary } from './media';

/** The studio's watermark, and a gallery of proofs that a picture editor is choosing from. */
export async function seedProofs(service: Service, { shoots }: SeededLibrary): Promise<void> {
  const { open, photos } = shoots.coast;
  await saveWatermark(open.account, { ...STANDARD_WATERMARK, text: 'Northlight Studio' });
  const itemIds = photos.map(({ id }) => id);
  const { id } = await draftGallery(open, {
    title: 'Tideline Magazine',
    dateline: 'Proofs for the spring issue',
    note: 'Choose up to four. The finished files follow on this same link.',
    itemIds,
    coverFileId: itemIds[1],
    selectionMax: 4,
  });
  const { url } = await linkFor(open, id, 'proofs', { name: 'Picture desk' });
  await markPhotos(open);
  const editor = await arriveAs(service, url, 'Maren');
  await editor.api.call(logOpen, { body: { marker: null } });
  for (const photoId of itemIds.slice(1, 3)) await editor.heart(photoId);
}

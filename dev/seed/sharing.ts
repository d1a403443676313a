import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { nameVisitor, reportDownload } from '@glassine/core/api/contracts/visitors';
import { saveBrand } from '@glassine/core/brand/brand';
import type { Gallery, GalleryDesign } from '@glassine/core/galleries/gallery';
import { isFolder } from '@glassine/core/library/item';
import { sortItems } from '@glassine/core/library/sortItems';
import { endOfDay } from '@glassine/core/sharing/expiry';
import type { MadeLink } from '@glassine/core/sharing/makeLink';
import sharp from 'sharp';
import type { Service } from '../testing/service';
import { draftGallery, publishGallery, shareItems, visit } from '../testing/sharing';
import type { SeededLibrary, Shoot } from './media';

const LOGO = `<svg width="160" height="160">
  <circle cx="80" cy="80" r="78" fill="#C9A227"/>
  <path d="M80 22l13 45 45 13-45 13-13 45-13-45-45-13 45-13z" fill="#FFFFFF"/>
</svg>`;

export type SeededGallery = Shoot & MadeLink & { gallery: Gallery };

async function publish(shoot: Shoot, design: Partial<GalleryDesign>): Promise<SeededGallery> {
  const { open, folder, photos } = shoot;
  const days = sortItems(open.library.children(folder.id).filter(isFolder), {
    by: 'name',
    descending: false,
  });
  const itemIds = (days.length > 0 ? days : photos).map(({ id }) => id);
  const coverFileId = photos[0]?.id ?? null;
  return {
    ...shoot,
    ...(await publishGallery(open, {
      title: folder.name,
      itemIds,
      order: 'captured',
      coverFileId,
      ...design,
    })),
  };
}

async function openAs(service: Service, url: string, label: string, fileCount = 0): Promise<void> {
  const { api } = await visit(service, url);
  await api.call(nameVisitor, { body: { label } });
  await api.call(logOpen, { body: { marker: null } });
  if (fileCount > 0) await api.call(reportDownload, { body: { fileCount } });
}

/** A brand, two plain links, a draft and three published galleries, which anyone can open. */
export async function seedSharing(
  { shoots }: SeededLibrary,
  service: Service,
): Promise<Record<'dolomites' | 'ceramics' | 'desert', SeededGallery>> {
  const { hotel, coast } = shoots;
  const bytes = new Uint8Array(await sharp(Buffer.from(LOGO)).png().toBuffer());
  await saveBrand(hotel.open.account, {
    name: 'Northlight Studio',
    logo: { mimeType: 'image/png', bytes },
    contact: {
      website: 'northlight.example',
      email: 'hello@northlight.example',
      social: 'social.example/northlight',
    },
  });

  const inDays = (days: number): number => endOfDay(hotel.open.clock.now(), days);
  const delivered = await shareItems(hotel.open, [hotel.folder.id], { expiresAt: inDays(30) });
  await openAs(service, delivered.url, 'Inês Duarte', hotel.photos.length);
  await shareItems(coast.open, [coast.folder.id], {
    recipients: ['picturedesk@magazine.example'],
    language: 'fr',
    expiresAt: inDays(5),
    allowDownload: false,
  });

  await draftGallery(coast.open, {
    title: coast.folder.name,
    itemIds: [coast.folder.id],
    order: 'captured',
    theme: 4,
  });
  const desert = await publish(shoots.desert, { theme: 2 });
  const ceramics = await publish(shoots.ceramics, { theme: 3, layout: 'cards' });
  await openAs(service, ceramics.url, 'Kiln & Co');
  const dolomites = await publish(shoots.dolomites, {
    note: 'Here is everything from both days. Heart what you like, then send me up to twelve to retouch.',
    selectionMin: 6,
    selectionMax: 12,
  });
  return { dolomites, ceramics, desert };
}

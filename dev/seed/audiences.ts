import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { DAY } from '@glassine/core/clock';
import { moveToSection } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { arriveAs } from '../testing/activity';
import { hideAs, linkFor } from '../testing/audiences';
import { addList, arriveToChoose } from '../testing/choosing';
import type { Service } from '../testing/service';
import { draftGallery } from '../testing/sharing';
import type { SeededLibrary, Shoot } from './media';

const GUESTS = ['Rosa', 'Tiago', 'Nonna Lucia', 'Bea', 'Davide'];

const idsOf = ({ photos }: Shoot): string[] => photos.slice(1, 7).map(({ id }) => id);

/** A wedding whose couple pass on a guests' link, and have hidden two photos from it. */
export async function seedWedding(
  service: Service,
  { commercial: open, shoots }: SeededLibrary,
): Promise<void> {
  const sections = Object.entries({
    'Getting ready': idsOf(shoots.ceramics),
    Ceremony: idsOf(shoots.dolomites),
    Reception: idsOf(shoots.hotel),
  });
  const gallery = await draftGallery(open, {
    title: 'Inês & Marco',
    dateline: 'A wedding in the Dolomites',
    itemIds: sections.flatMap(([, ids]) => ids),
    coverFileId: idsOf(shoots.dolomites)[2],
  });
  const { id } = gallery;
  await rearrangeGallery(open, id, (first, library) =>
    sections.reduce((now, [name, ids]) => moveToSection(now, library, ids, name), first),
  );

  const couple = await linkFor(open, id, 'client', { name: 'The couple' });
  const bride = await arriveToChoose(service, couple.url, 'Inês');
  const rights = { sectionIds: bride.gallery?.sections.slice(1).map((section) => section.id) };
  const guests = await linkFor(open, id, 'guests', { name: 'Table cards', rights });
  await attachGuestLink(open, id, couple.linkId, guests.linkId);
  await bride.api.call(logOpen, { body: { marker: null } });
  for (const photoId of idsOf(shoots.hotel).slice(1, 3)) await hideAs(bride, photoId);
  for (const photoId of idsOf(shoots.dolomites).slice(0, 4)) await bride.heart(photoId);

  const album = await addList(open.account, gallery, 'Album', {
    selectionMin: 10,
    selectionMax: 10,
    isTogether: true,
    dueOn: new Date(open.clock.now() + 21 * DAY).toISOString().slice(0, 10),
  });
  await addList(open.account, gallery, 'Prints', { selectionMax: 4 });
  await bride.pick(album, ...idsOf(shoots.dolomites).slice(0, 4));
  const groom = await arriveToChoose(service, couple.url, 'Marco');
  await groom.pick(album, ...idsOf(shoots.ceramics).slice(0, 3));

  for (const [index, name] of GUESTS.entries()) {
    const guest = await arriveAs(service, guests.url, name);
    await guest.api.call(logOpen, { body: { marker: null } });
    for (const photo of guest.listing.items.slice(index, index + 3)) await guest.heart(photo.id);
  }
}

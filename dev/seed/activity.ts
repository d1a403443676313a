import { commentBody } from '@glassine/core/activity/comments';
import { replyToClient, resolveComment } from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { newId } from '@glassine/core/crypto/random';
import type { Account } from '@glassine/core/accounts/account';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { arriveAs, type Guest } from '../testing/activity';
import type { Service } from '../testing/service';

interface Published {
  gallery: Gallery;
  url: string;
}

async function arrive(service: Service, url: string, label: string): Promise<Guest> {
  const guest = await arriveAs(service, url, label);
  await guest.api.call(logOpen, { body: { marker: null } });
  return guest;
}

async function settleComment(
  { api, primitives }: Account,
  gallery: Gallery,
  guest: Guest,
  fileId: string,
): Promise<void> {
  const [commentId, id] = [newId(primitives), newId(primitives)];
  await guest.comment(fileId, 'This one for the cover.', commentId);
  const bodyEnc = await commentBody.seal(
    primitives,
    gallery.key,
    id,
    'Good choice. I’ll leave room for the masthead.',
  );
  await api.call(replyToClient, {
    params: { id: gallery.id },
    body: { id, bodyEnc, photoId: fileId, visitorId: guest.visitor.id },
  });
  await api.call(resolveComment, {
    params: { id: gallery.id, commentId },
    body: { resolved: true },
  });
}

/** Two clients go through a gallery: one settles on a cover, and the other sends a selection. */
export async function seedActivity(
  service: Service,
  owner: Account,
  { gallery, url }: Published,
): Promise<void> {
  const brandTeam = await arrive(service, url, 'Brand team');
  const photos = brandTeam.listing.items.map(({ id }) => id);
  const [first, second = first] = photos;
  if (!first || !second) return;
  await settleComment(owner, gallery, brandTeam, second);

  const director = await arrive(service, url, 'Art director');
  const chosen = photos.slice(0, gallery.selectionMax ?? 12);
  for (const fileId of chosen) await director.heart(fileId);
  await director.comment(first, 'Could the sky be a little warmer?');
  await director.select(chosen, 'These are the ones. The first is our hero.');
}

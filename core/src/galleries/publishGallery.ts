import { putGalleryPublished } from '../api/contracts/galleries';
import { createPreviewLink, type Link } from '../api/contracts/sharing';
import type { FormSeed } from '../crypto/formSeed';
import { may, mayHandOut, mayLackSections } from '../rules/linkRights';
import { attachGuestLink } from '../sharing/guestLinks';
import { issueLink, makeLink, type MadeLink, type NamedSettings } from '../sharing/makeLink';
import type { Target } from '../sharing/shares';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { upgradeGallery } from './editGallery';

const galleryTarget = (id: string): Target => ({ targetType: 'gallery', targetIds: [id] });

/** Makes a link to the gallery, and publishes the gallery if it was not. */
export async function publishWithLink(
  open: OpenWorkspace,
  id: string,
  settings: NamedSettings,
  seed?: FormSeed,
): Promise<MadeLink> {
  if (mayLackSections(settings.rights)) await upgradeGallery(open, id);
  const link = await makeLink(open, galleryTarget(id), settings, seed);
  await open.account.api.call(putGalleryPublished, { params: { id }, body: { published: true } });
  return link;
}

/**
 * An unlisted link that works for an hour, on a draft too, so the preview is the real page. It has
 * the rights of `like`, or else a client's.
 */
export function makePreviewLink(open: OpenWorkspace, id: string, like?: Link): Promise<MadeLink> {
  const target = {
    ...galleryTarget(id),
    sectionIds: like?.rights.sectionIds,
    withFormerFiles: like && may(like.rights, 'earlierVersions'),
  };
  const guests = like?.guestLinkId ? open.rows.get('links', like.guestLinkId) : undefined;
  return issueLink(open, target, async (keys, share) => {
    await open.account.api.call(createPreviewLink, { body: { ...keys, previewedId: like?.id } });
    if (like && guests && mayHandOut(like.rights, guests.rights))
      await attachGuestLink(open, id, keys.id, guests.id, share);
  });
}

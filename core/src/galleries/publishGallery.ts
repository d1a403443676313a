import { putGalleryPublished } from '../api/contracts/galleries';
import { createPreviewLink, type LinkSettings } from '../api/contracts/sharing';
import type { FormSeed } from '../crypto/formSeed';
import { issueLink, makeLink, type MadeLink } from '../sharing/makeLink';
import type { Target } from '../sharing/shares';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { upgradeGallery } from './editGallery';

const galleryTarget = (id: string): Target => ({ targetType: 'gallery', targetIds: [id] });

/** Makes a link to the gallery, and publishes the gallery if it was not. */
export async function publishWithLink(
  open: OpenWorkspace,
  id: string,
  settings: LinkSettings,
  seed?: FormSeed,
): Promise<MadeLink> {
  if (settings.rights?.sectionIds) await upgradeGallery(open, id);
  const link = await makeLink(open, galleryTarget(id), settings, seed);
  await open.account.api.call(putGalleryPublished, { params: { id }, body: { published: true } });
  return link;
}

/** An unlisted link that works for an hour, on a draft too, so the preview is the real page. */
export function makePreviewLink(open: OpenWorkspace, id: string): Promise<MadeLink> {
  return issueLink(open, galleryTarget(id), (body) =>
    open.account.api.call(createPreviewLink, { body }),
  );
}

import { putHiddenAsClient, type HiddenForClient } from '@glassine/core/api/contracts/audiences';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import type { FileItem } from '@glassine/core/library/item';
import { RIGHTS_OF, type Audience } from '@glassine/core/rules/linkRights';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import type { MadeLink, NamedSettings } from '@glassine/core/sharing/makeLink';
import type { LinkAccess } from '@glassine/core/visitors/sharedItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { Service } from './service';
import { publishGallery, visit } from './sharing';
import { addFiles, newStudio } from './sharingStudio';

export const linkFor = (
  open: OpenWorkspace,
  galleryId: string,
  audience: Audience,
  { rights, ...settings }: Partial<NamedSettings> = {},
): Promise<MadeLink> =>
  publishWithLink(open, galleryId, {
    ...OPEN_TO_ANYONE,
    ...settings,
    rights: { ...RIGHTS_OF[audience], ...rights },
  });

export const hideAs = ({ api }: LinkAccess, id: string, hidden = true): Promise<HiddenForClient> =>
  api.call(putHiddenAsClient, { body: { ids: [id], hidden } });

interface Wedding {
  open: OpenWorkspace;
  id: string;
  client: MadeLink;
  guests: MadeLink;
  photos: Record<'robe' | 'kiss' | 'rings' | 'dance', FileItem>;
  /** Boudoir, Ceremony and Party. */
  sectionIds: string[];
}

/** The kiss is the cover, and the guests' link leaves out the first section, which has the robe. */
export async function publishWedding(service: Service): Promise<Wedding> {
  const open = await newStudio(service);
  const shoot = await createFolder(open, null, 'Wedding');
  const folder = async (name: string): Promise<string> =>
    (await createFolder(open, shoot.id, name)).id;
  const [robe] = await addFiles(open, ['robe.jpg'], await folder('Boudoir'));
  const [kiss, rings] = await addFiles(open, ['kiss.jpg', 'rings.jpg'], await folder('Ceremony'));
  const [dance] = await addFiles(open, ['dance.jpg'], await folder('Party'));
  const { gallery, ...client } = await publishGallery(open, {
    title: 'Wedding',
    itemIds: [shoot.id],
    order: 'name',
    coverFileId: kiss.id,
    focalPoint: { x: 0.1, y: 0.2 },
    link: { rights: RIGHTS_OF.client },
  });
  const sectionIds = (await visit(service, client.url)).gallery?.sections.map(({ id }) => id) ?? [];
  const rights = { sectionIds: sectionIds.slice(1) };
  const guests = await linkFor(open, gallery.id, 'guests', { rights, name: 'Table cards' });
  return { open, id: gallery.id, client, guests, photos: { robe, kiss, rings, dance }, sectionIds };
}

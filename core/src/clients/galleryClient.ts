import type { Link } from '../api/contracts/sharing';
import { isoDay } from '../days';
import { fileIdsOf } from '../galleries/arrangement';
import { shootDay } from '../galleries/dateline';
import { loadContents } from '../galleries/loadGalleries';
import { filesAmong } from '../library/item';
import { isForGuests } from '../rules/linkRights';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { indexClients, studioIn } from './belongings';
import { MOST_PEOPLE, type ClientDetails } from './client';

/** Whom a gallery's links were made for, leaving out guests. */
export function addressesSentTo(all: readonly Link[], galleryId: string): string[] {
  const links = all.filter((link) => link.firstTargetId === galleryId && !isForGuests(link.rights));
  return [...new Set(links.flatMap(({ recipients }) => recipients))];
}

/**
 * What a gallery brings to a client: itself, its day, its addresses, and the folders that it was made
 * from, unless they are somebody's already.
 */
export async function broughtByGallery(
  open: OpenWorkspace,
  galleryId: string,
): Promise<Pick<ClientDetails, 'people' | 'shootDate'> & { ids: string[] }> {
  const [{ arrangement }, library] = await Promise.all([
    loadContents(open, galleryId),
    open.sync(),
    open.rows.sync(),
  ]);
  const { clientOfItem } = indexClients(studioIn(open));
  const folderIds = (arrangement.folderIds ?? []).filter(
    (id) => library.get(id) && !clientOfItem(open.workspace.id, id),
  );
  const day = shootDay(filesAmong(library, fileIdsOf(arrangement)));
  return {
    ids: [galleryId, ...folderIds],
    shootDate: day ? isoDay(day) : null,
    people: addressesSentTo(open.rows.list('links').rows, galleryId)
      .slice(0, MOST_PEOPLE)
      .map((email) => ({ name: '', email, phone: '' })),
  };
}

import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { query } from '../run/databases';
import { arriveAs } from '../testing/activity';
import { linkFor } from '../testing/audiences';
import type { Service } from '../testing/service';
import type { SeededGallery } from './sharing';

/** A link whose name gives its passcode, and an expired one whose client has asked for more time. */
export async function seedGates(service: Service, { open, gallery }: SeededGallery): Promise<void> {
  const passcode = 'glaze';
  await linkFor(open, gallery.id, 'guests', { name: `Stockists, passcode ${passcode}`, passcode });

  const { url, linkId } = await linkFor(open, gallery.id, 'client', { name: 'Web designer' });
  const { api } = await arriveAs(service, url, 'Sam Whitlock');
  await api.call(logOpen, { body: { marker: null } });
  // The API takes no date that has passed.
  await query(service.databaseUrl, 'update share_links set expires_at = created_at where id = $1', [
    linkId,
  ]);
  await api.call(askForMoreTime);
}

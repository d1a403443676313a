import * as choosing from '@glassine/core/api/contracts/choosing';
import { resumeClientMails, stopClientMails } from '@glassine/core/api/contracts/clientMails';
import { addList } from '../choosing';
import { draftGallery } from '../sharing';
import { EDITORS, EVERYONE, MEMBERS, row, SEALED, type Row } from './row';
import type { Studio } from './studio';

export async function choosingRows({
  server,
  open,
  galleryId,
  photoId,
  linkId,
  guest,
}: Studio): Promise<Row[]> {
  // In a gallery of its own, since other rows send the unnamed list.
  const gallery = await draftGallery(open, { title: 'With a list', itemIds: [photoId] });
  const list = await addList(open.account, gallery, 'Album');
  const { rows } = await server.pool.query<{ id: string }>(
    `insert into client_mailboxes (owner_id, email) values ($1, 'ana@example.com') returning id`,
    [open.account.userId],
  );
  const mailbox = { params: { id: rows[0]?.id ?? '' } };
  return [
    row(choosing.readLists, MEMBERS, { params: { id: gallery.id } }),
    row(choosing.putList, EDITORS, {
      params: { id: galleryId, listId: crypto.randomUUID() },
      body: { ...list, nameEnc: SEALED, linkIds: [linkId] },
    }),
    row(choosing.deleteList, EDITORS, { params: { id: gallery.id, listId: list.id } }),
    row(choosing.readChoice, MEMBERS, {
      params: { id: galleryId, visitorId: guest.visitor.id },
      query: {},
    }),
    row(choosing.readOwnLists, ['gallery visitor']),
    row(choosing.changePerson, ['gallery visitor'], { body: { label: 'Someone else' } }),
    row(stopClientMails, EVERYONE, mailbox),
    row(resumeClientMails, EVERYONE, mailbox),
  ];
}

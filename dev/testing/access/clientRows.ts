import { randomUUID } from 'node:crypto';
import { patchClients, putDismissals } from '@glassine/core/api/contracts/clients';
import { putGalleryArchived } from '@glassine/core/api/contracts/galleries';
import { createClient } from '@glassine/core/clients/editClients';
import { EDITORS, row, SEALED, type Row } from './row';
import type { Studio } from './studio';

export async function clientRows({
  open,
  workspaceId,
  keyVersion,
  galleryId,
}: Studio): Promise<Row[]> {
  const params = { id: workspaceId };
  const saved = [{ id: randomUUID(), version: 0, recordEnc: SEALED }];
  const deleted = [{ id: await createClient(open, { name: 'Ana' }), version: 1 }];
  return [
    row(patchClients, EDITORS, { params, body: { keyVersion, saved, deleted } }),
    row(putDismissals, EDITORS, { params, body: { dismissals: [{ id: randomUUID(), upTo: 1 }] } }),
    row(putGalleryArchived, EDITORS, { params: { id: galleryId }, body: { archived: true } }),
  ];
}

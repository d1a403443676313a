import { randomUUID } from 'node:crypto';
import { patchClients, putDismissals } from '@glassine/core/api/contracts/clients';
import { putGalleryArchived } from '@glassine/core/api/contracts/galleries';
import { deleteWorkspace } from '@glassine/core/api/contracts/workspaces';
import { createClient } from '@glassine/core/clients/editClients';
import { changeRole } from '@glassine/core/team/manageTeam';
import { createWorkspace } from '@glassine/core/workspaces/manageWorkspaces';
import { teammateOf } from '../team';
import { EDITORS, OWNER, row, SEALED, type Row } from './row';
import type { Studio } from './studio';

export async function clientRows({
  open,
  accounts: { owner, editor },
  workspaceId,
  keyVersion,
  galleryId,
}: Studio): Promise<Row[]> {
  const params = { id: workspaceId };
  const saved = [{ id: randomUUID(), version: 0, recordEnc: SEALED }];
  const deleted = [{ id: await createClient(open, { name: 'Ana' }), version: 1 }];
  const spare = await createWorkspace(owner, 'Spare');
  await changeRole(owner, (await teammateOf(owner, editor)).person, spare.id, 'editor');
  return [
    row(deleteWorkspace, OWNER, { params: { id: spare.id } }),
    row(patchClients, EDITORS, { params, body: { keyVersion, saved, deleted } }),
    row(putDismissals, EDITORS, { params, body: { dismissals: [{ id: randomUUID(), upTo: 1 }] } }),
    row(putGalleryArchived, EDITORS, { params: { id: galleryId }, body: { archived: true } }),
  ];
}

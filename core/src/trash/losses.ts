import {
  MAX_ITEMS_ASKED_ABOUT,
  postLosses,
  type Losses,
  type Removal,
} from '../api/contracts/trash';
import type { FileRequest } from '../requests/fileRequest';
import { statusAt } from '../requests/rules';
import { isWorking } from '../sharing/linkStatus';
import type { OpenWorkspace } from '../workspaces/openWorkspace';

export interface ClientLosses extends Losses {
  /** The open requests that send their files into a folder that is being deleted. */
  closing: FileRequest[];
}

/** False when the device already knows that clients have nothing, which spares the wait for a call. */
function mayHaveClients({ rows, clock }: OpenWorkspace): boolean {
  return (
    rows.loaded !== 'all' ||
    rows.list('links').rows.some((link) => isWorking({ ...link, isEnded: false }, clock.now())) ||
    rows.list('galleries').rows.some(({ publishedAt }) => publishedAt !== null)
  );
}

/** What clients would lose if these items were deleted, moved or purged. */
export async function lossesFrom(open: OpenWorkspace, removal: Removal): Promise<ClientLosses> {
  const { account, workspace, library, rows, clock } = open;
  const body = { ...removal, ids: removal.ids.slice(0, MAX_ITEMS_ASKED_ABOUT) };
  const losses = mayHaveClients(open)
    ? await account.api.call(postLosses, { params: { id: workspace.id }, body })
    : { losses: [], total: 0 };

  const deleted = new Set(removal.action === 'delete' ? removal.ids : []);
  const closing = rows
    .list('requests')
    .rows.filter(
      (request) =>
        statusAt(request, clock.now()) !== 'expired' &&
        library.path(request.folderId).some(({ id }) => deleted.has(id)),
    );
  return { ...losses, closing };
}

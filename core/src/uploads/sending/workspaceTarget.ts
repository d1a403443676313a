import pLimit from 'p-limit';
import type { Account } from '../../accounts/account';
import type { NewGrant } from '../../api/contracts/sharing';
import * as routes from '../../api/contracts/uploads';
import { SECOND } from '../../clock';
import { ensureFolders } from '../../library/createFolder';
import { sealItem } from '../../library/itemRows';
import { loadGranter, type Granter } from '../../sharing/granter';
import { withCurrentKey } from '../../workspaces/loadWorkspaces';
import type { OpenWorkspace } from '../../workspaces/openWorkspace';
import type { Workspace } from '../../workspaces/workspace';
import { createTarget, type OutgoingFile, type Target } from './target';
import type { Transfer } from './transfer';

/** A link made within this time misses its grants here, and gets them at the next sync. */
const SHARES_FRESH_MS = 15 * SECOND;

export function workspaceTarget(
  place: { readonly account: Account; readonly workspace: Workspace },
  transfer: Transfer,
  purpose: routes.NewFile['purpose'],
  grantsFor: (file: OutgoingFile) => Promise<NewGrant[]> = async () => [],
): Target {
  const { account } = place;

  async function description(
    file: OutgoingFile,
    { keyring }: Workspace,
  ): Promise<routes.NewFile & routes.FilePlacement> {
    const { id, key, folderId, mimeType, sizeBytes, record, studio, isHeld, isShowing } = file;
    const { workspaceId, keyVersion } = keyring;
    const [{ keyWrapped, ...records }, grants] = await Promise.all([
      sealItem(account.primitives, keyring, {
        id,
        key,
        parentId: folderId,
        isHeld,
        record,
        studio,
      }),
      isShowing ? [] : grantsFor(file),
    ]);
    const sealed = { ...records, fileKeyWrapped: keyWrapped, keyVersion, grants };
    return {
      id,
      workspaceId,
      folderId,
      purpose,
      mimeType,
      sizeBytes,
      isHeld,
      isShowing,
      ...sealed,
    };
  }

  const target = createTarget({
    api: account.api,
    transfer,
    routes,
    describe: (file, send) =>
      withCurrentKey(account, place.workspace, (current) => description(file, current).then(send)),
  });
  return {
    ...target,
    dropSuperseded: (id) => account.api.call(routes.dropSuperseded, { params: { id } }),
  };
}

function foldersIn(open: OpenWorkspace): Target['makeFolders'] {
  const inTurn = pLimit(1);
  // Synced first, since an attempt whose reply was lost may have made them already.
  return (topId, paths, held) =>
    inTurn(() => open.sync().then(() => ensureFolders(open, topId, paths, held)));
}

/** Files sent here enter the Library, and every link to their folder, in one call. */
export function libraryTarget(open: OpenWorkspace, transfer: Transfer): Target {
  const { clock } = open;
  let shares: { granter: Promise<Granter>; at: number } | null = null;

  const target = workspaceTarget(open, transfer, 'library', async (file) => {
    if (file.folderId === null) return [];
    if (!shares || clock.now() - shares.at > SHARES_FRESH_MS) {
      shares = { granter: loadGranter(open.account, open.workspace), at: clock.now() };
      shares.granter.catch(() => (shares = null));
    }
    const folderIds = open.library.path(file.folderId).map(({ id }) => id);
    return (await shares.granter).grantsFor(folderIds, [file]);
  });

  return { ...target, makeFolders: foldersIn(open) };
}

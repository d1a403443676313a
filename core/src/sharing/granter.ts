import type { Account } from '../accounts/account';
import { allPages } from '../api/contracts/paging';
import { listFolderShares, type NewGrant } from '../api/contracts/sharing';
import type { Workspace } from '../workspaces/workspace';
import { grantItems, openShares, type Keyed, type Share } from './shares';

/** `folderIds` is a folder and all those above it, by the parent ids that this device decrypted. */
export interface Granter {
  /** What the links lead to. */
  targetIds: string[];
  isShared(folderIds: readonly string[]): boolean;
  /** For items that enter the folder. Any beyond what one call carries become owed. */
  grantsFor(folderIds: readonly string[], items: readonly Keyed[]): Promise<NewGrant[]>;
}

/** Load one per move or batch of uploads. What a link made meanwhile misses becomes owed. */
export async function loadGranter(
  { api, primitives }: Account,
  { keyring }: Workspace,
): Promise<Granter> {
  const params = { id: keyring.workspaceId };
  const rows = await allPages('shares', (query) => api.call(listFolderShares, { params, query }));
  const shares = await openShares(primitives, keyring, rows);
  const covering = (folderIds: readonly string[]): Share[] =>
    shares.filter(({ targetIds }) => folderIds.some((id) => targetIds.includes(id)));

  return {
    targetIds: shares.flatMap(({ targetIds }) => targetIds),
    isShared: (folderIds) => covering(folderIds).length > 0,
    grantsFor: (folderIds, items) => grantItems(primitives, covering(folderIds), items),
  };
}

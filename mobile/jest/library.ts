import type { OpenAccount } from '@glassine/core/accounts/DeviceSession';
import type { Clock } from '@glassine/core/clock';
import { createIndexCache } from '@glassine/core/library/indexCache';
import type { Item } from '@glassine/core/library/item';
import { newId, newKey } from '@glassine/core/crypto/random';
import { ignoreFailure } from '@glassine/core/pacing';
import type { Role } from '@glassine/core/rules/roles';
import { VERSION } from '@glassine/core/version';
import { saveWorkspaces } from '@glassine/core/workspaces/savedWorkspaces';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { TEST_WORKSPACE_ID as id } from '../../dev/testing/libraryItems';

export interface TestLibrary {
  role?: Role;
  items?: Item[];
}

/** Never waits, and never comes back later, so that nothing outlives a test. */
export const clock: Clock = {
  now: Date.now,
  after(delayMs, action) {
    if (delayMs === 0) action();
    return () => undefined;
  },
};

/** A hub for `WorkspacesProvider`, started from a cache that holds one workspace. */
export async function testHub({ account, vault }: OpenAccount, library: TestLibrary = {}) {
  const { role = 'owner', items = [] } = library;
  const { primitives, userId: ownerId, email: ownerName } = account;
  const keyring = { workspaceId: id, keyVersion: 1, keys: new Map([[1, newKey(primitives)]]) };
  await saveWorkspaces(vault, [
    { id, name: 'Commercial', role, ownerId, ownerName, keyring, createdAt: 1 },
  ]);
  await createIndexCache(vault, id, () => newId(primitives)).save(
    new Map(items.map((item) => [item.id, item])),
    { cursor: 'saved', changeNumber: 1, unreadableIds: [], readBy: VERSION },
  );

  const hub = new WorkspaceHub({ account, vault, clock }, 'My studio');
  await new Promise<void>((resolve) => hub.subscribe(resolve));
  await hub.open(id)?.sync().catch(ignoreFailure);
  return hub;
}

import type { Account } from '@glassine/core/accounts/account';
import type { Vault } from '@glassine/core/accounts/vault';
import { notFound } from '@glassine/core/api/errors';
import { systemClock } from '@glassine/core/clock';
import { isFile } from '@glassine/core/library/item';
import { remembered } from '@glassine/core/lists';
import { libraryAddress, sourceFromItem } from '@glassine/core/uploads/picking/librarySource';
import { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { keepingThumbnails } from '@glassine/core/uploads/queue/recentThumbnails';
import type { SourceAccess } from '@glassine/core/uploads/picking/heldSources';
import type { Target } from '@glassine/core/uploads/sending/target';
import type { Transfer } from '@glassine/core/uploads/sending/transfer';
import { UploadError } from '@glassine/core/uploads/failures';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import type { Services } from '../../services/types/services';
import type { Uploads } from './useUploads';

export type DeviceQueue = Pick<Uploads, 'queue' | 'thumbnailOf'>;

function targetsIn(hub: WorkspaceHub, transfer: Transfer): (workspaceId: string) => Target {
  const targets = new WeakMap<object, Target>();
  return (workspaceId) => {
    const open = hub.open(workspaceId);
    if (!open) throw notFound('workspace');
    return remembered(targets, open, () => libraryTarget(open, transfer));
  };
}

function withLibraryFiles(device: SourceAccess, hub: WorkspaceHub): SourceAccess {
  return {
    ...device,
    async reopen(facts) {
      const address = libraryAddress(facts);
      if (!address) return device.reopen(facts);
      const open = hub.open(address.workspaceId);
      const item = open?.library.get(address.id) ?? (await open?.sync())?.get(address.id);
      if (!open || !isFile(item)) throw new UploadError('missing');
      return sourceFromItem(open.account, item);
    },
  };
}

/** The queue of one account on this device. */
export function createDeviceQueue(
  { uploader, previews }: Services,
  account: Account,
  vault: Vault,
  hub: WorkspaceHub,
): DeviceQueue {
  const maker = keepingThumbnails(previews);
  const queue = new UploadQueue({
    cipher: account.primitives,
    sealPart: uploader.sealPart,
    clock: systemClock,
    sources: withLibraryFiles(uploader.sources, hub),
    targetFor: targetsIn(hub, uploader.transfer),
    store: vault,
    claim: uploader.claim,
    backgroundSession: uploader.backgroundSession,
    previews: maker,
  });
  return { queue, thumbnailOf: maker.thumbnailOf };
}

import { listOwedRecords } from '../api/contracts/library';
import type { Task } from '../background/scheduler';
import { inEachWorkspace, type TaskDevice } from '../background/tasks';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { isFile, originalNameOf } from './item';
import { updateRecords } from './updateRecords';

async function giveStudioRecords(open: OpenWorkspace, fileIds: string[]): Promise<void> {
  // Any write parts a file's records, so this one has only to make sure that there are two.
  await updateRecords(open, fileIds, (item) =>
    isFile(item) && !item.studio ? { studio: { originalName: originalNameOf(item) } } : null,
  );
}

/**
 * Takes earlier names out of what links can read, for files that release 1.0 stored. The server
 * knows which are left, so any editor's device carries on from where another stopped.
 */
export const partRecords = ({ account, hub }: TaskDevice): Task<'partRecords'> =>
  inEachWorkspace(hub, {
    name: 'partRecords',
    events: [],
    async run({ id }, signal) {
      let after: string | undefined;
      do {
        const owed = await account.api.call(listOwedRecords, {
          params: { id },
          query: { after },
          signal,
        });
        const open = owed.fileIds.length > 0 && hub.open(id);
        if (open) await giveStudioRecords(open, owed.fileIds);
        after = owed.next ?? undefined;
      } while (after);
    },
  });

import { isApiError } from '../../api/errors';
import { throwIfCancelled } from '../../cancelling';
import { SECOND } from '../../clock';
import { ignoreFailure } from '../../pacing';
import { whyUnreadable, type Entry, type FileContent, type Saving, type Target } from '../run';
import type { ExportFolder } from './exportFolder';

const COMMIT_EVERY_MS = 5 * SECOND;

async function atFirstAllowed<Made>(
  paths: Iterable<string>,
  make: (path: string) => Promise<Made>,
): Promise<[string, Made]> {
  const refusals: unknown[] = [];
  for (const path of paths) {
    try {
      return [path, await make(path)];
    } catch (error) {
      if (isApiError(error, 'device_full')) throw error;
      refusals.push(error);
    }
  }
  throw refusals[0];
}

export function toFolder(folder: ExportFolder, { ledger, clock, signal, commit }: Saving): Target {
  async function saveFile(entry: Entry, { size, bytes, onUnreadable }: FileContent): Promise<void> {
    const [path, writer] = await atFirstAllowed(
      ledger.placesToTry(entry, 'file'),
      folder.createFile,
    );
    try {
      for await (const piece of bytes) await writer.write(piece);
      await writer.close();
      ledger.record(entry.id, path, size);
    } catch (error) {
      await writer.discard().catch(ignoreFailure);
      ledger.forget(entry.id);
      const reason = whyUnreadable(error);
      if (!reason || !onUnreadable) throw error;
      onUnreadable(reason);
    }
  }

  async function saveFolder(entry: Entry): Promise<void> {
    const [path] = await atFirstAllowed(ledger.placesToTry(entry, 'folder'), folder.makeFolder);
    ledger.record(entry.id, path);
  }

  return {
    // The disk has the last word, since this may be another disk than before.
    async has(id) {
      const path = ledger.pathOf(id);
      return path !== undefined && (await folder.sizeOf(path)) === ledger.sizeOf(id);
    },
    async save(entries) {
      let committedAt = clock.now();
      try {
        for await (const entry of entries) {
          throwIfCancelled(signal);
          await (entry.content ? saveFile(entry, entry.content) : saveFolder(entry));
          if (clock.now() - committedAt < COMMIT_EVERY_MS) continue;
          committedAt = clock.now();
          await commit();
        }
      } finally {
        await commit();
      }
    },
  };
}
